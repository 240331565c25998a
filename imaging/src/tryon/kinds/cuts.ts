import type { Range } from '../../maths/numbers';

import type { KindTable } from './lookUp';

/** How a top, layer or dress is cut. It settles whatever a photo leaves in doubt. */
export interface UpperCut {
  /** The levels between which the hem falls, unless a length is stated. */
  hem: Range;
  /** Centimetres of room on each side of the chest. */
  ease: number;
  /** The depth of the neck opening, in half chest widths. */
  neckDepth: number;
  /** `own` is whatever stands up in the photo. The others are drawn in its cloth. */
  collar: 'none' | 'own' | 'shirt' | 'roll' | 'lapel' | 'hood';
  cuff: 'plain' | 'gathered';
  /** Unless they are stated: the kind's `usual` ones, `some` of either length, or `any` or none. */
  sleeves: 'usual' | 'some' | 'any';
  /** Whether it has thin straps even if its cut-out has lost them. */
  thinStraps: boolean;
  skirted: boolean;
}

const SHIRT = {
  collar: 'shirt',
  neckDepth: 0.48,
  ease: 1.4,
  cuff: 'gathered',
} as const;
const KNIT = { ease: 1.7, cuff: 'gathered', sleeves: 'usual' } as const;
const OUTER = { ease: 2.4, collar: 'own', sleeves: 'usual' } as const;
const TAILORED = {
  ...OUTER,
  hem: [77, 88],
  ease: 1.9,
  neckDepth: 1.5,
  collar: 'lapel',
} as const;
const ONE_PIECE = { ease: 0.6, neckDepth: 0.46, sleeves: 'any' } as const;

export const UPPER_CUTS: KindTable<UpperCut> = {
  usual: {
    hem: [73, 81],
    ease: 1.1,
    neckDepth: 0.36,
    collar: 'none',
    cuff: 'plain',
    sleeves: 'some',
    thinStraps: false,
    skirted: false,
  },
  rows: {
    'tank-top': { ease: 0.5, neckDepth: 0.54, sleeves: 'usual' },
    camisole: { thinStraps: true },
    'long-sleeve-top': { sleeves: 'usual' },
    'polo-shirt': { ...SHIRT, ease: 1.1 },
    shirt: { ...SHIRT, hem: [76, 83] },
    kurta: { collar: 'own', cuff: 'plain' },
    blouse: { sleeves: 'any', neckDepth: 0.46, cuff: 'gathered' },
    sweater: KNIT,
    turtleneck: { collar: 'roll', ease: 1.2 },
    'chunky-sweater': { ease: 2.6 },
    hoodie: { ...KNIT, ease: 2.2, collar: 'hood' },
    cardigan: { ...KNIT, hem: [62, 92], neckDepth: 0.8 },
    waistcoat: { hem: [72, 76], ease: 1, neckDepth: 1.1, sleeves: 'usual' },
    'nehru-jacket': { collar: 'own', neckDepth: 0.36 },
    gilet: { ...OUTER, hem: [76, 86], neckDepth: 0.42 },
    blazer: TAILORED,
    suit: { ...TAILORED, hem: [81, 86] },
    sherwani: { collar: 'own', neckDepth: 0.36 },
    jacket: { ...OUTER, hem: [70, 86], neckDepth: 0.42 },
    'bomber-jacket': { cuff: 'gathered' },
    'track-jacket': { cuff: 'gathered' },
    'puffer-jacket': { ease: 3.6, cuff: 'gathered' },
    coat: { ...OUTER, hem: [90, 138], neckDepth: 0.6 },
    overcoat: { collar: 'lapel', neckDepth: 1 },
    'trench-coat': { collar: 'lapel', neckDepth: 1 },
    'pea-coat': { collar: 'lapel', neckDepth: 1 },
    'puffer-coat': { ease: 3.6 },
    dress: { ...ONE_PIECE, hem: [107, 164], skirted: true },
    'shirt-dress': SHIRT,
    'slip-dress': { thinStraps: true, sleeves: 'usual' },
    cheongsam: { collar: 'own', neckDepth: 0.3 },
    jumpsuit: { ...ONE_PIECE, hem: [66, 66] },
    'boiler-suit': { ...SHIRT, sleeves: 'usual' },
    'ski-suit': { ...OUTER, cuff: 'gathered' },
  },
};
