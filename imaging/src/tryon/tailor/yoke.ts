import { clamp, lerp, spaced } from '../../maths/numbers';
import {
  between,
  flowing,
  meanOfSides,
  onSide,
  type Outline,
  type Point,
  type Side,
  type Sided,
  sided,
} from '../../maths/points';
import type { Build } from '../figure/builds';
import { shoulderLine } from '../figure/figure';
import type { Pin } from '../geometry/warp';
import type { Neckline } from '../landmarks/neckline';

import type { Landmarks } from './body';
import { tailorCollar } from './collar';

/** The part of a garment above the armpits, as it sits on the figure. */
export interface Yoke {
  /** Its right half, from the neck over the shoulder and down the armhole. */
  edge: Outline;
  /** Where the sleeve or the armhole begins. */
  tip: Point;
  neckline: Neckline;
  pins(side: Side): Pin[];
}

/** The share of its flat width, and of its depth, that a neck opening keeps when worn. */
const WORN = { width: 0.72, depth: 0.9 };
/** Centimetres: a neckline clears the throat, and ends above the bust. */
const SHALLOWEST_NECK = 4.6;
const LOWEST_NECK = 44;

export function tailorYoke(
  found: Landmarks,
  build: Build,
  fit: { armpit: Point; padding: number; stretch: number },
): Yoke {
  const { mask, bodice, neck } = found;
  const slope = shoulderLine(build);
  const onShoulder = (x: number): Point => [x, slope(x) - fit.padding];
  const worn = (points: Sided<Point>): number =>
    (meanOfSides(side => side * points[side][0]) / bodice.chest) *
    build.flatChest *
    WORN.width;

  const collar = tailorCollar(found, build, fit.padding);
  const sleeveless = bodice.sleeves === 'none';
  const strap = clamp(
    worn(bodice.shoulder),
    (collar?.base[0] ?? build.neck + 2) + 2,
    build.shoulder - 0.5,
  );
  const tip = onShoulder(
    sleeveless ? strap : build.shoulder + fit.padding * 0.6,
  );
  const widestNeck = tip[0] - (sleeveless ? 1 : 5);
  const start =
    collar?.base ??
    onShoulder(clamp(worn(neck.ends) - 0.4, build.neck + 0.9, widestNeck));
  const throat = collar?.throat ?? start;
  const hollow: Point = [
    lerp(tip[0], fit.armpit[0], 0.25) - (sleeveless ? 0.9 : 0),
    lerp(tip[1], fit.armpit[1], 0.6),
  ];

  function pins(side: Side): Pin[] {
    const shoulder = bodice.shoulder[side];
    const neckPins =
      collar?.pins(side) ??
      ([{ place: start, cloth: neck.ends[side] }] as const);
    const [x, y] = between(neckPins[0].cloth, shoulder, 0.5);
    // A hood covers the shoulder seam, so the outline cannot be followed there.
    const seam =
      neck.style === 'hood' ? y : Math.min(mask.topAt(x), shoulder[1]) + 0.5;
    const level = lerp(shoulder[1], bodice.armpit, 0.6);
    const right: Pin[] = [
      ...neckPins,
      { place: onShoulder((start[0] + tip[0]) / 2), cloth: [x, seam] },
      { place: tip, cloth: shoulder },
    ];
    if (sleeveless)
      right.push({
        place: hollow,
        cloth: [side * mask.reachAt(side, level), level],
      });
    return right.map(pin => ({ ...pin, place: onSide(side, pin.place) }));
  }

  return {
    tip,
    pins,
    neckline: {
      ends: sided(side => onSide(side, throat)),
      depth: clamp(
        neck.depth * fit.stretch * WORN.depth,
        SHALLOWEST_NECK,
        LOWEST_NECK - throat[1],
      ),
      shape: neck.shape,
    },
    edge: [
      ...(collar?.edge ?? []),
      ...spaced(start[0], tip[0], 10).map(onShoulder),
      ...flowing([tip, hollow, fit.armpit]),
    ],
  };
}
