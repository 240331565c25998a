// Centimetres from the crown, on the head of figure/face.ts.

import type { Range } from '../../maths/numbers';
import type { Outline } from '../../maths/points';
import {
  bands,
  gleam,
  oval,
  pair,
  path,
  shade,
  strokes,
  whole,
} from '../sketch/shapes';
import type { Part } from '../sketch/sketch';

import type { KindTable } from './lookUp';

export interface HatPart extends Part<'cloth'> {
  /** Which rows of a photo from the front show this part, from 0 at its top to 1. */
  rows?: Range;
  /** Where a photo from the side shows it, if that view differs. */
  fromSide?: Record<'along' | 'down', Range>;
}

/** How a hat that lies flat in its photo is worn. */
export interface Flat {
  /** A photo narrower than this for its height shows it from above instead. */
  narrowest: number;
  /** Half the width of its edge, and of its crown half way up. */
  half: { edge: number; crown: number };
  /** The levels of the top of its crown, and of its edge on the brow and at the ears. */
  level: { top: number; brow: number; ears: number };
}

interface HatCut {
  /** The level above which it hides the hair. */
  covers: number | null;
  /** The far side of a brim, which the head is in front of. */
  behind: Outline[];
  flat: Flat | null;
  parts: HatPart[];
}

function part(outlines: Outline[], more: Partial<HatPart> = {}): HatPart {
  return { of: 'cloth', outlines, shadow: 0.4, ...more };
}

/** It has no turn-up of its own, so only one that is in the photo shows. */
const BEANIE_EDGE = 'C6 8.2 3 7.4 0 7.4';
const HATBAND = shade(bands(path('M-9 3.6 Q0 6 9 3.6'), 1.9), 0.45);
const BRIM_EDGE = 'M-11.6 10 C-8.6 9.8 -5 8.4 0 8.4 C5 8.4 8.6 9.8 11.6 10';
/** A peak that pointed straight at us would pass for a turned-up brim. */
const PEAK_EDGE =
  'C12.4 10.4 9 8.6 5 8.6 C1 8.6 -2 10.2 -4.6 10 Q-7.4 9.4 -8.6 7.2';

