// npm runs `prepare` after each install in a checkout, and it is also the only script run for an install from git.
import { realpathSync } from 'node:fs';

import { buildAll } from './builds.mjs';
import { main, ROOT } from './processes.mjs';

const isDependencyOfAnotherProject = realpathSync(process.env.npm_config_local_prefix ?? ROOT) !== ROOT;

if (isDependencyOfAnotherProject) await main(buildAll);
