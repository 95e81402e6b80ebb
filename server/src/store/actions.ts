import type { ActionRow, Database } from '../db/tables';

export type ActionKey = Pick<ActionRow, 'orgId' | 'id'>;

export function findAction(db: Database, { orgId, id }: ActionKey): Promise<ActionRow | undefined> {
  return db.selectFrom('actions').selectAll().where('orgId', '=', orgId).where('id', '=', id).executeTakeFirst();
}

export async function readAction(db: Database, key: ActionKey): Promise<ActionRow> {
  const action = await findAction(db, key);
  if (!action) throw new Error(`Action ${key.id} is not stored.`);
  return action;
}

/** False when the id is already stored, in which case nothing changes. */
export async function addAction(db: Database, action: ActionRow): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('actions')
    .values(action)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export function actionUpdate(db: Database, { orgId, id }: ActionKey, changes: Partial<ActionRow>) {
  return db.updateTable('actions').set(changes).where('orgId', '=', orgId).where('id', '=', id);
}

export function listActionsOfAudit(db: Database, orgId: string, auditId: string): Promise<ActionRow[]> {
  return db
    .selectFrom('actions')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('auditId', '=', auditId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}
