import type { Ink } from '../inks';
import {
  buttons,
  cord,
  creases,
  fold,
  gleam,
  group,
  line,
  pair,
  panel,
  raised,
  ribbing,
  seam,
  stitch,
} from '../marks';
import { roundedBox } from '../paths';
import type { Cutter, Design, Designs } from '../types';

import { ELASTIC_WAIST, fastening, waistband } from './parts';

const SLANT_POCKET = group(
  seam('M28 10Q32 28 44.5 36'),
  stitch('M26 10Q30 29 44.5 38.5'),
);

const trousers: Design = {
  frame: [-50, -2, 100, 205],
  usual: 'beige',
  pinstripes: true,
  marks: [
    pair(
      panel(
        'M0 8L37 6C44 22 47 42 47 62C49 110 49 160 49 200Q31 203 13 200C10 150 6 98 0 58Z',
      ),
      fold([25, 30, 32, 198], 3.6),
      line('M21 12L31 200', 'light', 0.6, 0.35),
      creases(
        [20, 11, 20, 26, 23, 44],
        [2, 57, 9, 54, 17, 47],
        [14, 180, 22, 186, 30, 185],
      ),
      SLANT_POCKET,
      stitch('M12.7 194Q31 197 49 194'),
    ),
    fastening('thread', 'wood'),
  ],
};

const jeans: Design = {
  frame: [-48, -2, 96, 205],
  usual: 'blue',
  weave: 'twill',
  pinstripes: true,
  marks: [
    pair(
      panel(
        'M0 8L37 6C44 22 47 40 47 60C47 104 44 150 44 198L17 199C13 150 7 98 0 56Z',
      ),
      gleam([24, 36, 29, 140], 14),
      gleam([25, 56, 28, 116], 9),
      line(
        'M6 48Q18 46 32 39M7 54Q20 54 35 50M8 60Q18 63 30 62',
        'light',
        1.2,
        0.16,
      ),
      creases(
        [12, 120, 22, 125, 34, 123],
        [14, 130, 22, 132, 30, 131],
        [17, 176, 28, 183, 41, 179],
        [43, 168, 36, 173, 26, 172],
      ),
      seam('M21 11Q22 28 43 28'),
      stitch(
        'M19 11Q20 30.5 43.6 30.5M29 13V20H40M45 60C45 104 42 150 42 190',
        'brass',
      ),
      buttons(41, [26], 0.9, 'brass'),
      raised('M15.6 190L44.6 189V199Q30 202 16.4 200Z', 'thread'),
    ),
    fastening('brass', 'brass'),
  ],
};

const leggings: Design = {
  frame: [-42, -2, 84, 198],
  usual: 'black',
  marks: [
    pair(
      panel(
        'M0 12L32 10C39 26 42 42 41 60C40 88 35 108 35 126C36 148 31 172 30 194Q22 196 15 194C14 170 10 148 11 124C9 100 4 78 0 56Z',
      ),
      gleam([23, 30, 23, 118], 9),
      gleam([23, 126, 23, 176], 5),
      stitch('M31 17C36 50 34 84 12 112M15 190Q22 192 30 190'),
      creases([13, 122, 21, 126, 30, 123], [16, 182, 22, 185, 28, 183]),
    ),
    waistband(32, 14),
  ],
};

const shorts: Design = {
  frame: [-56, -2, 112, 96],
  usual: 'olive',
  weave: 'twill',
  pinstripes: true,
  marks: [
    pair(
      panel('M0 8L37 6C46 26 51 56 54 84L8 91Q5 72 0 58Z'),
      fold([25, 26, 32, 80], 4),
      creases([20, 11, 20, 24, 23, 38], [2, 57, 10, 55, 19, 48]),
      SLANT_POCKET,
      raised('M6 83Q30 82 53.8 76L55 85Q32 91 7.6 92Z'),
    ),
    fastening('thread', 'wood'),
  ],
};

export const BOTTOMS = { trousers, jeans, leggings, shorts };

const DRAWSTRING = group(
  ELASTIC_WAIST,
  cord('M-2 8Q-7 18 -5 30M2 8Q7 17 6 26', 'ivory', 1.3),
);

const joggers: Cutter = () => ({
  frame: [-49, -2, 98, 203],
  usual: 'grey',
  marks: [
    pair(
      panel('M18 184H39L38 200H19Z', 'trim'),
      ribbing('M19 193H38', 13),
      panel(
        'M0 8L37 6C45 22 48 42 48 62C48 110 46 150 43 178Q42 186 38 187H19Q15 184 14 176C10 140 5 98 0 62Z',
      ),
      fold([25, 40, 30, 180], 4.4),
      creases(
        [2, 61, 10, 58, 18, 50],
        [16, 170, 26, 178, 40, 172],
        [12, 120, 22, 126, 34, 123],
      ),
      SLANT_POCKET,
    ),
    DRAWSTRING,
  ],
});

const sportsShorts: Cutter = () => ({
  frame: [-54, -2, 108, 84],
  usual: 'navy',
  marks: [
    pair(
      panel('M0 8L37 6C46 24 50 46 53 68Q34 82 7 80Q4 66 0 58Z'),
      fold([24, 20, 30, 74], 4),
      line('M37 13C44 28 47 46 50 66.6Q33 79 7.6 77', 'contrast', 1.4, 0.9),
    ),
    DRAWSTRING,
  ],
});

function withCargoPockets(design: Design, x: number, y: number): Design {
  const pocket = pair(
    raised(roundedBox(x, y, 19, 26, 2)),
    raised(roundedBox(x - 0.5, y - 1, 20, 8, 1.5)),
  );
  return { ...design, usual: 'olive', marks: [...design.marks, pocket] };
}

function wideLegged(design: Design, thread: Ink): Cutter {
  return () => ({
    ...design,
    frame: [-62, -2, 124, 205],
    marks: [
      pair(
        panel('M0 8L37 6C44 22 47 42 49 62L61 199Q32 204 4 200L0 60Z'),
        fold([22, 24, 22, 198], 4),
        fold([34, 60, 45, 198], 4.4),
        SLANT_POCKET,
      ),
      fastening(thread, 'brass'),
    ],
  });
}

export const FINER_BOTTOMS = {
  joggers,
  'pyjama-bottoms': {
    ...trousers,
    usual: 'blue',
    marks: [trousers.marks[0]!, DRAWSTRING],
  },
  'cargo-trousers': withCargoPockets(trousers, 29, 78),
  'wide-leg-trousers': wideLegged(trousers, 'thread'),
  'wide-leg-jeans': wideLegged(jeans, 'brass'),
  'cargo-shorts': withCargoPockets(shorts, 31, 46),
  'sports-shorts': sportsShorts,
  'swim-shorts': sportsShorts,
  'pyjama-shorts': sportsShorts,
  tights: {
    ...leggings,
    frame: [-46, -2, 92, 222],
    marks: [
      pair(
        panel(
          'M0 8L32 6C39 26 42 42 41 60C40 88 35 108 35 126C36 148 29 172 28 192L44 210Q46 220 36 218L17 204Q14 200 16 192C15 170 10 148 11 124C9 100 4 78 0 56Z',
        ),
        gleam([23, 30, 23, 118], 9),
        gleam([23, 126, 22, 186], 5),
      ),
      waistband(32, 6),
    ],
  },
} satisfies Designs;
