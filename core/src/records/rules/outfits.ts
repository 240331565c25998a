import { MIN_PIECES, type Outfit } from '../../schemas';

import { followOutfit, samePieces } from './calendar';
import type { Rules } from './types';

export const outfitRules: Rules<'outfits'> = {
  settle(step, outfit, before, given) {
    followOutfit(step, outfit, before);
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

/** The outfits or plans that deleting these items would leave with too few pieces. */
export function outfitsLostWith<Look extends Pick<Outfit, 'itemIds'>>(
  itemIds: readonly string[],
  outfits: readonly Look[],
): Look[] {
  const going = new Set(itemIds);
  return outfits.filter(
    outfit => outfit.itemIds.filter(id => !going.has(id)).length < MIN_PIECES,
  );
}
