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
import { NECK_FLARE, shoulderLine } from '../figure/figure';
import type { Pin } from '../geometry/warp';
import type { UpperCut } from '../kinds/cuts';
import type { Neckline } from '../landmarks/neckline';

import { flatChestOf, type Landmarks } from './body';
import { tailorStand } from './collar';

/** The part of a garment above the armpits, as it sits on the figure. */
export interface Yoke {
  /** Its right half, from the neck over the shoulder and down the armhole. */
  edge: Outline;
  /** Where the sleeve or the armhole begins. */
  tip: Point;
  /** Null when it is strapless. */
  neckline: Neckline | null;
  pins(side: Side): Pin[];
}

/** The share of its flat width, and of its depth, that a neck opening keeps when worn. */
const WORN = { width: 0.68, depth: 0.72 };
/** In centimetres: a neckline clears the throat, and a strap and a shoulder are at least this wide. */
const LEAST = { depth: 4.4, strap: 1.2, shoulder: 4.5, besideCollar: 3 };
/** The lowest level of a neckline on bare skin, and over another piece. */
const LOWEST_NECK = { bare: 42, over: 60 };
/** An armhole is deepest at these shares of the way across and down it, by `scoop` centimetres more if bare. */
const HOLLOW = { across: 0.25, down: 0.6, scoop: 0.7 };
/** A strapless edge: centimetres above the armpit, at shares of the way out from the middle. */
const SWEETHEART: Outline = [
  [0, 2],
  [0.45, 3.4],
  [0.85, 2.4],
  [1, 0],
];

function strapless(armpit: Point): Yoke {
  const edge = flowing(
    SWEETHEART.map(([out, up]) => [out * armpit[0], armpit[1] - up]),
  );
  return { edge, tip: armpit, neckline: null, pins: () => [] };
}

export function tailorYoke(
  found: Landmarks,
  cut: UpperCut,
  build: Build,
  fit: { armpit: Point; padding: number; isOver: boolean },
): Yoke {
  const { mask, bodice, neck } = found;
  if (bodice.sleeves === 'strapless') return strapless(fit.armpit);
  const slope = shoulderLine(build);
  const onShoulder = (x: number): Point => [x, slope(x) - fit.padding];
  const centimetres = flatChestOf(build) / bodice.chest;
  const worn = (points: Sided<Point>): number =>
    meanOfSides(side => side * points[side][0]) * centimetres * WORN.width;

  const stand = tailorStand(found, build, fit.padding);
  const sleeveless = bodice.sleeves === 'none';
  const strap = clamp(
    worn(bodice.shoulder),
    (stand?.base[0] ?? build.neck) + LEAST.besideCollar,
    build.shoulder,
  );
  const tip = onShoulder(sleeveless ? strap : build.shoulder + fit.padding / 2);
  const widestNeck = tip[0] - (sleeveless ? LEAST.strap : LEAST.shoulder);
  const start =
    stand?.base ??
    onShoulder(clamp(worn(neck.ends), build.neck + NECK_FLARE, widestNeck));
  const throat = stand?.throat ?? start;
  const hollow: Point = [
    lerp(tip[0], fit.armpit[0], HOLLOW.across) -
      (sleeveless ? HOLLOW.scoop : 0),
    lerp(tip[1], fit.armpit[1], HOLLOW.down),
  ];

  function pins(side: Side): Pin[] {
    const shoulder = bodice.shoulder[side];
    const neckPins =
      stand?.pins(side) ??
      ([{ place: start, cloth: neck.ends[side] }] as const);
    const [x, y] = between(neckPins[0].cloth, shoulder, 0.5);
    // A hood covers the shoulder seam, so the outline cannot be followed there.
    const seam =
      neck.collar === 'hood' ? y : Math.min(mask.topAt(x), shoulder[1]) + 0.5;
    const level = lerp(shoulder[1], bodice.armpit, HOLLOW.down);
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

  const depth =
    neck.collar === 'lapel'
      ? cut.neckDepth * flatChestOf(build)
      : (neck.collar === 'shirt'
          ? cut.neckDepth * bodice.chest
          : neck.depth / neck.sag) *
        centimetres *
        WORN.depth;
  return {
    tip,
    pins,
    neckline: {
      ends: sided(side => onSide(side, throat)),
      depth: clamp(
        depth,
        LEAST.depth,
        LOWEST_NECK[fit.isOver ? 'over' : 'bare'] - throat[1],
      ),
      shape: neck.shape,
    },
    edge: [
      ...(stand?.edge ?? []),
      ...spaced(start[0], tip[0], 10).map(onShoulder),
      ...flowing([tip, hollow, fit.armpit]),
    ],
  };
}
