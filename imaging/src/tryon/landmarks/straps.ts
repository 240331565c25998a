import { lerp, mean, quantile, spaced } from '../../maths/numbers';
import { SIDES } from '../../maths/points';
import type { Mask } from '../cloth/mask';
import type { UpperCut } from '../kinds/cuts';

import type { NeckSighting } from './sighting';

interface Straps {
  /** How wide each is, in chests: 0 if the cut-out has lost them. */
  width: number;
  /** The garment without them. */
  body: Mask;
}

/** The chance from which straps are believed: usually, and on a kind that has thin ones. */
const BELIEVED = { usual: 0.45, thin: 0.08 };
/** In chests. What stands less far above the neckline is only their stubs. */
const LOST = 0.3;
/** Their width is read between these shares of the way down them. */
const READ_AT = spaced(0.15, 0.6, 5);
/** A low quantile, since the points of a V are all that is left of straps that were lost. */
const NARROW = 0.2;
/** The body begins where they have grown this many times as wide, and by this many chests more. */
const JOIN = { times: 1.3, more: 0.07 };
/** In chests. Nothing wider is cut away. */
const WIDEST = 0.4;
const WIDEST_STRAP = 0.25;

export function hasStraps({ chances }: NeckSighting, cut: UpperCut): boolean {
  return chances.straps > BELIEVED[cut.thinStraps ? 'thin' : 'usual'];
}

/** The level of the front's top edge, which may lie lower than the back's. */
export function frontTopOf(
  mask: Mask,
  { ends, throat }: NeckSighting,
  x: number,
): number {
  const end = ends[x < throat[0] ? -1 : 1];
  const out = Math.abs(x - throat[0]) / Math.abs(end[0] - throat[0]);
  const front = out < 1 ? lerp(throat[1], end[1], out ** 1.5) : -Infinity;
  return Math.max(mask.topAt(x), front);
}

export function findStraps(mask: Mask, chest: number): Straps {
  const neckline = mask.topAt(0);
  const widths = READ_AT.flatMap(share => {
    const runs = mask.runsAt(mask.top + share * (neckline - mask.top));
    // A strap's front and back may lie apart.
    return SIDES.map(side =>
      runs.filter(([from, to]) => side * (from + to) > 0),
    )
      .filter(own => own.length > 0)
      .map(own => mean(own.map(([from, to]) => to - from + 1)));
  });
  const width = quantile(widths, NARROW) / chest;
  const least = chest * Math.min(WIDEST, JOIN.times * width + JOIN.more);
  const rows = spaced(mask.top, neckline, neckline - mask.top + 1).map(y =>
    mask.runsAt(y).filter(([from, to]) => to - from >= least),
  );
  return {
    width:
      neckline - mask.top < LOST * chest ? 0 : Math.min(width, WIDEST_STRAP),
    body: mask.where(
      (x, y) =>
        y >= neckline ||
        rows[y - mask.top]!.some(([from, to]) => x >= from && x <= to),
    ),
  };
}
