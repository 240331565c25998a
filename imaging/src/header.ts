// What a picture's header tells, so that a refusal is quick.

import sharp, { type Metadata } from 'sharp';

import { ImagingError } from './error';
import type { Format } from './renditions';

const MAX_MEGAPIXELS = 50;
/** As much as a JPEG can have. */
const MAX_SIDE = 65_535;
/** An interlaced PNG is held whole. This is the largest at 8 bits, with no alpha. */
const MAX_INTERLACED_BYTES = MAX_MEGAPIXELS * 3e6;
/** Of a PNG, libvips holds so many rows to scale it, and some for a flat one too. */
const ROWS_HELD = { most: 2300, margin: 400 };

const FORMATS: string[] = ['jpeg', 'png', 'webp'] satisfies Format[];

function unsupported(what: string): ImagingError {
  const message = `${what}. Use a JPEG, PNG or WebP picture.`;
  return new ImagingError('unsupported_picture', message);
}

function rowBytes({ width, channels, depth }: Metadata): number {
  return width * channels * (depth === 'uchar' ? 1 : 2);
}

function whyTooLarge(header: Metadata): string | undefined {
  const { format, width, height, isProgressive } = header;
  if (width * height > MAX_MEGAPIXELS * 1e6)
    return `This picture is larger than ${MAX_MEGAPIXELS} megapixels`;
  if (Math.max(width, height) > MAX_SIDE)
    return `This picture is longer than ${MAX_SIDE} pixels`;
  const isInterlaced = format === 'png' && isProgressive;
  if (isInterlaced && rowBytes(header) * height > MAX_INTERLACED_BYTES)
    return 'This interlaced PNG is too large. Save it without interlacing, or as a JPEG.';
}

function bytesToDecode(header: Metadata): number {
  const { format, width, height, isProgressive } = header;
  // The header does not say whether it is lossless, and so held whole.
  if (format === 'webp') return width * height * 4;
  const whole = isProgressive ? rowBytes(header) * height : 0;
  // A JPEG is scaled as it is read. Its coefficients take two bytes each.
  if (format === 'jpeg') return 2 * whole;
  const rows = Math.min(ROWS_HELD.most, height + ROWS_HELD.margin);
  return whole + rowBytes(header) * rows;
}

/** The memory that decoding takes, on one thread. It refuses what is not to be decoded. */
export async function megabytesToDecode(bytes: Uint8Array): Promise<number> {
  if (bytes.length === 0) throw unsupported('This file is empty');
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw unsupported('This file is not a picture, or it is damaged');
    });

  const { format } = header;
  if (!FORMATS.includes(format)) {
    const name = format === 'heif' ? 'HEIC or AVIF' : format.toUpperCase();
    throw unsupported(`This file is ${name}`);
  }
  const refusal = whyTooLarge(header);
  if (refusal) throw new ImagingError('too_large', refusal);
  return (bytes.length + bytesToDecode(header)) / 2 ** 20;
}
