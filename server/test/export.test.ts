import { createHash, randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { exportOrganisation } from '../src/export/exportOrganisation';
import { photoDirIn } from '../src/paths';
import { exported } from './exported';
import { ASSIGNED_ID, submission } from './fixtures';
import { startServer, temporaryFolder } from './harness';
import { action } from './mail/mailHarness';

async function setUp() {
  const server = await startServer();
  return { ...server, auditor: await server.signIn() };
}

test('an organisation with nothing submitted gives an empty list and headers that Excel reads as UTF-8', async () => {
  const { audits, text } = await exported((await setUp()).services);
  expect(audits).toEqual([]);
  expect(await text('answers.csv')).toMatch(/^\ufeffauditId,.*,maxScore\r\n$/);
  expect(await text('actions.csv')).toMatch(/^\ufeffid,auditId,.*\r\n$/);
});

test.each([
  ['=1+1', `'=1+1`],
  ['+44 20 7946', `'+44 20 7946`],
  ['-2+3', `'-2+3`],
  ['@SUM(A1)', `'@SUM(A1)`],
  [' =1', `' =1`],
  ['x;=1', '"x;=1"'],
  ['-18', '-18'],
  ['Said "مغلق",\nthen left', '"Said ""مغلق"",\nthen left"'],
])('the text %j is the cell %j', async (typed, cell) => {
  const { auditor, services } = await setUp();
  await auditor.put(`/audits/${ASSIGNED_ID}`, submission({ clear: 'yes', notes: typed }));
  await auditor.put(`/actions/${randomUUID()}`, action({ description: typed }));
  const { text } = await exported(services);
  expect(await text('answers.csv')).toContain(`,Exits,notes,Notes,${cell},`);
  expect(await text('actions.csv')).toContain(
    `,Move pallets from exit B,${cell},high,2027-01-15,lead,lead@example.com,`,
  );
});

test('an audit comes with its scored answers, its actions and the photos of every revision', async () => {
  const { auditor, services } = await setUp();
  const uploads = [await auditor.upload(ASSIGNED_ID), await auditor.upload(ASSIGNED_ID)];
  for (const { photo } of uploads)
    await auditor.put(`/audits/${ASSIGNED_ID}`, submission(undefined, { photos: [photo] }));
  await auditor.put(`/actions/${randomUUID()}`, action());

  const { audits, text, photo } = await exported(services);
  expect(audits).toMatchObject([
    {
      id: ASSIGNED_ID,
      score: 5,
      maxScore: 10,
      photos: [uploads[1].photo],
      actions: [action()],
      revisions: 2,
      otherRevisions: [{ authorId: 'auditor', answers: [{ value: 'yes' }], photos: [uploads[0].photo] }],
    },
  ]);
  expect((await text('answers.csv')).split('\r\n').slice(1)).toEqual([expect.stringMatching(/,yes,Yes,5,5$/), '']);
  for (const upload of uploads) expect((await photo(upload.photo.id)).equals(upload.bytes)).toBe(true);
});

test('more audits than one page holds are each written once', async () => {
  const { auditor, services } = await setUp();
  const ids = Array.from({ length: 230 }, () => randomUUID());
  const body = submission({ clear: 'yes', notes: 'é'.repeat(2000) });
  for (const id of ids) await auditor.put(`/audits/${id}`, body);
  const { audits, text } = await exported(services);
  expect(audits.map((audit) => audit.id).sort()).toEqual(ids.sort());
  expect((await text('answers.csv')).trimEnd().split('\r\n')).toHaveLength(1 + 2 * ids.length);
});

test('a photo that is lost from the disk is named, and all else is written', async () => {
  const { auditor, services, storage } = await setUp();
  const [lost, kept] = [await auditor.upload(ASSIGNED_ID), await auditor.upload(ASSIGNED_ID)];
  await auditor.put(`/audits/${ASSIGNED_ID}`, submission(undefined, { photos: [lost.photo, kept.photo] }));
  const hash = createHash('sha256').update(lost.bytes).digest('hex');
  await rm(path.join(photoDirIn(storage.dataDir), hash.slice(0, 2), `${hash}.jpg`));

  const folder = await temporaryFolder();
  await expect(exportOrganisation(services, 'ACME', folder)).rejects.toThrow(
    `${lost.photo.id} of audit ${ASSIGNED_ID}`,
  );
  expect(JSON.parse(await readFile(path.join(folder, 'audits.json'), 'utf8'))).toMatchObject([{ id: ASSIGNED_ID }]);
  expect(await readdir(path.join(folder, 'photos'))).toEqual([`${kept.photo.id}.jpg`]);

  await auditor.upload(ASSIGNED_ID, { id: lost.photo.id, bytes: lost.bytes });
  expect(await exportOrganisation(services, 'ACME', folder)).toEqual({ audits: 1, photos: 2 });
});

test('an export that fails leaves the earlier one as it was', async () => {
  const { auditor, services } = await setUp();
  await auditor.put(`/audits/${ASSIGNED_ID}`, submission());
  const folder = await temporaryFolder();
  await exportOrganisation(services, 'ACME', folder);
  const state = async () => [await readdir(folder), await readFile(path.join(folder, 'audits.json'), 'utf8')];
  const before = await state();
  await services.db.schema.dropTable('actions').execute();
  await expect(exportOrganisation(services, 'ACME', folder)).rejects.toMatchObject({
    message: expect.stringContaining('actions'),
  });
  expect(await state()).toEqual(before);
});
