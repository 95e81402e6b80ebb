import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { expo, readJson, ROOT } from './processes.mjs';

const NOT_INPUTS = new Set(['node_modules', 'dist', 'test', 'ios', 'android']);
const SHARED_INPUTS = ['package.json', 'package-lock.json', 'tsconfig.base.json', 'scripts/builds.mjs', 'core'];

function filesUnder(place) {
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesUnder(path.join(place, name)));
}

function hashInputs(workspace) {
  const ownInputs = readdirSync(path.join(ROOT, workspace))
    .filter((name) => !name.startsWith('.') && !NOT_INPUTS.has(name))
    .map((name) => path.join(workspace, name));
  const hash = createHash('sha256');
  for (const file of [...SHARED_INPUTS, ...ownInputs.sort()].flatMap((input) => filesUnder(path.join(ROOT, input)))) {
    hash.update(`${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** The stamp is written last, so an interrupted build is done again. */
async function buildIfChanged(workspace, title, build) {
  const output = path.join(ROOT, workspace, 'dist');
  const stamp = path.join(output, '.inputs');
  const inputs = hashInputs(workspace);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) return;
  console.log(`Building ${title}.`);
  rmSync(output, { recursive: true, force: true });
  await build(output);
  writeFileSync(stamp, inputs);
}

export function buildServer() {
  return buildIfChanged('server', 'the server', async (output) => {
    const { build } = await import('esbuild');
    await build({
      entryPoints: [path.join(ROOT, 'server/src/cli.ts')],
      outfile: path.join(output, 'cli.js'),
      banner: { js: '#!/usr/bin/env node' },
      bundle: true,
      platform: 'node',
      format: 'cjs',
      target: 'node20',
      external: Object.keys(readJson(path.join(ROOT, 'package.json')).dependencies),
      logLevel: 'warning',
    });
  });
}

/**
 * Only the build's own files are cached, so the API and /inbox always reach the server. A new version waits until
 * every tab of the old one has closed, which keeps it from swapping files under an auditor at work.
 */
async function writeServiceWorker(output) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(output, 'service-worker.js'),
    globDirectory: output,
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The web app would not open offline. ${warnings.join(' ')}`);
}

function precompress(output) {
  // Brotli's top quality takes ten times as long, for files a tenth smaller.
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  const compressible = filesUnder(output).filter((file) => /\.(js|css|html|wasm|ttf|webmanifest)$/.test(file));
  return Promise.all(
    compressible.map(async (file) => {
      const content = readFileSync(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content, brotliOptions));
      await writeFile(`${file}.gz`, await promisify(gzip)(content));
    }),
  );
}

export function buildWeb() {
  return buildIfChanged('mobile', 'the web app, which can take a minute or two', async (output) => {
    // Its standard output is a list of every file, which would bury the demo's address.
    const onlyErrors = { stdio: ['ignore', 'ignore', 'inherit'] };
    await expo(['export', '--platform', 'web', '--output-dir', output], { NODE_ENV: 'production' }, onlyErrors);
    rmSync(path.join(output, 'metadata.json'));
    await writeServiceWorker(output);
    await precompress(output);
  });
}

export async function buildAll() {
  await buildServer();
  await buildWeb();
}
