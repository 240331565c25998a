import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ItemFilter, ItemSort } from '@almirah/core/belongings/browse';

import { BarButton, PushedScreen } from '../../../components';
import { ItemBrowser } from '../components/list/ItemBrowser';

type Props = StaticScreenProps<{
  title?: string;
  filter: ItemFilter;
  sort?: ItemSort;
  searching?: boolean;
}>;

export function ItemResultsScreen({ route }: Props): ReactElement {
  const { title = 'Items', ...opening } = route.params;
  return (
    <ItemBrowser
      // Opening other results from here changes the params of this same screen.
      key={JSON.stringify(opening)}
      {...opening}
      Screen={PushedScreen}
      title={title}
      actions={toggleSelecting => (
        <BarButton label="Select" onPress={toggleSelecting} />
      )}
    />
  );
}
