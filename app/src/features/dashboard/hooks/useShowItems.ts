import { useNavigation } from '@react-navigation/native';

import type { ItemFilter, ItemSort } from '@almirah/core/belongings/browse';

/** Opens the list behind a figure. */
export function useShowItems(): (
  title: string,
  filter: ItemFilter,
  sort?: ItemSort,
) => void {
  const navigation = useNavigation();
  return (title, filter, sort = 'value') =>
    navigation.navigate('ItemResults', { title, filter, sort });
}
