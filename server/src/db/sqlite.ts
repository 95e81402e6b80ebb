import { writeFile } from 'node:fs/promises';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
} from 'kysely';

import type { Database } from './tables';

const LOCK_WAIT_MS = 10_000;
const MOST_STATEMENTS = 200;

/** A plain BEGIN fails at its first write when another process has written since its first read. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Puts each migration in a transaction, so that neither a crash nor a second process leaves half of one. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** When two processes switch a new file at once, SQLite fails one of them rather than let it wait. */
function switchToWal(connection: Sqlite.Database): void {
  for (const deadline = Date.now() + LOCK_WAIT_MS; ;) {
    try {
      connection.pragma('journal_mode = WAL');
      return;
    } catch (error) {
      const isBusy = error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
      if (!isBusy || Date.now() > deadline) throw error;
    }
  }
}

/**
 * SQLite would let every user of the machine read a new file, and gives its journals the same mode. A file that exists
 * is never opened here, since closing it would drop this process's locks on it.
 */
export async function createPrivately(file: string): Promise<void> {
  await writeFile(file, '', { flag: 'wx', mode: 0o600 }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error;
  });
}

/** `source` is a file, `:memory:`, or the bytes that `serialize()` gave. */
export function connectSqlite(source: string | Buffer): Sqlite.Database {
  const connection = new Sqlite(source, { timeout: LOCK_WAIT_MS });
  if (!connection.memory) switchToWal(connection);
  connection.pragma('synchronous = FULL');
  return connection;
}

/** Kysely prepares each statement anew, which for a short one takes longer than running it. */
function keepingStatements(connection: Sqlite.Database) {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    prepare(text: string) {
      if (statements.size > MOST_STATEMENTS) statements.clear();
      const statement = statements.get(text) ?? connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
    close: () => void connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export function sqliteDatabase(connection: Sqlite.Database): Database {
  const config = { database: keepingStatements(connection) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateDriver(config);
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}

/** Writes a consistent copy to a new file, while other processes go on writing. */
export async function copySqlite(db: Database, file: string): Promise<void> {
  await createPrivately(file);
  await sql`vacuum into ${file}`.execute(db);
}
