import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  type Action,
  Banner,
  BarButton,
  EmptyState,
  PushedScreen,
  TileGrid,
} from '../../../components';
import { useOfflineReason, useOnline } from '../../../hooks';
import { StickerSheet } from '../components/StickerSheet';
import { StickerTile } from '../components/StickerTile';
import { useStickers } from '../hooks/useStickers';

export function StickerCollectionScreen(): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const offlineReason = useOfflineReason('make stickers.');
  const stickers = useStickers();
  const [openId, setOpenId] = useState<string>();
  const make: Action = {
    label: 'Make a sticker',
    disabled: !online,
    onPress: () => navigation.navigate('StickerStudio'),
  };

  return (
    <PushedScreen
      title="Stickers"
      scroll={false}
      actions={stickers.length > 0 && <BarButton {...make} icon="plus" />}
      header={
        !online && <Banner icon="cloud-off-outline" message={offlineReason} />
      }
    >
      <TileGrid
        data={stickers}
        narrowest={110}
        keyOf={sticker => sticker.id}
        renderTile={(sticker, width) => (
          <StickerTile
            named
            sticker={sticker}
            width={width}
            onPress={setOpenId}
          />
        )}
        empty={
          <EmptyState
            icon="sticker-outline"
            title="No stickers yet"
            message="Make them from your photos, to share, collect or put on a listing."
            action={make}
          />
        }
      />
      <StickerSheet
        linksToItem
        stickerId={openId}
        onClose={() => setOpenId(undefined)}
      />
    </PushedScreen>
  );
}
