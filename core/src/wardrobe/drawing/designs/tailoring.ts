import {
  buttons,
  cord,
  creases,
  flat,
  fold,
  gleam,
  pair,
  panel,
  placed,
  raised,
  seam,
  shade,
  solid,
  stitch,
} from '../marks';
import { roundedBox, whole } from '../paths';
import type { Design } from '../types';

import { LAYERS } from './layers';
import { label } from './parts';

const waistcoat: Design = {
  frame: [-46, -3, 92, 127],
  usual: 'grey',
  pinstripes: true,
  marks: [
    flat(whole('M0 2L17 -2L33 4C32 26 34 42 42 52L0 70'), 'inside'),
    gleam([-3, 12, -1, 44], 4),
    solid(whole('M0 1Q10 1 17 -2L17 3Q9 6 0 6'), 'trim'),
    label(10),
    panel(
      whole(
        'M0 58Q12 32 17 -2L34 4C30 26 33 46 45 53C42 72 42 90 45 106Q28 111 13 123L0 108',
      ),
    ),
    fold([36, 58, 31, 102], 3.6),
    fold([-32, 60, -30, 102], 3.2),
    seam('M0 58V108'),
    pair(
      stitch('M2.2 58.6Q14 33 19.2 -1M42.6 104.4Q27 109 13.2 120L2 107'),
      seam('M25 56Q24 72 25 85'),
      raised('M15 86L36 84V88.5L15 90.5Z'),
    ),
    buttons(2.2, [63, 73, 83, 93, 103], 1.8, 'wood'),
  ],
};

const suit: Design = {
  frame: [-82, -7, 164, 277],
  usual: 'navy',
  pinstripes: true,
  marks: [
    pair(
      panel('M0 116H41Q42 190 37 267Q23 269 9 267Q5 200 0 152Z'),
      fold([27, 150, 29, 262], 4),
      seam('M21 146L23 268'),
      stitch('M9 262.5Q23 264.5 37.2 262.5'),
    ),
    ...LAYERS.blazer.marks,
  ],
};

const tie: Design = {
  frame: [-19, -1, 38, 124],
  usual: 'burgundy',
  weave: 'twill',
  marks: [
    solid(whole('M0 0C10 0 18 1 18 5L15 9Q10 4 0 4'), 'inside'),
    pair(solid('M18 5Q17 17 4 27L1 22Q12 15 14.5 6.5Z', 'trim')),
    panel('M0 32L4 32L14 94L11 100L6 96Z', 'inside'),
    panel(whole('M0 32L3.4 32Q7 44 7.6 58L10.5 110L0 122')),
    fold([0, 33, 0, 52], 1.8),
    raised(whole('M0 21.5Q4 21.5 7 20.5L3.6 33Q2 34 0 34')),
  ],
};

const GLOVE = [
  solid('M-9 46H9L10 58H-10Z', 'trim'),
  panel(
    'M-9 48Q-12 42 -16 35L-19 27Q-18 22 -14.5 25L-10 32V8Q-7.6 3 -5.2 8V21H-4.8V3Q-2.4 -2 0 3V20H.4V5Q2.8 0 5.2 5V22H5.6V11Q8 7 10 11.5C10.5 28 11.5 38 9 48Z',
  ),
  stitch('M-4.6 27L-3.6 41M0 26V41M4.6 27L3.6 41M-9.6 55.5H9.6'),
  shade([-10, 30, -7, 46], 2.4),
  creases([-7, 45, 0, 42, 7, 45]),
];

const gloves: Design = {
  frame: [-37, -1, 74, 61],
  usual: 'brown',
  marks: [pair(placed('translate(26 0) rotate(9)', ...GLOVE))],
};

export const TAILORING = { waistcoat, suit, tie, gloves };

/** For a garment of no known type: its cloth, over a hanger. */
export const hanger: Design = {
  frame: [-54, -2, 108, 106],
  usual: 'grey',
  marks: [
    cord('M-7 7C-7 -2 8 -2 8 7C8 13 0 13 0 22', 'steel', 1.8),
    cord('M0 22L49 44Q53 49 46 49H-46Q-53 49 -49 44Z', 'tan', 3.4),
    panel(roundedBox(-29, 50, 62, 53, 2), 'inside'),
    panel(roundedBox(-32, 45, 64, 52, 3)),
    pair(fold([12, 50, 16, 96], 4)),
  ],
};
