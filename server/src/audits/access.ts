import type { Database } from '../db/tables';
import { findAudit, listPastAssignees } from '../store/audits';

/** The users who may write an audit, its photos and its actions. Undefined when the server doesn't know the audit. */
export async function auditWriters(db: Database, orgId: string, auditId: string): Promise<string[] | undefined> {
  const audit = await findAudit(db, orgId, auditId);
  return audit && [audit.assignedTo, ...(await listPastAssignees(db, orgId, auditId))];
}
