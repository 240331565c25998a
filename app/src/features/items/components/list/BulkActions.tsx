import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { difference, union } from 'es-toolkit/array';

import type { Item } from '@almirah/core/schemas';

import {
  afterSheetCloses,
  type Option,
  OptionPicker,
  type Selection,
  SelectionBar,
} from '../../../../components';
import { useRowsById } from '../../../../hooks';
import {
  PlaceSheet,
  STATUS_OPTIONS,
  useHomeOptions,
  useItemActions,
} from '../../../../shared/items';
import { CategoryPicker } from '../../../intake';

interface Props {
  selection: Selection;
  shown: readonly Item[];
}

const A_PLACE: Option = {
  value: 'place',
  label: 'A shelf, box or drawer…',
  icon: 'map-marker-outline',
  hue: 'amber',
};

export function BulkActions({ selection, shown }: Props): ReactElement {
  const navigation = useNavigation();
  const byId = useRowsById('items');
  const { rooms } = useHomeOptions();
  const { moveTo, setStatus, confirmDelete } = useItemActions();
  const [picking, setPicking] = useState<
    'room' | 'place' | 'category' | 'status' | null
  >(null);
  const items = [...selection.ids].flatMap(id => byId[id] ?? []);
  const hidden = difference(items, shown);

  async function finish(work: Promise<boolean>): Promise<void> {
    if (await work) selection.stop();
  }

  function moveToRoom(roomId: string): void {
    if (roomId === A_PLACE.value) afterSheetCloses(() => setPicking('place'));
    else finish(moveTo(items, { roomId }));
  }

  function addToList(): void {
    navigation.navigate('AddToList', { itemIds: items.map(item => item.id) });
    selection.stop();
  }

  return (
    <>
      <SelectionBar
        count={items.length}
        hidden={hidden.length}
        onCancel={selection.stop}
        onSelectAll={() => selection.set(shown.map(item => item.id))}
        actions={[
          {
            label: 'Move',
            icon: 'door-open',
            onPress: () => setPicking('room'),
          },
          {
            label: 'Category',
            icon: 'shape-outline',
            onPress: () => setPicking('category'),
          },
          {
            label: 'Set status',
            icon: 'tag-outline',
            onPress: () => setPicking('status'),
          },
          { label: 'Add to list', icon: 'playlist-plus', onPress: addToList },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => finish(confirmDelete(union(hidden, items))),
          },
        ]}
      />
      <OptionPicker
        visible={picking === 'room'}
        title="Move to"
        options={[A_PLACE, ...rooms.map(room => ({ ...room, group: 'Rooms' }))]}
        selected={[]}
        clearLabel="No room"
        onClear={() => finish(moveTo(items, { roomId: null }))}
        onPick={moveToRoom}
        onClose={() => setPicking(null)}
      />
      {picking === 'place' && (
        <PlaceSheet
          roomId={items[0]?.roomId ?? null}
          onPick={to => finish(moveTo(items, to))}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'category' && (
        <CategoryPicker
          items={items}
          onFiled={selection.stop}
          onClose={() => setPicking(null)}
        />
      )}
      <OptionPicker
        visible={picking === 'status'}
        title="Set status"
        options={STATUS_OPTIONS}
        selected={[]}
        onPick={status => finish(setStatus(items, status))}
        onClose={() => setPicking(null)}
      />
    </>
  );
}
