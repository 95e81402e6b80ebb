import type { FileStore } from '../ports';
import { listPhotoFiles, type PhotoFiles } from '../store/photos';
import type { Store } from '../store/store';

function accountFolder({ account }: Store): string {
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

function originalsFolder(store: Store): string {
  return `${accountFolder(store)}/originals`;
}

/** Where a shot or a pick waits, as it came, until it has been resized. */
export function originalPath(store: Store, photoId: string): string {
  return `${originalsFolder(store)}/${photoId}`;
}

/** Rows go first, so a file that won't go is only an orphan, which the next start sweeps up. */
export async function removePhotoFiles(files: FileStore, photos: PhotoFiles[]): Promise<void> {
  await Promise.allSettled(photos.flatMap((photo) => [files.remove(photo.localUri), files.remove(photo.thumbnailUri)]));
}

/**
 * Removes photo files that no row names, and originals that nothing waits for. No photo may be being stored meanwhile,
 * since its file comes before its row.
 */
export async function sweepOrphans(store: Store, files: FileStore, isIncoming: (id: string) => boolean): Promise<void> {
  const present = await files.list(photoFolder(store));
  const named = new Set((await store.read(listPhotoFiles)).flatMap((photo) => [photo.localUri, photo.thumbnailUri]));
  for (const { path } of present) if (!named.has(path)) await files.remove(path);

  const folder = originalsFolder(store);
  for (const { path } of await files.list(folder))
    if (!isIncoming(path.slice(folder.length + 1))) await files.remove(path);
}
