import { fillPart, findParts, meanOfPart } from '../raster/parts';
import { createPlane, type Plane, rampPlane } from '../raster/plane';

/** Of the largest part. The other shoe of a pair is larger; a peg is not. */
const LEAST_PART = 0.2;
/** Of the largest part. Smaller holes are buttons and glints. */
const LEAST_HOLE = 0.002;
/** A hole that the network half believes in is a print or a shadow. */
const SURE_HOLE = 0.22;

/** Drops stray patches of background, and fills holes that are not real. */
export function tidyMask(chances: Plane): Plane {
  const mask = rampPlane(chances, 0.3, 0.7);
  const [largest, ...others] = findParts(chances, chance => chance >= 0.5);
  if (!largest) return createPlane(mask);

  const size = largest.pixels.length;
  for (const part of others) {
    const strays = part.touchesEdge && part.pixels.length < size / 2;
    if (strays || part.pixels.length < size * LEAST_PART) {
      fillPart(mask, part, 0);
    }
  }
  for (const hole of findParts(chances, chance => chance < 0.5)) {
    if (hole.touchesEdge) continue;
    const tiny = hole.pixels.length < size * LEAST_HOLE;
    if (tiny || meanOfPart(chances, hole) > SURE_HOLE) fillPart(mask, hole, 1);
  }
  return mask;
}
