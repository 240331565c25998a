import { radians } from '../maths/numbers';
import { centreOf, type Point, type Size, symmetryOf } from '../maths/points';
import { isSolid, type Plane, sample } from '../raster/plane';
import type { Reading } from '../reading';

import { hangs } from './hangs';

/**
 * The chance needed for each number of quarter turns. A wrong turn is worse
 * than none, and few photos are taken upside down.
 */
const SURE_TURNS = [0.5, 0.8, 0.99, 0.8];
/** In degrees. A wider search finds false diagonals. */
const MOST_TILT = 25;
/** Straightening must make the two halves this alike, and gain this much. */
const SYMMETRY = { least: 0.92, gain: 0.025 };
const SAMPLE_STEP = 5;

/** Degrees clockwise that make a shape's left and right halves match best. */
export function straighteningTurn(mask: Plane, size: Size): number {
  const stretch = size.width / mask.width / (size.height / mask.height);
  const points: Point[] = [];
  for (let y = 0; y < mask.height; y += SAMPLE_STEP) {
    for (let x = 0; x < mask.width; x += SAMPLE_STEP) {
      if (isSolid(mask.data[y * mask.width + x]!))
        points.push([x * stretch, y]);
    }
  }
  if (points.length === 0) return 0;
  const middle = centreOf(points);
  const cover = (x: number, y: number): number => sample(mask, x / stretch, y);
  const symmetryAfter = (turn: number): number =>
    symmetryOf(points, cover, middle, -radians(turn));

  let best = 0;
  let toBeat = Math.max(symmetryAfter(0) + SYMMETRY.gain, SYMMETRY.least);
  for (let turn = -MOST_TILT; turn <= MOST_TILT; turn++) {
    const symmetry = symmetryAfter(turn);
    if (symmetry > toBeat) [best, toBeat] = [turn, symmetry];
  }
  return best;
}

/** Degrees clockwise that set a garment upright. Other things stay as shot. */
export function uprightTurn({ area, mask, scores }: Reading): number {
  if (!hangs(scores)) return 0;
  const quarters = scores.turns.findIndex(
    (chance, count) => chance >= SURE_TURNS[count]!,
  );
  return Math.max(quarters, 0) * 90 + straighteningTurn(mask, area);
}
