import { View } from 'react-native';
import type { ReactElement } from 'react';

import { makeStyles, space } from '../../theme';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

import { AXIS_TEXT, AXIS_WIDTH, Levels } from './Levels';
import { linearScale, roundLevels } from './scale';

interface Bar {
  tick: string;
  /** The bar in words, with its figure. */
  label: string;
  value: number;
  onPress: () => void;
}

interface Props {
  bars: Bar[];
  formatLevel: (value: number) => string;
}

const HEIGHT = 112;

export function BarChart({ bars, formatLevel }: Props): ReactElement {
  const styles = useStyles();
  const levels = roundLevels(0, Math.max(...bars.map(bar => bar.value)));
  const yOf = linearScale(levels, HEIGHT, space.sm);

  return (
    <View style={styles.chart}>
      <Levels levels={levels} yOf={yOf} format={formatLevel} />
      {bars.map(({ tick, label, value, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          style={styles.column}
        >
          <View style={styles.well}>
            {value > 0 && (
              <View style={[styles.bar, { height: HEIGHT - yOf(value) }]} />
            )}
          </View>
          <Text {...AXIS_TEXT} align="center">
            {tick}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  chart: { flexDirection: 'row', paddingRight: AXIS_WIDTH },
  column: { flex: 1, gap: space.sm },
  well: { height: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '62%',
    minHeight: 2,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colours.accent,
  },
}));
