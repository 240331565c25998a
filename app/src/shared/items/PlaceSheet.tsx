import { type ReactElement, useMemo, useState } from 'react';
import { partition } from 'es-toolkit/array';

import { fold, plural } from '@almirah/core/basics/text';
import {
  type Place,
  placesInUse,
  type Whereabouts,
} from '@almirah/core/belongings/places';
import { itemSchema } from '@almirah/core/schemas';

import { ActionRow, Card, Row, Sheet, TextField } from '../../components';
import { useRows, useRowsById } from '../../hooks';

interface Props {
  /** The room whose places come first. */
  roomId: string | null;
  /** A place in use comes with its room, if it has one. */
  onPick: (to: Whereabouts) => unknown;
  onClose: () => void;
}

const MAX_LENGTH = itemSchema.shape.place.unwrap().maxLength ?? undefined;
/** Typing finds the others. */
const MOST_OFFERED = 12;

export function PlaceSheet({ roomId, onPick, onClose }: Props): ReactElement {
  const items = useRows('items');
  const rooms = useRowsById('rooms');
  const places = useMemo(() => placesInUse(items), [items]);
  const [typed, setTyped] = useState('');
  const sought = fold(typed.trim());
  const [here, elsewhere] = partition(
    places.filter(({ place }) => fold(place).includes(sought)),
    known => known.roomId === roomId,
  );

  function pick(to: Whereabouts): void {
    onPick(to);
    onClose();
  }

  function pickTyped(): void {
    const known = places.find(({ place }) => fold(place) === sought);
    if (sought) pick({ place: known?.place ?? typed.trim() });
  }

  const roomName = (id: string | null): string =>
    rooms[id ?? '']?.name ?? 'No room';
  const offer = (label: string, offered: Place[]): ReactElement | false =>
    offered.length > 0 && (
      <Card label={label}>
        {offered.slice(0, MOST_OFFERED).map(({ count, ...known }) => (
          <Row
            key={`${known.roomId} ${known.place}`}
            icon="map-marker-outline"
            hue="amber"
            title={known.place}
            subtitle={
              known.roomId !== roomId ? roomName(known.roomId) : undefined
            }
            value={plural(count, 'item')}
            chevron={false}
            onPress={() => pick(known.roomId ? known : { place: known.place })}
          />
        ))}
      </Card>
    );

  return (
    <Sheet
      visible
      title="Place"
      onClose={onClose}
      confirm={{ label: 'Done', disabled: !sought, onPress: pickTyped }}
    >
      <Card>
        <TextField
          stacked
          label="Where in the room"
          placeholder="Top shelf, blue box…"
          autoFocus={places.length === 0}
          maxLength={MAX_LENGTH}
          enterKeyHint="done"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={pickTyped}
        />
      </Card>
      {offer(roomName(roomId), here)}
      {offer(roomId ? 'Other rooms' : 'In rooms', elsewhere)}
      <Card>
        <ActionRow label="No place" onPress={() => pick({ place: null })} />
      </Card>
    </Sheet>
  );
}
