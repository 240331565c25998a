import { type ReactElement, useState } from 'react';

import { likeliestKinds } from '@almirah/core/belongings/labelling';
import { kindById } from '@almirah/core/catalogue';

import { SelectRow } from '../../../../components';
import { KindPicker } from '../../../../shared/kinds';
import { describedBy } from '../../form/description';
import type { ItemForm } from '../../form/useItemForm';

export function KindField({ form }: { form: ItemForm }): ReactElement {
  const [picking, setPicking] = useState(false);
  const { values, context } = form;
  const { value, suggested, onChange } = form.choice('kindId');
  const kind = kindById(value);
  return (
    <>
      <SelectRow
        label="Kind"
        chosen={kind?.name}
        suggested={suggested}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <KindPicker
          kind={kind}
          likeliest={likeliestKinds(values.seen?.choices, kind)}
          isGarment={values.inWardrobe}
          onPick={onChange}
          onClear={
            describedBy(values, context).kindId
              ? () => onChange(null)
              : undefined
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
