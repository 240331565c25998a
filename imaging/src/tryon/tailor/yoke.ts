import { clamp, lerp, spaced } from '../../maths/numbers';
import {
  between,
  flowing,
  meanOfSides,
  onSide,
  type Point,
  type Side,
  type Sided,
  sided,
} from '../../maths/points';
import { polyline } from '../../maths/profile';
import type { Build } from '../figure/builds';
import { NECK_FLARE, shoulderCap, shoulderLine } from '../figure/figure';
import { LEVEL } from '../figure/measurements';
import type { Pin } from '../geometry/warp';

import { bareYoke } from './bareYoke';
import { flatChestOf } from './body';
import { drawnCollarOf, tailorStand } from './collar';
import type { Landmarks, Setting } from './setting';
import type { Yoke } from './yokeShape';

/** A neck opening and sleeveless shoulders keep these shares of their flat width when worn. At any size the opening is so many centimetres deep for each chest. */
const WORN = { width: 0.68, sleeveless: 0.72, depth: 17 };
/** In centimetres: a strap and a shoulder are at least this wide. */
const LEAST = { strap: 2, shoulder: 4.5, besideCollar: 3.8 };
/** A neckline clears the throat if it is this deep for half the neck's width. */
const THROAT = 1;
/** The lowest level of a neckline on bare skin, and over another piece. */
const LOWEST_NECK = { bare: 44.5, over: 60 };
/** As a share of the figure's shoulders. */
const WIDEST_NECK = 0.62;
/** In chests: the least of a photo that lies between the neck and the shoulder's tip. */
const BESIDE_NECK = 0.08;
/** On a hanger a neck sags open, this many times as deep. */
const HANGER_SAG = 1.25;
/** Centimetres from the shoulder seam out to the edge of the arm. Any more looks puffed. */
const WIDEST_SLEEVE_HEAD = 5;
/** An armhole is deepest at these shares of the way across and down it, by `scoop` centimetres more if bare. */
const HOLLOW = { across: 0.25, down: 0.6, scoop: 0.7 };

export function tailorYoke(
  found: Landmarks,
  build: Build,
  fit: { armpit: Point; padding: number },
  setting: Setting,
): Yoke {
  const { mask, bodice, neck } = found;
  const slope = shoulderLine(build);
  const cap = shoulderCap([build.shoulder, LEVEL.shoulder], build.arm);
  const round = polyline(cap);
  const onShoulder = (x: number): Point => [
    x,
    (x > build.shoulder ? round : slope)(x) - fit.padding,
  ];
  if (bodice.bare) return bareYoke(bodice, bodice.bare, fit.armpit, onShoulder);
  const centimetres = flatChestOf(build) / bodice.chest;
  const sleeveless = bodice.sleeves === 'none';
  const outOf = (points: Sided<Point>): number =>
    meanOfSides(side => side * points[side][0]);

  const drawn = drawnCollarOf(found, setting);
  const stand = tailorStand(found, drawn, build, fit.padding);
  const neckWidth =
    outOf(neck.ends) * centimetres * WORN[sleeveless ? 'sleeveless' : 'width'];
  // A neck that was stretched, or was near the camera, is drawn in with its straps.
  const drawnIn = Math.min(1, (WIDEST_NECK * build.shoulder) / neckWidth);
  const strap = clamp(
    outOf(bodice.shoulder) * centimetres * WORN.sleeveless * drawnIn,
    (stand?.base[0] ?? build.neck) + LEAST.besideCollar,
    build.shoulder,
  );
  const armhole = Math.max(build.shoulder, cap.at(-1)![0] - WIDEST_SLEEVE_HEAD);
  const tip = onShoulder(sleeveless ? strap : armhole + fit.padding / 2);
  const widestNeck = tip[0] - (sleeveless ? LEAST.strap : LEAST.shoulder);
  const start =
    stand?.base ??
    onShoulder(clamp(neckWidth * drawnIn, build.neck + NECK_FLARE, widestNeck));
  const throat = stand?.throat ?? start;
  const hollow: Point = [
    lerp(tip[0], fit.armpit[0], HOLLOW.across) -
      (sleeveless ? HOLLOW.scoop : 0),
    lerp(tip[1], fit.armpit[1], HOLLOW.down),
  ];

  function pins(side: Side): Pin[] {
    const [tipX, tipY] = bodice.shoulder[side];
    // A neck that lies askew must not cross the shoulder's tip.
    const clear = side * neck.base[side][0] + BESIDE_NECK * bodice.chest;
    const shoulder: Point = [side * Math.max(side * tipX, clear), tipY];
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

  const sag = bodice.sleeves === 'alongside' ? HANGER_SAG : 1;
  const depth =
    neck.collar === 'lapel'
      ? neck.depth * centimetres
      : (WORN.depth * neck.depth * (sleeveless ? 1 : drawnIn)) /
        sag /
        bodice.chest;
  return {
    tip,
    pins,
    drawn,
    neckline: {
      ends: sided(side => onSide(side, throat)),
      depth: clamp(
        depth,
        drawn ? drawn.throat - throat[1] : THROAT * build.neck,
        LOWEST_NECK[setting.over > 0 ? 'over' : 'bare'] - throat[1],
      ),
      askew: 0,
      shape: neck.collar === 'lapel' ? 'v' : neck.shape,
    },
    edge: [
      ...(stand?.edge ?? []),
      ...spaced(start[0], tip[0], 10).map(onShoulder),
      ...flowing([tip, hollow, fit.armpit]),
    ],
  };
}
