import type { Colour } from '@almirah/core/schemas';

import { lerp, mean, type Range, spaced } from '../../maths/numbers';
import {
  brightnessOf,
  mixed,
  type Packed,
  shaded,
  WHITE,
} from '../../raster/colour';
import { chromaOf, commonest, unlikeness } from '../cloth/colours';
import type { Inside, ShoeUpper } from '../kinds/shoeUppers';

import type { Area, Shoe } from './shoe';

interface ShoeColours {
  upper: Packed;
  sole: Packed;
  laces: Packed;
  /** The lining's or the footbed's, if it can be told from the upper. */
  inside: Packed | null;
}

function middle(...along: Range): Area {
  return { front: [0.34, 0.66], side: [0.45, 0.78], along };
}

function breadth(...along: Range): Area {
  return { front: [0.12, 0.88], side: [0.25, 0.85], along };
}

const VAMP = breadth(0.2, 0.6);
/**
 * Where a photo shows the inside and where the upper, and the least share of
 * that which must be another colour for the two to be told apart.
 */
const INSIDES: Record<Inside, { inside: Area; upper: Area; share: number }> = {
  lining: {
    inside: middle(0.45, 0.85),
    upper: breadth(0.03, 0.18),
    share: 0.5,
  },
  'heel-bed': { inside: middle(0.72, 0.92), upper: VAMP, share: 0.22 },
  'toe-bed': { inside: middle(0.05, 0.15), upper: VAMP, share: 0.28 },
};
/** How unlike the inside an upper of its own colour is, at least. */
const DISTINCT = 1.5;
/** Black leather mirrors the room, up to this brightness. */
const GLARE = 280;
/** The sole shows round the toe, and from the side far along the flank too. */
const WELT = {
  front: [0, 0.06],
  side: [0.03, 0.14],
  until: [0.22, 0.9],
} as const;
const TOE_RIM: Area = {
  front: [0.1, 0.9],
  side: [0.05, 0.4],
  along: [-0.015, 0.03],
};
/** A sole is paler than the upper if this share of it looks so, and has so many 256ths of white added for its shade. */
const PALE_SOLE = { share: 0.22, white: 60 };
/** A dark edge this much more vivid than the upper mirrors the floor. The sole is then the upper, in this shade. */
const FLOOR = { chroma: 0.12, shade: 90 };

function soleOf({ coloursIn, sideOn }: Shoe, upper: Packed): Packed {
  const welt = [
    ...coloursIn({ ...WELT, along: [0, lerp(...WELT.until, sideOn)] }),
    ...coloursIn(TOE_RIM),
  ];
  const pale = welt.filter(
    colour =>
      unlikeness(colour, upper) > 1 &&
      brightnessOf(colour) > Math.max(GLARE, brightnessOf(upper)),
  );
  if (pale.length > PALE_SOLE.share * welt.length)
    return mixed(commonest(pale).colour, WHITE, PALE_SOLE.white);
  const { colour } = commonest(welt);
  const isFloor =
    brightnessOf(colour) < GLARE &&
    chromaOf(colour) > chromaOf(upper) + FLOOR.chroma;
  return isFloor ? shaded(upper, FLOOR.shade) : colour;
}

export const LACING: Area = {
  front: [0.33, 0.67],
  side: [0.68, 0.98],
  along: [0.3, 0.58],
};
/** Laces cover at least `share` of it. Whatever covers more than `most` is the lining of a slip-on. */
const LACES = { share: 0.2, most: 0.85, white: 36 };

/** Laces of the upper's own colour are a little lighter, or they would not show. */
function lacesOf(shoe: Shoe, upper: Packed): Packed {
  const colours = shoe.coloursIn(LACING);
  const paler = colours.filter(
    colour =>
      unlikeness(colour, upper) > DISTINCT &&
      brightnessOf(colour) > brightnessOf(upper),
  );
  const own =
    paler.length > LACES.share * colours.length
      ? commonest(paler).colour
      : upper;
  return mixed(own, WHITE, LACES.white);
}

export function findColours(
  shoe: Shoe,
  shows: Inside | undefined,
  named: Colour | null | undefined,
): ShoeColours {
  const areas = INSIDES[shows ?? 'heel-bed'];
  const inside = commonest(shoe.coloursIn(areas.inside)).colour;
  const outside = shoe.coloursIn(areas.upper);
  const isGlare = (colour: Packed): boolean =>
    named === 'black' &&
    brightnessOf(colour) > brightnessOf(inside) &&
    brightnessOf(colour) < GLARE;
  const others = outside.filter(
    colour => unlikeness(colour, inside) > DISTINCT && !isGlare(colour),
  );
  const isDistinct = others.length > areas.share * outside.length;
  const upper = commonest(shows && isDistinct ? others : outside, named).colour;
  return {
    upper,
    sole: soleOf(shoe, upper),
    laces: lacesOf(shoe, upper),
    inside:
      isDistinct && unlikeness(inside, upper) > (shows ? 0 : DISTINCT)
        ? inside
        : null,
  };
}

/** Where a sandal's straps are looked for. */
const STRAPS = {
  vamp: VAMP,
  instep: middle(0.45, 0.6),
  heel: middle(0.62, 0.92),
};
/** The shares of those that straps cover: next to none, a toe post's most, and a cage's least. */
const COVER = { none: 0.06, thong: 0.38, cage: 0.6 };
const BAND = { lies: [0.14, 0.66], cover: 0.4, fewestRows: 3 } as const;

function coverOf(shoe: Shoe, footbed: Packed, area: Area): number {
  const colours = shoe.coloursIn(area);
  return mean(colours.map(one => Number(unlikeness(one, footbed) > DISTINCT)));
}

/** Where a slide's band begins and ends, back from the toe. */
export function findBand(shoe: Shoe, footbed: Packed): Range | null {
  const rows = spaced(...BAND.lies, 19).filter(
    at => coverOf(shoe, footbed, middle(at, at)) > BAND.cover,
  );
  return rows.length > BAND.fewestRows ? [rows[0]!, rows.at(-1)!] : null;
}

/** The sort of sandal whose straps hide these parts of its footbed. */
function findStraps(shoe: Shoe, footbed: Packed | null): ShoeUpper {
  if (footbed === null) return 'cage';
  const cover = (area: Area): number => coverOf(shoe, footbed, area);
  if (cover(STRAPS.heel) > COVER.none)
    return cover(STRAPS.vamp) > COVER.cage ? 'cage' : 'straps';
  return cover(STRAPS.instep) < COVER.none && cover(STRAPS.vamp) < COVER.thong
    ? 'thong'
    : 'band';
}

/** The kind's own shape, unless the photo shows other straps, or an opening where laces would be. */
export function findUpper(
  shoe: Shoe,
  usual: ShoeUpper,
  upper: Packed,
  inside: Packed | null,
): ShoeUpper {
  if (usual === 'straps') return findStraps(shoe, inside);
  if (usual !== 'lace-up' || inside === null) return usual;
  const throat = middle(0.45, 0.62);
  const isOpen =
    coverOf(shoe, upper, throat) > LACES.most &&
    coverOf(shoe, inside, throat) < 1 - LACES.most;
  return isOpen ? 'slip-on' : usual;
}
