import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { create } from '@almirah/core/records';
import type { Item } from '@almirah/core/schemas';

import {
  BarButton,
  Card,
  EmptyState,
  IconButton,
  ModalScreen,
  Row,
  Spinner,
} from '../../../components';
import { useOnline, useSave } from '../../../hooks';
import {
  MakingNotice,
  OVER_FIRST_ROW,
  SaveAndShare,
  SourceBadge,
} from '../../../shared/made-pictures';
import { ItemPicture } from '../../../shared/pictures';
import { makeStyles, space } from '../../../theme';
import { useStickerDraft } from '../hooks/useStickerDraft';
import { useStickers } from '../hooks/useStickers';
import { stickerLabel } from '../labels';

import { ListingCard } from './ListingCard';
import { ModelCard } from './ModelCard';
import { PictureChoice } from './PictureChoice';
import { StickerPicture } from './StickerTile';
import { StyleTiles } from './StyleTiles';

interface Props {
  item: Item;
  onChangeItem: () => void;
  /** The end of the page. */
  children: ReactNode;
}

/** The studio, once it has an item to work on. */
export function Workbench({
  item,
  onChangeItem,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useOnline();
  const save = useSave();
  const draft = useStickerDraft(item);
  const { sticker, style, photoKey, generated } = draft;
  const preview = draft.previews[style];
  const shown = sticker ?? preview.latest;
  const saved = useStickers(item.id).some(
    ({ imageKey }) => imageKey === sticker?.key,
  );

  return (
    <ModalScreen
      title="Sticker studio"
      footer={
        <>
          <MakingNotice
            picture={generated.failure ? generated : preview}
            purpose="make stickers"
          />
          <SaveAndShare
            saveLabel="Save to item"
            saved={saved}
            onSave={
              sticker &&
              (() =>
                save(
                  [
                    create('stickers', {
                      itemId: item.id,
                      style,
                      imageKey: sticker.key,
                    }),
                  ],
                  { message: 'Sticker saved' },
                ))
            }
            shareKey={sticker?.key}
            fileName="sticker"
          />
        </>
      }
    >
      <Card>
        <View style={styles.stage}>
          {shown && (
            <StickerPicture
              pictureKey={shown.key}
              size="full"
              label={stickerLabel(draft, item.name)}
            />
          )}
          {!shown && preview.busy && <Spinner label="Making your sticker" />}
          {!draft.possible && (
            <EmptyState
              icon="camera-plus-outline"
              title="It needs a photo"
              action={{
                label: 'Add a photo',
                onPress: () => navigation.navigate('ItemForm', { id: item.id }),
              }}
            />
          )}
          <SourceBadge
            source={sticker?.source}
            builtIn="From your photo"
            progress={
              (generated.busy && 'Drawing…') ||
              (preview.busy && shown && 'Updating…')
            }
          />
          {photoKey && (
            <View style={styles.tool}>
              <IconButton
                variant="raised"
                icon="brush"
                label="Touch up"
                disabled={!online}
                onPress={() =>
                  navigation.navigate('TouchUp', { itemId: item.id, photoKey })
                }
              />
            </View>
          )}
        </View>
        <Row
          title={item.name}
          leading={<ItemPicture item={item} side={40} />}
          accessory={<BarButton label="Change" onPress={onChangeItem} />}
        />
        <PictureChoice
          keys={item.photoKeys}
          chosen={photoKey}
          onChoose={draft.choosePhoto}
        />
      </Card>
      {draft.possible && (
        <>
          <StyleTiles draft={draft} />
          <ModelCard draft={draft} />
        </>
      )}
      <ListingCard item={item} pictureKey={sticker?.key} />
      {children}
    </ModalScreen>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stage: {
    ...OVER_FIRST_ROW,
    aspectRatio: 1,
    justifyContent: 'center',
    backgroundColor: colours.accentSoft,
  },
  tool: { position: 'absolute', right: space.xs, bottom: space.xs },
}));
