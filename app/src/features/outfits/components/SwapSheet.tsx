import { type ReactElement, useMemo } from 'react';

import type { Garment } from '@almirah/core/schemas';
import {
  slotOf,
  unavailability,
  withPiece,
} from '@almirah/core/wardrobe/pieces';
import type { Conditions } from '@almirah/core/wardrobe/stylist';

import { Sheet, Text } from '../../../components';
import { usePiecesOf, useStylist } from '../../../shared/looks';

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
  const piecesOf = usePiecesOf();
  const options = useMemo(() => {
    const staying = piecesOf(itemIds.filter(id => id !== piece.id));
    const canJoin = (option: Garment): boolean =>
      option.id !== piece.id &&
      !unavailability(option) &&
      withPiece(staying, option).length > staying.length;
    return stylist
      .rank(slotOf(piece), itemIds, conditions)
      .filter(({ itemId }) => piecesOf([itemId]).every(canJoin));
  }, [stylist, piecesOf, piece, itemIds, conditions]);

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
