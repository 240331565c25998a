import { sumBy } from 'es-toolkit/math';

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
import type { Neckline } from './neckline';
import type { NeckSighting, NeckStyle } from './sighting';

type Collar = UpperCut['collar'];

export interface Neck extends Neckline {
  collar: Collar;
  /** The highest level of the collar or hood, where it rises from the shoulders, and a shirt collar's points. */
  top: number;
  base: Sided<Point>;
  tips: Sided<Point>;
}

interface Evidence {
  /** The styles that are worn as it. */
  styles: NeckStyle[];
  /** If it is the kind's: the others that the photo may show instead, and how many times likelier they must be. */
  yieldsTo: Collar[];
  odds: number;
}

const COLLARS: Record<Collar, Evidence> = {
  none: {
    styles: ['round', 'square', 'v', 'straps'],
    yieldsTo: ['own', 'shirt', 'roll', 'hood'],
    odds: 3,
  },
  own: {
    styles: ['stand'],
    yieldsTo: ['none', 'shirt', 'lapel', 'hood'],
    odds: 1.2,
  },
  shirt: { styles: ['shirt'], yieldsTo: ['none', 'own'], odds: 100 },
  roll: { styles: ['roll'], yieldsTo: [], odds: 1 },
  lapel: { styles: ['lapel'], yieldsTo: ['none', 'own', 'shirt'], odds: 20 },
  hood: { styles: ['hood'], yieldsTo: ['own'], odds: 40 },
};
/** A neck that is shallower than this for its width has no room for a point. */
const SHALLOWEST_V = 0.35;
/** A collar's opening is this share of its width at the base. */
const WITHIN_COLLAR = 0.6;
/** In chests: the narrowest half of a neck, the least of the back that shows, the shortest lapel, and how far off centre the throat may lie. */
const LIMITS = { half: 0.2, depth: 0.12, lapel: 1.2, askew: 0.15 };
/** In chests: how far off centre a throat is not believed, and how deep it is then taken to be. */
const THROAT = { astray: 0.35, usual: 0.36 };
/** A hood ends above this share of the outline's height. */
const LOWEST_HOOD = 0.5;
/** From the top of a strapless bodice up to where the neck would be, in chests. */
const BARE_SHOULDERS = 0.95;

/** What the photo shows, or the kind's collar if that is in doubt. */
function collarOf({ chances, isDrawn }: NeckSighting, cut: UpperCut): Collar {
  if (isDrawn && cut.collar !== 'own') return cut.collar;
  const { yieldsTo, odds } = COLLARS[cut.collar];
  return best([cut.collar, ...yieldsTo], collar => {
    const chance = sumBy(COLLARS[collar].styles, style => chances[style]);
    return collar === cut.collar ? odds * chance : chance;
  });
}

/** A hood can be as wide as the shoulders, and would be taken for them. */
export function belowHood(mask: Mask, cut: UpperCut, seen: NeckSighting): Mask {
  if (collarOf(seen, cut) !== 'hood') return mask;
  const level = Math.min(
    seen.ends[-1][1],
    seen.ends[1][1],
    mask.level(LOWEST_HOOD),
  );
  return mask.where((_, y) => y >= level);
}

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
