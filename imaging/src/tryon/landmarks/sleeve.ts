import type { Sleeves } from '@almirah/core/schemas';

import { best, clamp, lerp, ramp } from '../../maths/numbers';
import {
  between,
  distance,
  moved,
  type Outline,
  type Point,
  reachAlong,
  type Side,
  type Sided,
  sided,
} from '../../maths/points';
import { type Profile, tabled } from '../../maths/profile';
import { type Mask, traced } from '../cloth/mask';
import { perCloth } from '../cloth/perCloth';
import { type Edge, type Patch, patch } from '../geometry/patch';

import type { Bodice } from './bodice';
import { corner } from './edges';

export interface Sleeve {
  /** Across from the underarm seam to the outer edge, and down to the cuff. */
  cloth: Patch;
  /** In chests: along the outer edge, and across it from the armpit (0) to the cuff (1). */
  length: number;
  width: Profile;
}

/** A sleeve is at least this wide, in chests, even if most of it lies on the body. */
const NARROWEST = 0.3;
/** A sleeve with under this share of the other's cloth or length is folded away or cropped. */
const INCOMPLETE = 0.65;
/** An edge comes in to its corners over this share of its length. */
const CORNER = 0.08;
/** In chests. Less than this beside the seam, below a shorter sleeve, is the side of the body. */
const SLIVER = 0.14;
/** In chests: the allowance beside the side seam, the stretch above the cuff that gives its direction, and the depth of a crumpled cuff. */
const SEAM_ALLOWANCE = 0.08;
const FOREARM = { from: 1.3, to: 0.62 };
const CRUMPLED = 0.25;

function clothOf(
  mask: Mask,
  bodice: Bodice,
  side: Side,
  stated: Sleeves | null,
): Outline {
  const { shoulder, width, armpit, chest, sleeves } = bodice;
  const [tip, top] = shoulder[side];
  const sliver = sleeves === 'spread' && stated !== 'long' ? SLIVER * chest : 0;
  const points = [shoulder[side]];
  let start = 0;
  for (let y = mask.top; y <= mask.bottom; y++) {
    const seam = lerp(
      side * tip,
      width[side](y) + chest * SEAM_ALLOWANCE,
      ramp(y, top, armpit),
    );
    const run = mask.runsAt(y).at(side === 1 ? -1 : 0) ?? [0, 0];
    const [from, to] = side === 1 ? run : [-run[1], -run[0]];
    // Below the armpit, whatever does not join the row above is the flare of the body.
    if (y > armpit && to < Math.max(seam + sliver, start - 1)) break;
    start = y > armpit ? Math.max(seam, from - 1) : seam;
    for (let x = Math.floor(start) + 1; x <= to; x++)
      if (mask.has(side * x, y)) points.push([side * x, y]);
  }
  return points;
}

function wayOf(from: Point, to: Point): Point {
  return moved([0, 0], moved(to, from, -1), 1 / (distance(from, to) || 1));
}

/** A quarter turn clockwise (1) or anticlockwise. */
function across([x, y]: Point, turn: number): Point {
  return [-turn * y, turn * x];
}

/** The edge of the points between two corners, on that side of the line between them. */
function edgeOf(points: Outline, from: Point, to: Point, turn: number): Edge {
  const along = wayOf(from, to);
  const outward = across(along, turn);
  const steps = Math.round(distance(from, to));
  const reaches = new Array<number>(steps + 1).fill(-Infinity);
  for (const point of points) {
    const step = Math.round(reachAlong(from, along, point));
    const out = reachAlong(from, outward, point);
    if (step >= 0 && step <= steps && out > reaches[step]!) reaches[step] = out;
  }
  const bulges = tabled(reaches.map(out => (out > -Infinity ? out : 0)));
  const bulge = traced(share => bulges(share * steps));
  return share =>
    moved(
      between(from, to, share),
      outward,
      bulge(share) * ramp(Math.min(share, 1 - share), 0, CORNER),
    );
}

function measure(points: Outline, bodice: Bodice, side: Side): Sleeve {
  const { chest, armpit } = bodice;
  const shoulder = bodice.shoulder[side];
  const out = (point: Point): number => distance(shoulder, point);
  const far = out(best(points, out));
  const outermost = (radius: number): Point =>
    best(
      points,
      point =>
        Math.atan2(side * (point[0] - shoulder[0]), point[1] - shoulder[1]) -
        Math.max(0, Math.abs(out(point) - radius) - 1),
    );
  // A sleeve may be bent, so its cuff points the way that its outer edge does just above it.
  const elbow = far - FOREARM.from * chest;
  const forearm = wayOf(
    elbow > 0 ? outermost(elbow) : shoulder,
    outermost(Math.max(far / 4, far - FOREARM.to * chest)),
  );
  const cornerOn = (turn: number): Point =>
    corner(points, moved(forearm, across(forearm, turn)));
  const outer = edgeOf(points, shoulder, cornerOn(-side), -side);
  const pit: Point = [side * bodice.width[side](armpit), armpit];
  const under = edgeOf(points, pit, cornerOn(side), side);

  const length = Math.max(2, out(outer(1)));
  const along = wayOf(shoulder, outer(1));
  const inward = across(along, side);
  const width: Profile = share => {
    const down = reachAlong(shoulder, along, under(share)) / length;
    return reachAlong(outer(clamp(down, 0, 1)), inward, under(share)) / chest;
  };
  const inner: Edge = share =>
    moved(under(share), inward, chest * Math.max(0, NARROWEST - width(share)));
  const cuff = points.filter(
    point => reachAlong(outer(1), forearm, point) > -CRUMPLED * chest,
  );
  const bottom = edgeOf(cuff, inner(1), outer(1), side);
  return {
    cloth: patch(inner, outer, { bottom }),
    length: length / chest,
    width,
  };
}

function search(
  mask: Mask,
  bodice: Bodice,
  stated: Sleeves | null,
): Sided<Sleeve> {
  const cloth = sided(side => clothOf(mask, bodice, side, stated));
  const sleeves = sided(side => measure(cloth[side], bodice, side));
  const fuller = cloth[1].length > cloth[-1].length ? 1 : -1;
  return sided(side => {
    const share = Math.min(
      cloth[side].length / cloth[fuller].length,
      sleeves[side].length / sleeves[fuller].length,
    );
    return sleeves[share < INCOMPLETE ? fuller : side];
  });
}

/** Both sleeves. Where one is incomplete, the other stands in for it. */
export const findSleeves = perCloth(search);

/** In chests. The shorter may be crumpled, or cut off by the photo's edge. */
export function longerOf(sleeves: Sided<Sleeve>): number {
  return Math.max(sleeves[1].length, sleeves[-1].length);
}
