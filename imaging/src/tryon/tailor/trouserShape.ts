import type { Fit } from '@almirah/core/schemas';

import { clamp, lerp, ramp, type Range } from '../../maths/numbers';
import type { Point } from '../../maths/points';
import { curve, type Profile } from '../../maths/profile';
import type { Build } from '../figure/builds';
import { LEVEL } from '../figure/measurements';
import { HEMS, ROOM } from '../kinds/labels';
import { lookUp } from '../kinds/lookUp';
import { extraFor, LOWER_CUTS, lowerHemsOf } from '../kinds/lowerCuts';

import type { Piece } from './fitting';
import { CUFF, FORK, type Legs, type Shape } from './trouserPattern';

/** One half of the pair in its photo, in cells of the mask. */
interface Flat {
  length: number;
  /** By the share of the way down. */
  across: Profile;
}

/** What gives a photo its scale, in centimetres: half the hips laid flat, and a full-length leg with its usual hem. */
const FLAT = { hip: 24.5, length: 100, hem: 15 };
/** For a photo that does not show its legs' outline. */
export const USUAL_PAIR: Flat = {
  length: FLAT.length,
  across: down => lerp(FLAT.hip, FLAT.hem, down ** 2),
};
/** The hips lie this many of their half widths below the waist, and at most this share of the way down. */
const HIPS = { below: 0.75, atMost: 0.55 };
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
/** Shares of the way down a leg at which it is measured. */
const MEASURED_AT = { thigh: 0.2, knee: 0.55, hem: 0.92 };
/**
 * A hem falls so many centimetres for each half hip of its photo's length, from
 * this share of the way between the waistband and the hips.
 */
const LENGTH = { perHip: 21.5, from: 0.17 };
/** Shorts fall straight from the hips when a hem is this many half hips wide, and stand out by a share of the rest. */
const FLARE = { straight: 1, share: 0.65, range: [-1, 0.2] } as const;
const FLARES: Partial<Record<Fit, Range>> = {
  regular: [-0.1, 0.05],
  wide: [0.16, 0.22],
};
/** Trousers no fuller than this at the shin go inside boots. */
export const INTO_BOOTS = 0.6;
/** Centimetres by which a full hem falls further, on to the shoe. */
export const OVER_SHOE = 5;
/** A leg is at most this much fuller than its hem. More is a fold in the photo, and would balloon. */
const MOST_TAPER = 0.25;

export function areLong(piece: Piece): boolean {
  return lowerHemsOf(piece.kind, piece.length)[0] > LEVEL.knee;
}

/** How long and how full a pair is worn, from its photo and whatever is stated. */
export function shapeOf(
  piece: Piece,
  legs: Legs,
  build: Build,
  { length, across }: Flat,
): Shape {
  const cut = lookUp(LOWER_CUTS, piece.kind);
  const hipFrom = (guess: number): number =>
    across(Math.min(HIPS.atMost, (HIPS.below * guess) / length));
  const hip = hipFrom(hipFrom(across(0)));
  const long = areLong(piece);
  const fork = Math.min(HIPS.atMost, hip / length);
  const leg: Profile = down => across(lerp(fork, 1, down));
  const isClose = piece.fit === 'close';
  const hasCuffs =
    leg(MEASURED_AT.hem) < cut.cuffedBelow * leg(MEASURED_AT.knee);
  const opening = leg(MEASURED_AT.hem) / hip;
  const falls =
    lerp(build.waistband, LEVEL.hip, LENGTH.from) +
    extraFor(build) +
    (LENGTH.perHip * length) / hip;
  const usualHem = Math.max(
    long ? HEMS.calf[0] : FORK,
    clamp(falls, ...lowerHemsOf(piece.kind, piece.length)),
  );
  const isFull = usualHem > LEVEL.shin;
  // Baggy trousers have wide hips too, so where their length is known it has an equal say.
  const centimetres = lerp(
    FLAT.hip / hip,
    FLAT.length / length,
    isFull ? 0.5 : 0,
  );
  const seen = Object.values(MEASURED_AT).map((down): Point => {
    const y = lerp(FORK, usualHem, down);
    const [least, most] = [FLAT_LEG.clinging(y), FLAT_LEG.straight(y)];
    const width = leg(down) * centimetres * piece.scale;
    return [
      y,
      clamp((width - least) / (most - least), ...ROOM[piece.fit ?? 'seen'].leg),
    ];
  });
  const gathered = isFull && hasCuffs && !isClose;
  const [least, most] = gathered
    ? cut.cuffed
    : [0, seen.at(-1)![1] + MOST_TAPER];
  const fullness = curve(
    seen.map(([y, full]) => [y, clamp(full, least, most)]),
  );
  const overShoe =
    usualHem > HEMS.ankle[0] && !gathered
      ? OVER_SHOE * ramp(fullness(LEVEL.ankle), 0, INTO_BOOTS)
      : 0;
  const top = piece.type === 'jumpsuit' ? legs.waistband : build.waistband;
  const flare = FLARE.share * (opening - FLARE.straight);
  return {
    ...legs,
    hem: clamp(
      legs.waistband + cut.rise + (usualHem + overShoe - top) * piece.scale,
      FORK + CUFF,
      LEVEL.ankle + OVER_SHOE,
    ),
    fullness,
    flare:
      long || isClose
        ? null
        : clamp(flare, ...((piece.fit && FLARES[piece.fit]) ?? FLARE.range)),
    gathered,
    padding: isClose ? 0 : cut.padding,
  };
}
