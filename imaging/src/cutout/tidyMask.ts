import { ramp } from '../maths/numbers';
import { distanceTo } from '../raster/distance';
import { fillPart, findParts, meanOfPart } from '../raster/parts';
import { mapPlane, type Plane } from '../raster/plane';

/** What the network doubts is more often background than not. */
const SOLID = 0.6;
/** Of the largest part. The other shoe of a pair is larger; a peg is not. */
const LEAST_PART = 0.2;
/** Of the largest part. What runs off the photo is more often furniture or a foot. */
const LEAST_PART_AT_EDGE = 0.5;
/** Of the largest part. Smaller holes are buttons and glints. */
const LEAST_HOLE = 0.0005;
/** A hole that the network half believes in is a print or a shadow. */
const SURE_HOLE = 0.4;

/** Chances this near to `SOLID` are doubt. */
const DOUBT = 0.3;
/** In pixels: how far inside and outside the outline doubt still counts. */
const DOUBT_REACH = { inside: 4, outside: 1.5 };

/** Drops stray patches of background, and fills holes that are not real. */
function solidShape(chances: Plane): Plane {
  const mask = mapPlane(chances, chance => (chance >= SOLID ? 1 : 0));
  const [largest, ...others] = findParts(chances, chance => chance >= SOLID);
  if (!largest) return mask;

  const size = largest.pixels.length;
  for (const part of others) {
    const least = part.touchesEdge ? LEAST_PART_AT_EDGE : LEAST_PART;
    if (part.pixels.length < size * least) fillPart(mask, part, 0);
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
  const shape = solidShape(chances);
  const inside = distanceTo(shape, solid => solid === 0).data;
  const outside = distanceTo(shape, solid => solid === 1).data;
  return mapPlane(chances, (chance, at) => {
    if (inside[at]! > DOUBT_REACH.inside) return 1;
    return outside[at]! > DOUBT_REACH.outside
      ? 0
      : ramp(chance, SOLID - DOUBT, SOLID + DOUBT);
  });
}
