import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { Heading } from '../../../components';
import { space } from '../../../theme';
import { useStickers } from '../hooks/useStickers';

import { StickerSheet } from './StickerSheet';
import { StickerTile } from './StickerTile';

const MOST_SHOWN = 12;

/** The newest stickers of one item, or of all. Nothing is drawn when there are none. */
export function StickerShelf({
  itemId,
}: {
  itemId?: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const stickers = useStickers(itemId);
  const [openId, setOpenId] = useState<string>();
  if (stickers.length === 0) return null;
  return (
    <View>
      <Heading
        title={itemId ? 'Stickers' : 'Your collection'}
        action={{
          label: 'All stickers',
          onPress: () => navigation.navigate('StickerCollection'),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.tiles}
      >
        {stickers.slice(0, MOST_SHOWN).map(sticker => (
          <StickerTile
            key={sticker.id}
            sticker={sticker}
            width={96}
            onPress={setOpenId}
          />
        ))}
      </ScrollView>
      <StickerSheet
        stickerId={openId}
        linksToItem={!itemId}
        onClose={() => setOpenId(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -space.lg, marginTop: space.xs },
  tiles: { paddingHorizontal: space.lg, gap: space.sm },
});
