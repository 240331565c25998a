import { clamp, lerp, ramp, spaced } from '../../maths/numbers';
import type { Side } from '../../maths/points';
import { curve, type Profile } from '../../maths/profile';
import type { Build } from '../figure/builds';
import { legOf } from '../figure/figure';
import { LEVEL } from '../figure/measurements';
import { type Edge, patch, sagging, straight } from '../geometry/patch';
import type { Parts } from '../landmarks/lower';

import { bunched } from './drape';
import { CLEARANCE } from './hanging';

/** Where trousers begin and end on the figure. */
export interface Legs {
  waistband: number;
  /** The level of the top of the shoes, which narrow trousers go inside. */
  boots: number;
}

export interface Shape extends Legs {
  hem: number;
  /** By level: a leg's radius, from the limb's own (0) to a straight leg's (1). */
  fullness: Profile;
  /** How far the hem of shorts stands beyond the hips, as a share of them. Null follows the leg. */
  flare: number | null;
  gathered: boolean;
  padding: number;
}

export interface Half extends Parts {
  /** Centimetres below the fork for which the legs touch. */
  touching: number;
  /** How far out the side seam is, by level. */
  outer: Profile;
}

/** In centimetres. Without a gap between the legs, shorts would read as a skirt. */
export const LEG_GAP = {
  width: 0.5,
  opens: 0.16,
  shadow: 1.6,
  shade: 0.45,
  shaded: 30,
};
/** Thighs touch for this share of a leg, and at most so many centimetres. */
const TOUCH = { share: 0.3, most: 11 };
export const FORK = LEVEL.crotch + 1;
/** In centimetres: the dip of the waistband, the slant of a long and a short hem, a cuff's height, and the overlap at the fly. */
const DIP = { waist: 1.2, hem: 0.8, slant: 2.6 };
export const CUFF = 5;
const FLY = 0.1;
/** A hem's dip, as a share of its width. */
const HEM_DIP = 0.085;
/** A leg that falls straight is this many centimetres rounder than the calf. */
const STRAIGHT_LEG = 3.3;
/** A cuff keeps this share of the leg's room, and gathers the rest in over so many centimetres. */
const GATHERS = { room: 0.3, over: 15 };
/** The fullness at which cloth falls clear of the knee and of the ankle, instead of following them in. */
const BRIDGES = curve([
  [LEVEL.calf, 0.4],
  [LEVEL.ankle, 0.85],
]);
/** Centimetres by which the fork of full trousers hangs lower. */
const SAG = 3;
/** Centimetres that shorts close in and stand out by, at most, for each that they fall from the hips. */
const SLOPE = [-0.065, 0.14] as const;

/** One side's seat and leg on the figure. */
export function halfOf(build: Build, side: Side, shape: Shape): Half {
  const { waistband, hem, fullness, flare, gathered, padding } = shape;
  const limb = legOf(build, side);
  const loosest = build.calf + STRAIGHT_LEG;
  const long = ramp(hem, LEVEL.seat, LEVEL.knee);
  const fork = FORK + SAG * fullness(LEVEL.thigh) * long;
  const touching = Math.min(TOUCH.most, TOUCH.share * (hem - fork));
  const bridged = (y: number): number =>
    lerp(
      limb.radius(y),
      Math.max(limb.radius(y), build.calf),
      ramp(fullness(y), 0, BRIDGES(y)),
    );
  const levels = spaced(FORK, hem, 9);
  const hung = curve(
    levels.map(y => [
      y,
      lerp(bridged(y), Math.max(loosest, bridged(y)), fullness(y) ** 2),
    ]),
  );
  const axis = curve(
    levels.map(y => {
      const plumb = lerp(
        limb.centre(LEVEL.seat),
        limb.centre(LEVEL.ankle),
        (y - LEVEL.seat) / (LEVEL.ankle - LEVEL.seat),
      );
      return [
        y,
        Math.max(
          hung(y),
          lerp(limb.centre(y), plumb, Math.min(1, fullness(y))),
        ),
      ];
    }),
  );
  const ankle = bunched(LEVEL.ankle - CUFF);
  const border =
    (edge: Side): Profile =>
    y => {
      const skin = limb.centre(y) + edge * limb.radius(y);
      const beyond =
        Math.max(0, edge * (axis(y) - skin) + hung(y)) + ankle(y) + padding / 2;
      const loose = gathered
        ? lerp(GATHERS.room, 1, ramp(hem - CUFF - y, 0, GATHERS.over))
        : 1;
      return skin + edge * (CLEARANCE + beyond * loose);
    };
  const hip = (y: number): number => build.trunk(y) + CLEARANCE + padding;
  const outer = (y: number): number => {
    const close = lerp(
      hip(y),
      border(1)(y),
      ramp(y, LEVEL.hip, LEVEL.thigh - CUFF),
    );
    if (flare === null || y < LEVEL.hip) return close;
    const slope = clamp((flare * build.hip) / (hem - LEVEL.hip), ...SLOPE);
    const stand = slope * (y - LEVEL.hip);
    return Math.max(close, hip(Math.min(y, LEVEL.crotch)) + stand);
  };
  const inner = (y: number): number =>
    Math.min(
      Math.max(
        Math.min(LEG_GAP.width, limb.centre(y) - limb.radius(y)),
        border(-1)(y),
      ),
      Math.max(0, y - fork - touching) * LEG_GAP.opens,
    ) - FLY;
  const seam =
    (x: Profile, from: number, to: number): Edge =>
    down => [side * x(lerp(from, to, down)), lerp(from, to, down)];

  const [inseam, outseam] = [
    seam(inner, fork, hem),
    seam(outer, fork, hem - lerp(DIP.slant, DIP.hem, long)),
  ];
  const front = waistband + DIP.waist;
  return {
    outer,
    touching,
    leg: patch(inseam, outseam, {
      bottom: sagging(
        inseam(1),
        outseam(1),
        HEM_DIP * (outer(hem) - inner(hem)),
      ),
    }),
    seat: patch(
      straight([-side * FLY, front], inseam(0)),
      seam(outer, waistband, fork),
      {
        top: share => [
          side * lerp(-FLY, hip(waistband), share),
          front - DIP.waist * share ** 2,
        ],
      },
    ),
  };
}
