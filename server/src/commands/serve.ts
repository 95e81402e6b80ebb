import { buildApp } from '../app';
import { OperatorError } from '../errors';
import { listen, type RunningServer } from '../http/listen';
import { mailOptionsFrom } from '../mail/mailOptions';
import { holdsDemo, WEB_APP_DIR } from '../paths';
import { openServices } from '../services';
import type { Settings } from '../settings';
import { hasOrganisations } from '../store/organisations';

export async function serve(settings: Settings): Promise<RunningServer> {
  if (!settings.databaseUrl && holdsDemo(settings.dataDir)) {
    throw new OperatorError('DATA_DIR holds the demo, whose password is public. Choose another folder.');
  }
  const mail = mailOptionsFrom(settings);
  const services = await openServices(settings);
  const app = buildApp(services, {
    logger: { level: settings.logLevel },
    trustProxy: settings.trustProxy,
    webAppDir: WEB_APP_DIR,
    mail,
  });
  const server = await listen(app, services, settings);
  if (!(await hasOrganisations(services.db))) {
    app.log.warn('The database is empty, so nobody can sign in. Run "site-audit import" with the same settings.');
  }
  return server;
}
