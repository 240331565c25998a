import { groupBy } from 'es-toolkit/array';

import type { Replica, Undoable } from '../../records';
import type { Change, Item } from '../../schemas';

import { relabel } from './relabel';

export interface CurrencyChange extends Undoable {
  /** For each item that would lose some decimals, the first amount that would. */
  rounded: { item: Item; amountMinor: number }[];
}

/** `relabel` for any of an owner's items. */
export function relabellerOf({
  tables,
  history,
}: Replica): (item: Item, currency: string) => ReturnType<typeof relabel> {
  const upkeep = groupBy(
    Object.values(tables.maintenanceEntries),
    entry => entry.itemId,
  );
  return (item, currency) =>
    relabel(item, currency, history[item.id], upkeep[item.id]);
}

/** Gives the owner, and these of their items, another currency. Conversions come last. */
export function changeCurrency(
  replica: Replica,
  currency: string,
  items: readonly Item[],
): CurrencyChange {
  const relabelled = relabellerOf(replica);
  const change: CurrencyChange = {
    changes: [{ op: 'settings', fields: { currency } }],
    undo: [{ op: 'settings', fields: { currency: replica.user.currency } }],
    rounded: [],
  };
  const conversions: Change[] = [];
  for (const item of items) {
    const { changes, undo, roundedMinor } = relabelled(item, currency);
    change.changes.push(...changes.slice(0, 1));
    conversions.push(...changes.slice(1));
    change.undo.push(...undo);
    if (roundedMinor) change.rounded.push({ item, amountMinor: roundedMinor });
  }
  return { ...change, changes: [...change.changes, ...conversions] };
}
