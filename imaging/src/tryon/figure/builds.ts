import { mapValues } from 'es-toolkit/object';

import { type Figure, FIGURE_SIZES } from '@almirah/core/schemas';

import { lerp } from '../../maths/numbers';
import { onSide, SIDES } from '../../maths/points';
import { curve, type Profile } from '../../maths/profile';
import type { Bump } from '../paint/relief';

import { FRAMES, LEVEL, type Measure, SHAPES } from './measurements';

/** A limb on the right of the centre line, by level. */
export interface Limb {
  centre: Profile;
  radius: Profile;
}

type Sizes = Record<Measure, number>;

/** The right half of a body, in centimetres. Profiles run down it by level. */
export interface Build extends Sizes {
  waistband: number;
  extraLength: number;
  trunk: Profile;
  arm: Limb;
  leg: Limb;
  bosom: Bump[];
}

/** Each size is a larger step than the one before. */
const SIZE_GROWTH = 1.25;
/** Centimetres between an elbow and the waist, and between a wrist and the hip. */
const ARM_ROOM = { elbow: -0.8, wrist: 2.4 };
/** How far the elbow hangs outside the top of the arm, at least. */
const ELBOW_OUT = 3;
/** The share of the upper arm's radius by which it lies over the chest. */
const ARM_OVERLAP = 0.3;
/** The widths of a limb between those in the table, as shares of their neighbours. */
const BETWEEN = { forearm: 1.05, shin: 0.42, aboveKnee: 0.22 };
/** As shares of the bust's width: where each side is fullest, and how far it spreads. */
const BOSOM = { out: 0.48, across: 0.38, down: 0.34 };

function armOf(size: Sizes): Limb {
  const top = size.chest + size.upperArm * (1 - ARM_OVERLAP);
  const elbow = Math.max(
    top + ELBOW_OUT,
    size.waist + size.elbow + ARM_ROOM.elbow,
  );
  const wrist = Math.max(elbow + 1, size.hip + size.wrist + ARM_ROOM.wrist);
  return {
    centre: curve([
      [LEVEL.shoulder, top - ELBOW_OUT],
      [LEVEL.armpit, top],
      [LEVEL.elbow, elbow],
      [LEVEL.belly, lerp(elbow, wrist, 2 / 3)],
      [LEVEL.wrist, wrist],
    ]),
    radius: curve([
      [LEVEL.shoulder, size.upperArm],
      [LEVEL.bust, size.upperArm],
      [LEVEL.elbow, size.elbow],
      [LEVEL.forearm, size.elbow * BETWEEN.forearm],
      [LEVEL.wrist - 2, size.wrist],
      [LEVEL.wrist, size.wrist],
    ]),
  };
}

function legOf(size: Sizes): Limb {
  const top = size.seat / 2;
  const knee = size.knee + size.kneeGap;
  return {
    centre: curve([
      [LEVEL.hip, size.hip / 2],
      [LEVEL.seat, top],
      [LEVEL.thigh, Math.max(size.thigh, lerp(top, knee, 1 / 4))],
      [LEVEL.knee, knee],
      [LEVEL.calf, size.calf + size.kneeGap],
      [LEVEL.ankle, size.ankle + size.ankleGap],
    ]),
    radius: curve([
      [LEVEL.hip, size.hip / 2],
      [LEVEL.seat, top],
      [LEVEL.thigh, size.thigh],
      [LEVEL.knee - 5, lerp(size.knee, size.thigh, BETWEEN.aboveKnee)],
      [LEVEL.knee + 3, size.knee],
      [LEVEL.calf, size.calf],
      [LEVEL.shin, lerp(size.ankle, size.calf, BETWEEN.shin)],
      [LEVEL.ankle - 3, size.ankle],
      [LEVEL.ankle, size.ankle],
    ]),
  };
}

export function buildOf(figure: Figure): Build {
  const { sizes, ...frame } = FRAMES[figure.build];
  const step = FIGURE_SIZES.indexOf(figure.size) / (FIGURE_SIZES.length - 1);
  const size = mapValues(
    sizes,
    (range, measure) =>
      lerp(...range, step ** SIZE_GROWTH) *
      (SHAPES[figure.shape][measure] ?? 1),
  );
  const widths = ['bust', 'ribs', 'waist', 'belly', 'hip', 'seat'] as const;
  return {
    ...size,
    ...frame,
    trunk: curve([
      [LEVEL.shoulder, size.chest],
      [LEVEL.armpit, size.chest],
      ...widths.map(part => [LEVEL[part], size[part]] as const),
    ]),
    arm: armOf(size),
    leg: legOf(size),
    bosom: SIDES.map(side => ({
      centre: onSide(side, [size.bust * BOSOM.out, LEVEL.bust - 2]),
      spread: [size.bust * BOSOM.across, size.bust * BOSOM.down],
      height: size.fullness,
    })),
  };
}
