import { useMemo } from 'react';

import type { Sticker } from '@almirah/core/schemas';

import { useRows } from '../../../hooks';

/** One item's stickers, or all of them, newest first. */
export function useStickers(itemId?: string): Sticker[] {
  const stickers = useRows('stickers');
  return useMemo(
    () =>
      stickers
        .filter(sticker => !itemId || sticker.itemId === itemId)
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [stickers, itemId],
  );
}
