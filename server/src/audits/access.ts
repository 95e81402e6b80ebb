import type { Database } from '../db/tables';
import { refusals } from '../errors';
import { findAudit, listPastAssignees } from '../store/audits';
import type { Caller } from '../store/sessions';

/** The users who may write an audit, its photos and its actions. Undefined when the server doesn't know the audit. */
export async function auditWriters(db: Database, orgId: string, auditId: string): Promise<string[] | undefined> {
  const audit = await findAudit(db, orgId, auditId);
  return audit && [audit.assignedTo, ...(await listPastAssignees(db, orgId, auditId))];
}

/** Refuses a caller who may not write the audit, and gives all who may. An unknown audit belongs to nobody else yet. */
export async function checkAccess(db: Database, { orgId, userId }: Caller, auditId: string, what: 'audit' | 'action') {
  const writers = (await auditWriters(db, orgId, auditId)) ?? [userId];
  if (!writers.includes(userId)) throw refusals.notYours(what);
  return writers;
}
