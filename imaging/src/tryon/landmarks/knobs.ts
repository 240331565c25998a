import { best, lerp, type Range, spaced } from '../../maths/numbers';
import type { Mask } from '../cloth/mask';

interface Knob {
  /** Where it joins what is below it, in shares of the outline's height. */
  lies: Range;
  /** How many times as wide as that join it is, and what is below it. */
  wider: number;
  below: number;
}

const KNOBS = {
  hood: { lies: [0.12, 0.5], wider: 1.06, below: 2.2 },
  pompom: { lies: [0.12, 0.48], wider: 0.96, below: 1.4 },
} satisfies Record<string, Knob>;

/** It is widest within this share of the way down to the join. */
const WIDEST_ABOVE = 0.75;

/** The level at which something round on top of an outline joins the rest, if there is any. */
export function findKnob(mask: Mask, knob: keyof typeof KNOBS): number | null {
  const { lies, wider, below }: Knob = KNOBS[knob];
  const width = (y: number): number => mask.reachAt(1, y) + mask.reachAt(-1, y);
  const widest = (from: number, to: number): number =>
    Math.max(...spaced(from, to, 12).map(width));
  const bulge = (y: number): number =>
    widest(mask.top, lerp(mask.top, y, WIDEST_ABOVE)) / width(y);
  const joins = mask
    .levels(lies)
    .filter(y => bulge(y) > wider && widest(y, mask.bottom) > below * width(y));
  return joins.length > 0 ? best(joins, bulge) : null;
}

/** A hood can be as wide as the shoulders, and would be taken for them. */
export function withoutHood(mask: Mask): Mask {
  const neck = findKnob(mask, 'hood');
  return neck === null ? mask : mask.where((_, y) => y >= neck);
}
