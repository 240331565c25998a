import { useMemo } from 'react';
import { countBy } from 'es-toolkit/array';

import { useRows } from '../../../hooks';

/** How many items each room or category holds, past belongings included. */
export function useItemCounts(
  field: 'roomId' | 'categoryId',
): (id: string) => number {
  const items = useRows('items');
  return useMemo(() => {
    const counts = countBy(items, item => item[field] ?? '');
    return id => counts[id] ?? 0;
  }, [field, items]);
}
