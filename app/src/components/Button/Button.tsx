import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { Button as PaperButton } from 'react-native-paper';

import {
  BAR_TEXT_SCALE,
  type Colours,
  CONTROL_TEXT_SCALE,
  MATERIAL,
  radius,
  space,
  TOUCH,
  useLargeText,
  useTheme,
} from '../../theme';
import type { Action } from '../action';
import { Icon } from '../Icon/Icon';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { singleTap } from '../Touchable/singleTap';
import { Touchable } from '../Touchable/Touchable';

interface Props extends Action {
  variant?: 'filled' | 'tinted' | 'plain';
  size?: 'regular' | 'small';
  /** Takes the spare width of its row. */
  grow?: boolean;
  iconOnly?: boolean;
  /** What is spoken, when the label alone is ambiguous. */
  accessibleName?: string;
}

function paint(
  colours: Colours,
  { variant = 'filled', destructive }: Props,
): { ground: string; ink: string } {
  const strong = destructive ? colours.destructive : colours.accent;
  const soft = destructive ? colours.destructiveSoft : colours.accentSoft;
  if (variant === 'filled') return { ground: strong, ink: colours.onAccent };
  return { ground: variant === 'tinted' ? soft : 'transparent', ink: strong };
}

export function Button(props: Props): ReactElement {
  const { label, accessibleName = label, iconOnly, busy, grow } = props;
  // Large words take the icon's room, but a bare count means nothing without it.
  const needsIcon = iconOnly || /^\d+$/.test(label);
  const icon = useLargeText() && !needsIcon ? undefined : props.icon;
  const { ground, ink } = paint(useTheme().colours, props);
  const small = props.size === 'small';
  const disabled = props.disabled || busy;

  if (MATERIAL && !iconOnly && !small) {
    return (
      <PaperButton
        mode={props.variant === 'plain' ? 'text' : 'contained'}
        buttonColor={ground}
        textColor={ink}
        icon={icon}
        loading={busy}
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
        disabled={disabled}
        accessibilityLabel={accessibleName}
        onPress={singleTap(props.onPress)}
        style={grow && styles.grow}
        contentStyle={styles.material}
      >
        {label}
      </PaperButton>
    );
  }

  return (
    <Touchable
      label={accessibleName}
      aria-busy={busy}
      disabled={disabled}
      onPress={props.onPress}
      style={[styles.target, grow && styles.grow]}
    >
      <View
        style={[
          styles.face,
          small ? styles.small : styles.regular,
          iconOnly && styles.square,
          { backgroundColor: ground },
        ]}
      >
        {busy && <ActivityIndicator color={ink} aria-hidden />}
        {!busy && icon && (
          <Icon name={icon} size={small ? 18 : 22} colour={ink} />
        )}
        {!iconOnly && (
          <Text
            variant={small ? 'callout' : 'headline'}
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={small ? BAR_TEXT_SCALE : CONTROL_TEXT_SCALE}
            style={[styles.label, { color: ink }]}
          >
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Buttons side by side, which wrap rather than clip when text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack row wrap gap="sm">
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  grow: { flexGrow: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  regular: {
    minHeight: 50,
    minWidth: 50,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  small: {
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  square: { paddingHorizontal: 0 },
  material: { minHeight: 50 },
  label: { flexShrink: 1 },
});
