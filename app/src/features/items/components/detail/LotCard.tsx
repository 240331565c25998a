import { type ReactElement, useMemo } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';

import { formatDay } from '@almirah/core/basics/dates';
import type { Item } from '@almirah/core/schemas';

import { Card } from '../../../../components';
import { useRows } from '../../../../hooks';
import { ItemRow, statusWords } from '../../../../shared/items';

/** What became of the things that were once one item with these. */
export function LotCard({ item }: { item: Item }): ReactElement | null {
  const navigation = useNavigation();
  const items = useRows('items');
  const others = useMemo(
    () =>
      items.filter(
        ({ id, lotId }) =>
          id !== item.id && (lotId ?? id) === (item.lotId ?? item.id),
      ),
    [items, item],
  );
  if (others.length === 0) return null;
  return (
    <Card title="Rest of the set">
      {others.map(other => (
        <ItemRow
          key={other.id}
          item={other}
          caption={
            other.disposedOn &&
            `${statusWords(other)} ${formatDay(other.disposedOn)}`
          }
          onPress={() =>
            navigation.dispatch(
              StackActions.push('ItemDetail', { id: other.id }),
            )
          }
        />
      ))}
    </Card>
  );
}
