import { lerp, type Range } from '../../maths/numbers';
import { between, type Side, sided } from '../../maths/points';
import type { Mask } from '../cloth/mask';
import { type Edge, type Patch, sagging } from '../geometry/patch';

import { corner } from './edges';

/** The share of a photo's height above which no gap is the end of the crown. */
const SHORTEST_CROWN = 0.5;
/** The slope at which a flat hat's outline turns the corner of its edge. */
const CORNER = 0.5;

/** The edge of a hat that lies flat, without the flaps and cords that hang below it. */
export function findEdge(mask: Mask): Edge {
  let brim = mask.level(SHORTEST_CROWN);
  while (mask.has(0, brim + 1)) brim++;
  const rim = mask.rim(0, 1).filter(([, y]) => y <= brim);
  const ends = sided(side => corner(rim, [side, CORNER]));
  const middle = between(ends[-1], ends[1], 0.5);
  return sagging(ends[-1], ends[1], brim - middle[1]);
}

/** A crown ends where it narrows to this share of the edge. What is above is a tip, a pompom or ears. */
const NARROWEST = 0.42;

export function findCrownTop(mask: Mask, edge: Edge): number {
  const least = NARROWEST * (edge(1)[0] - edge(0)[0]);
  const isBroad = (y: number): boolean =>
    mask.runsAt(y).some(([from, to]) => to - from >= least);
  let level = Math.min(edge(0)[1], edge(0.5)[1], edge(1)[1]) - 1;
  while (level > mask.top && isBroad(level - 1)) level--;
  return level;
}

/** From the front a cap is at least this symmetrical, and no wider than this for its height. */
const FROM_FRONT = { symmetry: 0.84, widest: 1.2 };
/** The share of the way along a side view at which the peak lies lower than the back does. */
const PEAK_AT = 0.88;

/** The way that a cap's peak points, or null if it is towards us. */
export function findPeak(mask: Mask, symmetry: number): Side | null {
  const { left, width, height } = mask.box;
  if (symmetry > FROM_FRONT.symmetry && width < FROM_FRONT.widest * height)
    return null;
  const topAt = (share: number): number => mask.topAt(left + share * width);
  return topAt(PEAK_AT) > topAt(1 - PEAK_AT) ? 1 : -1;
}

/** The share of a row's width that is used, clear of the outline. */
const INSET = 0.92;

/** Those rows of a hat that faces us, in shares of its height. */
export function rowsOf(mask: Mask, rows: Range): Patch {
  const middle = mask.level(lerp(...rows, 1 / 2));
  const [left, right] = [-mask.reachAt(-1, middle), mask.reachAt(1, middle)];
  return (across, down) => [
    lerp(left, right, across) * INSET,
    mask.level(lerp(...rows, down)),
  ];
}

/** Part of a side view: `along` it from its back towards `side`, and `down` the middle of that stretch. */
export function stretchOf(
  mask: Mask,
  side: Side,
  { along, down }: Record<'along' | 'down', Range>,
): Patch {
  const xAt = (share: number): number =>
    mask.box.left +
    mask.box.width * (0.5 + side * (lerp(...along, share) - 0.5));
  const [top, bottom] = [mask.topAt(xAt(0.5)), mask.bottomAt(xAt(0.5))];
  return (across, share) => [
    xAt(across),
    lerp(top, bottom, lerp(...down, share)),
  ];
}
