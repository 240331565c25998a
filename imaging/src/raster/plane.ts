import { clamp, ramp } from '../maths/numbers';
import type { Box, Size } from '../maths/points';

/** One number for each pixel, row by row. */
export interface Plane extends Size {
  data: Float32Array;
}

/** Whether a pixel of a mask is more inside its shape than outside. */
export const isSolid = (cover: number): boolean => cover > 0.5;

/**
 * V8 gives all objects of one shape the same layout, so one size that was
 * reckoned in fractions would make every plane's and bitmap's loops count in them.
 */
export function sized<Data>(
  data: Data,
  { width, height }: Size,
): Size & { data: Data } {
  return { data, width: width | 0, height: height | 0 };
}

export function createPlane(size: Size): Plane {
  return sized(new Float32Array(size.width * size.height), size);
}

export function mapPlane(
  plane: Plane,
  change: (value: number, index: number) => number,
): Plane {
  const changed = createPlane(plane);
  const { data } = plane;
  for (let index = 0; index < data.length; index++) {
    changed.data[index] = change(data[index]!, index);
  }
  return changed;
}

/** `ramp` on every pixel. A callback would allocate for each one. */
export function rampPlane(plane: Plane, from: number, to: number): Plane {
  const eased = createPlane(plane);
  for (let at = 0; at < eased.data.length; at++) {
    eased.data[at] = ramp(plane.data[at]!, from, to);
  }
  return eased;
}

/** The value between pixels. Past an edge, the edge goes on. */
export function sample(plane: Plane, x: number, y: number): number {
  const { data, width, height } = plane;
  const across = clamp(x, 0, width - 1);
  const down = clamp(y, 0, height - 1);
  const column = across | 0;
  const row = down | 0;
  const above = row * width + column;
  const below = row < height - 1 ? above + width : above;
  const next = column < width - 1 ? 1 : 0;
  const part = across - column;
  const upper = data[above]! + (data[above + next]! - data[above]!) * part;
  const lower = data[below]! + (data[below + next]! - data[below]!) * part;
  return upper + (lower - upper) * (down - row);
}

/** The rectangle around the pixels that pass the test, or null when none does. */
export function areaWhere(
  { width, height }: Size,
  passes: (at: number) => boolean,
): Box | null {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    let first = 0;
    while (first < width && !passes(y * width + first)) first++;
    if (first === width) continue;
    let last = width - 1;
    while (!passes(y * width + last)) last--;
    left = Math.min(left, first);
    right = Math.max(right, last);
    top = Math.min(top, y);
    bottom = y;
  }
  if (right < 0) return null;
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}
