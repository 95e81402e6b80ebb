import { createTemporaryFile } from './temporaryFiles.web';

/** expo-image-picker is not used here, because on the web it rejects a whole selection for one file that is no image. */
export function pickPhotos(limit: number): Promise<string[]> {
  if (limit < 1) return Promise.resolve([]);
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
    hidden: true,
  });
  return new Promise((resolve) => {
    const finish = () => {
      resolve(Array.from(input.files ?? [], createTemporaryFile));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari fires no events on an input that is outside the document.
    document.body.append(input);
    input.click();
  });
}

/** A browser forgets a selection with its page. */
export async function takeInterruptedPick(): Promise<string[]> {
  return [];
}
