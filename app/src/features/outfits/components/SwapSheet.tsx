import { type ReactElement, useMemo } from 'react';

import type { Garment } from '@almirah/core/schemas';
import {
  type Conditions,
  slotOf,
  unavailability,
  withPiece,
} from '@almirah/core/stylist';

import { EmptyState, Sheet } from '../../../components';
import { usePiecesOf } from '../hooks/usePieces';
import { useStylist } from '../hooks/useStylist';

import { RankedTile } from './RankedTile';
import { TileGrid } from './TileGrid';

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
    <Sheet visible title="Swap for" scroll={false} onClose={onClose}>
      <TileGrid
        data={options}
        narrowest={96}
        keyOf={option => option.itemId}
        renderTile={(option, width) => (
          <RankedTile {...option} width={width} onPress={swap} />
        )}
        empty={
          <EmptyState
            icon="hanger"
            title="Nothing to swap it for"
            message="No other piece of this kind is ready to wear. Add one, or check the laundry."
          />
        }
      />
    </Sheet>
  );
}
