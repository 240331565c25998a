import { range } from 'es-toolkit/math';

import type { Channels } from '../raster/bitmap';
import { createPlane, isSolid, type Plane } from '../raster/plane';

/** A prime, so that the samples never fall in step with a pattern. */
const SAMPLE_EVERY = 97;

/** Enough of a half-size plane's pixels, spread over the subject, to take statistics from. */
export function samplesOf({ data, width }: Plane, shape: Plane): number[] {
  return range(0, shape.data.length, SAMPLE_EVERY)
    .filter(at => isSolid(shape.data[at]!))
    .map(
      at =>
        data[((at / shape.width) >> 1) * width + ((at % shape.width) >> 1)]!,
    );
}

export function lightnessOf([red, green, blue]: Channels): Plane {
  const lightness = createPlane(red);
  for (let at = 0; at < lightness.data.length; at++) {
    lightness.data[at] =
      0.3 * red.data[at]! + 0.59 * green.data[at]! + 0.11 * blue.data[at]!;
  }
  return lightness;
}
