import sharp from 'sharp';

import { PICTURE_SIDES, type PictureSize } from '@almirah/core/schemas';

import { ImagingError } from './error';
import { ALPHA, shrunk } from './raster/bitmap';
import {
  type Format,
  formatOf,
  PICTURE_SIZES,
  type Renditions,
} from './renditions';

const MAX_MEGAPIXELS = 50;
/** An interlaced PNG is held whole. This is the largest at 8 bits, with no alpha. */
const MAX_INTERLACED_BYTES = MAX_MEGAPIXELS * 3e6;
const QUALITY = 80;

const FORMATS: string[] = ['jpeg', 'png', 'webp'] satisfies Format[];

function unsupported(what: string): ImagingError {
  const message = `${what}. Use a JPEG, PNG or WebP picture.`;
  return new ImagingError('unsupported_picture', message);
}

/** The bytes of its pixels. Reads only the header, so that a refusal is quick. */
async function decodedSize(bytes: Uint8Array): Promise<number> {
  if (bytes.length === 0) throw unsupported('This file is empty');
  const { format, width, height, channels, depth, isProgressive } = await sharp(
    bytes,
    {
      limitInputPixels: false,
    },
  )
    .metadata()
    .catch(() => {
      throw unsupported('This file is not a picture, or it is damaged');
    });

  if (!FORMATS.includes(format)) {
    const name = format === 'heif' ? 'HEIC or AVIF' : format.toUpperCase();
    throw unsupported(`This file is ${name}`);
  }
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    const message = `This picture is larger than ${MAX_MEGAPIXELS} megapixels`;
    throw new ImagingError('too_large', message);
  }
  const size = width * height * channels * (depth === 'uchar' ? 1 : 2);
  if (format === 'png' && isProgressive && size > MAX_INTERLACED_BYTES) {
    const message =
      'This interlaced PNG is too large. Save it without interlacing, or as a JPEG.';
    throw new ImagingError('too_large', message);
  }
  return size;
}

function hasTransparency(pixels: Buffer): boolean {
  for (let alpha = ALPHA; alpha < pixels.length; alpha += 4) {
    if (pixels[alpha] !== 255) return true;
  }
  return false;
}

/**
 * Every size of a picture, upright. They are encoded from its bare pixels, so
 * nothing else in the file, such as where it was taken, is kept. Null if those
 * pixels would take more than `mostBytes`.
 */
export async function render({
  bytes,
  mostBytes = Infinity,
}: {
  bytes: Uint8Array;
  mostBytes?: number;
}): Promise<Renditions | null> {
  if ((await decodedSize(bytes)) > mostBytes) return null;
  // Some phones' JPEGs draw harmless warnings, which by default would fail.
  const upright = sharp(bytes, { failOn: 'error', autoOrient: true });
  const { data, info } = await shrunk(upright, PICTURE_SIDES.full)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      const message = 'This picture is damaged or cut short';
      throw new ImagingError('broken_picture', message);
    });

  const { width, height, channels } = info;
  const transparent = channels === 4 && hasTransparency(data);
  const encode = async (size: PictureSize): Promise<[PictureSize, Buffer]> => {
    const format = formatOf(transparent, size);
    const pixels = sharp(data, { raw: { width, height, channels } });
    const options = format === 'png' ? {} : { quality: QUALITY };
    const sized = shrunk(pixels, PICTURE_SIDES[size]);
    return [size, await sized.toFormat(format, options).toBuffer()];
  };
  const files = await Promise.all(PICTURE_SIZES.map(encode));
  return { width, height, transparent, files };
}
