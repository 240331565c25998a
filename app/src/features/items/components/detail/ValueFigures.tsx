import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { Item } from '@almirah/core/schemas';

import { Divider, Stack, Stat } from '../../../../components';
import { useMoney } from '../../../../hooks';
import { space } from '../../../../theme';
import type { Worth } from '../../hooks/useWorth';

interface Props {
  item: Item;
  worth: Worth;
}

/** The foot of the value card. */
export function ValueFigures({ item, worth }: Props): ReactElement | null {
  const money = useMoney(item.currency);
  const { cost, resaleMinor, replacementMinor, estimates } = worth;
  const figures = [
    cost?.sold
      ? { label: 'Sold for', amount: cost.recoveredMinor }
      : { label: 'Resale', amount: resaleMinor, rough: estimates.resale },
    {
      label: 'Replacement',
      amount: replacementMinor,
      rough: estimates.replacement,
    },
    { label: 'Cost to own', amount: cost?.totalMinor ?? null },
  ].flatMap(({ label, amount, rough }) =>
    amount === null
      ? []
      : { label, value: `${rough ? '≈ ' : ''}${money(amount)}` },
  );
  if (figures.length === 0) return null;

  return (
    <>
      <Divider inset />
      <Stack row wrap gap="sm" align="center" style={styles.figures}>
        {figures.map(figure => (
          <Stat key={figure.label} {...figure} />
        ))}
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
