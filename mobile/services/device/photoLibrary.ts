import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

/** None when cancelled. Some pickers ignore `limit`, so the caller trims. The system's picker needs no permission. */
export async function pickPhotos(limit: number): Promise<string[]> {
  // To the picker, a limit of 0 means no limit.
  if (limit < 1) return [];
  return urisOf(
    await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    }),
  );
}

/** The selection that was being made when Android ended the app. It is handed over only once. */
export async function takeInterruptedPick(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}
