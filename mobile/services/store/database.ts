import { Mutex } from 'async-mutex';

import { storageFailed } from '../errors';
import type { SqlConnection } from '../ports';
import type { Sql } from './sql';

export interface Queries {
  /** Resolves to the number of rows changed. */
  run(statement: Sql): Promise<number>;
  all<Row>(statement: Sql): Promise<Row[]>;
  first<Row>(statement: Sql): Promise<Row | null>;
  script(source: string): Promise<void>;
}

/**
 * Takes one caller at a time. There is a single connection, so a query that slipped in during another's transaction
 * would read what may yet be rolled back, or be rolled back with it.
 */
export class Database {
  private readonly turn = new Mutex();
  private readonly queries: Queries;

  constructor(connection: SqlConnection) {
    const all = <Row>({ text, params }: Sql) => connection.getAllAsync<Row>(text, params).catch(storageFailed);
    this.queries = {
      all,
      first: async <Row>(statement: Sql) => (await all<Row>(statement))[0] ?? null,
      run: async ({ text, params }) => (await connection.runAsync(text, params).catch(storageFailed)).changes,
      script: (source) => connection.execAsync(source).catch(storageFailed),
    };
  }

  read<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(() => work(this.queries));
  }

  /** Resolves only after the commit. */
  transaction<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.read(async (queries) => {
      try {
        await queries.script('BEGIN IMMEDIATE');
        const result = await work(queries);
        await queries.script('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and this complaint would hide the real one.
        await queries.script('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}
