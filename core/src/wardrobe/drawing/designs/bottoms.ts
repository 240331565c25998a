import type { Ink } from '../inks';
import {
  buttons,
  creases,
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
  solid,
  stitch,
} from '../marks';
import { whole } from '../paths';
import type { Design } from '../types';

function waistband(side: number, depth: number): Mark {
  return group(
    solid(whole(`M0 -1Q20 -1 ${side - 1} 0L${side - 1} 5L0 6`), 'inside'),
    raised(
      whole(
        `M0 3Q20 3 ${side - 1} 0L${side + 0.6} ${depth}Q20 ${depth + 3} 0 ${depth + 3}`,
      ),
    ),
  );
}

/** A waistband with belt loops, a button and a fly. */
function fastening(thread: Ink, button: Ink): Mark {
  return group(
    stitch('M8 11V36Q8 44 0 46', thread),
    waistband(37, 8),
    pair(solid('M16 2H19V13H16ZM32 0.5H34.6V11H32Z', 'trim')),
    buttons(1, [7], 2, button),
  );
}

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

const PLEATS = [-4, -3, -2, -1, 0, 1, 2, 3];

/** The point of the skirt's curved hem that lies `step` pleats from its middle. */
function hemPoint(step: number): string {
  return `${step * 16} ${(132 - step * step * 0.62).toFixed(1)}`;
}

function pleats(from: number, to: number): string {
  return PLEATS.map(
    pleat =>
      `M${(pleat + from) * 8} 9L${hemPoint(pleat + from)}L${hemPoint(pleat + to)}Z`,
  ).join('');
}

const skirt: Design = {
  frame: [-66, -2, 132, 136],
  usual: 'burgundy',
  marks: [
    panel(whole('M0 8L32 7C44 36 55 82 65 122Q34 132.5 0 132.5')),
    flat(pleats(0.125, 0.375), 'deep', 0.24),
    flat(pleats(0.5, 0.875), 'light', 0.1),
    pair(stitch('M0 128Q33 128 63.8 118')),
    waistband(32, 9),
  ],
};

export const BOTTOMS = { trousers, jeans, leggings, shorts, skirt };
