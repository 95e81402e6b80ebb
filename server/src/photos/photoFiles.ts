import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A file is named by the SHA-256 of its bytes, so nothing that a client sends becomes a path, and none is changed. */
export interface PhotoFiles {
  /** Resolves once the file would survive a power cut. */
  write(sha256: string, bytes: Buffer): Promise<void>;
  read(sha256: string): Promise<Buffer>;
  copy(sha256: string, destination: string): Promise<void>;
}

/** Flushes a file or a folder. */
export async function syncToDisk(place: string): Promise<void> {
  // Windows can't sync what is opened for reading, nor open a folder otherwise.
  if (process.platform === 'win32') return;
  const handle = await open(place, 'r');
  await handle.sync().finally(() => handle.close());
}

export function diskPhotoFiles(root: string): PhotoFiles {
  const pathOf = (sha256: string) => path.join(root, sha256.slice(0, 2), `${sha256}.jpg`);
  return {
    async write(sha256, bytes) {
      const file = pathOf(sha256);
      const partial = `${file}.${randomUUID()}.partial`;
      await mkdir(path.dirname(file), { recursive: true });
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, file);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await Promise.all([syncToDisk(path.dirname(file)), syncToDisk(root)]);
    },
    read: (sha256) => readFile(pathOf(sha256)),
    copy: (sha256, destination) => copyFile(pathOf(sha256), destination),
  };
}
