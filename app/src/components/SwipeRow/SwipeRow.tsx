import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  type PanGestureConfig,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { BAR_TEXT_SCALE, makeStyles } from '../../theme';
import type { Action } from '../action';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, TouchTaken } from '../Touchable/Touchable';

interface Props {
  action: Action;
  /** Closes the row when it changes, as when a list reuses the cell. */
  resetKey?: string;
  enabled?: boolean;
  children: ReactNode;
}

const ACTION_WIDTH = 68;
/** How far a finger moves before it is swiping, or else scrolling. */
const SLOP: [number, number] = [-12, 12];

/** The action is drawn only once it is uncovered, which keeps long lists light. */
export function SwipeRow({
  action,
  resetKey,
  enabled = true,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const [uncovered, setUncovered] = useState(false);
  const shift = useSharedValue(0);

  const settle = useCallback(
    (open: boolean): void => {
      'worklet';
      shift.set(
        withTiming(open ? -ACTION_WIDTH : 0, { duration: 160 }, finished => {
          if (finished && !open) scheduleOnRN(setUncovered, false);
        }),
      );
    },
    [shift],
  );
  // Kept, or every reuse of a list's cell would send it to the UI thread again.
  const swipe = useMemo(
    (): PanGestureConfig => ({
      enabled,
      activeOffsetX: SLOP,
      failOffsetY: SLOP,
      onActivate: () => {
        'worklet';
        scheduleOnRN(setUncovered, true);
      },
      onUpdate: event => {
        'worklet';
        shift.set(clamp(shift.get() + event.changeX, -ACTION_WIDTH, 0));
      },
      onDeactivate: () => {
        'worklet';
        settle(shift.get() < -ACTION_WIDTH / 2);
      },
    }),
    [enabled, settle, shift],
  );
  const pan = usePanGesture(swipe);
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  useEffect(() => {
    if (!uncovered) return;
    return () => {
      shift.set(0);
      setUncovered(false);
    };
  }, [uncovered, resetKey, enabled, shift]);

  return (
    <View style={styles.row}>
      {uncovered && (
        <Touchable
          label={action.label}
          style={[styles.action, action.destructive && styles.destructive]}
          onPress={() => {
            settle(false);
            action.onPress();
          }}
        >
          {action.icon && <Icon name={action.icon} tone="onAccent" />}
          <Text
            variant="footnote"
            weight="medium"
            tone="onAccent"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.front, shifted]}>
          <TouchTaken value={uncovered}>{children}</TouchTaken>
          {uncovered && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => settle(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { overflow: 'hidden' },
  front: { backgroundColor: colours.card },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accent,
  },
  destructive: { backgroundColor: colours.destructive },
}));
