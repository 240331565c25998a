import { type ReactElement, useState } from 'react';

import { capitalise } from '@almirah/core/basics/text';
import type { Clothing, Garment } from '@almirah/core/schemas';

import {
  Card,
  DISCARD_CHANGES,
  type Option,
  SelectField,
  Sheet,
  useConfirm,
} from '../../../components';
import {
  COLOUR_OPTIONS,
  FORMALITY_OPTIONS,
  PATTERN_OPTIONS,
  SEASON_OPTIONS,
  TYPE_OPTIONS,
} from '../../../shared/garments';

interface Props {
  title: string;
  garments: readonly Garment[];
  onSave: (labels: Partial<Clothing>) => void;
  onClose: () => void;
}

const FIELDS = [
  ['type', TYPE_OPTIONS],
  ['colour', COLOUR_OPTIONS],
  ['pattern', PATTERN_OPTIONS],
  ['season', SEASON_OPTIONS],
  ['formality', FORMALITY_OPTIONS],
] as const satisfies [keyof Clothing, Option[]][];

/** Sets labels on several garments at once. */
export function LabelsSheet({
  title,
  garments,
  onSave,
  onClose,
}: Props): ReactElement {
  const confirm = useConfirm();
  const [labels, setLabels] = useState<Partial<Clothing>>({});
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
        {FIELDS.map(([key, options]) => {
          const [first = null, ...others] = garments.map(
            ({ clothing }) => clothing[key],
          );
          const mixed = others.some(other => other !== first);
          return (
            <SelectField<string>
              key={key}
              label={capitalise(key)}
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
