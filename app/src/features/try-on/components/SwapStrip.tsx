import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Garment } from '@almirah/core/schemas';
import { slotOf } from '@almirah/core/wardrobe/pieces';

import { LongList, PictureTile } from '../../../components';
import { usePiecesOf, useStylist } from '../../../shared/looks';
import { ItemPicture } from '../../../shared/pictures';
import { space } from '../../../theme';
import type { Fitting } from '../hooks/useFitting';

interface Props {
  fitting: Fitting;
  piece: Garment;
  onSelect: (itemId: string | undefined) => void;
}

const TILE = 68;

/** What could take the selected piece's place, best match first. */
export function SwapStrip({ fitting, piece, onSelect }: Props): ReactElement {
  const stylist = useStylist();
  const piecesOf = usePiecesOf();
  const slot = slotOf(piece);
  // As text, so that the strip keeps its order from one swap to the next.
  const staying = fitting.itemIds
    .filter(id => id !== piece.id)
    .sort()
    .join();
  const options = useMemo(() => {
    const others = staying.split(',');
    return piecesOf(
      stylist
        .rank(slot, others)
        .map(({ itemId }) => itemId)
        .filter(id => !others.includes(id)),
    );
  }, [stylist, piecesOf, slot, staying]);

  function swapFor(itemId: string): void {
    fitting.putOn(itemId, piece.id);
    onSelect(itemId);
  }

  return (
    <View role="radiogroup" aria-label="Swap for" style={styles.strip}>
      <LongList
        key={slot}
        horizontal
        data={options}
        keyExtractor={option => option.id}
        renderItem={({ item }) => (
          <PictureTile
            role="radio"
            label={item.name}
            width={TILE}
            selected={item.id === piece.id}
            onPress={() => swapFor(item.id)}
          >
            <ItemPicture item={item} />
          </PictureTile>
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: TILE },
  options: { paddingHorizontal: space.md },
});
