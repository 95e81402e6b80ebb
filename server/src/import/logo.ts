import path from 'node:path';

import sharp from 'sharp';

import { messageOf } from '../errors';
import type { Problems } from './problems';

const LOGO_LONG_EDGE = 600;

/** Small, because every PDF carries it, and a PNG, because a logo is often transparent. */
export async function readLogoFile(name: string, folder: string, problems: Problems): Promise<Buffer | undefined> {
  const file = path.resolve(folder, name);
  try {
    return await sharp(file)
      .autoOrient()
      .resize(LOGO_LONG_EDGE, LOGO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer();
  } catch (error) {
    problems.add(`organisation.logo: ${name} can’t be read as an image (${messageOf(error)}).`);
    return undefined;
  }
}
