import { Accounts } from './account/accounts';
import { openDevice } from './device';
import { onceUntilFailure } from './device/onceUntilFailure';

/** One set of services a process: the screens and the background task share its database and its sync engine. */
export const launch = onceUntilFailure(async () => Accounts.open(await openDevice()));

export async function syncInBackground(signal: AbortSignal): Promise<void> {
  const { session } = (await launch()).state.getState();
  await session?.workspace.sync.runUntil(signal);
}
