import { assignmentListSchema, subjectListSchema, templateListSchema, userListSchema } from '@site-audit/core';
import sharp from 'sharp';

import { ASSIGNED_ID, fireTemplate, jpeg, submission } from './fixtures';
import { startServer } from './harness';
import { fileWith } from './processes';

const LISTS = ['/audits', '/templates', '/subjects', '/users'];

test('the lists fit the app’s schemas, and hold no inactive user and no password', async () => {
  const auditor = await (await startServer()).signIn();
  const [audits, templates, subjects, users] = await Promise.all(
    LISTS.map(async (url) => (await auditor.get(url)).body),
  );
  const strict = { strict: true };
  expect(assignmentListSchema.validateSync(audits, strict)).toMatchObject([{ id: ASSIGNED_ID, dueDate: '2027-02-01' }]);
  expect(templateListSchema.validateSync(templates, strict)).toMatchObject([{ id: 'fire', retired: false }]);
  expect(subjectListSchema.validateSync(subjects, strict)).toMatchObject([{ id: 'north', reference: 'W-1' }]);
  expect(userListSchema.validateSync(users, strict).map((user) => user.id)).toEqual(['auditor', 'lead', 'second']);
  expect(JSON.stringify(users)).not.toMatch(/password|argon/i);
});

test('templates are the newest version and those of the caller’s assignments', async () => {
  const { signIn, update } = await startServer();
  await update({ templates: [fireTemplate(10), fireTemplate(2)] });
  const versionsOf = async (user: string) =>
    (await (await signIn(user)).get('/templates')).body.map((each) => each.version);
  expect(await versionsOf('auditor')).toEqual([1, 10]);
  expect(await versionsOf('second')).toEqual([10]);
});

test('a list is sent again only when it has changed', async () => {
  const { signIn, update } = await startServer();
  const auditor = await signIn();
  const tags = new Map();
  async function changedLists() {
    const changed: string[] = [];
    for (const url of LISTS) {
      const { status, headers } = await auditor.get(url, { 'if-none-match': `"other", W/${tags.get(url)}` });
      expect([200, 304]).toContain(status);
      if (status === 200) changed.push(url);
      tags.set(url, headers.get('etag'));
    }
    return changed;
  }
  expect(await changedLists()).toEqual(LISTS);
  expect(await changedLists()).toEqual([]);
  await update({ subjects: [{ id: 'north', name: 'Renamed' }], templates: [fireTemplate(2)] });
  expect(await changedLists()).toEqual(['/templates', '/subjects']);
  await update({ users: [{ id: 'lead', active: false }], audits: [{ id: ASSIGNED_ID, dueDate: null }] });
  expect(await changedLists()).toEqual(['/audits', '/users']);
  await auditor.put(`/audits/${ASSIGNED_ID}`, submission());
  expect(await changedLists()).toEqual(['/audits', '/templates']);
});

test('a 304 does not read the list', async () => {
  const { signIn, services } = await startServer();
  const auditor = await signIn();
  const etag = (await auditor.get('/subjects')).headers.get('etag');
  await services.db.schema.dropTable('subjects').execute();
  expect((await auditor.get('/subjects', { 'if-none-match': etag })).status).toBe(304);
});

test('a cancelled assignment leaves the list, and work already done on it is still taken', async () => {
  const { signIn, update } = await startServer();
  const auditor = await signIn();
  await update({ audits: [{ id: ASSIGNED_ID, cancelled: true }] });
  expect((await auditor.get('/audits')).body).toEqual([]);
  expect((await auditor.put(`/audits/${ASSIGNED_ID}`, submission())).status).toBe(200);
});

test('the logo is a small PNG whose address changes with it', async () => {
  const { signIn, update } = await startServer();
  const auditor = await signIn();
  const urlOfNewLogo = async () => {
    await update({ organisation: { code: 'ACME', logo: await fileWith(await jpeg(900)) } });
    return (await auditor.get('/organisation')).body.pdfStyle.logoUrl;
  };
  const [first, second] = [await urlOfNewLogo(), await urlOfNewLogo()];
  expect(second).not.toBe(first);
  expect(await sharp((await auditor.get(second)).body).metadata()).toMatchObject({ format: 'png', width: 600 });
  expect((await (await signIn('auditor', 'OTHER')).get(second)).status).toBe(404);
});
