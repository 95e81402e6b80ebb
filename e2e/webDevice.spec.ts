// The browser's device modules by themselves, for what the screens can't easily reach.
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import path from 'node:path';

import { describeImage, ORIENTATIONS, orientedPhoto, plainImage, UPRIGHT } from './testImages';

const ENTRY = `
  import * as files from './files';
  import * as images from './images';
  import * as pdf from './pdf';
  import * as library from './photoLibrary';
  import * as secrets from './secrets';
  import * as claim from './storageClaim';
  window.device = { ...files, ...images, ...pdf, ...library, ...secrets, ...claim };`;

const SQLITE = path.join(__dirname, '../node_modules/expo-sqlite/web/wa-sqlite');

/** Runs SQL on the storage that expo-sqlite's worker is given, and answers with the last row or the error. */
const SQLITE_WORKER = `
  import { Factory } from ${JSON.stringify(`${SQLITE}/sqlite-api`)};
  import load from ${JSON.stringify(`${SQLITE}/wa-sqlite`)};
  import { AccessHandlePoolVFS } from './sqliteStorage.web.js';
  const opening = load({ locateFile: () => '/sqlite.wasm' }).then(async (module) => {
    const sqlite = Factory(module);
    sqlite.vfs_register(await AccessHandlePoolVFS.create('test', module), true);
    return [sqlite, await sqlite.open_v2('test.db')];
  });
  onmessage = async ({ data: source }) => {
    const [sqlite, database] = await opening;
    let last;
    await sqlite.exec(database, source, (row) => (last = row)).catch(({ message }) => (last = message));
    postMessage(last);
  };`;

async function bundle(contents: string) {
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: path.join(__dirname, '../mobile/services/device') },
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    bundle: true,
    write: false,
  });
  return { contentType: 'text/javascript', body: outputFiles[0].text };
}

// Answered by the route below, so nothing listens here. Browsers count localhost as secure.
const HOME = 'http://localhost/';

async function openHome(page) {
  const site = {
    '/': { contentType: 'text/html', body: '<title>Site Audit</title><body><script src="/device"></script>' },
    '/device': await bundle(ENTRY),
    '/sqliteWorker': await bundle(SQLITE_WORKER),
    '/sqlite.wasm': { contentType: 'application/wasm', path: `${SQLITE}/wa-sqlite.wasm` },
    '/imageWorker.web': await bundle("import './imageWorker.web';"),
  };
  await page
    .context()
    .route(`${HOME}**`, (route) => route.fulfill(site[new URL(route.request().url()).pathname] ?? { status: 404 }));
  await page.goto(HOME);
}

test.beforeEach(({ page }) => openHome(page));

/** Picks the files, then resizes and stores each. A file that fails gives null. */
async function addPhotos(page, contents: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  const stored = page.evaluate(async () => {
    const images = device.createImageProcessor();
    const store = async (source, index) => {
      const [resized] = await images.resize(source, [{ longEdge: 2048, quality: 0.7 }]);
      await device.files.adopt(resized, `photos/${index}.jpg`);
      return device.files.readBase64(`photos/${index}.jpg`);
    };
    return Promise.all((await device.pickPhotos(1)).map((source, index) => store(source, index).catch(() => null)));
  });
  await (
    await chooser
  ).setFiles(contents.map((buffer, index) => ({ name: `${index}`, mimeType: 'text/plain', buffer })));
  return Promise.all((await stored).map((base64) => base64 && describeImage(Buffer.from(base64, 'base64'))));
}

test('all eight orientations come out upright, within 2,048 px and without EXIF', async ({ page }) => {
  const photos = await Promise.all(ORIENTATIONS.map((orientation) => orientedPhoto(orientation)));
  const upright = { format: 'jpeg', width: 2048, height: 1365, hasExif: false, quarters: UPRIGHT };
  expect(await addPhotos(page, photos)).toEqual(photos.map(() => upright));
});

test('a file that is no image spoils no other, and transparency turns white', async ({ page }) => {
  const transparent = await plainImage(40, 60, 'transparent').png().toBuffer();
  expect(await addPhotos(page, [Buffer.from('notes'), transparent])).toMatchObject([
    null,
    { width: 40, height: 60, quarters: ['white', 'white', 'white', 'white'] },
  ]);
});

