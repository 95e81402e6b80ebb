import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

import { buildApp, type AppOptions } from '../src/app';
import { TRIVIAL_PASSWORD_COST } from '../src/auth/passwords';
import { importOrganisation } from '../src/import/importOrganisation';
import { openServices } from '../src/services';
import { jpeg, NOW, organisationFile, PASSWORD } from './fixtures';

const cleanUps: (() => unknown)[] = [];

/** Runs when the test ends, the latest first. */
export const afterTest = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export async function temporaryFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'site-audit-'));
  afterTest(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function onPostgres(statement: string) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A data folder and, when TEST_DATABASE_URL is set, an empty PostgreSQL database. */
export async function emptyStorage() {
  const dataDir = await temporaryFolder();
  if (!process.env.TEST_DATABASE_URL) return { dataDir, databaseUrl: undefined };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  afterTest(() => onPostgres(`drop database ${name} with (force)`));
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { dataDir, databaseUrl: url.href };
}

/** Calls the server at `url` over HTTP. A body that is text, bytes or a form goes as it is, and any other as JSON. */
export function clientOf(url: string, token?: string) {
  async function send(method: string, route: string, body?, headers = {}) {
    const isForm = body instanceof FormData;
    const response = await fetch(url + route, {
      method,
      body: isForm || typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(String(bytes)) : bytes };
  }

  return {
    send,
    get: (route: string, headers = {}) => send('GET', route, undefined, headers),
    put: (route: string, body, headers = {}) => send('PUT', route, body, headers),
    post: (route: string, body?, headers = {}) => send('POST', route, body, headers),

    /** Also gives `photo`, the entry that a submission lists. */
    async upload(
      auditId: string,
      { id = randomUUID() as string, caption = '', bytes = undefined as Buffer | undefined } = {},
    ) {
      bytes ??= await jpeg();
      const form = new FormData();
      for (const [name, value] of Object.entries({ id, auditId, caption })) form.append(name, value);
      form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
      const reply = await send('POST', '/photos', form);
      return { ...reply, bytes, photo: { id, remoteKey: reply.body.remoteKey, caption, takenAt: NOW } };
    },
  };
}

/** `user` is the part of the address before @example.com. */
export async function signInAt(url: string, user = 'auditor', orgCode = 'ACME', password = PASSWORD) {
  const { status, body } = await clientOf(url).post('/auth/login', { orgCode, email: `${user}@example.com`, password });
  if (status !== 200) throw new Error(`Sign-in gave ${status}: ${body.reason}`);
  return { ...clientOf(url, body.token), session: body };
}

/** A listening server with the organisations ACME and OTHER, and a clock that moves only by `advance`. */
export async function startServer(options: AppOptions = {}) {
  const storage = await emptyStorage();
  let time = Date.parse(NOW);
  const services = { ...(await openServices(storage)), now: () => new Date(time), passwordCost: TRIVIAL_PASSWORD_COST };
  afterTest(() => services.db.destroy());
  for (const code of ['ACME', 'OTHER']) await importOrganisation(services, organisationFile(code));

  const app = buildApp(services, options);
  afterTest(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    app,
    url,
    services,
    storage,
    anonymous: clientOf(url),
    signIn: (user?: string, orgCode?: string, password?: string) => signInAt(url, user, orgCode, password),
    /** Imports these lists into ACME. */
    update: (lists: object) => importOrganisation(services, { organisation: { code: 'ACME' }, ...lists }),
    advance: (minutes: number) => void (time += minutes * 60_000),
  };
}
