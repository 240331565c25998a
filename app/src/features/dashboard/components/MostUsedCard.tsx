import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import type { Item } from '@almirah/core/schemas';

import { Card } from '../../../components';
import { ItemRow } from '../../../shared/items';
import { useShowItems } from '../hooks/useShowItems';

export function MostUsedCard({
  items,
}: {
  items: Item[];
}): ReactElement | null {
  const showItems = useShowItems();
  if (items.length === 0) return null;

  return (
    <Card
      title="Most used"
      action={{
        label: 'See all',
        onPress: () => showItems('Most used', { used: true }, 'mostUsed'),
      }}
    >
      {items.map(item => (
        <ItemRow
          key={item.id}
          item={item}
          value={plural(item.useCount, 'use')}
          valueTone="secondary"
        />
      ))}
    </Card>
  );
}
