import { type ReactElement, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { Item } from '@almirah/core/schemas';

import { Badge, Touchable } from '../../../../components';
import { usePictureUri } from '../../../../hooks';
import { ItemPicture, StoredPicture } from '../../../../shared/pictures';
import { makeStyles, radius, space } from '../../../../theme';

const FRAME = 4;
const ICON_SIDE = 132;

export function PhotoStrip({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(0);
  const cutoutKey = item.clothing?.cutoutKey;
  const keys = cutoutKey
    ? [...new Set([cutoutKey, ...item.photoKeys])]
    : item.photoKeys;

  if (keys.length === 0) {
    const drawn = Boolean(item.clothing?.type);
    return (
      <Touchable
        label="Add a photo"
        style={styles.frame}
        onPress={() => navigation.navigate('ItemForm', { id: item.id })}
      >
        <View style={[styles.canvas, drawn ? styles.tall : styles.centred]}>
          <ItemPicture item={item} side={drawn ? undefined : ICON_SIDE} />
        </View>
        <View style={styles.corner}>
          <Badge
            tone="overlay"
            icon="camera-plus-outline"
            label="Add a photo"
          />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.frame}>
      <View
        style={[styles.canvas, styles.tall]}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          style={StyleSheet.absoluteFill}
          onScroll={({ nativeEvent }) =>
            setPage(Math.round(nativeEvent.contentOffset.x / size.width) || 0)
          }
        >
          {keys.map((key, index) => (
            <Touchable
              key={key}
              label={`View photo ${index + 1} of ${keys.length}`}
              style={[size, key === cutoutKey ? styles.cutout : styles.photo]}
              onPress={() =>
                navigation.navigate('PhotoViewer', { keys, index })
              }
            >
              {key !== cutoutKey && <Wash pictureKey={key} />}
              <StoredPicture
                pictureKey={key}
                size="full"
                fit="contain"
                lifted={key === cutoutKey}
              />
            </Touchable>
          ))}
        </ScrollView>
      </View>
      {keys.length > 1 && (
        <View style={styles.corner}>
          <Badge
            tone="overlay"
            label={`${Math.min(page + 1, keys.length)} of ${keys.length}`}
          />
        </View>
      )}
    </View>
  );
}

/** A blur of the photo fills the frame, so that the photo is never cropped. */
function Wash({ pictureKey }: { pictureKey: string }): ReactElement | null {
  const styles = useStyles();
  const { uri } = usePictureUri(pictureKey, 'thumb');
  return uri ? (
    <Image source={{ uri }} blurRadius={space.xl} style={styles.wash} />
  ) : null;
}

const useStyles = makeStyles(({ colours }) => ({
  frame: {
    padding: FRAME,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
  canvas: {
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
  tall: { aspectRatio: 3 / 2 },
  centred: { alignItems: 'center' },
  photo: { overflow: 'hidden' },
  cutout: { padding: space.lg },
  wash: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.4,
    transform: [{ scale: 1.4 }],
  },
  corner: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    pointerEvents: 'none',
  },
}));
