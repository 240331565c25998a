import { type Slot, SLOTS } from '../../schemas';
import { type Piece, piecesClash, slotOf, unavailability } from '../pieces';

import { type Conditions, suits } from './suitability';

/** The pieces that may be suggested, by slot. */
export type Rails = Record<Slot, Piece[]>;

function isOnOffer(piece: Piece, conditions: Conditions): boolean {
  return (
    unavailability(piece) === null &&
    !piece.clothing.skipSuggestions &&
    suits(piece, conditions)
  );
}

export function railsOf(
  garments: readonly Piece[],
  conditions: Conditions,
): Rails {
  const rails = {} as Rails;
  for (const slot of SLOTS) rails[slot] = [];
  for (const piece of garments) {
    const slot = slotOf(piece);
    if (slot && isOnOffer(piece, conditions)) rails[slot].push(piece);
  }
  return rails;
}

export function fills(pieces: readonly Piece[], slot: Slot): boolean {
  return pieces.some(piece => slotOf(piece) === slot);
}

/** The slots that these pieces still need before they can be worn. */
export function slotsToFill(
  pieces: readonly Piece[],
  rails: Rails,
  { weather }: Conditions,
): Slot[] {
  const needed: Slot[] = fills(pieces, 'one-piece') ? [] : ['top', 'bottom'];
  if (rails.shoes.length > 0) needed.push('shoes');
  if (weather === 'cold') needed.push('layer');
  return needed.filter(slot => !fills(pieces, slot));
}

export function findClash(pieces: readonly Piece[]): [Piece, Piece] | null {
  for (const [index, piece] of pieces.entries()) {
    const rival = pieces.slice(0, index).find(it => piecesClash(it, piece));
    if (rival) return [rival, piece];
  }
  return null;
}
