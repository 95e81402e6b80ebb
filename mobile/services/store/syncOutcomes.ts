import { hasAttemptsLeft, nextTryAfter, type ActionReply, type AuditReply } from '@site-audit/core';

import { recordSyncTime } from './accounts';
import { findAction, recordNotifyState, updateAction, type ActionKey } from './actions';
import { changeStatus, updateAudit } from './auditChanges';
import { listPhotos, setUpload } from './photos';
import { dequeue, enqueue, listQueue, resetItems, setItemState, type QueueItem } from './queue';
import { sql } from './sql';
import type { Scope } from './store';

// Each of these is one transaction: what the server said, and the queue row that it settles.

export interface Setback {
  /** `interrupted` costs no attempt. `unsendable` is a fault on the device that only the auditor can mend. */
  kind: 'transient' | 'refused' | 'unsendable' | 'interrupted';
  reason: string;
}

/** The other half of Reopen's compare-and-set: only one of the two can take a ready audit. */
export function beginSending(scope: Scope, auditId: string): Promise<boolean> {
  return changeStatus(scope, auditId, 'send', sql`syncError = NULL, refused = 0`);
}

export async function setMaybeOnServer(scope: Scope, auditId: string, maybeOnServer: boolean): Promise<void> {
  await updateAudit(scope, auditId, sql`maybeOnServer = ${maybeOnServer}`);
}

export async function recordPhotoSent(scope: Scope, item: QueueItem, remoteKey: string): Promise<void> {
  await setUpload(scope, item.refId, { uploadState: 'uploaded', remoteKey });
  await dequeue(scope, item.auditId, item.refId);
}

export async function requeuePhotos(scope: Scope, auditId: string, photoIds: string[]): Promise<void> {
  for (const { id } of await listPhotos(scope, auditId)) {
    if (!photoIds.includes(id)) continue;
    await setUpload(scope, id, { uploadState: 'pending', remoteKey: null });
    await enqueue(scope, auditId, 'photo', id);
  }
}

export async function recordAuditSent(scope: Scope, auditId: string, reply: AuditReply): Promise<void> {
  await changeStatus(scope, auditId, 'succeed', sql`syncedAt = ${reply.syncedAt}, outranked = ${!reply.current}`);
  await dequeue(scope, auditId, auditId);
  await recordSyncTime(scope);
}

export async function recordActionSent(scope: Scope, item: QueueItem, reply: ActionReply): Promise<void> {
  await recordNotifyState(scope, item.refId, reply);
  await dequeue(scope, item.auditId, item.refId);
  await recordSyncTime(scope);
}

export async function failAudit(scope: Scope, auditId: string, { kind, reason }: Setback): Promise<void> {
  await changeStatus(scope, auditId, 'fail', sql`syncError = ${reason}, refused = ${kind === 'refused'}`);
}

export async function recordSetback(scope: Scope, item: QueueItem, { kind, reason }: Setback): Promise<void> {
  if (kind === 'interrupted') return;
  const attempts = item.attempts + 1;
  await setItemState(scope, item.id, {
    attempts,
    needsRetry: kind !== 'transient' || !hasAttemptsLeft(attempts),
    lastError: reason,
    nextTryAt: nextTryAfter(attempts, scope.now).toISOString(),
  });
  if (item.kind === 'photo') await setUpload(scope, item.refId, { uploadState: 'failed', remoteKey: null });
  if (item.kind === 'action' && kind === 'refused') await updateAction(scope, item.refId, sql`refused = 1`);
}

/** Takes back the attempt made on `item`, which is its state before that. Does nothing if it has moved on since. */
export async function excuseAttempt(scope: Scope, item: QueueItem, reason: string): Promise<void> {
  const current = (await listQueue(scope, item.auditId)).find(({ id }) => id === item.id);
  if (current?.attempts !== item.attempts + 1) return;
  await setItemState(scope, item.id, { ...item, nextTryAt: scope.now.toISOString() });
  await updateAudit(scope, item.auditId, sql`syncError = ${reason}`, sql`syncError = ${current.lastError}`);
}

export async function prepareResend(scope: Scope, { id, auditId }: ActionKey): Promise<void> {
  if (!(await findAction(scope, id))) return;
  await updateAction(scope, id, sql`refused = 0`);
  await enqueue(scope, auditId, 'action', id);
}

/** A refused action locks again, since it is about to be on its way. */
export async function prepareRetry(scope: Scope, auditId: string): Promise<void> {
  await resetItems(scope, auditId);
  await scope.run(sql`UPDATE actions SET refused = 0 WHERE account = ${scope.account} AND auditId = ${auditId}`);
}
