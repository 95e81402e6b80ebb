import { rmSync } from 'node:fs';
import path from 'node:path';

import { question, template } from '../../../../e2e/support/organisation';
import { describeImage, orientedPhoto, UPRIGHT } from '../../../../e2e/testImages';
import { addToLibrary } from '../device/freshApp';
import { quit } from '../launch';
import { phone, platform } from '../phone';
import { app, button, fill, openAudit, press, relaunch, see, startAudit } from './auditor';

const card = async (id: string) => app.within(await app.screen.findByTestId(`question-${id}`));
const openSheet = async (id: string) =>
  app.user.press((await card(id)).getByRole('button', { name: /^Photo( · \d+)?$/ }));
const expectPhotos = async (id: string, count: number) =>
  (await card(id)).findByRole('button', { name: `Photo · ${count}` });
const photoFiles = () => phone.filesIn(phone.documents()).filter((file) => /photos\/[^.]+\.jpg$/.test(file));
const smallPhoto = async () => addToLibrary('photo.jpg', await orientedPhoto(6, 900, 600));

async function reopenApp() {
  await relaunch();
  await openAudit();
}

async function pick(files: string[]) {
  phone.library.selection = files;
  await press('Library');
}

async function shoot() {
  await app.waitFor(async () => expect(await button('Take photo')).toBeEnabled());
  await press('Take photo');
}

beforeEach(async () => {
  phone.camera.scene = await smallPhoto();
  await startAudit(template([question('4', 'text'), question('5', 'text')]));
});

test('three photos outlive an emptied cache and a moved document folder, and then sync', async () => {
  await openSheet('4');
  await pick([phone.camera.scene, addToLibrary('notes.jpg', 'no image'), phone.camera.scene, phone.camera.scene]);
  await see('1 file could not be read as an image and was not added.');
  await fill('Caption for photo 3', 'Cracked hinge');
  await button('View photo 3: Cracked hinge');

  phone.purgeCache();
  await quit();
  phone.moveContainer();
  await reopenApp();
  await expectPhotos('4', 3);
  await app.waitFor(() => {
    const shown = app.screen.UNSAFE_getAllByType(jest.requireActual('expo-image').Image);
    expect(shown.map(({ props }) => props.source.uri)).toEqual(
      Array(3).fill(expect.stringContaining('container-updated')),
    );
  });
  expect(app.screen.queryByText('Missing')).toBeNull();
  for (const file of photoFiles()) {
    expect(await describeImage(path.join(phone.documents(), file))).toMatchObject({
      hasExif: false,
      quarters: UPRIGHT,
    });
  }

  await press('Complete');
  await press('Mark ready');
  await press('Sync now');
  await app.screen.findAllByText('Synced');
  expect(phone.network.requests.filter(({ url }) => url.endsWith('/photos'))).toHaveLength(3);
});

test('the camera stays open with its torch, and a shot under way as it closes lands on its own question', async () => {
  await openSheet('4');
  await press('Camera');
  await shoot();
  await app.screen.findByRole('heading', { name: '1 of 20' });
  await press('Turn torch on');
  await app.waitFor(() => expect(app.screen.getByTestId('camera-preview').props.enableTorch).toBe(true));

  const [shutter, done] = [await button('Take photo'), await button('Done')];
  app.fireEvent.press(shutter);
  app.fireEvent.press(done);
  await press('Close');
  await openSheet('5');
  await app.waitFor(() => expect(photoFiles()).toHaveLength(2));
  expect(await see('0 of 20')).toBeOnTheScreen();
  await press('Close');
  await expectPhotos('4', 2);
});

test('the preview has the shape of a photo, and a shot that finds the disk full is reported', async () => {
  await openSheet('4');
  await press('Camera');
  const layout = { x: 0, y: 0, width: 390, height: 640 };
  app.fireEvent(await app.screen.findByTestId('viewfinder'), 'layout', { nativeEvent: { layout } });
  expect(app.screen.getByTestId('camera-preview')).toHaveStyle({ width: 390, height: 520 });

  phone.disk.full = true;
  await shoot();
  await see(/The photo was not taken/);
  await (platform === 'android' ? app.pressBack() : press('Close camera'));
  await button('Library');
  await see('0 of 20');
});

test('a denied camera is explained, leaves the library working, and recovers on return from Settings', async () => {
  phone.camera.permission = 'denied';
  await openSheet('4');
  await see('Camera access is off');
  await pick([phone.camera.scene]);
  await button('Delete photo 1');

  await press('Open Settings');
  await app.waitFor(() => expect(phone.settingsOpened).toBe(1));
  phone.setAppState('background');
  phone.camera.permission = 'granted';
  phone.setAppState('active');
  await app.waitFor(() => expect(app.screen.queryByText('Camera access is off')).toBeNull());

  phone.camera.mountError = 'The camera is in use.';
  await press('Camera');
  await see(/The camera didn’t start/);
  expect(await button('Take photo')).toBeDisabled();
});

test('when the system ends the app under the picker, answers survive and Android’s pick reaches its question', async () => {
  app.fireEvent.changeText((await card('4')).getByLabelText('Question 4'), 'Pallets');
  await openSheet('5');
  phone.library.selection = new Promise(() => undefined);
  await press('Library');
  await app.waitFor(() => expect(phone.library.launches).toHaveLength(1));

  phone.library.interrupted = [phone.camera.scene];
  await reopenApp();
  expect((await card('4')).getByLabelText('Question 4')).toHaveDisplayValue('Pallets');
  await (await card('5')).findByRole('button', { name: platform === 'android' ? 'Photo · 1' : 'Photo' });
  expect((await card('4')).getByRole('button', { name: 'Photo' })).toBeOnTheScreen();
});

test('low storage is warned of before a capture and at launch, and a missing file is named', async () => {
  phone.disk.freeBytes = 199 * 1024 * 1024;
  await openSheet('4');
  await see(/Storage is low: 199 MB free/);
  await pick([phone.camera.scene]);
  await button('Delete photo 1');

  rmSync(path.join(phone.documents(), photoFiles()[0]));
  await relaunch();
  await see(/Storage is low: 199 MB free/);
  await openAudit();
  await press('View photo 1, file missing');
  await see(/file is missing from this device/);
  await press('Delete photo 1');
  await press('Delete photo');
  await see('0 of 20');
});

test('photos that meet a full disk show as Not saved, and can be discarded or saved later', async () => {
  await openSheet('4');
  // The disk fills as the first photo starts to decode.
  Object.defineProperty(phone.images, 'mostDecodingAtOnce', {
    set: jest.fn().mockImplementationOnce(() => (phone.disk.full = true)),
  });
  await pick([phone.camera.scene, phone.camera.scene]);
  await press('Discard photo 2');
  await press('Discard photo');
  await see('1 of 20');
  expect(app.screen.queryByText(/could not be read/)).toBeNull();

  const tryAgain = await button('Try again');
  phone.disk.full = false;
  await app.user.press(tryAgain);
  await button('Delete photo 1');
  expect(photoFiles()).toHaveLength(1);
});
