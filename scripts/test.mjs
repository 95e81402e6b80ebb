import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildAll } from './builds.mjs';
import { expo, main, npm, tool } from './processes.mjs';
import { ensureBrowser, ensureDependencies } from './setup.mjs';

/** Catches imports that only the web accepts, and syntax that Hermes refuses. */
async function bundleForPhones() {
  const output = mkdtempSync(path.join(tmpdir(), 'site-audit-bundles-'));
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  try {
    await expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode], {
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: 'https://audits.example.com',
    });
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}

const STEPS = {
  lint: () => npm(['run', 'lint']),
  types: () => npm(['run', 'typecheck']),
  build: buildAll,
  jest: () => tool('jest', []),
  bundles: bundleForPhones,
  async browser() {
    await ensureBrowser();
    await buildAll();
    await tool('@playwright/test', ['test', '--config', 'e2e']);
  },
};

await main(async () => {
  const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
  const unknown = chosen.find((name) => !Object.hasOwn(STEPS, name));
  if (unknown) throw new Error(`There is no step "${unknown}". The steps are ${Object.keys(STEPS).join(', ')}.`);
  await ensureDependencies();
  for (const name of chosen) {
    console.log(`\n== ${name}`);
    const started = Date.now();
    await STEPS[name]();
    console.log(`== ${name} passed in ${Math.round((Date.now() - started) / 1000)} s`);
  }
});
