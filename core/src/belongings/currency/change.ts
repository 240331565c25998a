import { groupBy } from 'es-toolkit/array';

import { rescale } from '../../basics/money';
import {
  create,
  DEFINITIONS,
  EMPTY_HISTORY,
  marksOf,
  remove,
  type Replica,
  type Undoable,
  update,
} from '../../records';
import type { Item } from '../../schemas';

export interface CurrencyChange extends Undoable {
  /** For each item that would lose some decimals, the first amount that would. */
  rounded: { item: Item; amountMinor: number }[];
}

/**
 * Gives the owner, and these of their items, another currency. Numbers are kept
 * as far as it has decimals for them, and the undo puts back those it has not.
 */
export function changeCurrency(
  { user, tables, history }: Replica,
  currency: string,
  items: readonly Item[],
): CurrencyChange {
  const upkeep = groupBy(
    Object.values(tables.maintenanceEntries),
    entry => entry.itemId,
  );
  const change: CurrencyChange = {
    changes: [{ op: 'settings', fields: { currency } }],
    undo: [{ op: 'settings', fields: { currency: user.currency } }],
    rounded: [],
  };

  for (const item of items) {
    const { id: itemId, currency: was, estConfidence } = item;
    const isRounded = (amount: unknown): amount is number =>
      typeof amount === 'number' &&
      rescale(rescale(amount, was, currency), currency, was) !== amount;
    const past = history[itemId] ?? EMPTY_HISTORY;
    const fields =
      DEFINITIONS.items.money?.filter(key => isRounded(item[key])) ?? [];
    const valuations = past.estimates.filter(mark =>
      isRounded(mark.valueMinor),
    );
    const costs =
      upkeep[itemId]?.filter(entry => isRounded(entry.amountMinor)) ?? [];
    const months = marksOf(past).filter(
      mark => mark.source === 'depreciation' && isRounded(mark.valueMinor),
    );

    const amountMinor = [
      ...fields.map(key => item[key]),
      ...valuations.map(mark => mark.valueMinor),
      ...costs.map(entry => entry.amountMinor),
    ].find(isRounded);
    if (amountMinor) change.rounded.push({ item, amountMinor });

    const exact = Object.fromEntries(fields.map(key => [key, item[key]]));
    change.changes.push(update('items', itemId, { currency }));
    change.undo.push(
      update('items', itemId, { currency: was }),
      // Made again rather than edited, which would make each its day's latest.
      ...valuations.flatMap(({ id, updatedAt, ...mark }) => [
        remove('valuePoints', id, { itemId }),
        create('valuePoints', { ...mark, itemId, createdAt: updatedAt }, id),
      ]),
      ...(amountMinor
        ? [update('items', itemId, { ...exact, estConfidence })]
        : []),
      ...months.map(mark => create('valuePoints', { ...mark, itemId })),
      ...costs.map(entry =>
        update('maintenanceEntries', entry.id, {
          amountMinor: entry.amountMinor,
        }),
      ),
    );
  }
  return change;
}
