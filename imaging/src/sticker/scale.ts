import { lerp } from '../maths/numbers';
import type { Size } from '../maths/points';
import { type Bitmap, createBitmap, packed } from '../raster/bitmap';
import { mixed } from '../raster/colour';
import { createPlane, type Plane, sample } from '../raster/plane';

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

export function halveBitmap(bitmap: Bitmap): Bitmap {
  const { width, height } = bitmap;
  const half = createBitmap({ width: width >> 1, height: height >> 1 });
  const [from, to] = [packed(bitmap), packed(half)];
  const pair = (at: number): number => mixed(from[at]!, from[at + 1]!, 128);
  for (let row = 0, at = 0; row < half.height; row++) {
    for (let column = 0; column < half.width; column++, at++) {
      const above = 2 * (row * width + column);
      to[at] = mixed(pair(above), pair(above + width), 128);
    }
  }
  return half;
}

/** A half-size plane's value at a pixel of the full size. */
export function sampleHalf(plane: Plane, x: number, y: number): number {
  return sample(plane, x / 2 - 0.25, y / 2 - 0.25);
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
