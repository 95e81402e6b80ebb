import { phone, systemEvents } from '../phone';
import { listen, nativeCalls } from './appProcess';

export const createAppState = () => ({
  get currentState() {
    return phone.appState;
  },
  addEventListener: (event, listener) => listen(event === 'change' ? 'appState' : event, listener),
});

export const createHaptics = () =>
  nativeCalls({
    notificationAsync: (type) => void phone.haptics.push(type),
    performHapticsAsync: (type) => void phone.haptics.push(type),
    selectionAsync: () => void phone.haptics.push('selection'),
  });

export const createLinking = () => nativeCalls({ openSettings: () => void (phone.settingsOpened += 1) });

const [RESTRICTED, AVAILABLE] = [1, 2];

export const createBackgroundTask = () => ({
  addListener: listen,
  ...nativeCalls({
    getStatusAsync: () => (phone.background.available ? AVAILABLE : RESTRICTED),
    registerTaskAsync: (name, options) => void phone.background.tasks.set(name, options),
  }),
});

export const createTaskManager = () => ({
  // Marks it as a module that is its own event emitter.
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'task',
  addListener: listen,
  ...nativeCalls({
    isTaskRegisteredAsync: (name) => phone.background.tasks.has(name),
    unregisterTaskAsync: (name) => void phone.background.tasks.delete(name),
    notifyTaskFinishedAsync: (_name, { result }) => void systemEvents.emit('taskFinished', result),
  }),
});
