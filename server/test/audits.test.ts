import { randomUUID } from 'node:crypto';

import { retireTemplate } from '../src/commands/retire';
import { exported, valuesOf } from './exported';
import { ASSIGNED_ID, fireTemplate, submission } from './fixtures';
import { startServer } from './harness';

const ASSIGNED = `/audits/${ASSIGNED_ID}`;

async function setUp() {
  const server = await startServer();
  return {
    ...server,
    auditor: await server.signIn(),
    stored: async () => (await exported(server.services)).audits,
    retire: (version = 1) =>
      retireTemplate(server.services, { orgCode: 'acme', templateId: 'fire', version, reason: 'The law changed.' }),
  };
}

describe('a submission', () => {
  test('is scored by the server, loses its hidden answers and closes the assignment', async () => {
    const { auditor, stored } = await setUp();
    const reply = await auditor.put(ASSIGNED, submission({ clear: 'yes', why: 'Pallets', lit: 'no' }, { score: 99 }));
    expect(reply.body).toEqual({
      id: ASSIGNED_ID,
      syncedAt: expect.any(String),
      score: 5,
      maxScore: 10,
      current: true,
    });
    expect((await stored()).map(valuesOf)).toEqual([{ clear: 'yes', lit: 'no' }]);
    expect((await auditor.get('/audits')).body).toEqual([]);
  });

  test.each([
    ['a mandatory question unanswered', submission({ lit: 'yes' }), /Are the exits clear.*needs an answer/],
    ['an unknown option', submission({ clear: 'maybe' }), /listed options/],
    ['an unknown question', submission({ clear: 'yes', other: 'x' }), /no question "other"/],
    ['too long a text', submission({ clear: 'yes', notes: '😀'.repeat(2001) }), /2,000 characters/],
    ['an unknown version', submission(undefined, { templateVersion: 9 }), /checklist version/],
    ['an unknown subject', submission(undefined, { subjectId: 'south\0' }), /subject/],
  ])('with %s is refused with the reason, and changes nothing', async (_, body, reason) => {
    const { auditor, stored } = await setUp();
    expect(await auditor.put(ASSIGNED, body)).toMatchObject({
      status: 422,
      body: { reason: expect.stringMatching(reason) },
    });
    expect(await stored()).toEqual([]);
    expect((await auditor.get('/audits')).body).toHaveLength(1);
  });

  test('keeps any text as it was typed', async () => {
    const { auditor, stored } = await setUp();
    const values = { clear: 'no', why: `'); drop table audits; -- \0 \ud83d \r\n مخرج`, notes: '😀'.repeat(2000) };
    await auditor.put(ASSIGNED, submission(values));
    expect((await stored()).map(valuesOf)).toEqual([values]);
  });

  test('names the photos that the server lacks, and succeeds once they are sent', async () => {
    const { auditor } = await setUp();
    const { photo: sent } = await auditor.upload(ASSIGNED_ID);
    const { photo: ofAnotherAudit } = await auditor.upload(randomUUID());
    const lost = { ...sent, id: randomUUID(), remoteKey: '../../site-audit.sqlite' };
    expect(await auditor.put(ASSIGNED, submission(undefined, { photos: [sent, lost, ofAnotherAudit] }))).toMatchObject({
      status: 422,
      body: { missingPhotoIds: [lost.id, ofAnotherAudit.id] },
    });
    const { photo: resent } = await auditor.upload(ASSIGNED_ID, { id: lost.id });
    expect((await auditor.put(ASSIGNED, submission(undefined, { photos: [sent, resent] }))).status).toBe(200);
  });

  test('can’t list one photo twice, in whatever letter case', async () => {
    const { auditor } = await setUp();
    const { photo } = await auditor.upload(ASSIGNED_ID);
    const photos = [photo, { ...photo, id: photo.id.toUpperCase() }];
    expect((await auditor.put(ASSIGNED, submission(undefined, { photos }))).body.reason).toMatch(/listed twice/);
  });

  test('that is refused takes nothing from those that arrive with it', async () => {
    const { auditor, stored } = await setUp();
    const ids = Array.from({ length: 100 }, () => randomUUID());
    const send = (id: string, index: number) => auditor.put(`/audits/${id}`, submission(index % 2 ? {} : undefined));
    const replies = await Promise.all(ids.map(send));
    expect(replies.map((reply) => reply.status)).toEqual(ids.map((_, index) => (index % 2 ? 422 : 200)));
    expect((await stored()).map((audit) => audit.id).sort()).toEqual(ids.filter((_, index) => index % 2 === 0).sort());
  });
});

