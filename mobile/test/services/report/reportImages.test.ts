import sharp from 'sharp';

import { jpeg } from '../../../../server/test/fixtures';
import { embedPhotos } from '../../../services/report/reportImages';
import { TestDisk } from '../support/storage';

/** Photos of noise, the hardest to shrink, on a device that really resizes. */
async function withPhotos(count: number) {
  const disk = new TestDisk();
  const content = await jpeg(600);
  const photos = Array.from({ length: count }, (_, index) => ({ id: `${index}`, thumbnailUri: `${index}.jpg` }));
  for (const { thumbnailUri } of photos) await disk.files.write(thumbnailUri, content);
  const resize = jest.fn(async (uri, [{ longEdge, quality }]) => {
    const image = sharp(disk.documents.get(uri.replace('documents:', ''))).resize(longEdge, longEdge);
    return [disk.addTemporary(await image.jpeg({ quality: quality * 100 }).toBuffer())];
  });
  const parts = { device: { files: disk.files, images: { resize }, newId: () => 'copy' }, store: { account: 1 } };
  const embed = async (options) => [...(await embedPhotos(parts, photos, options)).values()];
  return { disk, resize, embed, base64: content.toString('base64') };
}

const lengthOf = (images) => images.reduce((sum, { base64 = '' }) => sum + base64.length, 0);

test('photos that fit the budget go in as they are', async () => {
  const { embed, base64 } = await withPhotos(3);
  expect(await embed({ budget: 3 * base64.length })).toEqual([{ base64 }, { base64 }, { base64 }]);
});

test('photos over the budget all go in smaller, and leave no file behind', async () => {
  const { embed, base64, disk } = await withPhotos(20);
  const budget = 3 * base64.length;
  const images = await embed({ budget });
  expect(lengthOf(images)).toBeLessThanOrEqual(budget);
  expect(images).toHaveLength(20);
  for (const image of images) {
    expect((await sharp(Buffer.from(image.base64, 'base64')).metadata()).width).toBeGreaterThan(200);
  }
  expect([disk.documents.size, disk.cache.size]).toEqual([20, 0]);
});

test('photos that can’t fit even at their smallest are marked as left out', async () => {
  const { embed } = await withPhotos(20);
  const images = await embed({ budget: 30_000 });
  expect(lengthOf(images)).toBeLessThanOrEqual(30_000);
  expect(images[0]).toHaveProperty('base64');
  expect(images[19]).toEqual({ absent: 'leftOut' });
});

test('a full disk costs the photos that don’t fit unshrunk, and not the report', async () => {
  const { embed, base64, disk } = await withPhotos(3);
  disk.full = true;
  expect(await embed({ budget: 2 * base64.length })).toEqual([{ base64 }, { base64 }, { absent: 'leftOut' }]);
});

test('stops shrinking once the auditor has left the preview', async () => {
  const { embed, resize } = await withPhotos(20);
  const visit = new AbortController();
  const embedding = embed({ budget: 30_000, signal: visit.signal });
  visit.abort();
  await embedding;
  expect(resize).toHaveBeenCalledTimes(1);
});
