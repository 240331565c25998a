import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Text } from '../Text/Text';

import { AXIS_TEXT } from './Levels';

export interface Tick {
  x: number;
  label: string;
  strong?: boolean;
}

/** A generous width for one character of an axis label. */
const CHARACTER_WIDTH = 7.5;

/** The labels under a chart. They stay inside it, and give way to a strong one. */
export function Ticks({
  ticks,
  width,
}: {
  ticks: Tick[];
  width: number;
}): ReactElement {
  const placed = ticks.map(tick => {
    const room = (tick.label.length + 1) * CHARACTER_WIDTH;
    return {
      ...tick,
      room,
      left: Math.max(0, Math.min(width - room, tick.x - room / 2)),
    };
  });
  const shown = placed.filter(
    tick =>
      tick.strong ||
      !placed.some(
        other =>
          other.strong &&
          tick.left < other.left + other.room &&
          other.left < tick.left + tick.room,
      ),
  );

  return (
    <View style={styles.row}>
      {width > 0 &&
        shown.map(({ label, strong, left, room }, index) => (
          <Text
            key={index}
            {...AXIS_TEXT}
            {...(strong && { tone: 'accent', weight: 'semibold' })}
            align={left > 0 ? 'center' : 'left'}
            style={[styles.tick, { left, width: room }]}
          >
            {label}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 16 },
  tick: { position: 'absolute' },
});
