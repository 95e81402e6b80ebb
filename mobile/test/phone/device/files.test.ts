import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { killApp } from '../fakes/appProcess';
import { phone } from '../phone';
import { addToLibrary, openDevice, pick } from './freshApp';

const bytes = (text: string) => new TextEncoder().encode(text);
const contentAt = async (files, path) => readFileSync(fileURLToPath(await files.uri(path)), 'utf8');

test('an adopted file outlives an emptied cache and a moved document folder', async () => {
  const [uri] = await pick(addToLibrary('photo.jpg', 'evidence'));
  const stored = await (await openDevice()).files.adopt(uri, 'accounts/a/photos/1.jpg');
  expect(stored).toEqual({ path: 'accounts/a/photos/1.jpg', bytes: 8 });
  expect(phone.filesIn(phone.cache())).toEqual([]);

  killApp();
  phone.purgeCache();
  phone.moveContainer();
  expect(await contentAt((await openDevice()).files, stored.path)).toBe('evidence');
});

test('writing replaces a file, and a copy is independent of its original', async () => {
  const { files } = await openDevice();
  await files.write('a/logo', bytes('old'));
  await files.write('a/logo', bytes('new'));
  await files.copy('a/logo', 'b/deep/logo');
  await files.remove('a/logo');
  expect(await files.readBase64('b/deep/logo')).toBe(btoa('new'));
  expect(await files.uri('a/logo')).toBeNull();
});

test('a full disk leaves the old content whole and no half copy', async () => {
  const { files } = await openDevice();
  await files.write('a/logo', bytes('old logo'));
  phone.disk.full = true;
  await expect(files.write('a/logo', bytes('new logo'))).rejects.toThrow('No space');
  await expect(files.copy('a/logo', 'a/copy')).rejects.toThrow('No space');
  expect(await files.list('a')).toEqual([{ path: 'a/logo', bytes: 8 }]);
  expect(await contentAt(files, 'a/logo')).toBe('old logo');
  expect(phone.filesIn(phone.cache())).toEqual([]);
});

test('a missing file is null, and only copying it is an error', async () => {
  const { files } = await openDevice();
  for (const read of [files.uri, files.readBase64, files.uploadable]) expect(await read('gone.jpg')).toBeNull();
  await expect(files.remove('gone.jpg')).resolves.toBeUndefined();
  await expect(files.copy('gone.jpg', 'copy.jpg')).rejects.toThrow();
  expect(await files.list('nowhere')).toEqual([]);
});

test.each(['photos', 'two words', 'https%3A%2F%2Fexample.com', 'a#b?c', 'فحص'])(
  'the folder %s lists its own files under paths that open them',
  async (folder) => {
    const { files } = await openDevice();
    await files.write(`${folder}/${folder}.jpg`, bytes('own'));
    await files.write(`${folder}/inner/2.jpg`, bytes('nested'));
    expect(await files.list(folder)).toEqual([{ path: `${folder}/${folder}.jpg`, bytes: 3 }]);
    expect(await contentAt(files, `${folder}/${folder}.jpg`)).toBe('own');
  },
);

test('free space is what the system says, or null when it does not', async () => {
  const { files } = await openDevice();
  phone.disk.freeBytes = 150_000_000;
  expect(await files.freeBytes()).toBe(150_000_000);
  phone.disk.freeBytes = null;
  expect(await files.freeBytes()).toBeNull();
});

test("a stored photo uploads through the phone's FormData with its name and type", async () => {
  const echo = createServer(async (request, response) => response.end(await buffer(request)));
  await new Promise((resolve) => echo.listen(0, '127.0.0.1', resolve));
  try {
    const device = await openDevice();
    await device.files.write('photos/1.jpg', bytes('jpeg bytes'));
    const body = new FormData();
    body.append('file', await device.files.uploadable('photos/1.jpg'));
    const response = await device.fetch(`http://127.0.0.1:${echo.address().port}/`, { method: 'POST', body });
    expect(await response.text()).toContain('filename="1.jpg"\r\ncontent-type: image/jpeg\r\n\r\njpeg bytes\r\n');
  } finally {
    echo.close();
    echo.closeAllConnections();
  }
});

test('a logo that is cut off on its way is not taken for the whole', async () => {
  const flaky = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'image/png', 'Content-Length': 100 });
    response.write('half', () => response.socket.end());
  });
  await new Promise((resolve) => flaky.listen(0, '127.0.0.1', resolve));
  try {
    process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${flaky.address().port}`;
    const api = jest.requireActual('@/services/api/api').createApi(await openDevice(), async () => 'token');
    await expect(api.getLogo()).rejects.toThrow("Can't reach server");
  } finally {
    flaky.close();
  }
});
