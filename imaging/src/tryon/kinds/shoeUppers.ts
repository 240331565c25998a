// Centimetres from the ankle, on the feet of figure/extremities.ts.

import type { Outline } from '../../maths/points';
import type { Stance } from '../figure/extremities';
import type { Mark } from '../paint/panel';
import { bands, gleam, inked, path, shade, strokes } from '../sketch/shapes';
import type { Part } from '../sketch/sketch';

export type ShoeMaterial = 'upper' | 'sole' | 'footbed' | 'laces';
/** A footbed shows best at the heel, unless a strap goes round there. */
export type Inside = 'lining' | 'heel-bed' | 'toe-bed';

interface Upper {
  outlines: Outline[];
  stance: Stance;
  /** The top of the sole, and any heel that stands under it. */
  tread: Outline[];
  heel?: Part<ShoeMaterial>;
  /** What a photo may show more of than the upper itself. */
  shows?: Inside;
  /** The share of its length, from the toe, in which no gap shows that. */
  solid?: number;
  /** Its straps never lie just where the photo's do, so they take little but their colour. */
  isStrappy?: boolean;
  /** Laces and seams, which are drawn over the photo. */
  marks?: Mark<ShoeMaterial>[];
}

/** From the heel, round the toe, to the outer side of the instep. */
const ROUND_TOE = `C-4 5 -4.1 6.8 -3.9 8.2 C-2.8 9.8 -1.6 10.4 -0.7 11.8
  C0.8 13.8 3.4 14.8 5.8 14.6 C8 14.4 8.9 13.2 8.3 11.6 C7.9 10.4 7 9.2 6.2 8.2`;
const POINTED_TOE = `C-4.1 2 -4 3.8 -3.3 5 C-2.2 6.8 -1.4 9 -0.9 11.8
  C-0.4 14.3 3.1 16.3 6.1 16.5 C7.6 15.4 7.1 12.1 5.3 8.4`;
const RAISED_TREAD = path(`M-3 3 ${POINTED_TOE}`);

const CLOSED = {
  stance: 'shod',
  tread: path(
    `M-4.1 7 C-4.5 9 -2 10.2 -0.9 11.9 C0.6 14 3.4 14.9 5.9 14.7
     C8.3 14.5 9.2 13.2 8.6 11.5 C7.4 9.6 3 6 -1 6`,
  ),
} as const;
const OPEN = { ...CLOSED, stance: 'flat', shows: 'toe-bed' } as const;
const HEELED = {
  stance: 'raised',
  tread: RAISED_TREAD,
  heel: {
    of: 'upper',
    outlines: path(
      'M-3.8 3.4 C-3.3 6 -3 9 -3.3 12.2 L-2 12.3 C-2 9.6 -2 8 -0.8 7',
    ),
  },
} as const;
const HEELED_STRAPS = path(
  `M-1 10.6 C0.6 8.8 3.4 8.4 5.5 9 L6.4 11.4 C4.2 10.6 1.4 11.2 -0.1 13.2
   M-2.9 -2.4 Q0 -1.2 2.8 -2.2 L2.9 -1.2 Q0 -0.2 -2.2 -1.1 L-2 5.8 C-4 4.4 -4 1 -2.9 -2.4`,
);
const OPEN_RAISED_TREAD = path(
  'M-3.4 4 C-2.2 6.8 -1.4 9 -0.9 11.8 C-0.4 14.2 2.4 15.6 4.6 15.6 C7.6 15.4 7.2 12.4 5.6 10',
);
const SLIP_ON = path(
  `M-3.4 3.6 ${ROUND_TOE} C5.6 7.2 5 6.2 4.4 5.2 C3 4.6 0.6 5.2 -0.2 7.4 C-1.4 6.8 -2.6 5.4 -3.4 3.6`,
);

const LACES = path(
  `M2.7 9.5 Q3.9 8.4 5.4 8.5 M1.9 8.1 Q3.2 7 4.7 7.1 M1.2 6.7 Q2.5 5.6 4.1 5.7
   M0.6 5.3 Q1.9 4.2 3.5 4.3`,
);
const TONGUE = path(
  'M0.5 1.6 C0.9 4.6 2 7.6 3.5 9.9 L5 9.3 C3.8 7 3 4.4 2.8 1.4',
);
/** Round the lacing. */
const LACED_SEAMS = path(`M-0.7 3.4 C-0.2 6 1.2 8.8 2.8 10.6 Q4.4 10.6 6 9.2`);

