import { randomUUID } from 'node:crypto';

import { exportedByCommand } from './exported';
import { jpeg, submission } from './fixtures';
import { clientOf, emptyStorage, onPostgres, signInAt, startServer } from './harness';
import { action, until } from './mail/mailHarness';
import { startSmtp } from './mail/smtpServer';
import { installation, startCommand } from './processes';

const startTwo = (env: object) => Promise.all([startCommand(['serve'], env), startCommand(['serve'], env)]);

test('two servers racing on the same audits and actions store each once and send one e-mail each', async () => {
  const [env, smtp] = [await installation(), await startSmtp()];
  const servers = await startTwo({ ...env, SMTP_URL: smtp.url });
  const { token } = (await signInAt(servers[0].url)).session;
  const clients = [...servers, ...servers].map(({ url }) => clientOf(url, token));
  async function fromAll(send) {
    const replies = await Promise.all(clients.map(send));
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200, 200]);
    return replies[0];
  }

  const ids = Array.from({ length: 12 }, () => randomUUID()).sort();
  await Promise.all(
    ids.map(async (auditId) => {
      const upload = { id: randomUUID(), bytes: await jpeg() };
      const { photo } = await fromAll((client) => client.upload(auditId, upload));
      const body = submission(undefined, { photos: [photo], sequence: 9 });
      await fromAll((client) => client.put(`/audits/${auditId}`, body));
      await fromAll((client, sequence) => client.put(`/audits/${auditId}`, submission({ clear: 'no' }, { sequence })));
      await fromAll((client) => client.put(`/actions/${auditId}`, action({ auditId, title: auditId })));
    }),
  );
  for (const id of ids) await until(async () => (await clients[1].get(`/actions/${id}`)).body.notifyState === 'sent');
  await Promise.all(servers.map((server) => server.stop()));

  expect(smtp.messages.map(({ subject }) => ids.find((id) => subject.includes(id))).sort()).toEqual(ids);
  expect((await exportedByCommand(env)).audits).toMatchObject(
    ids.map((id) => ({ id, revisions: 5, sequence: 9, photos: [{}], actions: [{ id }] })),
  );
});

test('two servers start together on an empty database, and share their count of failed sign-ins', async () => {
  const { dataDir, databaseUrl } = await emptyStorage();
  const servers = await startTwo({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
  for (let tries = 0; tries < 10; tries += 1) await expect(signInAt(servers[tries % 2].url)).rejects.toThrow('401');
  for (const { url } of servers) await expect(signInAt(url)).rejects.toThrow('429');
});

(process.env.TEST_DATABASE_URL ? test : test.skip)(
  'a server outlives the loss of its PostgreSQL connections',
  async () => {
    const { anonymous, storage } = await startServer();
    const name = new URL(storage.databaseUrl).pathname.slice(1);
    await onPostgres(`alter database ${name} allow_connections false`);
    await onPostgres(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
    await until(async () => (await anonymous.get('/health')).status === 503);
    await onPostgres(`alter database ${name} allow_connections true`);
    await until(async () => (await anonymous.get('/health')).status === 200);
  },
);
