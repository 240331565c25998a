import { memo, type ReactElement, useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Garment, Placement } from '@almirah/core/schemas';
import {
  columnFrames,
  type Frame,
  frameOf,
  placePieces,
} from '@almirah/core/wardrobe/collage';

import { ItemPicture } from '../pictures';

import { usePieces } from './usePieces';

interface Props {
  itemIds: readonly string[];
  /** One more piece, which is not in the closet. */
  unowned?: Garment;
  layout?: readonly Placement[] | null;
  /** A column shows only what covers the body, to fit a calendar's day. */
  shape?: 'square' | 'column';
  width: number;
  height?: number;
}

export interface FramedPiece {
  piece: Garment;
  frame: Frame;
}

/** Up to this many points wide, thumbnails are sharp enough for every piece. */
const WIDEST_WITH_THUMBS = 100;

/** Back to front. */
export function useFramedPieces({
  itemIds,
  unowned,
  layout = null,
  shape,
  width,
  height = width,
}: Props): FramedPiece[] {
  const owned = usePieces(itemIds);
  return useMemo(() => {
    const pieces = unowned ? [unowned, ...owned] : owned;
    const pieceFor = ({ itemId }: { itemId: string }): Garment =>
      pieces.find(({ id }) => id === itemId)!;
    const frames =
      shape === 'column'
        ? columnFrames(pieces, width, height)
        : placePieces(pieces, layout).map(it =>
            frameOf(pieceFor(it), it, width),
          );
    return frames.map(frame => ({ frame, piece: pieceFor(frame) }));
  }, [owned, unowned, layout, shape, width, height]);
}

export function frameStyle({
  left,
  top,
  width,
  height,
  turn,
}: Frame): ViewStyle {
  return {
    position: 'absolute',
    left,
    top,
    width,
    height,
    transform: [{ rotate: `${turn}deg` }],
  };
}

/** A look laid flat. It has no ground of its own, and is not spoken. */
export const Collage = memo(function Collage(props: Props): ReactElement {
  const { width, height = width } = props;
  const size = width > WIDEST_WITH_THUMBS ? 'tile' : 'thumb';
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      {useFramedPieces(props).map(({ piece, frame }) => (
        <View key={piece.id} style={frameStyle(frame)}>
          <ItemPicture bare item={piece} size={size} />
        </View>
      ))}
    </View>
  );
});
