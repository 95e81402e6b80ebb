import { randomUUID } from 'node:crypto';

import { MAIL_TIMINGS } from '../../src/mail/mailOptions';
import { claimEmail, recordFailure } from '../../src/store/outbox';
import { action, startWithMail, until } from './mailHarness';

const RETRIED = { notifyState: 'failed', permanent: false };
const LEASE_MINUTES = (MAIL_TIMINGS.sendMs + MAIL_TIMINGS.leaseMarginMs) / 60_000;

test.each([
  ['is down', 'down', 'can’t be reached'],
  ['never greets', 'never greet', 'did not answer in time'],
  ['hangs in mid-conversation', 'hang', 'did not answer in time'],
  ['drops the connection', 'drop', 'dropped the connection'],
  ['answers 421', 421, '421 Not here'],
  ['answers 451', 451, '451 Not here'],
  ['refuses the sender', 553, '553 Not here'],
])('when the mail server %s, the action is kept and one e-mail follows recovery', async (_name, mode, reason) => {
  const hangs = reason.includes('in time');
  const { smtp, put, read, retryAfter, startAnother, advance } = await startWithMail(
    hangs ? { timings: { sendMs: 300 } } : {},
  );
  if (mode === 'down') await smtp.goDown();
  else smtp.mode = mode;
  const failure = { ...RETRIED, notifyReason: expect.stringContaining(reason) };
  expect(await put()).toMatchObject(failure);
  expect(await read()).toMatchObject({ ...action(), ...failure });

  await smtp.recover();
  advance(1);
  await (await startAnother()).app.outbox.deliverDue();
  await retryAfter(120);
  expect(await read()).toEqual({ ...action(), id: expect.any(String), notifyState: 'sent' });
  expect(smtp.messages).toHaveLength(1);
  expect(new Set(smtp.offeredIds).size).toBe(1);
});

test.each([550, 552])('a %d stops the retries and keeps the reason, until Resend', async (code) => {
  const { smtp, put, read, retryAfter } = await startWithMail();
  smtp.mode = code;
  const refusal = { notifyState: 'failed', permanent: true, notifyReason: expect.stringContaining(`${code} Not here`) };
  expect(await put()).toMatchObject(refusal);
  await smtp.recover();
  await retryAfter(600);
  expect(await read()).toMatchObject(refusal);
  expect(smtp.connections).toBe(1);
  expect((await put()).notifyState).toBe('sent');
});

test('retries wait 1, 5, 15 and then 60 minutes, across restarts', async () => {
  const { smtp, app, put, advance, startAnother } = await startWithMail();
  smtp.mode = 451;
  await put();
  await app.outbox.stop();
  for (const [tried, minutes] of [1, 5, 15, 60, 60].entries()) {
    const { outbox } = (await startAnother()).app;
    advance(minutes - 0.5);
    await outbox.deliverDue();
    expect(smtp.connections).toBe(tried + 1);
    advance(0.5);
    await outbox.deliverDue();
    expect(smtp.connections).toBe(tried + 2);
  }
});

test('a retry planned by a clock that was a year ahead is made once the clock is corrected', async () => {
  const { smtp, put, retryAfter } = await startWithMail();
  smtp.mode = 451;
  await put();
  await retryAfter(525_600);
  await smtp.recover();
  await retryAfter(-525_600);
  expect(smtp.messages).toHaveLength(1);
});

test('with no mail server the state is failed, and a restart with one sends the e-mail unasked', async () => {
  const { smtp, app, put, read, advance, startAnother } = await startWithMail({ transport: undefined });
  expect(await put()).toMatchObject({ ...RETRIED, notifyReason: expect.stringContaining('No mail server') });
  await app.outbox.stop();
  await Promise.all([startAnother({ sweepMs: 10 }), startAnother({ sweepMs: 10 })]);
  advance(1);
  await until(async () => (await read()).notifyState === 'sent');
  expect(smtp.connections).toBe(1);
});

test('a server that stops between storing and sending leaves the e-mail to the next start', async () => {
  const { smtp, app, put, read, startAnother } = await startWithMail();
  await app.outbox.stop();
  expect(await put()).toMatchObject(RETRIED);
  expect(smtp.connections).toBe(0);
  await startAnother({ sweepMs: 60_000 });
  await until(async () => (await read()).notifyState === 'sent');
  expect(smtp.messages).toHaveLength(1);
});

