import { best, quantile, spaced } from '../../maths/numbers';
import { type Side, type Sided, sided } from '../../maths/points';
import { despeckled, type Profile, tabled } from '../../maths/profile';
import type { Mask } from '../cloth/mask';

/** The body of a top or dress, without its sleeves. */
export interface Torso {
  /** From the centre line to the side seam, by level. */
  width: Sided<Profile>;
  /** The level at which each side seam meets the hem. */
  hem: Sided<number>;
}

/** One side may be this much wider than the other before a sleeve is suspected. */
const LOPSIDED = 1.16;
/** A side seam widens upwards by at most this much a row; a sleeve juts faster. */
const SEAM_SLOPE = 0.3;
/** Below the armpit the body widens by at most this much a row. */
export const STEEPEST_FLARE = 0.6;
/** A row wider than the seam by this share of the height has a sleeve over the seam. */
const SLEEVE_OVER = 0.035;
/** Cloth that begins further out than this share of its reach is a cuff below the hem. */
const CUFF = 0.5;
/** A gap within this share of the height from the middle is an open front. */
const OPEN_FRONT = 0.2;
/**
 * The hem's level is this quantile of the outline within this share of its
 * width from the middle. Its corners lie below `highest`, where it has the slope of their shape.
 */
const HEM = {
  quantile: 0.7,
  middle: 0.2,
  highest: 0.7,
  square: 1.3,
  tail: 0.6,
};
/** The waist is this quantile of the widths below this share of the height. */
const WAIST = { quantile: 0.2, below: 0.3 };

/** From the centre line to the first gap that is not a hole or an open front. */
function unbrokenWidth(mask: Mask, side: Side, y: number): number {
  const near = Math.min(
    mask.reachAt(side, y) / 2,
    mask.box.height * OPEN_FRONT,
  );
  const runs = mask
    .runsAt(y)
    .map(([from, to]) =>
      side === 1 ? { from, to } : { from: -to, to: -from },
    );
  const inner = (side === 1 ? runs : runs.reverse()).filter(
    run => run.from < CUFF * run.to,
  );
  const body = inner.find(run => run.to > near) ?? inner.at(-1);
  return Math.max(1, body?.to ?? 1);
}

/**
 * Follows each side seam up from the hem. Where a sleeve joins or lies against
 * it, the seam is taken to carry straight on underneath. The body is at least
 * `leastShare` of the outline's waist, whatever is bitten out of the hem.
 */
export function findTorso(
  mask: Mask,
  leastShare: number,
  corner: 'square' | 'tail' = 'square',
): Torso {
  const { top, height, width: breadth } = mask.box;
  const levels = spaced(top, top + height, height + 1);
  const raw = sided(side => levels.map(y => unbrokenWidth(mask, side, y)));
  const lowest = Math.round(
    quantile(
      spaced(-HEM.middle, HEM.middle, 15).map(share =>
        mask.bottomAt(share * breadth),
      ),
      HEM.quantile,
    ) - top,
  );

  const seams = sided(side => {
    const own = despeckled(raw[side], 4);
    const hemRow = best(
      spaced(lowest * HEM.highest, lowest, 40).map(Math.round),
      row => own[row]! + HEM[corner] * row,
    );
    const least =
      leastShare *
      quantile(
        own.slice(Math.floor(lowest * WAIST.below), hemRow + 1),
        WAIST.quantile,
      );
    const widths = own.map(() => own[hemRow]!);
    for (let row = hemRow - 1; row >= 0; row--) {
      const below = widths[row + 1]!;
      const hidden = own[row]! - below > height * SLEEVE_OVER;
      widths[row] = Math.min(
        own[row]!,
        Math.max(least, below + (hidden ? 0 : SEAM_SLOPE)),
      );
    }
    // A sudden step out, low down, is a cuff that touches the hem.
    for (let row = hemRow >> 1; leastShare < 1 && row < own.length - 1; row++)
      widths[row + 1] = Math.min(
        widths[row + 1]!,
        widths[row]! + STEEPEST_FLARE,
      );
    return { hemRow, widths };
  });

  return {
    hem: sided(side => top + seams[side].hemRow),
    width: sided(side => {
      const [own, other] = [
        tabled(seams[side].widths),
        tabled(seams[side === 1 ? -1 : 1].widths),
      ];
      return y => Math.min(own(y - top), LOPSIDED * other(y - top));
    }),
  };
}
