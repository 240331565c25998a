import { StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { space } from '../../theme';
import { Divider } from '../Card/Card';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface Props extends Omit<
  ComponentProps<typeof Touchable>,
  'style' | 'feedback'
> {
  /** A picture or icon. The separator starts after it. */
  leading?: ReactNode;
  /** A second control, outside the row's own touch area. */
  accessory?: ReactNode;
  error?: string | null | false;
  hint?: string | null;
}

/** The separator, margins, press feedback and notes that all rows share. */
export function RowFrame({
  leading,
  accessory,
  error,
  hint,
  children,
  ...touch
}: Props): ReactElement {
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={[styles.body, accessory ? styles.beforeAccessory : null]}>
        <Divider atTop />
        {children}
      </View>
    </>
  );
  return (
    <View>
      <View style={styles.across}>
        {touch.onPress || touch.onLongPress ? (
          <Touchable {...touch} feedback="highlight" style={styles.main}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {accessory ? (
          <View style={styles.accessory}>
            <Divider atTop />
            {accessory}
          </View>
        ) : null}
      </View>
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="footnote"
          tone={error ? 'destructive' : 'secondary'}
          style={styles.note}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  main: { flex: 1, flexDirection: 'row', paddingLeft: space.lg },
  leading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  body: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.lg,
  },
  beforeAccessory: { paddingRight: 0 },
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
  },
  note: {
    paddingHorizontal: space.lg,
    paddingBottom: 10,
    marginTop: -space.xs,
  },
});
