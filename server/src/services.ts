import { mkdir } from 'node:fs/promises';

import { STRONG_PASSWORD_COST, type PasswordCost } from './auth/passwords';
import { groupedCommits, separateCommits, type Commit } from './db/commits';
import { migrate } from './db/migrations';
import { connectSqlite, createPrivately, sqliteDatabase } from './db/sqlite';
import type { Database } from './db/tables';
import { messageOf, OperatorError } from './errors';
import { databaseFileIn, photoDirIn } from './paths';
import { diskPhotoFiles, type PhotoFiles } from './photos/photoFiles';
import type { Settings } from './settings';

/** What routes and commands work with. Whoever opens these closes them, with `db.destroy()`. */
export interface Services {
  db: Database;
  /** A transaction for writes that many clients make at once. */
  commit: Commit;
  photoFiles: PhotoFiles;
  now: () => Date;
  passwordCost: PasswordCost;
}

async function openDatabase(dataDir: string, databaseUrl?: string): Promise<Database> {
  if (databaseUrl) return (await import('./db/postgres')).postgresDatabase(databaseUrl);
  await createPrivately(databaseFileIn(dataDir));
  return sqliteDatabase(connectSqlite(databaseFileIn(dataDir)));
}

export async function openServices({
  dataDir,
  databaseUrl,
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Services> {
  let db: Database | undefined;
  await mkdir(photoDirIn(dataDir), { recursive: true, mode: 0o700 }).catch((error: unknown) => {
    throw new OperatorError(`DATA_DIR must be a folder that this user can write to: ${messageOf(error)}`);
  });
  try {
    db = await openDatabase(dataDir, databaseUrl);
    await migrate(db);
  } catch (error) {
    await db?.destroy();
    const place = databaseUrl ? 'DATABASE_URL' : `DATA_DIR (${dataDir})`;
    throw new OperatorError(`The database in ${place} can’t be opened: ${messageOf(error)}`);
  }
  return {
    db,
    commit: databaseUrl ? separateCommits(db) : groupedCommits(db),
    photoFiles: diskPhotoFiles(photoDirIn(dataDir)),
    now: () => new Date(),
    passwordCost: STRONG_PASSWORD_COST,
  };
}
