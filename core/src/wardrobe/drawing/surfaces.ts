import { MULTI_SWATCH, SWATCHES } from '../../catalogue';
import type { Colour, Pattern } from '../../schemas';

import { flat, group, line, type Mark, placed } from './marks';
import { oval } from './paths';
import { node } from './svg';
import type { Design, Weave } from './types';

/** One repeat of a print or weave. */
interface Tile {
  size: [width: number, height: number];
  mark: Mark;
}

function tile(size: Tile['size'], ...marks: Mark[]): Tile {
  return { size, mark: group(...marks) };
}

function dyed(outline: string, colour: string): Mark {
  return () => [node('path', { d: outline, fill: colour })];
}

function flower(x: number, y: number, size: number, colour: string): Mark {
  const petals = [0, 1, 2, 3, 4].map(petal => {
    const angle = (petal * 2 * Math.PI) / 5 + x;
    return oval(
      x + size * Math.cos(angle),
      y + size * Math.sin(angle),
      size * 0.75,
    );
  });
  return group(
    dyed(petals.join(''), colour),
    dyed(oval(x, y, size / 2), SWATCHES.gold),
  );
}

const WEAVES: Record<Weave, Tile> = {
  twill: tile([2, 2], line('M0 2L2 0', 'light', 0.4, 0.22)),
  rib: tile([3, 4], flat('M0 0h1v4h-1Z', 'deep', 0.13)),
  cable: tile(
    [20, 10],
    flat('M2 0h1.2v10h-1.2ZM16.8 0h1.2v10h-1.2Z', 'deep', 0.16),
    line(
      'M13.5 0C13.5 5 6.5 5 6.5 10M6.5 0Q6.5 2.5 8.5 3.8M13.5 10Q13.5 7.5 11.5 6.2',
      'deep',
      0.9,
      0.22,
    ),
    line('M11.5 0C11.5 3 9 3.6 7.5 5.4', 'light', 0.9, 0.25),
  ),
};

const PRINTS: Record<Exclude<Pattern, 'solid' | 'graphic'>, Tile> = {
  striped: tile([10, 9], flat('M-1 3h12v3h-12Z', 'contrast', 0.92)),
  checked: tile(
    [22, 22],
    flat('M2 0h9v22h-9Z', 'deep', 0.34),
    flat('M0 2h22v9h-22Z', 'deep', 0.34),
    flat('M16 0h1v22h-1ZM0 16h22v1h-22Z', 'contrast', 0.55),
  ),
  dotted: tile([12, 12], flat(oval(3, 3, 1.5) + oval(9, 9, 1.5), 'contrast')),
  floral: tile(
    [34, 34],
    dyed(
      'M12 12q7 -1 8 5q-7 1 -8 -5ZM7 13q1 6 -4 7q-1 -6 4 -7ZM22 26q-2 5 -8 4q2 -6 8 -4ZM27 21q0 -6 5 -6q1 5 -5 6Z',
      '#7fa374',
    ),
    flower(8, 8, 3, '#fbe9dc'),
    flower(26, 25, 2.6, '#ee9c9a'),
    flower(25, 6, 1.4, '#f6d58b'),
    flower(7, 27, 1.4, '#f4c4bd'),
  ),
  patterned: tile(
    [16, 18],
    line('M8 0L16 9L8 18L0 9Z', 'contrast', 0.8, 0.75),
    flat('M8 5.5L11 9L8 12.5L5 9Z', 'contrast', 0.85),
    flat(
      'M0 0h3L0 3.5ZM16 0h-3L16 3.5ZM0 18h3L0 14.5ZM16 18h-3L16 14.5Z',
      'deep',
      0.5,
    ),
  ),
};

const PINSTRIPES = tile([5, 10], flat('M2 -1h1.1v12h-1.1Z', 'contrast', 0.7));

const RAINBOW = tile(
  [10, 32],
  ...MULTI_SWATCH.map((colour, band) =>
    dyed(`M-1 ${band * 8}h12v8h-12Z`, colour),
  ),
);

/** The print or weave that covers a garment's cloth, if any. */
export function surfaceOf(
  design: Design,
  colour: Colour,
  pattern: Pattern,
): Tile | null {
  if (colour === 'multi' && (pattern === 'solid' || pattern === 'striped')) {
    return RAINBOW;
  }
  if (pattern === 'solid' || (pattern === 'graphic' && design.chest)) {
    return design.weave ? WEAVES[design.weave] : null;
  }
  if (pattern === 'striped' && design.pinstripes) return PINSTRIPES;
  return PRINTS[pattern === 'graphic' ? 'patterned' : pattern];
}

/** A sunset over hills, printed on the chest. */
export function graphic(height: number): Mark {
  return placed(
    `translate(0 ${height})`,
    dyed(oval(0, 0, 20), '#f6e3c0'),
    dyed(oval(5, -6, 7.5), '#e9824a'),
    dyed('M-19.4 5L-8 -9L2 3L8 -2L19 6A20 20 0 0 1 -19.4 5Z', '#3d8088'),
    dyed('M-17.3 10Q-7 4 2 10T17.3 10A20 20 0 0 1 -17.3 10Z', '#244563'),
    line(oval(0, 0, 22), 'contrast', 0.9),
  );
}
