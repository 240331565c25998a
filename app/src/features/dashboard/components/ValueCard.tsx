import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import type {
  MonthFigures,
  ValueChange,
} from '@almirah/core/belongings/dashboard';
import { estimatedText, type HomeValue } from '@almirah/core/belongings/value';

import { Badge, Card, Stack, Text, Touchable } from '../../../components';
import { LineChart } from '../../../components/charts';
import { useMoney, useUser } from '../../../hooks';
import { space } from '../../../theme';
import { useShowItems } from '../hooks/useShowItems';

/** The longest total that fits a narrow phone in the largest type. */
const HERO_CHARACTERS = 11;

export function ValueCard({
  value,
  months,
  change,
}: {
  value: HomeValue;
  months: MonthFigures[];
  change: ValueChange | null;
}): ReactElement {
  const money = useMoney(useUser().currency);
  const showItems = useShowItems();

  const total = money(value.totalMinor, 'exact');
  const first = months.find(month => month.valueMinor > 0);
  const risesByAdding =
    change !== null &&
    change.amountMinor < 0 &&
    value.totalMinor > (first?.valueMinor ?? 0);

  return (
    <Card padded>
      <Touchable onPress={() => showItems('By value', { homeCurrency: true })}>
        <Stack row wrap align="center" justify="space-between">
          <Text variant="callout" tone="secondary">
            Current value
          </Text>
          {change && (
            <Badge
              icon={
                change.amountMinor > 0
                  ? 'arrow-top-right'
                  : 'arrow-bottom-right'
              }
              label={`${change.amountMinor > 0 ? 'Appreciated' : 'Depreciated'} ${money(Math.abs(change.amountMinor), 'whole')} since ${formatDay(change.since, 'month')}`}
            />
          )}
        </Stack>
        <Text
          variant={total.length > HERO_CHARACTERS ? 'figure' : 'hero'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {total}
        </Text>
        {(value.purchaseMinor > 0 || value.estimatedMinor === 0) && (
          <Text variant="callout" tone="secondary">
            Purchase total {money(value.purchaseMinor, 'exact')}
          </Text>
        )}
        {value.estimatedMinor > 0 && (
          <Text variant="footnote" tone="secondary">
            {estimatedText(value, money)}
          </Text>
        )}
      </Touchable>
      {first && (
        <Stack gap="xs" style={styles.chart}>
          <LineChart
            label="Value over 12 months"
            summary={months
              .map(
                ({ month, valueMinor }) =>
                  `${formatDay(month, 'month')} ${money(valueMinor, 'whole')}`,
              )
              .join(', ')}
            points={months.map(({ month, valueMinor }, x) => ({
              x,
              y: valueMinor,
              caption:
                x === months.length - 1
                  ? 'Today'
                  : `End of ${formatDay(month, 'monthYear')}`,
            }))}
            ticks={months.map(({ month }, x) => ({
              x,
              label: formatDay(month, 'month').charAt(0),
            }))}
            formatValue={amount => money(amount, 'exact')}
            formatLevel={amount => money(amount, 'compact')}
            height={96}
          />
          {risesByAdding && (
            <Text variant="footnote" tone="secondary">
              The line rises with what you have added.
            </Text>
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { marginTop: space.sm } });
