import type { Glance } from '../network';
import { mapPlane, type Plane, rampPlane, sample } from '../raster/plane';
import { guessGarment } from '../recognition/garmentsOnly';

import { hangs } from './hangs';
import { withoutHaze } from './haze';

/** Below this chance, what the first look keeps is more often background than not. */
const FAIRLY_SURE = 0.6;

/** The refiner learnt from clothes, and takes a lid or a bow on top of a thing for a hanger. */
function withSureParts(fine: Plane, rough: Plane): Plane {
  const scaled = (pixel: number): number =>
    ((pixel + 0.5) * rough.width) / fine.width - 0.5;
  const sure = rampPlane(rough, FAIRLY_SURE, 1);
  return mapPlane(fine, (chance, at) =>
    Math.max(
      chance,
      sample(
        sure,
        scaled(at % fine.width),
        scaled(Math.floor(at / fine.width)),
      ),
    ),
  );
}

/** A shoe or a hat is taken as it is: doubt at its foot is as often a sole or a brim as a shadow. */
export function settled(
  fine: Plane,
  { mask, scores }: Pick<Glance, 'mask' | 'scores'>,
): Plane {
  if (hangs(scores)) return withoutHaze(fine);
  return guessGarment(scores) ? fine : withSureParts(fine, mask);
}
