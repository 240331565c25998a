import { CommonActions, useNavigation } from '@react-navigation/native';

import { findLook } from '@almirah/core/wardrobe/calendar';

import { useAsk, useToast } from '../../../components';
import { useRow, useRows } from '../../../hooks';
import { type TryOnParams, useSaveOutfit } from '../../../shared/looks';

interface SavedTryOn {
  /** The picture of the outfit that has just these pieces, if there is one. */
  savedKey: string | null | undefined;
  save(tryOnKey: string): Promise<void>;
}

/** The pieces of the outfit that the try-on began from never change unasked. */
export function useSavedTryOn(
  itemIds: string[],
  { outfitId, builderKey }: TryOnParams,
): SavedTryOn {
  const navigation = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const saveOutfit = useSaveOutfit();
  const outfits = useRows('outfits');
  const opened = useRow('outfits', outfitId);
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
    const isAnother = opened !== undefined && outfit !== opened;
    const triedOn = { itemIds, tryOnKey };
    const target = outfit?.id ?? (isAnother ? undefined : outfitId);
    if (!(await saveOutfit({ ...triedOn, outfitId: target }))) return;

    toast(outfit ? `Saved to “${outfit.name}”` : 'Saved as a new outfit');
    if (builderKey && !isAnother) {
      navigation.dispatch({
        ...CommonActions.setParams({ triedOn }),
        source: builderKey,
      });
    }
  }

  return { savedKey: same?.tryOnKey, save };
}
