import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { phone } from '../phone';
import { nativeCalls } from './appProcess';
import { writeToCache } from './fileSystem';

const pause = () => new Promise((resolve) => setTimeout(resolve, 5));

/** The "PDF" holds the HTML that it was made from. */
export function createPrint() {
  let printing = false;
  return nativeCalls({
    async printToFileAsync(options) {
      phone.printer.jobs.push(options);
      if ('format' in options) throw new Error('Given format is not supported.');
      if (phone.printer.hangs || printing) return new Promise(() => {});
      printing = true;
      await pause();
      printing = false;
      return { uri: writeToCache('Print', '.pdf', Buffer.from(options.html)), numberOfPages: 1 };
    },
  });
}

export function createSharing() {
  let sharing = false;
  return nativeCalls({
    async shareAsync(uri, options) {
      if (sharing) throw new Error('Another share request is being processed now.');
      const file = fileURLToPath(uri);
      const content = readFileSync(file, 'utf8');
      sharing = true;
      await pause();
      sharing = false;
      phone.shared.push({ name: path.basename(file), content, options });
    },
  });
}
