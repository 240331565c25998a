import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Icon } from '../Icon/Icon';
import { type Option, OptionPicker } from '../OptionPicker/OptionPicker';

import { FieldRow } from './FieldRow';
import { SuggestedMark } from './SuggestedMark';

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
  const shown = chosen?.label ?? props.placeholder ?? noneLabel ?? 'Choose';
  const tone = chosen ? 'accent' : 'secondary';
  return (
    <>
      <FieldRow
        label={label}
        titleIcon={props.suggested && <SuggestedMark />}
        value={shown}
        valueTone={tone}
        error={error}
        hint={hint}
        trailing={
          <View style={styles.arrows}>
            <Icon name="unfold-more-horizontal" size={18} tone={tone} />
          </View>
        }
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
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

const styles = StyleSheet.create({
  arrows: { marginHorizontal: -space.xs },
});
