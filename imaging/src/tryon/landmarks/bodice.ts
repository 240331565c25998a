import type { Sleeves } from '@almirah/core/schemas';

import { best, clamp, quantile, type Range, spaced } from '../../maths/numbers';
import {
  meanOfSides,
  type Outline,
  type Point,
  type Side,
  type Sided,
  sided,
  SIDES,
} from '../../maths/points';
import type { Mask } from '../cloth/mask';
import { perCloth } from '../cloth/perCloth';
import type { UpperCut } from '../kinds/cuts';

import { belowHood } from './collar';
import type { NeckSighting } from './sighting';
import { findStraps, frontTopOf, hasStraps } from './straps';
import { findTorso, STEEPEST_FLARE, type Torso } from './torso';

/** The landmarks of a top, a layer or a dress. */
export interface Bodice extends Torso {
  /** Half the width under the arms: the unit that all else is measured in. */
  chest: number;
  /** Where the shoulder meets the sleeve, or the outer edge of the strap. */
  shoulder: Sided<Point>;
  armpit: number;
  /** `alongside` sleeves hang against the body, so only a label says that they are there. */
  sleeves: 'none' | 'spread' | 'alongside';
  /** If it stops short of the shoulders: its top edge, from the middle out, and its straps' width in chests. */
  bare?: { edge: Sided<Outline>; straps: number | null };
}

/** Where each part is looked for, in shares of the outline's height. */
const LIES = {
  sleeves: [0.08, 0.6],
  shoulders: [0.08, 0.3],
  armpit: [0.68, 0.15],
  armpitOfDress: [0.38, 0.15],
  bust: 0.36,
  middle: 0.45,
} as const;
/** Cloth beyond the side seam, in chests, that is surely a sleeve; and a whole long one. */
const JUT = { sleeve: 0.15, long: 0.3, quantile: 0.9 };
/** The body's share of the outline when sleeves hang beside it, give or take `DOUBT`. */
const BODY_SHARE: Record<Sleeves, number> = {
  strapless: 1,
  sleeveless: 0.92,
  short: 0.92,
  'three-quarter': 0.78,
  long: 0.76,
};
const DOUBT = 0.06;
/** With sleeves, the body is at most this share of the widest row above the armpits. */
const UNDER_SLEEVES = 0.82;
/** From the tip of the shoulder down to the armpit, in chests. */
const ARMHOLE = { usual: 0.8, least: 0.45, sleeveless: [0.65, 1.3] } as const;
/** From the middle out to the tip of the shoulder, and to a strap, in chests. */
const SHOULDER = 0.92;
const STRAP: Range = [0.3, 1.1];
/** In chests below a bare-shouldered neckline: where the armpit is looked for. */
const BELOW_NECKLINE: Range = [0.1, 0.5];
/** Shares of the way from the middle to the armpit at which such a top edge is read. */
export const EDGE = spaced(0, 0.9, 7);
/** Halfway down a bare armhole the outline is narrower than this, in chests. */
const HOLLOW = 0.87;
/** The slopes at which the outline turns the corner of a shoulder, and of an armpit. */
const CORNER = { shoulder: 0.9, armpit: 0.3 };
/**
 * Widths over the one above, at three depths in shoulder widths: an armhole
 * drops straight, then steps out, but less than a sleeve.
 */
const WAISTCOAT = {
  depths: [0.45, 1.1, 1.7],
  straight: 1.07,
  step: 1.12,
  sleeve: 1.6,
};
/** In cells, so that nothing is divided by a sliver. */
const NARROWEST = 3;

function search(
  whole: Mask,
  cut: UpperCut,
  sleeves: { stated: Sleeves | null; usual: Sleeves },
  seen: NeckSighting,
): Bodice {
  const mask = belowHood(whole, cut, seen);
  const expected = sleeves.stated ?? sleeves.usual;
  const doubt = sleeves.stated ? null : cut.sleeves;
  const mayBeBare = expected === 'sleeveless' || doubt === 'any';
  if (expected === 'strapless' || (mayBeBare && hasStraps(seen, cut))) {
    const { body, width } = findStraps(
      mask,
      widthOf(mask, mask.level(LIES.bust)),
    );
    return bareShouldered(body, expected === 'strapless' ? null : width, seen);
  }
  if (expected === 'sleeveless' && doubt !== 'any') return sleeveless(mask);

  const bodyShare = BODY_SHARE[doubt === 'any' ? 'short' : expected];
  const corner = cut.collar === 'shirt' ? 'tail' : 'square';
  const torso = findTorso(mask, bodyShare - DOUBT, corner);
  const juts = SIDES.map(side => {
    const beyond = mask
      .levels(LIES.sleeves)
      .map(y => mask.reachAt(side, y) - torso.width[side](y));
    return (
      quantile(beyond, JUT.quantile) / torso.width[side](mask.level(LIES.bust))
    );
  });
  // One sleeve is proof enough only for a kind that always has two.
  const jut = Math.min(
    Math.max(...juts),
    doubt === 'any' ? 2 * Math.min(...juts) : Infinity,
  );
  const isLong = expected === 'long' && doubt !== 'any';
  if (doubt && isLong && jut < 2 * JUT.long && hasArmholes(mask))
    return sleeveless(mask);
  if (jut > (isLong && doubt !== 'some' ? JUT.long : JUT.sleeve))
    return withSleeves(mask, torso, cut, 'spread');
  if (doubt === 'any') {
    const bare = sleeveless(mask);
    const tip = meanOfSides(side => bare.shoulder[side][1]);
    const hollow = widthOf(mask, (tip + bare.armpit) / 2);
    if (expected === 'sleeveless' || hollow < HOLLOW * bare.chest) return bare;
  }

  const middle = mask.level(LIES.middle);
  const width = sided(side => {
    const most = bodyShare * Math.max(NARROWEST, mask.reachAt(side, middle));
    const flare = cut.skirted ? STEEPEST_FLARE : 0;
    return (y: number): number =>
      Math.min(
        most + flare * Math.max(0, y - middle),
        torso.width[side](cut.skirted ? y : Math.max(y, middle)),
      );
  });
  return withSleeves(mask, { ...torso, width }, cut, 'alongside');
}

