// Draws the app's icons and splash image. Run `node scripts/draw-icons.mjs` after changing it, and commit the images.
import path from 'node:path';

import sharp from 'sharp';

import { APP } from './processes.mjs';

const BLUE = '#00529B';

/** A clipboard on a 100-unit square. The tick and the clip's outline are holes, so one colour is enough. */
const MARK = `
  <mask id="holes">
    <rect x="-50" y="-50" width="200" height="200" fill="white"/>
    <rect x="26" y="-6" width="48" height="31" rx="10"/>
    <path d="M31 60 L45 74 L70 45" fill="none" stroke="black" stroke-width="10" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <rect x="11" y="10" width="78" height="90" rx="13" fill="white" mask="url(#holes)"/>
  <rect x="31" y="0" width="38" height="20" rx="6" fill="white"/>`;

/** `share` is the mark's height as a part of the image's. Launchers crop to shapes that keep about the middle 60%. */
const IMAGES = [
  { file: 'assets/icon.png', pixels: 1024, share: 0.6, ground: 'square' },
  { file: 'assets/adaptive-icon.png', pixels: 1024, share: 0.42 },
  { file: 'assets/splash-icon.png', pixels: 1024, share: 0.56 },
  { file: 'assets/favicon.png', pixels: 96, share: 0.72, ground: 'rounded' },
  { file: 'public/icon-192.png', pixels: 192, share: 0.56, ground: 'square' },
  { file: 'public/icon-512.png', pixels: 512, share: 0.56, ground: 'square' },
];

for (const { file, pixels, share, ground } of IMAGES) {
  const margin = (100 - share * 100) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="${BLUE}"/>` : ''}
    <g transform="translate(${margin} ${margin}) scale(${share})">${MARK}</g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (ground === 'square' ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(path.join(APP, file));
}
