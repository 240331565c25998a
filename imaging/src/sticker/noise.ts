import type { Size } from '../maths/points';
import { blur } from '../raster/blur';
import { createPlane, mapPlane, sample } from '../raster/plane';

/**
 * Blotches about three times `size` pixels across, around 0 with a deviation near 1. They
 * are seeded, so that one photo always gives the same sticker.
 */
export function noise(area: Size, size: number, seed: number): Float32Array {
  let state = Math.imul(seed, 0x9e3779b9);
  const random = (): number => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state / 2 ** 31;
  };
  const cells = mapPlane(
    createPlane({
      width: Math.ceil(area.width / size) + 1,
      height: Math.ceil(area.height / size) + 1,
    }),
    random,
  );
  // Blurring hides the grid, and averages away most of the deviation.
  const soft = blur(cells, 1);
  const { data, width, height } = createPlane(area);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      data[at] = 7 * sample(soft, x / size, y / size);
    }
  }
  return data;
}
