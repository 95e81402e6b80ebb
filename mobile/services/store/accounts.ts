import type { User } from '@site-audit/core';

import type { Queries } from './database';
import { sql } from './sql';
import type { Scope } from './store';

interface AccountTimes {
  lastSyncAt: string | null;
  lastRefreshAt: string | null;
}

/** Reads before it writes, so that an account that exists still opens on a full disk. */
export async function findOrAddAccount(queries: Queries, server: string, user: User): Promise<number> {
  const found = await queries.first<{ account: number }>(
    sql`SELECT account FROM accounts WHERE server = ${server} AND orgId = ${user.orgId} AND userId = ${user.id}`,
  );
  if (found) return found.account;
  await queries.run(sql`INSERT INTO accounts (server, orgId, userId) VALUES (${server}, ${user.orgId}, ${user.id})`);
  return findOrAddAccount(queries, server, user);
}

export async function readAccountTimes({ first, account }: Scope): Promise<AccountTimes> {
  const times = await first<AccountTimes>(
    sql`SELECT lastSyncAt, lastRefreshAt FROM accounts WHERE account = ${account}`,
  );
  return times ?? { lastSyncAt: null, lastRefreshAt: null };
}

export async function recordSyncTime({ run, account, now }: Scope): Promise<void> {
  await run(sql`UPDATE accounts SET lastSyncAt = ${now.toISOString()} WHERE account = ${account}`);
}

export async function recordRefreshTime({ run, account, now }: Scope): Promise<void> {
  await run(sql`UPDATE accounts SET lastRefreshAt = ${now.toISOString()} WHERE account = ${account}`);
}

export async function readDatabaseBytes({ first }: Queries): Promise<number> {
  const size = await first<{ bytes: number }>(
    sql`SELECT page_count * page_size AS bytes FROM pragma_page_count(), pragma_page_size()`,
  );
  return size?.bytes ?? 0;
}
