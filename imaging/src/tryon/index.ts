import type { TryOnOptions } from '@almirah/core/schemas';

import type { Bitmap } from '../raster/bitmap';
import type { PieceToDress } from '../types';

import { isCutCloth } from './cloth/cloth';
import { readPiece } from './readPiece';
import { type LaidPiece, layFlat } from './scenes/flatLay';
import { portrait } from './scenes/portrait';

/**
 * False for a photo that has yet to be cut out. A cut-out is read at once, while
 * slower ones are still being decoded, and `dress` then finds that work done.
 */
export async function makeReady(piece: PieceToDress): Promise<boolean> {
  const isCut = await isCutCloth(piece);
  if (isCut && !piece.placement) await readPiece(piece);
  return isCut;
}

/** A picture of the pieces, each of which is a cut-out or has no picture. */
export async function dress(
  pieces: PieceToDress[],
  options: TryOnOptions,
): Promise<Bitmap> {
  return pieces.every((piece): piece is LaidPiece => Boolean(piece.placement))
    ? layFlat(pieces, options.card)
    : portrait(await Promise.all(pieces.map(readPiece)), options);
}
