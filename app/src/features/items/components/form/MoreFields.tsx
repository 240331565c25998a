import type { ReactElement } from 'react';

import { decimalText } from '@almirah/core/basics/money';

import {
  Card,
  DateField,
  MoneyField,
  SelectField,
  SwitchRow,
  TextField,
} from '../../../../components';
import { CONDITION_OPTIONS, STATUS_OPTIONS } from '../../../../shared/items';
import { describedBy } from '../../form/description';
import type { ItemForm } from '../../form/useItemForm';

import { CodeField } from './CodeField';

const OPTIONAL = { placeholder: 'Optional', autoCorrect: false };

interface Props {
  form: ItemForm;
  focusStory: boolean;
}

/** The fields that a new item's form keeps folded away. */
export function MoreFields({ form, focusStory }: Props): ReactElement {
  const { values, context, text, choice } = form;
  const { lifeYears, residualPct } = describedBy(values, context);
  return (
    <>
      <Card label="Details">
        <SelectField
          label="Status"
          options={STATUS_OPTIONS}
          {...choice('status')}
        />
        {values.status === 'sold' && (
          <MoneyField
            label="Sold for"
            currency={values.currency}
            {...text('soldPrice')}
          />
        )}
        <SelectField
          label="Condition"
          options={CONDITION_OPTIONS}
          {...choice('condition')}
        />
        <TextField label="Brand" {...OPTIONAL} {...text('brand')} />
        <TextField label="Model" {...OPTIONAL} {...text('model')} />
        <CodeField form={form} name="serial" />
        <CodeField form={form} name="barcode" />
      </Card>

      <Card
        label="Depreciation"
        footer="Each year of its life takes off an equal share of the price, until only the residual is left. A life of 0 keeps the value."
      >
        <TextField
          label="Expected life"
          inputMode="decimal"
          placeholder={decimalText(lifeYears, context.locale)}
          suffix="years"
          {...text('lifeYears')}
        />
        <TextField
          label="Residual value"
          inputMode="decimal"
          placeholder={decimalText(residualPct, context.locale)}
          suffix="%"
          {...text('residualPct')}
        />
      </Card>

      <Card label="Warranty and notes">
        <DateField
          clearable
          label="Warranty ends"
          hint={
            values.changes.warrantyEnd && values.warrantyEnd
              ? 'A reminder falls due 30 days before the end.'
              : null
          }
          {...choice('warrantyEnd')}
        />
        <TextField
          multiline
          label="Insurance note"
          placeholder="Policy, insurer, cover"
          {...text('insuranceNote')}
        />
        <TextField
          multiline
          label="Maintenance note"
          placeholder="Care, parts, who services it"
          {...text('maintenanceNote')}
        />
        <TextField
          multiline
          label="Resale note"
          placeholder="Box, accessories, flaws"
          {...text('resaleNote')}
        />
      </Card>

      <Card label="Memories">
        <SwitchRow
          icon="heart"
          hue="red"
          label="Sentimental"
          subtitle="Never suggested for sale or donation"
          value={values.sentimental}
          onChange={value => form.set('sentimental', value)}
        />
        <TextField
          multiline
          label="Story"
          autoFocus={focusStory}
          placeholder="Who it came from, and why it matters"
          {...text('story')}
        />
      </Card>
    </>
  );
}
