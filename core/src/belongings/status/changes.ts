import { pick } from 'es-toolkit/object';

import { newId, type Undoable, update } from '../../records';
import type { Item } from '../../schemas';

/** A status, and what is recorded with it. */
const STATUS_FIELDS = [
  'status',
  'disposedOn',
  'soldPriceMinor',
  'lentTo',
  'lentUntil',
] as const;

export type NewStatus = Pick<Item, 'status'> &
  Partial<Pick<Item, (typeof STATUS_FIELDS)[number]>>;

export function changeStatus(
  items: readonly Item[],
  fields: NewStatus,
): Undoable {
  return {
    changes: items.map(({ id }) => update('items', id, fields)),
    undo: items.map(item =>
      update('items', item.id, pick(item, STATUS_FIELDS)),
    ),
  };
}

/** Sells or gives away so many of an item's things, with their share of its amounts. */
export function partWith(
  item: Item,
  quantity: number,
  fields: NewStatus,
): Undoable {
  if (quantity >= item.quantity) return changeStatus([item], fields);
  const some = { id: newId(), quantity };
  return {
    changes: [
      update('items', item.id, fields, { some, amountsIn: item.currency }),
    ],
    undo: [update('items', item.id, {}, { takesBack: some.id })],
  };
}
