import { readFileSync } from 'node:fs';
import path from 'node:path';

import { phone, platform } from '../phone';
import { nativeCalls } from './appProcess';
import { toContentUri, writeToCache } from './fileSystem';

/** Originals are copied to the cache unmeasured. Android hands over a file of unknown type where it lies. */
function toAsset(file: string) {
  const extension = path.extname(file);
  if (platform === 'android' && !extension) return { type: null, uri: toContentUri(file) };
  return { uri: writeToCache('ImagePicker', extension, readFileSync(file)), width: 0, height: 0 };
}

const toResult = (selection?: string[] | null) => ({ canceled: !selection, assets: selection?.map(toAsset) ?? null });

export function createImagePicker() {
  let isOpen = false;
  const everywhere = {
    async launchImageLibraryAsync(options) {
      if (isOpen && platform === 'android') return toResult(null);
      phone.library.launches.push(options);
      isOpen = true;
      const selection = await phone.library.selection;
      isOpen = false;
      // The picker stops at the limit, or Android's module drops the surplus afterwards.
      return toResult(selection?.slice(0, options.selectionLimit || undefined));
    },
  };
  const onAndroid = {
    getPendingResultAsync() {
      const { interrupted } = phone.library;
      phone.library.interrupted = null;
      return interrupted && toResult(interrupted);
    },
  };
  return nativeCalls({ ...everywhere, ...(platform === 'android' && onAndroid) });
}
