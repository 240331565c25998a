import { Pressable, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import type { Placement } from '@almirah/core/schemas';

import { Appear } from '../../../../components';
import type { FramedPiece } from '../../../../shared/looks';
import { ItemPicture } from '../../../../shared/pictures';

interface Props extends FramedPiece {
  placement: Placement;
  canvasSide: number;
  held: SharedValue<Placement | null>;
  onSelect: () => void;
}

const GLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Follows the fingers while it is held, and otherwise glides to its place. */
export function BoardPiece({
  piece,
  frame,
  placement,
  canvasSide,
  held,
  onSelect,
}: Props): ReactElement {
  const position = useAnimatedStyle(() => {
    const live = held.get();
    const isHeld = live?.itemId === placement.itemId;
    const { x, y, size, turn } = isHeld ? live : placement;
    const width = (frame.width * size) / placement.size;
    const height = (frame.height * size) / placement.size;
    const to = (value: number): number =>
      isHeld ? value : withTiming(value, GLIDE);
    return {
      left: to(x * canvasSide - width / 2),
      top: to(y * canvasSide - height / 2),
      width: to(width),
      height: to(height),
      transform: [{ rotate: `${turn}deg` }],
    };
  });
  return (
    <Animated.View style={[styles.piece, position]}>
      <Pressable
        role="button"
        aria-label={piece.name}
        onPress={onSelect}
        style={styles.fill}
      >
        <Appear style={styles.picture}>
          <ItemPicture bare item={piece} />
        </Appear>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute' },
  fill: { flex: 1 },
  picture: { flex: 1, pointerEvents: 'none' },
});
