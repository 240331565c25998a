import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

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
    <View style={[styles.surface, first && styles.first, last && styles.last]}>
      {first && <View style={styles.lift} />}
      {children}
    </View>
  );
}

export function Divider({
  inset = 0,
}: {
  inset?: number | boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.divider,
        { marginLeft: inset === true ? space.lg : Number(inset) },
      ]}
    />
  );
}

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
  footer: { paddingHorizontal: space.lg },
  divider: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colours.separator,
    opacity: 0.7,
  },
}));
