import { ramp } from '../maths/numbers';
import { blur } from '../raster/blur';
import { areaWhere, isSolid, mapPlane, type Plane } from '../raster/plane';

/** Doubt is averaged over `reach` pixels, which leaves less than `from` of an edge's. */
const HAZE = { reach: 4, from: 0.25, to: 0.5 };
/** Of the garment's height. Above this lie straps and collars, which are doubtful too. */
const SHOULDERS = { from: 0.2, to: 0.3 };
/** How far an even chance falls. */
const FALL = 0.2;

/**
 * A patch of doubt below a garment's shoulders is most often a shadow, a gap
 * or furniture, so there the garment must be likelier to be kept.
 */
export function withoutHaze(chances: Plane): Plane {
  const { data, width } = chances;
  const garment = areaWhere(chances, at => isSolid(data[at]!));
  if (!garment) return chances;

  const doubt = mapPlane(chances, chance => 4 * chance * (1 - chance));
  const haze = blur(doubt, HAZE.reach).data;
  const cleared = data.slice();
  for (let at = 0; at < data.length; at++) {
    if (haze[at]! <= HAZE.from) continue;
    const down = (at / width - garment.top) / garment.height;
    cleared[at]! -=
      FALL *
      doubt.data[at]! *
      ramp(haze[at]!, HAZE.from, HAZE.to) *
      ramp(down, SHOULDERS.from, SHOULDERS.to);
  }
  return { ...chances, data: cleared };
}
