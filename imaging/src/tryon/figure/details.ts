import { onSide, type Outline, SIDES } from '../../maths/points';
import type { Bump } from '../paint/relief';

import { LEVEL } from './builds';

export function paired(bump: Bump): Bump[] {
  return SIDES.map(side => ({ ...bump, centre: onSide(side, bump.centre) }));
}

export const EAR: Outline = [
  [-1, 0.4],
  [0.5, -0.2],
  [0.8, 1.8],
  [0, 4.2],
  [-1.2, 4.8],
];

/** A relaxed hand below a wrist of radius 2, from its outer edge round to the thumb. */
export const HAND: Outline = [
  [2, -0.5],
  [2.2, 3],
  [2.7, 7.6],
  [2.1, 11.8],
  [0.7, 15],
  [-0.7, 15.9],
  [-1.6, 14.8],
  [-1.4, 11.8],
  [-2.1, 11.9],
  [-2.7, 10],
  [-2.9, 6.2],
  [-2.3, 2.8],
  [-2, -0.5],
];
export const FINGER_GAPS: Outline[] = [
  [
    [-1.2, 6.6],
    [-0.8, 9.4],
    [-1.4, 12.2],
    [-1.3, 9.4],
  ],
  [
    [0.7, 9.4],
    [0.5, 12.6],
    [-0.6, 15.8],
    [0.2, 12.6],
  ],
  [
    [1.8, 9],
    [1.5, 12],
    [0.6, 14.9],
    [1.25, 12],
  ],
];

/** A foot turned a little outwards, below an ankle of radius 2.7. */
export const FOOT: Outline = [
  [2.6, -1],
  [3, 2],
  [4.2, 6],
  [6, 9.6],
  [5.4, 11.4],
  [2, 12.2],
  [-1, 11.4],
  [-2.2, 8],
  [-3, 4.5],
  [-2.7, -1],
];

export const FEATURES: Bump[] = [
  { centre: [0, 14.2], spread: [0.9, 2], height: 0.75 },
  { centre: [0, 18], spread: [1.8, 0.7], height: 0.22 },
  ...paired({ centre: [3.1, LEVEL.eyes], spread: [2, 1.4], height: -0.45 }),
];
