import { useCallback, useMemo, useState } from 'react';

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

  shown: readonly Garment[];
  refine(change: Partial<ClosetQuery>): void;
  clear(): void;
}

export function useClosetQuery(): ClosetBrowsing {
  const closet = useCloset();
  const { currency } = useUser();
  const [query, setQuery] = useState<ClosetQuery>({ sort: 'newest' });

  const searching = query.text !== undefined;
  const search = useMemo(
    () => (searching ? createSearch(closet) : null),
    [closet, searching],
  );

  const shown = useMemo(() => {
    const found = search?.(query.text ?? '').filter(isGarment) ?? closet;
    return sortCloset(filterCloset(found, query), query.sort, currency);
  }, [closet, search, query, currency]);

  return {
    closet,
    query,
    shown,
    refine: useCallback(
      change => setQuery(current => ({ ...current, ...change })),
      [],
    ),
    clear: useCallback(() => setQuery(({ sort }) => ({ sort })), []),
  };
}
