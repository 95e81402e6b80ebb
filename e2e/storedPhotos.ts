import type { Page } from '@playwright/test';

/** Every file that the web app holds for photos, read from the browser's storage behind the app's back. */
export async function storedPhotoFiles(page: Page) {
  const files = await page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve, reject) =>
        Object.assign(request, { onsuccess: () => resolve(request.result), onerror: reject }),
      );
    const database = await result(indexedDB.open('site-audit-files'));
    const entries = database.transaction('entries').objectStore('entries');
    const [paths, contents] = await Promise.all([result(entries.getAllKeys()), result(entries.getAll())]);
    database.close();
    const read = async (path, index) => ({
      path,
      base64: new Uint8Array(await contents[index].arrayBuffer()).toBase64(),
    });
    return Promise.all(paths.map(read));
  });
  return files
    .filter(({ path }) => !path.endsWith('logo.png'))
    .map(({ path, base64 }) => ({ path, content: Buffer.from(base64, 'base64') }));
}