export const HAT_CUTS: KindTable<HatCut> = {
  usual: {
    covers: 7,
    flat: null,
    behind: [],
    parts: [
      part(whole(`M0 -4.4 C6.6 -4.4 10.2 1.6 8.7 10.4 ${BEANIE_EDGE}`), {
        rows: [0.06, 1],
        marks: [
          shade(
            strokes(pair('M1 -4 Q3.4 -2 3.8 1.6 M3 -3.6 Q6.4 -1 6.8 3'), 0.5),
            0.2,
            0.6,
          ),
          shade(bands(pair(`M8.7 10.4 ${BEANIE_EDGE}`), 2.4), 0.1),
        ],
      }),
    ],
  },
  rows: {
    beanie: {
      flat: {
        narrowest: 0,
        half: { edge: 9, crown: 7.9 },
        level: { top: -3.6, brow: 7.5, ears: 10.4 },
      },
    },
    'baseball-cap': {
      parts: [
        part([oval([0, -4], 0.9, 0.6)]),
        part(whole('M0 -4 C6 -4 8.8 0 8.8 7.4 C6 7 3 7 0 7'), {
          rows: [0.14, 0.77],
          fromSide: { along: [0.2, 0.82], down: [0.06, 0.9] },
        }),
        part(
          path(
            `M-8.6 7.2 C-4 5.2 4 4.6 8.6 5.2 C10.6 6 12.6 7.6 13.2 9.4 ${PEAK_EDGE}`,
          ),
          {
            rows: [0.7, 0.94],
            fromSide: { along: [0.82, 0.93], down: [0.4, 0.8] },
            roundness: 0.3,
            shadow: 0.6,
            marks: [gleam(bands(path(`M13.2 9.4 ${PEAK_EDGE}`), 0.6), 0.16)],
          },
        ),
      ],
    },
    'bucket-hat': {
      flat: {
        narrowest: 1.25,
        half: { edge: 11.8, crown: 8 },
        level: { top: -2.6, brow: 8.4, ears: 10 },
      },
      behind: [oval([0, 9.8], 11.4, 2.4)],
      parts: [
        part(whole('M0 -2.6 C4 -2.6 6.6 -2.2 7.3 -1 L8.8 5.8 L0 6'), {
          rows: [0.06, 0.5],
        }),
        part(path(`${BRIM_EDGE} L8.7 5.2 C4 4.4 -4 4.4 -8.7 5.2`), {
          roundness: 0.3,
          marks: [shade(bands(path(BRIM_EDGE), 1.2), 0.12)],
        }),
      ],
    },
    'sun-hat': {
      behind: [oval([0, 9.4], 14.4, 4.4)],
      parts: [
        part(whole('M0 2 C8 2 12.4 4.6 14.4 9.4 C11 7.6 6 7.6 0 7.6'), {
          roundness: 0.25,
        }),
        part(whole('M0 -3.4 C5.4 -3.4 8 -1 8.5 4.4 Q4.4 5.8 0 5.8'), {
          rows: [0.15, 0.5],
        }),
      ],
    },
    fedora: {
      behind: [oval([0, 6.4], 12.2, 3)],
      parts: [
        part(whole('M0 3 C6 3 11 3.4 12.4 5.4 C10 7.6 5 8.2 0 8.2'), {
          roundness: 0.3,
        }),
        part(
          whole(
            'M0 -3.8 C2 -3.8 3 -5 5 -4.6 C7.2 -3.6 8 0 8.4 4.4 Q4.4 5.8 0 5.8',
          ),
          {
            marks: [
              HATBAND,
              shade(strokes(pair('M3.6 -3.6 Q4.4 -1 3.4 1.6'), 1.4), 0.25, 1.2),
            ],
          },
        ),
      ],
    },
    'flat-cap': {
      parts: [
        part(whole('M0 4 L8.2 5 L8.4 8.4 C6 7.4 3 7.4 0 7.4')),
        part(whole('M0 -2.2 C6 -2.2 9.8 1.6 9.2 6.8 C6 5.6 3 5.8 0 5.8')),
      ],
    },
    beret: {
      covers: 3,
      parts: [
        part(bands(path('M0.6 -2.6 L1 -4.4'), 0.5)),
        part(
          path(
            'M-8.4 5 C-11.6 0 -5 -3.6 1.4 -3.2 C8 -2.8 13.6 3 10.6 6.6 L8.4 7.6 C4 4 -3 3 -8.4 5',
          ),
          {
            marks: [
              shade(
                strokes(path('M-8.6 3.6 C-3 1.4 5 2.6 10 6.4'), 0.7),
                0.3,
                0.8,
              ),
            ],
          },
        ),
      ],
    },
    turban: {
      parts: [
        part(whole('M0 -4.6 C6 -4.6 9.4 0 9 7 L0 5')),
        ...pair('M-6 -2.8 C2 -2 10.6 3 8.4 12 C6 7.4 -1 4 -8 1').map(wrap =>
          part([wrap], {
            marks: [
              shade(strokes(pair('M-6 -1 C1 1 7 4 8.4 9'), 0.6), 0.3, 0.6),
            ],
          }),
        ),
      ],
    },
    headband: {
      covers: null,
      parts: [
        part(whole('M0 0 C5.6 0 8.6 4.4 8.6 10 L7.8 10 C7 5.4 4 2.6 0 2.6')),
      ],
    },
    fascinator: {
      covers: null,
      parts: [
        part(
          strokes(
            path('M5 1 Q6 -5 11 -7 M5 1 Q9 -3 13 -3 M5 1 Q3.6 -4 6 -8'),
            1.2,
          ),
        ),
        part(path('M0 -0.6 C3 -3.4 11 1 10.4 5.4 C7 6 1 3 0 -0.6')),
      ],
    },
  },
};
