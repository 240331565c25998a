import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Sticker } from '@almirah/core/schemas';

import { PictureTile } from '../../../components';
import { useRow } from '../../../hooks';
import { StoredPicture } from '../../../shared/pictures';
import { useTheme } from '../../../theme';
import { stickerLabel } from '../labels';

/** A sticker with a margin round it, to fill a tile or a stage. */
export function StickerPicture(props: {
  pictureKey: string;
  size?: 'tile' | 'full';
  label?: string;
}): ReactElement {
  return <StoredPicture {...props} lifted style={styles.inset} />;
}

interface Props {
  sticker: Sticker;
  width: number;
  named?: boolean;
  onPress: (stickerId: string) => void;
}

export const StickerTile = memo(function StickerTile({
  sticker,
  width,
  named,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  const name = useRow('items', sticker.itemId)?.name ?? '';
  return (
    <PictureTile
      label={stickerLabel(sticker, name)}
      caption={named ? name : null}
      width={width}
      background={colours.accentSoft}
      onPress={() => onPress(sticker.id)}
    >
      <StickerPicture pictureKey={sticker.imageKey} />
    </PictureTile>
  );
});

const styles = StyleSheet.create({
  inset: {
    position: 'absolute',
    top: '7%',
    bottom: '7%',
    left: '7%',
    right: '7%',
  },
});
