import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';

import { SessionContext } from '@/hooks/useSession';
import { useWorkspaceQueryClient } from '@/hooks/useWorkspaceQueryClient';
import type { Session } from '@/services/account/accounts';
import { scheduleBackgroundSync } from '@/services/device/backgroundSync';

import { UiProvider } from './UiProvider';

/** Key it by account, so that nothing on screen or in a cache passes from one user to the next. */
export function SessionProvider({ session, children }: PropsWithChildren<{ session: Session }>) {
  const queryClient = useWorkspaceQueryClient(session.workspace);
  useEffect(() => void scheduleBackgroundSync(), []);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <UiProvider>{children}</UiProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
