import { useCallback, useMemo } from 'react';

import { BLANK_CLOTHING, type Garment, isGarment } from '@almirah/core/schemas';

import { useRowsById } from '../../hooks';

/** A piece that has since left the clothing category stays, without a type. */
export function usePiecesOf(): (itemIds: readonly string[]) => Garment[] {
  const items = useRowsById('items');
  return useCallback(
    itemIds =>
      itemIds
        .flatMap(itemId => items[itemId] ?? [])
        .map(item =>
          isGarment(item) ? item : { ...item, clothing: BLANK_CLOTHING },
        ),
    [items],
  );
}

export function usePieces(itemIds: readonly string[]): Garment[] {
  const piecesOf = usePiecesOf();
  return useMemo(() => piecesOf(itemIds), [piecesOf, itemIds]);
}
