import { best, clamp } from '../../maths/numbers';
import {
  between,
  distance,
  meanOfSides,
  moved,
  type Point,
  type Sided,
  sided,
} from '../../maths/points';
import type { Mask } from '../cloth/mask';
import type { UpperCut } from '../kinds/cuts';

import type { Bodice } from './bodice';
import { type Collar, collarOf } from './collar';
import type { Neckline } from './neckline';
import type { NeckSighting } from './sighting';

export interface Neck extends Neckline {
  collar: Collar;
  /** The highest level of the collar or hood, where it rises from the shoulders, and a shirt collar's points. */
  top: number;
  base: Sided<Point>;
  tips: Sided<Point>;
}

/** A neck that is shallower than this for its width has no room for a point. */
const SHALLOWEST_V = 0.35;
/** A collar's opening is this share of its width at the base. */
const WITHIN_COLLAR = 0.6;
/** In chests: the narrowest half of a neck, the least of the back that shows, the shortest lapel, and how far off centre the throat may lie. */
const LIMITS = { half: 0.2, depth: 0.12, lapel: 1.2, askew: 0.15 };
/** In chests: how far off centre a throat is not believed, and how deep it is then taken to be. */
const THROAT = { astray: 0.35, usual: 0.36 };
/** From the top of a strapless bodice up to where the neck would be, in chests. */
const BARE_SHOULDERS = 0.95;

export function findNeck(
  mask: Mask,
  { chest, bare, armpit }: Bodice,
  cut: UpperCut,
  seen: NeckSighting,
): Neck {
  const collar = bare ? 'none' : collarOf(seen, cut);
  const isPlain = collar === 'none';
  const middle = between(seen.ends[-1], seen.ends[1], 0.5);
  const base = sided((side): Point => {
    if (bare) return [side * chest, armpit - BARE_SHOULDERS * chest];
    const [x, y] = seen.ends[side];
    const out = Math.max(side * (x - middle[0]), LIMITS.half * chest);
    return [middle[0] + side * out, y];
  });
  const ends = isPlain
    ? base
    : sided(side => between(middle, base[side], WITHIN_COLLAR));
  // One that lies far to the side is the corner of a pocket or a print.
  const isAstray = Math.abs(seen.throat[0] - middle[0]) > THROAT.astray * chest;
  const [x, y] = isAstray
    ? moved(middle, [0, THROAT.usual * chest])
    : seen.throat;
  const askew = LIMITS.askew * chest;
  // The front cannot be higher than the cut-out.
  const depth = Math.max(
    Math.max(y, mask.topAt(x)) - middle[1],
    LIMITS[collar === 'lapel' ? 'lapel' : 'depth'] * chest,
  );
  const plainShape =
    depth < SHALLOWEST_V * distance(ends[-1], ends[1])
      ? 'round'
      : best(['round', 'square', 'v'] as const, shape => seen.chances[shape]);
  return {
    collar,
    ends,
    base,
    tips: seen.tips,
    top: Math.min(
      middle[1] - 1,
      meanOfSides(side => mask.topAt(ends[side][0])),
    ),
    depth,
    askew: clamp(x - middle[0], -askew, askew),
    shape: isPlain ? plainShape : 'unbuttoned',
  };
}
