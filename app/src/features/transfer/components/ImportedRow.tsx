import { View } from 'react-native';
import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import { formatMoney } from '@almirah/core/basics/money';
import { listWords } from '@almirah/core/basics/text';
import { describeGarment } from '@almirah/core/catalogue';
import type { ImportedItem } from '@almirah/core/schemas';

import { type IconName, IconTile, Row } from '../../../components';
import { useRows } from '../../../hooks';
import { useServices } from '../../../services';
import { QuantityMark } from '../../../shared/items';
import { GarmentDrawing } from '../../../shared/pictures';
import { makeStyles, radius, space } from '../../../theme';

const SIDE = 44;

function summaryOf({
  name,
  changed,
  clothing,
  category,
  room,
  place,
  purchaseDate,
}: ImportedItem): string {
  if (changed) return `Changes ${listWords(changed, 'and').toLowerCase()}`;
  const garment =
    clothing?.type && describeGarment({ ...clothing, type: clothing.type });
  return [
    garment && garment !== name ? garment : category,
    room,
    place,
    purchaseDate && formatDay(purchaseDate),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  item: ImportedItem;
  onPress(): void;
}

export function ImportedRow({ item, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { locale } = useServices().device;
  const { name, clothing, purchasePriceMinor: price, currency } = item;
  const category = useRows('categories').find(
    one => one.name === item.category,
  );

  return (
    <Row
      title={name}
      titleIcon={<QuantityMark quantity={item.quantity ?? 1} />}
      onPress={onPress}
      chevron={false}
      subtitle={summaryOf(item)}
      leading={
        clothing?.type ? (
          <View style={styles.tile}>
            <GarmentDrawing
              type={clothing.type}
              colour={clothing.colour}
              pattern={clothing.pattern}
              side={SIDE - space.sm}
            />
          </View>
        ) : (
          <IconTile
            icon={
              (category?.icon ?? (clothing ? 'hanger' : 'shape')) as IconName
            }
            hue={category?.colour ?? 'grey'}
            size={SIDE}
          />
        )
      }
      value={
        price != null && currency
          ? formatMoney(price, currency, locale, 'trim')
          : null
      }
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  tile: {
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colours.canvas,
  },
}));
