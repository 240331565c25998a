import type { ReactElement } from 'react';

import { Card, SelectField, SwitchRow } from '../../../../components';
import {
  COLOUR_OPTIONS,
  FORMALITY_OPTIONS,
  PATTERN_OPTIONS,
  SEASON_OPTIONS,
  TYPE_OPTIONS,
} from '../../../../shared/garments';
import type { ItemForm } from '../../form/useItemForm';

interface Props {
  form: ItemForm;
  /** Outside a clothing category, being in the wardrobe is a choice. */
  optional?: boolean;
}

const NOT_SET = { noneLabel: 'Not set', placeholder: 'Choose' };

export function GarmentFields({ form, optional }: Props): ReactElement {
  return (
    <Card label="Wardrobe">
      {optional && (
        <SwitchRow
          label="Show in the wardrobe"
          subtitle="For things you wear, such as a watch or a bag"
          value={form.values.inWardrobe}
          onChange={value => form.set('inWardrobe', value)}
        />
      )}
      {(!optional || form.values.inWardrobe) && (
        <>
          <SelectField
            label="Type"
            options={TYPE_OPTIONS}
            {...NOT_SET}
            {...form.choice('type')}
          />
          <SelectField
            label="Colour"
            options={COLOUR_OPTIONS}
            {...NOT_SET}
            {...form.choice('colour')}
          />
          <SelectField
            label="Pattern"
            options={PATTERN_OPTIONS}
            {...NOT_SET}
            {...form.choice('pattern')}
          />
          <SelectField
            label="Season"
            options={SEASON_OPTIONS}
            {...NOT_SET}
            {...form.choice('season')}
          />
          <SelectField
            label="Formality"
            options={FORMALITY_OPTIONS}
            {...NOT_SET}
            {...form.choice('formality')}
          />
        </>
      )}
    </Card>
  );
}
