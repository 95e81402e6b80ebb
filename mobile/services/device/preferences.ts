import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../ports';

export const preferences: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  async remove(key) {
    const before = await AsyncStorage.getItem(key);
    try {
      await AsyncStorage.removeItem(key);
    } catch (error) {
      // iOS has forgotten the key in memory and would call a second try done. Setting it, even in vain, puts it back.
      if (before !== null) await AsyncStorage.setItem(key, before).catch(() => undefined);
      throw error;
    }
  },
};
