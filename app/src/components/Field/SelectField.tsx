import { type ReactElement, useState } from 'react';

import { type Option, OptionPicker } from '../OptionPicker/OptionPicker';

import { SelectRow } from './SelectRow';

type Props<T extends string> = {
  label: string;
  value: T | null;
  options: readonly Option<T>[];
  placeholder?: string;
  suggested?: boolean;
  error?: string | null | false;
  hint?: string | null;
} & (
  | { noneLabel?: undefined; onChange: (value: T) => unknown }
  | { noneLabel: string; onChange: (value: T | null) => unknown }
);

export function SelectField<T extends string>(props: Props<T>): ReactElement {
  const { label, value, options, noneLabel, error, hint } = props;
  const [picking, setPicking] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <SelectRow
        label={label}
        chosen={chosen?.label}
        placeholder={props.placeholder ?? noneLabel}
        suggested={props.suggested}
        error={error}
        hint={hint}
        onPress={() => setPicking(true)}
      />
      <OptionPicker
        visible={picking}
        title={label}
        options={options}
        selected={value === null ? [] : [value]}
        onPick={props.onChange}
        clearLabel={noneLabel}
        onClear={
          props.noneLabel === undefined ? undefined : () => props.onChange(null)
        }
        onClose={() => setPicking(false)}
      />
    </>
  );
}
