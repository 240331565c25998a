import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles, space, TOUCH } from '../../theme';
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

/** Each bar is a full target, so those that do not fit are scrolled to. It opens on the last. */
export function BarChart({ bars, formatLevel }: Props): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const levels = roundLevels(0, Math.max(...bars.map(bar => bar.value)));
  const yOf = linearScale(levels, HEIGHT, space.sm);
  // Half a bar at the edge shows that there are more.
  const inView = Math.round(room / TOUCH) - 0.5;
  const column = [styles.column, { width: Math.max(TOUCH, room / inView) }];
  const showLast = (): void =>
    scroller.current?.scrollToEnd({ animated: false });

  return (
    <View style={styles.chart}>
      <Levels levels={levels} yOf={yOf} format={formatLevel} />
      <ScrollView
        horizontal
        ref={scroller}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.bars}
        onLayout={event => setRoom(event.nativeEvent.layout.width)}
        onContentSizeChange={showLast}
      >
        {bars.map(({ tick, label, value, onPress }) => (
          <Touchable key={label} label={label} onPress={onPress} style={column}>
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
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  chart: { paddingRight: AXIS_WIDTH },
  bars: { flexGrow: 1 },
  column: { flexGrow: 1, gap: space.sm },
  well: { height: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '56%',
    minHeight: 2,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colours.accent,
  },
}));
