import type { Length } from '../../../schemas';
import {
  buttons,
  cord,
  creases,
  flat,
  fold,
  gleam,
  group,
  type Mark,
  pair,
  panel,
  placed,
  seam,
  solid,
  stitch,
} from '../marks';
import { whole } from '../paths';
import type { Cutter, Design, Designs, Shape } from '../types';

import {
  armsOf,
  CREW_NECK,
  hasArms,
  label,
  sash,
  SHIRT_COLLAR,
  sleeves,
  SLIM_SLEEVE,
} from './parts';

const BUST = pair(
  gleam([19, 30, 17, 62], 11),
  creases([18, 78, 18, 68, 20, 58], [26, 77, 28, 70, 31, 63]),
);

const HEMS: Partial<Record<Length, number>> = {
  knee: 214,
  calf: 242,
  ankle: 274,
};

function flared(hem: number): Mark {
  return group(
    panel(
      whole(
        `M0 78L31 78C46 106 60 ${hem - 54} 71 ${hem - 14}Q62 ${hem - 6} 50 ${hem - 8}Q39 ${hem} 25 ${hem - 3}Q12 ${hem + 3} 0 ${hem}`,
      ),
    ),
    pair(
      fold([22, 92, 50, hem - 10], 4.6),
      fold([10, 96, 25, hem - 4], 4.6),
      creases([24, 84, 40, 140, 50, hem - 8], [12, 84, 20, 150, 25, hem - 3]),
    ),
    fold([1, 110, 1, hem - 2], 3.6),
  );
}

function straight(hem: number): Mark {
  return group(
    panel(
      whole(
        `M0 78L31 78C38 92 44 106 44 124L40 ${hem - 2}Q20 ${hem + 1} 0 ${hem}`,
      ),
    ),
    pair(gleam([22, 92, 20, hem - 16], 11), fold([14, 130, 18, hem - 2], 3.6)),
  );
}

const FLUTTER_SLEEVES = sleeves(
  [39, 9],
  32,
  panel('M0 0Q8 8 9 33Q1 37 -7 35Q-15 38 -23 35L-24 22L-9 0Z'),
  creases([0, 10, 1, 22, 0, 35], [-7, 16, -9, 26, -10, 35]),
);

const SCOOP = group(
  flat(whole('M0 5Q12 5 19 0Q18 24 0 25'), 'inside'),
  label(9),
);
const WRAP = group(
  flat(whole('M0 5Q12 5 19 0Q15 22 0 36'), 'inside'),
  label(9),
  seam('M19 0Q15 22 0 36Q-12 56 -26 76M-19 0Q-15 22 0 36'),
  stitch('M21.4 1Q17 23 2 37.6Q-10 57 -23 76M-21.4 1Q-17 23 -2 38'),
  sash(32.5, 80),
);
const STRAPS = pair(cord('M23 29L21 1Q17 18 17 29', 'trim', 1.6));
const BARE_BODICE = panel(
  whole('M0 40Q10 27 23 28Q35 32 40 44Q37 64 31 80L0 82'),
);

function bodice(arms: Shape['sleeves'], neck: Mark): Mark[] {
  if (arms === 'strapless') return [BARE_BODICE, BUST];
  if (neck === STRAPS && !hasArms(arms)) return [STRAPS, BARE_BODICE, BUST];
  const shoulder = hasArms(arms) ? 'L39 9Q36 28' : 'L31 4Q30 32';
  return [
    arms === 'short'
      ? FLUTTER_SLEEVES
      : armsOf(arms, [38, 9], placed('scale(.9)', SLIM_SLEEVE)),
    panel(whole(`M0 5Q12 5 19 0${shoulder} 41 44Q37 64 31 80L0 82`)),
    BUST,
    neck === STRAPS ? SCOOP : neck,
  ];
}

function dress(skirt: (hem: number) => Mark, neck: Mark, top = -1): Cutter {
  return shape => {
    const hem = HEMS[shape.length!] ?? 172;
    const side = skirt === flared || hasArms(shape.sleeves) ? 72 : 46;
    return {
      frame: [-side, top, 2 * side, hem + 2 - top],
      usual: 'green',
      marks: [skirt(hem), ...bodice(shape.sleeves, neck)],
    };
  };
}

export const DRESSES = {
  dress: dress(flared, SCOOP),
  'wrap-dress': dress(flared, WRAP),
  sundress: dress(flared, STRAPS),
  'evening-gown': dress(flared, STRAPS),
  'slip-dress': dress(straight, STRAPS),
  nightdress: dress(straight, STRAPS),
  'shift-dress': dress(straight, SCOOP),
  'cocktail-dress': dress(straight, SCOOP),
  't-shirt-dress': dress(straight, CREW_NECK),
  'sweater-dress': dress(straight, CREW_NECK),
  thobe: dress(straight, CREW_NECK),
  'shirt-dress': dress(
    flared,
    group(
      buttons(0, [30, 48, 66, 100, 120, 140], 1.5, 'ivory'),
      SHIRT_COLLAR,
      sash(32.5, 80),
    ),
    -7,
  ),
} satisfies Designs;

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

export const ONE_PIECES = { dress: DRESSES['wrap-dress'], jumpsuit };
