import { best, spaced } from '../../maths/numbers';
import { meanOfSides } from '../../maths/points';
import type { Mask } from '../cloth/mask';

/** Where a hood that is laid out meets the shoulders, in shares of the outline's height. */
const LIES = [0.12, 0.42] as const;
/** The hood and the garment below it are so many times as wide as that neck. */
const WIDER = { hood: 1.06, garment: 2.2 };

/** A hood can be as wide as the shoulders, and would be taken for them. */
export function withoutHood(mask: Mask): Mask {
  const width = (y: number): number =>
    meanOfSides(side => mask.reachAt(side, y));
  const widest = (from: number, to: number): number =>
    Math.max(...spaced(from, to, 12).map(width));
  const neck = best(mask.levels(LIES), y => widest(mask.top, y) / width(y));
  return widest(mask.top, neck) > WIDER.hood * width(neck) &&
    widest(neck, mask.bottom) > WIDER.garment * width(neck)
    ? mask.where((_, y) => y >= neck)
    : mask;
}
