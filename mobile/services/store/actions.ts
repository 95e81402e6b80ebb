import type { Action, ActionFields, StoredAction } from '@site-audit/core';

import { deleteDraft } from './actionDrafts';
import { readDeletableAudit, recordEdit } from './auditChanges';
import { dequeue, enqueue } from './queue';
import { sql, type Row, type Sql } from './sql';
import type { Scope } from './store';

export interface LocalAction extends Required<Action> {
  /** Kept here, because the user list drops people who leave. */
  assigneeName: string;
  notifyReason: string | null;
  /** The server has given up on the e-mail. */
  permanent: boolean;
  dismissed: boolean;
  /** The server refused the action itself, so it can be corrected or discarded although its audit has synced. */
  refused: boolean;
  queued: boolean;
  /** It has changes that were typed but not saved. */
  hasDraft: boolean;
  /** Why it last failed to reach the server. */
  syncError: string | null;
}

export type ActionKey = Pick<Action, 'id' | 'auditId'>;
export type FilledAction = ActionKey & ActionFields & Pick<LocalAction, 'assigneeName'>;

async function selectActions({ all, account }: Scope, filter: Sql): Promise<LocalAction[]> {
  const rows = await all<Row<LocalAction>>(sql`
    SELECT actions.*, syncItems.id IS NOT NULL AS queued, lastError AS syncError,
      EXISTS (SELECT 1 FROM actionDrafts WHERE actionDrafts.id = actions.id) AS hasDraft
    FROM actions LEFT JOIN syncItems
      ON syncItems.account = actions.account AND syncItems.auditId = actions.auditId AND refId = actions.id
    WHERE actions.account = ${account} AND ${filter} ORDER BY actions.rowid`);
  return rows.map((row) => ({
    ...row,
    permanent: Boolean(row.permanent),
    dismissed: Boolean(row.dismissed),
    refused: Boolean(row.refused),
    queued: Boolean(row.queued),
    hasDraft: Boolean(row.hasDraft),
  }));
}

export function listActions(scope: Scope, auditId: string): Promise<LocalAction[]> {
  return selectActions(scope, sql`actions.auditId = ${auditId}`);
}

export async function findAction(scope: Scope, id: string): Promise<LocalAction | null> {
  return (await selectActions(scope, sql`actions.id = ${id}`))[0] ?? null;
}

export function listFailedEmails(scope: Scope): Promise<LocalAction[]> {
  return selectActions(scope, sql`notifyState = 'failed' AND NOT dismissed`);
}

export async function listRecentAssigneeIds({ all, account }: Scope, limit: number): Promise<string[]> {
  const rows = await all<{ assigneeId: string }>(sql`
    SELECT assigneeId FROM actions WHERE account = ${account}
    GROUP BY assigneeId ORDER BY MAX(rowid) DESC LIMIT ${limit}`);
  return rows.map((row) => row.assigneeId);
}

export async function updateAction({ run, account }: Scope, id: string, columns: Sql): Promise<void> {
  await run(sql`UPDATE actions SET ${columns} WHERE account = ${account} AND id = ${id}`);
}

/** Adds or replaces by id, so a second tap on Save makes no second action. */
export async function putAction(scope: Scope, action: FilledAction): Promise<void> {
  const { id, auditId } = action;
  if (!(await findAction(scope, id))?.refused) await recordEdit(scope, auditId);
  await scope.run(sql`
    INSERT INTO actions (id, account, auditId, questionId, title, description, priority, dueDate, assigneeId,
      assigneeName)
    VALUES (${id}, ${scope.account}, ${auditId}, ${action.questionId}, ${action.title}, ${action.description},
      ${action.priority}, ${action.dueDate}, ${action.assigneeId}, ${action.assigneeName})
    ON CONFLICT DO UPDATE SET questionId = excluded.questionId, title = excluded.title,
      description = excluded.description, priority = excluded.priority, dueDate = excluded.dueDate,
      assigneeId = excluded.assigneeId, assigneeName = excluded.assigneeName, refused = 0`);
  await deleteDraft(scope, id);
  await enqueue(scope, auditId, 'action', id);
}

export async function deleteActionRow(scope: Scope, { id, auditId }: ActionKey): Promise<void> {
  if (!(await findAction(scope, id))?.refused) await readDeletableAudit(scope, auditId);
  await scope.run(sql`DELETE FROM actions WHERE account = ${scope.account} AND id = ${id}`);
  await deleteDraft(scope, id);
  await dequeue(scope, auditId, id);
}

export function recordNotifyState(
  scope: Scope,
  id: string,
  { notifyState, notifyReason, permanent }: Pick<StoredAction, 'notifyState' | 'notifyReason' | 'permanent'>,
): Promise<void> {
  return updateAction(
    scope,
    id,
    sql`notifyState = ${notifyState}, notifyReason = ${notifyReason}, permanent = ${permanent ?? false}`,
  );
}

export function dismissEmailFailure(scope: Scope, id: string): Promise<void> {
  return updateAction(scope, id, sql`dismissed = permanent`);
}
