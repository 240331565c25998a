import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { VALUE_SOURCE_LABELS } from '@almirah/core/belongings/value';
import { isOwned, type Item } from '@almirah/core/schemas';

import {
  ActionRow,
  Badge,
  Card,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../../components';
import { useMoney } from '../../../../hooks';
import { doubtText, EstimateSheet } from '../../../../shared/values';
import { space, TOUCH } from '../../../../theme';
import { useWorth } from '../../hooks/useWorth';

import { ValueChart } from './ValueChart';
import { ValueFigures } from './ValueFigures';
import { WorkingSheet } from './WorkingSheet';

export function ValueCard({ item }: { item: Item }): ReactElement {
  const money = useMoney(item.currency);
  const worth = useWorth(item);
  const [explaining, setExplaining] = useState(false);
  const [refining, setRefining] = useState(false);
  const { on, marks, current, book, estimates, suggested } = worth;
  const price = item.purchasePriceMinor;

  const sheet = refining && (
    <EstimateSheet item={item} onClose={() => setRefining(false)} />
  );

  if (current.amountMinor === null) {
    return (
      <>
        <Card>
          <Row
            strong
            icon="cash-plus"
            title={VALUE_SOURCE_LABELS.none}
            subtitle={
              suggested
                ? `It may be worth about ${money(suggested.amountMinor)}`
                : 'Add what you paid'
            }
            onPress={() => setRefining(true)}
          />
          <ValueFigures item={item} worth={worth} />
        </Card>
        {sheet}
      </>
    );
  }

  const source = VALUE_SOURCE_LABELS[current.source];
  return (
    <>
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
            {estimates.value && (
              <Text variant="footnote" tone="secondary">
                {doubtText(estimates.value, money)}
              </Text>
            )}
            {book && current.source !== 'book' && (
              <Text variant="footnote" tone="secondary">
                Book value {money(book.amountMinor, 'exact')}
              </Text>
            )}
          </Stack>
          <ValueChart item={item} marks={marks} on={on} />
        </Stack>
        <ValueFigures item={item} worth={worth} />
        {estimates.value && isOwned(item) && (
          <ActionRow
            icon="tune-variant"
            label="Improve the estimate"
            onPress={() => setRefining(true)}
          />
        )}
        {explaining && (
          <WorkingSheet
            item={item}
            worth={worth}
            onClose={() => setExplaining(false)}
          />
        )}
      </Card>
      {sheet}
    </>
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
