import type { AuditStatus } from './records';

/** Nothing leads back from `syncing` or `failed` to an editable status, because the server may hold the audit. */
export const STATUS_CHANGES = {
  start: { from: ['not_started'], to: 'in_progress' },
  markReady: { from: ['in_progress'], to: 'ready' },
  reopen: { from: ['ready'], to: 'in_progress' },
  send: { from: ['ready', 'failed'], to: 'syncing' },
  succeed: { from: ['syncing'], to: 'synced' },
  fail: { from: ['syncing'], to: 'failed' },
} as const satisfies Record<string, { from: readonly AuditStatus[]; to: AuditStatus }>;

export type StatusChange = keyof typeof STATUS_CHANGES;

export function isEditable(status: AuditStatus): boolean {
  return status === 'not_started' || status === 'in_progress';
}

/** Covers the audit itself, its photos and its actions. */
export function isDeletable(status: AuditStatus): boolean {
  return status !== 'syncing' && status !== 'synced';
}
