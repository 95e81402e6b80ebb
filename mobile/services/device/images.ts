import { Mutex } from 'async-mutex';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor, ImageSize } from '../ports';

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
      uris.push((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
    }
    return uris;
  } finally {
    image?.release();
    context.release();
  }
}

/** The camera and the picker leave a full-size copy in the cache, which would pile up over a day's photos. */
function discardIfTemporary(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function createImageProcessor(): ImageProcessor {
  // Images decode at full size, and two at once can exhaust a phone's memory.
  const oneAtATime = new Mutex();
  return {
    async resize(sourceUri, sizes) {
      const uris = await oneAtATime.runExclusive(() => saveCopies(sourceUri, sizes));
      discardIfTemporary(sourceUri);
      return uris;
    },
  };
}
