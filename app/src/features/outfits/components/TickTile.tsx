import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { Garment } from '@almirah/core/schemas';

import { CheckMark, PictureTile } from '../../../components';
import { ItemPicture } from '../../../shared/pictures';

interface Props {
  garment: Garment;
  width: number;
  checked: boolean;
  onPress: () => unknown;
}

export function TickTile({ garment, checked, ...tile }: Props): ReactElement {
  return (
    <PictureTile
      role="checkbox"
      label={garment.name}
      selected={checked}
      {...tile}
    >
      <ItemPicture item={garment} />
      <View style={styles.mark}>
        <CheckMark checked={checked} />
      </View>
    </PictureTile>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: 2, right: 2 },
});
