import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { advertText } from '@almirah/core/belongings/advert';
import { valueIn } from '@almirah/core/belongings/browse';
import { resaleValue } from '@almirah/core/belongings/estimate';
import type { Item } from '@almirah/core/schemas';

import { ActionRow, Button, Card, Sheet, TextField } from '../../../components';
import { useAttempt, useHome } from '../../../hooks';
import { useServices } from '../../../services';
import { useSharePicture } from '../../../shared/made-pictures';
import { makeStyles } from '../../../theme';
import { useStickers } from '../hooks/useStickers';

import { PictureChoice } from './PictureChoice';
import { StickerPicture } from './StickerTile';

interface Props {
  item: Item;
  /** A picture to offer first, such as a sticker that is not saved yet. */
  pictureKey?: string;
}

/** "Share listing", for an item that is for sale. */
export function ListingCard(props: Props): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (props.item.status !== 'for_sale') return null;
  return (
    <>
      <Card>
        <ActionRow
          icon="tag-outline"
          label="Share listing"
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && <ListingSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function ListingSheet({
  item,
  pictureKey,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { device, sharing } = useServices();
  const attempt = useAttempt();
  const sharePicture = useSharePicture();
  const stickerKeys = useStickers(item.id).map(sticker => sticker.imageKey);
  const keys = [
    ...new Set(
      [
        pictureKey ?? [],
        item.photoKeys,
        item.clothing?.cutoutKey ?? [],
        stickerKeys,
      ].flat(),
    ),
  ];
  const [chosen, setChosen] = useState(keys[0]);
  const home = useHome();
  const [text, setText] = useState(() => {
    const category = home.categories[item.categoryId];
    const resaleValueMinor = resaleValue(
      item,
      category,
      valueIn(home, item),
      home.today,
    );
    return advertText({ ...item, resaleValueMinor }, device.locale, home.today);
  });
  const share = (): Promise<boolean> =>
    chosen
      ? sharePicture(chosen, 'listing', text)
      : attempt(sharing.shareText(text));

  return (
    <Sheet
      visible
      title="Listing"
      onClose={onClose}
      footer={
        <Button
          icon="export-variant"
          label="Share"
          disabled={!text.trim()}
          onPress={share}
        />
      }
    >
      {chosen && (
        <Card>
          <View style={styles.stage}>
            <StickerPicture pictureKey={chosen} size="full" label={item.name} />
          </View>
          <PictureChoice keys={keys} chosen={chosen} onChoose={setChosen} />
        </Card>
      )}
      <Card footer="Only what you see here is shared.">
        <TextField
          multiline
          numberOfLines={8}
          label="Description"
          value={text}
          onChangeText={setText}
        />
      </Card>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stage: { aspectRatio: 1.6, backgroundColor: colours.canvas },
}));
