import {
  buttons,
  cord,
  creases,
  dashes,
  fold,
  group,
  type Mark,
  pair,
  panel,
  raised,
  shade,
  solid,
  stitch,
} from '../marks';
import { oval, roundedBox, whole } from '../paths';
import type { Designs } from '../types';

function band(outline: string, width: number): Mark {
  return group(
    cord(outline, 'cloth', width),
    dashes(outline, 'light', width / 3, '26 18', 0.8),
  );
}

function pearl(x: number, y: number, radius: number): Mark {
  return group(
    buttons(x, [y], radius, 'ivory'),
    shade([x + 3, y - 3, x, y + radius], radius / 2),
  );
}

/** Jewellery, bags and what goes with a suit. */
export const FINERY = {
  earrings: () => ({
    frame: [-32, -2, 64, 60],
    usual: 'gold',
    marks: [
      pair(
        cord('M12 14C10 -3 23 -3 21 14V34', 'cloth', 1.6),
        solid(oval(21, 22, 3.2) + oval(21, 36, 4.4, 3)),
        pearl(21, 47, 10),
      ),
    ],
  }),
  ring: () => ({
    frame: [-27, -36, 54, 63],
    usual: 'gold',
    marks: [
      band(oval(0, 0, 23), 5.5),
      solid('M-9 -29H9L5 -20H-5Z', 'trim'),
      pearl(0, -29, 6.4),
    ],
  }),
  bracelet: () => ({
    frame: [-42, -28, 84, 56],
    usual: 'gold',
    marks: [
      band(oval(0, 0, 38, 23), 5),
      solid(roundedBox(-6, 19, 12, 8, 2), 'trim'),
    ],
  }),
  'tote-bag': () => ({
    frame: [-51, -42, 102, 124],
    usual: 'beige',
    marks: [
      cord('M-17 2C-19 -50 23 -50 21 2', 'inside', 3.4),
      panel(whole('M0 0L50 0L43 76Q42 81 37 81L0 81')),
      pair(stitch('M0 5H49'), fold([34, 14, 30, 78], 4)),
      cord('M-21 16C-26 -58 26 -58 21 16', 'trim', 3.8),
      pair(buttons(21, [14], 1.3, 'brass')),
    ],
  }),
  backpack: () => ({
    frame: [-46, -12, 92, 114],
    usual: 'navy',
    marks: [
      cord(
        'M-9 2C-9 -13 9 -13 9 2M30 24Q52 60 36 92M-30 24Q-52 60 -36 92',
        'inside',
        4,
      ),
      panel(whole('M0 0C26 0 36 14 37 40L39 90Q39 101 28 101L0 101')),
      stitch('M-32 50C-33 16 -22 7 0 7S33 16 32 50'),
      raised(roundedBox(-27, 56, 54, 37, 6)),
      cord('M-23 65H23V71', 'brass', 1),
    ],
  }),
  clutch: () => ({
    frame: [-51, -1, 102, 58],
    usual: 'black',
    marks: [
      panel(roundedBox(-50, 0, 100, 56, 5)),
      raised(whole('M0 0L46 0Q50 0 50 5L50 14L0 38')),
      buttons(0, [33], 3.6, 'brass'),
    ],
  }),
  'bow-tie': () => ({
    frame: [-37, -19, 74, 39],
    usual: 'black',
    marks: [
      pair(
        solid('M3 -5L33 -18Q39 0 33 18L3 5Z'),
        creases([6, -2, 14, -5, 24, -6], [6, 2, 14, 3, 24, 7]),
      ),
      raised(roundedBox(-6, -8, 12, 16, 3)),
    ],
  }),
  'pocket-square': () => ({
    frame: [-31, -1, 62, 66],
    usual: 'white',
    marks: [
      solid('M-30 30L-14 4L4 30L16 6L30 30V60H-30Z', 'trim'),
      raised('M-30 36L0 0L30 36V63H-30Z'),
    ],
  }),
} satisfies Designs;
