import type { Sleeves } from '@almirah/core/schemas';

import { best, clamp, lerp, mean, quantile } from '../../maths/numbers';
import {
  distance,
  moved,
  type Outline,
  type Point,
  reachAlong,
  type Side,
  type Sided,
  sided,
} from '../../maths/points';
import { tabled } from '../../maths/profile';
import { type Mask, traced } from '../cloth/mask';
import { perCloth } from '../cloth/perCloth';
import { type Patch, patch } from '../geometry/patch';

import type { Bodice } from './bodice';

export interface Sleeve {
  /** Across from the underarm seam to the outer edge, and down to the cuff. */
  cloth: Patch;
  /** Along the outer edge, and across the cuff end, in chests. */
  length: number;
  width: number;
  /** How far it stands out from the body, in chests. */
  jut: number;
}

/** A sleeve is at least this wide, in chests, even if most of it lies on the body. */
const NARROWEST = 0.3;
/** A sleeve with under this share of the other's cloth is folded away or cropped. */
const INCOMPLETE = 0.6;
/** In rows. Whatever lies below a longer break is the flare of the hem, not the sleeve. */
const BREAK = 2;
/** In chests. Less than this beside the seam, below a shorter sleeve, is the side of the body. */
const SLIVER = 0.14;
/** In chests: the allowance beside the side seam, the most added to `NARROWEST`, and how far above the cuff its direction and width are read. */
const SEAM_ALLOWANCE = 0.08;
const FULLEST = 0.6;
const ABOVE_CUFF = { direction: 0.55, width: 0.14 };
/** The cuff is at this quantile of the sleeve's points, which leaves out stray threads. */
const CUFF_END = 0.99;
/** Shares of the way down between which its width is taken. */
const NEAR_CUFF = [0.7, 0.9] as const;

function clothOf(
  mask: Mask,
  bodice: Bodice,
  side: Side,
  stated: Sleeves | null,
): Outline {
  const [tip, top] = bodice.shoulder[side];
  const seams = Array.from({ length: mask.box.height + 1 }, (_, row) => {
    const y = mask.top + row;
    return lerp(
      side * tip,
      bodice.width[side](y) + bodice.chest * SEAM_ALLOWANCE,
      clamp((y - top) / (bodice.armpit - top), 0, 1),
    );
  });
  const reaches = seams.map((_, row) => mask.reachAt(side, mask.top + row));
  const sliver =
    bodice.sleeves === 'spread' && stated !== 'long'
      ? SLIVER * bodice.chest
      : 0;
  const beyond = mask.pointsWhere((x, y) => {
    const seam = seams[y - mask.top]!;
    return (
      side * x > seam &&
      (y <= bodice.armpit || reaches[y - mask.top]! > seam + sliver)
    );
  });
  const broken = beyond.findIndex(
    (point, index) =>
      point[1] > bodice.armpit &&
      index > 0 &&
      point[1] - beyond[index - 1]![1] > BREAK,
  );
  return [
    bodice.shoulder[side],
    ...(broken < 0 ? beyond : beyond.slice(0, broken)),
  ];
}

function measure(
  mask: Mask,
  points: Outline,
  bodice: Bodice,
  side: Side,
): Sleeve {
  const { chest } = bodice;
  const shoulder = bodice.shoulder[side];
  const distances = points.map(point => distance(shoulder, point));
  const far = quantile(distances, CUFF_END);
  const swingOf = ([x, y]: Point): number =>
    Math.atan2(side * (x - shoulder[0]), y - shoulder[1]);
  // The sleeve points the way its outer edge does, a little short of the cuff.
  const radius = Math.max(far / 2, far - chest * ABOVE_CUFF.direction);
  const swing = swingOf(
    best(
      points,
      point =>
        swingOf(point) -
        Math.max(0, Math.abs(distance(shoulder, point) - radius) - 1),
    ),
  );
  const along: Point = [side * Math.sin(swing), Math.cos(swing)];
  const inward: Point = [-side * Math.cos(swing), Math.sin(swing)];
  const measured = (point: Point, way: Point): number =>
    reachAlong(shoulder, way, point);
  const at = (down: number, across: number): Point =>
    moved(moved(shoulder, along, down), inward, across);

  const lengths = points.map(point => measured(point, along));
  const length = Math.max(2, quantile(lengths, CUFF_END));
  const outers = new Array<number>(Math.ceil(length)).fill(chest);
  const inners = outers.map(() => -chest);
  for (const [index, point] of points.entries()) {
    const slice = clamp(Math.round(lengths[index]!), 0, outers.length - 1);
    outers[slice] = Math.min(outers[slice]!, measured(point, inward));
    inners[slice] = Math.max(inners[slice]!, measured(point, inward));
  }
  // A slice with no cloth lies between the shoulder and the sleeve, and carries on from the one before.
  outers.forEach((across, slice) => {
    if (inners[slice]! < across) outers[slice] = outers[slice - 1] ?? 0;
  });
  // A slanted cuff tapers to a point, so widths are read just above it.
  const square = (down: number): number =>
    Math.min(down, length - chest * ABOVE_CUFF.width);
  const outer = traced(share => tabled(outers)(square(share * length)));

  const armpit: Point = [
    side * bodice.width[side](bodice.armpit),
    bodice.armpit,
  ];
  const start = Math.min(measured(armpit, along), length * NEAR_CUFF[1]);
  const inner = traced(share => {
    const down = square(lerp(start, length, share));
    let across = outer(down / length) + NARROWEST * chest;
    const furthest = Math.min(tabled(inners)(down), across + FULLEST * chest);
    while (across < furthest && mask.has(...at(down, across + 1))) across++;
    return across;
  });
  const outs = points.map(([x]) => side * x);
  return {
    cloth: patch(
      share => at(lerp(start, length, share), inner(share)),
      share => at(share * length, outer(share)),
    ),
    jut: (Math.max(...outs) - side * armpit[0]) / chest,
    length: length / chest,
    width: mean(NEAR_CUFF.map(share => inner(share) - outer(share))) / chest,
  };
}

function search(
  mask: Mask,
  bodice: Bodice,
  stated: Sleeves | null,
): Sided<Sleeve> {
  const cloth = sided(side => clothOf(mask, bodice, side, stated));
  const fuller = cloth[1].length > cloth[-1].length ? 1 : -1;
  return sided(own => {
    const side =
      cloth[own].length < INCOMPLETE * cloth[fuller].length ? fuller : own;
    return measure(mask, cloth[side], bodice, side);
  });
}

/** Both sleeves. Where one is incomplete, the other stands in for it. */
export const findSleeves = perCloth(search);
