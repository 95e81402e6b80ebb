import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SyncState } from '@/services/sync/syncState';

import { useWorkspace } from './useSession';

export function useSyncState<Part>(select: (state: SyncState) => Part): Part {
  return useStore(useWorkspace().sync.state, select);
}

export function useIsOffline(): boolean {
  return useSyncState((state) => state.connection === 'offline');
}

/** Keeps a ready audit from syncing by itself while the calling screen is mounted, so Reopen stays usable. */
export function useSyncHold(auditId: string): void {
  const { sync } = useWorkspace();
  useEffect(() => sync.hold(auditId), [sync, auditId]);
}
