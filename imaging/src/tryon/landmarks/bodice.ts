import { best, clamp, quantile, spaced } from '../../maths/numbers';
import {
  meanOfSides,
  type Point,
  type Side,
  type Sided,
  sided,
  SIDES,
} from '../../maths/points';
import type { Mask } from '../cloth/mask';
import type { UpperCut } from '../tailor/cuts';

import { findTorso, type Torso } from './torso';

/** The landmarks of a top, a layer or a dress. */
export interface Bodice extends Torso {
  /** Half the width under the arms: the unit that all else is measured in. */
  chest: number;
  /** Where the shoulder meets the sleeve, or the outer edge of the strap. */
  shoulder: Sided<Point>;
  armpit: number;
  /** `alongside` sleeves hang against the body, so only the type says that they are there. */
  sleeves: 'none' | 'spread' | 'alongside';
}

/** Cloth beyond the side seam, in chests, that is surely a sleeve; and a whole long one. */
const SLEEVE_JUT = 0.15;
const LONG_SLEEVE_JUT = 0.3;
/** The body's share of the outline when the sleeves hang beside it. */
const BODY_SHARE = { none: 1, seen: 0.9, short: 0.92, any: 0.77, long: 0.75 };
/** From the tip of the shoulder down to the armpit, in chests. */
const ARMHOLE = 0.8;
/** From the middle out to the tip of the shoulder, in chests. */
const SHOULDER = 0.92;
/** Widths over the one above: an armhole drops straight, then steps out, but less than a sleeve. */
const WAISTCOAT = { straight: 1.07, step: 1.12, sleeve: 1.6 };

export function findBodice(mask: Mask, cut: UpperCut): Bodice {
  const bodyShare = BODY_SHARE[cut.sleeves];
  const torso = findTorso(mask, bodyShare - 0.06);
  const juts = SIDES.map(side => {
    const levels = spaced(mask.level(0.08), mask.level(0.6), 30);
    const body = torso.width[side](mask.level(0.4));
    return quantile(
      levels.map(y => (mask.reachAt(side, y) - torso.width[side](y)) / body),
      0.9,
    );
  });
  // One sleeve is proof enough only for a type that always has two.
  const jut = Math.min(
    Math.max(...juts),
    cut.sleeves === 'seen' ? 2 * Math.min(...juts) : Infinity,
  );
  const waistcoat =
    (cut.sleeves === 'long' || cut.sleeves === 'any') &&
    jut < 2 * LONG_SLEEVE_JUT &&
    hasArmholes(mask);
  if (cut.sleeves === 'none' || waistcoat)
    return sleeveless(mask, findTorso(mask, 1));
  if (jut > (cut.sleeves === 'long' ? LONG_SLEEVE_JUT : SLEEVE_JUT))
    return withSleeves(mask, torso, cut, 'spread');
  if (cut.sleeves === 'seen') return sleeveless(mask, torso);

  const middle = mask.level(0.45);
  const width = sided(side => {
    const most = bodyShare * Math.max(4, mask.reachAt(side, middle));
    return (y: number): number =>
      Math.min(most, torso.width[side](Math.max(y, middle)));
  });
  return withSleeves(mask, { ...torso, width }, cut, 'alongside');
}

/**
 * A waistcoat's outline drops straight from a corner at the shoulder and then
 * steps out at the armpit, just where a sleeve would be rounding over.
 */
function hasArmholes(mask: Mask): boolean {
  const levels = spaced(0.08, 0.3, 12).map(share => mask.level(share));
  return SIDES.every(side => {
    const reach = (y: number): number => mask.reachAt(side, y);
    const tip = best(levels, y => reach(y) - 0.9 * y);
    const [hollow, armpit, lowest] = [0.45, 1.1, 1.7].map(down =>
      reach(tip + down * reach(tip)),
    ) as [number, number, number];
    return (
      hollow < WAISTCOAT.straight * reach(tip) &&
      armpit > WAISTCOAT.step * hollow &&
      Math.max(armpit, lowest) < WAISTCOAT.sleeve * hollow
    );
  });
}

function withSleeves(
  mask: Mask,
  torso: Torso,
  cut: UpperCut,
  sleeves: Bodice['sleeves'],
): Bodice {
  const widestAbove = (side: Side, y: number): number =>
    Math.max(...spaced(mask.top, y, 12).map(at => mask.reachAt(side, at)));
  const bodyAt = (side: Side, y: number): number =>
    Math.min(torso.width[side](y), 0.82 * widestAbove(side, y));
  const chestAt = (y: number): number =>
    Math.max(
      3,
      meanOfSides(side => bodyAt(side, y)),
    );
  const shoulderAt = (chest: number): number =>
    meanOfSides(side => mask.topAt(side * chest * SHOULDER));
  // The search runs upwards, to stop short of a hood, from above any flared skirt.
  const levels = spaced(
    mask.level(cut.skirted ? 0.38 : 0.68),
    mask.level(0.15),
    30,
  );
  const armpit =
    levels.find(y => y <= shoulderAt(chestAt(y)) + ARMHOLE * chestAt(y)) ??
    mask.level(0.3);
  const chest = chestAt(armpit);
  return {
    hem: torso.hem,
    width: sided(
      side => y =>
        Math.min(
          torso.width[side](Math.max(y, armpit)),
          chest * 1.04 + 0.6 * Math.max(0, y - armpit),
        ),
    ),
    chest,
    armpit,
    sleeves,
    shoulder: sided(side => [
      side * chest * SHOULDER,
      Math.min(mask.topAt(side * chest * SHOULDER), armpit - chest * 0.45),
    ]),
  };
}

function sleeveless(mask: Mask, torso: Torso): Bodice {
  const reach = (y: number): number =>
    Math.max(
      3,
      meanOfSides(side => mask.reachAt(side, y)),
    );
  const rough = reach(mask.level(0.36));
  const shoulder = sided(side => {
    const tops = spaced(0.3 * rough, 1.1 * rough, 40).map((x): Point => [
      side * x,
      mask.topAt(side * x),
    ]);
    return best(tops, ([x, y]) => side * x * 0.9 - y);
  });
  const top = Math.min(
    meanOfSides(side => shoulder[side][1]),
    mask.level(0.25),
  );
  // The armpit is the corner where the armhole stops curving outwards.
  const levels = spaced(top + 0.65 * rough, top + 1.3 * rough, 20).map(y =>
    clamp(y, top + 1, mask.level(0.5)),
  );
  const armpit = best(levels, y => reach(y) - 0.3 * y);
  return { ...torso, chest: reach(armpit), shoulder, armpit, sleeves: 'none' };
}
