import type { ActionRow, Database } from '../db/tables';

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
