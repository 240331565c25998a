// Centimetres from the ankle, on the feet of figure/extremities.ts.

import type { Outline } from '../../maths/points';
import type { Stance } from '../figure/extremities';
import type { Mark } from '../paint/panel';
import { bands, gleam, path, shade, strokes } from '../sketch/shapes';
import type { Part } from '../sketch/sketch';

export type ShoeMaterial = 'upper' | 'sole' | 'footbed' | 'heel';
export type Inside = 'opening' | 'lining' | 'footbed' | 'thong-bed';

/** The corner behind which a photo may show its inside, and how plain that part is left in one from above and from the side. */
type Quarter = readonly [x: number, y: number, above: number, side: number];

interface Upper {
  outlines: Outline[];
  stance: Stance;
  /** The top of the sole, and any heel as it would stand under a sole of no thickness. */
  tread: Outline[];
  heel?: Part<ShoeMaterial>;
  /** What a photo shows of its inside. */
  shows?: Inside;
  /** How far back its opening begins: as drawn, usually in a photo, and there at least and at most. */
  throat: readonly [number, number, number?, number?];
  quarter?: Quarter;
  /** A strap that no photo shows as it is worn. */
  ankle?: Outline[];
  /** Fastenings, for a shoe that has no photo. */
  marks?: readonly Mark<never>[];
}

/** From the heel, round the toe, to the outer side of the instep. */
const ROUND_TOE = `C-4 5 -4.1 6.8 -3.9 8.2 C-2.8 9.8 -1.6 10.4 -0.7 11.8
  C0.8 13.8 3.4 14.8 5.8 14.6 C8 14.4 8.9 13.2 8.3 11.6 C7.9 10.4 7 9.2 6.2 8.2`;
const POINTED_TOE = `C-4.1 2 -4 3.8 -3.3 5 C-2.2 6.8 -1.4 9 -0.9 11.8
  C-0.4 14.3 3.1 16.3 6.1 16.5 C7.6 15.4 7.1 12.1 5.3 8.4`;

const HEELS = {
  low: 'M-3.9 7 L-4.1 9.2 Q-3.5 10.9 -2.1 11.3 L-1.9 8',
  thin: 'M-3.8 3.4 C-3.2 6 -3 9 -3.1 12.2 L-2.3 12.3 C-2.2 9.6 -2.2 8 -0.8 7',
  block: 'M-3.9 3.4 L-3.7 11.2 Q-2.6 12 -1.5 11.6 L-0.6 7',
  wedge: 'M-3.7 2.6 C-3.4 5 -3.4 8 -3.6 11 L0.4 14 L0.4 6',
};

