import type { Database, SignInFailureRow } from '../db/tables';

/** One entry for each failure. */
export async function failureAddressesSince(db: Database, accountHash: string, since: Date): Promise<string[]> {
  const rows = await db
    .selectFrom('signInFailures')
    .select('address')
    .where('accountHash', '=', accountHash)
    .where('failedAt', '>', since.toISOString())
    .execute();
  return rows.map((row) => row.address);
}

export async function addFailure(db: Database, failure: SignInFailureRow, forgetUpTo: Date): Promise<void> {
  await db.insertInto('signInFailures').values(failure).execute();
  await db.deleteFrom('signInFailures').where('failedAt', '<=', forgetUpTo.toISOString()).execute();
}

export async function clearFailures(db: Database, attempt: Omit<SignInFailureRow, 'failedAt'>): Promise<void> {
  await db
    .deleteFrom('signInFailures')
    .where((row) => row.and(attempt))
    .execute();
}
