import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { SqlConnection } from '../ports';
import { withStatementCache } from './statementCache';

// Browsers lack the shared memory that WAL needs unless one connection owns the file, and this must be said first.
const LOCKING = Platform.OS === 'web' ? 'PRAGMA locking_mode = EXCLUSIVE;' : '';
const SETTINGS = `${LOCKING}
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;`;

export async function openDatabase(): Promise<SqlConnection> {
  // Android closes a shared handle when any of its wrappers is garbage-collected.
  const database = await openDatabaseAsync('site-audit.db', { useNewConnection: true });
  try {
    await database.execAsync(SETTINGS);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return withStatementCache(database);
}
