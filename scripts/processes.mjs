// Runs before anything is installed, so it and setup.mjs may import only Node's own modules.
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = path.dirname(path.dirname(fileURLToPath(import.meta.url)));
export const APP = path.join(ROOT, 'mobile');

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

const children = new Set();

export function stopChildren() {
  for (const child of children) child.kill();
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    if (children.size === 0) process.exit(1);
    stopChildren();
  });
}

/** Resolves when the program succeeds. `env` adds to this process's environment. */
export function run(command, args, { env, label = command, ...options } = {}) {
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options, env: { ...process.env, ...env } });
  children.add(child);
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code, signal) =>
      code === 0 ? resolve() : reject(new Error(`${label} ended with ${signal ?? `exit code ${code}`}.`)),
    );
  }).finally(() => children.delete(child));
}

/** On Windows `npm` is a batch file, which can't be started without a shell; its script can. */
export function npm(args, options) {
  const script = process.env.npm_execpath;
  const labelled = { label: `npm ${args.join(' ')}`, ...options };
  return script ? run(process.execPath, [script, ...args], labelled) : run('npm', args, labelled);
}

/** Runs the command of an installed package. */
export function tool(packageName, args, options) {
  const manifest = createRequire(path.join(APP, 'package.json')).resolve(`${packageName}/package.json`);
  const { bin } = readJson(manifest);
  const script = path.join(path.dirname(manifest), typeof bin === 'string' ? bin : Object.values(bin)[0]);
  return run(process.execPath, [script, ...args], { label: packageName, ...options });
}

export function expo(args, env, options) {
  return tool('expo', args, { ...options, cwd: APP, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
}

export function siteAudit(args, options) {
  return run(process.execPath, [path.join(ROOT, 'server/dist/cli.js'), ...args], { label: 'site-audit', ...options });
}

/** Ends a failed script with one line, since the program that failed has already said why. */
export async function main(script) {
  try {
    await script();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exitCode = 1;
    stopChildren();
  }
}
