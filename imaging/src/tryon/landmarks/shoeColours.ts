import type { Colour } from '@almirah/core/schemas';

import { best, type Range } from '../../maths/numbers';
import { brightnessOf, type Packed } from '../../raster/colour';
import { commonest, unlikeness } from '../cloth/colours';
import type { Inside } from '../kinds/shoeUppers';

import type { Shoe } from './shoe';

interface ShoeColours {
  upper: Packed;
  /** The lining's or the footbed's, if it can be told from the upper. */
  inside: Packed | null;
  /** The commonest of the forefoot, which may be a sandal's footbed. */
  main: Packed;
}

/** How far back a photo shows the inside and the upper, and the least share of that which must be another colour. */
const INSIDES = {
  opening: { inside: [0.7, 0.9], upper: [0.15, 0.58], share: 0.5 },
  lining: { inside: [0.42, 0.8], upper: [0.03, 0.18], share: 0.48 },
  footbed: { inside: [0.7, 0.9], upper: [0.15, 0.58], share: 0.18 },
  'thong-bed': { inside: [0.7, 0.9], upper: [0.2, 0.6], share: 0.12 },
} as const;
const ACROSS: Range = [-0.62, 0.45];
const TOE_BED: Range = [0.01, 0.08];
/** How unlike the inside an upper of its own colour is, at least. */
const DISTINCT = 1.9;
const CLEARLY_DISTINCT = 2.3;
/** Black leather mirrors the room, up to this brightness, and a window up to that. */
const [GLARE, SKY_GLARE] = [300, 460];
/** A strap round the heel hides this share of this much of its bed. */
const HEEL_STRAP = { back: [0.66, 0.97], share: 0.12 } as const;

const isBluish = (colour: Packed): boolean =>
  ((colour >> 16) & 255) > (colour & 255);

export function findColours(
  shoe: Shoe,
  shows: Inside,
  named?: Colour | null,
): ShoeColours {
  const areas = INSIDES[shows];
  const outside = shoe.coloursIn(areas.upper, ACROSS);
  const main = commonest(outside, named).colour;
  const heel = commonest(shoe.coloursIn(areas.inside));
  const toe = commonest(shoe.coloursIn(TOE_BED));
  // A strap may hide a footbed's heel, which then is less even than its toe, or more like the straps.
  const beds = shows === 'footbed' ? [heel, toe] : [heel];
  const inside = best(
    beds,
    ({ colour, share }) =>
      share * (DISTINCT + Math.min(DISTINCT, unlikeness(colour, main))),
  ).colour;
  const isGlare = (colour: Packed): boolean =>
    named === 'black' &&
    brightnessOf(colour) > brightnessOf(inside) &&
    brightnessOf(colour) < (isBluish(colour) ? SKY_GLARE : GLARE);
  const others = outside.filter(
    colour => unlikeness(colour, inside) > DISTINCT && !isGlare(colour),
  );
  const isDistinct = others.length > areas.share * outside.length;
  const isOpen = isDistinct && shows !== 'opening';
  const upper = isOpen ? commonest(others, named).colour : main;
  return { upper, main, inside: isDistinct ? inside : null };
}

/** For straps that could not be cut out. If they are mostly the footbed's colour, the rest was shade, gleam or a print. */
export function uncut(colours: ShoeColours): ShoeColours {
  const { inside, main } = colours;
  return inside !== null && unlikeness(main, inside) < CLEARLY_DISTINCT
    ? { ...colours, upper: main, inside: null }
    : colours;
}

export function isBackless(shoe: Shoe, footbed: Packed): boolean {
  const heel = shoe.coloursIn(HEEL_STRAP.back, ACROSS);
  const hidden = heel.filter(colour => unlikeness(colour, footbed) > DISTINCT);
  return hidden.length < HEEL_STRAP.share * heel.length;
}
