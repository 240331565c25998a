import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { space } from '../../theme';
import type { Action } from '../action';
import { Button } from '../Button/Button';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  /** Shown in place of the icon. */
  picture?: ReactNode;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  title,
  message,
  icon,
  picture,
  action,
  secondaryAction,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      {picture ?? (icon && <IconTile icon={icon} size={60} />)}
      <View style={styles.words}>
        <Text heading variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="callout" tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="plain" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  words: { maxWidth: 300, gap: 6 },
  actions: {
    minWidth: 220,
    maxWidth: '100%',
    gap: space.xs,
    marginTop: space.xs,
  },
});
