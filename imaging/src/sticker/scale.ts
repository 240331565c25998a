import type { Bitmap } from '../raster/bitmap';
import { lerp } from '../raster/numbers';
import { createPlane, type Plane, type Size } from '../raster/plane';

/** A quarter of the pixels, for the steps whose result has no fine detail. */
export function halve({ data, width, height }: Plane): Plane {
  const half = createPlane({ width: width >> 1, height: height >> 1 });
  for (let row = 0, at = 0; row < half.height; row++) {
    for (let column = 0; column < half.width; column++, at++) {
      const above = 2 * (row * width + column);
      const below = above + width;
      half.data[at] =
        (data[above]! + data[above + 1]! + data[below]! + data[below + 1]!) / 4;
    }
  }
  return half;
}

/** One channel from 0 to 1, halved without making a full plane of it first. */
export function halveChannel(
  { data, width, height }: Bitmap,
  channel: number,
): Plane {
  const half = createPlane({ width: width >> 1, height: height >> 1 });
  for (let row = 0, at = 0; row < half.height; row++) {
    for (let column = 0; column < half.width; column++, at++) {
      const above = 8 * (row * width + column) + channel;
      const below = above + 4 * width;
      const sum =
        data[above]! + data[above + 4]! + data[below]! + data[below + 4]!;
      half.data[at] = sum * (1 / (4 * 255));
    }
  }
  return half;
}

/** Smoothly back to the size that a plane had before `halve`. */
export function enlarge({ data, width, height }: Plane, size: Size): Plane {
  const full = createPlane(size);
  for (let row = 0, at = 0; row < size.height; row++) {
    const above = (Math.max(row - 1, 0) >> 1) * width;
    const below = Math.min((row + 1) >> 1, height - 1) * width;
    const down = row & 1 ? 0.25 : 0.75;
    let right = lerp(data[above]!, data[below]!, down);
    let left = right;
    for (let column = 0; column < size.width; column++, at++) {
      if (column & 1) {
        const next = Math.min((column + 1) >> 1, width - 1);
        left = right;
        right = lerp(data[above + next]!, data[below + next]!, down);
      }
      full.data[at] = lerp(left, right, column & 1 ? 0.25 : 0.75);
    }
  }
  return full;
}
