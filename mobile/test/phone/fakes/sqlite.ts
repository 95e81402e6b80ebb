// expo-sqlite's native half, on real SQLite. Its JavaScript half runs unchanged on top.
import Database from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { phone } from '../phone';
import { currentRun, nativeCall, nativeCalls } from './appProcess';

/** better-sqlite3's errors belong to whichever test file loaded it first, and fail `instanceof Error` in the rest. */
const withPlainErrors = (work) =>
  function (this: unknown, ...args) {
    try {
      return work.apply(this, args);
    } catch (error) {
      throw new Error(`Call to SQLite has been rejected: ${error.message}`);
    }
  };

function bind(source: string, byIndex) {
  const values = Object.values(byIndex);
  return /\?\d/.test(source) ? [Object.fromEntries(values.map((value, index) => [index + 1, value]))] : values;
}

export function createSqlite() {
  const run = currentRun();
  const call = (work) => nativeCall(withPlainErrors(work), run);

  class NativeDatabase {
    connection;
    /** Writes whose rows have not all been read. SQLite can't commit past them. */
    unfinished = new Set();

    constructor(
      public file: string,
      public options,
    ) {}

    initAsync = call(() => {
      if (!this.options.useNewConnection) throw new Error('Android closes a shared connection under its users.');
      // better-sqlite3 turns these two on, and a phone's SQLite does not.
      this.connection = new Database(this.file, { timeout: 0 });
      this.connection.pragma('foreign_keys = OFF');
      run.addEventListener('abort', () => this.connection.close());
    });
    execAsync = call((source) => {
      if (/^\s*COMMIT/i.test(source) && this.unfinished.size > 0) throw new Error('SQL statements in progress');
      if (phone.disk.full && /\b(CREATE|INSERT|UPDATE)\b/i.test(source)) throw new Error('database or disk is full');
      this.connection.exec(source);
    });
    prepareAsync = call((statement, source) => (statement.prepared = this.connection.prepare(source)));
    isInTransactionAsync = call(() => this.connection.inTransaction);
    closeAsync = call(() => void this.connection.close());
  }

  class NativeStatement {
    prepared;
    rows = [];

    runAsync = call((database, byIndex) => {
      const { prepared } = this;
      if (phone.disk.full && !prepared.readonly) throw new Error('database or disk is full');
      const params = bind(prepared.source, byIndex);
      if (!prepared.reader) {
        const { changes, lastInsertRowid } = prepared.run(...params);
        return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
      }
      this.rows = prepared.raw().all(...params);
      if (!prepared.readonly && this.rows.length > 0) database.unfinished.add(this);
      const changes = prepared.readonly ? 0 : this.rows.length;
      return { changes, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
    });
    getAllAsync = call((database) => {
      database.unfinished.delete(this);
      return this.rows.splice(0);
    });
    getColumnNamesAsync = call(() => this.prepared.columns().map(({ name }) => name));
    finalizeAsync = call((database) => {
      database.unfinished.delete(this);
      this.prepared = undefined;
    });
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: path.join(phone.documents(), 'SQLite'),
    ...nativeCalls({ ensureDatabasePathExistsAsync: (file) => mkdirSync(path.dirname(file), { recursive: true }) }),
  };
}
