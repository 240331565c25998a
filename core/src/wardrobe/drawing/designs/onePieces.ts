import {
  creases,
  flat,
  fold,
  gleam,
  pair,
  panel,
  seam,
  solid,
  stitch,
} from '../marks';
import { whole } from '../paths';
import type { Design } from '../types';

import { label, sash, sleeves } from './parts';

const BUST = pair(
  gleam([19, 30, 17, 62], 11),
  creases([18, 78, 18, 68, 20, 58], [26, 77, 28, 70, 31, 63]),
);

const dress: Design = {
  frame: [-72, -1, 144, 217],
  usual: 'green',
  marks: [
    sleeves(
      [39, 9],
      32,
      panel('M0 0Q8 8 9 33Q1 37 -7 35Q-15 38 -23 35L-24 22L-9 0Z'),
      creases([0, 10, 1, 22, 0, 35], [-7, 16, -9, 26, -10, 35]),
    ),
    panel(
      whole(
        'M0 78L31 78C46 106 60 160 71 200Q62 208 50 206Q39 214 25 211Q12 217 0 214',
      ),
    ),
    pair(
      fold([22, 92, 50, 204], 4.6),
      fold([10, 96, 25, 210], 4.6),
      creases([24, 84, 40, 140, 50, 206], [12, 84, 20, 150, 25, 211]),
    ),
    fold([1, 110, 1, 212], 3.6),
    panel(whole('M0 5Q12 5 19 0L39 9Q36 28 41 44Q37 64 31 80L0 82')),
    BUST,
    flat(whole('M0 5Q12 5 19 0Q15 22 0 36'), 'inside'),
    label(9),
    seam('M19 0Q15 22 0 36Q-12 56 -26 76M-19 0Q-15 22 0 36'),
    stitch('M21.4 1Q17 23 2 37.6Q-10 57 -23 76M-21.4 1Q-17 23 -2 38'),
    sash(32.5, 80),
  ],
};

const jumpsuit: Design = {
  frame: [-53, -1, 106, 266],
  usual: 'navy',
  pinstripes: true,
  marks: [
    pair(
      panel(
        'M0 80L31 79C42 96 46 116 47 136L52 262Q31 266 10 263C8 220 5 172 0 136Z',
      ),
      fold([23, 104, 33, 260], 4.4),
      seam('M28 86Q31 104 43.6 112'),
      stitch('M10 258Q31 261 51.8 257'),
      creases([2, 135, 9, 132, 16, 125]),
    ),
    solid(whole('M0 7Q13 7 18 0L24 6L18 42L0 42'), 'inside'),
    label(11),
    panel(whole('M0 37Q14 22 18 0L34 5C32 22 34 38 41 45Q38 64 31 80L0 82')),
    BUST,
    seam('M0 37V78'),
    pair(stitch('M0 40.5Q16 24 20.4 1M31.6 4.5C29.6 23 32 39 40.4 48')),
    sash(32.5, 80),
  ],
};

export const ONE_PIECES = { dress, jumpsuit };
