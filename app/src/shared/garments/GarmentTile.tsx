import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { plural } from '@almirah/core/basics/text';
import type { Garment } from '@almirah/core/schemas';
import { type ClosetSort, costPerWear } from '@almirah/core/wardrobe/closet';

import { Badge, CheckMark, Touchable } from '../../components';
import { type Money, useMoney } from '../../hooks';
import { makeStyles, radius } from '../../theme';
import { ItemPicture } from '../pictures';

import { AwayBadge, awayLabel } from './AwayBadge';

interface Props {
  garment: Garment;
  sort: ClosetSort;
  /** Undefined unless pieces are being selected. */
  checked?: boolean;
  onPress: (id: string) => void;
  onLongPress: (id: string) => void;
}

/** The figure that the grid is sorted by. */
function figureOf(
  garment: Garment,
  sort: ClosetSort,
  money: Money,
): string | null {
  if (sort === 'newest') return null;
  if (sort === 'leastWorn') return plural(garment.useCount, 'wear');
  const cost = costPerWear(garment);
  return cost === null ? 'No price' : money(cost);
}

export const GarmentTile = memo(function GarmentTile({
  garment,
  sort,
  checked,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const figure = figureOf(garment, sort, useMoney(garment.currency));
  const away = awayLabel(garment);

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      label={[garment.name, away, figure].filter(Boolean).join(', ')}
      selected={checked}
      onPress={() => onPress(garment.id)}
      onLongPress={() => onLongPress(garment.id)}
      style={styles.tile}
    >
      <View style={[StyleSheet.absoluteFill, away !== null && styles.away]}>
        <ItemPicture item={garment} />
      </View>
      {(away ?? figure) && (
        <View style={styles.badges}>
          <AwayBadge piece={garment} />
          {figure && <Badge tone="overlay" label={figure} />}
        </View>
      )}
      {checked !== undefined && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.selectable,
            checked && styles.checked,
          ]}
        >
          <CheckMark checked={checked} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  tile: {
    flex: 1,
    aspectRatio: 5 / 6,
    borderRadius: radius.sm,
    backgroundColor: colours.canvas,
  },
  away: { opacity: 0.45 },
  badges: { position: 'absolute', left: 3, right: 0, bottom: 4, gap: 2 },
  selectable: {
    alignItems: 'flex-end',
    padding: 4,
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: 'transparent',
  },
  checked: { borderColor: colours.accent },
}));
