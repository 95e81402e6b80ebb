import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { afterTest, signInAt } from '../harness';
import { action, startWithMail, until } from './mailHarness';

const CLI = path.join(__dirname, '../../src/cli.ts');

test('a server process killed between storing and sending loses nothing, and one e-mail follows', async () => {
  const { smtp, storage, services, route, advance, startAnother } = await startWithMail();
  const env = { PORT: '0', DATA_DIR: storage.dataDir, DATABASE_URL: storage.databaseUrl, SMTP_URL: smtp.url };
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  afterTest(() => child.kill('SIGKILL'));
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  const address = () => /http:\/\/127\.0\.0\.1:\d+/.exec(log)?.[0];
  await until(address);

  smtp.mode = 'hang';
  const lostReply = expect((await signInAt(address())).put(route, action())).rejects.toThrow();
  await until(() => smtp.connections === 1);
  child.kill('SIGKILL');
  await Promise.all([once(child, 'exit'), lostReply]);

  await smtp.recover();
  // The killed process claimed the e-mail by the real clock.
  advance((Date.now() - services.now().getTime()) / 60_000 + 2);
  const { app, auditor } = await startAnother();
  expect((await auditor.get(route)).body).toMatchObject({ ...action(), notifyState: 'pending' });
  await app.outbox.deliverDue();
  expect((await auditor.put(route, action())).body.notifyState).toBe('sent');
  expect(smtp.messages).toHaveLength(1);
});
