import { useMemo } from 'react';

import {
  type Contents,
  contentsOf,
  type ListSource,
} from '@almirah/core/belongings/lists';

import {
  useHome,
  useMarksOf,
  useRow,
  useRows,
  useRowsById,
} from '../../../hooks';

function useListSource(): ListSource {
  const { categories, rooms, today } = useHome();
  const items = useRowsById('items');
  const marksOf = useMarksOf();
  return useMemo(
    () => ({ items, categories, rooms, today, marksOf }),
    [items, categories, rooms, today, marksOf],
  );
}

export function useList(id: string): Contents | undefined {
  const list = useRow('lists', id);
  const source = useListSource();
  return useMemo(() => list && contentsOf(list, source), [list, source]);
}

/** The newest first. */
export function useLists(): Contents[] {
  const lists = useRows('lists');
  const source = useListSource();
  return useMemo(
    () =>
      [...lists]
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
        .map(list => contentsOf(list, source)),
    [lists, source],
  );
}