const CLOSED = {
  stance: 'shod',
  throat: [0.62, 0.52],
  tread: path(
    `M-4.1 7 C-4.5 9 -2 10.2 -0.9 11.9 C0.6 14 3.4 14.9 5.9 14.7
     C8.3 14.5 9.2 13.2 8.6 11.5 C7.4 9.6 3 6 -1 6`,
  ),
} as const;
/** Drawn straps never lie just where the photo's do, so they take little but their colour. */
const STRAPPY = { shows: 'footbed', quarter: [24, 24, 0.8, 0.8] } as const;
const OPEN = {
  ...CLOSED,
  shows: 'footbed',
  stance: 'flat',
  throat: [0.45, 0.46, 0.3, 0.62],
  quarter: [24, 24, 0.1, 0.3],
} as const;
const SHALLOW = { shows: 'lining', throat: [0.22, 0.25, 0.15, 0.4] } as const;
const HEELED = {
  ...CLOSED,
  stance: 'raised',
  tread: path(`M-3 3 ${POINTED_TOE}`),
  heel: { of: 'heel', outlines: path(HEELS.thin) },
} as const;
const HEELED_STRAPS = {
  ...HEELED,
  ...STRAPPY,
  tread: path(
    'M-3.4 4 C-2.2 6.8 -1.4 9 -0.9 11.8 C-0.4 14.2 2.4 15.6 4.6 15.6 C7.6 15.4 7.2 12.4 5.6 10',
  ),
  outlines: path(
    `M-1 10.6 C0.6 8.8 3.4 8.4 5.5 9 L6.4 11.4 C4.2 10.6 1.4 11.2 -0.1 13.2
   M-2.9 -2.4 Q0 -1.2 2.8 -2.2 L2.9 -1.2 Q0 -0.2 -2.2 -1.1 L-2 5.8 C-4 4.4 -4 1 -2.9 -2.4`,
  ),
} as const;
const BAND = path(
  `M-2 10.4 C-1.4 7 1.8 4.8 4.2 5.2 L7.5 10.4 C5 9.6 2.2 11 1 13.6`,
);
const WIDE_STRAP = 'M-1.6 8.6 C0 6.6 2.4 6 4.4 6.4 L5.9 10.2 L-0.7 11.6';
const ANKLE_STRAP = path(
  `M-3.2 0.6 Q0 2 3.1 0.9 L3.3 2.5 Q0.4 3.6 -1.7 2.8 L-2.4 9.6 L-3.6 8.8`,
);
/** Where the straps of a sandal's photo may lie on the foot. */
export const ARCH = path(
  'M-2.4 10 C-2 6.6 0.8 3.8 3.6 4 Q5.4 7.4 7.6 10.4 Q5 12.8 1.2 13.4 L-1 11',
);
const VAMP = `M-3.5 4.6 ${ROUND_TOE} L5.6 7.2 C5.4 8.6 4.6 9.3 3.2 9.3 C1 9.3 -1.4 7.8 -3.5 4.6`;
const FLAT = { ...CLOSED, ...SHALLOW, quarter: [12, 13.4, 1, 0.9] } as const;

const LACES = path(
  `M2.7 9.5 Q3.9 8.4 5.4 8.5 M1.9 8.1 Q3.2 7 4.7 7.1 M1.2 6.7 Q2.5 5.6 4.1 5.7
   M0.6 5.3 Q1.9 4.2 3.5 4.3`,
);
const TABS = path('M0.6 10.4 Q2.6 7.8 5.8 8.4 M-0.8 7.6 Q1.2 4.8 4.2 5.4');
const LACED = {
  ...CLOSED,
  throat: [0.63, 0.66, 0.5, 0.72],
  quarter: [0.8, 8.5, 0.6, 0],
  outlines: path(
    `M-3.4 2.2 ${ROUND_TOE} C5 6.6 3.8 4.2 3.2 1.6 C2.4 0.8 0.2 1 -0.6 2.2 L-1 3.8 C-2 4 -2.8 3.2 -3.4 2.2`,
  ),
  marks: [shade(bands(LACES, 0.95), 0.3), gleam(bands(LACES, 0.5), 0.4)],
} as const;
const BOOT = {
  ...CLOSED,
  outlines: path(`M-3.2 -2 L-3.6 2.6 ${ROUND_TOE} C4.6 6 3.4 3 3.2 -2`),
};
const HEELED_BOOT = {
  ...HEELED,
  outlines: path(`M-3 -2 L-3.4 0.6 ${POINTED_TOE} C4 5.4 3.1 2 3 -2`),
};

