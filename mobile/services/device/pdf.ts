import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { toBaseName, type PdfRequest } from './pdfRequest';

/** In points. Only iOS reads the margins. */
const A4 = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };
const PRINT_TIMEOUT_MS = 120_000;

// Android hangs on overlapping prints and throws on overlapping shares.
const oneAtATime = new Mutex();

/** iOS never answers when the web view that draws the pages runs out of memory. */
function print(html: string): Promise<{ uri: string }> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('Making the PDF took too long. Close other apps and try again.')),
      PRINT_TIMEOUT_MS,
    );
    // Android would otherwise enlarge the report's text by the phone's own font setting.
    printToFileAsync({ html, ...A4, textZoom: 100 })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** The last PDF stays until the next one, because the app that it was shared with may read it later. */
function emptySharedFolder(): Directory {
  const folder = new Directory(Paths.cache, 'shared-reports');
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

/** Resolves when the share sheet closes, whether or not anything was sent. */
export function sharePdf({ html, fileName, anchor }: PdfRequest): Promise<void> {
  return oneAtATime.runExclusive(async () => {
    const printed = new File((await print(html)).uri);
    const named = new File(emptySharedFolder(), `${toBaseName(fileName)}.pdf`);
    await printed.move(named);
    await shareAsync(named.uri, { mimeType: 'application/pdf', dialogTitle: 'Share report', anchor });
  });
}
