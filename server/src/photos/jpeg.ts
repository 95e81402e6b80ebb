import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MOST_PIXELS = 64_000_000;

/** Decodes every row, at the smallest scale. The signature keeps uploads away from sharp's other decoders. */
export async function isWholeJpeg(bytes: Buffer): Promise<boolean> {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return false;
  return sharp(bytes, { failOn: 'warning', limitInputPixels: MOST_PIXELS })
    .resize(8, 8, { fit: 'fill' })
    .raw()
    .toBuffer()
    .then(
      () => true,
      () => false,
    );
}
