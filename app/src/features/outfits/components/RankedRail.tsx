import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import type { RankedPiece } from '@almirah/core/wardrobe/stylist';

import { LongList } from '../../../components';
import { RankedTile } from '../../../shared/garments';
import { BAR_TEXT_SCALE, space } from '../../../theme';

interface Props {
  pieces: readonly RankedPiece[];
  /** Makes the tiles checkboxes. */
  chosenIds?: readonly string[];
  onPress: (itemId: string) => void;
  /** Takes the rail's place, at its height, when there are no pieces. */
  empty: ReactElement;
}

const TILE_WIDTH = { usual: 96, short: 84 };
const SHORT_WINDOW = 700;
const CAPTION_HEIGHT = 28;

/** Ranked pieces, scrolling sideways through the screen's margins. */
export function RankedRail({
  pieces,
  chosenIds,
  onPress,
  empty,
}: Props): ReactElement {
  const window = useWindowDimensions();
  const scale = clamp(window.fontScale, 1, BAR_TEXT_SCALE);
  const width =
    scale * TILE_WIDTH[window.height < SHORT_WINDOW ? 'short' : 'usual'];
  const height = width + CAPTION_HEIGHT * scale;
  if (pieces.length === 0) {
    return <View style={[styles.empty, { minHeight: height }]}>{empty}</View>;
  }
  return (
    <View style={[styles.rail, { height }]}>
      <LongList
        horizontal
        data={pieces}
        drawDistance={width}
        keyExtractor={({ itemId }) => itemId}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <RankedTile
              {...item}
              width={width}
              chosen={chosenIds?.includes(item.itemId)}
              onPress={onPress}
            />
          </View>
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center' },
  rail: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.md },
  cell: { paddingHorizontal: space.xs },
});
