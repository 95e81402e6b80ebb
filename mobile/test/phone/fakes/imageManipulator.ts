// As on a phone: it straightens on loading, enlarges when asked, distorts given both sides, and saves no EXIF.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { phone, platform } from '../phone';
import { currentRun, nativeCall } from './appProcess';
import { writeToCache, writeWhatFits } from './fileSystem';

const toPixels = (image) => image.raw().toBuffer({ resolveWithObject: true });
const fromPixels = ({ data, info: { width, height, channels } }) => sharp(data, { raw: { width, height, channels } });

class SharedObject {
  released = false;
  counts = phone.images;

  constructor() {
    this.counts.unreleased += 1;
  }

  release() {
    if (!this.released) this.counts.unreleased -= 1;
    this.released = true;
  }

  assertHeld() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
  }
}

export function createImageManipulator() {
  const run = currentRun();

  class Image extends SharedObject {
    width;
    height;

    constructor(public pixels) {
      super();
      this.width = pixels.info.width;
      this.height = pixels.info.height;
    }

    saveAsync = nativeCall(async ({ format, compress }) => {
      this.assertHeld();
      const content = await fromPixels(this.pixels)
        .toFormat(format, { quality: Math.round(compress * 100) })
        .toBuffer();
      const write = platform === 'android' ? writeWhatFits : undefined;
      const uri = writeToCache('ImageManipulator', format === 'jpeg' ? '.jpg' : `.${format}`, content, write);
      return { uri, width: this.width, height: this.height };
    }, run);
  }

  class Context extends SharedObject {
    pixels;
    sizes = [];

    constructor(public uri: string) {
      super();
      this.counts.decoding += 1;
      this.counts.mostDecodingAtOnce = Math.max(this.counts.mostDecodingAtOnce, this.counts.decoding);
    }

    resize(size) {
      this.sizes.push(size);
      return this;
    }

    renderAsync = nativeCall(async () => {
      try {
        this.pixels ??= await toPixels(sharp(readFileSync(fileURLToPath(this.uri))).autoOrient());
      } catch {
        throw new Error(`Could not load the image: ${this.uri}`);
      }
      for (const size of this.sizes.splice(0)) {
        const fit = size.width && size.height ? 'fill' : 'cover';
        this.pixels = await toPixels(fromPixels(this.pixels).resize({ ...size, fit }));
      }
      this.assertHeld();
      return new Image(this.pixels);
    }, run);

    override release() {
      if (!this.released) this.counts.decoding -= 1;
      super.release();
    }
  }

  return { Context, Image, manipulate: (uri) => new Context(uri) };
}
