import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../ports';

const CAPACITY = 64;

// Finalising repeats the error of the statement's last run, which its caller has already been given.
const discard = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => {});

/** Keeps prepared statements, so that each write of a keystroke is one trip to SQLite's thread and not three. */
export function withStatementCache(database: SQLiteDatabase): SqlConnection {
  /** Least recently used first. A statement has one cursor, so it is taken out while it runs. */
  const idle = new Map<string, SQLiteStatement>();

  function keep(source: string, statement: SQLiteStatement): void {
    if (idle.has(source)) return void discard(statement);
    idle.set(source, statement);
    for (const [oldestSource, oldest] of idle) {
      if (idle.size <= CAPACITY) break;
      idle.delete(oldestSource);
      void discard(oldest);
    }
  }

  async function execute<Row>(source: string, params: SqlValue[]): Promise<{ changes: number; rows: Row[] }> {
    const statement = idle.get(source) ?? (await database.prepareAsync(source));
    if (idle.get(source) === statement) idle.delete(source);
    try {
      const result = await statement.executeAsync<Row>(params);
      // Always read to the end: a statement left half-way would block the commit.
      const rows = await result.getAllAsync();
      keep(source, statement);
      return { changes: result.changes, rows };
    } catch (error) {
      await discard(statement);
      throw error;
    }
  }

  return {
    execAsync: (source) => database.execAsync(source),
    runAsync: execute,
    getAllAsync: async <Row>(source: string, params: SqlValue[]) => (await execute<Row>(source, params)).rows,
  };
}
