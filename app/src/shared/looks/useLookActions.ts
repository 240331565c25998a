import { useNavigation } from '@react-navigation/native';

import { MIN_PIECES, type Occasion } from '@almirah/core/schemas';
import { findLook } from '@almirah/core/wardrobe/calendar';

import { type Action, useToast } from '../../components';
import { useRows } from '../../hooks';

import { useSaveOutfit } from './useSaveOutfit';

/** Saving a suggested look, and opening it in the builder. */
export function useLookActions(
  itemIds: string[],
  occasion: Occasion,
): Record<'keep' | 'edit', Action> {
  const navigation = useNavigation();
  const saved = findLook(useRows('outfits'), itemIds);
  const saveOutfit = useSaveOutfit();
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
  };
}
