import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from './useSession';

const FRESH_MILLISECONDS = 60_000;

/** Keeps the lists in SQLite current: at launch, on reconnecting, on coming to the front, and when asked. */
export function useRefresh(): { refresh(): Promise<void>; refreshing: boolean; failure: Error | null } {
  const workspace = useWorkspace();
  const { refetch, isFetching, error } = useQuery({
    queryKey: ['refresh'],
    queryFn: () => workspace.refresh().then(() => null),
    staleTime: FRESH_MILLISECONDS,
    refetchOnReconnect: 'always',
    // Only the first of several screens that watch this should start it.
    retryOnMount: false,
    refetchOnMount: false,
  });
  return {
    refresh: async () => void (await refetch({ cancelRefetch: false, throwOnError: true })),
    refreshing: isFetching,
    failure: error,
  };
}
