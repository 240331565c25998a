import { best, clamp, lerp, median, spaced } from '../../maths/numbers';
import {
  between,
  distance,
  moved,
  type Point,
  type Side,
  type Sided,
  sided,
} from '../../maths/points';
import { type Knots, polyline, type Profile } from '../../maths/profile';
import type { Mask } from '../cloth/mask';
import { perCloth } from '../cloth/perCloth';
import {
  type Edge,
  type Patch,
  patch,
  sagging,
  straight,
} from '../geometry/patch';

import { border, corner, seam } from './edges';

/** Trousers longer than this many widths, with no gap, were folded in half. */
const FOLDED = 3.1;
/** A gap at fewer levels than this is a flaw in the cut-out. */
const FEWEST_GAPS = 3;
/** In waists. Anything narrower is a drawstring or a belt's end. */
const NARROWEST_LEG = 0.12;

/** Where each part is looked for, in shares of the outline's height. */
const LIES = { waist: [0, 0.3], hem: [0.5, 1], thigh: [0.3, 0.65] } as const;
/** The slopes at which the outline turns the corner of a waist or a skirt, and of a leg. */
const CORNER = { square: 0.9, leg: 0.6 };
/** A leg lies at most this far aslant. */
const MOST_SPLAY = 0.6;
/** How far below the waist the crotch is, at most: in lengths, and in waists. */
const RISE = {
  long: { ofLength: 0.4, ofWaist: 1 },
  short: { ofLength: 0.74, ofWaist: 0.8 },
};
/** In waists. A deeper dip in the outline is an open fly. */
const DEEPEST_FRONT = 0.15;

/** Legs hang from this share of the way down, and spread by at most so much a row. Bent double, less than this share of the pair does. */
const THIGHS = { from: 0.16, splay: 0.5, bentBelow: 0.965 };

/** Half a pair of trousers. Each part runs across from the fly to the side seam, and down. */
export interface Parts {
  seat: Patch;
  leg: Patch;
}

interface Pair {
  halves: Sided<Parts>;
  /** Its legs were folded back, so only their thighs were found. */
  isBent: boolean;
}

/** From the waist to the hem, with the fork this share of the way down: by default, evenly. */
export function joined(parts: Parts, fork = forkOf(parts)): Patch {
  return (across, down) =>
    down < fork
      ? parts.seat(across, down / fork)
      : parts.leg(across, (down - fork) / (1 - fork));
}

export function forkOf({ seat, leg }: Parts): number {
  return lengthOf(seat) / (lengthOf(seat) + lengthOf(leg));
}

export function lengthOf(shape: Patch): number {
  return Math.max(1, distance(shape(0.5, 0), shape(0.5, 1)));
}

export function widthOf(shape: Patch, down: number): number {
  return Math.max(1, distance(shape(0, down), shape(1, down)));
}

function dipped(edge: Edge, dip: Profile): Edge {
  return share => moved(edge(share), [0, dip(share)]);
}

/** The plain curve that most of a hem follows between its corners. */
function hemOf(mask: Mask, from: Point, to: Point): Edge {
  const sags = spaced(0.2, 0.8, 9).map(share => {
    const [x, y] = between(from, to, share);
    return (mask.bottomAt(x) - y) / (4 * share * (1 - share));
  });
  return sagging(from, to, median(sags));
}

function waistOf(mask: Mask): Sided<Point> {
  const upper = mask.rim(...LIES.waist);
  return sided(side => corner(upper, [side * CORNER.square, -1]));
}

/** A skirt, across from left to right and down from the waist. See `LowerCut` for `frontDip`. */
export function findSkirt(mask: Mask, frontDip: number): Patch {
  const waist = waistOf(mask);
  const lower = mask.rim(...LIES.hem);
  const hem = sided(side => corner(lower, [side * CORNER.square, 1]));
  const sides = sided(side =>
    seam(y => side * mask.reachAt(side, y), waist[side][1], hem[side][1]),
  );
  const dip = frontDip * (waist[1][0] - waist[-1][0]);
  return patch(sides[-1], sides[1], {
    top: dipped(
      border(mask, 'topAt', waist[-1], waist[1]),
      share => 4 * share * (1 - share) * dip,
    ),
    bottom: hemOf(mask, sides[-1](1), sides[1](1)),
  });
}

/** The middle of the gap between the legs, at each level below `from` that shows one. */
function gapsOf(mask: Mask, from: number, narrowestLeg: number): Knots {
  return spaced(from, mask.bottom, 50).flatMap(y => {
    const runs = mask
      .runsAt(y)
      .filter(([start, end]) => end - start >= narrowestLeg);
    const gaps = runs
      .slice(1)
      .map((run, index) => (runs[index]![1] + run[0]) / 2);
    return gaps.length > 0 ? [[y, best(gaps, x => -Math.abs(x))] as const] : [];
  });
}

