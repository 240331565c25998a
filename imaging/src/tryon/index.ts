import type { TryOnOptions } from '@almirah/core/schemas';

import type { Bitmap } from '../raster/bitmap';
import type { PieceToDress } from '../types';

import { readPiece } from './readPiece';
import { type LaidPiece, layFlat } from './scenes/flatLay';
import { portrait } from './scenes/portrait';

/** A picture of the pieces, each of which is a cut-out or has no picture. */
export async function dress(
  pieces: PieceToDress[],
  options: TryOnOptions,
): Promise<Bitmap> {
  return pieces.every((piece): piece is LaidPiece => Boolean(piece.placement))
    ? layFlat(pieces, options.card)
    : portrait(await Promise.all(pieces.map(readPiece)), options);
}
