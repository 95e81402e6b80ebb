import { isEditable } from '@site-audit/core';

import { listQueuedAudits, type LocalAudit } from './auditQueries';
import { listQueue, type QueueItem } from './queue';
import type { Scope } from './store';

export interface QueuedAudit {
  audit: LocalAudit;
  items: QueueItem[];
}

/** The whole queue, grouped by audit. */
export async function readQueuedAudits(scope: Scope): Promise<QueuedAudit[]> {
  const groups = new Map<string, QueuedAudit>();
  for (const audit of await listQueuedAudits(scope)) groups.set(audit.id, { audit, items: [] });
  for (const item of await listQueue(scope)) groups.get(item.auditId)?.items.push(item);
  return [...groups.values()];
}

/** The ids of the audits that have been marked ready and still have something to send. */
export async function listLockedQueued(scope: Scope): Promise<string[]> {
  return (await listQueuedAudits(scope)).filter(({ status }) => !isEditable(status)).map(({ id }) => id);
}
