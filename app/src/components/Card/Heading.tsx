import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH, useLargeText } from '../../theme';
import type { Action } from '../action';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

export interface HeadingProps {
  title?: string;
  /** A quiet heading in capitals, as in a form. */
  label?: string;
  detail?: string;
  action?: Action;
  trailing?: ReactNode;
}

export const Heading = memo(function Heading({
  title,
  label,
  detail,
  action,
  trailing,
}: HeadingProps): ReactElement {
  const largeText = useLargeText();
  return (
    <View
      style={[
        styles.line,
        title ? styles.titled : styles.labelled,
        largeText && action && styles.wrapping,
      ]}
    >
      <View style={styles.words}>
        {title ? (
          <Text heading variant="title" style={styles.shrink}>
            {title}
          </Text>
        ) : null}
        {label ? (
          <Text
            heading
            variant="footnote"
            tone="secondary"
            style={styles.label}
          >
            {label}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="footnote" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          disabled={action.disabled || action.busy}
          style={[styles.action, !largeText && styles.overhanging]}
        >
          {action.icon && <Icon name={action.icon} size={18} tone="accent" />}
          <Text
            variant="callout"
            tone={action.destructive ? 'destructive' : 'accent'}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      {trailing}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  titled: { paddingLeft: space.xs },
  labelled: { paddingLeft: space.lg },
  wrapping: { flexWrap: 'wrap' },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  shrink: { flexShrink: 1 },
  label: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.2 },
  // The target overhangs the line, so that an action does not make it taller.
  overhanging: { marginVertical: -space.md },
  action: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
