import type { SyncItem, SyncItemKind } from '@site-audit/core';

import { anyOf, sql, type Row } from './sql';
import type { Scope } from './store';

export interface QueueItem extends Required<SyncItem> {
  auditId: string;
  /** Refused, or out of attempts: only the auditor's Retry sends it again. */
  needsRetry: boolean;
  /** A photo's caption or an action's title. */
  label: string;
  /** A photo's size; 0 for the rest. */
  bytes: number;
}

type ItemState = Pick<QueueItem, 'attempts' | 'needsRetry' | 'lastError' | 'nextTryAt'>;

const freshState = ({ now }: Scope) =>
  sql`attempts = 0, needsRetry = 0, lastError = NULL, nextTryAt = ${now.toISOString()}`;

/** An item that is queued already starts afresh. */
export async function enqueue(scope: Scope, auditId: string, kind: SyncItemKind, refId: string): Promise<void> {
  await scope.run(sql`
    INSERT INTO syncItems (id, account, auditId, kind, refId, nextTryAt)
    VALUES (${scope.newId()}, ${scope.account}, ${auditId}, ${kind}, ${refId}, ${scope.now.toISOString()})
    ON CONFLICT DO UPDATE SET ${freshState(scope)}`);
}

export async function dequeue({ run, account }: Scope, auditId: string, refId: string): Promise<void> {
  await run(sql`DELETE FROM syncItems WHERE account = ${account} AND auditId = ${auditId} AND refId = ${refId}`);
}

export async function resetItems(scope: Scope, auditId: string): Promise<void> {
  await scope.run(
    sql`UPDATE syncItems SET ${freshState(scope)} WHERE account = ${scope.account} AND auditId = ${auditId}`,
  );
}

/** Their attempts still count, and what waits for Retry goes on waiting. */
export async function skipWaits({ run, account, now }: Scope, auditIds: string[]): Promise<void> {
  await run(sql`
    UPDATE syncItems SET nextTryAt = ${now.toISOString()}
    WHERE account = ${account} AND auditId IN ${anyOf(auditIds)} AND attempts > 0`);
}

export async function setItemState({ run, account }: Scope, itemId: string, state: ItemState): Promise<void> {
  await run(sql`
    UPDATE syncItems SET attempts = ${state.attempts}, needsRetry = ${state.needsRetry},
      lastError = ${state.lastError}, nextTryAt = ${state.nextTryAt}
    WHERE account = ${account} AND id = ${itemId}`);
}

/** In sending order: photos, the audit, actions. Without `auditId`, the whole queue. */
export async function listQueue({ all, account }: Scope, auditId?: string): Promise<QueueItem[]> {
  const rows = await all<Row<QueueItem>>(sql`
    SELECT syncItems.*, COALESCE(caption, title, '') AS label, IFNULL(bytes, 0) AS bytes
    FROM syncItems LEFT JOIN photos ON photos.id = refId LEFT JOIN actions ON actions.id = refId
    WHERE syncItems.account = ${account} AND ${auditId ? sql`syncItems.auditId = ${auditId}` : sql`TRUE`}
    ORDER BY CASE kind WHEN 'photo' THEN 0 WHEN 'audit' THEN 1 ELSE 2 END, syncItems.rowid`);
  return rows.map((row) => ({ ...row, needsRetry: Boolean(row.needsRetry) }));
}

export async function countQueue({ first, account }: Scope): Promise<number> {
  const row = await first<{ count: number }>(sql`SELECT COUNT(*) AS count FROM syncItems WHERE account = ${account}`);
  return row?.count ?? 0;
}
