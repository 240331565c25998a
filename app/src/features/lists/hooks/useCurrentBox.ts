import { z } from 'zod';

import { boxLabelsOf, nextBoxLabel } from '@almirah/core/belongings/lists';
import type { ItemList } from '@almirah/core/schemas';

import { localValue, useLocalValue } from '../../../hooks';

// Kept on the phone: two people packing at once each fill their own box.
const currentBoxes = localValue(
  'lists.currentBoxes',
  z.record(z.string(), z.string().nullable()),
  {},
);

/** The box that added items go into, until another is chosen. */
export function useCurrentBox(
  list: ItemList,
): [string | null, (label: string | null) => Promise<void>] {
  const [boxes, setBoxes] = useLocalValue(currentBoxes);
  const {
    [list.id]: box = boxLabelsOf(list).at(-1) ?? nextBoxLabel(null, []),
  } = boxes;
  return [
    list.type === 'moving' ? box : null,
    label => setBoxes(all => ({ ...all, [list.id]: label })),
  ];
}
