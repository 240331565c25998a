// The solid forms that a photo of a shoe is matched with, in centimetres.

import { ramp, spaced } from '../../maths/numbers';
import { polyline, type Profile } from '../../maths/profile';

/** Out towards the camera's side, forward from the middle of the sole, and up. */
export type Spot = readonly [out: number, forward: number, up: number];
/** The heights of its heel and of its collar above that. A child's has more girth. */
export type Last = readonly [Top, rise: number, shaft: number, girth: number];
type Top = keyof typeof HEIGHTS;

const LENGTH = 26;
/** Shares of the way back from the toe, at which a last is measured. */
const STATIONS = [0, 0.04, 0.12, 0.3, 0.45, 0.6, 0.72, 0.85, 0.95, 1];
const measured = (...sizes: number[]): Profile =>
  polyline(STATIONS.map((back, at) => [back, sizes[at]!]));
const HALF_WIDTH = measured(1, 2.8, 4.1, 4.9, 4.7, 4.3, 4.1, 3.9, 2.7, 1);
const HEIGHTS = {
  closed: measured(3, 4, 4.8, 6, 7.8, 9.2, 8, 8, 8.6, 8.6),
  shallow: measured(2, 2.8, 3.4, 4.2, 4.4, 4.6, 5, 5.8, 6.6, 6.6),
  court: measured(2.2, 3.2, 4.2, 5, 5, 5.2, 5.6, 6.2, 7, 7),
  backless: measured(2, 2, 3, 5.8, 7, 6, 2.6, 2.6, 2.6, 2.6),
};
/** The power that squares off its top, the stretch that slopes up to a heel, and what that takes from its length. */
const FOOT = { square: 2.4, from: 0.2, to: 0.95, shortens: 0.4 };
/** Where a boot's leg and a heel stand, their radii, and what each centimetre of height adds to those. */
const SHAFT = { back: 0.78, across: 3.4, along: 5.2, flare: 0.05 };
const STEM = { back: 0.9, across: 2, along: 2.2, flare: 0.12 };
const TALLEST_COLLAR = 10;

export const isBoot = (last: Last): boolean => last[2] > TALLEST_COLLAR;

/** A place on the foot, `round` from the near edge of the sole at -1 over the top to the far edge at 1. */
export function onLast(last: Last, back: number, round: number): Spot {
  const [top, rise, , girth] = last;
  const lift = rise * ramp(back, FOOT.from, FOOT.to);
  return [
    -girth * HALF_WIDTH(back) * Math.sin((round * Math.PI) / 2),
    LENGTH * (0.5 - back) + FOOT.shortens * lift,
    lift + girth * HEIGHTS[top](back) * (1 - Math.abs(round) ** FOOT.square),
  ];
}

/** A place on a boot's leg, or below that on its heel, by the angle from its front. */
export function onShaft(last: Last, angle: number, up: number): Spot {
  const [, rise, , girth] = last;
  const { back, across, along, flare } = up < 0 ? STEM : SHAFT;
  return [
    girth * (across + flare * up) * Math.sin(angle),
    onLast(last, back, 1)[1] + girth * (along + flare * up) * Math.cos(angle),
    rise + up,
  ];
}

/** Spots all over it, close enough to give its outline from any side. */
export function surfaceOf(last: Last): Spot[] {
  const [, rise, shaft] = last;
  const foot = spaced(0, 1, 30).flatMap(back =>
    spaced(-1, 1, 7).map(round => onLast(last, back, round)),
  );
  const leg = spaced(-rise, shaft, (rise + shaft) >> 1)
    .filter(up => up < 0 || up > shaft / 3)
    .flatMap(up =>
      spaced(-Math.PI, Math.PI, 19).map(by => onShaft(last, by, up)),
    );
  return [...foot, ...leg];
}

/**
 * A place on a drawn foot, flat and then on a heel, and the place on a last that
 * it shows of a photo from above and then from the side: back, and round.
 */
export const TACKS = [
  [7.7, 13.8, 6.2, 16.3, 0.04, 0, 0.03, -0.4],
  [3.8, 14.2, 2, 15.3, 0.11, -0.62, 0.12, -0.8],
  [5.9, 11.2, 4.4, 13, 0.14, 0, 0.13, 0],
  [8.1, 11, 6.8, 12.8, 0.13, 0.48, 0.11, 0.25],
  [-0.3, 12.1, -0.9, 11.8, 0.28, -0.66, 0.33, -0.84],
  [3.9, 8.2, 3.1, 9.2, 0.29, 0, 0.28, 0],
  [6.2, 8, 5.5, 9, 0.28, 0.4, 0.26, 0.25],
  [-2.2, 9.8, -2.2, 7.6, 0.43, -0.66, 0.56, -0.88],
  [2.4, 4.9, 1.8, 5.2, 0.46, 0, 0.44, 0],
  [4.6, 5.2, 4, 5.2, 0.44, 0.36, 0.42, 0.25],
  [-3.9, 7.6, -3.8, 4.6, 0.55, -0.7, 0.85, -0.88],
  [1.3, 1.4, 1, 1.2, 0.62, 0, 0.6, 0],
  [3.2, 1.8, 3, 1.2, 0.6, 0.28, 0.58, 0.15],
  [-1, 3.8, -1, 3, 0.57, -0.4, 0.62, -0.5],
  [-3.4, 2.4, -3.3, 0.6, 0.66, -0.62, 0.86, -0.62],
] as const;
