import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { Platform } from 'react-native';

import { AppError } from '../errors';

const NO_LIMIT = 0;
const ANDROID_13 = 33;

const UNREADABLE =
  'The photos could not be read from the library. Those kept in the cloud need a connection, and all need free space.';
const BUSY = 'The library is still busy with the last selection. If this goes on, close Site Audit and open it again.';

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

let isPicking = false;

/** None when cancelled. There may be more than `limit`, so the caller trims. The system's picker needs no permission. */
export async function pickPhotos(limit: number): Promise<string[]> {
  if (limit < 1) return [];
  // Android would call this one cancelled, and does so for good once it has destroyed the screen under its picker.
  if (isPicking && Platform.OS === 'android') throw new AppError(BUSY);
  // An older Android's picker may allow any number, and the module would then drop the surplus without a word.
  const enforcesLimit = Platform.OS !== 'android' || Platform.Version >= ANDROID_13;
  isPicking = true;
  try {
    return urisOf(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: enforcesLimit ? limit : NO_LIMIT,
      }),
    );
  } catch (cause) {
    throw new AppError(UNREADABLE, { cause });
  } finally {
    isPicking = false;
  }
}

/** The selection that was being made when Android ended the app. It is handed over only once. */
export async function takeInterruptedPick(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}
