import { sql } from 'kysely';

import type { Database } from './tables';

/** Runs `work` all or nothing, and settles only after the commit. */
export type Commit = <Result>(work: (transaction: Database) => Promise<Result>) => Promise<Result>;

export function separateCommits(db: Database): Commit {
  return (work) => db.transaction().execute(work);
}

const LARGEST_GROUP = 64;

interface Waiting {
  /** Gives the function that tells the caller, for after the commit. */
  run(transaction: Database): Promise<() => void>;
  reject(error: unknown): void;
}

async function commitGroup(db: Database, group: Waiting[]): Promise<void> {
  const announcements: (() => void)[] = [];
  await db.transaction().execute(async (transaction) => {
    for (const { run, reject } of group) {
      await sql`savepoint member`.execute(transaction);
      try {
        announcements.push(await run(transaction));
      } catch (error) {
        reject(error);
        await sql`rollback to member`.execute(transaction);
      }
      await sql`release member`.execute(transaction);
    }
  });
  for (const announce of announcements) announce();
}

/**
 * For SQLite, which has one writer and stops the process for each flush to disk: work that arrives in one turn of the
 * event loop shares a flush. Each piece has a savepoint, so a refusal undoes only its own changes.
 */
export function groupedCommits(db: Database): Commit {
  const waiting: Waiting[] = [];
  const flush = () => {
    const group = waiting.splice(0, LARGEST_GROUP);
    if (waiting.length > 0) setImmediate(flush);
    commitGroup(db, group).catch((error: unknown) => group.forEach(({ reject }) => reject(error)));
  };
  return (work) =>
    new Promise((resolve, reject) => {
      const run = (transaction: Database) => work(transaction).then((result) => () => resolve(result));
      if (waiting.push({ run, reject }) === 1) setImmediate(flush);
    });
}
