import { clamp, lerp, ramp, spaced } from '../../maths/numbers';
import {
  distance,
  meanOfSides,
  type Outline,
  type Point,
  type Side,
  type Sided,
  sided,
  SIDES,
} from '../../maths/points';
import { curve, type Profile } from '../../maths/profile';
import { type Cloth, cutFrom } from '../cloth/cloth';
import type { Swatch } from '../cloth/swatch';
import { LEVEL } from '../figure/measurements';
import { laidFlat, outlineOf, unwrapped, wrapped } from '../geometry/patch';
import { LOWER_CUTS } from '../kinds/cuts';
import { HEMS, hemsOf, ROOM } from '../kinds/labels';
import { lookUp } from '../kinds/lookUp';
import { findTrousers, type TrouserLeg } from '../landmarks/lower';
import type { Panel } from '../paint/panel';
import { bands, gleam, shade, strokes } from '../sketch/shapes';
import { madeOf } from '../sketch/sketch';

import { creasesOf } from './drape';
import {
  CLOTH_FINISH,
  covered,
  type Fitting,
  type Piece,
  type Tailored,
} from './fitting';
import {
  CUFF,
  FORK,
  halfOf,
  LEG_GAP,
  type Legs,
  type Shape,
} from './trouserPattern';

export interface TailoredLegs extends Tailored {
  inBoots: boolean;
}

/** What gives a photo its scale, in centimetres: half the hips laid flat, and a full-length leg. */
const FLAT = { hip: 24.5, length: 100 };
/** The flat width in centimetres of a leg that clings (0) and of one that falls straight (1), from fork to ankle. */
const FLAT_LEG = {
  clinging: curve([
    [LEVEL.crotch, 22],
    [LEVEL.knee, 14],
    [LEVEL.ankle, 10.5],
  ]),
  straight: curve([
    [LEVEL.crotch, 31],
    [LEVEL.knee, 26],
    [LEVEL.ankle, 25],
  ]),
};
/** Shares of the way down: where the hips and the legs are measured, and where the seat's pins stop. */
const MEASURED_AT = { hip: 0.6, leg: [0.15, 0.55, 0.92], seatPins: 0.7 };
/** The floor beside a leg is what a cut-out most often keeps, so only this much across is used. */
const USED_ACROSS = [0.08, 0.98] as const;
/** Trousers no fuller than this at the shin go inside boots. */
const INTO_BOOTS = 0.6;
/** Centimetres by which a full hem falls further, on to the shoe. */
const OVER_SHOE = 5;
/** A cuffed leg narrows to less than this share of its width at the knee. */
const CUFFED = 0.8;
/** A leg is at most this much fuller than its hem. More is a fold in the photo, and would balloon. */
const MOST_TAPER = 0.25;
/** Centimetres that the shortest shorts ride up. */
const RIDE_UP = 3;
const SUIT = { fullness: 0.52, crease: { width: 0.5, gleam: 0.09 } };

function sew(
  { build, girth }: Fitting,
  shape: Shape,
  clothOf: (
    side: Side,
    half: TrouserLeg,
    outlines: Outline[],
  ) => Pick<Panel, 'texture' | 'pins' | 'marks'>,
): TailoredLegs {
  const { hem, boots } = shape;
  const isTall = boots < LEVEL.shin;
  const inBoots =
    hem > boots && shape.fullness(LEVEL.shin) < INTO_BOOTS / (isTall ? 1 : 2);
  const tucked = inBoots && boots < LEVEL.ankle;
  const fullness: Profile = y =>
    shape.fullness(y) * (tucked ? 1 - ramp(y, boots - 4 * CUFF, boots) : 1);
  const halves: Sided<TrouserLeg & { outer: Profile }> = sided(side =>
    halfOf(build, side, { ...shape, fullness }),
  );
  return {
    inBoots: tucked,
    panels: SIDES.map(side => {
      const half = halves[side];
      const outlines = [outlineOf(half.seat), outlineOf(half.leg)];
      const { marks = [], ...cloth } = clothOf(side, half, outlines);
      const onShoe = creasesOf(
        half.leg,
        (LEVEL.ankle - CUFF - FORK) / (hem - FORK),
        hem - FORK,
      );
      const inseam = spaced(0, 1, 5).map(down => half.leg(0, down));
      const between = shade(bands([inseam], LEG_GAP.shadow), LEG_GAP.shade, 1);
      return {
        ...CLOTH_FINISH,
        ...cloth,
        outlines,
        form: [outlineOf(halves[side === 1 ? -1 : 1].seat)],
        marks: [...marks, hem > LEVEL.shin ? onShoe : between],
      };
    }),
    girth: covered(
      girth,
      sided(side => halves[side].outer),
      shape.waistband,
      hem,
    ),
  };
}

