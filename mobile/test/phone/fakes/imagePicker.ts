import { readFileSync } from 'node:fs';
import path from 'node:path';

import { phone } from '../phone';
import { nativeCalls } from './appProcess';
import { writeToCache } from './fileSystem';

/** Originals are copied to the cache unmeasured, and the limit is ignored, as some Android pickers do. */
function toResult(selection: string[] | null) {
  if (!selection) return { canceled: true, assets: null };
  const copy = (file) => writeToCache('ImagePicker', path.extname(file), readFileSync(file));
  return { canceled: false, assets: selection.map((file) => ({ uri: copy(file), width: 0, height: 0 })) };
}

export function createImagePicker(platform: string) {
  const everywhere = {
    async launchImageLibraryAsync(options) {
      phone.library.launches.push(options);
      return toResult(await phone.library.selection);
    },
  };
  const onAndroid = {
    getPendingResultAsync() {
      const { interrupted } = phone.library;
      phone.library.interrupted = null;
      if (interrupted === 'error') return { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' };
      return interrupted && toResult(interrupted);
    },
  };
  return nativeCalls({ ...everywhere, ...(platform === 'android' && onAndroid) });
}
