import type { SqlValue } from '../ports';

export class Sql {
  constructor(
    readonly text: string,
    readonly params: SqlValue[],
  ) {}
}

type Part = Sql | SqlValue | boolean | undefined;

/** Every value becomes a bound parameter; only other `sql` fragments join the statement's text. */
export function sql(literals: TemplateStringsArray, ...parts: Part[]): Sql {
  let text = literals[0] ?? '';
  const params: SqlValue[] = [];
  parts.forEach((part, index) => {
    if (part instanceof Sql) params.push(...part.params);
    else params.push(typeof part === 'boolean' ? Number(part) : (part ?? null));
    text += (part instanceof Sql ? part.text : '?') + literals[index + 1];
  });
  return new Sql(text, params);
}

/** For `IN`: one parameter however long the list is. */
export function anyOf(values: readonly SqlValue[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** A record as SQLite returns it, with 0 and 1 for its booleans. */
export type Row<Record> = { [Key in keyof Record]: Record[Key] extends boolean ? number : Record[Key] };