/** Trousers or shorts from pressed cloth; with `waistLevel`, the legs of a jumpsuit. */
export function tailorTrousers(
  piece: Piece,
  cloth: Cloth,
  fitting: Fitting,
  legs: Legs,
  waistLevel?: number,
): TailoredLegs {
  const { build } = fitting;
  const cut = lookUp(LOWER_CUTS, piece.kind);
  const hems = hemsOf(piece.length, cut.hem);
  const long = hems[0] > LEVEL.knee;
  const flat = findTrousers(cloth.mask, long, waistLevel);
  const across = (part: 'seat' | 'leg', down: number): number =>
    meanOfSides(side =>
      distance(flat[side][part](0, down), flat[side][part](1, down)),
    );
  const length = meanOfSides(side =>
    distance(flat[side].seat(0.5, 0), flat[side].leg(0.5, 1)),
  );
  const byHips = FLAT.hip / Math.max(1, across('seat', MEASURED_AT.hip));
  const top = waistLevel === undefined ? build.waistband : legs.waistband;
  const usualHem = clamp(top + length * byHips, ...hems);
  // Baggy trousers have wide hips too, so where their length is known it has an equal say.
  const centimetres =
    usualHem > LEVEL.shin
      ? lerp(byHips, FLAT.length / Math.max(1, length), 0.5)
      : byHips;
  const seen = MEASURED_AT.leg.map((down): Point => {
    const y = lerp(FORK, usualHem, down);
    const [least, most] = [FLAT_LEG.clinging(y), FLAT_LEG.straight(y)];
    const width = across('leg', down) * centimetres * piece.scale;
    return [
      y,
      clamp((width - least) / (most - least), ...ROOM[piece.fit ?? 'seen'].leg),
    ];
  });
  const padding = piece.fit === 'close' ? 0 : cut.padding;
  const isCuffed =
    across('leg', MEASURED_AT.leg.at(-1)!) < CUFFED * across('leg', 0.5);
  const gathered =
    cut.cuffed !== undefined &&
    usualHem > LEVEL.shin &&
    (padding > 0 || isCuffed);
  const tapered = [0, seen.at(-1)![1] + MOST_TAPER] as const;
  const [least, most] =
    gathered && piece.fit !== 'close' ? cut.cuffed! : tapered;
  const fullness = curve(
    seen.map(([y, full]) => [y, clamp(full, least, most)]),
  );

  const overShoe =
    usualHem > LEVEL.shin && !gathered
      ? OVER_SHOE * ramp(fullness(LEVEL.ankle), 0, INTO_BOOTS)
      : 0;
  const rideUp = RIDE_UP * ramp(usualHem, HEMS.knee[0], HEMS.thigh[0]);
  const hem = clamp(
    legs.waistband +
      cut.rise +
      (usualHem + overShoe - rideUp - top) * piece.scale,
    FORK + CUFF,
    LEVEL.ankle + OVER_SHOE,
  );
  const shape = { ...legs, hem, fullness, gathered, padding };
  return sew(fitting, shape, (side, half) => {
    const { seat, leg } = flat[side];
    const { seatPins } = MEASURED_AT;
    return cutFrom(cloth, [
      ...laidFlat(
        (share, down) => half.seat(share, down * seatPins),
        (share, down) => seat(unwrapped(share), down * seatPins),
        4,
      ),
      ...wrapped(
        half.leg,
        (share, down) => leg(lerp(...USED_ACROSS, share), down),
        long ? 7 : 3,
      ),
    ]);
  });
}

/** A suit's photo shows its jacket, so the trousers are made from the same cloth. */
export function tailorSuitTrousers(
  cloth: Swatch,
  fitting: Fitting,
  legs: Legs,
): TailoredLegs {
  const shape = {
    ...legs,
    hem: LEVEL.ankle + OVER_SHOE,
    fullness: () => SUIT.fullness,
    gathered: false,
    padding: 0,
  };
  return sew(fitting, shape, (_side, half, outlines) => ({
    ...madeOf(cloth, outlines),
    marks: [
      gleam(
        strokes(
          [spaced(0, 1, 12).map(down => half.leg(0.5, down))],
          SUIT.crease.width,
        ),
        SUIT.crease.gleam,
      ),
    ],
  }));
}
