import { LIMITS } from '@site-audit/core';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from './useSession';

const RECHECK_MILLISECONDS = 15_000;

/** The bytes left on the device once they are few enough to warn about, and otherwise null. */
export function useLowStorage(): number | null {
  const { files } = useWorkspace().device;
  const { data: free = null } = useQuery({
    queryKey: ['freeBytes'],
    queryFn: () => files.freeBytes(),
    networkMode: 'always',
    staleTime: 0,
    refetchInterval: RECHECK_MILLISECONDS,
  });
  return free !== null && free < LIMITS.lowStorageBytes ? free : null;
}
