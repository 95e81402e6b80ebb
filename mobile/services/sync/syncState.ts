import { createStore, type StoreApi } from 'zustand/vanilla';

import type { QueueItem } from '../store/queue';
import type { QueuedAudit } from '../store/queuedAudits';
import { waitOf, type SyncConditions, type Wait } from './waiting';

export interface SyncState extends SyncConditions {
  running: boolean;
  /** The last pass ended because the device's storage failed it. */
  storageFailed: boolean;
  /** The sign-in prompt is up. Dismissing it leaves `signInNeeded` as it is. */
  prompting: boolean;
  /** The `refId` of each item in flight. */
  sending: readonly string[];
  /** What has arrived since this run began. With the sendable part of the queue, it gives the progress. */
  sent: { items: number; bytes: number };
}

export const NOTHING_SENT: SyncState['sent'] = { items: 0, bytes: 0 };

export function createSyncState(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    connection: 'offline',
    signInNeeded: false,
    wifiOnlyPhotos: false,
    mobileDataOnce: [],
    onScreen: [],
    running: false,
    storageFailed: false,
    prompting: false,
    sending: [],
    sent: NOTHING_SENT,
  }));
}

/** Why the audit isn't on its way, as the screens tell it; null when it is, or is next in line. */
export function shownWaitOf(queued: QueuedAudit, state: SyncState, now: Date): Wait | null {
  const isGoing = queued.audit.status === 'syncing' || queued.items.some((item) => state.sending.includes(item.refId));
  const wait = isGoing ? null : waitOf(queued, state, now);
  return !wait && state.storageFailed ? { reason: 'storage' } : wait;
}

export async function trackSending(state: StoreApi<SyncState>, item: QueueItem, send: () => Promise<void>) {
  state.setState(({ sending }) => ({ sending: [...sending, item.refId] }));
  try {
    await send();
    state.setState(({ sent }) => ({ sent: { items: sent.items + 1, bytes: sent.bytes + item.bytes } }));
  } finally {
    state.setState(({ sending }) => ({ sending: sending.filter((refId) => refId !== item.refId) }));
  }
}
