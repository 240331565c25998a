import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { isIdleIn, valueIn } from '@almirah/core/belongings/browse';
import { isOwned, type Item } from '@almirah/core/schemas';

import { Icon, Row, Text } from '../../components';
import { useHome, useMoney } from '../../hooks';
import { ItemPicture } from '../pictures';

import { statusWords } from './options';
import { QuantityMark } from './QuantityMark';

type RowProps = Partial<ComponentProps<typeof Row>>;

interface Props extends Omit<RowProps, 'selected' | 'checked' | 'subtitle'> {
  item: Item;
  /** Replaces the room and status under the name. */
  caption?: ReactNode;
  /** Follows the room, such as the box or the last use. */
  detail?: string | null;
  /** Makes the row a checkbox. */
  selected?: boolean;
}

const PICTURE_SIDE = 48;

/**
 * Opens the item unless given `onPress`. `trailing` or `value` takes the place
 * of the current value.
 */
export function ItemRow({
  item,
  caption,
  detail,
  selected,
  ...row
}: Props): ReactElement {
  const navigation = useNavigation();
  const home = useHome();
  const money = useMoney(item.currency);
  const amountMinor = isOwned(item) ? valueIn(home, item) : item.soldPriceMinor;
  const room = home.rooms[item.roomId ?? '']?.name;
  const place =
    [room, item.place].filter(Boolean).join(' · ') ||
    home.categories[item.categoryId]?.name;
  const idle = isIdleIn(home, item);
  const state = item.status === 'active' ? idle && 'Idle' : statusWords(item);

  return (
    <Row
      title={item.name}
      titleIcon={
        (item.quantity > 1 || item.sentimental) && (
          <>
            <QuantityMark quantity={item.quantity} />
            {item.sentimental && (
              <Icon
                name="heart"
                size={15}
                tone="destructive"
                label="Sentimental"
              />
            )}
          </>
        )
      }
      subtitle={
        caption ?? (
          <>
            {[place, detail].filter(Boolean).join(' · ')}
            {state && ' · '}
            {state && (
              <Text tone={idle ? 'warning' : 'accent'} weight="medium">
                {state}
              </Text>
            )}
          </>
        )
      }
      leading={<ItemPicture item={item} side={PICTURE_SIDE} />}
      value={
        amountMinor === null || row.trailing
          ? null
          : money(amountMinor, 'exact')
      }
      valueTone={isOwned(item) ? 'text' : 'secondary'}
      checked={selected}
      onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
      {...row}
    />
  );
}
