import { once } from 'node:events';
import { request } from 'node:http';

import { LIMITS } from '@site-audit/core';

import { ASSIGNED_ID, submission } from './fixtures';
import { afterTest, startServer } from './harness';

const AUDIT = `/audits/${ASSIGNED_ID}`;
const FORM = 'multipart/form-data; boundary=edge';
const JSON_ROUTES = [
  ['POST', '/auth/login'],
  ['POST', '/auth/refresh'],
  ['PUT', AUDIT],
  ['PUT', `/actions/${ASSIGNED_ID}`],
];
const refusal = (status: number, reason = /\.$/) => ({
  status,
  body: { code: expect.any(String), reason: expect.stringMatching(reason) },
});

/** Sends the start of a request and never its end, so only a server that doesn't wait for it replies. */
async function statusOfUnfinished(url: string, method: string, headers, start: string | Buffer = '{') {
  const sending = request(url, { method, headers });
  afterTest(() => sending.on('error', () => undefined).destroy());
  sending.write(start);
  const [response] = await once(sending, 'response');
  return response.statusCode;
}

test.each(JSON_ROUTES)('%s %s refuses malformed and oversize bodies', async (method, route) => {
  const { signIn, url } = await startServer();
  const { send, session } = await signIn();
  const deep = '['.repeat(7000) + ']'.repeat(7000);
  for (const body of ['', '{', 'null', '[]', '"text"', '{}', '{"__proto__":{"a":1}}', deep]) {
    expect(await send(method, route, body)).toMatchObject(refusal(400));
  }
  expect(await send(method, route)).toMatchObject(refusal(400));
  expect(await send(method, route, 'a=1', { 'content-type': 'text/plain' })).toMatchObject(refusal(415));

  const headers = {
    authorization: `Bearer ${session.token}`,
    'content-type': 'application/json',
    'content-length': LIMITS.jsonBodyBytes + 1,
  };
  expect(await statusOfUnfinished(url + route, method, headers)).toBe(413);
});

test('an oversize body is told the limit of its own route', async () => {
  const { app } = await startServer();
  const reply = await app.inject({ method: 'POST', url: '/auth/login', payload: { password: 'x'.repeat(20_000) } });
  expect([reply.statusCode, reply.json().reason]).toEqual([413, 'The request is too large. The limit is 16 KB.']);
});

test('a wrong field is named, and nothing is cast or echoed', async () => {
  const auditor = await (await startServer()).signIn();
  const [answer] = submission().answers;
  for (const [changes, reason] of [
    [{ templateVersion: '1' }, /templateVersion must be a number/],
    [{ sequence: 2 ** 40 }, /sequence must be less/],
    [{ updatedAt: 'today' }, /updatedAt must be a time/],
    [{ answers: {} }, /answers must be a list/],
    [{ answers: [answer, null] }, /answers\[1] is a required field/],
    [{ answers: [{ ...answer, value: 5 }] }, /answers\[0]\.value must be text/],
    [{ answers: [{ ...answer, value: [['yes']] }] }, /answers\[0]\.value must be text/],
    [{ answers: Array(5001).fill(0) }, /answers .* 5000 items/],
    [{ photos: [{ id: answer.id, remoteKey: 'key', caption: 'x'.repeat(501) }] }, /caption must be at most 500/],
  ] as const) {
    expect(await auditor.put(AUDIT, submission(undefined, changes))).toMatchObject(refusal(400, reason));
  }
  const { body } = await auditor.post('/auth/login', { orgCode: 'ACME', email: 'a@example.com', password: 123456 });
  expect(body.reason).toBe('The request is not valid: password must be text in double quotes.');
});

test('wrong addresses get the usual error', async () => {
  const auditor = await (await startServer()).signIn();
  expect(await auditor.put('/audits/not-a-uuid', submission())).toMatchObject(refusal(400, /id must be a UUID/));
  expect(await auditor.put('/audits/%zz', submission())).toMatchObject(refusal(400));
  expect(await auditor.get('/nowhere')).toMatchObject(refusal(404));
});

test('a broken form is refused', async () => {
  const auditor = await (await startServer()).signIn();
  const part = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc\r\n';
  for (const body of ['', 'rubbish', part, `${part}--edge--`, `${part}${part}--edge--`, '--edge--']) {
    expect(await auditor.post('/photos', body, { 'content-type': FORM })).toMatchObject(refusal(400));
  }
  expect(await auditor.post('/photos', 'abc', { 'content-type': 'multipart/form-data' })).toMatchObject(refusal(400));
  expect(await auditor.post('/photos', {})).toMatchObject(refusal(415));
});

test('a photo is refused as soon as it passes the limit, with or without a stated length', async () => {
  const { signIn, url } = await startServer();
  const headers = { authorization: `Bearer ${(await signIn()).session.token}`, 'content-type': FORM };
  const start = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const upload = (more, body: string) => statusOfUnfinished(`${url}/photos`, 'POST', { ...headers, ...more }, body);
  expect(await upload({ 'content-length': 2 * LIMITS.photoBytes }, start)).toBe(413);
  expect(await upload({}, start + 'x'.repeat(LIMITS.photoBytes + 1000))).toBe(413);
});

test('without a token the body is not waited for', async () => {
  const { url } = await startServer();
  expect(await statusOfUnfinished(url + AUDIT, 'PUT', { 'content-type': 'application/json' })).toBe(401);
  expect(await statusOfUnfinished(`${url}/actions/${ASSIGNED_ID}`, 'PUT', { 'content-type': 'application/json' })).toBe(
    401,
  );
  expect(await statusOfUnfinished(`${url}/photos`, 'POST', { 'content-type': FORM })).toBe(401);
});

test('health follows the database', async () => {
  const { anonymous, services } = await startServer();
  expect((await anonymous.get('/health')).status).toBe(200);
  await services.db.schema.dropTable('organisations').execute();
  expect(await anonymous.get('/health')).toMatchObject(refusal(503));
});
