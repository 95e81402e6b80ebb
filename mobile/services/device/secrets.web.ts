import { del, get, set } from 'idb-keyval';

import type { KeyValueStore } from '../ports';
import { createDurableStore } from './indexedStore.web';

// Browsers have no keychain, and localStorage loses its latest writes when the browser is killed.
const store = createDurableStore('site-audit-secrets');

export const secrets: KeyValueStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
};
