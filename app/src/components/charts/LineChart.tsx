import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import {
  BAR_TEXT_SCALE,
  makeStyles,
  radius,
  space,
  TextLimit,
} from '../../theme';
import { Text } from '../Text/Text';

import { AXIS_WIDTH, Levels } from './Levels';
import { LinePlot, type Spot } from './LinePlot';
import { linearScale, roundLevels } from './scale';
import { type Tick, Ticks } from './Ticks';

interface Point extends Spot {
  caption: string;
}

interface Props {
  label: string;
  /** What the chart shows, in words. */
  summary: string;
  points: Point[];
  /** What is still to come, dashed. */
  projection?: Point[];
  /** Single figures beside the line. */
  marks?: Point[];
  ticks: Tick[];
  formatValue: (value: number) => string;
  /** A shorter form for the axis. */
  formatLevel: (value: number) => string;
  height?: number;
  fromZero?: boolean;
}

/** Keeps the end dots and the top figure inside the drawing. */
const INSET = 8;

export function LineChart({
  label,
  summary,
  points,
  projection = [],
  marks = [],
  ticks,
  formatValue,
  formatLevel,
  height = 112,
  fromZero,
}: Props): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touch, setTouch] = useState<Spot | null>(null);

  const all = [...marks, ...points, ...projection];
  const values = all.map(({ y }) => y);
  const levels = roundLevels(
    fromZero ? 0 : Math.min(...values),
    Math.max(...values),
  );
  const plotWidth = width - AXIS_WIDTH;
  const xOf = linearScale(
    all.map(({ x }) => x),
    INSET,
    plotWidth - INSET,
  );
  const yOf = linearScale(levels, height - INSET, INSET);
  const place = ({ x, y }: Spot): Spot => ({ x: xOf(x), y: yOf(y) });

  // Height counts for little, so that sliding sideways walks along the line.
  const distance = (point: Point, from: Spot): number =>
    Math.abs(xOf(point.x) - from.x) + Math.abs(yOf(point.y) - from.y) / 10;
  const touched =
    touch &&
    all.reduce((a, b) => (distance(b, touch) < distance(a, touch) ? b : a));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouch({ x: nativeEvent.locationX, y: nativeEvent.locationY });

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${summary}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height }}>
        <Levels levels={levels} yOf={yOf} format={formatLevel} />
        {plotWidth > 0 && (
          <View style={StyleSheet.absoluteFill}>
            <LinePlot
              width={plotWidth}
              height={height}
              floor={height - INSET}
              line={points.map(place)}
              dashed={projection.map(place)}
              dots={marks.map(place)}
              touched={touched && place(touched)}
            />
          </View>
        )}
        {touched && (
          <View
            style={[
              styles.readout,
              xOf(touched.x) > plotWidth / 2
                ? { right: width - xOf(touched.x) }
                : { left: xOf(touched.x) },
            ]}
          >
            <TextLimit value={BAR_TEXT_SCALE}>
              <Text variant="footnote" weight="semibold" tone="onAccent">
                {formatValue(touched.y)}
              </Text>
              <Text variant="caption" tone="onAccent">
                {touched.caption}
              </Text>
            </TextLimit>
          </View>
        )}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
          onResponderTerminate={() => setTouch(null)}
        />
      </View>
      <Ticks
        ticks={ticks.map(tick => ({ ...tick, x: xOf(tick.x) }))}
        width={plotWidth}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  readout: {
    position: 'absolute',
    marginHorizontal: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colours.accent,
  },
}));
