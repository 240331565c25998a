import { clamp } from '../../maths/numbers';
import { type Bitmap, packed } from '../../raster/bitmap';

import { mixed } from './colour';

/**
 * Reads a bitmap's `packed` colour between its pixels, at a place given in whole
 * 256ths of a pixel. Past an edge, the edge goes on.
 */
export function samplerOf(bitmap: Bitmap): (x: number, y: number) => number {
  const { width, height } = bitmap;
  const pixels = packed(bitmap);
  return (atX, atY) => {
    const x = clamp(atX - 128, 0, (width - 1) << 8);
    const y = clamp(atY - 128, 0, (height - 1) << 8);
    const above = (y >> 8) * width + (x >> 8);
    const below = y & 255 ? above + width : above;
    const next = x & 255 ? 1 : 0;
    return mixed(
      mixed(pixels[above]!, pixels[above + next]!, x & 255),
      mixed(pixels[below]!, pixels[below + next]!, x & 255),
      y & 255,
    );
  };
}
