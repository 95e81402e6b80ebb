import { randomUUID } from 'expo-crypto';

import { readApiUrl } from '@/config/api';

import type { Clock, Device } from '../ports';
import { inFront } from './appState';
import { watchConnection } from './connection';
import { openDatabase } from './database';
import { files } from './files';
import { createImageProcessor } from './images';
import { onceUntilFailure } from './onceUntilFailure';
import { preferences } from './preferences';
import { secrets } from './secrets';
import { claimStorage } from './storageClaim';

const clock: Clock = {
  now: () => new Date(),
  after(milliseconds, callback) {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
};

/** The one device that the app and the background task share. After a failure, calling it again tries again. */
export const openDevice = onceUntilFailure(async (): Promise<Device> => {
  const apiUrl = readApiUrl();
  await claimStorage();
  const connection = await watchConnection();
  return {
    sql: await openDatabase(),
    files,
    images: createImageProcessor(),
    secrets,
    preferences,
    connection,
    inFront,
    clock,
    fetch: (url, init) => fetch(url, init),
    newId: () => randomUUID(),
    apiUrl,
  };
});
