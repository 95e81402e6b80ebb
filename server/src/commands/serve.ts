import { buildApp } from '../app';
import { OperatorError } from '../errors';
import { listen, type RunningServer } from '../http/listen';
import { mailOptionsFrom } from '../mail/mailOptions';
import { WEB_APP_DIR } from '../paths';
import { openServices } from '../services';
import type { Settings } from '../settings';
import { holdsDemo } from './demo';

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
  return listen(app, services, settings);
}
