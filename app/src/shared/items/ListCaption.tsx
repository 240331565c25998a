import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { type Action, Icon, Text, Touchable } from '../../components';
import { space, TOUCH } from '../../theme';

interface Props {
  text: string;
  children?: ReactNode;
}

/** The line above a list that says what it holds, with links at its end. */
export function ListCaption({ text, children }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Text
        variant="callout"
        tone="secondary"
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

export function ListLink({
  label,
  spoken = label,
  icon,
  onPress,
}: Action & { spoken?: string }): ReactElement {
  return (
    <Touchable label={spoken} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} size={17} tone="accent" />}
      <Text variant="callout" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH,
    marginVertical: -space.xs,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flex: 1 },
  link: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
