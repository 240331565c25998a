import { blur } from '../raster/blur';
import { fillPart, findParts, meanOfPart } from '../raster/parts';
import { createPlane, type Plane, rampPlane } from '../raster/plane';

const SOLID = 0.5;
/** Of the largest part. The other shoe of a pair is larger; a peg is not. */
const LEAST_PART = 0.2;
/** Of the largest part. What runs off the photo is more often furniture or a foot. */
const LEAST_PART_AT_EDGE = 0.5;
/** Of the largest part. Smaller holes are buttons and glints. */
const LEAST_HOLE = 0.0005;
/** A hole that the network half believes in is a print, a lining or a shadow. */
const SURE_HOLE = 0.34;

/** Chances this near to `SOLID` are doubt. */
const DOUBT = 0.3;
/** Doubt counts where the shape, blurred by this many pixels, lies within `RIM`. */
const DOUBT_REACH = 2;
const RIM = { outer: 0.1, inner: 0.99 };

/** Drops stray patches of background, and fills holes that are not real. */
export function solidShape(chances: Plane): Plane {
  const mask = createPlane(chances);
  const [largest, ...others] = findParts(chances, chance => chance >= SOLID);
  if (!largest) return mask;

  const size = largest.pixels.length;
  for (const part of [largest, ...others]) {
    const least = part.touchesEdge ? LEAST_PART_AT_EDGE : LEAST_PART;
    if (part.pixels.length >= size * least) fillPart(mask, part, 1);
  }
  for (const hole of findParts(chances, chance => chance < SOLID)) {
    if (hole.touchesEdge) continue;
    const tiny = hole.pixels.length < size * LEAST_HOLE;
    if (tiny || meanOfPart(chances, hole) > SURE_HOLE) fillPart(mask, hole, 1);
  }
  return mask;
}

/** A solid shape that keeps doubt only at its rim, for colours to settle. */
export function tidyMask(chances: Plane): Plane {
  const depths = blur(solidShape(chances), DOUBT_REACH).data;
  const mask = rampPlane(chances, SOLID - DOUBT, SOLID + DOUBT);
  for (let at = 0; at < depths.length; at++) {
    if (depths[at]! > RIM.inner) mask.data[at] = 1;
    else if (depths[at]! < RIM.outer) mask.data[at] = 0;
  }
  return mask;
}