export const SHOE_UPPERS = {
  'lace-up': {
    ...CLOSED,
    marks: [
      shade(TONGUE, 0.22),
      gleam(bands(LACED_SEAMS, 0.5), 0.08),
      shade(bands(LACED_SEAMS, 0.2), 0.35),
      shade(bands(LACES, 0.95), 0.3),
      inked(bands(LACES, 0.5), 'laces'),
    ],
    outlines: path(
      `M-3.4 2.2 ${ROUND_TOE} C5 6.6 3.8 4.2 3.2 1.6 C2.4 0.8 0.2 1 -0.6 2.2 L-1 3.8 C-2 4 -2.8 3.2 -3.4 2.2`,
    ),
  },
  'slip-on': {
    ...CLOSED,
    outlines: SLIP_ON,
  },
  flat: {
    shows: 'lining',
    solid: 0.14,
    ...CLOSED,
    outlines: path(
      `M-3.5 4.6 ${ROUND_TOE} C6 9.4 5 10.4 3.4 10.4 C1.2 10.4 -1.4 8.2 -3.5 4.6`,
    ),
  },
  mule: {
    ...CLOSED,
    outlines: path(
      `M-1.6 10.6 C-0.4 13 3 14.9 5.8 14.6 C8 14.4 8.9 13.2 8.3 11.6
       C7.6 9.6 5.8 7.4 4.6 5.6 C2 4.8 -0.8 7 -1.6 10.6`,
    ),
  },
  boot: {
    ...CLOSED,
    outlines: path(`M-3.2 -2 L-3.6 2.6 ${ROUND_TOE} C4.6 6 3.4 3 3.2 -2`),
  },
  straps: {
    ...OPEN,
    isStrappy: true,
    outlines: path(
      `M-0.3 12.4 C0.8 9.8 3.6 8.2 6 8.4 L7.4 10.4 C5 9.8 2.4 11.2 1.2 13.7
       M-2.4 10 C-1.6 6.6 1.4 4.6 4 4.8 L4.9 6.6 C2.4 6.4 0 8.2 -1.1 11.2
       M-3.2 0.4 Q0 2 3.1 0.8 L3.3 2.3 Q0.4 3.4 -1.6 2.6 L-2.3 9.6 L-3.6 8.8 L-3.2 0.4`,
    ),
  },
  cage: {
    ...OPEN,
    isStrappy: true,
    outlines: path(
      `M-0.6 12 C0.4 9.6 3.4 7.8 5.8 8.2 L7.9 11.2 C5.6 10.6 3 12 1.9 14.1
       M-2.7 9.8 C-2 6.4 1.2 4.2 3.8 4.4 L5.1 6.9 C2.6 6.6 0 8.4 -1.2 11.1
       M-3.3 1 Q0 2 3.1 1.2 L3.5 3.2 Q0.4 4.2 -1.8 3.6 L-2.6 9.6 L-3.7 8.8 L-3.3 1
       M0.4 2.4 L1.9 2.2 C2.6 5.4 3.8 7.6 5 9.4 L3.4 10.2 C2 8 1 5.4 0.4 2.4`,
    ),
  },
  band: {
    ...OPEN,
    shows: 'heel-bed',
    solid: 1,
    outlines: path(
      'M-1.4 11 C-0.6 7.8 2.4 5.8 4.8 6.2 L7.5 10.4 C5 9.6 2.2 11 1 13.6',
    ),
  },
  thong: {
    ...OPEN,
    isStrappy: true,
    shows: 'heel-bed',
    outlines: bands(
      path(
        'M-2 9.8 C-0.8 7.6 1.8 8.6 3.2 11.8 M5 7.4 C3.8 7.6 3.2 9.4 3.2 11.8',
      ),
      1.2,
    ),
  },
  pump: {
    shows: 'lining',
    solid: 0.14,
    ...HEELED,
    outlines: path(
      `M-3.2 0.6 ${POINTED_TOE} C5.6 10.4 5.2 11.6 3.8 11.6 C1.2 11.4 -0.2 5.6 -3.2 0.6`,
    ),
  },
  'heeled-boot': {
    ...HEELED,
    heel: {
      of: 'upper',
      outlines: path('M-3.9 3.4 L-3.7 11.6 Q-2.6 12.4 -1.5 12 L-0.6 7'),
    },
    outlines: path(`M-3 -2 L-3.4 0.6 ${POINTED_TOE} C4 5.4 3.1 2 3 -2`),
  },
  'heeled-straps': {
    ...HEELED,
    isStrappy: true,
    shows: 'heel-bed',
    tread: OPEN_RAISED_TREAD,
    outlines: HEELED_STRAPS,
  },
  wedge: {
    ...HEELED,
    isStrappy: true,
    shows: 'heel-bed',
    tread: OPEN_RAISED_TREAD,
    heel: {
      of: 'sole',
      outlines: path('M-3.7 3.6 C-3.4 6 -3.4 9 -3.6 12 L0.4 15 L0.4 7'),
    },
    outlines: HEELED_STRAPS,
  },
} satisfies Record<string, Upper>;
export type ShoeUpper = keyof typeof SHOE_UPPERS;

export function upperOf(name: ShoeUpper): Upper {
  return SHOE_UPPERS[name];
}

/** Where the lamp catches the toe. */
export const TOE_SHINE = strokes(path('M1.4 9 C2.4 11.6 4 13 6 13.2'), 1.1);
