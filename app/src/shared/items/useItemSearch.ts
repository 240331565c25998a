import { useEffect, useMemo } from 'react';

import { createSearch, type Search } from '@almirah/core/belongings/search';
import type { Item } from '@almirah/core/schemas';

import { useRows, useRowsById, whenIdle } from '../../hooks';

import { boxName, useBoxes } from './useBoxes';

/** A word that is found nowhere, so that spelling correction is readied too. */
const WARM_UP_QUERY = 'qqqq';

/** Searches every item, by its category, room and moving box too. */
export function useItemSearch(): Search {
  const items = useRows('items');
  const categories = useRowsById('categories');
  const rooms = useRowsById('rooms');
  const boxes = useBoxes();

  const search = useMemo((): Search => {
    const whereabouts = (item: Item): string => {
      const box = boxes.get(item.id);
      const category = categories[item.categoryId]?.name ?? '';
      const room = rooms[item.roomId ?? '']?.name ?? '';
      return `${category} ${room} ${box ? boxName(box) : ''}`;
    };
    let built: Search | undefined;
    return query =>
      (built ??= createSearch(items, whereabouts, categories))(query);
  }, [items, categories, rooms, boxes]);

  useEffect(() => whenIdle([() => search(WARM_UP_QUERY)]), [search]);

  return search;
}
