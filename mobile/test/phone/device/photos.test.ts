import { existsSync } from 'node:fs';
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
  test.each([
    [34, 2],
    [30, platform === 'android' ? 3 : 2],
  ])(
    'on system version %i, a surplus is either refused by the picker or left for the caller to count',
    async (version, count) => {
      jest.spyOn(jest.requireActual('react-native').Platform, 'Version', 'get').mockReturnValue(version);
      phone.library.selection = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => addToLibrary(name, name));
      expect(await load('photoLibrary').pickPhotos(2)).toHaveLength(count);
    },
  );

  test('a pick of unknown type is taken in, and stays in the library', async () => {
    const scan = addToLibrary('scan', 'evidence');
    const [uri] = await pick(scan);
    expect(await (await openDevice()).files.adopt(uri, 'originals/1')).toMatchObject({ bytes: 8 });
    expect(existsSync(scan)).toBe(true);
  });

  test('a selection that can’t be read says what it may need', async () => {
    await expect(pick('only-in-the-cloud.jpg')).rejects.toThrow('need a connection');
  });

  test('a picker that never answered is not mistaken for a cancelled one', async () => {
    phone.library.selection = new Promise(() => {});
    void load('photoLibrary').pickPhotos(1);
    const outcome = await pick(addToLibrary('a.jpg', 'a')).catch(({ message }) => message);
    expect(outcome).toEqual(platform === 'android' ? expect.stringMatching('still busy') : [expect.any(String)]);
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
