import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { StoredPicture } from '../../../shared/pictures';
import { LIGHT_THEME, space } from '../../../theme';

interface Props {
  pictureKey: string;
  label: string;
  /** Gets a margin and a ground that black cloth shows on. */
  cutout: boolean;
  zoom: number;
  onZoom: (zoom: number) => void;
  /** A swipe at normal size: 1 for the next picture, -1 for the one before. */
  onSwipe: (step: number) => void;
}

export const CLOSE_UP = 2.5;
const MOST_ZOOM = 5;
const SWIPE = 60;

export function ZoomablePicture({
  pictureKey,
  label,
  cutout,
  zoom,
  onZoom,
  onSwipe,
}: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    const slack = (zoom - 1) / 2;
    scale.set(withTiming(zoom));
    x.set(withTiming(clamp(x.get(), -slack * width, slack * width)));
    y.set(withTiming(clamp(y.get(), -slack * height, slack * height)));
  }, [zoom, width, height, scale, x, y]);

  const pinch = usePinchGesture({
    onUpdate: event =>
      scale.set(clamp(scale.get() * event.scaleChange, 1, MOST_ZOOM)),
    onDeactivate: () => scheduleOnRN(onZoom, scale.get()),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: event => {
      const slack = (scale.get() - 1) / 2;
      const reach = slack > 0 ? slack * width : width;
      x.set(clamp(x.get() + event.changeX, -reach, reach));
      y.set(clamp(y.get() + event.changeY, -slack * height, slack * height));
    },
    onDeactivate: () => {
      if (scale.get() > 1) return;
      if (Math.abs(x.get()) > SWIPE) scheduleOnRN(onSwipe, -Math.sign(x.get()));
      x.set(withTiming(0));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => scheduleOnRN(onZoom, zoom > 1 ? 1 : CLOSE_UP),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.window, cutout && styles.canvas]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, cutout && styles.margin, moved]}
        >
          <StoredPicture
            pictureKey={pictureKey}
            size="full"
            fit="contain"
            label={label}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: LIGHT_THEME.colours.canvas },
  margin: { padding: space.xl },
  window: { flex: 1, overflow: 'hidden' },
});
