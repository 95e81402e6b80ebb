import { fileURLToPath } from 'node:url';

import { describeImage, ORIENTATIONS, orientedPhoto, plainImage, UPRIGHT } from '../../../../e2e/testImages';
import { phone, platform } from '../phone';
import { addToLibrary, load, openDevice, pick } from './freshApp';

const SIZES = [
  { longEdge: 2048, quality: 0.7 },
  { longEdge: 300, quality: 0.6 },
];

async function resize(content, name = 'photo.jpg') {
  const [source] = await pick(addToLibrary(name, content));
  const uris = await (await openDevice()).images.resize(source, SIZES);
  return Promise.all(uris.map((uri) => describeImage(fileURLToPath(uri))));
}

describe('resizing', () => {
  test.each(ORIENTATIONS)('orientation %i comes out upright at each size, without EXIF', async (orientation) => {
    expect(await resize(await orientedPhoto(orientation))).toEqual([
      { format: 'jpeg', width: 2048, height: 1365, hasExif: false, quarters: UPRIGHT },
      { format: 'jpeg', width: 300, height: 200, hasExif: false, quarters: UPRIGHT },
    ]);
  });

  test('a small portrait PNG becomes a JPEG and is not enlarged', async () => {
    expect(await resize(await plainImage(400, 600).png().toBuffer(), 'scan.png')).toMatchObject([
      { format: 'jpeg', width: 400, height: 600 },
      { format: 'jpeg', width: 200, height: 300 },
    ]);
  });

  test('photos are decoded one at a time and released, and a file that is no image spoils no other', async () => {
    const { images } = await openDevice();
    const photo = addToLibrary('photo.jpg', await orientedPhoto(1));
    const sources = await pick(photo, addToLibrary('notes.jpg', 'not an image'), photo);
    const outcomes = await Promise.allSettled(sources.map((source) => images.resize(source, SIZES)));
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(phone.images).toMatchObject({ unreleased: 0, mostDecodingAtOnce: 1 });
  });

  test("the picker's copy is cleared away, and a stored photo is not", async () => {
    const { files, images } = await openDevice();
    const [source] = await pick(addToLibrary('photo.jpg', await orientedPhoto(1)));
    const [resized] = await images.resize(source, SIZES.slice(0, 1));
    await files.adopt(resized, 'photos/1.jpg');
    expect(phone.filesIn(phone.cache())).toEqual([]);
    await images.resize(await files.uri('photos/1.jpg'), SIZES);
    expect(await files.list('photos')).toHaveLength(1);
  });

  test('on a full disk the source is kept for another try', async () => {
    const { images } = await openDevice();
    const [source] = await pick(addToLibrary('photo.jpg', await orientedPhoto(1)));
    phone.disk.full = true;
    await expect(images.resize(source, SIZES)).rejects.toThrow('No space');
    phone.disk.full = false;
    expect(await images.resize(source, SIZES)).toHaveLength(2);
    expect(phone.images.unreleased).toBe(0);
  });
});

describe('the library', () => {
  test('a selection past the limit comes back whole, for the caller to count', async () => {
    phone.library.selection = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => addToLibrary(name, name));
    expect(await load('photoLibrary').pickPhotos(2)).toHaveLength(3);
    expect(phone.library.launches).toMatchObject([{ allowsMultipleSelection: true, selectionLimit: 2 }]);
  });

  test('cancelling gives nothing, and with no room left the picker stays shut', async () => {
    expect(await load('photoLibrary').pickPhotos(0)).toEqual([]);
    expect(phone.library.launches).toEqual([]);
    expect(await load('photoLibrary').pickPhotos(5)).toEqual([]);
  });

  test('Android hands over an interrupted selection once', async () => {
    const { takeInterruptedPick } = load('photoLibrary');
    phone.library.interrupted = [addToLibrary('a.jpg', 'a')];
    expect(await takeInterruptedPick()).toHaveLength(platform === 'android' ? 1 : 0);
    expect(await takeInterruptedPick()).toEqual([]);
    phone.library.interrupted = 'error';
    expect(await takeInterruptedPick()).toEqual([]);
  });
});

describe('the camera permission', () => {
  test('reading never prompts, and sees a change made in Settings', async () => {
    const { readCameraPermission } = load('cameraPermission');
    for (const permission of ['undetermined', 'denied', 'granted']) {
      phone.camera.permission = permission;
      expect(await readCameraPermission()).toBe(permission);
    }
    expect(phone.camera.prompts).toBe(0);
  });

  test('a refusal reads as denied, and only Android asks a second time', async () => {
    const { askCameraPermission, readCameraPermission } = load('cameraPermission');
    phone.camera.answer = 'denied';
    expect(await askCameraPermission()).toBe('denied');
    expect(await readCameraPermission()).toBe('denied');
    phone.camera.answer = 'granted';
    expect(await askCameraPermission()).toBe(platform === 'android' ? 'granted' : 'denied');
  });

  test('Android\'s lapsed "Only this time" is no refusal', async () => {
    const { askCameraPermission, readCameraPermission } = load('cameraPermission');
    await askCameraPermission();
    Object.assign(phone.camera, { permission: 'denied', canAskAgain: platform === 'android' });
    expect(await readCameraPermission()).toBe(platform === 'android' ? 'undetermined' : 'denied');
  });

  test('a full disk does not stop it being granted', async () => {
    phone.disk.full = true;
    expect(await load('cameraPermission').askCameraPermission()).toBe('granted');
  });
});
