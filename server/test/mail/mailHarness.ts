import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildApp } from '../../src/app';
import { createSmtpTransport } from '../../src/mail/smtpTransport';
import { openServices } from '../../src/services';
import { ASSIGNED_ID, submission } from '../fixtures';
import { afterTest, signInAt, startServer } from '../harness';
import { startSmtp } from './smtpServer';

export const action = (overrides = {}) => ({
  auditId: ASSIGNED_ID,
  questionId: 'clear',
  title: 'Move pallets from exit B',
  description: 'Four pallets block the escape route.',
  priority: 'high',
  dueDate: '2027-01-15',
  assigneeId: 'lead',
  status: 'open',
  ...overrides,
});

export async function until(holds: () => unknown) {
  for (let tries = 0; !(await holds()); tries++) {
    if (tries === 1500) throw new Error(`Never came true: ${holds}`);
    await sleep(20);
  }
}

/** A server with a submitted audit and a real SMTP server. Retries run only on `retryAfter`. */
export async function startWithMail({ timings = {}, ...mailOptions } = {}) {
  const smtp = await startSmtp();
  const transport = createSmtpTransport(smtp.url, 'audits@example.com');
  const mail = { transport, timings: { sweepMs: 0, shutdownMs: 0, ...timings }, ...mailOptions };
  const server = await startServer({ mail });
  const auditor = await server.signIn();
  await auditor.put(`/audits/${ASSIGNED_ID}`, submission({ clear: 'no' }));
  const id = randomUUID();
  const route = `/actions/${id}`;

  return {
    ...server,
    smtp,
    auditor,
    id,
    route,
    put: async (overrides?) => (await auditor.put(route, action(overrides))).body,
    read: async () => (await auditor.get(route)).body,
    async retryAfter(minutes: number) {
      server.advance(minutes);
      await server.app.outbox.deliverDue();
    },
    /** As a second or restarted process would be: the same storage and clock, and connections of its own. */
    async startAnother(ownTimings = {}) {
      const services = { ...server.services, db: (await openServices(server.storage)).db };
      const app = buildApp(services, { mail: { ...mail, transport, timings: { sweepMs: 0, ...ownTimings } } });
      afterTest(async () => {
        await app.close();
        await services.db.destroy();
      });
      return { app, auditor: await signInAt(await app.listen({ host: '127.0.0.1', port: 0 })) };
    },
  };
}
