import type { ReactElement } from 'react';

import { spanText } from '@almirah/core/basics/dates';
import { daysUnused } from '@almirah/core/belongings/value';
import type { Item } from '@almirah/core/schemas';

import { Card } from '../../../components';
import { useToday } from '../../../hooks';
import { ItemRow } from '../../../shared/items';
import { useShowItems } from '../hooks/useShowItems';

export function IdleCard({ items }: { items: Item[] }): ReactElement | null {
  const today = useToday();
  const showItems = useShowItems();
  if (items.length === 0) return null;

  return (
    <Card
      title="Sitting unused"
      action={{
        label: 'See all',
        onPress: () => showItems('Idle', { idle: true }),
      }}
    >
      {items.map(item => (
        <ItemRow
          key={item.id}
          item={item}
          caption={`Unused for ${spanText(daysUnused(item, today))}`}
        />
      ))}
    </Card>
  );
}
