import type { Colour } from '@almirah/core/schemas';

import { best, type Range, spaced } from '../../maths/numbers';
import { type Point, type Side, SIDES } from '../../maths/points';
import { brightnessOf, type Packed } from '../../raster/colour';
import type { Cloth } from '../cloth/cloth';
import { dabberOf, meanColour, unlikeness } from '../cloth/colours';
import type { Mask } from '../cloth/mask';
import { perCloth } from '../cloth/perCloth';
import { isBoot, type Last, onLast, onShaft } from '../kinds/lasts';

import { nearerShoe } from './pair';

/** One shoe of a photo. Its places are on the mask, and are asked for as on its last. */
export interface Shoe {
  /** From 0 when its side is edge on to the camera to 1 when it faces it. */
  sideOn: number;
  /** The mask's points to a centimetre. */
  scale: number;
  at(back: number, round: number): Point;
  /** Along the top of a boot's leg, from -1 behind to 1 in front. */
  onCuff(across: number): Point;
  coloursIn(back: Range, round?: Range): Packed[];
}

const MIDDLE: Range = [-0.2, 0.2];
/** Less side on than this, both flanks show. The one that its fellow does not shade is worn. */
const FLANK = { sideOn: 0.2, back: spaced(0.15, 0.5, 8), round: 0.5 };
/** What is used of the top of a boot: radians either side of its middle, and centimetres down. */
const CUFF = { angle: 0.9, below: 1 };
/** The share of the length that is compared on each side of a throat, and the step of colour that shows one. */
const THROAT = { reach: 0.07, step: 0.85 };
/** As a share of a tall boot's height. */
const LOWEST_ARCH = 0.04;

function search(
  cloth: Cloth,
  lasts: readonly Last[],
  named?: Colour | null,
): Shoe {
  const { last, turn, tilt, show, scale } = nearerShoe(cloth, lasts, named);
  const [, , shaft] = last;
  const dab = dabberOf(cloth, 1);
  const coloursAt = (points: Point[]): Packed[] =>
    points.filter(point => cloth.mask.has(...point)).map(dab);
  const sideOn = Math.sin(Math.atan(Math.abs(Math.sin(turn)) / Math.tan(tilt)));
  const flankOf = (side: Side): Point[] =>
    FLANK.back.map(back => show(onLast(last, back, side * FLANK.round)));
  const lightOn = (side: Side): number =>
    brightnessOf(meanColour(coloursAt(flankOf(side))));
  const side =
    sideOn < FLANK.sideOn && !isBoot(last) ? best(SIDES, lightOn) : -1;
  const at: Shoe['at'] = (back, round) =>
    show(onLast(last, back, -side * round));
  const onCuff: Shoe['onCuff'] = by =>
    show(onShaft(last, Math.abs(turn) - by * CUFF.angle, shaft - CUFF.below));
  const coloursIn: Shoe['coloursIn'] = (backs, rounds = MIDDLE) =>
    spaced(...rounds, 6).flatMap(round =>
      coloursAt(spaced(...backs, 9).map(back => at(back, round))),
    );
  return { sideOn, scale, at, onCuff, coloursIn };
}

export const findShoe = perCloth(search);

/** How far back the opening begins: where the top turns to its colour, or else at the usual place. */
export function findThroat(shoe: Shoe, usual: number, range: Range): number {
  const topOf = (from: number, reach: number): Packed =>
    meanColour(shoe.coloursIn([from, from + reach * THROAT.reach]));
  const opening = topOf(range[1], 1);
  return best([usual, ...spaced(...range, 12)], at =>
    at === usual
      ? THROAT.step
      : unlikeness(topOf(at, -1), opening) - unlikeness(topOf(at, 1), opening),
  );
}

/** Whether the outline of a boot stands on the floor all along, with no arch before a heel. */
export function isFlatSoled(mask: Mask): boolean {
  const { left, width, height } = mask.box;
  const soles = spaced(left, left + width, 40).map(x => mask.bottomAt(x));
  return soles.every((level, at) => {
    const behind = Math.max(...soles.slice(0, at + 1));
    const ahead = Math.max(...soles.slice(at));
    return Math.min(behind, ahead) - level < LOWEST_ARCH * height;
  });
}
