import { clamp, lerp, ramp, type Range, spaced } from '../../maths/numbers';
import {
  between,
  meanOfSides,
  mirrored,
  onSide,
  type Outline,
  type Point,
  type Sided,
  SIDES,
} from '../../maths/points';
import { curve, type Profile } from '../../maths/profile';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { ironed } from '../cloth/mend';
import { isPrinted, type Swatch } from '../cloth/swatch';
import type { Build, Limb } from '../figure/builds';
import { DELTOID, edgeOf, shoulderCap } from '../figure/figure';
import { LEVEL } from '../figure/measurements';
import {
  along,
  type Edge,
  outlineOf,
  type Patch,
  patch,
  sagging,
  wrapped,
} from '../geometry/patch';
import type { UpperCut } from '../kinds/cuts';
import { CUFFS, ROOM, type SleeveLength, sleevesOf } from '../kinds/labels';
import type { Bodice } from '../landmarks/bodice';
import { findSleeves, longerOf, type Sleeve } from '../landmarks/sleeve';
import type { Ply } from '../paint/panel';
import { bands, shade } from '../sketch/shapes';
import { madeOf } from '../sketch/sketch';

import { flatChestOf } from './body';
import { bunched, creasesOf } from './drape';
import { CLOTH_FINISH, type Piece } from './fitting';
import { flatLengthOf } from './length';
import type { Landmarks } from './setting';

/** Sleeves are sewn last, when the arms have moved to clear all the clothes. */
export interface Sleeves {
  /** The level of the cuffs. */
  cuff: number;
  /** `shorter` is in centimetres, to let the cuffs beneath show. Another sleeve over it flattens it. */
  sew(arm: Limb, shorter: number, isCovered: boolean): Ply;
}

interface Armhole {
  tip: Point;
  armpit: Point;
  yoke: Outline;
  padding: number;
}

/**
 * The level of a cuff, fitted to model-labelled photos: centimetres lower for
 * each length of the body that its sleeve measures, and higher for each chest
 * of the neck's half-width, up to `widest`, as wide necks go with caps.
 */
const REACH = { level: 44.4, perLength: 44, perNeck: 12.6, widest: 0.52 };
/** In chests: the lengths of body that are believed, and a short sleeve that the outline hides. */
const BODY: Range = [2.3, 4];
const UNSEEN = 0.42;
/** The longest unstated sleeve that is short, and three-quarter, in lengths of the body. */
const LONGEST = {
  some: [0.5, 0.62],
  any: [0.5, 0.72],
  longer: [0, 0.62],
  usual: [0, 0],
} satisfies Record<UpperCut['sleeves'], Range>;
/** A usual sleeve's flat width in chests, at these shares of the way down. */
const USUAL_WIDTH = {
  down: [0.4, 0.7, 0.95] as const,
  short: [0.56, 0.53, 0.5],
  'three-quarter': [0.66, 0.57, 0.48],
  long: [0.68, 0.62, 0.52],
};
/** Centimetres of radius for each chest that it is wider, the most of them, and how many make it a bell or a puff. */
const FULLNESS = { perChest: 6.5, most: 3.6, much: 1.5 };
/** A sleeve in the photo is stretched to at most this many times its length, and squeezed to this share. */
const STRETCH = { most: 2.8, least: 0.66 };
/** Centimetres round the arm: the least, and the shares of padding and ease. */
const SLACK = { least: 0.25, ofPadding: 0.6, ofEase: 0.3 };
/** In centimetres: a cuff's height, the cloth gathered into it, the dip of its edge, its slant on the upper arm, and the curve of the armhole. */
const CUFF = { height: 4.2, gathers: 3, dip: 0.5, slant: 1.6 };
/** A short sleeve is worn larger than it lies, so its creases would look like gathers. Its colour is read this many chests out. */
const BESIDE = 0.6;
const ARMHOLE_CURVE = 5;
const SEAM = { width: 0.2, shade: 0.25 };

function labelOf(
  piece: Piece,
  cut: UpperCut,
  { sleeves }: Bodice,
  measured: number,
): SleeveLength {
  const doubt = piece.sleeves ? 'usual' : cut.sleeves;
  const isSeen = doubt === 'any' || (doubt !== 'usual' && sleeves === 'spread');
  const label = sleevesOf(piece);
  if (!isSeen && label !== 'sleeveless' && label !== 'strapless') return label;
  const [short, threeQuarter] = LONGEST[cut.sleeves];
  if (measured <= short) return 'short';
  return measured <= threeQuarter ? 'three-quarter' : 'long';
}

/** Which length of sleeve it is, and the level of its cuff. */
function reachOf(
  piece: Piece,
  cut: UpperCut,
  found: Landmarks,
  flat: Sided<Sleeve>,
): { label: SleeveLength; level: number } {
  const { bodice, neck } = found;
  const seen = bodice.sleeves === 'spread' ? longerOf(flat) : UNSEEN;
  const length = seen / clamp(flatLengthOf(found), ...BODY);
  const halfNeck = meanOfSides(side => side * neck.base[side][0]);
  const label = labelOf(piece, cut, bodice, length);
  const level =
    REACH.level +
    REACH.perLength * length -
    REACH.perNeck * Math.min(halfNeck / bodice.chest, REACH.widest);
  return { label, level: clamp(level, ...CUFFS[label]) };
}

