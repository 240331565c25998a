import { ramp, spaced } from '../../maths/numbers';
import {
  enclosed,
  flowing,
  type Outline,
  type Point,
  type Side,
} from '../../maths/points';
import { curve, type Profile } from '../../maths/profile';
import { onStage } from '../paint/stage';

import { type Build, LEVEL } from './builds';

/** A limb on the right of the centre line, by level. */
export interface Limb {
  centre: Profile;
  radius: Profile;
}

/** The figure rests on its right leg: that hip juts and rises, and that shoulder drops. */
const SWAY = curve([
  [0, -0.9],
  [26, 0],
  [45, -0.1],
  [65, 1.2],
  [85, 2.6],
  [126, 1.6],
  [178, 0],
]);
const TILT = curve([
  [0, -0.035],
  [18, -0.03],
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
export function posed([x, y]: Point): Point {
  return onStage([x + SWAY(y), y + x * TILT(y)]);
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
    centre: y => arm.centre(y) + 2 * spread * ramp(y, 30, 2 * LEVEL.wrist - 30),
  };
}

/** The level of the slope from the neck to the tip of the shoulder. */
export function shoulderLine({ neck, shoulder }: Build): Profile {
  return curve([
    [neck + 0.8, LEVEL.neck],
    [neck + 4, LEVEL.neck + 2.1],
    [shoulder - 3, LEVEL.shoulder - 1.4],
    [shoulder, LEVEL.shoulder],
  ]);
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
export const DELTOID = 42;

/** The round of the shoulder, from its tip down to the outer edge of an arm or sleeve. */
export function shoulderCap(tip: Point, arm: Limb): Outline {
  const outer = (y: number): number => arm.centre(y) + arm.radius(y);
  const reach = outer(37) - tip[0];
  return flowing([
    tip,
    [tip[0] + reach * 0.4, tip[1] + 1],
    [tip[0] + reach * 0.77, tip[1] + 3.3],
    [outer(37), 38.2],
    [outer(DELTOID), DELTOID],
  ]);
}
