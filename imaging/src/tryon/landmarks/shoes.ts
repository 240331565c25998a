import { mean } from '../../maths/numbers';
import {
  type Box,
  boxOf,
  centreOf,
  moved,
  type Outline,
  type Point,
  type Side,
  turned,
} from '../../maths/points';
import type { Mask } from '../cloth/mask';
import { type Axis, axisOf } from '../cloth/symmetry';

/** One shoe that can be lifted out of a photo and put on a foot. */
export type Shoe = { points: Outline } & (
  | { view: 'side'; /** The way that the toe points. */ toe: Side }
  | {
      view: 'front';
      /** Radians clockwise from pointing straight down. */ lean: number;
    }
);

/** A pair set side by side matches its mirror image at least this well. */
const TIDY_PAIR = 0.88;
/** It may point at the camera, or to either side of it. */
const PAIR_LEANS = [0, -0.7, 0.7];
/** One shoe is at least this much longer than wide; an overlapping pair is rounder. */
const SLENDER = 1.9;
/** A lone shape must be slimmer still, or it may be a pair pressed together. */
const SURELY_ONE = 2.3;
/** From the side, shares of its size: how unevenly a shoe may stand, and how far its toe drops. */
const PROFILE = { uneven: 0.14, drop: 0.2 };
/** Leans in radians. Between the two is a high heel from the side, or a shoe pointing at us. */
const UPRIGHT = 0.55;
const LYING_DOWN = 1.2;

/** The lean of a shape's long axis, and its length over its width. */
function lieOf(points: Outline): { lean: number; slenderness: number } {
  const [cx, cy] = centreOf(points);
  const xx = mean(points.map(([x]) => (x - cx) ** 2));
  const yy = mean(points.map(([, y]) => (y - cy) ** 2));
  const xy = mean(points.map(([x, y]) => (x - cx) * (y - cy)));
  const spread = Math.hypot(yy - xx, 2 * xy);
  return {
    lean: -Math.atan2(2 * xy, yy - xx) / 2,
    slenderness: Math.sqrt((xx + yy + spread) / (xx + yy - spread + 1)),
  };
}

/** A shoe seen from the side stands on both ends, tall at the heel and low at the toe. */
function fromSide(points: Outline): Shoe | null {
  const { left, width, height } = boxOf(points);
  const part = (from: number, to: number): Box =>
    boxOf(
      points.filter(
        ([x]) => x >= left + width * from && x <= left + width * to,
      ),
    );
  const sole = (box: Box): number => box.top + box.height;
  const standing =
    Math.abs(sole(part(0, 0.3)) - sole(part(0.7, 1))) <
    PROFILE.uneven * Math.max(width, height);
  const drop = (part(0.8, 1).top - part(0, 0.2).top) / height;
  return standing && Math.abs(drop) > PROFILE.drop
    ? { view: 'side', points, toe: drop > 0 ? 1 : -1 }
    : null;
}

/** A wearable shoe, or null when the pair overlaps or lies at an awkward angle. */
export function findShoe(mask: Mask, boots: boolean): Shoe | null {
  const [largest = [], second] = mask.shapes();
  const { lean, slenderness } = lieOf(largest);
  if (second || slenderness > SURELY_ONE) {
    if (boots || Math.abs(lean) > LYING_DOWN) return fromSide(largest);
    const side = Math.abs(lean) > UPRIGHT && fromSide(largest);
    return side || { view: 'front', points: largest, lean };
  }

  return (
    PAIR_LEANS.map(expected =>
      oneOfPair(mask, largest, axisOf(mask, expected)),
    ).find(Boolean) ?? null
  );
}

/** Half of a pair that stands side by side, parted at both the heels and the toes. */
function oneOfPair(
  mask: Mask,
  pair: Outline,
  { through, lean, match }: Axis,
): Shoe | null {
  const upright = (point: Point): Point =>
    turned(moved(point, through, -1), -lean);
  const points = pair.filter(point => upright(point)[0] > 1);
  const { top, height } = boxOf(points.map(upright));
  const parted = [0.05, 0.88].every(
    share =>
      !mask.has(...moved(through, turned([0, top + height * share], lean))),
  );
  const lie = lieOf(points);
  return match > TIDY_PAIR && parted && lie.slenderness > SLENDER
    ? { view: 'front', points, lean: lie.lean }
    : null;
}
