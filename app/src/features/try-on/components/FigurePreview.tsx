import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { TRY_ON_BACKDROP } from '@almirah/core/wardrobe/fitting';

import { Spinner } from '../../../components';
import type { MadePicture } from '../../../shared/made-pictures';
import { StoredPicture } from '../../../shared/pictures';
import { radius, space } from '../../../theme';

const HEIGHT = 210;
const CLOSE_UP = 3;

/** The whole figure, beside its head and shoulders. */
export function FigurePreview({
  picture,
}: {
  picture: MadePicture;
}): ReactElement {
  const shown = picture.latest && (
    <StoredPicture pictureKey={picture.latest.key} size="full" fit="contain" />
  );
  return (
    <View
      accessible
      role="img"
      aria-label="Your figure"
      aria-busy={picture.busy}
      style={styles.pair}
    >
      <View style={styles.pane}>
        <View style={styles.whole}>
          {shown ?? (picture.busy && <Spinner />)}
        </View>
      </View>
      <View style={styles.pane}>
        <View style={styles.closeUp}>{shown}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm, marginBottom: space.sm },
  pane: {
    flex: 1,
    height: HEIGHT,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: TRY_ON_BACKDROP,
  },
  whole: { height: HEIGHT, aspectRatio: 2 / 3 },
  closeUp: { height: HEIGHT * CLOSE_UP, aspectRatio: 2 / 3 },
});
