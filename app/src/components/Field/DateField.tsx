import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { type Day, formatDay, localDay } from '@almirah/core/basics/dates';

import { useServices } from '../../services';

import { FieldRow } from './FieldRow';

interface Props {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
  clearable?: boolean;
  latest?: Day;
  error?: string | null | false;
  hint?: string | null;
}

export function DateField({
  label,
  value,
  onChange,
  clearable,
  error,
  hint,
  latest,
}: Props): ReactElement {
  const { DatePicker } = useServices();
  const [picking, setPicking] = useState(false);
  const shown = value ? formatDay(value) : 'Add date';
  return (
    <>
      <FieldRow
        label={label}
        value={shown}
        error={error}
        hint={hint}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
        onClear={clearable && value ? () => onChange(null) : undefined}
      />
      {picking && (
        <DatePicker
          title={label}
          value={value ?? localDay()}
          latest={latest}
          onCancel={() => setPicking(false)}
          onPick={day => {
            setPicking(false);
            onChange(day);
          }}
        />
      )}
    </>
  );
}