/**
 * A waistcoat's outline drops straight from a corner at the shoulder and then
 * steps out at the armpit, just where a sleeve would be rounding over.
 */
function hasArmholes(mask: Mask): boolean {
  return SIDES.every(side => {
    const reach = (y: number): number => mask.reachAt(side, y);
    const tip = best(
      mask.levels(LIES.shoulders),
      y => reach(y) - CORNER.shoulder * y,
    );
    const [hollow, armpit, lowest] = WAISTCOAT.depths.map(down =>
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
    Math.min(torso.width[side](y), UNDER_SLEEVES * widestAbove(side, y));
  const chestAt = (y: number): number =>
    Math.max(
      NARROWEST,
      meanOfSides(side => bodyAt(side, y)),
    );
  const shoulderAt = (chest: number): number =>
    meanOfSides(side => mask.topAt(side * chest * SHOULDER));
  // The search runs upwards, to stop short of a hood, from above any flared skirt.
  const levels = mask.levels(cut.skirted ? LIES.armpitOfDress : LIES.armpit);
  const armpit =
    levels.find(
      y => y <= shoulderAt(chestAt(y)) + ARMHOLE.usual * chestAt(y),
    ) ?? levels.at(-1)!;
  const chest = chestAt(armpit);
  return {
    hem: torso.hem,
    width: sided(
      side => y =>
        Math.min(
          torso.width[side](Math.max(y, armpit)),
          chest + 1 + STEEPEST_FLARE * Math.max(0, y - armpit),
        ),
    ),
    chest,
    armpit,
    sleeves,
    shoulder: sided(side => [
      side * chest * SHOULDER,
      Math.min(
        mask.topAt(side * chest * SHOULDER),
        armpit - chest * ARMHOLE.least,
      ),
    ]),
  };
}

function widthOf(mask: Mask, y: number): number {
  return Math.max(
    NARROWEST,
    meanOfSides(side => mask.reachAt(side, y)),
  );
}

function sleeveless(mask: Mask): Bodice {
  const rough = widthOf(mask, mask.level(LIES.bust));
  const shoulder = sided(side => {
    const tops = spaced(...STRAP, 40).map((x): Point => [
      side * x * rough,
      mask.topAt(side * x * rough),
    ]);
    return best(tops, ([x, y]) => side * x * CORNER.shoulder - y);
  });
  const top = Math.min(
    meanOfSides(side => shoulder[side][1]),
    mask.level(LIES.shoulders[1]),
  );
  const belowNeck = Math.min(
    mask.topAt(0) + rough * ARMHOLE.least,
    mask.level(LIES.bust),
  );
  // The armpit is the corner where the armhole stops curving outwards.
  const levels = spaced(...ARMHOLE.sleeveless, 20).map(down =>
    clamp(
      top + down * rough,
      Math.max(top, belowNeck) + 1,
      mask.level(LIES.middle),
    ),
  );
  const armpit = best(levels, y => widthOf(mask, y) - CORNER.armpit * y);
  const chest = widthOf(mask, armpit);
  return { ...findTorso(mask, 1), chest, shoulder, armpit, sleeves: 'none' };
}

function bareShouldered(
  mask: Mask,
  straps: number | null,
  seen: NeckSighting,
): Bodice {
  const torso = findTorso(mask, 1);
  const rough = widthOf(mask, mask.level(LIES.shoulders[1]));
  const neckline = Math.min(
    frontTopOf(mask, seen, 0),
    mask.level(LIES.shoulders[1]),
  );
  const armpit = best(
    spaced(...BELOW_NECKLINE, 12).map(down =>
      Math.min(neckline + down * rough, mask.level(LIES.middle)),
    ),
    y => widthOf(mask, y) - CORNER.armpit * y,
  );
  const chest = widthOf(mask, armpit);
  const edge = sided(side =>
    EDGE.map((out): Point => {
      const x = side * out * torso.width[side](armpit);
      return [x, Math.min(frontTopOf(mask, seen, x), armpit - 1)];
    }),
  );
  const shoulder = sided((side): Point => [side * chest, armpit]);
  return {
    ...torso,
    chest,
    shoulder,
    armpit,
    sleeves: 'none',
    bare: { edge, straps },
  };
}

export const findBodice = perCloth(search);
