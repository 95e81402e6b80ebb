import sharp from 'sharp';

export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

export const plainImage = (width: number, height: number, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });

/** A landscape JPEG with GPS tags that, when shown upright, is white with a red top-left quarter. */
export async function orientedPhoto(orientation: number, width = 2400, height = 1600) {
  const sideways = orientation >= 5;
  const [across, down] = sideways ? [height, width] : [width, height];
  // Where each orientation stores the corner that is shown at the top left.
  const gravity = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
  ];
  const corner = await plainImage(across / 2, down / 2, 'red')
    .png()
    .toBuffer();
  return plainImage(across, down)
    .composite([{ input: corner, gravity: gravity[orientation - 1] }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export const UPRIGHT = ['red', 'white', 'white', 'white'];

/** An image's stored pixels: its size, whether it has EXIF, and the colour of each quarter in reading order. */
export async function describeImage(image: Buffer | string) {
  const { format, width, height, exif } = await sharp(image).metadata();
  const pixels = await sharp(image).resize(2, 2, { fit: 'fill', kernel: 'nearest' }).removeAlpha().raw().toBuffer();
  const quarters = [0, 3, 6, 9].map((at) => (pixels[at] < 128 ? 'dark' : pixels[at + 1] < 128 ? 'red' : 'white'));
  return { format, width, height, hasExif: Boolean(exif), quarters };
}
