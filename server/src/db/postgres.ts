import { Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import { Pool } from 'pg';

import type { Database } from './tables';

const CONNECT_WAIT_MS = 10_000;

/** PostgreSQL refuses NUL in text, and one stray character in a caption must not block a sync for good. */
class NulSafeCompiler extends PostgresQueryCompiler {
  protected override addParameter(parameter: unknown): void {
    super.addParameter(typeof parameter === 'string' ? parameter.replaceAll('\0', '\ufffd') : parameter);
  }
}

export function postgresDatabase(connectionString: string): Database {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECT_WAIT_MS });
  // A lost connection fails the query that needs it and is then replaced. Unheard, its event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const dialect = new PostgresDialect({ pool });
  dialect.createQueryCompiler = () => new NulSafeCompiler();
  return new Kysely({ dialect });
}
