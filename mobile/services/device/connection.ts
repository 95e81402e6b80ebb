import { addEventListener, configure, NetInfoStateType, refresh } from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connection, Watched } from '../ports';
import { inFront } from './appState';
import { onceUntilFailure } from './onceUntilFailure';

// NetInfo would otherwise poll a Google host. This must come before any listener, since it drops them.
configure({ reachabilityShouldRun: () => false });

function toConnection({ isConnected, type }: NetInfoState): Connection {
  if (isConnected === false) return 'offline';
  return type === NetInfoStateType.cellular ? 'cellular' : 'unmetered';
}

/** iOS tells a suspended app nothing, so the last known state may be stale when the app wakes. */
export async function refreshConnection(): Promise<void> {
  await refresh();
}

export const watchConnection = onceUntilFailure(async (): Promise<Watched<Connection>> => {
  const initial = toConnection(await refresh());
  const connection = createStore<Connection>(() => initial);
  addEventListener((state) => connection.setState(toConnection(state)));
  inFront.subscribe(() => void refreshConnection());
  return { current: connection.getState, subscribe: (listener) => connection.subscribe(() => listener()) };
});