const SHOE_UPPERS = {
  'lace-up': LACED,
  velcro: {
    ...LACED,
    marks: [shade(bands(TABS, 2), 0.3), gleam(bands(TABS, 1.5), 0.25)],
  },
  derby: {
    ...LACED,
    heel: { of: 'sole', outlines: path(HEELS.low) },
    tread: path(
      `M-4 7 C-4.2 9 -1.8 10 -0.7 11.6 C1.2 14.2 4.8 15.4 7.6 15.3 C10 15 9.2 12.4 7.8 10.2 L-1 6`,
    ),
    outlines: path(
      `M-3.3 3 Q-4 5.6 -3.7 8.1 C-2.6 9.6 -1.5 10.2 -0.5 11.5 C1.4 14 4.8 15.2 7.5 15.1 C9.9 14.6 8.2 10.8 6.1 8.4
       C5 6.6 3.9 4.4 3.3 2.2 C2.4 1.5 0.4 1.8 -0.5 3.6 Q-1.8 4.8 -3.3 3`,
    ),
  },
  'slip-on': {
    ...CLOSED,
    throat: [0.46, 0.55, 0.36, 0.66],
    quarter: [2.4, 10, 0.9, 0.2],
    outlines: path(
      `M-3.4 3.6 ${ROUND_TOE} C5.6 7.2 5 6.2 4.4 5.2 C3 4.6 0.6 5.2 -0.2 7.4 C-1.4 6.8 -2.6 5.4 -3.4 3.6`,
    ),
  },
  flat: { ...FLAT, outlines: path(VAMP) },
  'mary-jane': {
    ...FLAT,
    outlines: path(`${VAMP} M-2.2 7.2 Q0 3.4 3.9 5 L4.6 6.3 Q0.9 4.9 -1 8`),
  },
  mule: {
    ...CLOSED,
    throat: [0.44, 0.58, 0.4, 0.68],
    outlines: path(
      `M-1.6 10.6 C-0.4 13 3 14.9 5.8 14.6 C8 14.4 8.9 13.2 8.3 11.6
       C7.6 9.6 5.8 7.4 4.6 5.6 C2 4.8 -0.8 7 -1.6 10.6`,
    ),
  },
  boot: { ...BOOT, heel: { of: 'sole', outlines: path(HEELS.low) } },
  'soft-boot': BOOT,
  'high-top': { ...BOOT, marks: LACED.marks },
  band: { ...OPEN, outlines: BAND },
  straps: { ...OPEN, outlines: BAND, ankle: ANKLE_STRAP },
  cage: {
    ...OPEN,
    ankle: ANKLE_STRAP,
    outlines: path(
      `M-0.6 12 C0.4 9.6 3.4 7.8 5.8 8.2 L7.9 11.2 C5.6 10.6 3 12 1.9 14.1
       M-2.7 9.8 C-2 6.4 1.2 4.2 3.8 4.4 L5.1 6.9 C2.6 6.6 0 8.4 -1.2 11.1`,
    ),
  },
  thong: {
    ...OPEN,
    ...STRAPPY,
    shows: 'thong-bed',
    throat: [0.47, 0.55],
    outlines: bands(
      path(
        'M-2 9.8 C-0.8 7.6 1.8 8.6 3.2 11.8 M5 7.4 C3.8 7.6 3.2 9.4 3.2 11.8',
      ),
      1.4,
    ),
  },
  pump: {
    ...HEELED,
    ...SHALLOW,
    quarter: [12, 16, 1, 1],
    outlines: path(
      `M-3.2 0.6 ${POINTED_TOE} C5.4 10 5 11 3.6 11 C1.2 10.8 -0.2 5.6 -3.2 0.6`,
    ),
  },
  'stiletto-boot': HEELED_BOOT,
  'heeled-boot': {
    ...HEELED_BOOT,
    heel: { of: 'heel', outlines: path(HEELS.block) },
  },
  'heeled-straps': HEELED_STRAPS,
  wedge: {
    ...HEELED_STRAPS,
    heel: { of: 'sole', outlines: path(HEELS.wedge) },
    outlines: [...HEELED_STRAPS.outlines, ...path(WIDE_STRAP)],
  },
} satisfies Record<string, Upper>;
export type ShoeUpper = keyof typeof SHOE_UPPERS;

export function upperOf(name: ShoeUpper): Upper {
  return SHOE_UPPERS[name];
}

/** Where the lamp catches the toe. */
export const TOE_SHINE = strokes(path('M1.4 9 C2.4 11.6 4 13 6 13.2'), 1.1);
