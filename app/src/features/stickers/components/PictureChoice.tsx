import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { PictureTile } from '../../../components';
import { StoredPicture } from '../../../shared/pictures';
import { space } from '../../../theme';

interface Props {
  keys: readonly string[];
  chosen: string | undefined;
  onChoose: (key: string) => void;
}

/** Thumbnails to choose one picture from. With only one, there is nothing to draw. */
export function PictureChoice({
  keys,
  chosen,
  onChoose,
}: Props): ReactElement | null {
  if (keys.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Picture" style={styles.choices}>
      {keys.map((key, index) => (
        <PictureTile
          key={key}
          role="radio"
          label={`Picture ${index + 1}`}
          width={56}
          selected={key === chosen}
          onPress={() => onChoose(key)}
        >
          <StoredPicture pictureKey={key} size="thumb" />
        </PictureTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
