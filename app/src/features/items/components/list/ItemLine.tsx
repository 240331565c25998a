import { memo, type ReactElement } from 'react';

import type { Measure } from '@almirah/core/belongings/browse';
import type { Item } from '@almirah/core/schemas';

import { type Action, CardCell, SwipeRow } from '../../../../components';
import { useMoney } from '../../../../hooks';
import { ItemRow, useItemActions } from '../../../../shared/items';

interface Props {
  item: Item;
  measure: Measure;
  first: boolean;
  last: boolean;
  detail: string | null;
  /** Undefined while the list is not selecting. */
  selected: boolean | undefined;
  onSelect: (id: string) => void;
}

export const ItemLine = memo(function ItemLine({
  item,
  measure,
  first,
  last,
  detail,
  selected,
  onSelect,
}: Props): ReactElement {
  const { archive, restore } = useItemActions();
  const money = useMoney(item.currency);
  const paid = item.purchasePriceMinor;
  const selecting = selected !== undefined;
  const select = (): void => onSelect(item.id);
  const swipe: Action =
    item.status === 'archived'
      ? {
          label: 'Restore',
          icon: 'archive-arrow-up',
          onPress: () => restore(item),
        }
      : {
          label: 'Archive',
          icon: 'archive-arrow-down',
          onPress: () => archive([item]),
        };

  return (
    <CardCell first={first} last={last}>
      <SwipeRow action={swipe} resetKey={item.id} enabled={!selecting}>
        <ItemRow
          item={item}
          detail={detail}
          selected={selected}
          onLongPress={select}
          {...(measure === 'paid' && {
            value: paid === null ? null : money(paid, 'exact'),
            valueCaption: 'paid',
            valueTone: 'text',
          })}
          {...(selecting && { onPress: select })}
          accessibilityActions={[{ name: swipe.label, label: swipe.label }]}
          onAccessibilityAction={swipe.onPress}
        />
      </SwipeRow>
    </CardCell>
  );
});
