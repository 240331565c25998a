import { clamp } from '../../maths/numbers';
import {
  between,
  meanOfSides,
  onSide,
  type Outline,
  type Point,
  SIDES,
} from '../../maths/points';
import { curve } from '../../maths/profile';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { type Build, LEVEL } from '../figure/builds';
import { DELTOID, edgeOf, type Limb, shoulderCap } from '../figure/figure';
import {
  along,
  type Edge,
  outlineOf,
  type Patch,
  patch,
  sagging,
  wrapped,
} from '../geometry/patch';
import type { Bodice } from '../landmarks/bodice';
import { findSleeves } from '../landmarks/sleeve';
import type { Panel } from '../paint/panel';

import type { UpperCut } from './cuts';
import { CLOTH_FINISH, TUBE_RADIUS } from './fitting';

/** Sleeves are sewn last, when the arms have moved to clear all the clothes. */
export interface Sleeves {
  /** The level of the cuffs. */
  cuff: number;
  sew(arm: Limb): Panel[];
}

const FULL_LENGTH = LEVEL.wrist - LEVEL.shoulder;
/** In centimetres. Sleeves crumple when laid out, so one this long reaches the wrist. */
const NEARLY_FULL = 40;
/** Short sleeves: the longest, which stops above the elbow, the usual one, and a cap. */
const LONGEST_SHORT = 25;
const SHORT = 19;
const CAP = 11;

function lengthOf(measured: number, bodice: Bodice, cut: UpperCut): number {
  if (cut.sleeves === 'long') return FULL_LENGTH;
  const short = cut.sleeves === 'short';
  if (short && bodice.sleeves === 'alongside') return (CAP + SHORT) / 2;
  if (measured > (short ? FULL_LENGTH : NEARLY_FULL)) return FULL_LENGTH;
  return clamp(measured, CAP, short ? LONGEST_SHORT : NEARLY_FULL);
}

export function tailorSleeves(
  cloth: Cloth,
  bodice: Bodice,
  cut: UpperCut,
  build: Build,
  armhole: { tip: Point; armpit: Point; yoke: Outline; padding: number },
): Sleeves {
  const flat = findSleeves(cloth.mask, bodice);
  const length = lengthOf(
    meanOfSides(side => flat[side].length) * build.flatChest,
    bodice,
    cut,
  );
  const cuff =
    LEVEL.shoulder + length + (length === FULL_LENGTH ? armhole.padding : 0);
  const ownRadius =
    meanOfSides(side => flat[side].width) * build.flatChest * TUBE_RADIUS;
  const room = 0.2 + armhole.padding * 0.6 + cut.ease * 0.2;

  const sew = (arm: Limb): Panel[] => {
    const end = clamp(
      ownRadius,
      arm.radius(cuff) + room * 0.8,
      arm.radius(cuff) + room + 0.9,
    );
    const taper = curve([
      [DELTOID, arm.radius(DELTOID) + room],
      [Math.max(cuff, DELTOID + 6), end],
    ]);
    const sleeve: Limb = {
      centre: arm.centre,
      radius: y => Math.max(taper(y), arm.radius(y) + room * 0.6),
    };
    const outer = along([
      ...shoulderCap(armhole.tip, sleeve),
      ...edgeOf(sleeve, 1, DELTOID + 0.1, Math.max(cuff, DELTOID + 0.5)),
    ]);
    const innerEnd = Math.max(cuff + 1, armhole.armpit[1] + 1);
    const inner = along(
      edgeOf(sleeve, -1, armhole.armpit[1], innerEnd).map(([x, y]): Point => [
        Math.max(
          x,
          Math.min(armhole.armpit[0] - 1, arm.centre(y) - arm.radius(y) - 0.3),
        ),
        y,
      ]),
    );
    const [underarm, tip] = [inner(0), outer(0)];
    const seam: Edge = share => {
      const [x, y] = between(underarm, tip, share);
      return [x - 3 * share * (1 - share), y];
    };
    const right = patch(inner, outer, {
      top: seam,
      bottom: sagging(inner(1), outer(1), 0.5),
    });

    return SIDES.map(side => {
      const place: Patch = (across, down) => onSide(side, right(across, down));
      // A short sleeve found beside the body takes only the top of that strip.
      const used = Math.min(
        1,
        (1.5 * length) / (flat[side].length * build.flatChest),
      );
      const pins = wrapped(
        place,
        (across, down) => flat[side].cloth(across, down * used),
        length > LONGEST_SHORT ? 7 : 4,
      );
      return {
        ...CLOTH_FINISH,
        ...cutFrom(cloth, pins),
        outlines: [outlineOf(place)],
        form: [armhole.yoke],
        fadeIn: 'shadow',
      };
    });
  };
  return { cuff, sew };
}