test('a claim is left alone until its lease ends, and its holder can’t then undo the send', async () => {
  const { smtp, services, id, put, read, retryAfter } = await startWithMail();
  smtp.mode = 451;
  await put();
  await smtp.recover();
  const lease = { now: services.now(), leaseMs: LEASE_MINUTES * 60_000, onlyIfDue: false };
  const abandoned = await claimEmail(services.db, { orgId: 'acme', id }, lease);
  await retryAfter(LEASE_MINUTES - 0.25);
  expect(smtp.messages).toHaveLength(0);
  await retryAfter(0.25);
  await recordFailure(services.db, abandoned, 'Too late.', false, services.now());
  expect((await read()).notifyState).toBe('sent');
  expect(smtp.messages).toHaveLength(1);
});

test('a send that outlasts the reply and then succeeds becomes sent, with no second message', async () => {
  const { smtp, put, read, retryAfter } = await startWithMail({ timings: { replyMs: 200, briefReplyMs: 100 } });
  smtp.mode = 'hold';
  expect(await put()).toMatchObject({ ...RETRIED, notifyReason: expect.stringContaining('slow to answer') });
  await until(() => smtp.offeredIds.length === 1);
  expect(await put()).toMatchObject(RETRIED);
  await retryAfter(1);
  smtp.release();
  await until(async () => (await read()).notifyState === 'sent');
  await retryAfter(120);
  expect([smtp.connections, smtp.messages.length]).toEqual([1, 1]);
});

test('a repeat that meets a send in progress, even in another server, waits for its result', async () => {
  const { smtp, route, put, read, startAnother } = await startWithMail();
  const another = await startAnother();
  smtp.mode = 'hold';
  const first = put();
  await until(() => smtp.offeredIds.length === 1);
  const repeat = another.auditor.put(route, action({ status: 'closed' }));
  await until(async () => (await read()).status === 'closed');
  smtp.release();
  expect([(await first).notifyState, (await repeat).body.notifyState]).toEqual(['sent', 'sent']);
  expect(smtp.connections).toBe(1);
});

test('Resend that meets a doomed send has a try of its own', async () => {
  const { smtp, app, route, put, read, startAnother } = await startWithMail({ timings: { replyMs: 200 } });
  smtp.mode = 'never greet';
  await put();
  await until(() => smtp.connections === 1);
  await smtp.recover();
  const resend = (await startAnother()).auditor.put(route, action({ status: 'closed' }));
  await until(async () => (await read()).status === 'closed');
  await app.outbox.stop();
  expect((await resend).body.notifyState).toBe('sent');
  expect(smtp.messages).toHaveLength(1);
});

test('a shutdown lets a send finish and records it', async () => {
  const { smtp, app, put, read } = await startWithMail({ timings: { replyMs: 200, shutdownMs: 30_000 } });
  smtp.mode = 'hold';
  await put();
  await until(() => smtp.offeredIds.length === 1);
  const stopped = app.outbox.stop();
  smtp.release();
  await stopped;
  expect((await read()).notifyState).toBe('sent');
});

test('50 actions wait for a hanging mail server once; Resend then gets through, and the rest follow', async () => {
  const { smtp, auditor, retryAfter } = await startWithMail({ timings: { replyMs: 4000, briefReplyMs: 100 } });
  smtp.mode = 'hold';
  const routes = Array.from({ length: 50 }, () => `/actions/${randomUUID()}`);
  for (const route of routes) expect((await auditor.put(route, action())).body).toMatchObject(RETRIED);
  expect(smtp.connections).toBe(1);

  await smtp.recover();
  expect((await auditor.put(routes[49], action())).body.notifyState).toBe('sent');
  smtp.release();
  await retryAfter(0);
  for (const route of routes) expect((await auditor.get(route)).body.notifyState).toBe('sent');
  expect(smtp.messages).toHaveLength(50);
  expect(new Set(smtp.offeredIds).size).toBe(50);
});

test('a transport that ignores its signal can hold up neither the reply nor a shutdown', async () => {
  const transport = { send: () => new Promise(() => undefined) };
  const { app, put, read } = await startWithMail({ transport, timings: { replyMs: 200 } });
  expect(await put()).toMatchObject(RETRIED);
  await app.outbox.stop();
  expect((await read()).notifyReason).toContain('did not answer in time');
});
