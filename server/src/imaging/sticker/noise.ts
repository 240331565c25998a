import { blur } from '../raster/blur';
import { createPlane, mapPlane, type Plane, type Size } from '../raster/plane';

/**
 * Blotches about `size` pixels across, around 0 with a deviation near 1. They
 * are seeded, so that one photo always gives the same sticker.
 */
export function noise(area: Size, size: number, seed: number): Plane {
  let state = Math.imul(seed, 0x9e3779b9);
  const random = (): number => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state / 2 ** 31;
  };
  const columns = Math.ceil(area.width / size);
  const cells = Float32Array.from(
    { length: columns * Math.ceil(area.height / size) },
    random,
  );
  const radius = size >> 1;
  // Blurring averages the cells, which this makes up for.
  const gain = radius > 0 ? 3.3 : 1.7;
  const blocks = mapPlane(createPlane(area), (_, at) => {
    const row = (at / area.width / size) | 0;
    return gain * cells[row * columns + (((at % area.width) / size) | 0)]!;
  });
  return radius > 0 ? blur(blocks, radius) : blocks;
}
