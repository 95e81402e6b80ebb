import { parseArgs } from 'node:util';

import { buildServer, buildWeb } from './builds.mjs';
import { main } from './processes.mjs';
import { ensureDependencies } from './setup.mjs';

await main(async () => {
  const { server, web } = parseArgs({ options: { server: { type: 'boolean' }, web: { type: 'boolean' } } }).values;
  await ensureDependencies();
  if (server || !web) await buildServer();
  if (web || !server) await buildWeb();
});
