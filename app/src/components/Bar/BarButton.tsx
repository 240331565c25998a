import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { Appbar } from 'react-native-paper';

import { BAR_TEXT_SCALE, MATERIAL, space, TOUCH, useTheme } from '../../theme';
import type { Action } from '../action';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { singleTap } from '../Touchable/singleTap';
import { Touchable } from '../Touchable/Touchable';

/** A word in a bar or, when it has an icon, the icon alone. */
export function BarButton({
  strong,
  ...action
}: Action & { strong?: boolean }): ReactElement {
  const { colours } = useTheme();
  const { label, icon, busy, onPress } = action;
  const disabled = action.disabled || busy;
  const tone = action.destructive ? 'destructive' : 'accent';

  if (MATERIAL) {
    return icon ? (
      <Appbar.Action
        icon={icon}
        accessibilityLabel={label}
        disabled={disabled}
        onPress={singleTap(onPress)}
      />
    ) : (
      <Button {...action} variant="plain" />
    );
  }

  const face = icon ? (
    <Icon name={icon} size={25} tone={tone} />
  ) : (
    <Text
      variant={strong ? 'headline' : 'body'}
      tone={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
    >
      {label}
    </Text>
  );
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      {busy ? <ActivityIndicator color={colours.accent} aria-hidden /> : face}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH,
    height: TOUCH,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
