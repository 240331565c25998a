import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { remove } from '@almirah/core/records';

import {
  ActionRow,
  afterSheetCloses,
  Card,
  Sheet,
  useConfirm,
} from '../../../components';
import { useRow, useSave } from '../../../hooks';
import { OVER_FIRST_ROW, useSharePicture } from '../../../shared/made-pictures';
import { makeStyles } from '../../../theme';
import { stickerLabel } from '../labels';

import { StickerPicture } from './StickerTile';

interface Props {
  stickerId: string | undefined;
  /** False on the item's own screen. */
  linksToItem: boolean;
  onClose: () => void;
}

/** A saved sticker, large, with what can be done with it. */
export function StickerSheet({
  stickerId,
  linksToItem,
  onClose,
}: Props): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();
  const share = useSharePicture();
  const sticker = useRow('stickers', stickerId);
  const item = useRow('items', sticker?.itemId);
  if (!sticker || !item) return null;

  const openItem = (): void => {
    onClose();
    afterSheetCloses(() => navigation.navigate('ItemDetail', { id: item.id }));
  };
  const deleteSticker = async (): Promise<void> => {
    if (
      await confirm({
        title: 'Delete this sticker?',
        message: 'The item keeps its photos.',
        action: 'Delete',
        destructive: true,
      })
    ) {
      await save([remove('stickers', sticker.id)], {
        message: 'Sticker deleted',
      });
    }
  };

  return (
    <Sheet visible title={item.name} onClose={onClose}>
      <Card>
        <View style={styles.stage}>
          <StickerPicture
            pictureKey={sticker.imageKey}
            size="full"
            label={stickerLabel(sticker, item.name)}
          />
        </View>
        <ActionRow
          icon="export-variant"
          label="Share sticker"
          onPress={() => share(sticker.imageKey, 'sticker')}
        />
        {linksToItem && (
          <ActionRow
            icon="package-variant"
            label="Open item"
            onPress={openItem}
          />
        )}
        <ActionRow
          destructive
          icon="trash-can-outline"
          label="Delete sticker"
          onPress={deleteSticker}
        />
      </Card>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stage: {
    ...OVER_FIRST_ROW,
    aspectRatio: 1.15,
    backgroundColor: colours.accentSoft,
  },
}));
