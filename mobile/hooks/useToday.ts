import { localDay } from '@site-audit/core';
import { useSyncExternalStore } from 'react';

import { useWorkspace } from './useSession';

/** The device's local day, read again at each render and whenever the app returns to the front. */
export function useToday(): string {
  const { clock, inFront } = useWorkspace().device;
  return useSyncExternalStore(inFront.subscribe, () => localDay(clock.now()));
}
