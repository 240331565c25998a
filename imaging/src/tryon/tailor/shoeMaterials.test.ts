import { expect, test } from 'vitest';

import type { Colour } from '@almirah/core/schemas';

import { lookUp } from '../kinds/lookUp';
import { SHOE_CUTS } from '../kinds/shoes';
import { readPiece } from '../readPiece';

import { materialsOf } from './shoeMaterials';

test.each<[Colour, string, number]>([
  ['white', '#888888', 235],
  ['grey', '#888888', 136],
  ['white', '#202020', 40],
])(
  'sneakers named %s and photographed as %s are drawn at level %i',
  async (colour, fill, level) => {
    const picture = Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 100"><path d="M0 0h60v100H0Z" fill="${fill}"/></svg>`,
    );
    const piece = await readPiece({ type: 'sneakers', colour, picture });
    const { upper } = materialsOf(piece, lookUp(SHOE_CUTS, piece.kind));
    expect(upper).toHaveProperty('square.data.1', expect.closeTo(level, -1));
  },
);
