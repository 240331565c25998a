import { View } from 'react-native';
import type { ReactElement } from 'react';

import { StoredPicture } from '../../../shared/pictures';
import { makeStyles, radius } from '../../../theme';

export function PhotoThumb({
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
    width: 48,
    height: 48,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
}));
