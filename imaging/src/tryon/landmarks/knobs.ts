import { best, lerp, spaced } from '../../maths/numbers';
import type { Mask } from '../cloth/mask';

/**
 * Where a hood joins the neck, in shares of the outline's height, and how many
 * times as wide as that join it is, and what is below it.
 */
const HOOD = { lies: [0.12, 0.5], wider: 1.06, below: 2.2 } as const;
/** It is widest within this share of the way down to the join. */
const WIDEST_ABOVE = 0.75;

/** A hood can be as wide as the shoulders, and would be taken for them. */
export function withoutHood(mask: Mask): Mask {
  const { lies, wider, below } = HOOD;
  const width = (y: number): number => mask.reachAt(1, y) + mask.reachAt(-1, y);
  const widest = (from: number, to: number): number =>
    Math.max(...spaced(from, to, 12).map(width));
  const bulge = (y: number): number =>
    widest(mask.top, lerp(mask.top, y, WIDEST_ABOVE)) / width(y);
  const joins = mask
    .levels(lies)
    .filter(y => bulge(y) > wider && widest(y, mask.bottom) > below * width(y));
  if (joins.length === 0) return mask;
  const neck = best(joins, bulge);
  return mask.where((_, y) => y >= neck);
}
