import { useCallback, useEffect, useMemo, useState } from 'react';

import { createSearch } from '@almirah/core/belongings/search';
import { type Garment, isGarment } from '@almirah/core/schemas';
import {
  type ClosetFilter,
  type ClosetSort,
  filterCloset,
  sortCloset,
} from '@almirah/core/wardrobe/closet';

import { useUser, whenIdle } from '../../../hooks';
import { usePicturesAhead } from '../../../shared/pictures';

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

/** Five shelves, which fill a tall phone. */
const FIRST_SHOWN = 15;

export function useClosetQuery(): ClosetBrowsing {
  const closet = useCloset();
  const { currency } = useUser();
  const [query, setQuery] = useState<ClosetQuery>({ sort: 'newest' });

  const fetchAhead = usePicturesAhead();
  useEffect(
    () => whenIdle([() => fetchAhead(closet.slice(0, FIRST_SHOWN))]),
    [closet, fetchAhead],
  );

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
