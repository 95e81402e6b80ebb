// Each command imports its own code when it runs: loading the whole server takes longer than most commands' work.
import { countOf } from '@site-audit/core';
import { Command, InvalidArgumentError } from 'commander';

import { version } from '../../package.json';
import { OperatorError } from './errors';
import type { RunningServer } from './http/listen';
import { DEMO_DIR, holdsDatabase, holdsDemo } from './paths';
import type { Services } from './services';
import { readPort, readSettings } from './settings';

function fail(error: unknown): void {
  const isExplained = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(isExplained ? error.message : error);
  process.exitCode = 1;
}

/** Repeats are ignored, because Ctrl-C under npm delivers its signal twice. */
function closeOnSignal(server: RunningServer): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (closing ??= server.close().catch(fail)));
}

/** Runs a command on the stored data and prints what it reports. Only an import may start a new database. */
async function withData(run: (services: Services) => Promise<string>, { mayCreate = false } = {}): Promise<void> {
  const settings = readSettings();
  if (!mayCreate && !settings.databaseUrl && !holdsDatabase(settings.dataDir)) {
    const demoHint = holdsDemo(DEMO_DIR) ? ` For the demo, set DATA_DIR=${DEMO_DIR}.` : '';
    throw new OperatorError(`There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.${demoHint}`);
  }
  const { openServices } = await import('./services');
  const services = await openServices(settings);
  console.log(await run(services).finally(() => services.db.destroy()));
}

function wholeNumber(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(text);
}

const program = new Command('site-audit').version(version).description('The Site Audit server and its tools.');

program
  .command('demo')
  .description('run the app with a sample organisation and a local inbox')
  .option('--lan', 'let phones on the local network connect')
  .action(async (options: { lan?: boolean }) => {
    const { demo } = await import('./commands/demo');
    closeOnSignal(await demo(options));
  });

program
  .command('serve')
  .description('run the production server')
  .action(async () => {
    const { serve } = await import('./commands/serve');
    closeOnSignal(await serve(readSettings()));
  });

program
  .command('stand-in [file]')
  .description('run the in-memory test server, from an import file or the sample organisation')
  .action(async (file?: string) => {
    const { startStandIn } = await import('./standIn');
    const standIn = await startStandIn(file, { port: readPort(), logger: { level: 'fatal' } });
    closeOnSignal(standIn);
    console.log(`The stand-in is running at ${standIn.url}`);
  });

program
  .command('import <file>')
  .description('create or update an organisation, all or nothing')
  .option('--org <code>', 'the organisation, when the file is one bare template')
  .action(async (file: string, { org }: { org?: string }) => {
    const { importAndReport } = await import('./commands/import');
    await withData((services) => importAndReport(services, file, org), { mayCreate: org === undefined });
  });

program
  .command('retire <org> <template>')
  .argument('<version>', 'the version to retire', wholeNumber)
  .description('retire a template version and move its open assignments on')
  .requiredOption('--reason <text>', 'what auditors are told')
  .action((orgCode: string, templateId: string, version: number, { reason }: { reason: string }) =>
    withData(async (services) => {
      const { retireTemplate } = await import('./commands/retire');
      const moved = await retireTemplate(services, { orgCode, templateId, version, reason });
      return `Retired version ${version} of ${templateId}. Moved ${countOf(moved, 'open assignment')}.`;
    }),
  );

program
  .command('export <org> <dir>')
  .description('write the submitted audits as JSON and CSV, with their photos')
  .action((orgCode: string, folder: string) =>
    withData(async (services) => {
      const { exportOrganisation } = await import('./export/exportOrganisation');
      const { audits, photos } = await exportOrganisation(services, orgCode, folder);
      return `Exported ${countOf(audits, 'audit')} and ${countOf(photos, 'photo')} to ${folder}.`;
    }),
  );

program
  .command('set-password <org> <email>')
  .description('set a password from a prompt or standard input, and sign that user out everywhere')
  .action((orgCode: string, email: string) =>
    withData(async (services) => {
      const { readPassword, setPassword } = await import('./commands/setPassword');
      await setPassword(services, orgCode, email, readPassword);
      return `The password is set, and ${email} is signed out everywhere.`;
    }),
  );

program
  .command('backup <dir>')
  .description('copy the SQLite database and the photos to a new folder, while the server runs')
  .action((folder: string) => {
    if (readSettings().databaseUrl) {
      throw new OperatorError('This backs up SQLite. For PostgreSQL, run pg_dump and then copy the photos folder.');
    }
    return withData(async (services) => {
      const { backUp } = await import('./commands/backup');
      const { photos } = await backUp(services, folder);
      return `Backed up the database and ${countOf(photos, 'photo')} to ${folder}.`;
    });
  });

program
  .command('mail-test <address>')
  .description('send one test e-mail with the present mail settings')
  .action(async (address: string) => {
    const { sendTestMail } = await import('./commands/mailTest');
    console.log(await sendTestMail(readSettings(), address));
  });

program
  .command('openapi')
  .description('print the OpenAPI document')
  .action(async () => {
    const { openApiDocument } = await import('./commands/openApi');
    console.log(JSON.stringify(await openApiDocument(), null, 2));
  });

program.parseAsync().catch(fail);
