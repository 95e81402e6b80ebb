import { chromium } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { launchOptions } from '../../scripts/chromium.cjs';

/** Chromium on a profile that outlives it. It leads a process group, so one signal ends all its processes at once. */
export async function startKillableBrowser(profile: string) {
  const { executablePath = chromium.executablePath(), args } = launchOptions();
  const flags = [
    ...args,
    ...(process.getuid() === 0 ? ['--no-sandbox'] : []),
    '--headless',
    '--use-fake-ui-for-media-stream',
    '--password-store=basic',
    '--remote-debugging-port=0',
    `--user-data-dir=${profile}`,
  ];
  const child = spawn(executablePath, [...flags, 'about:blank'], {
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const ended = once(child, 'exit');
  let killed = false;
  const kill = async () => {
    if (!killed) process.kill(-child.pid, 'SIGKILL');
    killed = true;
    process.off('exit', kill);
    await ended;
  };
  // Being detached, it would outlive a test that is cut short.
  process.on('exit', kill);
  const address = await new Promise<string>((resolve, reject) => {
    let output = '';
    child.stderr.on('data', (text) => {
      const [, found] = /DevTools listening on (\S+)\s/.exec((output += text)) ?? [];
      if (found) resolve(found);
    });
    ended.then(() => reject(new Error(`Chromium ended before it was ready.\n${output}`)), reject);
  });
  try {
    const [context] = (await chromium.connectOverCDP(address, { isLocal: true })).contexts();
    const page = context.pages()[0] ?? (await context.waitForEvent('page'));
    return { page, kill, isKilled: () => killed };
  } catch (error) {
    await kill();
    throw error;
  }
}
