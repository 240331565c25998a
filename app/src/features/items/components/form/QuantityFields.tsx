import type { ReactElement } from 'react';

import { shareOf } from '@almirah/core/basics/money';

import { SwitchRow, TextField } from '../../../../components';
import { useMoney } from '../../../../hooks';
import { readForm } from '../../form/readForm';
import type { ItemForm } from '../../form/useItemForm';

export function QuantityFields({ form }: { form: ItemForm }): ReactElement {
  const { values, context } = form;
  const money = useMoney(values.currency);
  const { quantity = 1, purchasePriceMinor: total } = readForm(
    values,
    context,
  ).fields;
  return (
    <>
      <TextField
        label="Quantity"
        inputMode="numeric"
        placeholder="1"
        selectTextOnFocus
        {...form.text('quantity')}
      />
      {quantity > 1 && (
        <SwitchRow
          label="Price is for each"
          subtitle={
            total
              ? `${money(shareOf(total, 1, quantity), 'exact')} each, ${money(total, 'exact')} in all`
              : undefined
          }
          value={values.priceIsEach}
          onChange={each => form.set('priceIsEach', each)}
        />
      )}
    </>
  );
}
