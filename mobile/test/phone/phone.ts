// The phone that tests run on: what a test can set, do and observe. Each test starts with a new one.
import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const platform = process.env.EXPO_OS;

function newState() {
  const root = mkdtempSync(path.join(tmpdir(), 'site audit phone '));
  const container = path.join(root, 'container');
  for (const folder of ['Documents', 'Caches']) mkdirSync(path.join(container, folder), { recursive: true });
  return {
    root,
    container,
    disk: { full: false, freeBytes: (8 * 1024 ** 3) as number | null },
    keychain: { items: new Map(), locked: false, broken: false },
    preferences: new Map<string, string>(),
    network: { type: 'wifi', requests: [] as { method: string; url: string }[] },
    camera: {
      permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
      /** Only Android asks again after a refusal. */
      canAskAgain: false,
      /** What the auditor answers when asked. */
      answer: 'granted' as 'granted' | 'denied',
      prompts: 0,
      /** The image file in front of the lens; without one, a plain 4000 × 3000 picture. */
      scene: undefined as string | undefined,
      mountError: undefined as string | undefined,
    },
    library: {
      /** The files that the auditor chooses next. Null cancels, and a promise keeps the picker open. */
      selection: null as string[] | null | Promise<string[] | null>,
      /** What Android holds for an app that it ended under the picker. */
      interrupted: null as string[] | null,
      launches: [] as Record<string, unknown>[],
    },
    images: { unreleased: 0, decoding: 0, mostDecodingAtOnce: 0 },
    printer: { hangs: false, jobs: [] as Record<string, unknown>[] },
    shared: [] as { name: string; content: string; options: Record<string, unknown> }[],
    haptics: [] as string[],
    settingsOpened: 0,
    appState: 'active',
    background: { available: true, tasks: new Map() },
    /** The date or time dialog that Android is showing. */
    dateDialog: null as { props: Record<string, unknown>; choose(date: Date): void; cancel(): void } | null,
  };
}

/** From the phone to the running app. Emptied when the app ends. */
export const systemEvents = new EventEmitter().setMaxListeners(0);

const actions = {
  documents: () => path.join(phone.container, 'Documents'),
  cache: () => path.join(phone.container, 'Caches'),

  /** Paths relative to the folder, sorted. */
  filesIn: (folder: string) =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/'))
      .sort(),

  purgeCache() {
    rmSync(phone.cache(), { recursive: true });
    mkdirSync(phone.cache());
  },

  /** As an update does on iOS. */
  moveContainer() {
    const moved = `${phone.container}-updated`;
    renameSync(phone.container, moved);
    phone.container = moved;
  },

  /** As on iOS, an app in the background is not told. */
  connect(type: 'wifi' | 'cellular' | 'none' | 'unknown') {
    phone.network.type = type;
    if (phone.appState !== 'background') systemEvents.emit('network');
  },

  setAppState(state: 'active' | 'inactive' | 'background') {
    phone.appState = state;
    systemEvents.emit('appState', state);
  },

  /** Resolves with what the registered task reports. */
  runBackgroundTask() {
    const [taskName] = phone.background.tasks.keys();
    if (!taskName) throw new Error('No background task is registered.');
    return new Promise((resolve) => {
      systemEvents.once('taskFinished', resolve);
      systemEvents.emit('task', { data: {}, error: null, executionInfo: { eventId: 'event', taskName } });
    });
  },

  expireBackgroundTime: () => void systemEvents.emit('onTasksExpired'),
};

export const phone = { ...actions } as typeof actions & ReturnType<typeof newState>;

export function takeNewPhone() {
  Object.assign(phone, newState());
}

export function discardPhone() {
  rmSync(phone.root, { recursive: true, force: true, maxRetries: 3 });
}
