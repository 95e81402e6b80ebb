import { currentRevision } from '../audits/currentRevision';
import type { AuditRow, Database, PhotoRow } from '../db/tables';
import { listSubmittedAudits } from '../store/audits';
import { listActionsOfAudit } from '../store/actions';
import { photosOfAudit } from '../store/photos';
import { listRevisions, type Revision } from '../store/revisions';

const PAGE_SIZE = 200;

function describeRevision(auditId: string, revision: Revision, uploads: Map<string, PhotoRow>) {
  const { number, authorId, syncedAt, score, maxScore } = revision;
  const { answers, photos, ...submission } = revision.submission;
  return {
    ...submission,
    revision: number,
    authorId,
    syncedAt,
    score,
    maxScore,
    answers: answers.map(({ id, questionId, value, updatedAt }) => ({ id, questionId, value, updatedAt, auditId })),
    photos: photos.map((photo) => ({ ...photo, auditId, sha256: uploads.get(photo.id)?.sha256 })),
  };
}

async function describeAudit(db: Database, { orgId, id, assignedTo, dueDate }: AuditRow) {
  const revisions = await listRevisions(db, orgId, id);
  const current = currentRevision(revisions, assignedTo);
  if (!current) throw new Error(`Audit ${id} has no revision.`);
  const uploads = await photosOfAudit(db, orgId, id);
  const actions = await listActionsOfAudit(db, orgId, id);
  return {
    id,
    assignedTo,
    dueDate,
    status: 'synced',
    ...describeRevision(id, current, uploads),
    actions: actions.map((action) => ({ ...action, permanent: action.permanent === 1 })),
    revisions: revisions.length,
    otherRevisions: revisions.filter((each) => each !== current).map((each) => describeRevision(id, each, uploads)),
  };
}

export type ExportedAudit = Awaited<ReturnType<typeof describeAudit>>;

/** Holds one audit in memory at a time. */
export async function* submittedAudits(db: Database, orgId: string): AsyncGenerator<ExportedAudit> {
  for (let afterId: string | undefined = ''; afterId !== undefined;) {
    const page: AuditRow[] = await listSubmittedAudits(db, orgId, afterId, PAGE_SIZE);
    for (const audit of page) yield describeAudit(db, audit);
    afterId = page.at(-1)?.id;
  }
}
