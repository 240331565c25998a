import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { glide, isMotionReduced } from '../glide';

interface Props extends ViewProps {
  /** How far below its place it starts. */
  rise?: number;
}

/** It starts one frame into its fade, so that no tap is answered with a blank. */
const FADE = { inputRange: [0, 0.6, 1], outputRange: [0.3, 1, 1] };

/** Fades its children in as it mounts. */
export function Appear({ rise = 0, style, ...rest }: Props): ReactElement {
  const [shown] = useState(() => new Animated.Value(isMotionReduced() ? 1 : 0));
  useEffect(() => glide(shown, 1, 200), [shown]);
  const motion = useMemo(() => {
    const translateY = shown.interpolate({
      inputRange: [0, 1],
      outputRange: [rise, 0],
    });
    return { opacity: shown.interpolate(FADE), transform: [{ translateY }] };
  }, [shown, rise]);
  return <Animated.View {...rest} style={[style, motion]} />;
}
