import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { OwnershipCost } from '@almirah/core/belongings/value';
import { isOwned, type Item } from '@almirah/core/schemas';

import { Button, Divider, Stack, Stat } from '../../../../components';
import { useMoney, useOnline } from '../../../../hooks';
import { space } from '../../../../theme';

interface Props {
  item: Item;
  cost: OwnershipCost | null;
}

/** The foot of the value card. It offers an estimate where it lacks figures. */
export function ValueFigures({ item, cost }: Props): ReactElement | null {
  const navigation = useNavigation();
  const online = useOnline();
  const money = useMoney(item.currency);
  const { resaleValueMinor, replacementCostMinor } = item;
  const figures = [
    cost?.sold
      ? { label: 'Sold for', amount: cost.recoveredMinor }
      : { label: 'Resale', amount: resaleValueMinor },
    { label: 'Replacement', amount: replacementCostMinor },
    { label: 'Cost to own', amount: cost?.totalMinor ?? null },
  ].flatMap(({ label, amount }) =>
    amount === null ? [] : { label, value: money(amount) },
  );
  if (figures.length === 0) return null;

  const unestimated =
    resaleValueMinor === null && replacementCostMinor === null;
  return (
    <>
      <Divider inset />
      <Stack row wrap gap="sm" align="center" style={styles.figures}>
        {figures.map(figure => (
          <Stat key={figure.label} {...figure} />
        ))}
        {unestimated && online && isOwned(item) && (
          <Button
            size="small"
            variant="plain"
            icon="creation"
            label="Estimate resale"
            onPress={() =>
              navigation.navigate('ItemForm', { id: item.id, task: 'estimate' })
            }
          />
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.md,
  },
});
