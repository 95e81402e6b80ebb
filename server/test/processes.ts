import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { organisationFile } from './fixtures';
import { afterTest, emptyStorage, temporaryFolder } from './harness';

const COMMAND = ['--import', pathToFileURL(require.resolve('tsx')).href, path.join(__dirname, '../src/cli.ts')];

/** The real command, in its own process, with no settings but those given. */
function spawnCommand(args: string[], env: object, cwd?: string) {
  const child = spawn(process.execPath, [...COMMAND, ...args], {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  afterTest(() => stop('SIGKILL'));
  return { child, ended, stop, output: () => output };
}

export function runCommand(args: string[], env: object = {}, input = '', cwd?: string) {
  const { child, ended } = spawnCommand(args, env, cwd);
  child.stdin.end(input);
  return ended;
}

/** Resolves once the command has printed its address. */
export async function startCommand(args: string[], env: object = {}, cwd?: string) {
  const running = spawnCommand(args, env, cwd);
  const url = await new Promise<string>((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(running.output()) ?? [];
      if (address) resolve(address);
    });
    running.ended.then(({ output }) => reject(new Error(`The command ended: ${output}`)));
  });
  return { ...running, url };
}

export async function fileWith(content: object | string | Buffer) {
  const file = path.join(await temporaryFolder(), 'import.json');
  await writeFile(file, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
  return file;
}

/** The settings of a new installation into which the command has imported ACME. */
export async function installation() {
  const { dataDir, databaseUrl } = await emptyStorage();
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const { code, output } = await runCommand(['import', await fileWith(organisationFile())], env);
  if (code !== 0) throw new Error(output);
  return env;
}
