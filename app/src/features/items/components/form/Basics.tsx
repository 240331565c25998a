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

import { KindField } from './KindField';
import { PlaceField } from './PlaceField';
import { QuantityFields } from './QuantityFields';

interface Props {
  form: ItemForm;
}

/** The life is folded away, so a new one is said where it came from. */
function suggestedLife(form: ItemForm): string | null {
  const { value, suggested } = form.text('lifeYears');
  const isNew = suggested || form.choice('categoryId').suggested;
  if (!isNew || form.values.changes.lifeYears) return null;
  if (value === '0') return 'Expected to keep its value';
  return `Expected to last ${value} ${value === '1' ? 'year' : 'years'}`;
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
      <KindField form={form} />
      <SelectField
        label="Category"
        options={categories}
        hint={suggestedLife(form)}
        {...form.choice('categoryId')}
      />
      <SelectField
        label="Room"
        noneLabel="No room"
        options={rooms}
        {...form.choice('roomId')}
      />
      <PlaceField form={form} />
    </Card>
  );
}

export function Purchase({
  form,
  priceWanted,
}: Props & { priceWanted?: string }): ReactElement {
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
        currency={currency}
        onPressCurrency={() => setPickingCurrency(true)}
        {...form.text('price')}
        error={price ? form.errorOf('price') : priceWanted}
      />
      <QuantityFields form={form} />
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
