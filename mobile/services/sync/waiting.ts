import { isEditable, millisecondsUntilTry } from '@site-audit/core';

import type { Connection } from '../ports';
import type { QueueItem } from '../store/queue';
import type { QueuedAudit } from '../store/queuedAudits';

export interface SyncConditions {
  connection: Connection;
  signInNeeded: boolean;
  wifiOnlyPhotos: boolean;
  /** Audits that the auditor has let through on mobile data, once. */
  mobileDataOnce: readonly string[];
  /** Audits whose Review or PDF is in front of the auditor. */
  onScreen: readonly string[];
}

export type Wait =
  | { reason: 'unready' | 'needsRetry' | 'offline' | 'signIn' | 'wifi' | 'onScreen' | 'storage' }
  | { reason: 'backoff'; until: Date };

export function mayUploadPhotos({ connection, wifiOnlyPhotos, mobileDataOnce }: SyncConditions, auditId: string) {
  return connection !== 'cellular' || !wifiOnlyPhotos || mobileDataOnce.includes(auditId);
}

/** One stuck photo holds up its audit, but one refused action doesn't hold up the others. */
function nextItems({ audit, items }: QueuedAudit): QueueItem[] {
  if (audit.status === 'synced') return items.filter((item) => !item.needsRetry);
  const report = items.filter((item) => item.kind !== 'action');
  return report.some((item) => item.needsRetry) ? [] : report;
}

function backoffEnd(items: QueueItem[], now: Date): Date | null {
  const waits = items.map((item) => (item.attempts > 0 ? millisecondsUntilTry(new Date(item.nextTryAt), now) : 0));
  const longest = waits.reduce((most, wait) => Math.max(most, wait), 0);
  return longest > 0 ? new Date(now.getTime() + longest) : null;
}

/**
 * Why an audit's items aren't being sent, or null when nothing holds them. The engine obeys it and the screens show
 * it, so the two can't disagree. The last two reasons give way to Sync now.
 */
export function waitOf(queued: QueuedAudit, conditions: SyncConditions, now: Date): Wait | null {
  const { id, status } = queued.audit;
  if (isEditable(status)) return { reason: 'unready' };
  const items = nextItems(queued);
  if (items.length === 0) return { reason: 'needsRetry' };
  if (conditions.connection === 'offline') return { reason: 'offline' };
  if (conditions.signInNeeded) return { reason: 'signIn' };
  if (items.some((item) => item.kind === 'photo') && !mayUploadPhotos(conditions, id)) return { reason: 'wifi' };
  if (status !== 'synced' && conditions.onScreen.includes(id)) return { reason: 'onScreen' };
  const until = backoffEnd(items, now);
  return until && { reason: 'backoff', until };
}
