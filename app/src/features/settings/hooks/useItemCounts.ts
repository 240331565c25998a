import { useMemo } from 'react';

import { useRows } from '../../../hooks';

/** How many items each room or category holds, past belongings included. */
export function useItemCounts(
  field: 'roomId' | 'categoryId',
): (id: string) => number {
  const items = useRows('items');
  return useMemo(() => {
    const counts = new Map<string | null, number>();
    for (const item of items)
      counts.set(item[field], (counts.get(item[field]) ?? 0) + 1);
    return id => counts.get(id) ?? 0;
  }, [field, items]);
}
