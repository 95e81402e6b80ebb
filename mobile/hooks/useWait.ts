import type { QueuedAudit } from '@/services/store/queuedAudits';
import { shownWaitOf } from '@/services/sync/syncState';
import type { Wait } from '@/services/sync/waiting';

import { useWorkspace } from './useSession';
import { useSyncState } from './useSync';

/** Tells why a queued audit isn't being sent, by the engine's own rule. The caller re-renders as sync moves on. */
export function useWait(): (queued: QueuedAudit) => Wait | null {
  const { clock } = useWorkspace().device;
  const state = useSyncState((whole) => whole);
  return (queued) => shownWaitOf(queued, state, clock.now());
}
