import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { radius, space, useTheme } from '../../theme';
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
  const look = LOOKS[tone];
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      style={[styles.banner, { backgroundColor: colours[look.ground] }]}
    >
      <Icon name={icon ?? look.icon} tone={look.ink} />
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
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
  },
  words: { flex: 1, paddingVertical: space.md, paddingHorizontal: 10 },
});
