import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { radius, space, useLargeText, useTheme } from '../../theme';
import type { Action } from '../action';
import { Button } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';

const LOOKS = {
  info: { ground: 'accentSoft', ink: 'accent', icon: 'information-outline' },
  warning: { ground: 'warningSoft', ink: 'warning', icon: 'alert-outline' },
  error: {
    ground: 'destructiveSoft',
    ink: 'destructive',
    icon: 'alert-circle-outline',
  },
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: Props): ReactElement {
  const { colours } = useTheme();
  const largeText = useLargeText();
  const look = LOOKS[tone];
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      style={[
        styles.banner,
        largeText ? styles.stacked : styles.inLine,
        { backgroundColor: colours[look.ground] },
      ]}
    >
      {!largeText && <Icon name={icon ?? look.icon} tone={look.ink} />}
      <View style={styles.words}>
        {title ? (
          <Text variant="callout" weight="semibold">
            {title}
          </Text>
        ) : null}
        <Text variant="callout">{message}</Text>
      </View>
      {action && <Button {...action} variant="plain" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingRight: space.xs, borderRadius: radius.md },
  inLine: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  stacked: { paddingLeft: space.xs },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: space.md,
    paddingHorizontal: 10,
  },
});
