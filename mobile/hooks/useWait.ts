import type { QueuedAudit } from '@/services/store/queuedAudits';
import { waitOf, type Wait } from '@/services/sync/waiting';

import { useWorkspace } from './useSession';
import { useSyncState } from './useSync';

/** Tells why a queued audit isn't being sent, by the engine's own rule. The caller re-renders as sync moves on. */
export function useWait(): (queued: QueuedAudit) => Wait | null {
  const { clock } = useWorkspace().device;
  const conditions = useSyncState((state) => state);
  return (queued) => {
    const inFlight = queued.items.some((item) => conditions.sending.includes(item.refId));
    return inFlight || queued.audit.status === 'syncing' ? null : waitOf(queued, conditions, clock.now());
  };
}
