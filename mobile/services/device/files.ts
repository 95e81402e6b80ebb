import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../ports';

// Resolved at each use, because iOS moves the document folder when the app is updated.
const stored = (path: string) => new File(Paths.document, path);

function existing(path: string): File | null {
  const file = stored(path);
  return file.exists ? file : null;
}

async function moveIntoPlace(source: File, path: string): Promise<void> {
  const destination = stored(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

let stagedCount = 0;

/** Fills a file in the cache first, so that a crash or a full disk never leaves half a file at `path`. */
async function stage(path: string, fill: (staged: File) => void | Promise<void>): Promise<void> {
  const staged = new File(Paths.cache, `staged-${stagedCount++}`);
  try {
    await fill(staged);
    await moveIntoPlace(staged, path);
  } catch (error) {
    // Half a file would hold the last of the room, which saving an answer needs.
    if (staged.exists) staged.delete();
    throw error;
  }
}

const copyIntoPlace = (source: File, path: string) => stage(path, (staged) => source.copy(staged, { overwrite: true }));

/** Android writes as much as fits, and throws only when nothing does. */
function writeWhole(file: File, content: Uint8Array): void {
  file.write(content);
  if (file.size < content.length) throw new Error('No space was left for the whole file.');
}

export const files: FileStore = {
  async adopt(temporaryUri, path) {
    // For a pick of unknown type Android gives the user's own document, which a move would try to delete.
    const take = temporaryUri.startsWith('file:') ? moveIntoPlace : copyIntoPlace;
    await take(new File(temporaryUri), path);
    return { path, bytes: stored(path).size };
  },
  write: (path, content) => stage(path, (staged) => writeWhole(staged, content)),
  copy: (fromPath, toPath) => copyIntoPlace(stored(fromPath), toPath),
  remove: async (path) => existing(path)?.delete(),
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ path: `${folder}/${file.name}`, bytes: file.size }));
  },
  uploadable: async (path) => existing(path),
  readBase64: async (path) => existing(path)?.base64() ?? null,
  uri: async (path) => existing(path)?.uri ?? null,
  // iOS can give null, whatever the type says.
  freeBytes: async () => Paths.availableDiskSpace ?? null,
};
