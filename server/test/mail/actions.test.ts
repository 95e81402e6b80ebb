import { randomUUID } from 'node:crypto';

import { actionReplySchema, LIMITS, storedActionSchema } from '@site-audit/core';
import { sql } from 'kysely';

import { ASSIGNED_ID, organisationFile, submission } from '../fixtures';
import { clientOf } from '../harness';
import { action, startWithMail } from './mailHarness';

test('an action is stored, overdue or not, and its assignee gets one e-mail however often it is sent', async () => {
  const { auditor, smtp, id, put, read, retryAfter } = await startWithMail();
  const reply = await put({ dueDate: '2020-03-14' });
  expect(actionReplySchema.validateSync(reply, { strict: true })).toEqual({ id, notifyState: 'sent' });
  const stored = storedActionSchema.validateSync(await read(), { strict: true });
  expect(stored).toEqual({ id, ...action({ dueDate: '2020-03-14' }), notifyState: 'sent' });

  expect((await put()).notifyState).toBe('sent');
  expect((await auditor.put(`/actions/${id.toUpperCase()}`, action())).body.notifyState).toBe('sent');
  await retryAfter(120);
  expect(smtp.messages.map(({ recipients }) => recipients)).toEqual([['lead@example.com']]);
});

test('ten identical PUTs at once, of an audit and then of an action, across two servers, give one e-mail', async () => {
  const { auditor, smtp, services, route, startAnother } = await startWithMail();
  const clients = [auditor, (await startAnother()).auditor];
  const tenAtOnce = (to, body) => Promise.all(Array.from({ length: 10 }, (_, at) => clients[at % 2].put(to, body)));
  const auditId = randomUUID();
  await tenAtOnce(`/audits/${auditId}`, submission());
  const replies = await tenAtOnce(route, action({ auditId }));

  expect(replies.map(({ body }) => body.notifyState)).toEqual(Array(10).fill('sent'));
  expect(smtp.connections).toBe(1);
  expect(smtp.messages).toHaveLength(1);
  expect(await services.db.selectFrom('actions').select('auditId').execute()).toEqual([{ auditId }]);
  expect(await services.db.selectFrom('revisions').selectAll().where('auditId', '=', auditId).execute()).toHaveLength(
    1,
  );
});

test('an action is not stored unless its outbox row is', async () => {
  const { auditor, services, route } = await startWithMail();
  await sql`drop table outbox`.execute(services.db);
  expect((await auditor.put(route, action())).status).toBe(500);
  expect((await auditor.get(route)).status).toBe(404);
});

test('a repeat may correct a sent action, but not hand it to someone who would never be told', async () => {
  const { smtp, put, read } = await startWithMail();
  await put();
  expect((await put({ title: 'Clear exit B', status: 'closed' })).notifyState).toBe('sent');
  expect((await put({ assigneeId: 'second' })).code).toBe('already_emailed');
  expect(await read()).toMatchObject({ title: 'Clear exit B', status: 'closed', assigneeId: 'lead' });
  expect(smtp.messages).toHaveLength(1);
});

test('an action for an inactive user is stored as failed, and can be given to someone else', async () => {
  const { smtp, put, read, retryAfter } = await startWithMail();
  const failure = { notifyState: 'failed', permanent: true, notifyReason: 'The assignee is no longer an active user.' };
  expect(await put({ assigneeId: 'left' })).toMatchObject(failure);
  await retryAfter(120);
  expect(await read()).toMatchObject({ assigneeId: 'left', ...failure });
  expect(smtp.connections).toBe(0);
  expect((await put({ assigneeId: 'lead' })).notifyState).toBe('sent');
});

test('an assignee who leaves before the retry is not e-mailed', async () => {
  const { smtp, put, read, update, retryAfter } = await startWithMail();
  smtp.mode = 451;
  await put();
  await smtp.recover();
  await update({ users: [{ id: 'lead', active: false }] });
  await retryAfter(1);
  expect(await read()).toMatchObject({ notifyState: 'failed', permanent: true });
  expect(smtp.messages).toEqual([]);
});

