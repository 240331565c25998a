import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { makeStyles, space } from '../../theme';
import { Text } from '../Text/Text';

/** Room on the right of a chart for its figures. */
export const AXIS_WIDTH = 40;
/** Axis labels sit in fixed places, so they grow less than other text. */
export const AXIS_TEXT = {
  variant: 'caption',
  tone: 'secondary',
  maxFontSizeMultiplier: 1.2,
  numberOfLines: 1,
} as const;
const LEVEL_HEIGHT = 18;

interface Props {
  levels: number[];
  yOf: (level: number) => number;
  format: (level: number) => string;
}

/** A chart's horizontal rules, each with its figure. */
export function Levels({ levels, yOf, format }: Props): ReactElement[] {
  const styles = useStyles();
  return levels.map(level => (
    <View
      key={level}
      aria-hidden
      style={[styles.level, { top: yOf(level) - LEVEL_HEIGHT / 2 }]}
    >
      <View style={styles.rule} />
      <Text {...AXIS_TEXT} align="right" style={styles.figure}>
        {format(level)}
      </Text>
    </View>
  ));
}

const useStyles = makeStyles(({ colours }) => ({
  level: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LEVEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  rule: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    opacity: 0.5,
    backgroundColor: colours.separator,
  },
  figure: { minWidth: AXIS_WIDTH, paddingLeft: space.xs },
}));
