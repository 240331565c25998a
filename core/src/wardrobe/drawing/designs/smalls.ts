import {
  cord,
  creases,
  fitting,
  flat,
  fold,
  gleam,
  pair,
  panel,
  placed,
  ribbing,
  seam,
  solid,
  stitch,
} from '../marks';
import { roundedBox, whole } from '../paths';
import type { Design, Designs } from '../types';

import { ELASTIC_WAIST } from './parts';

const swimsuit: Design = {
  frame: [-37, -1, 74, 135],
  usual: 'teal',
  marks: [
    solid(whole('M0 16C10 16 17 10 18 0L24 1L26 40L0 44'), 'inside'),
    solid(whole('M0 96L35 98Q30 122 8 133L0 133'), 'inside'),
    panel(
      whole(
        'M0 34C14 34 18 22 18 0L24 1C24 22 27 34 34 41C33 56 27 66 28 76Q30 88 36 99C20 104 11 118 8 133L0 133',
      ),
    ),
    pair(
      gleam([16, 36, 15, 60], 10),
      stitch(
        'M0 36.4C15.6 36.4 20.2 23 20.2 .6M34.8 97C18 102 9 117 5.8 132.6',
      ),
      creases([27, 72, 20, 73, 14, 77], [28, 79, 22, 80, 17, 84]),
    ),
    fold([3, 62, 2, 118], 4),
  ],
};

const underwear: Design = {
  frame: [-37, -1, 74, 51],
  usual: 'grey',
  marks: [
    solid(whole('M0 0L33 0L36 19Q28 42 8 49L0 49'), 'inside'),
    panel(whole('M0 6L33.6 4L36 19C20 22 11 34 8 49L0 49')),
    fold([3, 14, 2, 46], 3.4),
    pair(
      stitch('M35.6 16.8C19 20 9 33 5.8 48.6'),
      creases([27, 13, 19, 15, 13, 22]),
    ),
    solid(whole('M0 3Q18 3 33 0L34 6Q18 9 0 9'), 'trim'),
    ribbing('M-33 3Q0 9 33 3', 5.4),
  ],
};

const bra: Design = {
  frame: [-37, -1, 74, 61],
  usual: 'beige',
  marks: [
    solid(whole('M0 43L35 42L35 52L0 53'), 'inside'),
    pair(
      cord('M28 43Q28 6 24 1', 'inside', 2),
      cord('M22 27Q21 8 24 1', 'trim', 2.2),
      fitting(roundedBox(20, 15, 3.6, 1.8, 0.6), 'brass'),
    ),
    solid(whole('M0 48L35.6 43L36 54Q18 59 0 58'), 'trim'),
    pair(
      panel('M1 50Q8 33 22 25Q30 34 32 44C32 60 4 62 1 50Z'),
      gleam([18, 32, 15, 54], 8),
      seam('M22 26Q16 42 17 57'),
      stitch('M3.4 50C6 59 29.6 57.4 30 44'),
    ),
  ],
};

const SOCK = [
  panel('M0 0H17V38Q20 48 12 53L-12 65C-21 68 -26 56 -18 51L-3 41Q0 38 0 33Z'),
  flat(
    'M17 38Q20 48 12 53L8 55Q7 42 17 38ZM-8 63L-12 65C-21 68 -26 56 -18 51L-15 49Q-8 54 -8 63Z',
    'inside',
    0.7,
  ),
  solid('M0 0H17V9H0Z', 'trim'),
  ribbing('M.6 4.5H16.6', 8.4),
  creases([0, 35, 5, 36, 9, 40], [-3, 41, 2, 42, 5, 46]),
];

const socks: Design = {
  frame: [-31, -1, 61, 73],
  usual: 'yellow',
  marks: [
    placed('translate(-8 0)', ...SOCK),
    placed('translate(11 5)', ...SOCK),
  ],
};

export const SMALLS = { swimsuit, underwear, bra, socks };

export const FINER_SMALLS = {
  bikini: {
    frame: [-37, -1, 74, 121],
    usual: 'teal',
    marks: [...bra.marks, placed('translate(0 70)', ...underwear.marks)],
  },
  'boxer-shorts': {
    frame: [-47, -2, 94, 72],
    usual: 'grey',
    marks: [
      pair(
        panel('M0 8L37 6Q44 30 46 60L8 68L0 52Z'),
        stitch('M11 11Q13 40 0 50M8 64L45 56'),
      ),
      ELASTIC_WAIST,
    ],
  },
} satisfies Designs;
