import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageProcessor, ImageSize } from '../ports';

/** Android reports success for a JPEG that a full disk cut short, so its closing marker has the last word. */
async function saveWhole(image: ImageRef, quality: number): Promise<string> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const file = new File(uri);
  const bytes = await file.bytes();
  if (bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9) return uri;
  file.delete();
  throw new Error('No space was left for the whole image.');
}

async function saveCopies(sourceUri: string, sizes: readonly ImageSize[]): Promise<string[]> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;
  try {
    // Only a rendered image has trustworthy, upright dimensions.
    image = await context.renderAsync();
    const uris: string[] = [];
    for (const { longEdge, quality } of sizes) {
      if (Math.max(image.width, image.height) > longEdge) {
        // Given both sides, the manipulator would distort.
        context.resize(image.width >= image.height ? { width: longEdge } : { height: longEdge });
        const smaller = await context.renderAsync();
        image.release();
        image = smaller;
      }
      uris.push(await saveWhole(image, quality));
    }
    return uris;
  } finally {
    image?.release();
    context.release();
  }
}

export function createImageProcessor(): ImageProcessor {
  // Images decode at full size, and two at once can exhaust a phone's memory.
  const oneAtATime = new Mutex();
  return { resize: (sourceUri, sizes) => oneAtATime.runExclusive(() => saveCopies(sourceUri, sizes)) };
}
