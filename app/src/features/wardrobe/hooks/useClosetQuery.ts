import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { createSearch } from '@almirah/core/belongings/search';
import { type Garment, isGarment } from '@almirah/core/schemas';
import {
  type ClosetFilter,
  type ClosetSort,
  filterCloset,
  sortCloset,
} from '@almirah/core/wardrobe/closet';

import { useUser } from '../../../hooks';

import { useCloset } from './useCloset';

export interface ClosetQuery extends ClosetFilter {
  sort: ClosetSort;
  /** Undefined while the search field is put away. */
  text?: string;
}

export interface ClosetBrowsing {
  closet: readonly Garment[];
  query: ClosetQuery;
  /** The query that `shown` answers. It follows a moment behind. */
  settled: ClosetQuery;
  shown: readonly Garment[];
  refine(change: Partial<ClosetQuery>): void;
  clear(): void;
}

export function useClosetQuery(): ClosetBrowsing {
  const closet = useCloset();
  const { currency } = useUser();
  const [query, setQuery] = useState<ClosetQuery>({ sort: 'newest' });
  const settled = useDeferredValue(query);
  const searching = settled.text !== undefined;
  const search = useMemo(
    () => (searching ? createSearch(closet) : null),
    [closet, searching],
  );

  const shown = useMemo(() => {
    const found = search?.(settled.text ?? '').filter(isGarment) ?? closet;
    return sortCloset(filterCloset(found, settled), settled.sort, currency);
  }, [closet, search, settled, currency]);

  return {
    closet,
    query,
    settled,
    shown,
    refine: useCallback(
      change => setQuery(current => ({ ...current, ...change })),
      [],
    ),
    clear: useCallback(() => setQuery(({ sort }) => ({ sort })), []),
  };
}
