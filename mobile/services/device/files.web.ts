import { del, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStore } from '../ports';
import { createDurableStore } from './indexedStore.web';
import { discardTemporaryFile, readUri } from './temporaryFiles.web';

// Values are Blobs, which IndexedDB hands over as references: reading a record does not load its content.
const store = createDurableStore('site-audit-files');
const objectUrls = new Map<string, string>();

const read = (path: string) => get<Blob>(path, store);

function revokeUrl(path: string): void {
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

async function save(path: string, content: Blob): Promise<void> {
  await set(path, content, store);
  revokeUrl(path);
}

function toBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export const files: FileStore = {
  async adopt(temporaryUri, path) {
    const content = await readUri(temporaryUri);
    await save(path, content);
    discardTemporaryFile(temporaryUri);
    return { path, bytes: content.size };
  },
  write: (path, content) => save(path, new Blob([content.slice()])),
  async copy(fromPath, toPath) {
    const content = await read(fromPath);
    if (!content) throw new Error(`The file ${fromPath} is missing.`);
    await save(toPath, content);
  },
  async remove(path) {
    await del(path, store);
    revokeUrl(path);
  },
  async list(folder) {
    const prefix = `${folder}/`;
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const [paths, contents] = await store('readonly', (entries) =>
      Promise.all([promisifyRequest(entries.getAllKeys(range)), promisifyRequest<Blob[]>(entries.getAll(range))]),
    );
    return contents
      .map((content, index) => ({ path: String(paths[index]), bytes: content.size }))
      .filter(({ path }) => !path.includes('/', prefix.length));
  },
  uploadable: async (path) => (await read(path)) ?? null,
  async readBase64(path) {
    const content = await read(path);
    return content ? toBase64(content) : null;
  },
  async uri(path) {
    const content = objectUrls.has(path) ? undefined : await read(path);
    // Checked again, because another caller may have made the URL during the read.
    if (content && !objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(content));
    return objectUrls.get(path) ?? null;
  },
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : Math.max(0, quota - usage);
  },
};
