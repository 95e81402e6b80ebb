// One run of the app. When it ends, its timers stop and its native calls never answer, as after a kill.
import { setMaxListeners } from 'node:events';

import { systemEvents } from '../phone';

function newRun() {
  const run = new AbortController();
  // Each request and each database listens for the end.
  setMaxListeners(0, run.signal);
  return run;
}

let running = newRun();
const timers = new Set<NodeJS.Timeout>();

export function trackTimers() {
  for (const name of ['setTimeout', 'setInterval']) {
    const start = globalThis[name];
    globalThis[name] = (...args) => {
      const timer = start(...args);
      timers.add(timer);
      return timer;
    };
  }
}

export const currentRun = () => running.signal;

export const cutOffApp = () => running.abort();

/** Nothing is flushed or warned, and modules load afresh afterwards. The phone keeps its data. */
export function killApp() {
  cutOffApp();
  running = newRun();
  systemEvents.removeAllListeners();
  timers.forEach(clearTimeout);
  timers.clear();
  jest.resetModules();
}

const never = new Promise<never>(() => {});

/** Makes `work` answer on a later turn of the event loop, as a native call does, and only while `run` lasts. */
export function nativeCall(work, run = currentRun()) {
  return async function (this: unknown, ...args) {
    await new Promise(jest.requireActual('node:timers').setImmediate);
    if (run.aborted) return never;
    const outcome = (async () => work.apply(this, args))();
    await outcome.catch(() => {});
    return run.aborted ? never : outcome;
  };
}

export function nativeCalls(functions) {
  return Object.fromEntries(Object.entries(functions).map(([name, work]) => [name, nativeCall(work)]));
}

export function listen(event: string, listener) {
  systemEvents.on(event, listener);
  return { remove: () => void systemEvents.off(event, listener) };
}
