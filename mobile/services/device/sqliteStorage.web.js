// expo-sqlite's browser storage, mended. metro.config.js gives this to its worker in place of the original.
//
// On a full disk the original lets the browser's exception fly through SQLite's WebAssembly. Each one leaks stack, and
// after some 500 failed saves SQLite overwrites its own memory. Given an error code, it rolls back cleanly.
import { AccessHandlePoolVFS } from '../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import { SQLITE_FULL, SQLITE_IOERR } from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

for (const name of ['jWrite', 'jTruncate', 'jSync']) {
  const original = AccessHandlePoolVFS.prototype[name];
  AccessHandlePoolVFS.prototype[name] = function (...args) {
    try {
      return original.apply(this, args);
    } catch (error) {
      return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
    }
  };
}

export { AccessHandlePoolVFS };
