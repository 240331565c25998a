import {
  buttons,
  cord,
  creases,
  flat,
  fold,
  gleam,
  group,
  line,
  pair,
  panel,
  placed,
  raised,
  seam,
  solid,
  stitch,
} from '../marks';
import { roundedBox, whole } from '../paths';
import type { Cutter, Design, Designs } from '../types';

import {
  armsOf,
  CREW_NECK,
  CUFFED_SLEEVE,
  drape,
  hasArms,
  label,
  patchPocket,
  SHIRT_COLLAR,
  SHORT_SLEEVE,
  sleeves,
  SLIM_SLEEVE,
  slimCut,
} from './parts';

const JERSEY_BODY = [
  panel(
    whole(
      'M0 5Q11 5 18 0Q34 4 47 11Q42 32 47 52C44 80 45 110 48 134Q26 139 0 138',
    ),
  ),
  drape(46, 136),
  stitch('M-47.4 130Q-26 135 0 134Q26 135 47.4 130'),
];

const tShirt: Design = {
  frame: [-71, -2, 142, 141],
  usual: 'white',
  chest: 60,
  marks: slimCut(
    sleeves([47, 11], 38, SHORT_SLEEVE, stitch('M5 39Q-10 42 -27 40')),
    ...JERSEY_BODY,
    CREW_NECK,
  ),
};

const longSleeve: Design = {
  frame: [-76, -2, 152, 141],
  usual: 'grey',
  chest: 60,
  marks: slimCut(sleeves([47, 11], 15, SLIM_SLEEVE), ...JERSEY_BODY, CREW_NECK),
};

const jersey: Design = {
  ...tShirt,
  usual: 'red',
  marks: [
    ...tShirt.marks,
    pair(line('M22 5L42 14L64 43M39 58Q36 95 40 128', 'contrast', 2, 0.9)),
    flat('M16 36H26V44L21 48L16 44Z', 'contrast', 0.9),
  ],
};

const POLO_NECK = group(
  raised(roundedBox(-4, 17, 8, 31, 0.8), 'trim'),
  stitch('M-4 43.5H4'),
  buttons(0, [27, 37], 1.5, 'ivory'),
  SHIRT_COLLAR,
);

const polo: Design = {
  frame: [-70, -7, 140, 146],
  usual: 'green',
  chest: 78,
  marks: slimCut(
    sleeves(
      [47, 11],
      36,
      SHORT_SLEEVE,
      solid('M5 40Q-10 43 -26.6 41L-25 46Q-10 48 4.4 45Z', 'trim'),
      line('M4 42.6Q-10 45.5 -25 43.6', 'contrast', 0.8),
    ),
    ...JERSEY_BODY,
    POLO_NECK,
  ),
};

const shirt: Cutter = shape => ({
  frame: hasArms(shape.sleeves) ? [-77, -7, 154, 154] : [-45, -7, 90, 154],
  usual: 'blue',
  pinstripes: true,
  marks: slimCut(
    armsOf(shape.sleeves, [47, 11], CUFFED_SLEEVE),
    panel(
      whole(
        'M0 4L18 0Q34 5 47 11Q43 32 47 52C44 80 45 106 47 130C36 132 30 146 0 146',
      ),
    ),
    drape(46, 140),
    pair(seam('M22 9L45.6 18')),
    patchPocket(25, 42, 20),
    raised('M-3.6 17H3.6V145H-3.6Z'),
    buttons(0, [27, 47, 67, 87, 107, 127], 1.5, 'ivory'),
    SHIRT_COLLAR,
  ),
});

const blouse: Cutter = shape => ({
  frame: hasArms(shape.sleeves) ? [-77, -1, 154, 135] : [-45, -1, 90, 135],
  usual: 'cream',
  pinstripes: true,
  marks: slimCut(
    armsOf(
      shape.sleeves,
      [41, 10],
      placed(
        'rotate(-4)',
        panel(
          'M0 0C10 1 11 24 12 50C14 76 19 100 4 108L-10 108C-23 102 -19 70 -19 34L-10 2Z',
        ),
        fold([4, 40, 5, 104], 3.2),
        fold([-8, 52, -8, 106], 3),
        creases(
          [-7, 108, -13, 98, -13, 86],
          [-3, 108, -4, 98, -3, 88],
          [1, 108, 7, 100, 8, 88],
          [1, 3, 5, 10, 5, 22],
        ),
        solid(roundedBox(-11, 107, 16, 9, 1.5)),
      ),
    ),
    panel(
      whole(
        'M0 4Q11 4 17 0Q30 4 41 10Q38 30 43 48C40 72 43 100 48 120Q30 133 0 133',
      ),
    ),
    drape(43, 128),
    pair(
      seam('M17 13L39.8 19'),
      creases(
        [22, 15, 21, 26, 23, 38],
        [28, 16, 28, 25, 30, 33],
        [34, 18, 34, 24, 35, 29],
      ),
    ),
    flat(whole('M0 4Q11 4 17 0Q15 20 0 33'), 'inside'),
    label(8),
    cord('M-16 1Q0 8 16 1Q14 20 0 33Q-14 20 -16 1', 'trim', 2.2),
    cord(
      'M0 35C-14 27 -17 43 0 35C17 43 14 27 0 35Q-6 48 -5 64M0 35Q5 46 7 59',
      'trim',
      1.5,
    ),
  ),
});

const tank: Design = {
  frame: [-40, -1, 80, 134],
  usual: 'white',
  weave: 'rib',
  chest: 70,
  marks: slimCut(
    solid(whole('M0 13Q16 13 20 0L26 4L24 40L0 40'), 'inside'),
    label(16),
    panel(
      whole(
        'M0 33C14 33 20 20 20 0L30 2C29 24 32 42 41 48C37 74 38 102 43 128Q22 133 0 132',
      ),
    ),
    drape(39, 130),
    pair(
      stitch(
        'M0 35.5C16 35.5 22.5 21 22.4 1M27.6 2C26.6 25 30 43 40.4 51M0 128Q22 129 42.2 124',
      ),
    ),
  ),
};

export const TOPS = {
  't-shirt': tShirt,
  'long-sleeve': longSleeve,
  polo,
  shirt,
  blouse,
  tank,
};

const camisole: Cutter = shape => {
  const hem = shape.length === 'waist' ? 84 : 126;
  const top = shape.sleeves === 'strapless' ? 26 : -1;
  return {
    frame: [-40, top, 80, hem + 3 - top],
    usual: 'black',
    marks: slimCut(
      top < 0 ? pair(cord('M24 30L21 1Q17 20 17 38', 'trim', 1.4)) : group(),
      panel(
        whole(
          `M0 42Q12 38 24 28Q32 42 41 48C38 64 38 ${hem - 20} 42 ${hem - 3}Q22 ${hem + 2} 0 ${hem + 1}`,
        ),
      ),
      pair(gleam([19, 38, 17, 68], 10), fold([22, 64, 24, hem], 3.6)),
    ),
  };
};

export const FINER_TOPS = {
  camisole,
  'crop-top': camisole,
  'strapless-top': camisole,
  'rugby-shirt': {
    ...polo,
    frame: [-76, -7, 152, 146],
    marks: slimCut(
      sleeves([47, 11], 15, SLIM_SLEEVE),
      ...JERSEY_BODY,
      POLO_NECK,
    ),
  },
  'football-shirt': jersey,
  'sports-top': { ...jersey, usual: 'black' },
} satisfies Designs;
