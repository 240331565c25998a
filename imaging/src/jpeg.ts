// Pictures as outside models take them: opaque, and as JPEG.

import sharp from 'sharp';

import { padded, shrunk } from './raster/bitmap';
import { bytesOf } from './source';
import type { JpegWanted } from './types';

/** A model that redraws a picture would copy its artefacts. */
const FINE = { quality: 90 };

/** As it is, or scaled down to a side for a model that only looks at it. */
export async function toJpeg(input: JpegWanted): Promise<Buffer> {
  const picture = await bytesOf(input.picture);
  if ('margin' in input) return centred(picture, input);
  const { side } = input;
  const opaque = sharp(picture).flatten({ background: 'white' });
  return side
    ? shrunk(opaque, side).jpeg().toBuffer()
    : opaque.jpeg(FINE).toBuffer();
}

/** A cut-out in the middle of a plain square. */
function centred(
  cutout: Uint8Array,
  square: { side: number; margin: number; background: string },
): Promise<Buffer> {
  const { side, margin, background } = square;
  const inner = side - 2 * margin;
  const fitted = sharp(cutout)
    .flatten({ background })
    .resize(inner, inner, { fit: 'contain', background });
  return padded(fitted, margin, background).jpeg(FINE).toBuffer();
}