/** What a puffed, padded or bell sleeve adds to the radius, from the shoulder (0) to the cuff (1). */
function fullnessOf(flat: Sided<Sleeve>, label: SleeveLength): Profile {
  return curve([
    [0, 0],
    ...USUAL_WIDTH.down.map((down, at) => {
      const width = meanOfSides(side => flat[side].width(down));
      const more = FULLNESS.perChest * (width - USUAL_WIDTH[label][at]!);
      return [down, clamp(more, 0, FULLNESS.most)] as const;
    }),
  ]);
}

/** The right sleeve, across from the underarm and down from the armhole. */
function patternOf(
  sleeve: Limb,
  cuff: number,
  { tip, armpit }: Armhole,
): Patch {
  const slant = (CUFF.slant / 2) * ramp(cuff, LEVEL.wrist, LEVEL.elbow);
  const end = cuff - slant;
  const edge = [
    ...shoulderCap(tip, sleeve),
    ...edgeOf(sleeve, 1, DELTOID, Math.max(end, DELTOID + 1)).slice(1),
  ];
  const outer = along(edge.filter(([, y]) => y <= end));
  const inner = along(
    edgeOf(sleeve, -1, DELTOID, Math.max(cuff + slant, armpit[1] + CUFF.dip)),
  );
  const seam: Edge = share => {
    const [x, y] = between(inner(0), tip, share);
    return [x - ARMHOLE_CURVE * share * (1 - share), y];
  };
  return patch(inner, outer, {
    top: seam,
    bottom: sagging(inner(1), outer(1), CUFF.dip),
  });
}

export function tailorSleeves(
  piece: Piece,
  found: Landmarks & { cloth: Cloth; swatch: () => Swatch },
  cut: UpperCut,
  build: Build,
  armhole: Armhole,
): Sleeves {
  const { mask, swatch, bodice } = found;
  const flat = findSleeves(mask, bodice, piece.sleeves);
  const flatChest = flatChestOf(build);
  const { label, level } = reachOf(piece, cut, found, flat);
  const parts = SIDES.map(side => outlineOf(flat[side].cloth, 4));
  const beside = spaced(bodice.shoulder[1][1], bodice.armpit, 12).map(
    (y): Point => [BESIDE * bodice.chest, y],
  );
  const isCreased = label === 'short' && !isPrinted(piece) && !piece.isDrawn;
  const cloth = isCreased
    ? ironed(found.cloth, parts, mirrored(beside))
    : found.cloth;
  const [top, , end] = USUAL_WIDTH.down;
  const widens = SIDES.every(
    side => flat[side].width(end) > flat[side].width(top),
  );
  const isLoose = bodice.sleeves === 'spread' && piece.fit !== 'close';
  const snug = SLACK.least + armhole.padding * SLACK.ofPadding;
  const slack =
    snug + cut.ease * SLACK.ofEase + ROOM[piece.fit ?? 'seen'].sleeve;

  const sew = (arm: Limb, shorter: number, isCovered: boolean): Ply => {
    const fullness = isLoose && !isCovered ? fullnessOf(flat, label) : () => 0;
    const isBell = fullness(1) > FULLNESS.much && widens;
    const hasBand = cut.cuff === 'gathered' || fullness(top) > FULLNESS.much;
    const isGathered = hasBand && label !== 'short' && !isBell;
    const cuff = level - shorter;
    const length = cuff - LEVEL.shoulder;
    const band = cuff - CUFF.height;
    const elbow = bunched(LEVEL.elbow);
    const radius = (y: number): number => {
      const down = clamp(
        (y - DELTOID) / (Math.max(cuff, LEVEL.ribs) - DELTOID),
        0,
        1,
      );
      const tube = lerp(
        arm.radius(DELTOID) + snug,
        arm.radius(cuff) + slack,
        down,
      );
      const full =
        Math.max(tube, arm.radius(y) + snug) + elbow(y) + fullness(down);
      return isGathered
        ? lerp(full, arm.radius(y) + snug, ramp(y, band - CUFF.gathers, band))
        : full;
    };
    const right = patternOf({ centre: arm.centre, radius }, cuff, armhole);

    return SIDES.map(side => {
      const place: Patch = (across, down) => onSide(side, right(across, down));
      const outlines = [outlineOf(place)];
      const stretch = length / (flat[side].length * flatChest);
      // A short sleeve found beside the body takes only the top of that strip.
      const used = Math.min(1, stretch / STRETCH.least);
      const strip: Patch = (across, down) =>
        flat[side].cloth(across, down * used);
      const cuffSeam = spaced(0, 1, 7).map(across =>
        place(across, 1 - CUFF.height / length),
      );
      const seam = shade(bands([cuffSeam], SEAM.width), SEAM.shade);
      const bend = (LEVEL.ribs - LEVEL.shoulder) / length;
      const creases = creasesOf(place, bend, length);
      return {
        ...CLOTH_FINISH,
        outlines,
        ...(stretch > STRETCH.most
          ? madeOf(swatch(), outlines)
          : cutFrom(cloth, wrapped(place, strip, label === 'short' ? 4 : 7))),
        form: [armhole.yoke],
        fadeIn: 'shadow',
        marks: [
          ...(label === 'short' || isBell ? [] : [creases]),
          ...(isGathered ? [seam] : []),
        ],
      };
    });
  };
  return { cuff: level, sew };
}
