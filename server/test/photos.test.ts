import { createHash, randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';

import { LIMITS } from '@site-audit/core';
import sharp from 'sharp';

import { photoDirIn } from '../src/paths';
import { exported } from './exported';
import { ASSIGNED_ID, jpeg, submission } from './fixtures';
import { startServer } from './harness';

async function setUp() {
  const server = await startServer();
  return { ...server, auditor: await server.signIn(), folder: photoDirIn(server.storage.dataDir) };
}

const paddedTo = async (size: number) => Buffer.concat([await jpeg()], size);

test('the same id gives the same key, and the first bytes come back with their SHA-256', async () => {
  const { auditor, services } = await setUp();
  const [auditId, id, bytes] = [randomUUID(), randomUUID(), await jpeg()];
  const replies = await Promise.all(Array.from({ length: 10 }, () => auditor.upload(auditId, { id, bytes })));
  replies.push(await auditor.upload(auditId, { id }));
  for (const reply of replies) expect(reply).toMatchObject({ status: 200, body: replies[0].body });

  await auditor.put(`/audits/${auditId}`, submission(undefined, { photos: [replies[0].photo] }));
  const { audits, photo } = await exported(services);
  expect(audits[0].photos).toMatchObject([{ id, sha256: createHash('sha256').update(bytes).digest('hex') }]);
  expect((await photo(id)).equals(bytes)).toBe(true);
});

test('the file may come before the fields, and its name is ignored', async () => {
  const { auditor, folder } = await setUp();
  const form = new FormData();
  form.append('file', new Blob([await jpeg(600)]), '../../outside.jpg');
  form.append('auditId', ASSIGNED_ID);
  form.append('id', randomUUID());
  expect((await auditor.post('/photos', form)).status).toBe(200);
  expect((await readdir(folder, { recursive: true })).join()).toMatch(/^\w{2},\w{2}.\w{64}\.jpg$/);
});

test('a photo and a caption at their limits are taken', async () => {
  const { auditor } = await setUp();
  const upload = { bytes: await paddedTo(LIMITS.photoBytes), caption: '😀\n\0'.repeat(166) + 'ok' };
  expect((await auditor.upload(ASSIGNED_ID, upload)).status).toBe(200);
});

test.each([
  ['a JPEG that is cut short', async () => ({ bytes: (await jpeg(600)).subarray(0, -2000) }), 422],
  [
    'a PNG',
    async () => ({
      bytes: await sharp(await jpeg())
        .png()
        .toBuffer(),
    }),
    422,
  ],
  ['text that begins like a JPEG', async () => ({ bytes: Buffer.from('\xff\xd8\xff hello \xff\xd9', 'latin1') }), 422],
  ['an empty file', async () => ({ bytes: Buffer.alloc(0) }), 422],
  ['one byte too many', async () => ({ bytes: await paddedTo(LIMITS.photoBytes + 1) }), 413],
  ['twice the limit', async () => ({ bytes: await paddedTo(LIMITS.photoBytes * 2) }), 413],
  ['a caption that is too long', async () => ({ caption: 'x'.repeat(501) }), 400],
  ['a path for an id', async () => ({ id: '../outside' }), 400],
])('%s is refused, and leaves no file', async (_, upload, status) => {
  const { auditor, folder } = await setUp();
  expect(await auditor.upload(ASSIGNED_ID, await upload())).toMatchObject({
    status,
    body: { reason: expect.any(String) },
  });
  expect(await readdir(folder)).toEqual([]);
});

test('an id can’t move to another audit, and other bytes under it leave no file', async () => {
  const { auditor, folder } = await setUp();
  const { photo } = await auditor.upload(ASSIGNED_ID);
  expect((await auditor.upload(ASSIGNED_ID, { id: photo.id })).status).toBe(200);
  expect((await auditor.upload(randomUUID(), { id: photo.id })).status).toBe(409);
  expect((await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.jpg'))).toHaveLength(1);
});

test('a photo that can’t be written is not acknowledged', async () => {
  const { auditor, folder } = await setUp();
  await rm(folder, { recursive: true });
  await writeFile(folder, '');
  const { status, body, photo } = await auditor.upload(ASSIGNED_ID);
  expect([status, body.reason]).toEqual([500, 'The server had a problem. Try again later.']);
  const photos = [{ ...photo, remoteKey: `photos/${photo.id}.jpg` }];
  expect((await auditor.put(`/audits/${ASSIGNED_ID}`, submission(undefined, { photos }))).status).toBe(422);
});
