import { useCallback } from 'react';

import type { Item } from '@almirah/core/schemas';

import { useAccount } from '../../hooks';

/** Finds or fetches the pictures of items that are about to show, so that their first frame has them. */
export function usePicturesAhead(): (items: readonly Item[]) => void {
  const { pictures } = useAccount();
  return useCallback(
    items => {
      for (const { clothing, photoKeys } of items) {
        const key = clothing?.cutoutKey ?? photoKeys[0];
        // A picture that fails here is asked for again when it shows.
        if (key) pictures.pathOf(key, 'tile').catch(() => null);
      }
    },
    [pictures],
  );
}
