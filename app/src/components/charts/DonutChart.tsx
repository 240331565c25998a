import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface Slice {
  value: number;
  colour: string;
  onPress: () => void;
}

interface Props {
  /** What the chart shows, in words. */
  label: string;
  slices: Slice[];
  side: number;
  /** Shown in the hole. */
  children: ReactNode;
}

const FULL_TURN = 2 * Math.PI;
/** Half of the gap between slices, in turns. */
const GAP = 0.003;

export function DonutChart({
  label,
  slices,
  side,
  children,
}: Props): ReactElement {
  const centre = side / 2;
  const thickness = side * 0.16;
  const radius = centre - thickness / 2;
  const sumUpTo = (count: number): number =>
    sumBy(slices.slice(0, count), slice => slice.value);
  const turnAt = (index: number): number =>
    sumUpTo(index) / sumUpTo(slices.length);
  const spot = (turn: number): string =>
    `${centre + radius * Math.sin(turn * FULL_TURN)} ${centre - radius * Math.cos(turn * FULL_TURN)}`;

  function arcOf(index: number): string {
    const from = turnAt(index) + GAP;
    const to = Math.max(from, turnAt(index + 1) - GAP);
    return `M${spot(from)}A${radius} ${radius} 0 ${to - from > 0.5 ? 1 : 0} 1 ${spot(to)}`;
  }

  function pressSlice({ nativeEvent }: GestureResponderEvent): void {
    const across = nativeEvent.locationX - centre;
    const up = centre - nativeEvent.locationY;
    if (Math.abs(Math.hypot(across, up) - radius) > thickness) return;
    const turn = (Math.atan2(across, up) / FULL_TURN + 1) % 1;
    slices.find((_, index) => turn <= turnAt(index + 1))?.onPress();
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: side, height: side }}
    >
      <Svg width={side} height={side}>
        {slices.map(({ colour }, index) => (
          <Path
            key={index}
            d={arcOf(index)}
            fill="none"
            stroke={colour}
            strokeWidth={thickness}
          />
        ))}
      </Svg>
      <View
        style={[StyleSheet.absoluteFill, styles.hole]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={pressSlice}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hole: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});
