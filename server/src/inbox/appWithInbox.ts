import { buildApp, type AppOptions } from '../app';
import { createSmtpTransport } from '../mail/smtpTransport';
import type { Services } from '../services';
import { startInbox } from './inbox';
import { serveInboxPage } from './inboxPage';

/** For the demo and the stand-in: the server's mail goes over SMTP to a local inbox, which `/inbox` shows. */
export async function buildAppWithInbox(services: Services, options: AppOptions, shouldRefuse?: () => boolean) {
  const inbox = await startInbox(shouldRefuse);
  const app = buildApp(services, { ...options, mail: { transport: createSmtpTransport(inbox.url) } });
  serveInboxPage(app, inbox);
  app.addHook('onClose', async () => {
    await app.outbox.stop();
    await inbox.close();
  });
  return { app, inbox };
}
