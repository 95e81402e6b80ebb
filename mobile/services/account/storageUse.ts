import { photoFolder } from '../photos/photoFiles';
import { readDatabaseBytes } from '../store/accounts';
import type { Workspace } from './workspace';

interface StorageUse {
  usedBytes: number;
  freeBytes: number | null;
}

/** This account's photos, and the database that all accounts on the device share. */
export async function readStorageUse({ store, device }: Workspace): Promise<StorageUse> {
  const [databaseBytes, photos, freeBytes] = await Promise.all([
    store.read(readDatabaseBytes),
    device.files.list(photoFolder(store)),
    device.files.freeBytes(),
  ]);
  return { usedBytes: photos.reduce((sum, file) => sum + file.bytes, databaseBytes), freeBytes };
}