test('a bad request is refused with its reason, and nothing is stored or sent', async () => {
  const { auditor, smtp, route } = await startWithMail();
  const cases = [
    [action({ title: ' ' }), 400, 'title'],
    [action({ title: '🔥'.repeat(121) }), 400, '120 characters'],
    [action({ title: 5 }), 400, 'title'],
    [action({ description: 'x'.repeat(2001) }), 400, '2,000 characters'],
    [action({ dueDate: '2027-02-30' }), 400, 'real date'],
    [action({ priority: 'urgent' }), 400, 'priority'],
    [action({ auditId: 'first' }), 400, 'UUID'],
    ['{"title":', 400, 'not valid'],
    ['null', 400, 'not valid'],
    [[], 400, 'not valid'],
    [undefined, 400, 'not valid'],
    [action({ description: 'x'.repeat(2_000_000) }), 400, '2,000 characters'],
    [action({ auditId: randomUUID() }), 422, 'has not reached the server'],
    [action({ assigneeId: 'nobody' }), 422, 'assignee'],
    [action({ questionId: 'ghost' }), 422, 'linked question'],
  ];
  for (const [body, status, reason] of cases) {
    expect(await auditor.put(route, body)).toMatchObject({ status, body: { reason: expect.stringContaining(reason) } });
  }
  expect((await auditor.put('/actions/first', action())).status).toBe(400);
  expect((await auditor.get('/actions/first')).status).toBe(400);
  expect((await auditor.get(route)).status).toBe(404);
  expect(smtp.connections).toBe(0);
});

test('a body past the limit is refused', async () => {
  const { app, auditor, route } = await startWithMail();
  const headers = { authorization: `Bearer ${auditor.session.token}` };
  const payload = action({ description: 'x'.repeat(LIMITS.jsonBodyBytes) });
  expect((await app.inject({ method: 'PUT', url: route, headers, payload })).statusCode).toBe(413);
});

test('a client can’t set the state of the e-mail or the owner of the action', async () => {
  const { smtp, put, read } = await startWithMail();
  smtp.mode = 451;
  await put({ notifyState: 'sent', orgId: 'other', authorId: 'second' });
  expect((await read()).notifyState).toBe('failed');
});

describe('access', () => {
  test('both routes need a token', async () => {
    const { url, route, put } = await startWithMail();
    await put();
    for (const stranger of [clientOf(url), clientOf(url, 'made-up')]) {
      expect([(await stranger.put(route, action())).status, (await stranger.get(route)).status]).toEqual([401, 401]);
    }
  });

  test('another auditor can’t read an action, add one to the audit, or take its id', async () => {
    const { signIn, route, put, read, smtp } = await startWithMail();
    await put();
    const second = await signIn('second');
    const auditId = randomUUID();
    await second.put(`/audits/${auditId}`, submission());
    expect((await second.get(route)).status).toBe(403);
    expect((await second.put(route, action({ title: 'Mine' }))).status).toBe(403);
    expect((await second.put(route, action({ auditId, title: 'Mine' }))).status).toBe(403);
    expect((await second.put(`/actions/${randomUUID()}`, action())).status).toBe(403);
    expect(await read()).toMatchObject(action());
    expect(smtp.messages).toHaveLength(1);
  });

  test('another organisation sees nothing, and the same ids there make a separate action', async () => {
    const { signIn, route, put, read, smtp } = await startWithMail();
    await put();
    const other = await signIn('auditor', 'OTHER');
    expect((await other.get(route)).status).toBe(404);
    expect((await other.put(route, action())).body.code).toBe('audit_not_stored');
    await other.put(`/audits/${ASSIGNED_ID}`, submission());
    expect((await other.put(route, action({ title: 'Theirs' }))).body.notifyState).toBe('sent');
    expect(await read()).toMatchObject(action());
    expect(smtp.messages[1].text).not.toContain('ACME');
    expect(smtp.messages[1].messageId).not.toBe(smtp.messages[0].messageId);
  });

  test('an action can’t move to another of the auditor’s audits', async () => {
    const { auditor, put } = await startWithMail();
    await put();
    const auditId = randomUUID();
    await auditor.put(`/audits/${auditId}`, submission());
    expect((await put({ auditId })).code).toBe('id_in_use');
  });

  test('a past assignee still raises actions, and the e-mail quotes their own answer', async () => {
    const { signIn, update, put, smtp } = await startWithMail();
    await update({ audits: [{ ...organisationFile().audits[0], assignedTo: 'second' }] });
    expect((await (await signIn('second')).put(`/audits/${ASSIGNED_ID}`, submission({ clear: 'yes' }))).status).toBe(
      200,
    );
    await put();
    expect(smtp.messages[0].text).toContain('Answer: No');
  });
});
