import { clamp, lerp, ramp, type Range, spaced } from '../../maths/numbers';
import {
  between,
  meanOfSides,
  onSide,
  type Outline,
  type Point,
  type Sided,
  SIDES,
} from '../../maths/points';
import { polyline } from '../../maths/profile';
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
import { CUFFS, ROOM, type SleeveLength, sleevesOf } from '../kinds/labels';
import type { Bodice } from '../landmarks/bodice';
import { findSleeves, type Sleeve } from '../landmarks/sleeve';
import type { Ply } from '../paint/panel';
import { bands, shade } from '../sketch/shapes';
import { madeOf } from '../sketch/sketch';

import { flatChestOf, type Landmarks } from './body';
import { bunched, creasesOf } from './drape';
import { CLOTH_FINISH, type Piece } from './fitting';
import { flatLengthOf } from './length';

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

/** The level of a cuff, by the length of its sleeve in chests. */
const REACH = polyline([
  [0.35, 43],
  [0.6, 48.5],
  [0.8, 53],
  [1.2, 60],
  [1.5, 69],
  [2.2, 76],
]);
/** Sleeves crumple when laid out, so an unstated one is longer than it measures. The most, in chests, that is still short or three-quarter. */
const LONGEST = {
  some: [1.3, 1.55],
  any: [1.3, 2.1],
  longer: [0, 1.5],
  usual: [0, 0],
} satisfies Record<UpperCut['sleeves'], Range>;
/** In chests: a sleeve that stands out from the body no more than this, and is no longer, only caps the shoulder. */
const CAP = { jut: [0.17, 0.34], length: [0.8, 1] } as const;
/** Centimetres below its highest at which a cuff is, if the outline hides it. So a short sleeve that does not stand out is a cap. */
const UNSEEN = 2;
/** A dress is cut this much narrower than a top. */
const DRESS = 1.2;
/** A top longer than this, in chests, has narrowed on a hanger, and its sleeves are as much shorter than they seem. */
const USUAL_TOP = 3.1;
/** A sleeve in the photo is stretched to at most this many times its length, and squeezed to this share. */
const STRETCH = { most: 2.2, least: 0.66 };
/** The radius of a sleeve when worn, for each centimetre of its flat width. */
const TUBE_RADIUS = 1 / Math.PI;
/** Centimetres round the arm: the least, the shares of padding and ease, and the most that a wide cuff adds. */
const SLACK = { least: 0.25, ofPadding: 0.6, ofEase: 0.2, flare: 0.7 };
/** In centimetres: a cuff's height, the cloth gathered into it, the dip of its edge and the curve of the armhole. */
const CUFF = { height: 4.2, gathers: 3, dip: 0.5 };
const ARMHOLE_CURVE = 5;
const SEAM = { width: 0.2, shade: 0.25 };

function labelOf(
  piece: Piece,
  cut: UpperCut,
  { sleeves }: Bodice,
  measured: number,
): SleeveLength {
  const isSeen =
    !piece.sleeves && cut.sleeves !== 'usual' && sleeves === 'spread';
  if (!piece.sleeves && cut.sleeves === 'any' && !isSeen) return 'short';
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
  const narrowed = cut.skirted
    ? DRESS
    : Math.max(1, flatLengthOf(found) / USUAL_TOP);
  const length = meanOfSides(side => flat[side].length) / narrowed;
  const label = labelOf(piece, cut, found.bodice, length);
  const [highest, lowest] = CUFFS[label];
  if (found.bodice.sleeves === 'alongside')
    return { label, level: Math.min(highest + UNSEEN, lowest) };
  const jut = Math.max(flat[1].jut, flat[-1].jut);
  const full = Math.max(ramp(jut, ...CAP.jut), ramp(length, ...CAP.length));
  return {
    label,
    level: lerp(highest, clamp(REACH(length), highest, lowest), full),
  };
}

/** The right sleeve, across from the underarm and down from the armhole. */
function patternOf(
  sleeve: Limb,
  cuff: number,
  { tip, armpit }: Armhole,
): Patch {
  const edge = [
    ...shoulderCap(tip, sleeve),
    ...edgeOf(sleeve, 1, DELTOID, Math.max(cuff, DELTOID + 1)).slice(1),
  ];
  const outer = along(edge.filter(([, y]) => y <= cuff));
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
  found: Landmarks & { cloth: Cloth; swatch: () => Swatch },
  cut: UpperCut,
  build: Build,
  armhole: Armhole,
): Sleeves {
  const { cloth, swatch, bodice } = found;
  const flat = findSleeves(cloth.mask, bodice, piece.sleeves);
  const flatChest = flatChestOf(build);
  const { label, level } = reachOf(piece, cut, found, flat);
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
        arm.radius(DELTOID) + snug,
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
