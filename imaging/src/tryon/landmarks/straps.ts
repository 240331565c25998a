import { mean, quantile, spaced } from '../../maths/numbers';
import { meanOfSides, SIDES } from '../../maths/points';
import type { Mask } from '../cloth/mask';

interface Straps {
  /** In chests: how wide each is, and how far they stand above the middle of the neckline. */
  width: number;
  rise: number;
  isSquare: boolean;
  /** The garment without them. */
  body(): Mask;
}

/** Their width is read between these shares of the way down them. */
const READ_AT = spaced(0.15, 0.6, 5);
/** A low quantile, since the points of a V are all that is left of straps that were lost. */
const NARROW = 0.2;
/** In chests: a square neck is level, within the second, as far out as the first. */
const SQUARE = { out: 0.22, within: 0.03 };
/** The body begins where they have grown this many times as wide, and by this many chests more. */
const JOIN = { times: 1.3, more: 0.07 };
/** In chests. Nothing wider is cut away. */
const WIDEST = 0.4;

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
    width,
    rise: (neckline - mask.top) / chest,
    isSquare:
      neckline - meanOfSides(side => mask.topAt(side * SQUARE.out * chest)) <
      SQUARE.within * chest,
    body: () =>
      mask.where(
        (x, y) =>
          y >= neckline ||
          rows[y - mask.top]!.some(([from, to]) => x >= from && x <= to),
      ),
  };
}
