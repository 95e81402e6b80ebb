import {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { refreshConnection } from './connection';

const TASK = 'site-audit-sync';
/** Android's shortest interval. Installed apps keep the first value they registered, until the task is renamed. */
const INTERVAL_MINUTES = 15;

/**
 * Call at module scope in the entry file: the system starts the task with no React tree, and unregisters one that it
 * finds undefined. The signal aborts when iOS takes the time back.
 */
export function defineBackgroundSync(run: (signal: AbortSignal) => Promise<void>): void {
  defineTask(TASK, async () => {
    const controller = new AbortController();
    const expiry = Platform.OS === 'ios' ? addExpirationListener(() => controller.abort()) : undefined;
    try {
      await refreshConnection();
      await run(controller.signal);
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn('Background sync failed', error);
      return BackgroundTaskResult.Failed;
    } finally {
      expiry?.remove();
    }
  });
}

/** Safe to repeat, and never rejects: the queue drains in the foreground whether or not the system grants this. */
export async function scheduleBackgroundSync(): Promise<void> {
  try {
    if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
    await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
  } catch (error) {
    console.warn('Background sync could not be scheduled', error);
  }
}
