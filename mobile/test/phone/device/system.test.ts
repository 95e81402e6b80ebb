import appConfig from '../../../app.json';
import { killApp } from '../fakes/appProcess';
import { phone, platform } from '../phone';
import { load, openDevice, reopenDevice } from './freshApp';

const nextChange = (watched) => new Promise((resolve) => watched.subscribe(() => resolve(watched.current())));

function record(watched) {
  const values = [];
  return { values, stop: watched.subscribe(() => values.push(watched.current())) };
}

afterEach(() => jest.restoreAllMocks());

describe('the connection', () => {
  test('is known on opening, follows each change, and is never probed', async () => {
    phone.connect('none');
    const { connection } = await openDevice();
    expect(connection.current()).toBe('offline');
    const { values, stop } = record(connection);
    for (const type of ['cellular', 'wifi', 'wifi', 'none', 'unknown']) phone.connect(type);
    stop();
    phone.connect('none');
    expect(values).toEqual(['cellular', 'unmetered', 'offline', 'unmetered']);

    phone.connect('wifi');
    await load('connection').refreshConnection();
    expect(phone.network.requests).toEqual([]);
  });

  test('catches up on a change made while the app was suspended', async () => {
    const { connection } = await openDevice();
    phone.setAppState('background');
    await load('connection').refreshConnection();
    phone.connect('cellular');
    phone.setAppState('active');
    expect(await nextChange(connection)).toBe('cellular');
  });
});

test('the app stays in front under a system prompt', async () => {
  const { values } = record((await openDevice()).inFront);
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) phone.setAppState(state);
  expect(values).toEqual([false, true]);
});

describe('background sync', () => {
  async function schedule(run) {
    load('backgroundSync').defineBackgroundSync(run);
    await load('backgroundSync').scheduleBackgroundSync();
  }
  const results = () => jest.requireActual('expo-background-task').BackgroundTaskResult;

  test('is registered for every 15 minutes, and runs in a process with no screen', async () => {
    await schedule(async () => {});
    expect([...phone.background.tasks.values()]).toEqual([{ minimumInterval: 15 }]);
    killApp();
    const run = jest.fn(async () => {});
    load('backgroundSync').defineBackgroundSync(run);
    expect(await phone.runBackgroundTask()).toBe(results().Success);
    expect(run).toHaveBeenCalledTimes(1);
  });

  test('sees the present connection, not the one from before suspension', async () => {
    const { connection } = await openDevice();
    let seen;
    await schedule(async () => (seen = connection.current()));
    phone.setAppState('background');
    await load('connection').refreshConnection();
    phone.connect('cellular');
    await phone.runBackgroundTask();
    expect(seen).toBe('cellular');
  });

  test('is aborted when iOS takes its time back', async () => {
    let aborted;
    await schedule(async (signal) => {
      phone.expireBackgroundTime();
      aborted = signal.aborted;
    });
    await phone.runBackgroundTask();
    expect(aborted).toBe(platform === 'ios');
  });

  test('reports a failure to the system', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await schedule(() => Promise.reject(new Error('No database')));
    expect(await phone.runBackgroundTask()).toBe(results().Failed);
  });

  test('is left out where the system forbids it', async () => {
    phone.background.available = false;
    await schedule(async () => {});
    expect(phone.background.tasks.size).toBe(0);
  });
});

describe('secrets and preferences', () => {
  test('a removal that a full disk refused is not reported as done at the second try', async () => {
    const { preferences } = await openDevice();
    await preferences.set('session', 'kept');
    phone.disk.full = true;
    await expect(preferences.remove('session')).rejects.toThrow();
    await expect(preferences.remove('session')).rejects.toThrow();
    phone.disk.full = false;
    await preferences.remove('session');
    expect(await (await reopenDevice()).preferences.get('session')).toBeNull();
  });

  test.each(['secrets', 'preferences'])('%s survive a kill until removed', async (name) => {
    await (await openDevice())[name].set('key', 'value');
    const store = (await reopenDevice())[name];
    expect(await store.get('key')).toBe('value');
    await store.remove('key');
    expect(await store.get('key')).toBeNull();
  });

  test('a token can be read while the phone is locked', async () => {
    const { secrets } = await openDevice();
    await secrets.set('token', 'abc');
    phone.keychain.locked = true;
    expect(await secrets.get('token')).toBe('abc');
  });

  test('a keychain fault is an error, not a missing token', async () => {
    phone.keychain.broken = true;
    await expect((await openDevice()).secrets.get('token')).rejects.toThrow('keychain');
  });
});

describe("the server's address", () => {
  test('loses surrounding spaces and a closing slash', async () => {
    process.env.EXPO_PUBLIC_API_URL = ' https://example.com/audits/ ';
    expect((await openDevice()).apiUrl).toBe('https://example.com/audits');
  });

  test.each(['', 'example.com', 'https://'])('"%s" is refused with the name of the setting', async (address) => {
    process.env.EXPO_PUBLIC_API_URL = address;
    await expect(openDevice()).rejects.toThrow('EXPO_PUBLIC_API_URL');
  });

  test('may be plain HTTP only in development', async () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://example.com:3000';
    const { readApiUrl } = jest.requireActual('@/config/api');
    expect(readApiUrl()).toBe('http://example.com:3000');
    jest.replaceProperty(globalThis, '__DEV__', false);
    expect(readApiUrl).toThrow('needs an https://');
  });
});

test.each([
  ['en-GB', ','],
  ['de-DE', '.'],
  ['es-ES', '.'],
  ['fr-FR', null],
  ['de-CH', null],
])('the thousands mark in %s is %s', (locale, mark) => {
  jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function () {
    return new Intl.NumberFormat(locale).format(this);
  });
  expect(load('locale').thousandsMark()).toBe(mark);
});

test('a cancelled timer never fires', async () => {
  const { clock } = await openDevice();
  const cancelled = jest.fn();
  clock.after(0, cancelled)();
  await new Promise((resolve) => clock.after(1, resolve));
  expect(cancelled).not.toHaveBeenCalled();
});

test('haptics and the Settings link reach the system', async () => {
  load('haptics').signalError();
  load('haptics').signalSelection();
  expect(await load('systemSettings').openSystemSettings()).toBe(true);
  const tick = platform === 'android' ? 'clock-tick' : 'selection';
  expect(phone).toMatchObject({ haptics: ['error', tick], settingsOpened: 1 });
});

test("the version is the app's", () => {
  expect(load('appVersion').appVersion).toBe(appConfig.expo.version);
});
