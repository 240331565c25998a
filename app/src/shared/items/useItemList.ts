import { useMemo, useState } from 'react';

import {
  filterItems,
  filterMatches,
  type ItemFilter,
  type ItemSort,
  type Measure,
  sortItems,
} from '@almirah/core/belongings/browse';
import type { Item } from '@almirah/core/schemas';

import { useHome, useRows } from '../../hooks';

import { useItemSearch } from './useItemSearch';

export interface ItemListState {
  items: readonly Item[];
  query: string;
  setQuery(query: string): void;
  searching: boolean;
  filter: ItemFilter;
  setFilter(filter: ItemFilter): void;
  /** Null is the best match first. */
  sort: ItemSort | null;
  setSort(sort: ItemSort | null): void;
  measure: Measure;
  /** Whether the owner has narrowed the list that was opened. */
  narrowed: boolean;
  reset(): void;
}

export function useItemList(
  opening: ItemFilter = {},
  openingSort: ItemSort = 'date',
): ItemListState {
  const all = useRows('items');
  const home = useHome();
  const search = useItemSearch();
  const [query, setQuery] = useState('');
  const [openingFilter] = useState(opening);
  const [filter, setFilter] = useState(openingFilter);
  const [browseSort, setBrowseSort] = useState<ItemSort | null>(openingSort);
  const [searchSort, setSearchSort] = useState<ItemSort | null>(null);
  const searching = query.trim() !== '';
  const sort = searching ? searchSort : browseSort;

  const items = useMemo(() => {
    const found = searching
      ? filterMatches(search(query), filter, home)
      : filterItems(all, filter, home);
    return sort ? sortItems(found, sort, home) : found;
  }, [all, filter, home, query, search, searching, sort]);

  return {
    items,
    query,
    setQuery,
    searching,
    filter,
    setFilter,
    sort,
    setSort: searching ? setSearchSort : setBrowseSort,
    measure: filter.boughtIn || sort === 'paid' ? 'paid' : 'value',
    narrowed: searching || filter !== openingFilter,
    reset() {
      setQuery('');
      setFilter(openingFilter);
    },
  };
}
