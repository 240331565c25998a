import { type ReactElement, useState } from 'react';

import type { Clothing, Garment } from '@almirah/core/schemas';

import {
  Card,
  DISCARD_CHANGES,
  SelectField,
  Sheet,
  useConfirm,
} from '../../../components';
import { garmentLabels } from '../../../shared/garments';

interface Props {
  title: string;
  garments: readonly Garment[];
  onSave: (labels: Partial<Clothing>) => void;
  onClose: () => void;
}

/** Sets labels on several garments at once. */
export function LabelsSheet({
  title,
  garments,
  onSave,
  onClose,
}: Props): ReactElement {
  const confirm = useConfirm();
  const [labels, setLabels] = useState<Partial<Clothing>>({});
  const [own = [], ...others] = garments.map(garmentLabels);
  const shared = own.filter(({ key }) =>
    others.every(other => other.some(label => label.key === key)),
  );
  const changed = Object.keys(labels).length > 0;
  const cancel = async (): Promise<void> => {
    if (!changed || (await confirm(DISCARD_CHANGES))) onClose();
  };

  return (
    <Sheet
      visible
      title={title}
      onClose={cancel}
      confirm={{
        label: 'Save',
        disabled: !changed,
        onPress: () => onSave(labels),
      }}
    >
      <Card footer="Only what you change is set on every piece.">
        {shared.map(({ key, title: label, options, value: first }) => {
          const mixed = others
            .flat()
            .some(other => other.key === key && other.value !== first);
          return (
            <SelectField<string>
              key={key}
              label={label}
              options={options}
              value={labels[key] ?? (mixed ? null : first)}
              placeholder={mixed ? 'Mixed' : undefined}
              onChange={value => setLabels({ ...labels, [key]: value })}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
