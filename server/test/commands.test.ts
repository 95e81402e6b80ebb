import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

import { SAMPLE_FILE } from '../src/paths';
import { exportedByCommand } from './exported';
import { ASSIGNED_ID, fireTemplate, organisationFile, PASSWORD, submission } from './fixtures';
import { clientOf, signInAt, temporaryFolder } from './harness';
import { fileWith, installation, runCommand, startCommand } from './processes';

const onSqlite = process.env.TEST_DATABASE_URL ? test.skip : test;
const saying = (code: number, message: RegExp) => ({ code, output: expect.stringMatching(message) });

async function serving() {
  const env = await installation();
  const server = await startCommand(['serve'], env);
  return { env, server, auditor: await signInAt(server.url) };
}

describe('serve', () => {
  test('follows import, retire and set-password while it runs', async () => {
    const { env, server, auditor } = await serving();
    const imported = await runCommand(['import', await fileWith(fireTemplate(2)), '--org', 'acme'], env);
    expect(imported).toEqual(saying(0, /^Updated acme with .*1 template/));
    const retired = await runCommand(['retire', 'ACME', 'fire', '1', '--reason', 'Replaced'], env);
    expect(retired).toEqual(saying(0, /Moved 1 open assignment/));
    expect((await auditor.get('/audits')).body).toMatchObject([{ templateVersion: 2 }]);

    const changed = await runCommand(['set-password', 'ACME', 'Auditor@example.com'], env, 'a new one\r\n');
    expect(changed).toEqual(saying(0, /signed out/));
    expect((await auditor.get('/audits')).status).toBe(401);
    await expect(signInAt(server.url)).rejects.toThrow('401');
    await signInAt(server.url, 'auditor', 'ACME', 'a new one');
  });

  test('has no inbox or fault switch, and logs JSON without secrets', async () => {
    const { server, auditor } = await serving();
    expect((await auditor.get('/inbox')).status).toBe(404);
    expect((await auditor.post('/stand-in/fault', { fault: 500 })).status).toBe(404);
    await auditor.post('/auth/login', `{"password": "${PASSWORD}`);
    const { output } = await server.stop();
    const lines = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines).toContainEqual(expect.objectContaining({ req: expect.objectContaining({ url: '/auth/login' }) }));
    for (const secret of [PASSWORD, auditor.session.token, auditor.session.refreshToken])
      expect(output).not.toContain(secret);
  });

  test('finishes a request in progress before it stops', async () => {
    const { server, auditor } = await serving();
    const headers = {
      authorization: `Bearer ${auditor.session.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const sending = request(`${server.url}/audits/${ASSIGNED_ID}`, { method: 'PUT', headers });
    await once(sending, 'continue');
    const stopped = server.stop();
    while (await auditor.get('/health').catch(() => false));
    const [response] = await once(sending.end(JSON.stringify(submission())), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect((await stopped).code).toBe(0);
  });

  test('names every wrong setting, without its value', async () => {
    const env = {
      PORT: '80a',
      HOST: 'a b',
      DATABASE_URL: 'mysql://u:secret@localhost',
      SMTP_URL: 'u:secret@localhost',
      MAIL_FROM: 'nobody',
      ACTION_URL: 'https://example.com',
      TRUST_PROXY: 'true',
      LOG_LEVEL: 'loud',
    };
    const { code, output } = await runCommand(['serve'], env);
    expect(code).toBe(1);
    expect(
      output
        .trim()
        .split('\n')
        .map((line) => line.split(' must be ')[0]),
    ).toEqual(Object.keys(env));
    expect(output).not.toContain('secret');
  });

  onSqlite('keeps its data from the machine’s other users, and says when there is none', async () => {
    const dataDir = await temporaryFolder();
    const server = await startCommand(['serve'], { DATA_DIR: dataDir });
    const backup = await temporaryFolder();
    await runCommand(['backup', backup], { DATA_DIR: dataDir });
    for (const folder of [dataDir, backup]) {
      const names = await readdir(folder);
      expect(names).toContain('site-audit.sqlite');
      for (const name of names) expect([name, (await stat(path.join(folder, name))).mode & 0o077]).toEqual([name, 0]);
    }
    expect(await server.stop()).toEqual(saying(0, /The database is empty/));
  });

  test('says when its port is taken or its folder is unusable', async () => {
    const { env, server } = await serving();
    const { port } = new URL(server.url);
    expect(await runCommand(['serve'], { ...env, PORT: port })).toEqual(saying(1, /Check HOST and PORT/));
    expect(await runCommand(['serve'], { DATA_DIR: await fileWith('') })).toEqual(
      saying(1, /^DATA_DIR must be a folder/),
    );
  });
});

test('a mistaken command ends with one sentence', async () => {
  const env = await installation();
  const folder = await temporaryFolder();
  for (const [args, message] of [
    [['import', path.join(folder, 'absent.json')], /absent\.json can’t be read/],
    [['retire', 'ACME', 'fire', '7', '--reason', 'Old'], /no version 7/],
    [['retire', 'ACME', 'fire', 'one', '--reason', 'Old'], /whole number/],
    [['export', 'NOBODY', folder], /no organisation NOBODY/],
    [['set-password', 'ACME', 'auditor@example.com'], /No password was given/],
  ] as const) {
    const result = await runCommand([...args], env);
    expect(result).toEqual(saying(1, message));
    expect(result.output.trim()).not.toContain('\n');
  }
  expect(await runCommand(['export', 'ACME', folder], { DATA_DIR: folder })).toEqual(saying(1, /no database/));
});

describe('backup', () => {
  onSqlite('of a busy server restores to a working one', async () => {
    const { env, auditor } = await serving();
    const photos = new Map();
    async function submitOne() {
      const id = randomUUID();
      const { photo, bytes } = await auditor.upload(id);
      photos.set(photo.id, bytes);
      await auditor.put(`/audits/${id}`, submission(undefined, { photos: [photo] }));
      return id;
    }
    const earlier = await submitOne();
    const restored = { DATA_DIR: await temporaryFolder() };
    let result;
    runCommand(['backup', restored.DATA_DIR], env).then((ended) => (result = ended));
    while (!result) await submitOne();
    expect(result).toEqual(saying(0, /Backed up/));

    const { audits, photo } = await exportedByCommand(restored);
    expect(audits.map((audit) => audit.id)).toContain(earlier);
    for (const { id } of audits.flatMap((audit) => audit.photos))
      expect((await photo(id)).equals(photos.get(id))).toBe(true);
    const { url } = await startCommand(['serve'], restored);
    expect((await clientOf(url, auditor.session.token).put(`/audits/${ASSIGNED_ID}`, submission())).status).toBe(200);
    expect(await runCommand(['backup', restored.DATA_DIR], env)).toEqual(saying(1, /already holds a database/));
  });

  onSqlite('names a photo that has been damaged on disk', async () => {
    const { env, auditor } = await serving();
    await auditor.upload(ASSIGNED_ID);
    const file = (await readdir(env.DATA_DIR, { recursive: true })).find((name) => name.endsWith('.jpg'));
    await writeFile(path.join(env.DATA_DIR, file), 'damaged');
    expect(await runCommand(['backup', await temporaryFolder()], env)).toEqual(saying(1, RegExp(path.basename(file))));
  });
});

describe('demo', () => {
  onSqlite('prints a sign-in that works, and keeps apart from real data', async () => {
    const [env, cwd] = [await installation(), await temporaryFolder()];
    const demo = await startCommand(['demo'], env, cwd);
    const { password } = JSON.parse(await readFile(SAMPLE_FILE, 'utf8')).users[0];
    expect((await (await signInAt(demo.url, 'auditor', 'DEMO', password)).get('/audits')).body).not.toEqual([]);
    expect(await demo.stop()).toEqual(saying(0, RegExp(`DEMO[^]*auditor@example.com[^]*${password}`)));

    expect(await runCommand(['export', 'DEMO', cwd], env)).toEqual(saying(1, /no organisation DEMO/));
    expect(await runCommand(['export', 'DEMO', cwd], {}, '', cwd)).toEqual(saying(1, /set DATA_DIR=\.demo-data/));
    expect(await runCommand(['serve'], { DATA_DIR: path.join(cwd, '.demo-data') })).toEqual(
      saying(1, /holds the demo/),
    );
  });
});

test('stand-in serves an import file', async () => {
  const standIn = await startCommand(['stand-in', await fileWith(organisationFile())]);
  expect((await (await signInAt(standIn.url)).get('/audits')).body).toMatchObject([{ id: ASSIGNED_ID }]);
  expect((await standIn.stop()).code).toBe(0);
});

test('openapi describes the routes from their schemas', async () => {
  const { paths } = JSON.parse((await runCommand(['openapi'])).output);
  const { answers } = paths['/audits/{id}'].put.requestBody.content['application/json'].schema.properties;
  expect(answers).toMatchObject({ maxItems: 5000, items: { required: ['id', 'questionId', 'value', 'updatedAt'] } });
  expect(paths['/photos'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
  expect(paths['/auth/login'].post.security).toEqual([]);
});
