import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { traitsOf } from '@almirah/core/catalogue';
import { isGarment, type Item, type PictureSize } from '@almirah/core/schemas';

import { Icon, type IconName } from '../../components';
import { useRow } from '../../hooks';
import { HUES, makeStyles, radius } from '../../theme';

import { GarmentDrawing } from './GarmentDrawing';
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

/** Up to this many points, a thumbnail looks sharp. */
const LARGEST_THUMB = 56;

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
  const bleeds = bare || (pictureKey && !cutoutKey);
  const likeness = <Likeness item={item} iconSize={side ? side / 2 : 40} />;
  return (
    <View
      style={[
        !bare && styles.tile,
        { width: side ?? '100%', height: side ?? '100%' },
      ]}
    >
      <View style={bleeds ? StyleSheet.absoluteFill : styles.inset}>
        {pictureKey ? (
          <StoredPicture
            pictureKey={pictureKey}
            size={size}
            lifted={Boolean(cutoutKey)}
            fallback={likeness}
            style={cutoutKey ? undefined : styles.photo}
          />
        ) : (
          likeness
        )}
      </View>
    </View>
  );
});

function Likeness({
  item,
  iconSize,
}: {
  item: Item;
  iconSize: number;
}): ReactElement {
  const styles = useStyles();
  const category = useRow('categories', item.categoryId);
  const garment = isGarment(item) ? traitsOf(item) : null;
  if (garment) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <Lifted>
          <GarmentDrawing {...garment} />
        </Lifted>
      </View>
    );
  }
  return (
    <View style={styles.centre}>
      <Icon
        name={(category?.icon ?? 'shape') as IconName}
        size={iconSize}
        colour={HUES[category?.colour ?? 'grey']}
      />
    </View>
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
  photo: { flex: 1, borderRadius: radius.sm, overflow: 'hidden' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
