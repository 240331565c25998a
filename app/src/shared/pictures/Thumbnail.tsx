import { View } from 'react-native';
import type { ReactElement } from 'react';

import { makeStyles, radius } from '../../theme';

import { StoredPicture } from './StoredPicture';

export const THUMBNAIL_SIDE = 48;

export function Thumbnail({
  pictureKey,
}: {
  pictureKey: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <StoredPicture pictureKey={pictureKey} size="thumb" />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  frame: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
}));
