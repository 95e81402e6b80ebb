import type { ActionFields } from '@site-audit/core';

import { startAudit } from './auditChanges';
import { sql } from './sql';
import type { Scope } from './store';

/** A half-written action, under the id that it will have, or already has if it is being edited. Never queued. */
export interface ActionDraft {
  id: string;
  auditId: string;
  fields: ActionFields;
}

export interface StoredDraft extends ActionDraft {
  /** It holds changes to a saved action, rather than a new one. */
  isEdit?: boolean;
}

export async function listDrafts({ all, account }: Scope, auditId: string): Promise<StoredDraft[]> {
  const rows = await all<{ id: string; fields: string; isEdit: number }>(sql`
    SELECT id, fields, EXISTS (SELECT 1 FROM actions WHERE actions.id = actionDrafts.id) AS isEdit
    FROM actionDrafts WHERE account = ${account} AND auditId = ${auditId} ORDER BY rowid`);
  return rows.map(({ id, fields, isEdit }) => ({
    id,
    auditId,
    fields: JSON.parse(fields) as ActionFields,
    isEdit: Boolean(isEdit),
  }));
}

export async function putDraft(scope: Scope, { id, auditId, fields }: ActionDraft): Promise<void> {
  await startAudit(scope, auditId);
  await scope.run(sql`
    INSERT INTO actionDrafts (id, account, auditId, fields)
    VALUES (${id}, ${scope.account}, ${auditId}, ${JSON.stringify(fields)})
    ON CONFLICT DO UPDATE SET fields = excluded.fields`);
}

export async function deleteDraft({ run, account }: Scope, id: string): Promise<void> {
  await run(sql`DELETE FROM actionDrafts WHERE account = ${account} AND id = ${id}`);
}
