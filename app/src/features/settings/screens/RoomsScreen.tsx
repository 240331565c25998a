import { type ReactElement, useState } from 'react';

import { plural, sortByName } from '@almirah/core/basics/text';
import type { Room } from '@almirah/core/schemas';

import {
  BarButton,
  Card,
  EmptyState,
  PushedScreen,
  Row,
} from '../../../components';
import { useRows } from '../../../hooks';
import { RoomSheet } from '../components/RoomSheet';
import { useItemCounts } from '../hooks/useItemCounts';

export function RoomsScreen(): ReactElement {
  const rooms = sortByName(useRows('rooms'));
  const countOf = useItemCounts('roomId');
  const [editing, setEditing] = useState<{ room?: Room } | null>(null);
  const add = (): void => setEditing({});

  return (
    <PushedScreen
      title="Rooms"
      actions={<BarButton icon="plus" label="Add room" onPress={add} />}
    >
      <Card>
        {rooms.map(room => (
          <Row
            key={room.id}
            title={room.name}
            value={countOf(room.id) ? plural(countOf(room.id), 'item') : null}
            onPress={() => setEditing({ room })}
          />
        ))}
        {rooms.length === 0 && (
          <EmptyState
            icon="floor-plan"
            title="No rooms"
            message="Rooms say where each thing is kept."
            action={{ label: 'Add a room', onPress: add }}
          />
        )}
      </Card>
      {editing && (
        <RoomSheet
          room={editing.room}
          itemCount={editing.room ? countOf(editing.room.id) : 0}
          onClose={() => setEditing(null)}
        />
      )}
    </PushedScreen>
  );
}
