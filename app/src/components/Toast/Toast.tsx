import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { DARK_THEME, radius, shadow, space, ThemeContext } from '../../theme';
import type { Action } from '../action';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';

export interface ToastProps {
  message: string;
  action?: Action;
}

/** Dark in both themes. */
export function Toast({ message, action }: ToastProps): ReactElement {
  return (
    <ThemeContext value={DARK_THEME}>
      <View role="status" style={styles.toast}>
        <View style={styles.message}>
          <Text variant="callout" weight="medium">
            {message}
          </Text>
        </View>
        {action && <Button {...action} variant="plain" size="small" />}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: DARK_THEME.colours.separator,
    backgroundColor: DARK_THEME.colours.raised,
    boxShadow: shadow.high,
  },
  message: { flex: 1, padding: space.md },
});
