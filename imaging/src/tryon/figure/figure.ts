import { lerp, ramp, spaced } from '../../maths/numbers';
import {
  between,
  enclosed,
  type Outline,
  type Point,
  type Side,
} from '../../maths/points';
import { curve, type Profile } from '../../maths/profile';

import type { Build, Limb } from './builds';
import { LEVEL } from './measurements';

/** The figure rests on its right leg: that hip juts and rises, and that shoulder drops. */
const SWAY = curve([
  [0, -1.5],
  [26, 0],
  [45, -0.1],
  [65, 1.2],
  [85, 2.6],
  [126, 1.6],
  [178, 0],
]);
const TILT = curve([
  [0, -0.06],
  [18, -0.055],
  [32, 0.03],
  [46, 0.02],
  [66, -0.04],
  [90, -0.05],
  [126, -0.04],
  [178, -0.02],
]);
/** How far the free leg swings out, with its knee turned in a little. */
const FREE_LEG = curve([
  [88, 0],
  [104, -0.1],
  [126, 0.2],
  [146, 2.4],
  [170, 5.4],
]);

/**
 * Everything is cut to fit a figure standing straight, and bent into the pose
 * only here, on its way to the picture.
 */
export function posed({ 0: x, 1: y }: Point): Point {
  return [x + SWAY(y), y + x * TILT(y)];
}

export function legOf({ leg }: Build, side: Side): Limb {
  return side === 1
    ? leg
    : { ...leg, centre: y => leg.centre(y) + FREE_LEG(y) };
}

/** The arm with its wrist held `spread` further out, to clear wide clothes. */
export function armOf({ arm }: Build, spread: number): Limb {
  return {
    ...arm,
    centre: y =>
      arm.centre(y) +
      2 * spread * ramp(y, LEVEL.shoulder, 2 * LEVEL.wrist - LEVEL.shoulder),
  };
}

/** Centimetres from the side of the neck out to where the shoulder begins. */
export const NECK_FLARE = 0.8;
/** The shoulder falls steeply from the neck, and then more gently. */
const SHOULDER_FALL = curve([
  [0, 0],
  [0.3, 0.4],
  [0.7, 0.74],
  [1, 1],
]);

/** The level of the slope from the neck to the tip of the shoulder. */
export function shoulderLine({ neck, shoulder }: Build): Profile {
  const start = neck + NECK_FLARE;
  return x =>
    lerp(
      LEVEL.neck,
      LEVEL.shoulder,
      SHOULDER_FALL((x - start) / (shoulder - start)),
    );
}

/** Half the width of the bare body, both legs included. */
export function girthOf(build: Build, side: Side): Profile {
  const leg = legOf(build, side);
  return y =>
    y < LEVEL.crotch ? build.trunk(y) : leg.centre(y) + leg.radius(y);
}

/** The outer (1) or inner (-1) edge of a limb between two levels. */
export function edgeOf(
  limb: Limb,
  edge: Side,
  from: number,
  to: number,
): Outline {
  return spaced(from, to, 40).map(y => [
    limb.centre(y) + edge * limb.radius(y),
    y,
  ]);
}

export function tubeOf(limb: Limb, from: number, to: number): Outline {
  return enclosed(edgeOf(limb, 1, from, to), edgeOf(limb, -1, from, to));
}

/** The level at which the round of the shoulder has become the arm. */
export const DELTOID = 43;
/** The slopes that the round of the shoulder joins: the shoulder's, and the arm's. */
const CAP_SLOPE = { shoulder: 0.6, arm: 0.2 };

/** The round of the shoulder, from its tip down to the outer edge of an arm or sleeve. */
export function shoulderCap(tip: Point, arm: Limb): Outline {
  const end: Point = [arm.centre(DELTOID) + arm.radius(DELTOID), DELTOID];
  const out = end[0] - CAP_SLOPE.arm * (DELTOID - tip[1]);
  const corner: Point = [out, tip[1] + CAP_SLOPE.shoulder * (out - tip[0])];
  return spaced(0, 1, 14).map(share =>
    between(between(tip, corner, share), between(corner, end, share), share),
  );
}
