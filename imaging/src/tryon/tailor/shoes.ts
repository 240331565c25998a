import type { Length } from '@almirah/core/schemas';

import { clamp, lerp, ramp, spaced } from '../../maths/numbers';
import { moved, type Outline, type Point, SIDES } from '../../maths/points';
import { swatchOf } from '../cloth/swatch';
import type { Build } from '../figure/builds';
import { onAnkle, type Stance } from '../figure/extremities';
import { tubeOf } from '../figure/figure';
import { LEVEL } from '../figure/measurements';
import { boxPatch, laidFlat, outlineOf } from '../geometry/patch';
import { isPlain } from '../kinds/labels';
import { lookUp } from '../kinds/lookUp';
import { SHOE_CUTS } from '../kinds/shoes';
import { type ShoeMaterial, TOE_SHINE, upperOf } from '../kinds/shoeUppers';
import { isFlatSoled } from '../landmarks/shoe';
import { type Ply, UNSHADED } from '../paint/panel';
import { bands, gleam, inked, shade, strokes } from '../sketch/shapes';
import { type Part, sketch } from '../sketch/sketch';

import type { Piece } from './fitting';
import { materialsOf } from './shoeMaterials';

/** Centimetres above the ankle that the lowest boot reaches, and one of each length. */
const ANKLE = 4.5;
const SHAFTS: Partial<Record<Length, number>> = {
  ankle: ANKLE,
  calf: 19,
  knee: 34,
  thigh: 48,
};
/** Centimetres either side of the ankle over which a shaft closes in on the foot. */
const INSTEP = 3.6;
/** Centimetres that its top edge dips in front. */
const SAG = 1;
/** The lines along the top and bottom of a sole, which set it off from a black upper. */
const WELT = { width: 0.6, gleam: 0.16, shade: 0.35 };
/** A sole is drawn this much thicker than a camera above it sees it, within these centimetres of its kind's. */
const SOLE = { shown: 1.15, less: 0.4, more: 1.2, roundness: 0.2 };
/** The levels between which a heel grows to keep up with its sole. */
const STEM = [7, 9.5] as const;
const STRONGEST_SHINE = 0.2;
/** A photo brings its own light and shade. */
const PHOTO_ROUNDNESS = 0.4;
/** Centimetres across the drawing of a pair. */
const PAIR = 30;

export interface Shoes {
  stance: Stance;
  /** What the feet stand on, and what goes over them. */
  soles: Ply[];
  uppers: Ply[];
  /** The level of their top edge. */
  top: number;
}

/** A boot's leg, in the units of the drawn foot, with its top edge dipping in front. */
function shaftOf(build: Build, height: number, room: number): Outline {
  const widen = onAnkle(build, 1)([1, 0])[0] - onAnkle(build, 1)([0, 0])[0];
  const legAt = (y: number): number => build.leg.radius(LEVEL.ankle + y);
  const radius = (y: number): number => {
    const stiff = lerp(legAt(0), legAt(-height), -y / height);
    return (
      (Math.max(legAt(y), stiff) +
        room * lerp(1, 1 / 2, ramp(y, -INSTEP, INSTEP))) /
      widen
    );
  };
  const sag = spaced(-1, 1, 9).map((x): Point => [
    x * radius(-height),
    SAG * (1 - x * x) - height,
  ]);
  return [...tubeOf({ centre: () => 0, radius }, -height, 2 * INSTEP), ...sag];
}

/** That kind of shoe, drawn on the feet and covered with one shoe of its photo. */
export function tailorShoes(piece: Piece, build: Build): Shoes {
  const cut = lookUp(SHOE_CUTS, piece.kind);
  const length = piece.length ?? piece.kind.garment!.length;
  const reach = length && SHAFTS[length];
  const height = reach ? Math.max(ANKLE, reach - cut.lower) * piece.scale : 0;
  const usual =
    cut.flat && !piece.isDrawn && isFlatSoled(piece.cloth.mask)
      ? cut.flat
      : cut.upper;
  const { cloth, colour, isDrawn } = piece;
  const isPrinted = !isPlain(piece);
  const found = materialsOf(cloth, cut.lasts, usual, height, colour, isPrinted);
  const { hide, box, colours } = found;
  const shape = upperOf(isDrawn ? usual : found.shape);
  const { stance, tread, heel, outlines, ankle, marks = [] } = shape;
  const shaft = height > 0 ? [shaftOf(build, height, cut.room)] : [];
  const shin = strokes([spaced(-height, 0, 5).map(y => [-1, y])], 1);
  const seen = (!isDrawn && found.thickness * SOLE.shown) || cut.sole;
  const thickness = clamp(seen, cut.sole - SOLE.less, cut.sole + SOLE.more);
  const grown = ([x, y]: Point): Point => [x, y + thickness * ramp(y, ...STEM)];
  const stem = heel?.outlines.map(outline => outline.map(grown)) ?? [];
  const lowered = (by: number): Outline[] =>
    tread.map(outline => outline.map(point => moved(point, [0, by])));

  const sole: Part<ShoeMaterial> = {
    of: 'sole',
    outlines: spaced(0, thickness, 4).flatMap(lowered),
    roundness: SOLE.roundness,
    marks: [
      ...(stance === 'flat' ? [inked(tread, 'footbed')] : []),
      gleam(bands(tread, WELT.width), WELT.gleam),
      shade(bands(lowered(thickness), WELT.width), WELT.shade),
    ],
  };
  const upper = { of: 'upper', outlines: [...outlines, ...shaft] } as const;
  const shine = gleam([...TOE_SHINE, ...shin], cut.gloss * STRONGEST_SHINE, 1);
  const whole = boxPatch({ ...hide, left: 0, top: 0 });
  const photo = { texture: hide, pins: laidFlat(boxPatch(box), whole, 4) };
  const materials = isDrawn
    ? { ...colours, upper: swatchOf(piece, PAIR) }
    : colours;
  const worn: Part<ShoeMaterial> = isDrawn
    ? { ...upper, marks: [shine, ...marks] }
    : found.isCut
      ? { ...upper, ...UNSHADED, outlines: [outlineOf(boxPatch(box))], photo }
      : { ...upper, roundness: PHOTO_ROUNDNESS, photo };
  const onFeet = (parts: Part<ShoeMaterial>[]): Ply[] =>
    SIDES.flatMap(side => sketch(parts, materials, onAnkle(build, side)));
  return {
    stance,
    soles: onFeet(heel ? [{ ...heel, outlines: stem }, sole] : [sole]),
    uppers: onFeet(ankle ? [{ ...upper, outlines: ankle }, worn] : [worn]),
    top: LEVEL.ankle - height,
  };
}
