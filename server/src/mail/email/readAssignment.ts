import { raisedIn } from '../../actions/raisedIn';
import type { ChecklistCache } from '../../audits/checklistCache';
import type { Services } from '../../services';
import { readAction } from '../../store/actions';
import { readLogo, readOrganisation } from '../../store/organisations';
import type { Claim } from '../../store/outbox';
import { photosOfAudit } from '../../store/photos';
import { findSubject } from '../../store/subjects';
import { findActiveUser, findUser } from '../../store/users';
import { MailError } from '../transport';
import type { Assignment } from './assignment';

/** Read afresh for each try, so that a corrected address or a user who has left is honoured. */
export async function readAssignment(
  { db, photoFiles }: Services,
  checklists: ChecklistCache,
  claim: Claim,
  actionUrl?: string,
): Promise<Assignment> {
  const action = await readAction(db, claim);
  const { orgId, questionId } = action;
  const assignee = await findActiveUser(db, orgId, action.assigneeId);
  if (!assignee) throw new MailError('The assignee is no longer an active user.', { permanent: true });

  const audit = await raisedIn(db, checklists, action);
  const auditor = await findUser(db, orgId, action.authorId);
  const subject = audit && (await findSubject(db, orgId, audit.submission.subjectId));
  if (!audit || !auditor || !subject) throw new Error(`Action ${action.id} refers to a record that is not stored.`);

  const { name, pdfStyle } = await readOrganisation(db, orgId);
  const logo = await readLogo(db, orgId);
  const question = questionId === null ? undefined : audit.checklist.byId.get(questionId)?.question;
  const value = audit.submission.answers.find((answer) => answer.questionId === questionId)?.value ?? null;
  const uploads = await photosOfAudit(db, orgId, action.auditId);
  const photos = audit.submission.photos.flatMap(({ id, caption, questionId: linkedTo }) => {
    const upload = uploads.get(id);
    return upload && question && linkedTo === questionId
      ? { caption, source: () => photoFiles.read(upload.sha256) }
      : [];
  });

  return {
    messageId: claim.messageId,
    action,
    raisedAt: new Date(action.createdAt),
    organisation: { name, primaryColor: pdfStyle.primaryColor, logo: logo && (async () => logo) },
    assignee,
    auditor,
    subject,
    templateName: audit.checklist.name,
    finding: question ? { question, value } : null,
    photos,
    link: actionUrl ? new URL(actionUrl.replaceAll('{id}', action.id)).href : null,
  };
}
