import sharp, {
  type JpegOptions,
  type PngOptions,
  type Sharp,
  type WebpOptions,
} from 'sharp';

import { PICTURE_SIDES, type PictureSize } from '@almirah/core/schemas';

import { ImagingError } from './error';
import { megabytesToDecode } from './header';
import { ALPHA, shrunk } from './raster/bitmap';
import { formatOf } from './renditions';
import { bytesOf } from './source';
import type { Renditions, Source } from './types';

type Encodings = { jpeg: JpegOptions; webp: WebpOptions; png: PngOptions };

const COMPACT: Encodings = {
  jpeg: { quality: 80 },
  // A third quicker than the usual effort, for a twentieth more bytes.
  webp: { quality: 80, effort: 2 },
  png: {},
};
/** Twice as quick, for up to a third more bytes: for drafts, of which few are kept. */
export const QUICK: Encodings = {
  jpeg: { ...COMPACT.jpeg, optimiseCoding: false },
  webp: { ...COMPACT.webp, effort: 0 },
  png: { compressionLevel: 3 },
};

function hasTransparency(pixels: Buffer): boolean {
  for (let alpha = ALPHA; alpha < pixels.length; alpha += 4) {
    if (pixels[alpha] !== 255) return true;
  }
  return false;
}

/** Every size that is stored. */
export async function encodeSizes(
  image: Sharp,
  encodings = COMPACT,
): Promise<Renditions> {
  const { data, info } = await shrunk(image, PICTURE_SIDES.full)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      const message = 'This picture is damaged or cut short';
      throw new ImagingError('broken_picture', message);
    });

  const { width, height, channels } = info;
  const transparent = channels === 4 && hasTransparency(data);
  function encode(size: PictureSize): Promise<Buffer> {
    const format = formatOf(transparent, size);
    const pixels = sharp(data, { raw: { width, height, channels } });
    const sized = shrunk(pixels, PICTURE_SIDES[size]);
    return sized.toFormat(format, encodings[format]).toBuffer();
  }
  const [bytes, tile, thumb] = await Promise.all([
    encode('full'),
    encode('tile'),
    encode('thumb'),
  ]);
  return { bytes, width, height, transparent, tile, thumb };
}

/**
 * Every size of a picture, upright. They are encoded from its bare pixels, so
 * nothing else in the file, such as where it was taken, is kept. If that would
 * take more than `mostMegabytes`, it only says how many.
 */
export async function render({
  picture,
  mostMegabytes = Infinity,
}: {
  picture: Source;
  mostMegabytes?: number;
}): Promise<Renditions | number> {
  const bytes = await bytesOf(picture);
  const megabytes = await megabytesToDecode(bytes);
  if (megabytes > mostMegabytes) return megabytes;
  // Some phones' JPEGs draw harmless warnings, which by default would fail.
  return encodeSizes(sharp(bytes, { failOn: 'error', autoOrient: true }));
}
