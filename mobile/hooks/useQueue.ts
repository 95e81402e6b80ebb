import { readQueuedAudits } from '@/services/store/queuedAudits';

import { EVERYTHING, useStoreQuery } from './useStoreQuery';

/** The queue, grouped by audit. It follows answers too, since the first one is what queues an audit. */
export function useQueue() {
  return useStoreQuery(['queue'], readQueuedAudits, EVERYTHING);
}
