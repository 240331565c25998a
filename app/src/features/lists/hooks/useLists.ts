import { useMemo } from 'react';

import {
  type Contents,
  contentsOf,
  type ListSource,
} from '@almirah/core/belongings/lists';

import {
  useHome,
  useRow,
  useRows,
  useRowsById,
  useValueMarks,
} from '../../../hooks';

function useListSource(): ListSource {
  const { categories, rooms, today } = useHome();
  const items = useRowsById('items');
  const marks = useValueMarks();
  return useMemo(
    () => ({ items, categories, rooms, today, marksOf: id => marks[id] ?? [] }),
    [items, categories, rooms, today, marks],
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
