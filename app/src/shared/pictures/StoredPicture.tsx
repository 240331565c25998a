import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import type { PictureSize } from '@almirah/core/schemas';

import { Icon } from '../../components';
import { usePictureUri } from '../../hooks';

import { Lifted } from './Lifted';

interface Props {
  pictureKey: string;
  size?: PictureSize;
  fit?: 'cover' | 'contain';
  /** For a cut-out. */
  lifted?: boolean;
  /** Without a label the picture is decoration, and is not spoken. */
  label?: string;
  /** Shown when the picture is not on the phone and cannot be fetched. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function StoredPicture({
  pictureKey,
  size = 'tile',
  lifted,
  fit = lifted ? 'contain' : 'cover',
  label,
  fallback,
  style,
}: Props): ReactElement {
  const { uri, failed } = usePictureUri(pictureKey, size);
  const image = uri ? (
    <Image
      source={{ uri }}
      resizeMode={fit}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={styles.fill}
    />
  ) : null;
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={style ?? styles.fill}
    >
      {lifted && image ? <Lifted style={styles.fill}>{image}</Lifted> : image}
      {!image && failed && (
        <View style={styles.missing}>
          {fallback ?? <Icon name="image-off-outline" tone="faint" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
