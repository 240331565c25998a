import { View } from 'react-native';
import type { ReactElement } from 'react';

import { Chip, ChipRow, Choice } from '../../../components';
import { makeStyles, radius, space, TOUCH } from '../../../theme';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null | undefined;
  onChange: (value: T) => unknown;
}

export function WordChoices<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View style={useStyles().words}>
      <ChipRow wrap label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            tinted
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function ColourChoices<T extends string>({
  label,
  options,
  swatches,
  value,
  onChange,
}: Props<T> & { swatches: Record<T, string> }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.colours}>
      {options.map(option => (
        <Choice
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.ring, option.value === value && styles.chosen]}>
            <View
              style={[styles.dot, { backgroundColor: swatches[option.value] }]}
            />
          </View>
        </Choice>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  words: { paddingHorizontal: space.md, paddingVertical: space.xs },
  colours: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: space.xs,
  },
  target: {
    width: '20%',
    minWidth: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: TOUCH - space.xs,
    height: TOUCH - space.xs,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colours.accent },
  dot: {
    flex: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.separator,
  },
}));
