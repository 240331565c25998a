import type { Outfit } from '@almirah/core/schemas';
import { findLook } from '@almirah/core/wardrobe/calendar';

import { useAsk, useToast } from '../../../components';
import { useRows } from '../../../hooks';
import { useSaveOutfit } from '../../../shared/looks';

interface SavedTryOn {
  /** The picture of the outfit that has just these pieces, if there is one. */
  savedKey: string | null | undefined;
  save(tryOnKey: string): Promise<void>;
}

/** `opened` is the outfit that the try-on began from. Its pieces never change unasked. */
export function useSavedTryOn(
  itemIds: string[],
  opened: Outfit | undefined,
): SavedTryOn {
  const ask = useAsk();
  const toast = useToast();
  const saveOutfit = useSaveOutfit();
  const outfits = useRows('outfits');
  const same = findLook(opened ? [opened, ...outfits] : outfits, itemIds);

  async function save(tryOnKey: string): Promise<void> {
    let outfit = same;
    if (opened && !same) {
      const choice = await ask({
        title: 'You changed the pieces',
        message: `Save this look as a new outfit, or in place of “${opened.name}”?`,
        choices: [
          { value: 'new', label: 'New outfit' },
          { value: 'replace', label: 'Replace' },
        ],
      });
      if (!choice) return;
      if (choice === 'replace') outfit = opened;
    }
    if (await saveOutfit({ outfitId: outfit?.id, itemIds, tryOnKey })) {
      toast(outfit ? `Saved to “${outfit.name}”` : 'Saved as a new outfit');
    }
  }

  return { savedKey: same?.tryOnKey, save };
}
