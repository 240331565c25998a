import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import type { MonthFigures } from '@almirah/core/belongings/dashboard';

import { Card, Stack, Stat } from '../../../components';
import { BarChart } from '../../../components/charts';
import { useMoney, useUser } from '../../../hooks';
import { useShowItems } from '../hooks/useShowItems';

export function SpendingCard({
  months,
}: {
  months: MonthFigures[];
}): ReactElement | null {
  const money = useMoney(useUser().currency);
  const showItems = useShowItems();
  const yearMinor = sumBy(months, month => month.spentMinor);
  if (yearMinor === 0) return null;

  const bars = months.map(({ month, spentMinor }) => ({
    tick: formatDay(month, 'month'),
    label: `Spent ${money(spentMinor, 'whole')} in ${formatDay(month, 'longMonthYear')}`,
    value: spentMinor,
    onPress: () =>
      showItems(
        `${money(spentMinor, 'whole')} spent`,
        { boughtIn: month },
        'paid',
      ),
  }));

  return (
    <Card title="Spending" padded>
      <Stack gap="md">
        <Stack row wrap gap="sm">
          <Stat
            label="This month"
            value={money(months.at(-1)?.spentMinor ?? 0, 'whole')}
          />
          <Stat label="Last 12 months" value={money(yearMinor, 'whole')} />
        </Stack>
        <BarChart
          bars={bars}
          formatLevel={amount => money(amount, 'compact')}
        />
      </Stack>
    </Card>
  );
}
