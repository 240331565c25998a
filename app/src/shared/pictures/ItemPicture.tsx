import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { traitsOf } from '@almirah/core/catalogue';
import {
  type Garment,
  isGarment,
  type Item,
  type PictureSize,
} from '@almirah/core/schemas';

import { Icon, type IconName } from '../../components';
import { useRow } from '../../hooks';
import { HUES, makeStyles, radius } from '../../theme';

import { GarmentDrawing, LARGEST_THUMB } from './GarmentDrawing';
import { Lifted } from './Lifted';
import { StoredPicture } from './StoredPicture';

interface Props {
  item: Item;
  /** Makes it a square. Without a side it fills its parent. */
  side?: number;
  size?: PictureSize;
  /** Leaves out the tile and its margin, as in a collage. */
  bare?: boolean;
}

/** The best there is: a cut-out, a photo, a drawing or the category's icon. */
export const ItemPicture = memo(function ItemPicture({
  item,
  side,
  size = side && side <= LARGEST_THUMB ? 'thumb' : 'tile',
  bare,
}: Props): ReactElement {
  const styles = useStyles();
  const cutoutKey = item.clothing?.cutoutKey;
  const pictureKey = cutoutKey ?? item.photoKeys[0];
  const room = bare ? StyleSheet.absoluteFill : styles.inset;
  const likeness = isGarment(item) ? (
    <Lifted style={pictureKey ? StyleSheet.absoluteFill : room}>
      <Drawing garment={item} small={size === 'thumb'} />
    </Lifted>
  ) : (
    <CategoryIcon id={item.categoryId} size={side ? side / 2 : 40} />
  );

  return (
    <View
      style={[
        styles.frame,
        !bare && styles.tile,
        side ? { width: side, height: side } : styles.filling,
      ]}
    >
      {pictureKey ? (
        <StoredPicture
          pictureKey={pictureKey}
          size={size}
          lifted={Boolean(cutoutKey)}
          fallback={likeness}
          style={cutoutKey ? room : [StyleSheet.absoluteFill, styles.photo]}
        />
      ) : (
        likeness
      )}
    </View>
  );
});

function Drawing({
  garment,
  small,
}: {
  garment: Garment;
  small: boolean;
}): ReactElement {
  return <GarmentDrawing {...traitsOf(garment)} small={small} />;
}

function CategoryIcon({
  id,
  size,
}: {
  id: string;
  size: number;
}): ReactElement {
  const category = useRow('categories', id);
  return (
    <Icon
      name={(category?.icon ?? 'shape') as IconName}
      size={size}
      colour={HUES[category?.colour ?? 'grey']}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  tile: { borderRadius: radius.sm, backgroundColor: colours.canvas },
  inset: {
    position: 'absolute',
    top: '8%',
    bottom: '8%',
    left: '8%',
    right: '8%',
  },
  photo: { borderRadius: radius.sm, overflow: 'hidden' },
  filling: { width: '100%', height: '100%' },
  frame: { alignItems: 'center', justifyContent: 'center' },
}));
