import { useMemo } from 'react';

import { compareText } from '@almirah/core/text';

import type { IconName, Option } from '../../../components';
import { useRows } from '../../../hooks';

function byLabel(a: Option, b: Option): number {
  return compareText(a.label, b.label);
}

/** The owner's categories and rooms, as a picker lists them. */
export function useHomeOptions(): { categories: Option[]; rooms: Option[] } {
  const categories = useRows('categories');
  const rooms = useRows('rooms');
  return useMemo(
    () => ({
      categories: categories
        .map(({ id, name, icon, colour }) => ({
          value: id,
          label: name,
          icon: icon as IconName,
          hue: colour,
        }))
        .sort(byLabel),
      rooms: rooms
        .map(({ id, name }) => ({ value: id, label: name }))
        .sort(byLabel),
    }),
    [categories, rooms],
  );
}
