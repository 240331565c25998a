import { sum } from 'es-toolkit/math';

import { best, clamp, lerp, type Range, spaced } from '../../maths/numbers';
import {
  between,
  boxOf,
  moved,
  type Point,
  reachAlong,
  turned,
} from '../../maths/points';
import { polyline } from '../../maths/profile';
import { brightnessOf, type Packed } from '../../raster/colour';
import type { Cloth } from '../cloth/cloth';
import { dabberOf, meanColour, unlikeness } from '../cloth/colours';
import type { Mask } from '../cloth/mask';
import type { Patch } from '../geometry/patch';
import type { Last } from '../kinds/lasts';

import { nearerShoe, SPACING } from './pair';

export interface Shoe {
  /** Across from the edge that is nearer the floor, and from the toe to the heel. */
  flat: Patch;
  /** From 0 when it points at the camera to 1 when it is seen from the side. */
  sideOn: number;
  coloursIn(area: Area): Packed[];
}

/** Shares of the way across a shoe seen from the front and from the side, and along it. */
export interface Area {
  front: Range;
  side: Range;
  along: Range;
}

const TOP = { front: [0.38, 0.62], side: [0.62, 0.92] } as const;
const ENDS = { toe: [0.08, 0.25], heel: [0.75, 0.92] } as const;
const SLICES = spaced(0, 1, 13);
/** Shares of the length at which the toe is broader than the heel. */
const BROADER_AT = [0.08, 0.25, 0.35];
/** Beside its breadth, what it counts for that an end is lower in the photo, and lighter up to a limit. */
const TOE = { lower: 0.62, lighter: 0.6, lightest: 0.34 };
/** Added to both brightnesses, so that the grain of a dark photo says nothing. */
const NOISE = 40;
/** From the side a shoe hides some of its fellow, so it is this much taller than its part of the pair. */
const OVERLAP = 0.15;
/** The share of the length that is compared on each side of a throat, and the step of colour that shows one. */
const THROAT = { reach: 0.09, step: 1.1 };

/** As a share of a tall boot's height. */
const LOWEST_ARCH = 0.04;

function shoeOf(cloth: Cloth, flat: Patch, sideOn: number): Shoe {
  const dab = dabberOf(cloth, 1 / 2);
  const coloursIn = ({ front, side, along }: Area): Packed[] =>
    spaced(...between(front, side, sideOn), 6)
      .flatMap(across => spaced(...along, 9).map(back => flat(across, back)))
      .filter(point => cloth.mask.has(...point))
      .map(dab);
  return { flat, sideOn, coloursIn };
}

function topOf(shoe: Shoe, ...along: Range): Packed {
  return meanColour(shoe.coloursIn({ ...TOP, along }));
}

/** One shoe of a photo. A boot or a high heel stands with its toe at the bottom. */
export function findShoe(cloth: Cloth, last: Last): Shoe {
  const { points, centre, axis, width, isAlone } = nearerShoe(
    cloth.mask,
    last === 'boot',
  );
  const up = moved([0, 0], axis, axis[1] > 0 ? -1 : 1);
  const away = turned(up, up[0] > 0 ? -Math.PI / 2 : Math.PI / 2);
  const sideOn = up[0] ** 2;
  const upright = points.map((point): Point => [
    reachAlong(centre, away, point),
    reachAlong(centre, up, point),
  ]);
  const { top, height } = boxOf(upright);
  const slices = SLICES.flatMap(share => {
    const slice = upright.filter(
      ([, y]) => Math.abs(y - top - share * height) < SPACING,
    );
    return slice.length > 0 ? { share, ...boxOf(slice) } : [];
  });
  const edge = polyline(slices.map(({ share, left }) => [share, left]));
  const breadth = polyline(slices.map(slice => [slice.share, slice.width]));
  const taller = isAlone ? 1 : 1 + OVERLAP * sideOn;
  const flat: Patch = (across, back) =>
    moved(
      moved(centre, up, top + back * height),
      away,
      edge(back) + across * taller * breadth(back),
    );

  const shoe = shoeOf(cloth, flat, sideOn);
  if (last !== 'low') return shoe;
  const light = (end: Range): number =>
    NOISE + brightnessOf(topOf(shoe, ...end));
  const lighter = Math.log(light(ENDS.toe) / light(ENDS.heel));
  const broader = sum(BROADER_AT.map(at => breadth(at) - breadth(1 - at)));
  // The outline of one shoe from the side is tallest at the heel.
  const isToeFirst =
    (broader / width) * (isAlone ? lerp(1, -1, sideOn) : 1) +
      TOE.lower * (1 - sideOn) +
      clamp(TOE.lighter * lighter, -TOE.lightest, TOE.lightest) >
    0;
  return isToeFirst
    ? shoe
    : shoeOf(cloth, (across, back) => flat(across, 1 - back), sideOn);
}

/** How far back the opening begins: where the top turns to its colour, or else at the last. */
export function findThroat(shoe: Shoe, [first, last]: Range): number {
  const opening = topOf(shoe, last, last + THROAT.reach);
  return best(spaced(last, first, 9), at => {
    if (at === last) return THROAT.step;
    const [before, after] = [
      topOf(shoe, at - THROAT.reach, at),
      topOf(shoe, at, at + THROAT.reach),
    ];
    // What is lighter is more often laces or a fur cuff than a lining.
    if (brightnessOf(after) > brightnessOf(before)) return 0;
    return unlikeness(before, opening) - unlikeness(after, opening);
  });
}

/** Whether the outline of a boot stands on the floor all along, with no arch before a heel. */
export function isFlatSoled(mask: Mask): boolean {
  const { left, width, height } = mask.box;
  const soles = spaced(left, left + width, 40).map(x => mask.bottomAt(x));
  return soles.every(
    (level, at) =>
      Math.min(
        Math.max(...soles.slice(0, at + 1)),
        Math.max(...soles.slice(at)),
      ) -
        level <
      LOWEST_ARCH * height,
  );
}