function findLeg(
  mask: Mask,
  side: Side,
  crotch: Point,
  divide: Profile,
): Patch {
  const outer = (y: number): number => side * mask.reachAt(side, y);
  const inner = (y: number): number => {
    let x = divide(y);
    while (side * x < side * outer(y) && !mask.has(x, y)) x += side;
    return x;
  };
  // Legs that touch all the way down have their inner corner on the divide.
  const meeting = divide(mask.bottom);
  const points: Point[] = [
    [meeting, mask.bottomAt(meeting)],
    ...mask.rim(...LIES.hem).filter(([x, y]) => side * (x - divide(y)) > 0),
  ];
  // The hem is square to the leg, which may be splayed.
  const [upper, lower] = [mask.level(LIES.thigh[0]), mask.level(LIES.thigh[1])];
  const splay = clamp(
    (outer(lower) - outer(upper)) / (lower - upper || 1),
    -MOST_SPLAY,
    MOST_SPLAY,
  );
  const hem = sided(edge =>
    corner(points, [
      splay + edge * side * CORNER.leg,
      1 - edge * side * CORNER.leg * splay,
    ]),
  );
  const hip =
    crotch[1] -
    side * splay * Math.SQRT1_2 * Math.abs(outer(crotch[1]) - crotch[0]);
  const inseam = seam(inner, crotch[1], Math.max(hem[-1][1], crotch[1] + 1));
  const outseam = seam(outer, Math.min(hip, hem[1][1] - 2), hem[1][1]);
  return patch(inseam, outseam, { bottom: hemOf(mask, inseam(1), outseam(1)) });
}

/** Both halves of trousers or shorts; of a jumpsuit, the part below `waistLevel`. */
function search(
  mask: Mask,
  long: boolean,
  frontDip: number,
  waistLevel?: number,
): Sided<Parts> {
  const waist =
    waistLevel === undefined
      ? waistOf(mask)
      : sided((side): Point => [
          side * mask.reachAt(side, waistLevel),
          waistLevel,
        ]);
  const middle = between(waist[-1], waist[1], 0.5);
  const [width, length] = [waist[1][0] - waist[-1][0], mask.bottom - middle[1]];
  const rise = RISE[long ? 'long' : 'short'];
  const deepest = Math.min(length * rise.ofLength, width * rise.ofWaist);
  const gaps = gapsOf(
    mask,
    middle[1] + Math.min(width * 0.5, deepest),
    width * NARROWEST_LEG,
  );

  if (long && gaps.length < FEWEST_GAPS && length > FOLDED * mask.box.width) {
    const whole = findSkirt(mask, frontDip);
    const fork = deepest / length;
    return sided(() => ({
      seat: (across, down) => whole(across, down * fork),
      leg: (across, down) => whole(across, lerp(fork, 1, down)),
    }));
  }

  const divide = polyline([
    [middle[1], middle[0]],
    ...gaps,
    [mask.bottom + 1, gaps.at(-1)?.[1] ?? 0],
  ]);
  // Thighs that touch hide the crotch, which is never lower than this.
  const level = Math.min(gaps[0]?.[0] ?? Infinity, middle[1] + deepest);
  const crotch: Point = [divide(level), level];
  const front: Point = [
    middle[0],
    waistLevel ??
      Math.min(mask.topAt(middle[0]), middle[1] + width * DEEPEST_FRONT),
  ];
  return sided(side => {
    const leg = findLeg(mask, side, crotch, divide);
    const hip = seam(
      y => side * mask.reachAt(side, y),
      waist[side][1],
      leg(1, 0)[1],
    );
    const top =
      waistLevel === undefined
        ? dipped(
            border(mask, 'topAt', front, waist[side]),
            share => (1 - share ** 2) * frontDip * width,
          )
        : undefined;
    const bottom: Edge = across => leg(across, 0);
    return { seat: patch(straight(front, crotch), hip, { top, bottom }), leg };
  });
}

/** What hangs from the waist, without the shins that lie folded beside it. */
function thighsOf(mask: Mask): Mask {
  const from = mask.level(THIGHS.from);
  const runs = mask.runsAt(from);
  if (runs.length === 0) return mask;
  const [left, right] = best(runs, run => run[1] - run[0]);
  return mask.where((x, y) => {
    const wider = THIGHS.splay * Math.max(0, y - from);
    return x >= left - wider && x <= right + wider;
  });
}

export const findTrousers = perCloth(
  (mask: Mask, long: boolean, frontDip: number, waistLevel?: number): Pair => {
    const thighs = long && waistLevel === undefined ? thighsOf(mask) : mask;
    const isBent = thighs.size < THIGHS.bentBelow * mask.size;
    const halves = isBent
      ? search(thighs, false, frontDip)
      : search(mask, long, frontDip, waistLevel);
    return { halves, isBent };
  },
);
