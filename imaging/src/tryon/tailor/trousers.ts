import { clamp, lerp, ramp, spaced } from '../../maths/numbers';
import {
  meanOfSides,
  ribbon,
  type Side,
  sided,
  SIDES,
} from '../../maths/points';
import type { Profile } from '../../maths/profile';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { isPrinted, type Swatch } from '../cloth/swatch';
import { LEVEL } from '../figure/measurements';
import {
  outlineOf,
  type Patch,
  unwrapped,
  unwrappedAcross,
} from '../geometry/patch';
import type { Pin } from '../geometry/warp';
import { lookUp } from '../kinds/lookUp';
import { LOWER_CUTS } from '../kinds/lowerCuts';
import {
  findTrousers,
  forkOf,
  joined,
  lengthOf,
  widthOf,
} from '../landmarks/lower';
import type { Panel } from '../paint/panel';
import { gleam, shade, strokes } from '../sketch/shapes';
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
  type Half,
  halfOf,
  LEG_GAP,
  type Legs,
  type Shape,
} from './trouserPattern';
import {
  areLong,
  INTO_BOOTS,
  OVER_SHOE,
  shapeOf,
  USUAL_PAIR,
} from './trouserShape';

export interface TailoredLegs extends Tailored {
  inBoots: boolean;
}

/** The shares across that are pinned, and the centimetres between rows of pins. */
const PINS = { columns: [0, 0.12, 0.5, 0.88, 1], spacing: 11 };
/** The floor beside a leg is what a cut-out most often keeps, so only this much across is used. */
const USED_ACROSS = [0.08, 0.99] as const;
/** A print may be so much taller than wide. To keep it so, up to this share of a leg turns out of sight between the legs. */
const PRINT = { stretch: 1.25, hidden: 0.36 };
/** Centimetres below where the legs part over which the cloth turns from round the seat to round a leg. */
const TURN = 16;
const SUIT = { fullness: 0.52, crease: { width: 0.5, gleam: 0.09 } };

function sew(
  { build, girth }: Fitting,
  shape: Shape,
  clothOf: (
    side: Side,
    half: Half,
  ) => Pick<Panel, 'outlines' | 'texture' | 'pins' | 'marks'>,
): TailoredLegs {
  const { hem, boots } = shape;
  const isNarrow =
    (shape.gathered && shape.padding === 0) ||
    shape.fullness(LEVEL.shin) < INTO_BOOTS / (boots < LEVEL.shin ? 1 : 2);
  const tucked = isNarrow && boots < Math.min(hem, LEVEL.ankle);
  const fullness: Profile = y =>
    shape.fullness(y) * (tucked ? 1 - ramp(y, boots - 4 * CUFF, boots) : 1);
  const halves = sided(side => halfOf(build, side, { ...shape, fullness }));
  return {
    inBoots: tucked,
    panels: SIDES.map(side => {
      const half = halves[side];
      const { marks = [], ...cloth } = clothOf(side, half);
      const length = lengthOf(half.leg);
      const bunch = (tucked ? boots : LEVEL.ankle) - CUFF - half.leg(0, 0)[1];
      const onShoe = creasesOf(half.leg, bunch / length, length);
      const reach = Math.min(length, LEG_GAP.shaded);
      const inseam = ribbon(
        spaced(0, reach / length, 9).map(down => half.leg(0, down)),
        share => LEG_GAP.shadow * (1 - ((share * reach) / LEG_GAP.shaded) ** 2),
      );
      const between = shade([inseam], LEG_GAP.shade, 1);
      return {
        ...CLOTH_FINISH,
        ...cloth,
        form: [outlineOf(halves[side === 1 ? -1 : 1].seat)],
        marks: [...marks, between, ...(hem > LEVEL.shin ? [onShoe] : [])],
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

function pinsOf(
  place: Patch,
  flat: Patch,
  { leg, touching }: Half,
  hasPrint: boolean,
): Pin[] {
  const stretch =
    (lengthOf(place) / lengthOf(flat)) *
    (widthOf(flat, 0.6) / widthOf(place, 0.6));
  const [least, last] = USED_ACROSS;
  const first = hasPrint
    ? clamp(1 - PRINT.stretch / stretch, least, PRINT.hidden)
    : least;
  const rows = 2 + Math.round(lengthOf(place) / PINS.spacing);
  return spaced(0, 1, rows).flatMap(down => {
    const turned = ramp(place(0, down)[1] - leg(0, 0)[1] - touching, 0, TURN);
    return PINS.columns.map(across => {
      const onLeg = lerp(first, last, unwrappedAcross(across));
      return {
        place: place(across, down),
        cloth: flat(lerp(last * unwrapped(across), onLeg, turned), down),
      };
    });
  });
}

/** Trousers or shorts from pressed cloth; with `waistLevel`, the legs of a jumpsuit. */
export function tailorTrousers(
  piece: Piece,
  cloth: Cloth,
  fitting: Fitting,
  legs: Legs,
  waistLevel?: number,
): TailoredLegs {
  const long = areLong(piece);
  const { frontDip } = lookUp(LOWER_CUTS, piece.kind);
  const { halves, isBent } = findTrousers(
    cloth.mask,
    long,
    frontDip,
    waistLevel,
  );
  const even = sided(side => joined(halves[side]));
  const seen = {
    length: meanOfSides(side => lengthOf(even[side])),
    across: (down: number) => meanOfSides(side => widthOf(even[side], down)),
  };
  const shape = shapeOf(piece, legs, fitting.build, isBent ? USUAL_PAIR : seen);
  return sew(fitting, shape, (side, half) => {
    const place = joined(half);
    // What lies on the fly stays above where the legs part. Shorts have too little leg to stretch.
    const parted = forkOf(half) + half.touching / lengthOf(place);
    const fork = Math.min(long ? parted : 1, forkOf(halves[side]));
    const flat = joined(halves[side], fork);
    return {
      ...cutFrom(cloth, pinsOf(place, flat, half, long && isPrinted(piece))),
      outlines: [outlineOf(half.seat), outlineOf(half.leg)],
    };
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
    flare: null,
    gathered: false,
    padding: 0,
  };
  return sew(fitting, shape, (_side, half) => ({
    ...madeOf(cloth, [outlineOf(half.seat), outlineOf(half.leg)]),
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
