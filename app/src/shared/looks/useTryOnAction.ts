import { useNavigation } from '@react-navigation/native';

import { MIN_PIECES } from '@almirah/core/schemas';

import type { Action } from '../../components';
import { useOnline } from '../../hooks';

export function useTryOnAction(itemIds: string[], outfitId?: string): Action {
  const navigation = useNavigation();
  const online = useOnline();
  return {
    label: 'Try on',
    icon: 'human',
    disabled: !online || itemIds.length < MIN_PIECES,
    onPress: () => navigation.navigate('TryOn', { itemIds, outfitId }),
  };
}
