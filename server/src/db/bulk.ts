import { sql, type RawBuilder } from 'kysely';

/** For `doUpdateSet`: gives these columns the values of the row that was to be inserted. */
export function incoming<Column extends string>(...columns: Column[]) {
  const updates: Partial<Record<Column, RawBuilder<never>>> = {};
  for (const column of columns) updates[column] = sql.ref<never>(`excluded.${column}`);
  return updates;
}

// Keeps a statement well below the 32,766 parameters that SQLite allows.
const ROWS_PER_STATEMENT = 500;

export async function inBatches<Row>(
  rows: Row[],
  work: (batch: Row[]) => Promise<unknown>,
  size = ROWS_PER_STATEMENT,
): Promise<void> {
  for (let start = 0; start < rows.length; start += size) await work(rows.slice(start, start + size));
}
