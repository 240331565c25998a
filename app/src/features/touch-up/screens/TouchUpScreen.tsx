import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { cutoutSourceOf } from '@almirah/core/schemas';

import { EmptyState, ModalScreen } from '../../../components';
import { useRow } from '../../../hooks';
import { Editor } from '../components/Editor';

export function TouchUpScreen({
  route: { params },
}: StaticScreenProps<{ itemId: string; photoKey?: string }>): ReactElement {
  const item = useRow('items', params.itemId);
  const photoKey =
    params.photoKey ?? (item && cutoutSourceOf(item)) ?? item?.photoKeys[0];
  if (item && photoKey)
    return (
      <GestureHandlerRootView>
        <Editor key={photoKey} item={item} photoKey={photoKey} />
      </GestureHandlerRootView>
    );
  return (
    <ModalScreen fullScreen title="Touch up">
      <EmptyState
        icon="image-off-outline"
        title="No photo to touch up"
        message="It was removed, perhaps on another phone. Add a photo to the item first."
      />
    </ModalScreen>
  );
}