describe('revisions', () => {
  test('ten identical requests at once make one audit', async () => {
    const { auditor, stored } = await setUp();
    const [route, body] = [`/audits/${randomUUID()}`, submission()];
    const replies = await Promise.all(Array.from({ length: 10 }, () => auditor.put(route, body)));
    for (const reply of replies) expect(reply).toMatchObject({ status: 200, body: replies[0].body });
    expect(await stored()).toMatchObject([{ revisions: 1, otherRevisions: [] }]);
  });

  test('a repeat with other timestamps, order or letter case of the id changes nothing', async () => {
    const { auditor, stored, advance } = await setUp();
    const body = submission({ clear: 'yes', lit: 'no' });
    const first = await auditor.put(ASSIGNED, body);
    const before = await stored();
    advance(60);
    const updatedAt = '2030-01-01T00:00:00Z';
    const answers = body.answers.map((answer) => ({ ...answer, updatedAt })).reverse();
    const again = await auditor.put(`/audits/${ASSIGNED_ID.toUpperCase()}`, { ...body, updatedAt, answers });
    expect(again.body).toEqual({ ...first.body, id: ASSIGNED_ID.toUpperCase() });
    expect(await stored()).toEqual(before);
  });

  test('among one user’s, the highest sequence stands, then the latest, and none is dropped', async () => {
    const { auditor, stored } = await setUp();
    const isCurrent = async (notes: string, sequence: number) =>
      (await auditor.put(ASSIGNED, submission({ clear: 'yes', notes }, { sequence }))).body.current;
    expect(await isCurrent('second', 2)).toBe(true);
    expect(await isCurrent('first, delayed', 1)).toBe(false);
    expect(await isCurrent('another device', 2)).toBe(true);
    expect(await isCurrent('second', 2)).toBe(false);
    const [audit] = await stored();
    expect(audit.revisions).toBe(3);
    expect([audit, ...audit.otherRevisions].map((each) => valuesOf(each).notes)).toEqual([
      'another device',
      'second',
      'first, delayed',
    ]);
  });

  test('a past assignee’s work is kept, and stands until the present one submits', async () => {
    const { auditor, signIn, update, stored } = await setUp();
    await update({ audits: [{ id: ASSIGNED_ID, assignedTo: 'second' }] });
    expect((await auditor.put(ASSIGNED, submission({ clear: 'no' }))).body.current).toBe(true);
    expect((await (await signIn('second')).put(ASSIGNED, submission())).body.current).toBe(true);
    expect((await auditor.put(ASSIGNED, submission({ clear: 'no' }, { sequence: 9 }))).body.current).toBe(false);
    expect(await stored()).toMatchObject([
      { authorId: 'second', score: 5, otherRevisions: [{ authorId: 'auditor' }, { authorId: 'auditor', sequence: 9 }] },
    ]);
  });
});

describe('a retired version', () => {
  test('is refused with the reason, unless that user has already stored that audit', async () => {
    const { auditor, retire } = await setUp();
    await auditor.put(ASSIGNED, submission());
    await retire();
    expect((await auditor.put(ASSIGNED, submission())).status).toBe(200);
    expect((await auditor.put(ASSIGNED, submission({ clear: 'no' }))).status).toBe(200);
    expect(await auditor.put(`/audits/${randomUUID()}`, submission())).toMatchObject({
      status: 409,
      body: { reason: expect.stringContaining('The law changed.') },
    });
  });

  test('hands its open assignments to the newest version, and a copy closes them', async () => {
    const { auditor, retire, update } = await setUp();
    await update({ templates: [fireTemplate(2), fireTemplate(3), fireTemplate(4)] });
    await retire(4);
    expect(await retire(1)).toBe(1);
    expect((await auditor.get('/audits')).body).toMatchObject([{ id: ASSIGNED_ID, templateVersion: 3 }]);
    expect((await auditor.put(ASSIGNED, submission())).status).toBe(409);

    const copy = submission(undefined, { templateVersion: 3, copyOf: ASSIGNED_ID });
    expect((await auditor.put(`/audits/${randomUUID()}`, copy)).status).toBe(200);
    expect((await auditor.get('/audits')).body).toEqual([]);
  });

  test('keeps its assignments until a successor is imported, and an old file can’t move them back', async () => {
    const { auditor, retire, update } = await setUp();
    expect(await retire()).toBe(0);
    expect((await auditor.get('/templates')).body).toMatchObject([{ version: 1, retired: true }]);
    await update({ templates: [fireTemplate(2)] });
    await update({ audits: [{ id: ASSIGNED_ID, templateVersion: 1 }] });
    expect((await auditor.get('/audits')).body).toMatchObject([{ templateVersion: 2 }]);
  });

  test('can be copied from an audit that never left the device', async () => {
    const { auditor } = await setUp();
    expect((await auditor.put(ASSIGNED, submission(undefined, { copyOf: randomUUID() }))).status).toBe(200);
  });
});
