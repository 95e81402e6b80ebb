import type { Workspace } from '../account/workspace';
import { photoFolder } from '../photos/photoFiles';
import type { LocalPhoto } from '../store/photos';

/** A JPEG in base64, or why the report has none. */
export type ReportImage = { base64: string } | { absent: 'missing' | 'leftOut' };

/** In base64 characters. The whole document crosses to the system's web view as one string. */
const IMAGE_BUDGET = 12_000_000;

const THUMBNAIL_EDGE = 600;
/** Anything smaller would show nothing worth printing. */
const SMALLEST_EDGE = 160;
const SHRUNK_QUALITY = 0.5;

type Parts = Pick<Workspace, 'device' | 'store'>;

/** A JPEG's size follows its area, so its edge goes by the square root of `fraction`. */
async function shrink({ device, store }: Parts, photo: LocalPhoto, fraction: number): Promise<string | null> {
  const { files, images } = device;
  const source = await files.uri(photo.thumbnailUri);
  if (!source) return null;
  const longEdge = Math.max(SMALLEST_EDGE, Math.floor(THUMBNAIL_EDGE * Math.sqrt(fraction)));
  const [copy] = await images.resize(source, [{ longEdge, quality: SHRUNK_QUALITY }]);
  if (!copy) return null;
  // Among the photos, where the next launch sweeps it up if the app ends now.
  const { path } = await files.adopt(copy, `${photoFolder(store)}/${device.newId()}.jpg`);
  return files.readBase64(path).finally(() => files.remove(path));
}

/** By photo id. Each photo may take an equal share of what those before it have left of the budget. */
export async function embedPhotos(
  parts: Parts,
  photos: LocalPhoto[],
  { budget = IMAGE_BUDGET, signal }: { budget?: number; signal?: AbortSignal } = {},
): Promise<Map<string, ReportImage>> {
  const embedded = new Map<string, ReportImage>();
  let remaining = budget;
  for (const photo of photos) {
    if (signal?.aborted) break;
    const share = remaining / (photos.length - embedded.size);
    let base64 = await parts.device.files.readBase64(photo.thumbnailUri);
    if (base64 && base64.length > share) {
      // A full disk can't take the smaller copy, and should cost some photos at most, not the report.
      base64 = (await shrink(parts, photo, share / base64.length).catch(() => null)) ?? base64;
    }
    if (!base64) embedded.set(photo.id, { absent: 'missing' });
    else if (base64.length > remaining) embedded.set(photo.id, { absent: 'leftOut' });
    else {
      embedded.set(photo.id, { base64 });
      remaining -= base64.length;
    }
  }
  return embedded;
}
