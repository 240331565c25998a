import { type ReactElement, useState } from 'react';

import { SelectRow } from '../../../../components';
import { PlaceSheet } from '../../../../shared/items';
import type { ItemForm } from '../../form/useItemForm';

/** Out of sight until there is a room for the place to be in. */
export function PlaceField({ form }: { form: ItemForm }): ReactElement | null {
  const [picking, setPicking] = useState(false);
  const { roomId, place } = form.values;
  if (!roomId && !place) return null;
  return (
    <>
      <SelectRow
        label="Place"
        chosen={place || undefined}
        placeholder="Optional"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PlaceSheet
          roomId={roomId}
          onPick={to => {
            form.set('place', to.place ?? '');
            if (to.roomId) form.set('roomId', to.roomId);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
