import { useNavigation } from '@react-navigation/native';

import { MIN_PIECES } from '@almirah/core/schemas';

import type { Action } from '../../components';
import { useOnline } from '../../hooks';

export type TryOnParams = {
  itemIds: string[];
  /** The outfit to save to. A builder's new one may not be stored yet. */
  outfitId?: string;
  /** The route key of a builder, which is told in `triedOn` what was saved. */
  builderKey?: string;
};

export function useTryOnAction(
  itemIds: string[],
  outfitId?: string,
  builderKey?: string,
): Action {
  const navigation = useNavigation();
  const online = useOnline();
  return {
    label: 'Try on',
    icon: 'human',
    disabled: !online || itemIds.length < MIN_PIECES,
    onPress: () =>
      navigation.navigate('TryOn', { itemIds, outfitId, builderKey }),
  };
}
