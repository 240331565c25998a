import { lerp, ramp } from '../maths/numbers';
import { blur } from '../raster/blur';
import { findParts, meanOfPart } from '../raster/parts';
import { mapPlane, type Plane } from '../raster/plane';

/** A part reaches as far as `rim`. Its mean must be `sure`, or `likely` beside a sure part. */
const CHANCE = { rim: 0.15, likely: 0.26, sure: 0.35 };
/** In pixels of the mask. Anything smaller is a glint or the corner of a label. */
const LEAST_PART = 16;
/** In pixels of the mask: a stub or a notch narrower than about twice this is smoothed away. */
const SMOOTHING = 6;

/**
 * The pixels where a hanger lies in front of the cloth, as in a neck or on a
 * waistband. The outline behind it can only be guessed, so is made smooth.
 */
export function findHanger(
  chances: Plane,
  mask: Plane,
): { mask: Plane; hanger: number[] } {
  const inFront = mapPlane(chances, (chance, at) => chance * mask.data[at]!);
  const parts = findParts(inFront, chance => chance > CHANCE.rim)
    .filter(part => part.pixels.length >= LEAST_PART)
    .filter(part => meanOfPart(inFront, part) > CHANCE.likely);
  if (!parts.some(part => meanOfPart(inFront, part) > CHANCE.sure)) {
    return { mask, hanger: [] };
  }

  const hanger = parts.flatMap(part => [...part.pixels]);
  const depths = blur(mask, SMOOTHING).data;
  const data = mask.data.slice();
  for (let at = 0; at < data.length; at++) {
    const hidden = ramp(chances.data[at]!, CHANCE.rim, CHANCE.sure);
    data[at] = lerp(data[at]!, ramp(depths[at]!, 0.44, 0.56), hidden);
    if (data[at]! > mask.data[at]! + 0.5) hanger.push(at);
  }
  return { mask: { ...mask, data }, hanger };
}
