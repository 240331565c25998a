import type { TryOnOptions } from '@almirah/core/schemas';

import type { Picture, PieceToDress } from '../types';

import { dressFigure } from './dressFigure';
import { layFlat } from './flatLay';

/** A picture of the pieces, each of which is a cut-out or has no picture. */
export function dress(
  pieces: PieceToDress[],
  options: TryOnOptions,
): Promise<Picture> {
  return pieces.every(piece => piece.placement)
    ? layFlat(pieces)
    : dressFigure(pieces, options);
}
