import {
  buttons,
  dashes,
  fitting,
  flat,
  fold,
  gleam,
  group,
  line,
  type Mark,
  pair,
  panel,
  raised,
  seam,
  shade,
  solid,
  stitch,
} from '../marks';
import { roundedBox, whole } from '../paths';
import type { Design } from '../types';

import {
  CUFFED_SLEEVE,
  drape,
  label,
  sleeves,
  slimCut,
  TAILORED_SLEEVE,
} from './parts';

/** The lining and back collar that show between lapels meeting at `depth`. */
export function lining(depth: number): Mark {
  return group(
    flat(whole(`M0 0L16 -2Q14 30 0 ${depth}`), 'inside'),
    gleam([-3, 14, -1, depth - 14], 4),
    solid(whole('M0 -5Q9 -5 15 -6L16 2Q8 4 0 4'), 'trim'),
    label(9),
  );
}

const blazer: Design = {
  frame: [-82, -7, 164, 155],
  usual: 'navy',
  pinstripes: true,
  marks: slimCut(
    sleeves([50, 10], 15, TAILORED_SLEEVE),
    flat('M-22 112H22V141H-22Z', 'inside'),
    panel(
      whole(
        'M0 2L18 0L50 10Q45 32 48 54C43 80 45 108 51 142Q34 148 18 147C7 146 3 132 0 118',
      ),
    ),
    fold([40, 54, 32, 102], 4),
    fold([-35, 56, -31, 102], 3.6),
    seam('M0 80V118'),
    pair(
      seam('M27 62Q25 84 27 106'),
      raised('M19 106L43 104L44.4 113Q32 116 20 115Z'),
    ),
    fitting('M27 47L31 40L34 44L38 40L40 46Z', 'ivory'),
    raised('M25 47L42 45V49.5L25 51.5Z'),
    lining(80),
    pair(
      raised('M15 -6Q21 -3 23 3L28 20L20 24L13 19Q15 8 15 -6Z'),
      raised('M13 19L21 25L31 25Q22 56 0 82Q10 48 13 19Z'),
    ),
    buttons(2.6, [87, 105], 2.3, 'brass'),
  ),
};

const jacket: Design = {
  frame: [-79, -7, 158, 141],
  usual: 'olive',
  weave: 'twill',
  marks: slimCut(
    sleeves([50, 11], 15, CUFFED_SLEEVE),
    panel(whole('M0 3L18 0Q36 4 50 11Q46 33 50 54Q50 90 47 118L0 120')),
    drape(49, 118),
    raised(whole('M0 116Q24 116 47.4 114L47 126Q24 128 0 128')),
    pair(
      seam('M5 36H47.6'),
      stitch(
        'M5 34H47.6M21 66L23 115M33 66L30 115M5 24V127M5 125.5Q26 125.5 47 123.6',
      ),
      raised('M16 40H38V61L27 66L16 61Z'),
      raised('M15 38H39V46L27 51L15 46Z'),
      buttons(27, [46], 1.8, 'brass'),
      line('M41 82L38 104', 'seam', 1.8),
      buttons(40, [120.5], 1.6, 'brass'),
    ),
    line('M0 22V127', 'deep', 3, 0.7),
    dashes('M0 22V127', 'brass', 2.2, '.8 .6'),
    lining(24),
    pair(
      raised('M15 -6Q22 -4 25 2Q29 15 27 31Q12 28 0 22Q13 10 15 -6Z'),
      stitch('M23 2Q27 15 25.2 28.6Q13 26 3.5 21.6'),
    ),
    fitting(roundedBox(-1.5, 25, 3, 8, 1.2), 'brass'),
  ),
};

const coat: Design = {
  frame: [-83, -7, 166, 221],
  usual: 'beige',
  weave: 'twill',
  pinstripes: true,
  marks: slimCut(
    sleeves(
      [50, 11],
      16,
      TAILORED_SLEEVE,
      raised('M9.4 101L-17 100L-16.6 106L8.9 107Z'),
    ),
    panel(
      whole(
        'M0 2L18 0Q36 4 50 11Q45 33 49 55C44 90 52 150 58 208Q30 214 0 213',
      ),
    ),
    fold([40, 56, 33, 106], 4),
    fold([-35, 58, -31, 104], 3.6),
    fold([26, 130, 35, 208], 5.5),
    fold([-22, 126, -32, 208], 5.5),
    shade([3, 70, 4, 212], 3.5),
    seam('M0 70V213'),
    pair(
      raised('M30 112L35 111L42 139L37 140Z'),
      stitch('M0 208Q30 209 57.4 203'),
    ),
    lining(68),
    pair(
      raised('M15 -6Q23 -4 26 2L35 21L23 26L13 20Q15 8 15 -6Z'),
      raised('M13 20L23 27L37 29Q24 54 0 72Q10 44 13 20Z'),
      stitch('M23 29L33.6 30.6Q22 52 4 66.5'),
    ),
    buttons(-5, [82, 106, 130], 2.8, 'wood'),
  ),
};

export const LAYERS = { blazer, jacket, coat };
