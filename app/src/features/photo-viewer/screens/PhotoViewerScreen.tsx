import { type ReactElement, useState } from 'react';
import { StatusBar } from 'react-native';
import type { StaticScreenProps } from '@react-navigation/native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  BarButton,
  IconButton,
  ModalScreen,
  PageDots,
  Stack,
} from '../../../components';
import { useRows } from '../../../hooks';
import { DARK_THEME, ThemeContext } from '../../../theme';
import { CLOSE_UP, ZoomablePicture } from '../components/ZoomablePicture';

export function PhotoViewerScreen({
  route,
}: StaticScreenProps<{
  keys: readonly string[];
  index?: number;
}>): ReactElement {
  const { keys } = route.params;
  const [index, setIndex] = useState(route.params.index ?? 0);
  const [zoom, setZoom] = useState(1);
  const pictureKey = keys[index];
  const cutout = useRows('items').some(
    item => item.clothing?.cutoutKey === pictureKey,
  );
  const title =
    keys.length > 1 ? `Photo ${index + 1} of ${keys.length}` : 'Photo';

  const turn = (step: number): void => {
    if (!keys[index + step]) return;
    setIndex(index + step);
    setZoom(1);
  };

  return (
    <ThemeContext value={DARK_THEME}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView>
        <ModalScreen
          fullScreen
          scroll={false}
          title={title}
          actions={
            zoom > 1 ? (
              <BarButton
                icon="magnify-minus-outline"
                label="Zoom out"
                onPress={() => setZoom(1)}
              />
            ) : (
              <BarButton
                icon="magnify-plus-outline"
                label="Zoom in"
                onPress={() => setZoom(CLOSE_UP)}
              />
            )
          }
          footer={
            keys.length > 1 && (
              <Stack row align="center" justify="space-between">
                <IconButton
                  repeats
                  icon="chevron-left"
                  label="Previous photo"
                  disabled={index === 0}
                  onPress={() => turn(-1)}
                />
                <PageDots count={keys.length} index={index} />
                <IconButton
                  repeats
                  icon="chevron-right"
                  label="Next photo"
                  disabled={index === keys.length - 1}
                  onPress={() => turn(1)}
                />
              </Stack>
            )
          }
        >
          {pictureKey && (
            <ZoomablePicture
              key={pictureKey}
              pictureKey={pictureKey}
              label={title}
              cutout={cutout}
              zoom={zoom}
              onZoom={setZoom}
              onSwipe={turn}
            />
          )}
        </ModalScreen>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
