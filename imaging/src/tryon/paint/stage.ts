import { once } from 'es-toolkit/function';
import sharp from 'sharp';

import { TRY_ON_BACKDROP } from '@almirah/core/wardrobe/fitting';

import type { Point } from '../../maths/points';
import { ALPHA } from '../../raster/bitmap';
import type { Picture } from '../../types';

export const PICTURE = { width: 900, height: 1350 };
export const PIXELS_PER_CM = 6.7;
/** Pixels above the head, which leave room for a hat. */
const HEADROOM = 86;

/** From centimetres, measured from the crown of the head, to pixels. */
export function onStage([x, y]: Point): Point {
  return [PICTURE.width / 2 + x * PIXELS_PER_CM, HEADROOM + y * PIXELS_PER_CM];
}

/** An alcove darker than the page, so that white clothes keep their edge. */
const BACKDROP = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE.width}" height="${PICTURE.height}">
  <linearGradient id="alcove" x2="0" y2="1">
    <stop stop-color="#e8dfd1"/><stop offset=".86" stop-color="#e9e1d4"/><stop offset="1" stop-color="${TRY_ON_BACKDROP}"/>
  </linearGradient>
  <radialGradient id="shadow">
    <stop stop-color="#5a4632" stop-opacity=".34"/><stop offset="1" stop-color="#5a4632" stop-opacity="0"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="${TRY_ON_BACKDROP}"/>
  <path d="M170 1330V310a280 280 0 0 1 560 0V1330Z" fill="url(#alcove)"/>
  <ellipse cx="440" cy="1268" rx="220" ry="36" fill="url(#shadow)"/>
</svg>`;

const backdrop = once(() =>
  sharp(Buffer.from(BACKDROP)).removeAlpha().raw().toBuffer(),
);

/** Sets the painted figure in front of the backdrop, as a JPEG. */
export async function photograph(pixels: Uint8Array): Promise<Picture> {
  const scene = new Uint8ClampedArray(await backdrop());
  for (let from = 0, to = 0; from < pixels.length; from += 4, to += 3) {
    const behind = 1 - pixels[from + ALPHA]! / 255;
    for (let channel = 0; behind < 1 && channel < 3; channel++) {
      scene[to + channel] =
        pixels[from + channel]! + scene[to + channel]! * behind;
    }
  }
  const bytes = await sharp(scene, { raw: { ...PICTURE, channels: 3 } })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return { bytes, ...PICTURE };
}
