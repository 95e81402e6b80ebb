import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { killApp } from '../fakes/appProcess';
import { phone } from '../phone';

beforeEach(killApp);

/** A device module as the running app has it. */
export const load = (name: string) => jest.requireActual(`@/services/device/${name}`);

export const openDevice = () => load('index').openDevice();

export function reopenDevice() {
  killApp();
  return openDevice();
}

/** Puts a file in the phone's photo library, outside the app's container. */
export function addToLibrary(name: string, content) {
  const file = path.join(phone.root, name);
  writeFileSync(file, content);
  return file;
}

export async function pick(...files: string[]) {
  phone.library.selection = files;
  return load('photoLibrary').pickPhotos(20);
}
