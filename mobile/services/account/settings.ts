import { createStore, type StoreApi } from 'zustand/vanilla';

import { storageFailed } from '../errors';
import type { KeyValueStore } from '../ports';

interface SettingValues {
  wifiOnlyPhotos: boolean;
}

export interface Settings {
  state: StoreApi<SettingValues>;
  change(values: Partial<SettingValues>): Promise<void>;
}

const DEFAULTS: SettingValues = { wifiOnlyPhotos: false };

export async function loadSettings(preferences: KeyValueStore, account: number): Promise<Settings> {
  const key = `settings.${account}`;
  const stored = JSON.parse((await preferences.get(key)) ?? '{}') as Partial<SettingValues>;
  const state = createStore(() => ({ ...DEFAULTS, ...stored }));
  return {
    state,
    async change(values) {
      await preferences.set(key, JSON.stringify({ ...state.getState(), ...values })).catch(storageFailed);
      state.setState(values);
    },
  };
}
