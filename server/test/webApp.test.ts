import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { startServer, temporaryFolder } from './harness';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;

async function serveWebApp(files: Record<string, string | Buffer>) {
  const webAppDir = await temporaryFolder();
  for (const [name, content] of Object.entries(files)) await writeFile(path.join(webAppDir, name), content);
  return (await startServer({ webAppDir })).anonymous;
}

test('hashed files are compressed and kept for good, and the rest are checked each time', async () => {
  const { get } = await serveWebApp({
    'index.html': '<h1>App</h1>',
    'service-worker.js': 'worker',
    [SCRIPT]: 'script',
    [`${SCRIPT}.br`]: brotliCompressSync('script'),
  });
  const script = await get(`/${SCRIPT}`, { 'accept-encoding': 'br' });
  expect(String(script.body)).toBe('script');
  expect(Object.fromEntries(script.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  for (const url of ['/', '/service-worker.js']) {
    const { status, headers } = await get(url, { 'accept-encoding': 'br, gzip' });
    expect([status, headers.get('cache-control')]).toEqual([200, 'no-cache']);
  }
});

test('the page may load only from its own origin, also over plain HTTP', async () => {
  const { get } = await serveWebApp({ 'index.html': '<h1>App</h1>' });
  const policy = (await get('/')).headers.get('content-security-policy');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toMatch(/https?:|\*|upgrade-insecure-requests/);
  for (const url of ['/absent.js', '/..%2f..%2fpackage.json']) expect((await get(url)).body.code).toBe('not_found');
});

test('the API runs without a web build', async () => {
  const { get } = await serveWebApp({});
  expect([(await get('/')).status, (await get('/health')).status]).toEqual([404, 200]);
});
