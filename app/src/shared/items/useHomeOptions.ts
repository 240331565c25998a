import { useMemo } from 'react';

import { sortByName } from '@almirah/core/basics/text';

import type { IconName, Option } from '../../components';
import { useRows } from '../../hooks';

/** The owner's categories and rooms, as a picker lists them. */
export function useHomeOptions(): { categories: Option[]; rooms: Option[] } {
  const categories = useRows('categories');
  const rooms = useRows('rooms');
  return useMemo(
    () => ({
      categories: sortByName(categories).map(({ id, name, icon, colour }) => ({
        value: id,
        label: name,
        icon: icon as IconName,
        hue: colour,
      })),
      rooms: sortByName(rooms).map(({ id, name }) => ({
        value: id,
        label: name,
      })),
    }),
    [categories, rooms],
  );
}
