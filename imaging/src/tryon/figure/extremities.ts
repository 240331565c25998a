import { lerp, ramp } from '../../maths/numbers';
import {
  onSide,
  type Outline,
  type Point,
  type Side,
} from '../../maths/points';
import { path, strokes } from '../sketch/shapes';

import type { Build, Limb } from './builds';
import { legOf } from './figure';
import { LEVEL } from './measurements';

/** The radii of the wrist and the ankle that hands, feet and shoes are drawn below. */
const DRAWN = { wrist: 2, ankle: 2.6 };

/** A relaxed hand, from its outer edge round to the thumb. */
export const HAND = {
  outlines: path(
    `M2 -1 C2 2 2.9 4.6 3 7.8 C3 10.4 2.2 13.2 0.9 15.4 C0.4 16.2 -0.3 16 -0.3 15.3
     C-0.9 16 -1.7 15.6 -1.4 14.7 C-0.8 13 -0.3 11 -0.6 8.6 C-1.3 9.4 -1.4 10.8 -1.9 11.8
     C-2.4 12.6 -3.2 12.2 -3.1 11.3 C-3 9.4 -3.2 7.6 -3 5.8 C-2.8 3.6 -2 2 -2 -1`,
  ),
  creases: strokes(
    path(
      `M1 9.2 C1.1 11.6 0.6 13.6 -0.4 15.6 M2.2 9.4 C2.1 11.4 1.7 13 0.9 14.8
       M-0.5 9.4 Q-0.5 7.6 -1 6.2`,
    ),
    0.24,
  ),
};

interface Foot {
  outlines: Outline[];
  creases: Outline[];
}

/** Feet are turned out to the right, and seen from a little above. */
export const FEET = {
  flat: {
    outlines: path(
      `M-2.6 -3 C-2.6 -1.6 -3.1 -0.4 -3 1.2 C-2.9 3.4 -3.7 6 -3.4 7.8 C-3.1 9.2 -1.6 9.4 -0.8 10.6
       C0 12.2 1.2 13.6 2.8 14.1 Q3.6 14.3 3.9 13.9 Q4.8 14.2 5.3 13.7 Q6.1 13.8 6.4 13.2
       C7.4 13.2 7.9 12.2 7.6 11.5 C7.2 10.4 6.7 9.8 6.1 9 C4.6 6.6 3.2 4 2.9 1.4 C2.9 -0.4 2.6 -1.6 2.6 -3`,
    ),
    creases: strokes(
      path(
        `M2.6 11.4 Q3.5 12.6 4 14.3 M4 11.3 Q4.9 12.4 5.4 14 M5.1 11 Q6 12 6.5 13.5
         M6 10.6 Q6.8 11.4 7.3 12.9`,
      ),
      0.22,
    ),
  },
  /** With the toes drawn together inside a shoe. */
  shod: {
    outlines: path(
      `M-2.6 -3 C-2.6 -1.6 -3.1 -0.4 -3 1.2 C-2.9 3.4 -3.5 6 -3.2 7.6 C-1 9.6 1 12.6 4 13
       C6 13 6.8 11.4 6 9.2 C4.6 6.6 3.2 4 2.9 1.4 C2.9 -0.4 2.6 -1.6 2.6 -3`,
    ),
    creases: [],
  },
  raised: {
    outlines: path(
      `M-2.6 -3 C-2.6 -2 -3 -1.2 -3 0 C-3.2 1.4 -3.6 2.8 -3 4.2 C-2 6 -1 8.6 -0.4 11.4
       C0 13.2 1.8 14.6 3.6 15 C5.2 15.2 6.5 14.2 6.3 12.8 C5.9 10 4 6 3.2 3 C2.7 1 2.7 -1.6 2.6 -3`,
    ),
    creases: strokes(
      path(
        'M2.2 12.6 Q3 13.6 3.4 15.2 M3.5 12.5 Q4.3 13.5 4.7 15.1 M4.6 12.2 Q5.4 13.2 5.7 14.6',
      ),
      0.22,
    ),
  },
} satisfies Record<string, Foot>;
export type Stance = keyof typeof FEET;

export function onWrist(arm: Limb, side: Side): (point: Point) => Point {
  const widen = arm.radius(LEVEL.wrist) / DRAWN.wrist;
  return ([x, y]) =>
    onSide(side, [arm.centre(LEVEL.wrist) + x * widen, LEVEL.wrist + y]);
}

/** The foot that bears the weight points more nearly at us. */
const TURN_OUT = { [-1]: 0.04, 1: -0.1 };
/** Centimetres from the ankle down to the ball of the foot. */
const BALL = 11;

/** A thicker ankle has a foot that is only a little broader. */
export function onAnkle(build: Build, side: Side): (point: Point) => Point {
  const { centre } = legOf(build, side);
  const widen = build.ankle / DRAWN.ankle;
  return ([x, y]) => {
    const breadth = lerp(widen, Math.sqrt(widen), ramp(y, 0, BALL));
    const level = LEVEL.ankle + y;
    const turn = TURN_OUT[side] * Math.max(0, y);
    return onSide(side, [centre(level) + x * breadth + turn, level]);
  };
}
