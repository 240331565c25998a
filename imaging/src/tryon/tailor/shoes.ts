import type { Length } from '@almirah/core/schemas';

import { lerp, ramp, spaced } from '../../maths/numbers';
import {
  between,
  moved,
  onSide,
  type Outline,
  type Point,
  SIDES,
} from '../../maths/points';
import type { Build } from '../figure/builds';
import { onAnkle, type Stance } from '../figure/extremities';
import { tubeOf } from '../figure/figure';
import { LEVEL } from '../figure/measurements';
import { along } from '../geometry/patch';
import { lookUp } from '../kinds/lookUp';
import { SHOE_CUTS, type ShoeCut } from '../kinds/shoes';
import {
  FLASH,
  GUSSET,
  LACING,
  type ShoeMaterial,
  TOE_CAP,
  TOE_SHINE,
  upperOf,
} from '../kinds/shoeUppers';
import type { Mark, Ply } from '../paint/panel';
import { bands, gleam, inked, oval, shade, strokes } from '../sketch/shapes';
import { type Part, sketch } from '../sketch/sketch';

import type { Piece } from './fitting';
import { materialsOf } from './shoeMaterials';

/** Centimetres above the ankle that a boot of each length reaches. */
const SHAFTS: Partial<Record<Length, number>> = {
  ankle: 6,
  calf: 19,
  knee: 34,
  thigh: 48,
};
/** In centimetres: between eyelets, half the way across, and a lace's width. */
const LACES = { spacing: 1.45, across: [1.35, -0.45], width: 0.36 } as const;
/** In centimetres: the band at the top of a boot, and the edging of a strap. */
const CUFF = 3.6;
const PIPING = 1;
/** The lines along the top and bottom of a sole, which set it off from a black upper. */
const WELT = { width: 0.6, gleam: 0.16, shade: 0.35 };
const STRONGEST_SHINE = 0.34;

export interface Shoes {
  stance: Stance;
  /** What the feet stand on, and what goes over them. */
  soles: Ply[];
  uppers: Ply[];
  /** The level of their top edge. */
  top: number;
}

function lacesUpTo(height: number): Mark<ShoeMaterial>[] {
  const line: Outline =
    height > 0 ? [...LACING, [0.5, -1], [0.3, 1 - height]] : LACING;
  const rise = line[0]![1] - line.at(-1)![1];
  const rungs = spaced(0, 1, Math.round(rise / LACES.spacing))
    .map(along(line))
    .map(middle => [
      moved(middle, LACES.across, -1),
      moved(middle, [0, -LACES.width]),
      moved(middle, LACES.across),
    ]);
  return [
    shade(bands([line], LACES.spacing), 0.22, 0.5),
    shade(bands(rungs, 2 * LACES.width), 0.25),
    inked(bands(rungs, LACES.width), 'laces'),
  ];
}

function detailsOf(
  { details, upper }: ShoeCut,
  height: number,
  isTwoTone: boolean,
): Mark<ShoeMaterial>[] {
  const marks: Record<ShoeCut['details'][number], Mark<ShoeMaterial>[]> = {
    laces: lacesUpTo(height),
    'toe-cap': [inked(TOE_CAP, 'sole')],
    flash: isTwoTone ? [inked(FLASH, 'trim')] : [],
    piping: isTwoTone
      ? [inked(bands(upperOf(upper).outlines, PIPING), 'trim')]
      : [],
    gusset: [shade(GUSSET, 0.45)],
    cuff: [inked([oval([0, -height], 4 * CUFF, CUFF)], 'cuff', 0.9)],
  };
  return details.flatMap(detail => marks[detail]);
}

/** A boot's leg, in the units of the drawn foot, with its top edge dipping in front. */
function shaftOf(build: Build, height: number, room: number): Outline {
  const widen = onAnkle(build, 1)([1, 0])[0] - onAnkle(build, 1)([0, 0])[0];
  const legAt = (y: number): number => build.leg.radius(LEVEL.ankle + y);
  const radius = (y: number): number => {
    const stiff = lerp(legAt(0), legAt(-height), -y / height);
    return (
      (Math.max(legAt(y), stiff) +
        room * lerp(1, 1 / 2, ramp(y, -CUFF, CUFF))) /
      widen
    );
  };
  const corner: Point = [radius(-height), -height];
  const dip = moved(between(corner, onSide(-1, corner), 0.5), [0, room / 2]);
  return [...tubeOf({ centre: () => 0, radius }, -height, 2 * CUFF), dip];
}

/** That kind of shoe, drawn on the feet in the colours and texture of its photo. */
export function tailorShoes(piece: Piece, build: Build): Shoes {
  const cut = lookUp(SHOE_CUTS, piece.kind);
  const { stance, tread, heel, outlines, marks = [] } = upperOf(cut.upper);
  const length = piece.length ?? piece.kind.garment!.length;
  const height =
    Math.max(0, ((length && SHAFTS[length]) ?? 0) - cut.lower) * piece.scale;
  const shaft = height > 0 ? [shaftOf(build, height, cut.room)] : [];
  const shin = strokes([spaced(-height, 0, 5).map(y => [-1, y])], 1);
  const lowered = (by: number): Outline[] =>
    tread.map(outline => outline.map(point => moved(point, [0, by])));

  const { isTwoTone, ...materials } = materialsOf(piece, cut);
  const sole: Part<ShoeMaterial> = {
    of: 'sole',
    outlines: spaced(0, cut.sole, 3).flatMap(lowered),
    roundness: 0.3,
    marks: [
      gleam(bands(tread, WELT.width), WELT.gleam),
      shade(bands(lowered(cut.sole), WELT.width), WELT.shade),
    ],
  };
  const upper: Part<ShoeMaterial> = {
    of: 'upper',
    outlines: [...outlines, ...shaft],
    marks: [
      ...marks,
      gleam([...TOE_SHINE, ...shin], cut.gloss * STRONGEST_SHINE, 1),
      ...detailsOf(cut, height, isTwoTone),
    ],
  };
  const onFeet = (parts: Part<ShoeMaterial>[]): Ply[] =>
    SIDES.flatMap(side => sketch(parts, materials, onAnkle(build, side)));
  return {
    stance,
    soles: onFeet(heel ? [heel, sole] : [sole]),
    uppers: onFeet([upper]),
    top: LEVEL.ankle - height,
  };
}
