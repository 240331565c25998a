import { create, diff } from '@almirah/core/records';
import type { Fields } from '@almirah/core/schemas';
import { findLook } from '@almirah/core/wardrobe/calendar';
import { carryLayout } from '@almirah/core/wardrobe/collage';
import { suggestName } from '@almirah/core/wardrobe/stylist';

import { useRows, useSave } from '../../hooks';

import { usePiecesOf } from './usePieces';

type LookToSave = Pick<Fields<'outfits'>, 'occasion' | 'tryOnKey'> & {
  itemIds: string[];
  outfitId?: string;
};

/**
 * Updates the given outfit, or the saved one with these pieces, or else makes a
 * new one with a fitting name and the occasion. Gives its id, or null when
 * saving failed.
 */
export function useSaveOutfit(): (look: LookToSave) => Promise<string | null> {
  const outfits = useRows('outfits');
  const piecesOf = usePiecesOf();
  const save = useSave();

  return async ({ outfitId, occasion, ...fields }) => {
    const pieces = piecesOf(fields.itemIds);
    const outfit =
      outfits.find(({ id }) => id === outfitId) ??
      findLook(outfits, fields.itemIds);
    if (!outfit) {
      const created = create(
        'outfits',
        { name: suggestName(pieces), occasion, ...fields },
        outfitId,
      );
      return (await save([created])) ? created.id : null;
    }
    const layout = carryLayout(outfit.layout, piecesOf(outfit.itemIds), pieces);
    const change = diff('outfits', outfit, { ...fields, layout });
    return !change || (await save([change])) ? outfit.id : null;
  };
}
