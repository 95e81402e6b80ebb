import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { phone, platform } from '../phone';
import { currentRun, nativeCall } from './appProcess';

const toUri = (place: string) => pathToFileURL(place).href;
const PROVIDER = 'content://documents';
export const toContentUri = (place: string) => toUri(place).replace('file://', PROVIDER);
const TYPES = { '.jpg': 'image/jpeg', '.jpeg': 'image/jpeg', '.png': 'image/png', '.pdf': 'application/pdf' };

/** Android does no more than this for an array of bytes, or for a bitmap that it compresses. */
export function writeWhatFits(place: string, content) {
  fs.writeFileSync(place, phone.disk.full ? content.slice(0, content.length / 2) : content);
}

function writeFile(place: string, content) {
  writeWhatFits(place, content);
  if (phone.disk.full) throw new Error('No space left on device');
}

/** Where the camera, the picker, the manipulator and the printer leave their output. */
export function writeToCache(folder: string, extension: string, content, write = writeFile) {
  const place = path.join(phone.cache(), folder, `${randomUUID()}${extension}`);
  fs.mkdirSync(path.dirname(place), { recursive: true });
  write(place, content);
  return toUri(place);
}

class Entry {
  constructor(public uri: string) {}

  get place() {
    return path.resolve(fileURLToPath(this.uri.replace(PROVIDER, 'file://')));
  }

  validatePath() {
    if (platform === 'ios' && !this.uri.startsWith('file://')) throw new Error(`URI is not absolute: ${this.uri}`);
  }

  delete() {
    fs.rmSync(this.place, { recursive: true });
  }
}

function vacant(destination: Entry, options) {
  if (fs.existsSync(destination.place) && !options?.overwrite) throw new Error('Destination already exists');
  return destination.place;
}

export function createFileSystem() {
  class FileSystemFile extends Entry {
    get exists() {
      return fs.statSync(this.place, { throwIfNoEntry: false })?.isFile() ?? false;
    }
    get size() {
      return this.exists ? fs.statSync(this.place).size : null;
    }
    get type() {
      return TYPES[path.extname(this.place)] ?? null;
    }
    write(content) {
      if (platform === 'android' && typeof content !== 'string') writeWhatFits(this.place, content);
      else writeFile(this.place, content);
    }
    bytes = nativeCall(() => new Uint8Array(fs.readFileSync(this.place)), run);
    base64 = nativeCall(() => fs.readFileSync(this.place, 'base64'), run);
    copy = nativeCall((to, options) => writeFile(vacant(to, options), fs.readFileSync(this.place)), run);
    move = nativeCall((to, options) => {
      if (this.uri.startsWith(PROVIDER)) throw new Error('Content provider file cannot be moved');
      fs.renameSync(this.place, vacant(to, options));
      this.uri = to.uri;
    }, run);
  }

  class FileSystemDirectory extends Entry {
    get exists() {
      return fs.statSync(this.place, { throwIfNoEntry: false })?.isDirectory() ?? false;
    }
    create({ intermediates = false, idempotent = false } = {}) {
      if (!this.exists) fs.mkdirSync(this.place, { recursive: intermediates });
      else if (!idempotent) throw new Error('Unable to create file or directory: it already exists');
    }
    listAsRecords() {
      return fs
        .readdirSync(this.place, { withFileTypes: true })
        .map((entry) => ({ isDirectory: entry.isDirectory(), uri: toUri(path.join(this.place, entry.name)) }));
    }
  }

  const run = currentRun();
  return {
    FileSystemFile,
    FileSystemDirectory,
    get documentDirectory() {
      return `${toUri(phone.documents())}/`;
    },
    get cacheDirectory() {
      return `${toUri(phone.cache())}/`;
    },
    get availableDiskSpace() {
      return phone.disk.full ? 0 : phone.disk.freeBytes;
    },
  };
}
