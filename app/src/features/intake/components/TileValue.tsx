import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { valueIn } from '@almirah/core/belongings/browse';
import { suggestValues } from '@almirah/core/belongings/estimate';
import type { Item } from '@almirah/core/schemas';

import { Divider, Text, Touchable } from '../../../components';
import { useHome, useMoney } from '../../../hooks';
import { space, TOUCH } from '../../../theme';

/** What an item is worth, or will be valued at when the review is done. */
export function TileValue({
  item,
  onPress,
}: {
  item: Item;
  onPress: () => void;
}): ReactElement {
  const home = useHome();
  const money = useMoney(item.currency);
  const [suggested] = suggestValues([item], home);
  const held = valueIn(home, item);
  const own = held === null ? 'No value' : money(held);
  const worth = suggested ? `≈ ${money(suggested.amountMinor)}` : own;
  const paid = item.purchasePriceMinor;
  const price = paid === null ? 'Add price' : `Paid ${money(paid)}`;
  return (
    <>
      <Divider inset={10} />
      <Touchable
        label={`${worth}, ${price}`}
        onPress={onPress}
        style={styles.row}
      >
        <Text variant="callout" weight="semibold">
          {worth}
        </Text>
        <Text variant="footnote" tone="accent">
          {price}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
    paddingHorizontal: 10,
  },
});
