import { phone, platform } from '../phone';
import { nativeCalls } from './appProcess';

const ACCESSIBILITY = { AFTER_FIRST_UNLOCK: 0, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 };
const MAX_SECRET_BYTES = 2048;

function keychainItems() {
  if (phone.keychain.broken) throw new Error('The keychain is not available.');
  return phone.keychain.items;
}

export function createSecureStore() {
  return {
    ...ACCESSIBILITY,
    ...nativeCalls({
      getValueWithKeyAsync(key) {
        const item = keychainItems().get(key);
        const needsUnlocking = item?.accessibility === ACCESSIBILITY.WHEN_UNLOCKED;
        if (phone.keychain.locked && needsUnlocking) throw new Error('User interaction is not allowed.');
        return item?.value ?? null;
      },
      setValueWithKeyAsync(value, key, { keychainAccessible = ACCESSIBILITY.WHEN_UNLOCKED }) {
        if (Buffer.byteLength(value) > MAX_SECRET_BYTES) throw new Error('The value is too large.');
        // Overwriting keeps the accessibility that the item was made with.
        keychainItems().set(key, { accessibility: keychainAccessible, ...keychainItems().get(key), value });
      },
      deleteValueWithKeyAsync: (key) => void keychainItems().delete(key),
    }),
  };
}

export function createAsyncStorage() {
  // iOS changes its copy in memory before the file, and doesn't put it back when the file can't be written.
  const removedFromMemory = new Set();
  return nativeCalls({
    getItem: (key) => (removedFromMemory.has(key) ? null : (phone.preferences.get(key) ?? null)),
    setItem(key, value) {
      removedFromMemory.delete(key);
      if (phone.disk.full) throw new Error('database or disk is full');
      phone.preferences.set(key, value);
    },
    removeItem(key) {
      if (removedFromMemory.has(key)) return;
      if (phone.disk.full && platform === 'ios') removedFromMemory.add(key);
      if (phone.disk.full) throw new Error('database or disk is full');
      phone.preferences.delete(key);
    },
  });
}
