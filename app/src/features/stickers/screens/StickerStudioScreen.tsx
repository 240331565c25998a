import { type ReactElement, useMemo, useState } from 'react';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';

import { isOwned } from '@almirah/core/schemas';

import { Card, EmptyState, ModalScreen } from '../../../components';
import { useRow, useRows } from '../../../hooks';
import { ItemChooser } from '../../../shared/items';
import { StickerShelf } from '../components/StickerShelf';
import { Workbench } from '../components/Workbench';

export function StickerStudioScreen({
  route,
}: StaticScreenProps<{ itemId?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const items = useRows('items');
  const [itemId, setItemId] = useState(route.params?.itemId);
  const [choosing, setChoosing] = useState(false);
  const item = useRow('items', itemId);
  const unsuitable = useMemo(
    () =>
      items
        .filter(
          other =>
            !isOwned(other) ||
            (other.photoKeys.length === 0 && !other.clothing?.cutoutKey),
        )
        .map(({ id }) => id),
    [items],
  );
  const choose = (): void => setChoosing(true);

  const collection = (
    <>
      <StickerShelf />
      <ItemChooser
        single
        visible={choosing}
        title="Choose an item"
        excludeIds={unsuitable}
        onChoose={([id]) => setItemId(id)}
        onClose={() => setChoosing(false)}
      />
    </>
  );
  if (item) {
    return (
      <Workbench key={item.id} item={item} onChangeItem={choose}>
        {collection}
      </Workbench>
    );
  }
  return (
    <ModalScreen title="Sticker studio">
      <Card>
        <EmptyState
          icon="sticker-outline"
          title="Make a sticker"
          message="Turn the photo of anything you own into a cartoon, an outline or a watercolour."
          action={
            unsuitable.length < items.length
              ? { label: 'Choose an item', onPress: choose }
              : {
                  label: 'Add an item with a photo',
                  onPress: () => navigation.navigate('AddItem'),
                }
          }
        />
      </Card>
      {collection}
    </ModalScreen>
  );
}
