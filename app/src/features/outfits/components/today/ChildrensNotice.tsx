import { type ReactElement, useMemo, useState } from 'react';
import { z } from 'zod';

import { plural } from '@almirah/core/basics/text';
import { update } from '@almirah/core/records';
import type { Garment } from '@almirah/core/schemas';
import { idsOf } from '@almirah/core/wardrobe/pieces';
import { leftOutAsChildrens } from '@almirah/core/wardrobe/stylist';

import { Banner, Sheet, Text, TileGrid } from '../../../../components';
import { localValue, useLocalValue, useSave } from '../../../../hooks';
import { useGarments, usePieces } from '../../../../shared/looks';
import { TickTile } from '../TickTile';

const REVIEWED = localValue(
  'outfits.reviewedChildrens',
  z.array(z.string()),
  [],
);

function WhoseSheet({
  itemIds,
  onClose,
}: {
  itemIds: string[];
  onClose: () => void;
}): ReactElement {
  const save = useSave();

  function tile(garment: Garment, width: number): ReactElement {
    const checked = garment.clothing.department !== 'children';
    const department = checked ? 'children' : 'anyone';
    return (
      <TickTile
        {...{ garment, width, checked }}
        onPress={() =>
          save([update('items', garment.id, { clothing: { department } })])
        }
      />
    );
  }

  return (
    <Sheet
      visible
      scroll={false}
      title="Are any of these yours?"
      closeLabel="Done"
      onClose={onClose}
      header={
        <Text variant="footnote" tone="secondary" align="center">
          These look like children’s clothes. Tick any that you wear.
        </Text>
      }
    >
      <TileGrid
        data={usePieces(itemIds)}
        narrowest={100}
        keyOf={({ id }) => id}
        renderTile={tile}
      />
    </Sheet>
  );
}

/** A photo may pass for a child's piece, so each one is shown to the owner once. */
export function ChildrensNotice(): ReactElement | null {
  const garments = useGarments();
  const leftOut = useMemo(
    () => idsOf(leftOutAsChildrens(garments)),
    [garments],
  );
  const [reviewed, setReviewed] = useLocalValue(REVIEWED);
  const [asked, ask] = useState<string[] | null>(null);
  const fresh = leftOut.filter(id => !reviewed.includes(id));

  function close(): void {
    ask(null);
    void setReviewed(leftOut);
  }

  if (asked) return <WhoseSheet itemIds={asked} onClose={close} />;
  if (fresh.length === 0) return null;
  return (
    <Banner
      message={`${plural(fresh.length, 'piece')} left out as children’s`}
      action={{ label: 'Check', onPress: () => ask(fresh) }}
    />
  );
}
