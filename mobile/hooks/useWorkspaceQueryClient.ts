import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Workspace } from '@/services/account/workspace';
import type { Watched } from '@/services/ports';

function follow<Value>(watched: Watched<Value>, apply: (value: Value) => void): () => void {
  apply(watched.current());
  return watched.subscribe(() => apply(watched.current()));
}

/** A cache of the account's own, told of its commits and of the device's connection and focus. */
export function useWorkspaceQueryClient({ store, device, sync }: Workspace): QueryClient {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: { retry: false } } }));
  useEffect(() => {
    const unsubscribers = [
      follow(device.connection, (connection) => onlineManager.setOnline(connection !== 'offline')),
      follow(device.inFront, (inFront) => focusManager.setFocused(inFront)),
      // A sign-in has answered the prompt, so the refresh that was turned away can go again.
      sync.state.subscribe((state, before) => {
        if (before.prompting && !state.signInNeeded) void client.invalidateQueries({ queryKey: ['refresh'] });
      }),
      store.subscribe((topic) => {
        void client.invalidateQueries({
          predicate: ({ meta }) => Array.isArray(meta?.topics) && meta.topics.includes(topic),
        });
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [client, store, device, sync]);
  return client;
}
