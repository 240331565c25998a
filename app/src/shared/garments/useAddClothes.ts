import { useNavigation } from '@react-navigation/native';

import type { Action } from '../../components';

export function useAddClothes(): Action {
  const navigation = useNavigation();
  return {
    label: 'Add clothes',
    icon: 'camera-plus-outline',
    onPress: () => navigation.navigate('AddMany', { kind: 'garments' }),
  };
}
