import { pick } from 'es-toolkit/object';
import type { ReactElement } from 'react';

import { Card, SelectField, SwitchRow } from '../../../../components';
import { garmentLabels } from '../../../../shared/garments';
import type { ItemForm } from '../../form/useItemForm';
import { LABEL_NAMES } from '../../form/values';

interface Props {
  form: ItemForm;
  /** Outside a clothing category, being in the wardrobe is a choice. */
  optional?: boolean;
}

export function GarmentFields({ form, optional }: Props): ReactElement {
  const { name, kindId, inWardrobe } = form.values;
  const clothing = pick(form.values, LABEL_NAMES);
  const labels =
    inWardrobe || !optional ? garmentLabels({ name, kindId, clothing }) : [];
  return (
    <Card label="Wardrobe">
      {optional && (
        <SwitchRow
          label="Show in the wardrobe"
          subtitle="For things you wear, such as a watch or a bag"
          value={inWardrobe}
          onChange={value => form.set('inWardrobe', value)}
        />
      )}
      {labels.map(({ key, title, options, value }) => (
        <SelectField
          key={key}
          label={title}
          options={options}
          noneLabel="Not set"
          placeholder="Choose"
          value={value}
          suggested={form.choice(key).suggested || value !== clothing[key]}
          onChange={chosen => form.set(key, chosen)}
        />
      ))}
    </Card>
  );
}
