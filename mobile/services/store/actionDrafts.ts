import type { ActionFields } from '@site-audit/core';

import { startAudit } from './auditChanges';
import { sql } from './sql';
import type { Scope } from './store';

/** A half-written action, under the id that it will have, or already has if it is being edited. Never queued. */
export interface ActionDraft {
  id: string;
  auditId: string;
  fields: ActionFields;
  /** The due date, if it was not in the past when it was chosen. It is not held against today again. */
  acceptedDueDate?: string | null;
}

export interface StoredDraft extends ActionDraft {
  /** It holds changes to a saved action, rather than a new one. */
  isEdit?: boolean;
}

export async function listDrafts({ all, account }: Scope, auditId: string): Promise<StoredDraft[]> {
  const rows = await all<{ id: string; fields: string; acceptedDueDate: string | null; isEdit: number }>(sql`
    SELECT id, fields, acceptedDueDate, EXISTS (SELECT 1 FROM actions WHERE actions.id = actionDrafts.id) AS isEdit
    FROM actionDrafts WHERE account = ${account} AND auditId = ${auditId} ORDER BY rowid`);
  return rows.map((row) => ({
    ...row,
    auditId,
    fields: JSON.parse(row.fields) as ActionFields,
    isEdit: Boolean(row.isEdit),
  }));
}

export async function putDraft(scope: Scope, { id, auditId, fields, acceptedDueDate }: ActionDraft): Promise<void> {
  await startAudit(scope, auditId);
  await scope.run(sql`
    INSERT INTO actionDrafts (id, account, auditId, fields, acceptedDueDate)
    VALUES (${id}, ${scope.account}, ${auditId}, ${JSON.stringify(fields)}, ${acceptedDueDate})
    ON CONFLICT DO UPDATE SET fields = excluded.fields, acceptedDueDate = excluded.acceptedDueDate`);
}

export async function deleteDraft({ run, account }: Scope, id: string): Promise<void> {
  await run(sql`DELETE FROM actionDrafts WHERE account = ${account} AND id = ${id}`);
}
