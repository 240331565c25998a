import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { space, useTheme } from '../../theme';
import type { Action } from '../action';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

import { RowFrame } from './RowFrame';

interface Props extends Action {
  /** Says why the action is disabled, and stays readable when it is. */
  hint?: string | null;
}

export function ActionRow({
  label,
  icon,
  busy,
  disabled,
  destructive,
  hint,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  const tone = destructive ? 'destructive' : 'accent';
  return (
    <RowFrame
      label={label}
      hint={hint}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Text tone={tone} style={styles.label}>
        {label}
      </Text>
      {busy && <ActivityIndicator color={colours.accent} aria-hidden />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingVertical: space.sm },
});
