import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { amountText } from '@almirah/core/basics/money';

import { useServices } from '../../services';
import { TOUCH } from '../../theme';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'suffix'> {
  currency: string;
  onPressCurrency?: () => void;
}

export function MoneyField({
  currency,
  onPressCurrency,
  ...field
}: Props): ReactElement {
  const { locale } = useServices().device;
  const suffix = onPressCurrency ? (
    <Touchable
      label={`Currency, ${currency}`}
      onPress={onPressCurrency}
      style={styles.currency}
    >
      <Text tone="accent">{currency}</Text>
    </Touchable>
  ) : (
    currency
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder={amountText(0, currency, locale)}
      {...field}
      suffix={suffix}
    />
  );
}

const styles = StyleSheet.create({
  currency: {
    minWidth: TOUCH,
    height: TOUCH,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
