import type { Size } from '../maths/points';

import { type Bitmap, packed } from './bitmap';
import { mixed, type Packed } from './colour';

export interface Pixels extends Size {
  pixels: Int32Array;
}

export function pixelsOf(bitmap: Bitmap): Pixels {
  return {
    pixels: packed(bitmap),
    width: bitmap.width | 0,
    height: bitmap.height | 0,
  };
}

/**
 * The colour between a bitmap's pixels, at a place given in whole 256ths of a
 * pixel. Past an edge, the edge goes on.
 */
export function colourAt(
  { pixels, width, height }: Pixels,
  atX: number,
  atY: number,
): Packed {
  const x = Math.min(Math.max(atX, 128) - 128, (width - 1) << 8);
  const y = Math.min(Math.max(atY, 128) - 128, (height - 1) << 8);
  const above = (y >> 8) * width + (x >> 8);
  const below = y & 255 ? above + width : above;
  const next = x & 255 ? 1 : 0;
  return mixed(
    mixed(pixels[above]!, pixels[above + next]!, x & 255),
    mixed(pixels[below]!, pixels[below + next]!, x & 255),
    y & 255,
  );
}
