import { LIMITS, localTime } from '@site-audit/core';

import type { QueuedAudit } from '@/services/store/queuedAudits';
import type { Wait } from '@/services/sync/waiting';

const MEGABYTE = 1024 * 1024;

export function formatBytes(bytes: number): string {
  const megabytes = bytes / MEGABYTE;
  if (megabytes >= 1024) return `${(megabytes / 1024).toFixed(1)} GB`;
  return megabytes >= 0.95 ? `${megabytes.toFixed(1)} MB` : `${Math.ceil(bytes / 1024)} KB`;
}

export const TAPPED_OFFLINE = 'You’re offline. Sync starts by itself when the connection returns.';

/** Why the audit, or one of its actions, last failed to arrive; null if nothing has failed. */
export function failureOf({ audit, items }: QueuedAudit): string | null {
  if (audit.status === 'failed') return audit.syncError;
  return audit.status === 'synced' ? (items.find((item) => item.lastError)?.lastError ?? null) : null;
}

function retryAdvice({ audit, items }: QueuedAudit): string {
  if (items.some((item) => item.attempts >= LIMITS.syncAttempts))
    return `Stopped after ${LIMITS.syncAttempts} attempts.`;
  if (audit.status === 'synced') return 'The action can be corrected or discarded.';
  return audit.refused ? 'Your work is safe on this device.' : '';
}

export function nextStepOf(queued: QueuedAudit, wait: Wait): string {
  switch (wait.reason) {
    case 'unready':
      return 'It is sent once you mark it ready.';
    case 'needsRetry':
      return retryAdvice(queued);
    case 'offline':
      return `${failureOf(queued) ? '' : 'Offline. '}It syncs when the connection returns.`;
    case 'signIn':
      return 'Waiting for you to sign in.';
    case 'wifi':
      return 'Waiting for Wi-Fi.';
    case 'storage':
      return 'Sync can’t save its progress. Free some space on this device, then tap Retry.';
    case 'backoff':
      return `Next try at ${localTime(wait.until)}.`;
    case 'onScreen':
      return queued.audit.status === 'ready'
        ? 'It syncs when you leave this screen. Until then you can reopen it.'
        : 'It isn’t tried again by itself while this screen is open.';
  }
}
