import { clamp, lerp } from '../../raster/numbers';
import { type Build, LEVEL } from '../figure/builds';
import { shoulderLine } from '../figure/figure';
import { mean, spaced } from '../geometry/numbers';
import {
  between,
  flowing,
  onSide,
  type Outline,
  type Point,
  type Side,
  sided,
  SIDES,
} from '../geometry/points';
import type { Pin } from '../geometry/warp';
import type { Neckline } from '../landmarks/neckline';

import type { Landmarks } from './body';

/** The part of a garment above the armpits, as it sits on the figure. */
export interface Yoke {
  /** Its right half, from the neck over the shoulder and down the armhole. */
  edge: Outline;
  /** Where the sleeve or the armhole begins. */
  tip: Point;
  neckline: Neckline;
  pins(side: Side): Pin[];
}

/** How far a collar or a hood stands above the base of the neck, and out from its side. */
const STAND = {
  collar: { rise: 3.4, top: 1.1, base: 4.2 },
  hood: { rise: 7, top: 3.4, base: 7.4 },
};
/** The share of its flat width that a neck opening keeps when worn. */
const NECK_SHARE = 0.74;
const DEEPEST_NECK = 44;

export function tailorYoke(
  { mask, bodice, neck }: Landmarks,
  build: Build,
  fit: { armpit: Point; padding: number; stretch: number },
): Yoke {
  const slope = shoulderLine(build);
  const onShoulder = (x: number): Point => [x, slope(x) - fit.padding];
  const worn = (points: Record<Side, Point>): number =>
    (mean(SIDES.map(side => side * points[side][0])) / bodice.chest) *
    build.flatChest *
    NECK_SHARE;

  const sleeveless = bodice.sleeves === 'none';
  const stand = neck.style === 'plain' ? null : STAND[neck.style];
  const tip = onShoulder(
    sleeveless
      ? clamp(
          worn(bodice.shoulder) * 0.95,
          build.neck + (stand?.base ?? 2) + 2,
          build.shoulder - 0.5,
        )
      : build.shoulder + fit.padding * 0.6,
  );
  const start = onShoulder(
    stand
      ? build.neck + stand.base
      : clamp(
          worn(neck.ends) - 0.6,
          build.neck + 0.9,
          tip[0] - (sleeveless ? 1 : 5),
        ),
  );
  const end: Point = stand ? [build.neck - 0.1, LEVEL.neck - 1.4] : start;
  const depth = clamp(
    neck.depth * fit.stretch * 0.9,
    4.6,
    DEEPEST_NECK - end[1],
  );
  const crest: Point | null = stand && [
    build.neck + stand.top + fit.padding * 0.5,
    LEVEL.neck - stand.rise,
  ];

  const hollow: Point = [
    lerp(tip[0], fit.armpit[0], 0.25) - (sleeveless ? 0.9 : 0),
    lerp(tip[1], fit.armpit[1], 0.6),
  ];
  const collar: Outline = crest
    ? flowing([
        [build.neck - 1, crest[1] - 0.7],
        crest,
        [
          lerp(crest[0], start[0], neck.style === 'hood' ? 0.9 : 0.5),
          lerp(crest[1], start[1], 0.55),
        ],
        start,
      ])
    : [];

  return {
    tip,
    neckline: {
      ends: sided(side => onSide(side, end)),
      depth,
      shape: neck.shape,
    },
    edge: [
      ...collar,
      ...spaced(start[0], tip[0], 10).map(onShoulder),
      ...flowing([tip, hollow, fit.armpit]),
    ],
    pins(side) {
      const shoulder = bodice.shoulder[side];
      const onTop = (x: number): Point => [
        x,
        Math.min(mask.topAt(x), shoulder[1]) + 0.5,
      ];
      const out = (chests: number): number =>
        (neck.ends[-1][0] + neck.ends[1][0]) / 2 + side * chests * bodice.chest;
      const base: Point =
        neck.style === 'hood'
          ? [out(0.68), Math.max(onTop(out(0.68))[1], neck.ends[side][1])]
          : stand
            ? onTop(out(0.52))
            : neck.ends[side];
      const level = lerp(shoulder[1], bodice.armpit, 0.6);
      const pins: Pin[] = [
        { place: start, cloth: base },
        {
          place: onShoulder((start[0] + tip[0]) / 2),
          cloth:
            neck.style === 'hood'
              ? between(base, shoulder, 0.5)
              : onTop((base[0] + shoulder[0]) / 2),
        },
        { place: tip, cloth: shoulder },
      ];
      if (sleeveless)
        pins.push({
          place: hollow,
          cloth: [side * (mask.reachAt(side, level) - 0.5), level],
        });
      if (crest)
        pins.push({
          place: crest,
          cloth:
            neck.style === 'hood'
              ? [out(0.42), lerp(neck.top, base[1], 0.3)]
              : [out(0.35), neck.top + 0.5],
        });
      return pins.map(pin => ({ ...pin, place: onSide(side, pin.place) }));
    },
  };
}
