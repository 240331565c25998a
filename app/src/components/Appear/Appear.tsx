import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface Props extends ViewProps {
  /** How far below its place it starts. */
  rise?: number;
}

const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** Fades its children in as it mounts. */
export function Appear({ rise = 0, style, ...rest }: Props): ReactElement {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => shown.set(withTiming(1, TIMING)), [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: Math.min(1, shown.get() * 1.5),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));
  return <Animated.View {...rest} style={[style, motion]} />;
}
