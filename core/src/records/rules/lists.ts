import { omit } from 'es-toolkit/object';

import type { Day } from '../../basics/dates';
import type {
  EntryFields,
  FrozenItem,
  Item,
  ItemList,
  ListEntry,
  Update,
  ValueMark,
} from '../../schemas';
import { Contest } from '../clocks';
import { clocksOf, idsInEdit, saveRow, type Step } from '../step';
import { currentValue, isEstimate } from '../value';

import type { Rules } from './types';

/** An item as a list shows it on a day, and keeps it once completed. */
export function freezeItem(
  item: Item,
  place: Pick<FrozenItem, 'category' | 'room'>,
  marks: readonly ValueMark[],
  on: Day,
): FrozenItem {
  const value = currentValue(item, marks, on);
  return {
    category: place.category,
    room: place.room,
    name: item.name,
    brand: item.brand,
    model: item.model,
    serial: item.serial,
    condition: item.condition,
    purchaseDate: item.purchaseDate,
    purchasePriceMinor: item.purchasePriceMinor,
    replacementCostMinor: item.replacementCostMinor,
    currency: item.currency,
    valueMinor: value.amountMinor,
    valueIsEstimate: isEstimate(value.source),
  };
}

function donate(step: Step, item: Item, on: Day): void {
  const contest = new Contest(clocksOf(step, 'items', item), step.at);
  // It may have been sold on another phone since it was listed.
  if (item.status === 'sold' || !contest.wins('status')) return;
  const donated: Item = {
    ...item,
    status: 'donated',
    statusBeforeArchive: null,
    disposedOn: on,
  };
  saveRow(step, 'items', donated, contest.clocks);
}

function completeEntry(
  step: Step,
  list: ItemList,
  entry: ListEntry,
): ListEntry {
  const { draft, today } = step;
  const item = entry.frozen ? undefined : draft.get('items', entry.itemId);
  if (!item) return entry;

  const place = {
    category: draft.get('categories', item.categoryId)?.name ?? '',
    room: (item.roomId && draft.get('rooms', item.roomId)?.name) ?? null,
  };
  if (list.type === 'donation') donate(step, item, list.date ?? today);
  const frozen = freezeItem(item, place, draft.estimates(item.id), today);
  return { ...entry, frozen };
}

function unfrozen(entries: EntryFields[] = []): EntryFields[] {
  return entries.map(entry => omit(entry as ListEntry, ['frozen']));
}

const deletedItems = idsInEdit(
  change => change.op === 'delete' && change.entity === 'items' && change.id,
);

/** An open list shows its items as they are, so it cannot keep a deleted one. */
function reopened({ draft }: Step, entries: ListEntry[]): ListEntry[] {
  return entries
    .filter(({ itemId }) => draft.get('items', itemId))
    .map(entry => ({ ...entry, frozen: null }));
}

export const listRules: Rules<'lists'> = {
  // Only completing a list freezes an entry, or recovering one that was.
  prepare({ mode }, change) {
    if (mode === 'recovered') return change;
    const { fields, entries } = change as Update<'lists'>;
    return {
      ...change,
      fields: fields.entries
        ? { ...fields, entries: unfrozen(fields.entries) }
        : fields,
      entries: entries && { ...entries, put: unfrozen(entries.put) },
    };
  },

  // Frozen entries have no clocks, so those of a newer list stand.
  recoverable: (held, restored) =>
    restored.updatedAt > held.updatedAt
      ? { ...held, entries: unfrozen(held.entries) }
      : held,

  // Every entry of a completed list is frozen, even one that arrives late.
  settle(step, list, before) {
    const { entries } = list;
    if (list.completedAt) {
      return {
        ...list,
        entries: entries.map(entry => completeEntry(step, list, entry)),
      };
    }
    // All at once, or a long list is written again for each deleted item.
    const deleted = deletedItems(step);
    const left = entries.filter(({ itemId }) => !deleted.has(itemId));
    return {
      ...list,
      entries: before?.completedAt ? reopened(step, left) : left,
    };
  },
};
