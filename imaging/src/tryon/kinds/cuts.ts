import type { Range } from '../../maths/numbers';

import type { KindTable } from './lookUp';

/** How a top, layer or dress is cut. It settles whatever a photo leaves in doubt. */
export interface UpperCut {
  /** The levels between which the hem falls, unless a length is stated. */
  hem: Range;
  /** Centimetres of room on each side of the chest. */
  ease: number;
  /** Unless the photo plainly shows another. `own` is whatever stands up in it. */
  collar: 'none' | 'own' | 'shirt' | 'roll' | 'lapel' | 'hood';
  cuff: 'plain' | 'gathered';
  /** Unless they are stated: the kind's `usual` ones, `longer` ones than short, `some` of any length, or `any` or none. */
  sleeves: 'usual' | 'longer' | 'some' | 'any';
  /** Whether it has thin straps even if its cut-out has lost them. */
  thinStraps: boolean;
  skirted: boolean;
}

const SHIRT = {
  collar: 'shirt',
  ease: 1.4,
  cuff: 'gathered',
} as const;
const KNIT = { ease: 1.7, cuff: 'gathered', sleeves: 'usual' } as const;
const OUTER = { ease: 2.4, collar: 'own', sleeves: 'usual' } as const;
const TAILORED = {
  ...OUTER,
  hem: [68, 90],
  ease: 1.9,
  collar: 'lapel',
} as const;
const ONE_PIECE = { ease: 0.6, sleeves: 'any' } as const;

export const UPPER_CUTS: KindTable<UpperCut> = {
  usual: {
    hem: [58, 85],
    ease: 1.1,
    collar: 'none',
    cuff: 'plain',
    sleeves: 'some',
    thinStraps: false,
    skirted: false,
  },
  rows: {
    'tank-top': { ease: 0.5, sleeves: 'usual' },
    camisole: { thinStraps: true },
    'long-sleeve-top': { sleeves: 'longer' },
    'polo-shirt': { ...SHIRT, ease: 1.1 },
    shirt: { ...SHIRT, hem: [72, 84] },
    kurta: { collar: 'own', cuff: 'plain' },
    blouse: { sleeves: 'any', cuff: 'gathered' },
    sweater: { ...KNIT, sleeves: 'longer' },
    turtleneck: { collar: 'roll', ease: 1.2 },
    'chunky-sweater': { ease: 2.6 },
    hoodie: { ...KNIT, ease: 2.2, collar: 'hood' },
    cardigan: { ...KNIT, hem: [62, 110] },
    waistcoat: { hem: [72, 76], ease: 1, sleeves: 'usual' },
    'nehru-jacket': { collar: 'own' },
    gilet: { ...OUTER, hem: [72, 92] },
    blazer: TAILORED,
    suit: { ...TAILORED, hem: [81, 86] },
    sherwani: { collar: 'own' },
    jacket: { ...OUTER, hem: [64, 92] },
    'denim-jacket': { hem: [64, 79] },
    'bomber-jacket': { cuff: 'gathered', hem: [64, 79] },
    'track-jacket': { cuff: 'gathered', hem: [64, 83] },
    'puffer-jacket': { hem: [64, 110], ease: 3.6, cuff: 'gathered' },
    coat: { ...OUTER, hem: [90, 138] },
    overcoat: { collar: 'lapel' },
    'trench-coat': { collar: 'lapel' },
    'pea-coat': { collar: 'lapel' },
    'puffer-coat': { ease: 3.6 },
    dress: { ...ONE_PIECE, hem: [107, 164], skirted: true },
    'shirt-dress': SHIRT,
    'slip-dress': { thinStraps: true, sleeves: 'usual' },
    cheongsam: { collar: 'own' },
    jumpsuit: { ...ONE_PIECE, hem: [66, 66] },
    'boiler-suit': { ...SHIRT, sleeves: 'usual' },
    'ski-suit': { ...OUTER, cuff: 'gathered' },
  },
};
