import { clamp, mean, spaced } from '../../maths/numbers';
import {
  between,
  distance,
  moved,
  type Point,
  type Side,
  type Sided,
  SIDES,
} from '../../maths/points';
import { brightnessOf } from '../../raster/colour';
import { colourAt, pixelsOf } from '../../raster/sampler';
import type { Cloth } from '../cloth/cloth';

/** Each shape's width, from 1 at the shoulders (0) to nothing at its lowest (1). */
const SHAPES = {
  round: (down: number): number => Math.sqrt(1 - down ** 2),
  scoop: (down: number): number => (1 - down ** 3) ** 0.45,
  v: (down: number): number => 1 - down ** 1.5,
  unbuttoned: (down: number): number => 1 - down ** 2,
};
export type NecklineShape = keyof typeof SHAPES;

/** The front edge of the neck opening. */
export interface Neckline {
  /** Where it leaves each shoulder. */
  ends: Sided<Point>;
  depth: number;
  shape: NecklineShape;
}

/** Added to every brightness, so that the grain of a dark photo is no edge. */
const NOISE = 110;
/** A step of this much in the logarithm of brightness is as good as any larger one. */
const CLEAR_STEP = 0.09;
/** Pixels either side of the line that are compared. */
const REACH = 2;
/** Following the outline gains a line this much, and leaving the cloth costs it as much. */
const OUTLINE_STEP = 0.3;
/** The share of the line next to the shoulder, where every neckline runs alike, is not read. */
const BELOW_SHOULDER = 0.25;
/** What steps count for if they all go one way, with a bias to the inside being darker. */
const SAME_WAY = { weight: 0.6, bias: 0.1 };

/** The point of a neckline that is `down` (0 to 1) of the way to its lowest. */
export function onNeckline(
  { ends, depth, shape }: Neckline,
  side: Side,
  down: number,
): Point {
  const middle = between(ends[-1], ends[1], 0.5);
  return moved(
    between(middle, ends[side], SHAPES[shape](down)),
    [0, depth],
    down,
  );
}

/**
 * How surely the photo shows an edge along this line. An edge changes the cloth
 * across the line but not along it, and the same way all round. A print does not.
 */
export function edgeStrength(cloth: Cloth, line: Neckline): number {
  const texture = pixelsOf(cloth.texture);
  const brightness = (x: number, y: number): number =>
    NOISE + brightnessOf(colourAt(texture, (x * 256) | 0, (y * 256) | 0));
  const step = (at: Point, dx: number, dy: number): number =>
    clamp(
      Math.log(
        brightness(at[0] + dx, at[1] + dy) / brightness(at[0] - dx, at[1] - dy),
      ) / CLEAR_STEP,
      -1,
      1,
    );

  const halves = SIDES.map(side => {
    const points = spaced(BELOW_SHOULDER, 1, 13).map(share =>
      onNeckline(
        line,
        side,
        line.shape === 'v' ? share : Math.sin((share * Math.PI) / 2),
      ),
    );
    const readings = points.slice(1).map((point, index) => {
      if (!cloth.mask.has(point[0], point[1] + 1))
        return { across: 0, along: OUTLINE_STEP };
      if (!cloth.mask.has(point[0] - side, point[1] - 1))
        return { across: OUTLINE_STEP, along: 0 };
      const [from, to] = [
        cloth.toTexture(points[index]!),
        cloth.toTexture(point),
      ];
      const [dx, dy] = moved(
        [0, 0],
        moved(to, from, -1),
        (side * REACH) / (distance(from, to) || 1),
      );
      return { across: step(to, dy, -dx), along: Math.abs(step(to, dx, dy)) };
    });
    return (
      mean(readings.map(({ across, along }) => Math.abs(across) - along)) +
      SAME_WAY.weight *
        Math.abs(mean(readings.map(({ across }) => across)) + SAME_WAY.bias)
    );
  });
  // A fold or a sunbeam shows on one side only.
  return (mean(halves) + Math.min(...halves)) / 2;
}
