import { formatDay, localDay, localTime, type AuditStatus } from '@site-audit/core';
import { isSameDay } from 'date-fns/isSameDay';

import type { LocalAudit } from '@/services/store/auditQueries';

export const STATUS_LABELS: Record<AuditStatus, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  ready: 'Ready to sync',
  syncing: 'Sending',
  synced: 'Synced',
  failed: 'Sync failed',
};

/** The sentence that a confirmation to delete gains when the server may hold the audit; otherwise empty. */
export function deletionWarning(audit: Pick<LocalAudit, 'maybeOnServer'>): string {
  return audit.maybeOnServer ? 'The server may already hold this report, and deleting here won’t change its copy.' : '';
}

/** `today at 09:12` or `4 Jan at 09:12`. */
export function describeMoment(instant: string, now: Date): string {
  const moment = new Date(instant);
  return `${isSameDay(moment, now) ? 'today' : formatDay(localDay(moment), 'short')} at ${localTime(moment)}`;
}
