import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { VALUE_SOURCE_LABELS } from '@almirah/core/belongings/value';
import { isOwned, type Item } from '@almirah/core/schemas';

import {
  Badge,
  Card,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../../components';
import { useMoney } from '../../../../hooks';
import { space, TOUCH } from '../../../../theme';
import { useWorth } from '../../hooks/useWorth';

import { ValueChart } from './ValueChart';
import { ValueFigures } from './ValueFigures';
import { WorkingSheet } from './WorkingSheet';

export function ValueCard({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const money = useMoney(item.currency);
  const worth = useWorth(item);
  const [explaining, setExplaining] = useState(false);
  const { on, marks, current, book, cost } = worth;
  const price = item.purchasePriceMinor;

  if (current.amountMinor === null) {
    return (
      <Card>
        <Row
          strong
          icon="cash-plus"
          title={VALUE_SOURCE_LABELS.none}
          subtitle="Add what you paid, or get an estimate"
          onPress={() =>
            navigation.navigate('ItemForm', { id: item.id, task: 'price' })
          }
        />
        <ValueFigures item={item} cost={cost} />
      </Card>
    );
  }

  const source = VALUE_SOURCE_LABELS[current.source];
  return (
    <Card>
      <Stack gap="md" style={styles.top} role="group" aria-label="Value">
        <Stack>
          <Stack row wrap align="center" justify="space-between">
            <Text variant="callout" tone="secondary">
              {isOwned(item) ? 'Current value' : 'Last value'}
            </Text>
            <Touchable
              label={`${source}: see the working`}
              style={styles.source}
              onPress={() => setExplaining(true)}
            >
              <Badge icon="information-outline" label={source} />
            </Touchable>
          </Stack>
          <Stack
            row
            wrap
            align="baseline"
            justify="space-between"
            style={styles.amounts}
          >
            <Text variant="largeTitle">
              {money(current.amountMinor, 'exact')}
            </Text>
            {price !== null && current.source !== 'price' && (
              <Text variant="callout" tone="secondary">
                Paid {money(price)}
              </Text>
            )}
          </Stack>
          {book && current.source !== 'book' && (
            <Text variant="footnote" tone="secondary">
              Book value {money(book.amountMinor, 'exact')}
            </Text>
          )}
        </Stack>
        <ValueChart item={item} marks={marks} on={on} />
      </Stack>
      <ValueFigures item={item} cost={cost} />
      {explaining && (
        <WorkingSheet
          item={item}
          worth={worth}
          onClose={() => setExplaining(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingVertical: space.md },
  amounts: { columnGap: space.sm, pointerEvents: 'none' },
  source: {
    minHeight: TOUCH,
    marginVertical: -space.sm,
    justifyContent: 'center',
  },
});
