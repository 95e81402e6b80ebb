import { isEmptyEntry, type Answer, type Entry } from '@site-audit/core';

import { sql } from './sql';
import type { Scope } from './store';

type LocalAnswer = Omit<Answer, 'auditId'> & Entry;

export async function listAnswers({ all, account }: Scope, auditId: string): Promise<LocalAnswer[]> {
  const rows = await all<Omit<LocalAnswer, keyof Entry> & { entry: string }>(
    sql`SELECT id, questionId, entry, updatedAt FROM answers WHERE account = ${account} AND auditId = ${auditId}`,
  );
  return rows.map(({ entry, ...answer }) => ({ ...answer, ...(JSON.parse(entry) as Entry) }));
}

/** The caller's transaction must also `recordEdit`. */
export async function saveAnswer(scope: Scope, auditId: string, questionId: string, entry: Entry): Promise<void> {
  const { run, account, now } = scope;
  if (isEmptyEntry(entry)) {
    await run(
      sql`DELETE FROM answers WHERE account = ${account} AND auditId = ${auditId} AND questionId = ${questionId}`,
    );
    return;
  }
  // As JSON, because drivers cut a bound string at a NUL and mangle half a surrogate pair.
  const stored = JSON.stringify({ value: entry.value, typed: entry.typed });
  await run(sql`
    INSERT INTO answers (account, auditId, questionId, id, entry, updatedAt)
    VALUES (${account}, ${auditId}, ${questionId}, ${scope.newId()}, ${stored}, ${now.toISOString()})
    ON CONFLICT DO UPDATE SET entry = excluded.entry, updatedAt = excluded.updatedAt`);
}
