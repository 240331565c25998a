import { type ReactElement, useState } from 'react';

import {
  Card,
  DateField,
  MoneyField,
  OptionPicker,
  SelectField,
  TextField,
} from '../../../../components';
import { useToday } from '../../../../hooks';
import { CURRENCY_OPTIONS, useHomeOptions } from '../../../../shared/items';
import type { ItemForm } from '../../form/useItemForm';

interface Props {
  form: ItemForm;
}

export function NameAndPlace({
  form,
  autoFocus,
}: Props & { autoFocus: boolean }): ReactElement {
  const { categories, rooms } = useHomeOptions();
  return (
    <Card>
      <TextField
        stacked
        label="Name"
        placeholder="What is it?"
        enterKeyHint="done"
        autoFocus={autoFocus}
        {...form.text('name')}
      />
      <SelectField
        label="Category"
        options={categories}
        {...form.choice('categoryId')}
      />
      <SelectField
        label="Room"
        noneLabel="No room"
        options={rooms}
        {...form.choice('roomId')}
      />
    </Card>
  );
}

export function Purchase({
  form,
  autoFocus,
  priceWanted,
}: Props & { autoFocus: boolean; priceWanted?: string }): ReactElement {
  const today = useToday();
  const [pickingCurrency, setPickingCurrency] = useState(false);
  const { price, currency, changes } = form.values;
  return (
    <Card
      footer={
        changes.currency
          ? 'Amounts keep their numbers. Nothing is converted.'
          : undefined
      }
    >
      <MoneyField
        label="Price"
        autoFocus={autoFocus}
        currency={currency}
        onPressCurrency={() => setPickingCurrency(true)}
        {...form.text('price')}
        error={price ? form.errorOf('price') : priceWanted}
      />
      <DateField
        clearable
        label="Purchase date"
        latest={today}
        {...form.choice('purchaseDate')}
      />
      <OptionPicker
        visible={pickingCurrency}
        title="Currency"
        options={CURRENCY_OPTIONS}
        selected={[currency]}
        onPick={code => form.set('currency', code)}
        onClose={() => setPickingCurrency(false)}
      />
    </Card>
  );
}
