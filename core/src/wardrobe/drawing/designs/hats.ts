import {
  creases,
  pair,
  panel,
  raised,
  ribbing,
  seam,
  solid,
  stitch,
} from '../marks';
import { oval, whole } from '../paths';
import type { Cutter, Designs } from '../types';

const beanie: Cutter = () => ({
  frame: [-37, -1, 74, 71],
  usual: 'grey',
  weave: 'rib',
  marks: [
    panel(whole('M0 0C22 0 34 18 34 50L0 52')),
    pair(creases([3, 1, 12, 8, 15, 22])),
    raised(whole('M0 44Q20 44 35 46Q37 56 35 67Q20 69 0 69'), 'trim'),
    ribbing('M-35 56.5H35', 22),
  ],
});

const cap: Cutter = () => ({
  frame: [-43, -3, 112, 59],
  usual: 'navy',
  weave: 'twill',
  marks: [
    solid(oval(-4, 0, 4, 2.4), 'trim'),
    solid('M-42 42C-44 14 -26 0 -4 0C20 0 34 14 35 36Q0 50 -42 42Z'),
    seam('M-4 0Q-18 16 -16 44M-4 0Q14 14 16 41'),
    raised('M-6 44Q16 42 35 34Q58 38 68 50Q48 48 34 54Q14 54 -6 44Z', 'trim'),
  ],
});

const bucketHat: Cutter = () => ({
  frame: [-51, -1, 102, 61],
  usual: 'beige',
  weave: 'twill',
  marks: [
    solid(whole('M0 30L33 30L50 49Q30 59 0 59')),
    pair(stitch('M0 48Q24 48 41 41M0 54Q28 54 46 46')),
    panel(whole('M0 0Q18 0 27 4L33 33Q20 40 0 40')),
    seam('M-27 5Q0 13 27 5'),
  ],
});

const softCap: Cutter = () => ({
  frame: [-47, -1, 94, 43],
  usual: 'black',
  marks: [
    solid(oval(0, 32, 33, 9), 'inside'),
    solid('M-46 24C-44 6 -14 -2 12 1C36 3 50 14 45 24C36 36 -38 40 -46 24Z'),
    creases([-34, 26, -10, 32, 20, 26]),
  ],
});

export const HATS = {
  beanie,
  'baseball-cap': cap,
  'bucket-hat': bucketHat,
  beret: softCap,
  'flat-cap': softCap,
} satisfies Designs;
