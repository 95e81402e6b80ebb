import { createContext, use } from 'react';

import type { Accounts, Session } from '@/services/account/accounts';
import type { Workspace } from '@/services/account/workspace';

export const AccountsContext = createContext<Accounts | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useAccounts(): Accounts {
  const accounts = use(AccountsContext);
  if (!accounts) throw new Error('useAccounts needs the app to have launched.');
  return accounts;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a signed-in user.');
  return session;
}

export function useWorkspace(): Workspace {
  return useSession().workspace;
}
