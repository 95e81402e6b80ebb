// Runs in a Web Worker, so that scaling a 12-megapixel photo never holds up typing.
import type { ImageSize } from '../ports';

export interface ResizeRequest {
  source: Blob;
  sizes: readonly ImageSize[];
}

export type ResizeReply = { copies: Blob[] } | { failure: string };

function drawWithin(image: ImageBitmap | OffscreenCanvas, longEdge: number): OffscreenCanvas {
  const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left to draw the photo.');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

async function makeCopies({ source, sizes }: ResizeRequest): Promise<Blob[]> {
  const upright = await createImageBitmap(source);
  try {
    const copies: Blob[] = [];
    let canvas: OffscreenCanvas | undefined;
    for (const { longEdge, quality } of sizes) {
      canvas = drawWithin(canvas ?? upright, longEdge);
      copies.push(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    }
    return copies;
  } finally {
    upright.close();
  }
}

const reply = (message: ResizeReply) => self.postMessage(message);

self.onmessage = ({ data }: MessageEvent<ResizeRequest>) =>
  makeCopies(data).then(
    (copies) => reply({ copies }),
    (error: unknown) => reply({ failure: String(error) }),
  );
