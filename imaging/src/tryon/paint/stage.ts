import type { Point } from '../../maths/points';

export const PICTURE = { width: 900, height: 1350 };
export const PIXELS_PER_CM = 6.6;
/** Pixels above the head, which leave room for a hat. */
const HEADROOM = 88;

/** From centimetres, measured from the crown of the head, to pixels. */
export function onStage({ 0: x, 1: y }: Point): Point {
  return [PICTURE.width / 2 + x * PIXELS_PER_CM, HEADROOM + y * PIXELS_PER_CM];
}
