import { buildAll } from './builds.mjs';
import { main, siteAudit } from './processes.mjs';
import { ensureDependencies } from './setup.mjs';

await main(async () => {
  await ensureDependencies();
  await buildAll();
  await siteAudit(['demo', ...process.argv.slice(2)]);
});
