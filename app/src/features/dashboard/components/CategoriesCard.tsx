import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement } from 'react';

import { formatCount } from '@almirah/core/basics/text';
import type { CategorySlice } from '@almirah/core/belongings/dashboard';

import { Card, Stack, Text, Touchable } from '../../../components';
import { DonutChart } from '../../../components/charts';
import { useMoney, useUser } from '../../../hooks';
import { HUES, space, TOUCH } from '../../../theme';
import { useShowItems } from '../hooks/useShowItems';

/** With less room than this beside the donut, the legend goes under it. */
const LEGEND_WIDTH = 165;

export function CategoriesCard({
  slices,
  itemCount,
}: {
  slices: CategorySlice[];
  itemCount: number;
}): ReactElement | null {
  const money = useMoney(useUser().currency);
  const showItems = useShowItems();
  const { fontScale } = useWindowDimensions();
  if (slices.length === 0) return null;

  const valued = slices.some(slice => slice.totalMinor > 0);
  const parts = slices.map(({ name, colour, categoryIds, ...slice }) => ({
    name,
    value: valued ? slice.totalMinor : slice.itemCount,
    colour: HUES[colour],
    onPress: () =>
      showItems(categoryIds.length > 1 ? 'Other categories' : name, {
        categoryIds,
      }),
  }));

  return (
    <Card title="Categories">
      <Stack row wrap align="center" justify="center" style={styles.body}>
        <View style={styles.donut}>
          <DonutChart
            label={valued ? 'Value by category' : 'Items by category'}
            slices={parts}
            side={128}
          >
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {formatCount(itemCount)}
            </Text>
            <Text
              variant="footnote"
              tone="secondary"
              maxFontSizeMultiplier={1.2}
            >
              {itemCount === 1 ? 'item' : 'items'}
            </Text>
          </DonutChart>
        </View>
        <View style={[styles.legend, { flexBasis: LEGEND_WIDTH * fontScale }]}>
          {parts.map(({ name, value, colour, onPress }) => (
            <Touchable key={colour} onPress={onPress} style={styles.entry}>
              <View style={[styles.dot, { backgroundColor: colour }]} />
              <Text
                variant="callout"
                numberOfLines={2}
                style={[
                  styles.name,
                  { flexBasis: (LEGEND_WIDTH / 2) * fontScale },
                ]}
              >
                {name}
              </Text>
              <Text variant="callout" tone="secondary">
                {valued ? money(value, 'whole') : formatCount(value)}
              </Text>
            </Touchable>
          ))}
        </View>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  donut: { paddingVertical: space.md },
  legend: { flexGrow: 1, flexShrink: 1 },
  entry: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  dot: { width: 9, height: 9, borderRadius: 5 },
  name: { flexGrow: 1, flexShrink: 1 },
});
