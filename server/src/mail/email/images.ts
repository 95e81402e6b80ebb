import sharp, { type Sharp } from 'sharp';

import type { MailAttachment } from '../transport';
import type { Assignment, ImageSource } from './assignment';

const PHOTOS_SHOWN = 3;
const PHOTO_LONG_EDGE = 960;
/** Twice the size at which it is shown, for dense screens. */
const LOGO_BOX = { width: 400, height: 88 };

export interface InlineImage {
  attachment: MailAttachment;
  width: number;
  height: number;
}

export interface AssignmentImages {
  logo: InlineImage | null;
  photos: (InlineImage & { caption: string })[];
  /** Past the limit, or unreadable. */
  photosLeftOut: number;
}

async function inline(name: string, source: ImageSource, reduce: (image: Sharp) => Sharp): Promise<InlineImage | null> {
  try {
    const { data, info } = await reduce(sharp(await source()).autoOrient()).toBuffer({ resolveWithObject: true });
    const filename = `${name}.${info.format === 'jpeg' ? 'jpg' : info.format}`;
    const attachment = { filename, contentType: `image/${info.format}`, content: data, cid: `${name}@site-audit` };
    return { attachment, width: info.width, height: info.height };
  } catch {
    // The assignee needs the action more than its picture, and the e-mail counts the photos that it lacks.
    return null;
  }
}

const reducePhoto = (image: Sharp) =>
  image.resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 70 });

/** On white, because some mail apps darken the page behind a transparent logo. */
const reduceLogo = (image: Sharp) =>
  image
    .resize({ ...LOGO_BOX, fit: 'inside' })
    .flatten({ background: '#ffffff' })
    .png();

export async function prepareImages({ organisation, photos: taken }: Assignment): Promise<AssignmentImages> {
  const photos: AssignmentImages['photos'] = [];
  for (const { caption, source } of taken) {
    if (photos.length === PHOTOS_SHOWN) break;
    const photo = await inline(`photo-${photos.length + 1}`, source, reducePhoto);
    if (photo) photos.push({ ...photo, caption });
  }
  const logo = organisation.logo && (await inline('logo', organisation.logo, reduceLogo));
  return { logo, photos, photosLeftOut: taken.length - photos.length };
}
