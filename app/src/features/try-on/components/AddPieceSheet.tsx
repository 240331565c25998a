import { type ReactElement, useMemo, useState } from 'react';

import { SLOT_PLURALS } from '@almirah/core/catalogue';
import { type Garment, type Slot, SLOTS } from '@almirah/core/schemas';
import { idsOf, slotOf } from '@almirah/core/wardrobe/pieces';

import { EmptyState, Sheet, TextTabs, TileGrid } from '../../../components';
import { RankedTile } from '../../../shared/garments';
import { useStylist } from '../../../shared/looks';

interface Props {
  pieces: Garment[];
  onAdd: (itemId: string) => void;
  onClose: () => void;
}

/** What a look most often lacks comes first. */
const EXTRAS: Slot[] = ['layer', 'shoes', 'accessory'];
const TABS = [...new Set([...EXTRAS, ...SLOTS])].map(slot => ({
  value: slot,
  label: SLOT_PLURALS[slot],
}));

export function AddPieceSheet({ pieces, onAdd, onClose }: Props): ReactElement {
  const stylist = useStylist();
  const [wornIds] = useState(() => idsOf(pieces));
  const [slot, setSlot] = useState(
    () =>
      EXTRAS.find(
        lacking => !pieces.some(piece => slotOf(piece) === lacking),
      ) ?? 'accessory',
  );
  const options = useMemo(
    () =>
      stylist
        .rank(slot, wornIds)
        .filter(({ itemId }) => !wornIds.includes(itemId)),
    [stylist, slot, wornIds],
  );

  function add(itemId: string): void {
    onAdd(itemId);
    onClose();
  }

  return (
    <Sheet
      visible
      scroll={false}
      title="Add a piece"
      onClose={onClose}
      header={
        <TextTabs
          label="Kind of piece"
          options={TABS}
          value={slot}
          onChange={setSlot}
        />
      }
    >
      <TileGrid
        key={slot}
        data={options}
        narrowest={96}
        keyOf={option => option.itemId}
        renderTile={(option, width) => (
          <RankedTile {...option} width={width} onPress={add} />
        )}
        empty={
          <EmptyState
            icon="hanger"
            title={`No ${SLOT_PLURALS[slot].toLowerCase()} to add`}
            message="Choose another kind, or add more clothes to your closet."
          />
        }
      />
    </Sheet>
  );
}
