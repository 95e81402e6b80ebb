import { randomUUID } from 'node:crypto';

import { isPastDay, QUESTION_TYPES, SUBJECT_TYPES } from '@site-audit/core';

import { startStandIn } from '../../src/standIn';
import { ASSIGNED_ID, organisationFile, submission } from '../fixtures';
import { afterTest, signInAt } from '../harness';
import { action } from './mailHarness';

async function standInWithAudit() {
  const standIn = await startStandIn(organisationFile());
  afterTest(standIn.close);
  const auditor = await signInAt(standIn.url);
  await auditor.put(`/audits/${ASSIGNED_ID}`, submission());
  return auditor;
}

test('the stand-in lists each e-mail, and refuses them under the smtp fault', async () => {
  const auditor = await standInWithAudit();
  const route = `/actions/${randomUUID()}`;
  const title = 'إصلاح الباب (due soon), & more';
  await auditor.post('/stand-in/fault', { fault: 'smtp', times: 1 });
  expect((await auditor.put(route, action({ title }))).body).toMatchObject({ notifyState: 'failed', permanent: false });
  expect((await auditor.get('/stand-in/emails')).body).toEqual([]);

  expect((await auditor.put(route, action({ title }))).body.notifyState).toBe('sent');
  expect((await auditor.get('/stand-in/emails')).body).toEqual([
    {
      to: 'lead@example.com',
      subject: `Action: \u202b${title}\u202c (due 15 January 2027)`,
      text: expect.stringContaining('15 January 2027'),
      title,
      dueDate: '2027-01-15',
    },
  ]);
});

test('the inbox page opens the newest message or the one asked for, with its text as text', async () => {
  const auditor = await standInWithAudit();
  const page = async (query = '') => String((await auditor.get(`/inbox${query}`)).body);
  expect(await page()).toContain('No e-mail yet');
  for (const title of ['First', '<u>Second</u>']) await auditor.put(`/actions/${randomUUID()}`, action({ title }));
  expect(await page('?message=0')).toContain('<h2>Action: First');
  expect(await page('?message=length')).toContain('<h2>Action: &lt;u&gt;Second');
  expect(await page()).not.toContain('<u>');
});

test('the inbox page is only for this machine', async () => {
  const { app, close } = await startStandIn(organisationFile());
  afterTest(close);
  const statusFor = async (remoteAddress: string) =>
    (await app.inject({ url: '/inbox', remoteAddress, headers: { 'x-forwarded-for': '127.0.0.1' } })).statusCode;
  expect([await statusFor('127.0.0.1'), await statusFor('192.0.2.1')]).toEqual([200, 404]);
});

test.each(['2027-01-06T12:00:00Z', '2031-07-30T23:30:00Z'])('at %s the sample has one audit overdue', async (time) => {
  const now = new Date(time);
  const standIn = await startStandIn(undefined, { now: () => now });
  afterTest(standIn.close);
  const auditor = await signInAt(standIn.url, 'auditor', 'DEMO', 'walk the site');
  const list = async (route) => (await auditor.get(route)).body;

  const overdue = (await list('/audits')).map(({ dueDate }) => isPastDay(dueDate, now));
  expect(overdue.sort()).toEqual([false, false, false, false, true]);
  const questions = (await list('/templates')).flatMap(({ sections }) => sections).flatMap((each) => each.questions);
  expect(new Set(questions.map(({ type }) => type))).toEqual(new Set(QUESTION_TYPES));
  expect(new Set((await list('/subjects')).map(({ type }) => type))).toEqual(new Set(SUBJECT_TYPES));
  expect((await auditor.get(auditor.session.organisation.pdfStyle.logoUrl)).status).toBe(200);
});
