import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';

import Sqlite from 'better-sqlite3';

import { copySqlite, sqliteDatabase } from '../db/sqlite';
import { OperatorError } from '../errors';
import { sha256 } from '../hash';
import { databaseFileIn, photoDirIn } from '../paths';
import { diskPhotoFiles, syncToDisk } from '../photos/photoFiles';
import type { Services } from '../services';
import { listPhotoHashes } from '../store/photos';

/**
 * Makes `folder` a data folder as of one moment. A photo's file exists before its row and never changes, so copying
 * the database first is enough. The database gets its name last: a folder without it is not a finished backup.
 */
export async function backUp({ db, photoFiles }: Services, folder: string): Promise<{ photos: number }> {
  const file = databaseFileIn(folder);
  const partial = `${file}.partial`;
  if (existsSync(file)) throw new OperatorError(`${folder} already holds a database. Choose a new folder.`);
  await mkdir(photoDirIn(folder), { recursive: true, mode: 0o700 });
  await rm(partial, { force: true });
  await copySqlite(db, partial);

  const copy = sqliteDatabase(new Sqlite(partial, { readonly: true }));
  const hashes = await listPhotoHashes(copy).finally(() => copy.destroy());
  const copiedFiles = diskPhotoFiles(photoDirIn(folder));
  const damaged: string[] = [];
  for (const hash of hashes) {
    const bytes = await photoFiles.read(hash).catch(() => undefined);
    if (!bytes || sha256(bytes) !== hash) damaged.push(`${hash}.jpg`);
    if (bytes) await copiedFiles.write(hash, bytes);
  }
  await syncToDisk(partial);
  await rename(partial, file);
  await syncToDisk(folder);
  if (damaged.length > 0) {
    throw new OperatorError(
      ['The backup is written, but these photos are missing or damaged:', ...damaged].join('\n  '),
    );
  }
  return { photos: hashes.length };
}
