// For tests of screens: the real server in a process of its own, and the app started as the system starts it.
import path from 'node:path';

import { startServerProcess } from '../../../scripts/serverProcess.cjs';
import { cutOffApp, killApp } from './fakes/appProcess';
import { nodeFetch } from './fakes/network';
import { platform } from './phone';

const ROOT = path.resolve(__dirname, '../../..');

let unmount: (() => Promise<void>) | undefined;
let stopServer: (() => Promise<void>) | undefined;

/** The stand-in, on an import file or the sample organisation. Start it before the app. It ends with the test. */
export async function startServer(importFile?: string) {
  const command = ['--import', 'tsx', 'server/src/cli.ts', 'stand-in', ...(importFile ? [importFile] : [])];
  const { url, stop } = await startServerProcess(command, { cwd: ROOT });
  stopServer = stop;
  process.env.EXPO_PUBLIC_API_URL = url;
  return {
    url,
    emails: async () => JSON.parse(await (await nodeFetch(`${url}/stand-in/emails`)).text()),
    async setFault(fault: { fault: number | string | null; path?: string; times?: number }) {
      const headers = { 'Content-Type': 'application/json' };
      const reply = await nodeFetch(`${url}/stand-in/fault`, { method: 'POST', headers, body: JSON.stringify(fault) });
      if (!reply.ok) throw new Error(await reply.text());
    },
  };
}

/** Cut off first, so that nothing the app does on unmounting can reach the phone. */
export async function quit() {
  cutOffApp();
  await unmount?.();
  unmount = undefined;
  killApp();
}

function loadEntryFile() {
  const { AppRegistry } = jest.requireActual('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, provideRoot] = register.mock.calls.findLast(([name]) => name === 'main');
  return provideRoot();
}

/**
 * Starts the app from its entry file, killing it first if it is running. Every module loads afresh, so use the
 * `screen`, `user`, `act` and `waitFor` returned here and don't import Testing Library or React in the test.
 */
export async function launchApp() {
  await quit();
  const testing = jest.requireActual('@testing-library/react-native/pure');
  const { createElement } = jest.requireActual('react');
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  expect.extend(jest.requireActual('@testing-library/react-native/build/matchers'));
  // Generous, so that a busy machine is slow and not red.
  testing.configure({ asyncUtilTimeout: 20_000 });
  const screen = await testing.renderAsync(createElement(loadEntryFile()));
  unmount = screen.unmountAsync;
  // As on a phone, the store and the network change the screen when they please, and not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  function pressBack() {
    if (platform !== 'android') throw new Error('Only Android has a back button.');
    return testing.act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  }

  const { act, fireEvent, userEvent, waitFor, within } = testing;
  return { screen, user: userEvent.setup(), act, fireEvent, waitFor, within, pressBack };
}

afterEach(async () => {
  await quit();
  await stopServer?.();
  stopServer = undefined;
});
