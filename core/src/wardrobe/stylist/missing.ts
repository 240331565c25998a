import { listWords, plural } from '../../basics/text';
import {
  MAX_PIECES,
  type Occasion,
  type Slot,
  type Weather,
} from '../../schemas';
import { type Piece, slotOf, unavailability } from '../pieces';

import { fills, findClash, type Rails, slotsToFill } from './rules';
import { type Conditions, suits } from './suitability';

const NEEDS: Partial<Record<Slot, string>> = {
  top: 'a top',
  bottom: 'a bottom',
  layer: 'a coat or jacket',
};

const IN_WEATHER: Record<Weather, string> = {
  cold: 'a cold day',
  mild: 'a mild day',
  hot: 'a hot day',
};

const FOR_OCCASION: Record<Occasion, string> = {
  casual: 'casual wear',
  work: 'work',
  party: 'a party',
  sport: 'sport',
};

/** Such as " for work on a cold day", or nothing without conditions. */
export function forConditions({ weather, occasion }: Conditions): string {
  const parts = [
    occasion && FOR_OCCASION[occasion],
    weather && IN_WEATHER[weather],
  ].filter(Boolean);
  return parts.length > 0 ? ` for ${parts.join(' on ')}` : '';
}

/** Why no look can keep these pieces, or null when one may. */
export function objectionTo(kept: readonly Piece[]): string | null {
  for (const piece of kept) {
    const reason = unavailability(piece);
    if (reason === 'laundry') return `“${piece.name}” is in the laundry.`;
    if (reason) return `“${piece.name}” is not available to wear.`;
    if (!slotOf(piece)) return `Give “${piece.name}” a type to style it.`;
  }
  const clash = findClash(kept);
  return (
    clash && `“${clash[0].name}” and “${clash[1].name}” can’t be worn together.`
  );
}

/** Points to pieces that the owner has, but that the stylist cannot use yet. */
function whereToLook(
  garments: readonly Piece[],
  lacking: readonly (Slot | null)[],
  conditions: Conditions,
): string {
  const washing = garments.filter(
    piece =>
      unavailability(piece) === 'laundry' &&
      lacking.includes(slotOf(piece)) &&
      suits(piece, conditions),
  ).length;
  if (washing > 0) {
    return ` The laundry holds ${plural(washing, 'piece')} that would do.`;
  }
  const untyped = garments.filter(
    piece => !unavailability(piece) && !slotOf(piece),
  ).length;
  return untyped > 0
    ? ` Your closet has ${plural(untyped, 'piece')} with no type yet.`
    : '';
}

/** Says what the closet lacks, once it is known that no look can be made. */
export function whatIsMissing(
  garments: readonly Piece[],
  rails: Rails,
  kept: readonly Piece[],
  conditions: Conditions,
): string {
  const isEmpty = (slot: Slot): boolean => rails[slot].length === 0;
  const dress = rails['one-piece'][0];
  const dressWillDo =
    dress &&
    (isEmpty('top') || isEmpty('bottom')) &&
    !(['top', 'bottom', 'one-piece'] as const).some(slot => fills(kept, slot));
  const start = dressWillDo ? [...kept, dress] : kept;
  const toFill = slotsToFill(start, rails, conditions);
  const lacking = toFill.filter(isEmpty);
  const purpose = forConditions(conditions);

  if (lacking.length > 0) {
    const needs = listWords(
      lacking.flatMap(slot => NEEDS[slot] ?? []),
      'and',
    );
    return `You need ${needs}${purpose}.${whereToLook(garments, lacking, conditions)}`;
  }
  const size = start.length + toFill.length;
  if (size > MAX_PIECES) {
    return `A look holds up to ${MAX_PIECES} pieces. Keep fewer to leave room.`;
  }
  return size === 1 && isEmpty('layer') && isEmpty('accessory')
    ? `You need shoes${purpose}.`
    : `You have turned down every look${purpose}. Add a piece to get new ones.`;
}
