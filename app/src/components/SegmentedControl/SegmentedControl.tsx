import { View } from 'react-native';
import type { ReactElement } from 'react';

import { BAR_TEXT_SCALE, makeStyles, radius, TOUCH } from '../../theme';
import { Text } from '../Text/Text';
import { Choice } from '../Touchable/Choice';

export interface TabsProps<T extends string> {
  label: string;
  options: readonly { value: T; label: string; done?: boolean }[];
  value: T;
  onChange: (value: T) => unknown;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map(option => (
        <Choice
          key={option.value}
          role="tab"
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View
            style={[styles.segment, option.value === value && styles.thumb]}
          >
            <Text
              weight={option.value === value ? 'semibold' : 'medium'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              variant="callout"
              style={styles.label}
            >
              {option.label}
            </Text>
          </View>
        </Choice>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  control: { flexDirection: 'row', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radius.md,
    backgroundColor: colours.fill,
  },
  target: { flex: 1, height: TOUCH, paddingVertical: 7 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  thumb: { backgroundColor: colours.thumb },
  label: { fontSize: 14 },
}));
