import {
  type GarmentType,
  MAX_PIECES,
  type Placement,
  type Slot,
} from '../../schemas';
import { imaginedPiece, slotOf, slotsClash } from '../pieces';

import { arrange } from './arrange';
import type { PicturedPiece } from './proportions';

/** Room left for a slot that is not filled yet, the shape of a typical piece. */
export interface Gap {
  slot: Slot;
  piece: PicturedPiece;
  placement: Placement;
}

const TYPICAL: Record<Slot, GarmentType> = {
  top: 't-shirt',
  layer: 'jacket',
  bottom: 'skirt',
  'one-piece': 'dress',
  shoes: 'sneakers',
  accessory: 'bag',
};
const USUAL_SLOTS: Slot[] = ['top', 'bottom', 'shoes'];
/** Real pieces overlap a little. Their outlines should not. */
const GAP_SCALE = 0.84;

/** Lays a look out with room for the wanted slot and the usual ones. */
export function arrangeWithGaps(
  pieces: readonly PicturedPiece[],
  wanted: Slot | null,
): { placements: Placement[]; gaps: Gap[] } {
  const taken = pieces.map(slotOf);
  const missing: Omit<Gap, 'placement'>[] = [];
  for (const slot of wanted ? [wanted, ...USUAL_SLOTS] : USUAL_SLOTS) {
    const isTaken = taken.some(it => it === slot || slotsClash(it, slot));
    if (isTaken || taken.length >= MAX_PIECES) continue;
    taken.push(slot);
    const piece = { ...imaginedPiece(TYPICAL[slot]), photoKeys: [] };
    missing.push({ slot, piece });
  }

  const placements: Placement[] = [];
  const gaps: Gap[] = [];
  for (const placement of arrange([
    ...pieces,
    ...missing.map(it => it.piece),
  ])) {
    const gap = missing.find(({ piece }) => piece.id === placement.itemId);
    const size = placement.size * GAP_SCALE;
    if (gap) gaps.push({ ...gap, placement: { ...placement, size, turn: 0 } });
    else placements.push(placement);
  }
  return { placements, gaps };
}
