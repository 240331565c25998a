import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { Outfit } from '@almirah/core/schemas';
import { unavailability } from '@almirah/core/wardrobe/pieces';

import { PictureTile } from '../../components';
import { space } from '../../theme';
import { AwayBadge } from '../garments';

import { Collage } from './Collage';
import { usePieces } from './usePieces';

interface Props {
  outfit: Outfit;
  width: number;
  /** Without this, the tile opens its outfit. */
  onChoose?: (outfit: Outfit) => void;
}

export const OutfitTile = memo(function OutfitTile({
  outfit,
  width,
  onChoose,
}: Props): ReactElement {
  const navigation = useNavigation();
  const away = usePieces(outfit.itemIds).find(unavailability);
  const { id, name, itemIds, layout } = outfit;
  return (
    <PictureTile
      label={away ? `${name}, a piece is unavailable` : name}
      caption={name}
      width={width}
      onPress={() =>
        onChoose
          ? onChoose(outfit)
          : navigation.navigate('OutfitDetail', { id })
      }
    >
      <Collage itemIds={itemIds} layout={layout} width={width - space.sm} />
      {away && (
        <View style={styles.badge}>
          <AwayBadge piece={away} />
        </View>
      )}
    </PictureTile>
  );
});

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: 6, right: 6, bottom: 6 },
});
