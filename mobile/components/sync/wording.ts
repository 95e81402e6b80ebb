import { LIMITS, localTime } from '@site-audit/core';

import type { QueuedAudit } from '@/services/store/queuedAudits';
import type { Wait } from '@/services/sync/waiting';

const MEGABYTE = 1024 * 1024;

export function formatBytes(bytes: number): string {
  const megabytes = bytes / MEGABYTE;
  if (megabytes >= 1024) return `${(megabytes / 1024).toFixed(1)} GB`;
  return megabytes >= 0.95 ? `${megabytes.toFixed(1)} MB` : `${Math.ceil(bytes / 1024)} KB`;
}

const WAITS = {
  unready: 'It is sent once you mark it ready.',
  needsRetry: '',
  offline: 'Offline. It syncs when the connection returns.',
  signIn: 'Waiting for you to sign in.',
  storage: 'Sync can’t save its progress. Free some space on this device, and it carries on.',
  wifi: 'Waiting for Wi-Fi.',
  onScreen: 'It syncs when you leave this screen. Until then you can reopen it.',
};

/** Why the audit, or one of its actions, last failed to arrive; null if nothing has failed. */
export function failureOf({ audit, items }: QueuedAudit): string | null {
  if (audit.status === 'failed') return audit.syncError;
  return audit.status === 'synced' ? (items.find((item) => item.lastError)?.lastError ?? null) : null;
}

/** What went wrong, if anything, and what happens next. */
export function describeStanding(queued: QueuedAudit, wait: Wait | null): string {
  if (!wait) return '';
  const failure = failureOf(queued);
  if (wait.reason === 'onScreen' && failure) return failure;
  const exhausted = wait.reason === 'needsRetry' && queued.items.some((item) => item.attempts >= LIMITS.syncAttempts);
  const next = wait.reason === 'backoff' ? `Next try at ${localTime(wait.until)}.` : WAITS[wait.reason];
  return [failure, exhausted && `Stopped after ${LIMITS.syncAttempts} attempts.`, next].filter(Boolean).join(' ');
}
