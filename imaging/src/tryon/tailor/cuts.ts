import type { GarmentType } from '@almirah/core/schemas';

import type { Range } from '../../maths/numbers';

/** What is usual for a type. It settles whatever a photo leaves in doubt. */
export interface UpperCut {
  /** Higher is worn further out. */
  rank: number;
  /** The levels between which the hem falls. */
  hem: Range;
  /** Centimetres of room on each side of the chest. */
  ease: number;
  /** `seen` has sleeves only if the outline shows them; `any` has some, of either length. */
  sleeves: 'none' | 'seen' | 'short' | 'any' | 'long';
  collar: 'plain' | 'collar' | 'hood';
  /** The depth of the neck opening, in half chest widths. */
  neckDepth: number;
  /** Whether it is worn open over another piece. */
  opens?: boolean;
  skirted?: boolean;
}

const TOP = {
  rank: 2,
  hem: [78, 88],
  ease: 1.2,
  collar: 'plain',
  neckDepth: 0.36,
} as const;
const LAYER = {
  ease: 2.4,
  sleeves: 'long',
  collar: 'collar',
  opens: true,
} as const;
const ONE_PIECE = {
  rank: 0,
  ease: 0.6,
  sleeves: 'seen',
  collar: 'plain',
  neckDepth: 0.5,
} as const;

export const UPPER_CUTS: Partial<Record<GarmentType, UpperCut>> = {
  dress: { ...ONE_PIECE, hem: [111, 164], skirted: true },
  jumpsuit: { ...ONE_PIECE, hem: [68, 68] },
  tank: { ...TOP, rank: 1, ease: 0.5, sleeves: 'none', neckDepth: 0.54 },
  't-shirt': { ...TOP, sleeves: 'short' },
  'long-sleeve': { ...TOP, sleeves: 'long' },
  polo: { ...TOP, sleeves: 'short', collar: 'collar', neckDepth: 0.48 },
  blouse: { ...TOP, sleeves: 'seen', neckDepth: 0.48 },
  shirt: {
    ...TOP,
    rank: 3,
    hem: [81, 91],
    ease: 1.5,
    sleeves: 'any',
    collar: 'collar',
    neckDepth: 0.48,
    opens: true,
  },
  sweater: { ...TOP, rank: 4, hem: [78, 86], ease: 1.9, sleeves: 'long' },
  hoodie: {
    ...TOP,
    rank: 5,
    ease: 2.3,
    sleeves: 'long',
    collar: 'hood',
  },
  cardigan: {
    ...LAYER,
    rank: 6,
    hem: [79, 108],
    collar: 'plain',
    neckDepth: 0.8,
  },
  waistcoat: {
    ...LAYER,
    rank: 6,
    hem: [76, 86],
    sleeves: 'none',
    collar: 'plain',
    neckDepth: 1.3,
  },
  blazer: { ...LAYER, rank: 7, hem: [79, 93], neckDepth: 1.5 },
  jacket: { ...LAYER, rank: 8, hem: [76, 90], ease: 2.8, neckDepth: 0.42 },
  coat: { ...LAYER, rank: 9, hem: [94, 138], ease: 2.8, neckDepth: 0.9 },
};

/** The levels between which each kind of bottom ends. */
export const LOWER_HEMS = {
  long: [163, 168],
  shorts: [101, 121],
  skirt: [105, 160],
} as const satisfies Record<string, Range>;

/** These have no cut, and so are shown beside the figure. */
export const UNTAILORED: readonly GarmentType[] = [
  'suit',
  'swimsuit',
  'tie',
  'gloves',
  'socks',
  'underwear',
  'bra',
];
