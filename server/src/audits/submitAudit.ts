import { judgeSubmission, type AuditReply, type AuditSubmission, type Checklist } from '@site-audit/core';

import type { Database } from '../db/tables';
import { refusals } from '../errors';
import { sha256 } from '../hash';
import { canonicalId } from '../ids';
import { remoteKeyOf } from '../photos/receivePhoto';
import type { Services } from '../services';
import { closeAudit, closeOrAddAudit, listPastAssignees } from '../store/audits';
import { photosOfAudit } from '../store/photos';
import { addRevision, listRevisionSummaries } from '../store/revisions';
import type { Caller } from '../store/sessions';
import { findSubject } from '../store/subjects';
import { findRetiredReason } from '../store/templates';
import { auditWriters } from './access';
import type { ChecklistCache } from './checklistCache';
import { currentRevision } from './currentRevision';

/** Only the fields of the API, so that whatever else a client sends is never stored. */
function contentOf(sent: AuditSubmission, answers: AuditSubmission['answers']): AuditSubmission {
  return {
    templateId: sent.templateId,
    templateVersion: sent.templateVersion,
    subjectId: sent.subjectId,
    updatedAt: sent.updatedAt,
    sequence: sent.sequence ?? 0,
    copyOf: sent.copyOf ? canonicalId(sent.copyOf) : null,
    answers: answers.map(({ id, questionId, value, updatedAt }) => ({ id, questionId, value, updatedAt })),
    photos: sent.photos.map(({ id, questionId, remoteKey, caption, takenAt }) => ({
      id: canonicalId(id),
      questionId: questionId ?? null,
      remoteKey,
      caption,
      takenAt,
    })),
  };
}

/** Equal for two submissions that differ only in their timestamps, their answers' ids and the order of their lists. */
function fingerprintOf(checklist: Checklist, { answers, photos, ...audit }: AuditSubmission): string {
  const values = new Map(answers.map((answer) => [answer.questionId, answer.value]));
  return sha256(
    JSON.stringify([
      { ...audit, updatedAt: null },
      checklist.items.map(({ question }) => values.get(question.id)),
      photos.map(({ id, questionId, caption }) => JSON.stringify([id, questionId, caption])).sort(),
    ]),
  );
}

async function checkPhotos(db: Database, orgId: string, auditId: string, writers: string[], sent: AuditSubmission) {
  if (sent.photos.length === 0) return;
  const uploads = await photosOfAudit(db, orgId, auditId);
  const missing = sent.photos.filter(({ id, remoteKey }) => {
    const upload = uploads.get(canonicalId(id));
    return !upload || remoteKeyOf(upload) !== remoteKey || !writers.includes(upload.uploaderId);
  });
  if (missing.length > 0) throw refusals.missingPhotos(missing.map((photo) => photo.id));
}

/** The original may never have left the device. One that is somebody else's stays open, and the copy is still kept. */
async function closeOriginal(db: Database, { orgId, userId }: Caller, originalId: string): Promise<void> {
  if ((await auditWriters(db, orgId, originalId))?.includes(userId)) await closeAudit(db, orgId, originalId);
}

/** One transaction, which any refusal rolls back. It resolves after the commit. */
export async function submitAudit(
  { commit, now }: Services,
  checklists: ChecklistCache,
  caller: Caller,
  id: string,
  sent: AuditSubmission,
): Promise<AuditReply> {
  const { orgId, userId } = caller;
  const { templateId, templateVersion, subjectId } = sent;
  const auditId = canonicalId(id);
  const templateKey = { orgId, id: templateId, version: templateVersion };
  const checklist = await checklists(templateKey);
  if (!checklist) throw refusals.unknownTemplate();
  const verdict = judgeSubmission(checklist, sent);
  const syncedAt = now().toISOString();

  return commit(async (transaction) => {
    const audit = { orgId, id: auditId, templateId, templateVersion, subjectId, updatedAt: syncedAt };
    const assigneeId = await closeOrAddAudit(transaction, { ...audit, assignedTo: userId });
    const writers = [assigneeId, ...(await listPastAssignees(transaction, orgId, auditId))];
    if (!writers.includes(userId)) throw refusals.notYours('audit');

    const revisions = await listRevisionSummaries(transaction, orgId, auditId);
    const own = revisions.filter((each) => each.authorId === userId);
    const retiredReason = own.length > 0 ? null : await findRetiredReason(transaction, templateKey);
    if (retiredReason !== null) throw refusals.templateRetired(retiredReason);
    if (!verdict.accepted) throw refusals.invalidAnswers(verdict.reason);

    const content = contentOf(sent, verdict.answers);
    const fingerprint = fingerprintOf(checklist, content);
    let revision = own.find((each) => each.fingerprint === fingerprint);
    if (!revision) {
      if (!(await findSubject(transaction, orgId, subjectId))) throw refusals.unknownSubject();
      await checkPhotos(transaction, orgId, auditId, writers, sent);
      if (content.copyOf) await closeOriginal(transaction, caller, content.copyOf);
      revision = {
        number: revisions.length + 1,
        authorId: userId,
        sequence: content.sequence ?? 0,
        fingerprint,
        syncedAt,
        score: verdict.score,
        maxScore: verdict.maxScore,
      };
      await addRevision(transaction, { ...revision, orgId, auditId, content: JSON.stringify(content) });
      revisions.push(revision);
    }
    const current = currentRevision(revisions, assigneeId) === revision;
    return { id, syncedAt: revision.syncedAt, score: revision.score, maxScore: revision.maxScore, current };
  });
}
