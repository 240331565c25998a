import { StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { makeStyles, space } from '../../theme';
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
export function RowFrame(props: Props): ReactElement {
  const { leading, accessory, error, hint, children, ...touch } = props;
  const styles = useStyles();
  // A note or accessory that comes and goes must not remount the field beside it.
  const isPlain = !(
    'error' in props ||
    'hint' in props ||
    'accessory' in props
  );
  const style = [styles.main, 'accessory' in props && styles.beside];
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View
        style={[
          styles.ruled,
          styles.body,
          accessory ? styles.beforeAccessory : null,
        ]}
      >
        {children}
      </View>
    </>
  );
  const main =
    touch.onPress || touch.onLongPress ? (
      <Touchable {...touch} feedback="highlight" style={style}>
        {content}
      </Touchable>
    ) : (
      <View style={style}>{content}</View>
    );
  if (isPlain) return main;

  return (
    <View>
      {'accessory' in props ? (
        <View style={styles.across}>
          {main}
          {accessory ? (
            <View style={[styles.ruled, styles.accessory]}>{accessory}</View>
          ) : null}
        </View>
      ) : (
        main
      )}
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

const useStyles = makeStyles(({ colours }) => ({
  across: { flexDirection: 'row' },
  beside: { flex: 1 },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.rule,
  },
  main: { flexDirection: 'row', paddingLeft: space.lg },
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
}));
