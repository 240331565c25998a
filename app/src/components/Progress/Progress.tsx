import { ActivityIndicator, View } from 'react-native';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import { makeStyles, radius, space, useTheme } from '../../theme';
import { Text } from '../Text/Text';

/** `value` runs from 0 to 1. */
export function ProgressBar({
  label,
  value,
}: {
  label: string;
  value: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clamp(value || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

export function Spinner({ label }: { label?: string }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.spinner}>
      <ActivityIndicator
        color={colours.accent}
        aria-label={label ?? 'Loading'}
      />
      {label ? (
        <Text aria-hidden variant="callout" tone="onFill" align="center">
          {label}
        </Text>
      ) : null}
    </View>
  );
}

export function PageDots({
  count,
  index,
}: {
  count: number;
  index: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${index + 1} of ${count}`}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, dot) => (
        <View key={dot} style={[styles.dot, dot === index && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colours.fill,
  },
  done: { flex: 1, borderRadius: radius.pill, backgroundColor: colours.accent },
  spinner: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 7 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colours.faint,
    opacity: 0.55,
  },
  current: { backgroundColor: colours.accent, opacity: 1 },
}));
