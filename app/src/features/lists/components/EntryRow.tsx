import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { listWords } from '@almirah/core/basics/text';
import {
  CONDITION_LABELS,
  STATUS_LABELS,
} from '@almirah/core/belongings/browse';
import type { Contents, Line } from '@almirah/core/belongings/lists';
import { isOwned, type ListType } from '@almirah/core/schemas';

import {
  IconButton,
  IconTile,
  Row,
  type Selection,
  SwipeRow,
  Text,
} from '../../../components';
import { useMoney } from '../../../hooks';
import { QuantityMark } from '../../../shared/items';
import {
  ItemPicture,
  Thumbnail,
  THUMBNAIL_SIDE,
} from '../../../shared/pictures';
import { useListActions } from '../hooks/useListActions';

interface Props {
  contents: Contents;
  line: Line;
  selection: Selection;
}

function captionOf(line: Line, type: ListType): ReactNode {
  const { item, missing } = line;
  if (item && !isOwned(item)) return STATUS_LABELS[item.status];
  if (missing.length > 0) {
    return <Text tone="warning">No {listWords(missing, 'or')}</Text>;
  }
  if (type === 'moving') return line.room;
  const make = [line.brand, line.model].filter(Boolean).join(' ');
  return (
    (type === 'report' && make) ||
    `${CONDITION_LABELS[line.condition]} condition`
  );
}

/** A deleted item leaves a completed list its photo. */
function EntryPicture({
  line: { item, photoKeys },
}: Pick<Props, 'line'>): ReactElement {
  if (item) return <ItemPicture item={item} side={THUMBNAIL_SIDE} />;
  return photoKeys[0] ? (
    <Thumbnail pictureKey={photoKeys[0]} />
  ) : (
    <IconTile icon="archive-outline" hue="grey" size={THUMBNAIL_SIDE} />
  );
}

export function EntryRow({ contents, line, selection }: Props): ReactElement {
  const { itemId, item, name, valueMinor, currency } = line;
  const { type, completedAt } = contents.list;
  const navigation = useNavigation();
  const money = useMoney(currency);
  const { setPacked, takeOff } = useListActions(contents);
  const open = (): void => navigation.navigate('ItemDetail', { id: itemId });
  const value = valueMinor === null ? null : money(valueMinor, 'exact');

  function behaviour(): Partial<ComponentProps<typeof Row>> {
    if (selection.active) {
      return {
        checked: selection.ids.has(itemId),
        onPress: () => selection.toggle(itemId),
      };
    }
    if (completedAt) return { onPress: item && open };
    const onLongPress = (): void => selection.start(itemId);
    if (type !== 'moving' || line.gone) return { onPress: open, onLongPress };
    return {
      checked: line.packed,
      subtitle: [line.room, value].filter(Boolean).join(' · '),
      value: null,
      onPress: () => setPacked([line], !line.packed),
      onLongPress,
      accessory: (
        <IconButton
          icon="information-outline"
          variant="quiet"
          label={`Open ${name}`}
          onPress={open}
        />
      ),
    };
  }

  const row = (
    <Row
      title={name}
      titleIcon={<QuantityMark quantity={line.quantity} />}
      subtitle={captionOf(line, type)}
      value={value}
      valueCaption={line.valueIsEstimate ? 'estimate' : null}
      leading={<EntryPicture line={line} />}
      {...behaviour()}
    />
  );
  if (completedAt || selection.active) return row;
  return (
    <SwipeRow
      resetKey={itemId}
      action={{
        label: 'Remove',
        icon: 'playlist-remove',
        onPress: () => takeOff([line]),
      }}
    >
      {row}
    </SwipeRow>
  );
}
