import { type GarmentType, MAX_PIECES, type Placement } from '../../schemas';
import {
  imaginedPiece,
  isPullover,
  piecesClash,
  type Rail,
  railOf,
} from '../pieces';

import { arrange } from './arrange';
import type { PicturedPiece } from './proportions';

/** Room left for a rail that is not filled yet, the shape of a typical piece. */
export interface Gap {
  rail: Rail;
  piece: PicturedPiece;
  placement: Placement;
}

const TYPICAL: Record<Rail, GarmentType> = {
  base: 't-shirt',
  middle: 'cardigan',
  outer: 'jacket',
  bottom: 'skirt',
  'one-piece': 'dress',
  shoes: 'sneakers',
  accessory: 'bag',
};
/** Real pieces overlap a little. Their outlines should not. */
const GAP_SCALE = 0.84;

/** Lays a look out with room for the wanted rail and the usual ones. */
export function arrangeWithGaps(
  pieces: readonly PicturedPiece[],
  wanted: Rail | null,
): { placements: Placement[]; gaps: Gap[] } {
  const hasTop = pieces.some(isPullover);
  const missing: Omit<Gap, 'placement'>[] = [];
  const all = [...pieces];
  for (const rail of [wanted, 'base', 'bottom', 'shoes'] as const) {
    if (!rail || (rail === 'base' && hasTop)) continue;
    const piece = { ...imaginedPiece(TYPICAL[rail]), photoKeys: [] };
    const isTaken = all.some(
      it => railOf(it) === rail || piecesClash(it, piece),
    );
    if (isTaken || all.length >= MAX_PIECES) continue;
    all.push(piece);
    missing.push({ rail, piece });
  }

  const placements: Placement[] = [];
  const gaps: Gap[] = [];
  for (const placement of arrange(all)) {
    const gap = missing.find(({ piece }) => piece.id === placement.itemId);
    const size = placement.size * GAP_SCALE;
    if (gap) gaps.push({ ...gap, placement: { ...placement, size, turn: 0 } });
    else placements.push(placement);
  }
  return { placements, gaps };
}
