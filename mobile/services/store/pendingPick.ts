import type { PhotoTarget } from './photos';
import { sql } from './sql';
import type { Scope } from './store';

/** The question that the system's photo picker is open for, or null once it has closed. */
export async function savePendingPick({ run, account }: Scope, target: PhotoTarget | null): Promise<void> {
  await run(sql`UPDATE accounts SET pendingPick = ${target && JSON.stringify(target)} WHERE account = ${account}`);
}

export async function readPendingPick({ first, account }: Scope): Promise<PhotoTarget | null> {
  const row = await first<{ pendingPick: string | null }>(
    sql`SELECT pendingPick FROM accounts WHERE account = ${account}`,
  );
  return row?.pendingPick ? (JSON.parse(row.pendingPick) as PhotoTarget) : null;
}
