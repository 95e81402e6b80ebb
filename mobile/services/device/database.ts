import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../ports';

export async function openDatabase(): Promise<SqlConnection> {
  // Android closes a shared handle when any of its wrappers is garbage-collected.
  const database = await openDatabaseAsync('site-audit.db', { useNewConnection: true });
  try {
    await database.execAsync('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return database;
}
