// Pictures as outside models take them: opaque, and as JPEG.

import sharp from 'sharp';

import { padded, shrunk } from './raster/bitmap';

/** A model that redraws a picture would copy its artefacts. */
const FINE = { quality: 90 };

/** As it is, or scaled down to a side for a model that only looks at it. */
export function toJpeg(picture: Uint8Array, side?: number): Promise<Buffer> {
  const opaque = sharp(picture).flatten({ background: 'white' });
  return side
    ? shrunk(opaque, side).jpeg().toBuffer()
    : opaque.jpeg(FINE).toBuffer();
}

/** A cut-out in the middle of a plain square. */
export function centredJpeg(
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
