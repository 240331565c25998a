import { ramp, spaced } from '../../maths/numbers';
import {
  between,
  flowing,
  moved,
  onSide,
  type Outline,
  type Point,
  type Side,
  SIDES,
} from '../../maths/points';
import { polyline, type Profile } from '../../maths/profile';
import type { Cloth } from '../cloth/cloth';
import { commonest, dabberOf, unlikeness } from '../cloth/colours';
import type { Swatch } from '../cloth/swatch';
import type { Build } from '../figure/builds';
import { shoulderLine } from '../figure/figure';
import { LEVEL } from '../figure/measurements';
import type { Pin } from '../geometry/warp';
import { COLLARS, DRAWN_NECK, type DrawnCollar, LAPEL } from '../kinds/collars';
import type { Neck } from '../landmarks/neck';
import type { Ply } from '../paint/panel';
import { type Material, sketch } from '../sketch/sketch';

import type { Landmarks } from './body';

/** The right half of the cloth that stands round the neck. */
interface Stand {
  /** Where it closes on the neck, and where it meets the shoulder. */
  throat: Point;
  base: Point;
  edge: Outline;
  /** Its base first, each with its place on that side of the cloth. */
  pins(side: Side): [base: Pin, ...others: Pin[]];
}

/**
 * In centimetres up from the base of the neck and out from its side. Under a
 * drawn collar it lies low.
 */
const STANDS = {
  own: { rise: 2.8, crest: 1.1, base: 4.2, throat: 1.4 },
  covered: { rise: 1, crest: 0.6, base: 4.2, throat: 1.4 },
};
/** Where its crest and base lie in a photo, in chests from the middle. */
const FLAT = { crest: 0.35, base: 0.52, point: 0.42 };
/** The point of the photo's shirt collar is pinned here, under that of the drawn one. */
const POINT = { out: 2, level: 33.6 };

/** Points on a collar's leaf in a photo, in chests from the middle of the neck. */
const ON_LEAF: Outline = [
  [0.36, 0.02],
  [0.38, 0.12],
  [0.3, 0.14],
  [0.36, 0.2],
  [0.26, 0.24],
];
/** Points on a hood, in chests from the middle and below the outline. */
const HOOD_RIM = { across: spaced(-0.45, 0.45, 7), down: [0.08, 0.18] };
/** A contrasting collar is one colour at more than this share of them, and this unlike the rest. */
const CONTRAST = { share: 0.65, unlikeness: 2.5 };

export function tailorStand(
  { mask, bodice, neck }: Landmarks,
  build: Build,
  padding: number,
): Stand | null {
  if (neck.collar === 'none') return null;
  const isOwn = neck.collar === 'own';
  const stand = STANDS[isOwn ? 'own' : 'covered'];
  const crest: Point = [
    build.neck + stand.crest + padding / 2,
    LEVEL.neck - stand.rise,
  ];
  const base: Point = [
    build.neck + stand.base,
    shoulderLine(build)(build.neck + stand.base) - padding,
  ];
  const [middle, level] = between(neck.ends[-1], neck.ends[1], 0.5);

  return {
    throat: [build.neck, LEVEL.neck - stand.throat],
    base,
    edge: flowing([
      [build.neck - 1, crest[1] - 1],
      crest,
      between(crest, base, 0.5),
      base,
    ]),
    pins(side) {
      const out = (chests: number): number =>
        middle + side * chests * bodice.chest;
      const foot = Math.max(
        level,
        Math.min(mask.topAt(out(FLAT.base)), bodice.shoulder[side][1]),
      );
      const point: Pin = {
        place: [build.neck + POINT.out, POINT.level],
        cloth: [out(FLAT.point), level + neck.depth],
      };
      return [
        { place: base, cloth: [out(FLAT.base), foot] },
        {
          place: crest,
          cloth: [out(FLAT.crest), isOwn ? neck.top : level - 1],
        },
        ...(neck.collar === 'shirt' ? [point] : []),
      ];
    },
  };
}

/** The colour at these points if it is plainly another, or else the swatch. */
export function contrastAt(
  seen: Outline,
  cloth: Cloth,
  swatch: Swatch,
): Material {
  const { colour, share } = commonest(seen.map(dabberOf(cloth, 1)));
  return share > CONTRAST.share &&
    unlikeness(colour, swatch.colour) > CONTRAST.unlikeness
    ? colour
    : swatch;
}

/** The garment's own cloth, unless the photo shows a hood of another colour or trimmed with fur. */
export function hoodOf(
  cloth: Cloth,
  { mask, bodice }: Landmarks,
  swatch: Swatch,
): Material {
  const seen = HOOD_RIM.across.flatMap(out =>
    HOOD_RIM.down.map((down): Point => {
      const x = out * bodice.chest;
      return [x, mask.topAt(x) + down * bodice.chest];
    }),
  );
  return contrastAt(seen, cloth, swatch);
}

/** The garment's own cloth, unless the photo shows a collar of another colour. */
export function facingOf(
  cloth: Cloth,
  { bodice, neck }: Landmarks,
  swatch: Swatch,
): Material {
  const middle = between(neck.ends[-1], neck.ends[1], 0.5);
  const seen = SIDES.flatMap(side =>
    ON_LEAF.map(point => moved(middle, onSide(side, point), bodice.chest)),
  );
  return contrastAt(seen, cloth, swatch);
}

export function drawnCollarOf(
  { collar }: Neck,
  buttoned: boolean,
): DrawnCollar | null {
  if (collar === 'shirt' && buttoned) return COLLARS.buttoned;
  return collar === 'shirt' || collar === 'roll' || collar === 'hood'
    ? COLLARS[collar]
    : null;
}

/** From a drawn collar to the figure's neck. An open front takes the leaves apart with it. */
export function roundNeck(
  neck: number,
  gap: Profile | null = null,
): (point: Point) => Point {
  return ([x, y]) => {
    const out =
      Math.abs(x) + (neck - DRAWN_NECK) * Math.min(1, Math.abs(x) / DRAWN_NECK);
    const apart = gap
      ? gap(y) *
        ramp(y, LEVEL.neck - 2, LEVEL.shoulder) *
        (1 - ramp(out, 0, 3 * DRAWN_NECK))
      : 0;
    return [Math.sign(x) * (out + apart), y];
  };
}

/** Lapels that follow the front's edge down to the level of the button. */
export function tailorLapels(cloth: Swatch, opening: Outline): Ply[] {
  const edge = polyline(opening.map(([x, y]) => [y, x]));
  const button = Math.min(LAPEL.button, opening.at(-1)![1]);
  const level = polyline([
    [LAPEL.top, LAPEL.top],
    [LAPEL.notch, LAPEL.notch],
    [LAPEL.button, button],
  ]);
  return SIDES.flatMap(side =>
    sketch(LAPEL.parts, { cloth }, ([x, y]) =>
      onSide(side, [edge(level(y)) + x, level(y)]),
    ),
  );
}
