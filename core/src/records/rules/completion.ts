import { differenceBy } from 'es-toolkit/array';

import type { Day } from '../../basics/dates';
import {
  type Category,
  type EntryFields,
  type FrozenItem,
  type Item,
  type ItemList,
  type ListEntry,
  listEntrySchema,
  type ListType,
  type Room,
  type ValueMark,
  withDefaults,
} from '../../schemas';
import { Contest } from '../clocks';
import { replacementCost } from '../estimate';
import { clocksOf, saveRow, type Step } from '../step';
import { currentValue, isEstimate } from '../value';

import { followLoan, loanFields } from './loans';

/** A list keeps, beyond its item's life, only the photos that it prints. */
const PHOTOS_PRINTED: Record<ListType, number> = {
  moving: 0,
  donation: 1,
  report: 1,
  trip: 0,
};

interface Surroundings {
  category?: Category;
  room?: Pick<Room, 'name'>;
  marks: readonly ValueMark[];
}

/** An item as a list shows it on a day, and keeps it once completed. */
export function freezeItem(
  item: Item,
  { category, room, marks }: Surroundings,
  type: ListType,
  on: Day,
): FrozenItem {
  const value = currentValue(item, marks, on);
  return {
    category: category?.name ?? '',
    categoryKind: category?.kind ?? null,
    room: room?.name ?? null,
    name: item.name,
    brand: item.brand,
    model: item.model,
    serial: item.serial,
    condition: item.condition,
    status: item.status,
    lentTo: item.lentTo,
    lentUntil: item.lentUntil,
    quantity: item.quantity,
    place: item.place,
    photoKeys: item.photoKeys.slice(0, PHOTOS_PRINTED[type]),
    papers: type === 'report' ? item.papers : [],
    purchaseDate: item.purchaseDate,
    purchasePriceMinor: item.purchasePriceMinor,
    currency: item.currency,
    valueMinor: value.amountMinor,
    valueIsEstimate: isEstimate(value.source),
    replacementCostMinor: replacementCost(
      item,
      category,
      value.amountMinor,
      on,
    ),
    replacementIsEstimate:
      item.replacementCostMinor === null || !!item.replacementConfidence,
  };
}

function freezeNow(
  { draft, today }: Step,
  itemId: string,
  type: ListType,
): FrozenItem | null {
  const item = draft.get('items', itemId);
  if (!item) return null;
  const category = draft.get('categories', item.categoryId);
  const room = item.roomId ? draft.get('rooms', item.roomId) : undefined;
  const marks = draft.estimates(itemId);
  return freezeItem(item, { category, room, marks }, type, today);
}

function donate(step: Step, itemId: string, on: Day): void {
  const item = step.draft.get('items', itemId);
  if (!item) return;
  const contest = new Contest(clocksOf(step, 'items', item), step.at);
  // It may have been sold on another phone since it was listed.
  if (item.status === 'sold' || !contest.wins('status')) return;
  const { purchaseDate } = item;
  const donated: Item = {
    ...item,
    ...loanFields({ status: 'donated' }),
    status: 'donated',
    statusBeforeArchive: null,
    disposedOn: purchaseDate && purchaseDate > on ? purchaseDate : on,
  };
  saveRow(step, 'items', donated, contest.clocks);
  followLoan(step, donated, item);
}

/** The entries that a phone froze and sent, as it completed this list. */
function sentFrozen({ changes }: Step, list: ItemList): EntryFields[] {
  return changes.flatMap(change =>
    change.op === 'update' &&
    change.entity === 'lists' &&
    change.id === list.id &&
    change.fields.completedAt
      ? (change.entries?.put?.filter(entry => entry.frozen) ?? [])
      : [],
  );
}

/**
 * A phone completes what it showed, so not what another was adding meanwhile.
 * The API sees the whole list, and that it is complete when it adds to it.
 */
function entriesCompleted(
  step: Step,
  list: ItemList,
  before?: ItemList,
): EntryFields[] {
  const sent = sentFrozen(step, list);
  if (sent.length > 0) return sent;
  if (!before?.completedAt) return list.entries;
  return step.mode === 'direct'
    ? differenceBy(list.entries, before.entries, entry => entry.itemId)
    : [];
}

/** A completed list's entries after an edit, which donates those that it completes. */
export function completedEntries(
  step: Step,
  list: ItemList,
  before?: ItemList,
): ListEntry[] {
  // A recovered list brings its frozen entries, and its items their status.
  if (step.mode === 'recovered' && list.entries.some(entry => entry.frozen))
    return list.entries;

  const entries = new Map(list.entries.map(entry => [entry.itemId, entry]));
  /** Puts it back if another phone, whose list was still open, took it off. */
  function keep(entry: EntryFields, frozen: FrozenItem | null): void {
    const held =
      entries.get(entry.itemId) ?? withDefaults(listEntrySchema, entry);
    if (frozen) entries.set(entry.itemId, { ...held, frozen });
  }

  const finished = before?.entries.filter(entry => entry.frozen) ?? [];
  if (step.mode !== 'direct')
    for (const entry of finished) keep(entry, entry.frozen);

  const completed = entriesCompleted(step, list, before);
  for (const entry of differenceBy(completed, finished, one => one.itemId)) {
    const { itemId } = entry;
    keep(
      entry,
      entries.get(itemId)?.frozen ?? freezeNow(step, itemId, list.type),
    );
    if (list.type === 'donation') donate(step, itemId, list.date ?? step.today);
  }
  return [...entries.values()];
}
