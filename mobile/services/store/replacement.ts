import { listActions } from './actions';
import { updateAudit } from './auditChanges';
import { listAudits, type LocalAudit } from './auditQueries';
import { listPhotos } from './photos';
import { enqueue } from './queue';
import { sql } from './sql';
import type { Scope } from './store';

/** The original leaves the queue, and stays on the device until the auditor deletes it. */
export async function replaceAudit(scope: Scope, auditId: string, copyId: string): Promise<void> {
  await updateAudit(scope, auditId, sql`replacedBy = ${copyId}`);
  await scope.run(sql`DELETE FROM syncItems WHERE account = ${scope.account} AND auditId = ${auditId}`);
}

/**
 * For a copy that is deleted unsynced. Its original goes back to waiting for Retry or another copy, since otherwise
 * that work could never leave the device.
 */
export async function restoreOriginal(scope: Scope, copy: LocalAudit): Promise<void> {
  const original = copy.copyOf && (await listAudits(scope)).find((audit) => audit.replacedBy === copy.id);
  if (!original) return;
  const { id, syncError } = original;
  // If the copy was itself replaced, the newest copy still carries the work.
  await updateAudit(scope, id, sql`replacedBy = ${copy.replacedBy}`);
  if (copy.replacedBy) return;
  for (const photo of await listPhotos(scope, id)) if (!photo.remoteKey) await enqueue(scope, id, 'photo', photo.id);
  for (const action of await listActions(scope, id)) await enqueue(scope, id, 'action', action.id);
  await enqueue(scope, id, 'audit', id);
  await scope.run(sql`
    UPDATE syncItems SET needsRetry = 1, lastError = ${syncError} WHERE account = ${scope.account} AND refId = ${id}`);
}
