import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import type { HomeValue } from '@almirah/core/belongings/value';

import { Card, Row } from '../../../components';
import { useShowItems } from '../hooks/useShowItems';

/** What the total leaves out. */
export function Uncounted({
  value: { otherCurrencies, unvalued },
}: {
  value: HomeValue;
}): ReactElement | null {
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
          subtitle="Add a price or an estimate"
          onPress={() => showItems('No value yet', { unvalued: true }, 'date')}
        />
      )}
    </Card>
  );
}
