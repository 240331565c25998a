import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import type { HomeValue } from '@almirah/core/belongings/value';

import { ActionRow, Card, Row } from '../../../components';
import { useShowItems } from '../hooks/useShowItems';

/** What the total leaves out. */
export function Uncounted({
  value: { otherCurrencies, unvalued },
}: {
  value: HomeValue;
}): ReactElement | null {
  const navigation = useNavigation();
  const showItems = useShowItems();
  if (otherCurrencies + unvalued === 0) return null;
  return (
    <Card>
      {otherCurrencies > 0 && (
        <Row
          icon="cash-multiple"
          hue="teal"
          title={`${plural(otherCurrencies, 'item')} in other currencies`}
          subtitle="Not counted in the total"
          onPress={() => showItems('Other currencies', { otherCurrency: true })}
        />
      )}
      {unvalued > 0 && (
        <Row
          icon="help-circle-outline"
          hue="grey"
          title={`${plural(unvalued, 'item')} with no value yet`}
          subtitle="Not counted in the total"
          onPress={() => showItems('No value yet', { unvalued: true }, 'date')}
        />
      )}
      {unvalued > 0 && (
        <ActionRow
          icon="creation"
          label="Estimate all"
          onPress={() => navigation.navigate('EstimateAll')}
        />
      )}
    </Card>
  );
}
