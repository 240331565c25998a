import { range } from 'es-toolkit/math';

import type { Length } from '../../../schemas';
import {
  buttons,
  cord,
  fold,
  gleam,
  group,
  line,
  type Mark,
  pair,
  panel,
  raised,
  seam,
} from '../marks';
import { roundedBox, tidy, whole } from '../paths';
import type { Cutter, Designs, Shape } from '../types';

import { LAYERS, lining } from './layers';
import {
  armsOf,
  CUFFED_SLEEVE,
  drape,
  hasArms,
  HOOD,
  patchPocket,
  sash,
  sleeves,
  SLIM_SLEEVE,
  slimCut,
  STAND_COLLAR,
  TAILORED_SLEEVE,
  zip,
} from './parts';

const HEMS: Partial<Record<Length, number>> = {
  thigh: 172,
  knee: 208,
  calf: 232,
  ankle: 250,
};

function hemOf({ length }: Shape): number {
  return HEMS[length!] ?? 134;
}

function body(hem: number): Mark {
  return panel(
    whole(
      `M0 3L18 0Q36 4 50 11Q47 33 51 54L53 ${hem - 3}Q26 ${hem + 1} 0 ${hem}`,
    ),
  );
}

/** Bands of down, each bulging between its seams. */
function baffles(
  left: number,
  right: number,
  top: number,
  bottom: number,
): Mark {
  const count = Math.round((bottom - top) / 24);
  const depth = tidy((bottom - top) / count);
  const levels = range(count).map(band => tidy(top + band * depth));
  const across = (down: number): string =>
    levels.map(y => `M${left + 7} ${tidy(y + down)}H${right - 7}`).join('');
  return group(
    panel(
      levels.map(y => roundedBox(left, y, right - left, depth, 7)).join(''),
    ),
    line(across(8), 'light', 7, 0.16),
    line(across(depth - 2.5), 'deep', 4, 0.16),
  );
}

const puffer: Cutter = shape => {
  const hem = hemOf(shape);
  const side = hasArms(shape.sleeves) ? 86 : 50;
  return {
    frame: [-side, -15, 2 * side, hem + 17],
    usual: 'black',
    marks: slimCut(
      armsOf(
        shape.sleeves,
        [50, 12],
        group(TAILORED_SLEEVE, baffles(-20, 13, 22, 120)),
      ),
      body(hem),
      baffles(-54, 54, 34, hem),
      gleam([-44, 20, 44, 20], 8),
      STAND_COLLAR,
      zip(-5, hem),
    ),
  };
};

const hooded: Cutter = shape => {
  const hem = hemOf(shape);
  return {
    frame: [-79, -21, 158, hem + 24],
    usual: 'olive',
    marks: slimCut(
      sleeves([50, 11], 15, CUFFED_SLEEVE),
      body(hem),
      drape(50, hem),
      pair(
        raised(roundedBox(16, hem - 48, 27, 32, 2)),
        raised(roundedBox(15, hem - 50, 29, 10, 2)),
        buttons(29.5, [hem - 44], 1.6, 'brass'),
      ),
      HOOD,
      zip(24, hem),
    ),
  };
};

const biker: Cutter = () => ({
  frame: [-82, -7, 164, 148],
  usual: 'black',
  marks: slimCut(
    sleeves([50, 11], 15, TAILORED_SLEEVE, gleam([0, 14, 0, 100], 5)),
    body(116),
    pair(gleam([30, 44, 32, 100], 9), cord('M30 72L38 94', 'steel', 1.2)),
    raised(whole('M0 105Q26 106 52.6 102L53 113Q26 117 0 116'), 'trim'),
    cord('M4 46L-16 62V115', 'steel', 1.6),
    lining(50),
    pair(
      raised('M15 -6Q24 -3 28 3L36 18L22 23L13 17Z'),
      raised('M13 17L38 29Q20 44 0 52Z'),
      buttons(30, [15.5, 30], 1.5, 'steel'),
    ),
  ),
});

const dressingGown: Cutter = () => ({
  frame: [-79, -7, 158, 231],
  usual: 'white',
  marks: slimCut(
    sleeves(
      [50, 11],
      15,
      SLIM_SLEEVE,
      raised(roundedBox(-16, 104, 24, 17, 3), 'trim'),
    ),
    body(222),
    pair(fold([22, 108, 30, 218], 5.5), patchPocket(33, 128, 24)),
    seam('M0 78L-14 100V222'),
    lining(78),
    pair(raised('M15 -6Q30 -2 30 22Q26 56 0 84Q13 40 15 -6Z', 'trim')),
    sash(51.5, 100),
  ),
});

export const OUTERWEAR = {
  'puffer-jacket': puffer,
  'puffer-coat': puffer,
  'quilted-jacket': puffer,
  gilet: puffer,
  'hooded-jacket': hooded,
  'rain-jacket': hooded,
  windbreaker: hooded,
  'ski-jacket': hooded,
  raincoat: hooded,
  parka: hooded,
  'duffle-coat': hooded,
  'leather-jacket': biker,
  'trench-coat': {
    ...LAYERS.coat,
    marks: [...LAYERS.coat.marks, sash(43, 95)],
  },
  'dressing-gown': dressingGown,
} satisfies Designs;
