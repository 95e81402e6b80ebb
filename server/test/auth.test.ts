import { sessionReplySchema } from '@site-audit/core';

import { hashPassword } from '../src/auth/passwords';
import { signIn } from '../src/auth/sessions';
import { importOrganisation } from '../src/import/importOrganisation';
import { endSessionsOf } from '../src/store/sessions';
import { PASSWORD } from './fixtures';
import { clientOf, startServer } from './harness';

const credentials = { orgCode: 'ACME', email: 'auditor@example.com', password: PASSWORD };
const HOUR = 60;
const DAY = 24 * HOUR;

async function setUp(options = {}) {
  const server = await startServer(options);
  return {
    ...server,
    logIn: (changes = {}, from?: string) =>
      server.anonymous.post('/auth/login', { ...credentials, ...changes }, from ? { 'x-forwarded-for': from } : {}),
    refresh: ({ refreshToken }) => server.anonymous.post('/auth/refresh', { refreshToken }),
    works: async ({ token }) => (await clientOf(server.url, token).get('/users')).status === 200,
  };
}

const repeat = (count: number, act: (index: number) => Promise<{ status: number }>) =>
  Promise.all(Array.from({ length: count }, async (_, index) => (await act(index)).status));

describe('signing in', () => {
  test('ignores the case and spaces of the code and the address, and gives the user and the style', async () => {
    const { logIn } = await setUp();
    const { body } = await logIn({ orgCode: ' acme ', email: ' Auditor@Example.COM ' });
    expect(sessionReplySchema.isValidSync(body, { strict: true })).toBe(true);
    expect(body.user).toEqual({
      id: 'auditor',
      orgId: body.organisation.id,
      email: 'auditor@example.com',
      displayName: 'Auditor',
      role: 'auditor',
    });
    expect(body.organisation.pdfStyle).toMatchObject({ primaryColor: '#0A6E4F', showScores: true, logoUrl: null });
  });

  test('gives one and the same 401 whichever part is wrong', async () => {
    const { logIn } = await setUp();
    const wrong = await logIn({ password: 'wrong' });
    expect(wrong.status).toBe(401);
    for (const changes of [
      { orgCode: 'NOBODY' },
      { orgCode: 'ACME\0' },
      { email: 'nobody@example.com' },
      { email: 'lead@example.com' },
      { email: 'left@example.com' },
    ]) {
      expect(await logIn(changes)).toMatchObject({ status: 401, body: wrong.body });
    }
  });

  test('stores neither the password nor a token', async () => {
    const { logIn, services } = await setUp();
    const { body } = await logIn();
    const tables = ['users', 'sessions', 'accessTokens'] as const;
    const stored = JSON.stringify(
      await Promise.all(tables.map((name) => services.db.selectFrom(name).selectAll().execute())),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, body.token, body.refreshToken]) expect(stored).not.toContain(secret);
  });
});

describe('failed sign-ins', () => {
  test('pause that account for 15 minutes, and leave the rest of the office alone', async () => {
    const { logIn, advance } = await setUp();
    for (let tries = 0; tries < 10; tries += 1) expect((await logIn({ password: 'wrong' })).status).toBe(401);
    const limited = await logIn();
    expect([limited.status, limited.headers.get('retry-after')]).toEqual([429, '900']);
    expect((await logIn({ email: 'second@example.com' })).status).toBe(200);
    advance(16);
    expect((await logIn()).status).toBe(200);
  });

  test('are limited when sent all at once, and for accounts that do not exist', async () => {
    const { logIn } = await setUp();
    expect(await repeat(60, () => logIn({ email: 'nobody@example.com' }))).toContain(429);
  });

  test('do not include successful ones', async () => {
    const { logIn } = await setUp();
    expect(await repeat(60, () => logIn())).toEqual(Array(60).fill(200));
  });

  test('count by the address that a trusted proxy reports, up to a limit for all addresses', async () => {
    const { logIn } = await setUp({ trustProxy: 'loopback' });
    const failFrom = async (address: string) => {
      for (let tries = 0; tries < 10; tries += 1) await logIn({ password: 'wrong' }, address);
    };
    await failFrom('192.0.2.1');
    expect((await logIn({}, '192.0.2.1')).status).toBe(429);
    expect((await logIn({}, '192.0.2.99, 192.0.2.1')).status).toBe(429);
    expect((await logIn({}, '192.0.2.99')).status).toBe(200);
    for (const host of [2, 3, 4, 5]) await failFrom(`192.0.2.${host}`);
    expect((await logIn({}, '192.0.2.99')).status).toBe(429);
  });
});

describe('a session', () => {
  test('has a token for 12 hours and a refresh token for 60 days from its last use', async () => {
    const { logIn, refresh, works, advance } = await setUp();
    const { body: session } = await logIn();
    advance(12 * HOUR - 1);
    expect(await works(session)).toBe(true);
    advance(1);
    expect(await works(session)).toBe(false);
    for (const days of [59, 59]) {
      advance(days * DAY);
      expect(await works((await refresh(session)).body)).toBe(true);
    }
    advance(60 * DAY);
    expect((await refresh(session)).status).toBe(401);
  });

  test('can be refreshed again when a reply is lost, and sign-out ends all its tokens', async () => {
    const { logIn, refresh, works, url } = await setUp();
    const { body: elsewhere } = await logIn();
    const { body: session } = await logIn();
    const renewed = (await Promise.all([refresh(session), refresh(session)])).map((reply) => reply.body);
    expect(await Promise.all([session, ...renewed].map(works))).toEqual([true, true, true]);

    expect((await clientOf(url, renewed[0].token).post('/auth/logout', '')).status).toBe(204);
    expect(await Promise.all([session, ...renewed, elsewhere].map(works))).toEqual([false, false, false, true]);
    expect((await refresh(renewed[1])).status).toBe(401);
  });

  test('does not take one kind of token for the other', async () => {
    const { logIn, refresh, works } = await setUp();
    const { body } = await logIn();
    expect(await works({ token: body.refreshToken })).toBe(false);
    expect((await refresh({ refreshToken: body.token })).status).toBe(401);
  });

  test('does not come of an old password that was being checked while it was changed', async () => {
    const { services, works } = await setUp();
    const slowToCheck = { ...services, passwordCost: { memoryCost: 65_536, timeCost: 10 } };
    await importOrganisation(slowToCheck, {
      organisation: { code: 'ACME' },
      users: [{ id: 'auditor', password: 'old' }],
    });
    const signingIn = signIn(services, { ...credentials, password: 'old' }, '127.0.0.1').catch(() => undefined);
    // An import would spend as long on the old hash as the sign-in does, and so could not overtake it.
    await services.db
      .updateTable('users')
      .set({ passwordHash: await hashPassword('new', services.passwordCost) })
      .execute();
    await endSessionsOf(services.db, 'acme', ['auditor']);
    const session = await signingIn;
    expect(session !== undefined && (await works(session))).toBe(false);
  });

  test.each([
    ['a new password', { password: 'another passphrase' }, 401],
    ['deactivation', { active: false }, 401],
    ['the same password again', { password: PASSWORD }, 200],
  ])('after an import with %s', async (_, changes, status) => {
    const { logIn, refresh, works, update } = await setUp();
    const { body: session } = await logIn();
    await update({ users: [{ id: 'auditor', ...changes }] });
    expect([await works(session), (await refresh(session)).status]).toEqual([status === 200, status]);
  });
});
