import type { HairStyle } from '@almirah/core/schemas';

import type { Outline } from '../../maths/points';
import { flipped, path } from '../sketch/shapes';

/** Its outer edge and its inner, each from root to tip. */
export type Lock = Outline[];

interface Hairstyle {
  grain: 'straight' | 'wavy' | 'coiled' | 'braided' | 'shaved';
  /** Behind the neck, and over the head. Each shades the one before. */
  behind: Lock[];
  inFront: Lock[];
  /** Whether those go on down behind the shoulders, so as to hide none of the clothes. */
  isLong?: boolean;
}

function parted(right: string): Lock[] {
  return [path(right), flipped(path(right))];
}

const TO_THE_JAW = path(
  'M8 6 C9.6 14 10 23 5 23.8 M-8 6 C-9.6 14 -10 23 -5 23.8',
);
const TO_THE_SHOULDERS = path(
  'M8 6 C9 16 11 26 10 34 M-8 6 C-9 16 -11 26 -10 34',
);
const DRAWN_BACK = parted(
  'M-0.1 -0.8 C5.8 -1.2 9 4 7.6 11.4 M-0.1 4 C3.4 4 6.2 6.4 7.1 11.8',
);
const LOOSE = parted(
  `M-0.1 -0.8 C6.4 -1.7 8.8 4.4 9.1 12 C9.4 20 11.4 25 11.6 32 C11.8 38 11 43 8.6 47
   M-0.1 3.8 C3.6 4.4 6.4 7.6 6.8 13 C6.9 19 5 24 5.6 31 C6 37 7.6 42 7.4 46`,
);

/** Centimetres from the crown, like the faces. */
export const HAIRSTYLES: Record<Exclude<HairStyle, 'headscarf'>, Hairstyle> = {
  none: { grain: 'shaved', behind: [], inFront: [] },
  shaved: {
    grain: 'shaved',
    behind: [],
    inFront: [
      path(
        `M-7.4 11.6 C-8.4 3.6 -5.4 -0.5 0 -0.5 C5.4 -0.5 8.4 3.6 7.4 11.6
         M-7 12 C-5.4 3.4 -6.6 4.4 0 4.4 C6.6 4.4 5.4 3.4 7 12`,
      ),
    ],
  },
  short: {
    grain: 'straight',
    behind: [],
    inFront: [
      path('M3.6 -0.6 C8 0.4 8.8 5.6 7.5 11.8 M3.4 4 C6.6 4.6 6 8 7 12.4'),
      path('M-3 0 C-8.4 0.6 -8.8 6 -7.5 11.8 M-3 4.4 C-6.6 4.6 -6 8 -7 12.4'),
      path('M4.8 0 C2 -3.4 -8 -2.6 -8 5 M4.2 4.2 C1.6 3.8 -2.6 6.4 -7 5.8'),
    ],
  },
  coils: {
    grain: 'coiled',
    behind: [],
    inFront: [
      path(
        `M-7.6 10.6 C-10.4 2 -6.6 -2.6 0 -2.6 C6.6 -2.6 10.4 2 7.6 10.6
         M-7.1 11.4 C-5.6 3.6 -6 4.4 0 4.4 C6 4.4 5.6 3.6 7.1 11.4`,
      ),
    ],
  },
  afro: {
    grain: 'coiled',
    behind: [path('M8 8 C12 14 10 20 4 20.6 M-8 8 C-12 14 -10 20 -4 20.6')],
    inFront: [
      path(
        `M-8 19 C-16 14 -14.6 -5 0 -5 C14.6 -5 16 14 8 19
         M-6.4 17.4 C-7.6 9 -6.4 4.4 0 4.4 C6.4 4.4 7.6 9 6.4 17.4`,
      ),
    ],
  },
  bob: {
    grain: 'straight',
    behind: [TO_THE_JAW],
    inFront: [
      path(
        `M1.8 -0.8 C7 -0.7 9 5 9.4 12 C9.9 18 10 22.6 6 24.6
         M1.8 3.6 C4.6 4.8 6.5 8 6.8 12.6 C6.9 17 6.6 21 5 23.8`,
      ),
      path(
        `M2.3 -0.8 C-6 -2.4 -9.2 4 -9.6 12 C-10 18 -10 22.6 -6 24.6
         M2.3 3.7 C-0.4 6.4 -6.2 6.8 -6.8 13 C-6.9 17 -6.6 21 -5 23.8`,
      ),
    ],
  },
  long: {
    grain: 'straight',
    behind: [TO_THE_SHOULDERS],
    inFront: LOOSE,
    isLong: true,
  },
  wavy: {
    grain: 'wavy',
    behind: [TO_THE_SHOULDERS],
    inFront: LOOSE,
    isLong: true,
  },
  braids: {
    grain: 'braided',
    isLong: true,
    behind: [TO_THE_SHOULDERS],
    inFront: parted(
      `M-0.1 -1 C6.6 -1.9 9.2 4.4 9.6 12 C10 20 11.6 25 12 32 C12.3 38 12.2 44 11.8 50
       M-0.1 3.8 C3.6 4.2 6.4 7.4 6.9 13 C7 19 6 24 6.2 31 C6.4 38 7 45 7 52`,
    ),
  },
  bun: {
    grain: 'straight',
    behind: [
      path(
        'M-3.6 1 C-6 -2.4 -3.4 -5.4 0 -5.4 C3.4 -5.4 6 -2.4 3.6 1 M-0.4 1 Q0 -0.6 0.4 1',
      ),
    ],
    inFront: DRAWN_BACK,
  },
};
