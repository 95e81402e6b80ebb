import { useNavigation } from '@react-navigation/native';
import { queryOptions, useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Scope, Store, Topic } from '@/services/store/store';

import { useWorkspace } from './useSession';

const ANY_RECORD: Topic[] = ['work', 'catalogue'];
export const EVERYTHING: Topic[] = ['answers', ...ANY_RECORD];
export const CATALOGUE: Topic[] = ['catalogue'];

export interface StoreQuery<Result> {
  key: QueryKey;
  read: (scope: Scope) => Promise<Result>;
  topics?: Topic[];
}

export function storeQueryOptions<Result>(store: Store, { key, read, topics = ANY_RECORD }: StoreQuery<Result>) {
  return queryOptions({
    queryKey: key,
    queryFn: () => store.read(read),
    meta: { topics },
    networkMode: 'always',
    staleTime: Infinity,
    // SQLite is the cache. A copy kept here would open a screen on what was true last time.
    gcTime: 0,
  });
}

/**
 * Reads from the device's database, and again after each commit on one of `topics`. A screen that is covered catches
 * up when it returns, so a keystroke never pays for the list behind it.
 */
export function useStoreQuery<Result>(
  key: QueryKey,
  read: (scope: Scope) => Promise<Result>,
  topics?: Topic[],
): UseQueryResult<Result> {
  const { store } = useWorkspace();
  const client = useQueryClient();
  const navigation = useNavigation();
  const options = storeQueryOptions(store, { key, read, topics });
  const catchUp = useEffectEvent(() => void client.prefetchQuery(options));
  useEffect(() => navigation.addListener('focus', () => catchUp()), [navigation]);
  // Asked when needed rather than watched, so that covering a screen doesn't render it again.
  return useQuery({ ...options, enabled: () => navigation.isFocused() });
}
