import { useEffect } from 'react';
import { chunk } from 'es-toolkit/array';

import { createSearch } from '@almirah/core/belongings/search';
import { kindOf } from '@almirah/core/catalogue';

import { useAccount } from '../../hooks';

/** Long enough for the first screen to finish opening. */
const DELAY_MS = 200;
/** Few enough that a tap meanwhile is not kept waiting. */
const ITEMS_AT_ONCE = 100;

/**
 * Reads every item's kind, labels and words after launch, a few at a time.
 * Each record keeps its reading, so search, drawings and looks start with it.
 */
export function useReadAhead(): void {
  const account = useAccount();
  useEffect(() => {
    const { items, categories } = account.records().tables;
    const unread = chunk(Object.values(items), ITEMS_AT_ONCE);
    let timer = setTimeout(readSome, DELAY_MS);
    function readSome(): void {
      const some = unread.pop() ?? [];
      createSearch(some);
      for (const item of some) kindOf(item, categories[item.categoryId]);
      if (unread.length > 0) timer = setTimeout(readSome, 0);
    }
    return () => clearTimeout(timer);
  }, [account]);
}
