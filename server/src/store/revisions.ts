import type { AuditSubmission } from '@site-audit/core';

import type { Database, RevisionRow } from '../db/tables';

export type RevisionSummary = Omit<RevisionRow, 'orgId' | 'auditId' | 'content'>;
export type Revision = RevisionSummary & { submission: AuditSubmission };

const revisionsOf = (db: Database, orgId: string, auditId: string) =>
  db
    .selectFrom('revisions')
    .select(['number', 'authorId', 'sequence', 'fingerprint', 'syncedAt', 'score', 'maxScore'])
    .where('orgId', '=', orgId)
    .where('auditId', '=', auditId)
    .orderBy('number');

/** Oldest first. Empty until the audit has been submitted. */
export function listRevisionSummaries(db: Database, orgId: string, auditId: string): Promise<RevisionSummary[]> {
  return revisionsOf(db, orgId, auditId).execute();
}

/** Oldest first. Empty until the audit has been submitted. */
export async function listRevisions(db: Database, orgId: string, auditId: string): Promise<Revision[]> {
  const rows = await revisionsOf(db, orgId, auditId).select('content').execute();
  return rows.map(({ content, ...summary }) => ({ ...summary, submission: JSON.parse(content) as AuditSubmission }));
}

export async function addRevision(db: Database, revision: RevisionRow): Promise<void> {
  await db.insertInto('revisions').values(revision).execute();
}