test('files and secrets outlast the page, and a folder lists only its own files', async ({ page }) => {
  await page.evaluate(async () => {
    for (const file of ['a/1', 'a/inner/2', 'ab/3']) await device.files.write(file, new Uint8Array(3));
    await device.files.copy('a/1', 'a/copy');
    await device.files.remove('a/1');
    await device.secrets.set('token', 'abc');
  });
  await page.reload();
  expect(await page.evaluate(() => device.files.list('a'))).toEqual([{ path: 'a/copy', bytes: 3 }]);
  expect(await page.evaluate(() => Promise.all(['token', 'other'].map(device.secrets.get)))).toEqual(['abc', null]);
});

test("a stored file keeps one address, through being resized, until it's removed", async ({ page }) => {
  await addPhotos(page, [await orientedPhoto(1, 60, 40)]);
  const uriOf = () => page.evaluate(() => device.files.uri('photos/0.jpg'));
  const loads = (uri) => page.evaluate((uri) => fetch(uri).then(Boolean, () => false), uri);
  const [uri, again] = await Promise.all([uriOf(), uriOf()]);
  expect(again).toBe(uri);
  await page.evaluate((uri) => device.createImageProcessor().resize(uri, [{ longEdge: 9, quality: 1 }]), uri);
  expect(await loads(uri)).toBe(true);
  await page.evaluate(() => device.files.remove('photos/0.jpg'));
  expect([await loads(uri), await uriOf()]).toEqual([false, null]);
});

test('the database reports a full disk each time, and is whole once there is room', async ({
  playwright,
  launchOptions,
  channel,
}) => {
  // Only a profile on disk throws when it is full. The usual one, in memory, makes a short write.
  const context = await playwright.chromium.launchPersistentContext('', { ...launchOptions, channel });
  const page = await context.newPage();
  await openHome(page);
  const worker = await page.evaluateHandle(() => new Worker('/sqliteWorker'));
  const run = (source: string, times = 1) =>
    worker.evaluate(
      async (worker, [source, times]) => {
        const replies = new Set();
        for (let count = 0; count < times; count++) {
          worker.postMessage(source);
          replies.add(await new Promise((resolve) => (worker.onmessage = ({ data }) => resolve(data))));
        }
        return [...replies];
      },
      [source, times],
    );
  const GROW = 'INSERT INTO notes VALUES (zeroblob(1100000))';
  await run(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; CREATE TABLE notes (body); ${GROW}`);

  const browser = await context.newCDPSession(page);
  const { origin } = new URL(HOME);
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  expect(await run(GROW, 20)).toEqual([expect.stringContaining('disk is full')]);
  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  expect(await run(`${GROW}; SELECT count(*), (SELECT * FROM pragma_integrity_check) FROM notes`)).toEqual([[2, 'ok']]);
  await context.close();
});

test('a second tab is refused until the first closes, and a reload is not', async ({ page, context }) => {
  const claim = (tab) =>
    tab.evaluate(() =>
      device.claimStorage().then(
        () => 'claimed',
        ({ message }) => message,
      ),
    );
  await claim(page);
  await page.reload();
  expect(await claim(page)).toBe('claimed');
  const second = await context.newPage();
  await second.goto(HOME);
  expect(await claim(second)).toMatch('already open in another tab');
  await page.close();
  expect(await claim(second)).toBe('claimed');
});

test('sharing prints the report under its name, and runs no script from it', async ({ page }) => {
  const printed = await page.evaluate(async () => {
    let seen;
    // A test can't see into the print dialog, so it looks at what would be printed.
    const watchPrinting = ({ target: { contentWindow: report } }) =>
      (report.print = () => (seen = [document.title, report.document.body.innerText]));
    document.addEventListener('load', watchPrinting, true);
    const html = '<p>Findings</p><script>document.body.innerText = "Changed"</script>';
    await device.sharePdf({ html, fileName: 'Bay 3/4.pdf' });
    return seen;
  });
  expect(printed).toEqual(['Bay 3 4', 'Findings']);
  await expect(page).toHaveTitle('Site Audit');
});
