import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { startServerProcess } from '../../scripts/serverProcess.cjs';
import { Tabs } from '../pages/tabs';

export { expect };

export const ROOT = path.resolve(__dirname, '../..');
export const CLI = path.join(ROOT, 'server/dist/cli.js');
export const SAMPLE_SIGN_IN = { orgCode: 'DEMO', email: 'auditor@example.com', password: 'walk the site' };

/** The built `site-audit stand-in`, on an import file's content or, without one, the sample organisation. */
export async function startStandIn(folder: string, organisation?: object) {
  const file = path.join(folder, 'organisation.json');
  await mkdir(folder, { recursive: true });
  if (organisation) await writeFile(file, JSON.stringify(organisation));
  const { url, stop } = await startServerProcess([CLI, 'stand-in', ...(organisation ? [file] : [])]);
  return {
    url,
    stop,
    emails: async () => (await fetch(`${url}/stand-in/emails`)).json(),
    async setFault(fault: { fault: number | string | null; path?: string; times?: number }) {
      const headers = { 'Content-Type': 'application/json' };
      const reply = await fetch(`${url}/stand-in/fault`, { method: 'POST', headers, body: JSON.stringify(fault) });
      expect(reply.status).toBe(200);
    },
  };
}

type StandIn = Awaited<ReturnType<typeof startStandIn>>;

export const test = base.extend<{
  tabs: Tabs;
  /** Starts a stand-in that ends with the test. */
  serve: (organisation?: object) => Promise<StandIn>;
  /** The same, and signs in: the Audits tab is showing. */
  start: (organisation?: object) => Promise<StandIn>;
}>({
  tabs: ({ page }, provide) => provide(new Tabs(page)),

  serve: async ({ context }, provide, testInfo) => {
    const servers: StandIn[] = [];
    const crashes: Error[] = [];
    const requested = new Set<string>();
    context.on('weberror', (event) => crashes.push(event.error()));
    context.on('request', (request) => requested.add(new URL(request.url()).origin));
    await provide(async (organisation) => {
      servers.push(await startStandIn(testInfo.outputDir, organisation));
      return servers[servers.length - 1];
    });
    await Promise.all(servers.map((server) => server.stop()));
    // Every test also shows that the app throws nothing and contacts no origin but its own server.
    expect(crashes).toEqual([]);
    const own = ['null', ...servers.map((server) => server.url)];
    expect([...requested].filter((origin) => !own.includes(origin))).toEqual([]);
  },

  start: ({ serve, tabs }, provide) =>
    provide(async (organisation) => {
      const server = await serve(organisation);
      await tabs.signIn(server.url, organisation ? undefined : SAMPLE_SIGN_IN);
      return server;
    }),
});
