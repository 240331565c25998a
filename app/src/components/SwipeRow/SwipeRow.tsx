import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  PanResponder,
  type PanResponderInstance,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { clamp } from 'es-toolkit/math';

import { BAR_TEXT_SCALE, makeStyles } from '../../theme';
import type { Action } from '../action';
import { glide } from '../glide';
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
const SLOP = 12;

interface Swipe extends Pick<PanResponderInstance, 'panHandlers'> {
  shift: Animated.Value;
  settle(open: boolean): void;
  close(): void;
}

function createSwipe(setUncovered: (uncovered: boolean) => void): Swipe {
  const shift = new Animated.Value(0);
  let resting = 0;

  function close(): void {
    shift.setValue((resting = 0));
    setUncovered(false);
  }

  function settle(open: boolean): void {
    resting = open ? -ACTION_WIDTH : 0;
    glide(shift, resting, 160, open ? undefined : close);
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dx, dy }) =>
      Math.abs(dy) < SLOP && (resting === 0 ? -dx : Math.abs(dx)) > SLOP,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: () => setUncovered(true),
    onPanResponderMove: (_, { dx }) =>
      shift.setValue(clamp(resting + dx, -ACTION_WIDTH, 0)),
    onPanResponderRelease: (_, { dx }) =>
      settle(resting + dx < -ACTION_WIDTH / 2),
    onPanResponderTerminate: () => settle(false),
  });
  return { shift, settle, close, panHandlers };
}

/** The action is drawn only once it is uncovered, which keeps long lists light. */
export function SwipeRow({
  action,
  resetKey,
  enabled = true,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const [uncovered, setUncovered] = useState(false);
  const [{ shift, settle, close, panHandlers }] = useState(() =>
    createSwipe(setUncovered),
  );

  useEffect(() => {
    if (uncovered) return close;
  }, [uncovered, resetKey, enabled, close]);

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
      <Animated.View
        {...(enabled && panHandlers)}
        style={[styles.front, { transform: [{ translateX: shift }] }]}
      >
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
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { overflow: 'hidden' },
  front: { backgroundColor: colours.card, userSelect: 'none' },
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
