import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { asUpload, PhotoSheet } from './pages/photoSheet';
import { ReviewPage } from './pages/review';
import { storedPhotoFiles } from './storedPhotos';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { organisationWith, template, yesNo } from './support/organisation';
import { describeImage, ORIENTATIONS, orientedPhoto, UPRIGHT } from './testImages';

test.use({ permissions: ['camera'] });

test.beforeEach(async ({ start, tabs }) => {
  await start(organisationWith(template([yesNo('exits')])));
  await tabs.openAudit();
  await tabs.button('Photo').click();
});

const fullSized = async (page: Page) => (await storedPhotoFiles(page)).filter((file) => !file.path.includes('.small'));
const imageBytes = async (image) =>
  Buffer.from(
    await image.evaluate(async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()).toBase64()),
    'base64',
  );

test('each of the eight orientations is upright in the thumbnail, the PDF and the upload', async ({ page, tabs }) => {
  const sheet = new PhotoSheet(page);
  await sheet.addFromLibrary(await Promise.all(ORIENTATIONS.map(async (each) => asUpload(await orientedPhoto(each)))));
  const upright = (width: number, height: number) =>
    ORIENTATIONS.map(() => ({ format: 'jpeg', width, height, hasExif: false, quarters: UPRIGHT }));
  await expect(sheet.thumbnails.locator('img')).toHaveCount(8);
  const thumbnails = await Promise.all((await sheet.thumbnails.locator('img').all()).map(imageBytes));
  expect(await Promise.all(thumbnails.map(describeImage))).toEqual(upright(600, 400));

  await sheet.close();
  await tabs.button('Complete').click();
  const review = new ReviewPage(page);
  const preview = await review.previewPdf();
  const embedded = [...(await preview.html()).matchAll(/data:image\/jpeg;base64,([^"]+)/g)];
  expect(await Promise.all(embedded.map(([, data]) => describeImage(Buffer.from(data, 'base64'))))).toEqual(
    upright(600, 400),
  );
  await preview.back();

  // Chromium doesn't show a test the files in a request, so they are read as the page sends them.
  await page.evaluate(() => {
    const send = window.fetch;
    window.uploads = [];
    window.fetch = (url, init) => {
      if (init?.body instanceof FormData)
        window.uploads.push({ src: URL.createObjectURL([...init.body.values()].find((part) => part instanceof Blob)) });
      return send(url, init);
    };
  });
  await review.markReady();
  await review.button('Sync now').click();
  await expect(review.list.getByText('Synced', { exact: true }).first()).toBeVisible();
  const uploads = await (await page.evaluateHandle('uploads')).getProperties();
  const sent = await Promise.all([...uploads.values()].map(imageBytes));
  expect(await Promise.all(sent.map(describeImage))).toEqual(upright(2048, 1365));
});

test('shots and picks stop at 20, and one message says what was left out', async ({ page }) => {
  const sheet = new PhotoSheet(page);
  await sheet.takePhotos(2);
  const photo = asUpload(await orientedPhoto(1, 300, 200));
  await sheet.choose(Array(16).fill(photo));
  await expect(sheet.thumbnails).toHaveCount(18);
  await sheet.choose([asUpload(Buffer.from('Meeting notes'), 'notes.jpg'), ...Array(3).fill(photo)]);
  await expect(page.getByText(/^2 photos were left out\..* 1 file could not be read as an image/)).toBeVisible();
  await expect(sheet.thumbnails).toHaveCount(19);
  await sheet.takePhotos(1);
  await expect(sheet.dialog.getByRole('button', { name: 'Library' })).toBeDisabled();
  await expect(sheet.dialog.getByRole('button', { name: 'Camera', exact: true })).toBeDisabled();
  await sheet.delete(1);
  await expect(sheet.dialog.getByRole('button', { name: 'Library' })).toBeEnabled();
  await expect.poll(async () => (await storedPhotoFiles(page)).length).toBe(38);
});

test('the camera shoots at full size, suits every layout, and is switched off on closing', async ({ page }) => {
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    window.streams = [];
    mediaDevices.getUserMedia = async (wishes) => (window.streams[window.streams.length] = await open(wishes));
  });
  const sheet = new PhotoSheet(page);
  await sheet.takePhotos(1);
  expect(await describeImage((await fullSized(page))[0].content)).toMatchObject({ width: 2048, height: 1536 });

  await sheet.dialog.getByRole('button', { name: 'Camera', exact: true }).click();
  await expect(sheet.camera.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await expectAccessible(page, 'camera');
  await page.keyboard.press('Escape');
  await expect.poll(() => page.evaluate(() => window.streams.some(({ active }) => active))).toBe(false);
});

test('a long caption wraps as one line of text, and the browser’s Back closes one layer at a time', async ({
  page,
  tabs,
}) => {
  const sheet = new PhotoSheet(page);
  await sheet.addFromLibrary(1);
  const caption = sheet.caption(1);
  const oneLine = (await caption.boundingBox()).height;
  await caption.fill('Pallets stacked against exit B,\nin front of the extinguisher and the alarm');
  await caption.press('Enter');
  await expect(caption).not.toBeFocused();
  await expect(caption).toHaveValue('Pallets stacked against exit B, in front of the extinguisher and the alarm');
  expect((await caption.boundingBox()).height).toBeGreaterThan(oneLine);

  await sheet.thumbnails.first().click();
  for (const layer of [sheet.viewer, sheet.dialog]) {
    await expect(layer).toBeVisible();
    await page.evaluate(() => history.back());
    await expect(layer).toBeHidden();
    await expect(page).toHaveURL(/Questionnaire/);
  }
  await expect(tabs.button('Complete')).toBeVisible();
  await page.goBack();
  await expect(tabs.button('New report')).toBeVisible();
});

test('a photo that meets the browser’s storage limit shows as Not saved until there is room', async ({
  page,
  context,
}) => {
  const sheet = new PhotoSheet(page);
  const browser = await context.newCDPSession(page);
  const { origin } = new URL(page.url());
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await sheet.choose([asUpload(await orientedPhoto(1))]);
  await expect(sheet.dialog.getByRole('img', { name: 'Photo not saved' })).toBeVisible();
  await expect(page.getByTestId('save-state')).toHaveText('Not saved');
  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await expect(sheet.thumbnails).toHaveCount(1);
  await expect(page.getByTestId('save-state')).toHaveText('Saved');
});

test('the viewer swipes, pinches, double-taps and has buttons for the same', async ({ page, context }) => {
  const sheet = new PhotoSheet(page);
  await sheet.addFromLibrary(2);
  await sheet.caption(2).fill('Cracked hinge');
  await sheet.thumbnails.first().click();
  const { viewer } = sheet;
  const width = () =>
    viewer
      .getByRole('img', { name: /^Full-size/ })
      .last()
      .boundingBox()
      .then((box) => Math.round(box.width));
  const touch = await context.newCDPSession(page);
  let timestamp = Date.now() / 1000;
  /** Each step holds the x of every finger. Events carry their own times, so a slow machine changes no gesture. */
  const gesture = async (...steps: number[][]) => {
    for (const [index, fingers] of [...steps, []].entries()) {
      const type = index === 0 ? 'touchStart' : fingers.length > 0 ? 'touchMove' : 'touchEnd';
      await touch.send('Input.dispatchTouchEvent', {
        type,
        timestamp: (timestamp += 0.02),
        touchPoints: fingers.map((x) => ({ x, y: 400 })),
      });
    }
  };

  await expect.poll(width).toBe(390);
  await gesture([300], [200], [100]);
  await expect(viewer.getByRole('heading')).toHaveText('Photo 2 of 2');
  await expect(viewer.getByText('Cracked hinge')).toBeVisible();
  await gesture([150, 250], [125, 275], [100, 300]);
  await expect.poll(width).toBe(780);
  await gesture([100], [200], [300]);
  await expect(viewer.getByRole('heading')).toHaveText('Photo 2 of 2');
  await gesture([200]);
  await gesture([200]);
  await expect.poll(width).toBe(390);
  await viewer.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(width).toBe(780);
  await viewer.getByRole('button', { name: 'Previous photo' }).click();
  await expect(viewer.getByRole('heading')).toHaveText('Photo 1 of 2');
  await expect(viewer.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
});

test('the sample photos come out upright, within 2,048 px and without GPS tags', async ({ page }) => {
  test.skip(!process.env.SAMPLES_DIR, 'SAMPLES_DIR is not set.');
  const folder = path.join(process.env.SAMPLES_DIR, 'photos');
  const samples = readdirSync(folder)
    .filter((name) => name.endsWith('.jpg'))
    .map((name) => path.join(folder, name));
  const sheet = new PhotoSheet(page);
  const seen = new Set<string>();
  const sketch = (image) => image.resize(16, 16, { fit: 'fill' }).greyscale().raw().toBuffer();
  expect(samples.length).toBeGreaterThan(0);
  for (const sample of samples) {
    await sheet.addFromLibrary([sample]);
    await expect(page.getByTestId('save-state')).toHaveText('Saved');
    const stored = (await fullSized(page)).find((file) => !seen.has(file.path));
    seen.add(stored.path);
    const { autoOrient: original } = await sharp(sample).metadata();
    const { width, height, exif, xmp } = await sharp(stored.content).metadata();
    const scale = Math.min(1, 2048 / Math.max(original.width, original.height));
    expect({ sample, width, height, exif, xmp }).toEqual({
      sample,
      width: Math.round(original.width * scale),
      height: Math.round(original.height * scale),
    });
    const [expected, actual] = [await sketch(sharp(sample).autoOrient()), await sketch(sharp(stored.content))];
    const meanDifference = expected.reduce((sum, grey, at) => sum + Math.abs(grey - actual[at]), 0) / expected.length;
    expect(meanDifference, sample).toBeLessThan(4);
  }
});
