import { MIN_PIECES, type Outfit } from '../../schemas';

import type { Rules } from './types';

function samePieces(a: string[], b: string[]): boolean {
  return a.length === b.length && a.every(id => b.includes(id));
}

export const outfitRules: Rules<'outfits'> = {
  settle(_step, outfit, before, given) {
    const { itemIds, layout, tryOnKey } = outfit;
    const showsOtherPieces =
      before &&
      !samePieces(before.itemIds, itemIds) &&
      given.tryOnKey !== tryOnKey;
    return {
      ...outfit,
      layout: layout && layout.filter(({ itemId }) => itemIds.includes(itemId)),
      tryOnKey: showsOtherPieces ? null : tryOnKey,
    };
  },
};

/** The outfits that deleting these items would leave with too few pieces. */
export function outfitsLostWith(
  itemIds: readonly string[],
  outfits: readonly Outfit[],
): Outfit[] {
  const going = new Set(itemIds);
  return outfits.filter(
    outfit => outfit.itemIds.filter(id => !going.has(id)).length < MIN_PIECES,
  );
}
