import { inBatches, incoming } from '../db/bulk';
import type { AuditRow, Database, PastAssigneeRow } from '../db/tables';
import type { Caller } from './sessions';
import type { TemplateKey } from './templates';

const byId = (first: AuditRow, second: AuditRow) => (first.id < second.id ? -1 : 1);

const auditsOf = (db: Database, orgId: string) => db.selectFrom('audits').where('orgId', '=', orgId);

const openAssignmentsOf = (db: Database, { orgId, userId }: Caller) =>
  auditsOf(db, orgId).where('assignedTo', '=', userId).where('closed', '=', 0).where('cancelled', '=', 0);

export function findAudit(db: Database, orgId: string, id: string): Promise<AuditRow | undefined> {
  return auditsOf(db, orgId).selectAll().where('id', '=', id).executeTakeFirst();
}

export async function findAudits(db: Database, orgId: string, ids: string[]): Promise<AuditRow[]> {
  const found: AuditRow[] = [];
  await inBatches(ids.toSorted(), async (batch) =>
    found.push(...(await auditsOf(db, orgId).selectAll().where('id', 'in', batch).execute())),
  );
  return found;
}

/** Sorted here: asked for this order, SQLite reads all the organisation's audits rather than use the assignee's index. */
export async function listOpenAssignments(db: Database, caller: Caller): Promise<AuditRow[]> {
  return (await openAssignmentsOf(db, caller).selectAll().execute()).sort(byId);
}

export function listVersionsAssignedTo(db: Database, caller: Caller) {
  return openAssignmentsOf(db, caller).select(['templateId', 'templateVersion']).distinct().execute();
}

/** Cancelled assignments count, since an import can bring them back. */
export function listVersionsInOpenAudits(db: Database, orgId: string) {
  return auditsOf(db, orgId).where('closed', '=', 0).select(['templateId', 'templateVersion']).distinct().execute();
}

export async function countOpenAssignments(db: Database, caller: Caller): Promise<number> {
  const { count } = await openAssignmentsOf(db, caller).select(db.fn.countAll().as('count')).executeTakeFirstOrThrow();
  return Number(count);
}

export async function listPastAssignees(db: Database, orgId: string, auditId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('pastAssignees')
    .select('userId')
    .where('orgId', '=', orgId)
    .where('auditId', '=', auditId)
    .execute();
  return rows.map((row) => row.userId);
}

export function addPastAssignees(db: Database, rows: PastAssigneeRow[]): Promise<void> {
  return inBatches(rows, (batch) =>
    db
      .insertInto('pastAssignees')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}

/** A closed audit stays closed. In order of id, because random UUIDs would scatter the writes over the whole index. */
export function saveAssignments(db: Database, audits: AuditRow[]): Promise<void> {
  const updates = incoming(
    'templateId',
    'templateVersion',
    'subjectId',
    'assignedTo',
    'dueDate',
    'updatedAt',
    'cancelled',
  );
  return inBatches(audits.toSorted(byId), (batch) =>
    db
      .insertInto('audits')
      .values(batch)
      .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(updates))
      .execute(),
  );
}

/** Closes the audit, or adds it closed, and holds its row until the transaction ends. Returns its assignee. */
export async function closeOrAddAudit(
  db: Database,
  audit: Omit<AuditRow, 'closed' | 'cancelled' | 'dueDate'>,
): Promise<string> {
  const { assignedTo } = await db
    .insertInto('audits')
    .values({ ...audit, dueDate: null, closed: 1, cancelled: 0 })
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet({ closed: 1 }))
    .returning('assignedTo')
    .executeTakeFirstOrThrow();
  return assignedTo;
}

export async function closeAudit(db: Database, orgId: string, id: string): Promise<void> {
  await db.updateTable('audits').set({ closed: 1 }).where('orgId', '=', orgId).where('id', '=', id).execute();
}

/** Returns how many moved. */
export async function moveOpenAssignments(db: Database, from: TemplateKey, toVersion: number, now: Date) {
  const { numUpdatedRows } = await db
    .updateTable('audits')
    .set({ templateVersion: toVersion, updatedAt: now.toISOString() })
    .where((row) => row.and({ orgId: from.orgId, templateId: from.id, templateVersion: from.version, closed: 0 }))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** A page of the audits that have been submitted, in order of id. */
export function listSubmittedAudits(db: Database, orgId: string, afterId: string, limit: number): Promise<AuditRow[]> {
  return auditsOf(db, orgId)
    .selectAll()
    .where('id', '>', afterId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('revisions')
          .select('number')
          .whereRef('revisions.orgId', '=', 'audits.orgId')
          .whereRef('revisions.auditId', '=', 'audits.id'),
      ),
    )
    .orderBy('id')
    .limit(limit)
    .execute();
}
