import { clamp, lerp, ramp, spaced } from '../../maths/numbers';
import {
  between,
  meanOfSides,
  onSide,
  type Outline,
  type Point,
  SIDES,
} from '../../maths/points';
import { type Cloth, cutFrom } from '../cloth/cloth';
import type { Swatch } from '../cloth/swatch';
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
import { CUFFS, ROOM, type SleeveLength } from '../kinds/labels';
import type { Bodice } from '../landmarks/bodice';
import { findSleeves } from '../landmarks/sleeve';
import type { Ply } from '../paint/panel';
import { bands, shade } from '../sketch/shapes';
import { madeOf } from '../sketch/sketch';

import { flatChestOf } from './body';
import { bunched, creasesOf } from './drape';
import { CLOTH_FINISH, type Piece } from './fitting';

/** Sleeves are sewn last, when the arms have moved to clear all the clothes. */
export interface Sleeves {
  /** The level of the cuffs. */
  cuff: number;
  /** `shorter` is in centimetres, to let the cuffs beneath show. */
  sew(arm: Limb, shorter: number): Ply;
}

interface Armhole {
  tip: Point;
  armpit: Point;
  yoke: Outline;
  padding: number;
}

/** Sleeves crumple when laid out, so each length measures at most so many centimetres. */
const LONGEST = { short: 33, threeQuarter: 49 };
/** Centimetres by which a sleeve's seam lies out on the round of the shoulder. */
const ROUND_SHOULDER = 2.5;
/** A sleeve in the photo is stretched to at most this many times its length, and squeezed to this share. */
const STRETCH = { most: 2.2, least: 0.66 };
/** The radius of a sleeve when worn, for each centimetre of its flat width. */
const TUBE_RADIUS = 1 / Math.PI;
/** Centimetres round the arm: the least, the shares of padding and ease, and the most that a wide cuff adds. */
const SLACK = { least: 0.25, ofPadding: 0.6, ofEase: 0.2, flare: 0.7 };
/** In centimetres: a cuff's height, the cloth gathered into it, the dip of its edge and the curve of the armhole. */
const CUFF = { height: 4.2, gathers: 3, dip: 0.5 };
const ARMHOLE_CURVE = 3;
const SEAM = { width: 0.2, shade: 0.25 };

function lengthOf(
  piece: Piece,
  cut: UpperCut,
  bodice: Bodice,
  measured: number,
): SleeveLength {
  const isSeen = cut.sleeves !== 'usual' && bodice.sleeves === 'spread';
  const label = piece.sleeves ?? (isSeen ? null : piece.kind.garment!.sleeves);
  if (label && label !== 'sleeveless' && label !== 'strapless') return label;
  if (measured <= LONGEST.short) return 'short';
  return cut.sleeves === 'any' && measured <= LONGEST.threeQuarter
    ? 'three-quarter'
    : 'long';
}

/** The right sleeve, across from the underarm and down from the armhole. */
function patternOf(
  sleeve: Limb,
  cuff: number,
  { tip, armpit }: Armhole,
): Patch {
  const outer = along([
    ...shoulderCap(tip, sleeve),
    ...edgeOf(sleeve, 1, DELTOID, cuff),
  ]);
  const inner = along(
    edgeOf(sleeve, -1, armpit[1], Math.max(cuff, armpit[1]) + CUFF.dip),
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
  {
    cloth,
    swatch,
    bodice,
  }: { cloth: Cloth; swatch: () => Swatch; bodice: Bodice },
  cut: UpperCut,
  build: Build,
  armhole: Armhole,
): Sleeves {
  const flat = findSleeves(cloth.mask, bodice, piece.sleeves === 'long');
  const flatChest = flatChestOf(build);
  const measured = meanOfSides(side => flat[side].length) * flatChest;
  const label = lengthOf(piece, cut, bodice, measured);
  const [highest, lowest] = CUFFS[label];
  const level =
    bodice.sleeves === 'spread'
      ? clamp(LEVEL.shoulder + ROUND_SHOULDER + measured, highest, lowest)
      : lerp(highest, lowest, cut.collar === 'shirt' ? 0.5 : 0);
  const isGathered = cut.cuff === 'gathered' && label !== 'short';
  const ownRadius =
    meanOfSides(side => flat[side].width) * flatChest * TUBE_RADIUS;
  const snug = SLACK.least + armhole.padding * SLACK.ofPadding;
  const slack = snug + cut.ease * SLACK.ofEase;
  const extra = ROOM[piece.fit ?? 'seen'].sleeve;

  const sew = (arm: Limb, shorter: number): Ply => {
    const cuff = level - shorter;
    const length = cuff - LEVEL.shoulder;
    const end =
      clamp(ownRadius - arm.radius(cuff), slack, slack + SLACK.flare) + extra;
    const band = cuff - CUFF.height;
    const elbow = bunched(LEVEL.elbow);
    const radius = (y: number): number => {
      const down = clamp(
        (y - DELTOID) / (Math.max(cuff, LEVEL.ribs) - DELTOID),
        0,
        1,
      );
      const tube = lerp(
        arm.radius(DELTOID) + slack,
        arm.radius(cuff) + end,
        down,
      );
      const full = Math.max(tube, arm.radius(y) + snug) + elbow(y);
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
      return {
        ...CLOTH_FINISH,
        outlines,
        ...(stretch > STRETCH.most
          ? madeOf(swatch(), outlines)
          : cutFrom(cloth, wrapped(place, strip, label === 'short' ? 4 : 7))),
        form: [armhole.yoke],
        fadeIn: 'shadow',
        marks: [
          ...(label === 'short'
            ? []
            : [
                creasesOf(
                  place,
                  (LEVEL.ribs - LEVEL.shoulder) / length,
                  length,
                ),
              ]),
          ...(isGathered
            ? [shade(bands([cuffSeam], SEAM.width), SEAM.shade)]
            : []),
        ],
      };
    });
  };
  return { cuff: level, sew };
}
