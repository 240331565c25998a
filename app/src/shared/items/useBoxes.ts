import { useMemo } from 'react';

import { boxesByItem } from '@almirah/core/belongings/lists';

import { useRows } from '../../hooks';

/** The moving box that each packed item is in, by item id. */
export function useBoxes(): ReadonlyMap<string, string> {
  const lists = useRows('lists');
  return useMemo(() => boxesByItem(lists), [lists]);
}

/** A label such as "3" or "Kitchen" needs the word to read as a box. */
export function boxName(label: string): string {
  return /\bbox/i.test(label) ? label : `Box ${label}`;
}
