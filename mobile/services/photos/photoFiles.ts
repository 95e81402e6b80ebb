import type { FileStore } from '../ports';
import { listPhotoFiles, type PhotoFiles } from '../store/photos';
import type { Store } from '../store/store';

export function accountFolder({ account }: Store): string {
  return `accounts/${account}`;
}

export function photoFolder(store: Store): string {
  return `${accountFolder(store)}/photos`;
}

export function logoPath(store: Store): string {
  return `${accountFolder(store)}/logo.png`;
}

export function photoPaths(store: Store, photoId: string): PhotoFiles {
  const stem = `${photoFolder(store)}/${photoId}`;
  return { localUri: `${stem}.jpg`, thumbnailUri: `${stem}.small.jpg` };
}

/** Rows go first, so a file that won't go is only an orphan, which the next start sweeps up. */
export async function removePhotoFiles(files: FileStore, photos: PhotoFiles[]): Promise<void> {
  await Promise.allSettled(photos.flatMap((photo) => [files.remove(photo.localUri), files.remove(photo.thumbnailUri)]));
}

/** Removes files that no row names. No photo may be on its way in meanwhile, since its file comes before its row. */
export async function sweepOrphans(store: Store, files: FileStore): Promise<void> {
  const present = await files.list(photoFolder(store));
  const named = new Set((await store.read(listPhotoFiles)).flatMap((photo) => [photo.localUri, photo.thumbnailUri]));
  for (const { path } of present) if (!named.has(path)) await files.remove(path);
}
