import type {
  Entity,
  EntryFields,
  Fields,
  Item,
  ItemList,
  ListEntry,
  Row,
  Update,
} from '../schemas';

import { shownIn } from './amounts';

/** Whether two JSON values are equal, whatever the order of their keys. */
function same(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) {
    return a === b;
  }
  const sizesMatch = Object.keys(a).length === Object.keys(b).length;
  return sizesMatch && isEmpty(changedKeys(a, b));
}

function isEmpty(object: object): boolean {
  return Object.keys(object).length === 0;
}

function changedKeys<T extends object>(before: object, after: T): T {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) =>
        value !== undefined && !same(value, before[key as keyof object]),
    ),
  ) as T;
}

function photoChanges(
  before: string[],
  after: string[],
): Pick<Update<Entity>, 'photos'> {
  if (same(before, after)) return {};
  const add = after.filter(key => !before.includes(key));
  const remove = before.filter(key => !after.includes(key));
  const kept = before.filter(key => after.includes(key));
  const reordered = !same([...kept, ...add], after);
  return { photos: { add, remove, ...(reordered && { order: after }) } };
}

function entryChanges(
  before: ListEntry[],
  after: EntryFields[],
): Pick<Update<Entity>, 'entries'> {
  const left = new Map(before.map(entry => [entry.itemId, entry]));
  const put = after.flatMap(entry => {
    const changed = changedKeys(left.get(entry.itemId) ?? {}, entry);
    left.delete(entry.itemId);
    return isEmpty(changed) ? [] : { ...changed, itemId: entry.itemId };
  });
  const remove = [...left.keys()];
  return put.length + remove.length > 0 ? { entries: { put, remove } } : {};
}

/** Turns whole lists of photos or entries into single additions and removals. */
export function withSingleChanges<E extends Entity>(
  row: Row<E>,
  change: Update<E>,
): Update<E> {
  const { photoKeys, entries, ...fields } = change.fields as Fields<'items'> &
    Fields<'lists'>;
  return {
    ...change,
    fields: fields as Fields<E>,
    ...(photoKeys && photoChanges((row as Item).photoKeys, photoKeys)),
    ...(entries && entryChanges((row as ItemList).entries, entries)),
  };
}

function diffItem(
  item: Item,
  wanted: Fields<'items'>,
): Pick<Update<'items'>, 'fields' | 'amountsIn'> {
  const amountsIn = wanted.currency ?? item.currency;
  const fields = changedKeys(shownIn(item, item.currency, amountsIn), wanted);

  if (fields.clothing && item.clothing) {
    fields.clothing = changedKeys(item.clothing, fields.clothing);
    if (isEmpty(fields.clothing)) delete fields.clothing;
  }
  // A value travels with its confidence, which tells an estimate from typing.
  if (fields.estValueMinor != null && wanted.estConfidence) {
    fields.estConfidence = wanted.estConfidence;
  }
  return { fields, amountsIn };
}

/**
 * The smallest update that gives `row` the `wanted` fields, or null if it has
 * them. Pass the row as it was when editing began, so that what another phone
 * changed meanwhile is left alone.
 */
export function diff<E extends Entity>(
  entity: E,
  row: Row<E>,
  wanted: Fields<E>,
): Update<E> | null {
  const changed =
    entity === 'items'
      ? diffItem(row as Item, wanted)
      : { fields: changedKeys(row, wanted) };
  const change = withSingleChanges(row, {
    op: 'update',
    entity,
    id: row.id,
    ...(changed as Pick<Update<E>, 'fields'>),
  });
  const unchanged = isEmpty(change.fields) && !change.photos && !change.entries;
  return unchanged ? null : change;
}
