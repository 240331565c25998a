import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatCount } from '@almirah/core/basics/text';

import { Stack, StatTile } from '../../../components';
import { useShowItems } from '../hooks/useShowItems';

export function Tiles({
  idle,
  due,
  forSale,
}: Record<'idle' | 'due' | 'forSale', number>): ReactElement {
  const navigation = useNavigation();
  const showItems = useShowItems();
  return (
    <Stack row gap="sm">
      <StatTile
        icon="sleep"
        hue="amber"
        label="Idle"
        value={formatCount(idle)}
        onPress={() => showItems('Idle', { idle: true })}
      />
      <StatTile
        icon="bell"
        hue="red"
        label="Due"
        value={formatCount(due)}
        onPress={() => navigation.navigate('Reminders')}
      />
      <StatTile
        icon="tag"
        hue="green"
        label="For sale"
        value={formatCount(forSale)}
        onPress={() => showItems('For sale', { statuses: ['for_sale'] })}
      />
    </Stack>
  );
}
