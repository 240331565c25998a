import { type ReactElement, useMemo } from 'react';

import type { Garment } from '@almirah/core/schemas';
import type { Conditions } from '@almirah/core/wardrobe/stylist';

import { Sheet, Text } from '../../../components';
import { useStylist } from '../../../shared/looks';

import { RankedRail } from './RankedRail';

interface Props {
  piece: Garment;
  /** The look that the piece is in. */
  itemIds: readonly string[];
  conditions?: Conditions;
  onSwap: (itemId: string) => unknown;
  onClose: () => void;
}

/** Whatever could take a piece's place in a look, best match first. */
export function SwapSheet({
  piece,
  itemIds,
  conditions,
  onSwap,
  onClose,
}: Props): ReactElement {
  const stylist = useStylist();
  const options = useMemo(
    () => stylist.swaps(piece, itemIds, conditions),
    [stylist, piece, itemIds, conditions],
  );

  function swap(itemId: string): void {
    onClose();
    onSwap(itemId);
  }

  return (
    <Sheet visible title="Swap for" onClose={onClose}>
      <RankedRail
        pieces={options}
        onPress={swap}
        empty={
          <Text tone="secondary" align="center">
            No other piece of this kind is ready to wear. Add one, or check the
            laundry.
          </Text>
        }
      />
    </Sheet>
  );
}
