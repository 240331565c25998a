import { isOwned, type Slot } from '../../schemas';
import { type Piece, slotOf, slotsClash, unavailability } from '../pieces';

import type { Judge } from './judge';
import { suits } from './suitability';

export type Fit = 'best' | 'great' | 'good' | 'fair';

export interface RankedPiece {
  itemId: string;
  /** Null with nothing to match against, and for an unavailable piece. */
  fit: Fit | null;
}

/** Mean scores with the chosen pieces: real outfits average about 0.1. */
const GREAT_MATCH = 0.15;
const GOOD_MATCH = -0.1;
/** Choosing by hand, the match matters far more than whose turn it is. */
const FRESHNESS_SHARE = 0.05;

/** The chosen pieces that a piece of this slot has to go with. */
export function partnersOf(
  slot: Slot | null,
  chosen: readonly Piece[],
): Piece[] {
  return chosen.filter(
    piece => slotOf(piece) !== slot && !slotsClash(slotOf(piece), slot),
  );
}

/** Every owned piece of a slot, from the best match down to the unavailable. */
export function rankSlot(
  judge: Judge,
  garments: readonly Piece[],
  slot: Slot | null,
  chosen: readonly Piece[],
): RankedPiece[] {
  const partners = partnersOf(slot, chosen);
  const ranked = garments
    .filter(piece => isOwned(piece) && slotOf(piece) === slot)
    .map(piece => {
      const isAvailable = unavailability(piece) === null;
      const isSuitable = isAvailable && suits(piece, judge.conditions);
      const score = isSuitable
        ? (judge.match(piece, partners) + judge.aptness(piece) / 2) /
            Math.max(1, partners.length) +
          FRESHNESS_SHARE * judge.owner.freshness(piece)
        : 0;
      return { itemId: piece.id, isAvailable, isSuitable, score };
    })
    .sort(
      (one, other) =>
        Number(other.isAvailable) - Number(one.isAvailable) ||
        Number(other.isSuitable) - Number(one.isSuitable) ||
        other.score - one.score,
    );
  return ranked.map(({ itemId, isAvailable, isSuitable, score }, place) => {
    if (!isAvailable || slot === null || partners.length === 0) {
      return { itemId, fit: null };
    }
    if (!isSuitable) return { itemId, fit: 'fair' };
    if (place === 0) return { itemId, fit: 'best' };
    if (score >= GREAT_MATCH) return { itemId, fit: 'great' };
    return { itemId, fit: score >= GOOD_MATCH ? 'good' : 'fair' };
  });
}
