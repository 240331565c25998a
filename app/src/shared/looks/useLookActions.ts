import { useNavigation } from '@react-navigation/native';

import { create, remove } from '@almirah/core/records';
import { MIN_PIECES, type Occasion } from '@almirah/core/schemas';
import { findLook } from '@almirah/core/wardrobe/calendar';

import { type Action, useToast } from '../../components';
import { useRows, useSave } from '../../hooks';

import { useSaveOutfit } from './useSaveOutfit';

/** What can be done with a suggested look, apart from wearing it. */
export function useLookActions(
  itemIds: string[],
  occasion: Occasion,
): Record<'keep' | 'edit' | 'dismiss', Action> {
  const navigation = useNavigation();
  const saved = findLook(useRows('outfits'), itemIds);
  const saveOutfit = useSaveOutfit();
  const save = useSave();
  const toast = useToast();

  const open = (id: string): void =>
    navigation.navigate('OutfitDetail', { id });

  async function keep(): Promise<void> {
    const id = await saveOutfit({ itemIds, occasion });
    if (!id) return;
    toast('Saved to Outfits', {
      action: { label: 'Open', onPress: () => open(id) },
    });
  }

  function dismiss(): Promise<boolean> {
    const dismissal = create('dismissedLooks', { itemIds });
    return save([dismissal], {
      message: 'You’ll see fewer looks like this',
      undo: [remove('dismissedLooks', dismissal.id)],
    });
  }

  return {
    keep: saved
      ? {
          label: 'Open saved outfit',
          icon: 'bookmark',
          onPress: () => open(saved.id),
        }
      : {
          label: 'Save outfit',
          icon: 'bookmark-outline',
          disabled: itemIds.length < MIN_PIECES,
          onPress: keep,
        },
    edit: {
      label: 'Open in builder',
      icon: 'pencil-outline',
      onPress: () =>
        navigation.navigate('OutfitBuilder', { itemIds, occasion }),
    },
    dismiss: {
      label: 'Not for me',
      icon: 'thumb-down-outline',
      onPress: dismiss,
    },
  };
}
