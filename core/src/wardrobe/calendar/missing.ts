import { traitsOf } from '../../catalogue';
import type { Slot } from '../../schemas';
import { type Piece, slotOf, slotsClash } from '../pieces';

const NEEDED: Slot[] = ['top', 'bottom'];

/** A piece of no known type may be either, so it is taken to cover both. */
function covers(piece: Piece, needed: Slot): boolean {
  const slot = slotOf(piece);
  if (needed === 'bottom' && traitsOf(piece).twoPiece) return true;
  return slot === null || slotsClash(slot, needed);
}

/** What a plan lacks to be worn out of doors, as after a piece was deleted. */
export function missingSlots(pieces: readonly Piece[]): Slot[] {
  return NEEDED.filter(slot => !pieces.some(piece => covers(piece, slot)));
}
