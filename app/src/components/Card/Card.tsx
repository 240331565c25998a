import { memo, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { makeStyles, radius, space } from '../../theme';
import { Text } from '../Text/Text';

import { Heading, type HeadingProps } from './Heading';

interface Props extends HeadingProps {
  footer?: string;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card(props: Props): ReactElement {
  const { footer, padded, style, children, ...heading } = props;
  const styles = useStyles();
  const headed = Boolean(heading.title ?? heading.label);
  const card = (
    <View
      style={[
        styles.surface,
        styles.first,
        styles.last,
        padded && styles.padded,
        style,
      ]}
    >
      {!padded && <View style={styles.lift} />}
      {children}
    </View>
  );
  // A footer that comes and goes must not remount the fields above it.
  if (!headed && !('footer' in props)) return card;
  return (
    <View style={[styles.group, headed && styles.headed]}>
      {headed && <Heading {...heading} />}
      {card}
      {footer ? (
        <Text variant="footnote" tone="secondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

interface CellProps {
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}

/** One slice of a card, for lists that draw only the rows in view. */
export function CardCell({ first, last, children }: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        first && [styles.first, styles.level],
        last && styles.last,
      ]}
    >
      {first && <View style={styles.lift} />}
      {children}
    </View>
  );
}

export const Divider = memo(function Divider({
  inset = 0,
  atTop,
}: {
  inset?: number | boolean;
  /** Lies along its parent's top edge, and takes no room. */
  atTop?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.divider,
        atTop && styles.atTop,
        inset ? { marginLeft: inset === true ? space.lg : inset } : null,
      ]}
    />
  );
});

const useStyles = makeStyles(({ colours }) => ({
  group: { gap: space.sm },
  headed: { marginTop: space.sm },
  surface: { backgroundColor: colours.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: {
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  padded: { padding: space.lg },
  // Every row has a line on top. This lifts the first one out of sight.
  lift: { marginTop: -1 },
  // A list would not notice that one row is a point shorter, and leave a gap.
  level: { paddingBottom: 1 },
  footer: { paddingHorizontal: space.lg },
  divider: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colours.rule,
  },
  atTop: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
