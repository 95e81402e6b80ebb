import { mkdir, rename, rm } from 'node:fs/promises';

import Sqlite from 'better-sqlite3';

import { inBatches } from '../db/bulk';
import { copySqlite, sqliteDatabase } from '../db/sqlite';
import { OperatorError } from '../errors';
import { sha256 } from '../hash';
import { databaseFileIn, holdsDatabase, photoDirIn } from '../paths';
import { diskPhotoFiles, syncToDisk } from '../photos/photoFiles';
import type { Services } from '../services';
import { listPhotoHashes } from '../store/photos';

// Each waits for the disk three times, and a disk serves such waits together.
const PHOTOS_AT_ONCE = 16;

/**
 * Makes `folder` a data folder as of one moment. A photo's file exists before its row and never changes, so copying
 * the database first is enough. The database gets its name last: a folder without it is not a finished backup.
 */
export async function backUp({ db, photoFiles }: Services, folder: string): Promise<{ photos: number }> {
  const file = databaseFileIn(folder);
  const partial = `${file}.partial`;
  if (holdsDatabase(folder)) throw new OperatorError(`${folder} already holds a database. Choose a new folder.`);
  await mkdir(photoDirIn(folder), { recursive: true, mode: 0o700 });
  await rm(partial, { force: true });
  await copySqlite(db, partial);

  const copy = sqliteDatabase(new Sqlite(partial, { readonly: true }));
  const hashes = await listPhotoHashes(copy).finally(() => copy.destroy());
  const copiedFiles = diskPhotoFiles(photoDirIn(folder));
  const damaged: string[] = [];
  const copyPhoto = async (hash: string) => {
    const bytes = await photoFiles.read(hash).catch(() => undefined);
    if (!bytes || sha256(bytes) !== hash) damaged.push(`${hash}.jpg`);
    if (bytes) await copiedFiles.write(hash, bytes);
  };
  await inBatches(hashes, (batch) => Promise.all(batch.map(copyPhoto)), PHOTOS_AT_ONCE);
  await syncToDisk(partial);
  await rename(partial, file);
  await syncToDisk(folder);
  if (damaged.length > 0) {
    throw OperatorError.listing('The backup is written, but these photos are missing or damaged:', damaged);
  }
  return { photos: hashes.length };
}
