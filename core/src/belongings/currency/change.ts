import { groupBy } from 'es-toolkit/array';

import { rescale } from '../../basics/money';
import {
  create,
  DEFINITIONS,
  EMPTY_HISTORY,
  type ItemHistory,
  marksOf,
  remove,
  type Replica,
  type Undoable,
  update,
  type Valuation,
} from '../../records';
import { estimateIn } from '../../records/estimate';
import type { Change, Item, ValueMark } from '../../schemas';

export interface CurrencyChange extends Undoable {
  /** For each item that would lose some decimals, the first amount that would. */
  rounded: { item: Item; amountMinor: number }[];
}

/** Some of the amounts that an item and its value points hold. */
interface Amounts {
  fields: [key: keyof Item, amountMinor: number][];
  valuations: Valuation[];
  months: ValueMark[];
}

/** An amount `isTypical` when it is an estimate with no price paid behind it. */
function amountsThat(
  fits: (amountMinor: number, isTypical: boolean) => boolean,
  item: Item,
  past: ItemHistory,
): Amounts {
  const isUnpriced = !item.purchasePriceMinor;
  const estimatedFields = [
    item.resaleConfidence && 'resaleValueMinor',
    item.replacementConfidence && 'replacementCostMinor',
  ];
  const typical = past.estimates.filter(
    mark => isUnpriced && mark.source === 'ai',
  );
  const repeatsTypical = ({ valueMinor }: ValueMark): boolean =>
    typical.some(mark => mark.valueMinor === valueMinor);

  return {
    fields: (DEFINITIONS.items.money ?? []).flatMap(
      (key): Amounts['fields'] => {
        const amount = item[key];
        const isTypical = isUnpriced && estimatedFields.includes(key);
        return typeof amount === 'number' && fits(amount, isTypical)
          ? [[key, amount]]
          : [];
      },
    ),
    valuations: past.estimates.filter(mark =>
      fits(mark.valueMinor, typical.includes(mark)),
    ),
    months: marksOf(past).filter(
      mark =>
        mark.source === 'depreciation' &&
        fits(mark.valueMinor, repeatsTypical(mark)),
    ),
  };
}

function rewritten(
  { id: itemId, estConfidence }: Item,
  { fields, valuations, months }: Amounts,
  figureFor: (amountMinor: number) => number = amountMinor => amountMinor,
): Change[] {
  const pointOf = (mark: ValueMark): ValueMark & { itemId: string } => ({
    ...mark,
    itemId,
    valueMinor: figureFor(mark.valueMinor),
  });
  const figures = Object.fromEntries(
    fields.map(([key, amount]) => [key, figureFor(amount)]),
  );
  return [
    // Made again rather than edited, which would make each its day's latest.
    ...valuations.flatMap(({ id, updatedAt, ...mark }) => [
      remove('valuePoints', id, { itemId }),
      create('valuePoints', { ...pointOf(mark), createdAt: updatedAt }, id),
    ]),
    ...(fields.length + valuations.length > 0
      ? [update('items', itemId, { ...figures, estConfidence })]
      : []),
    ...months.map(mark => create('valuePoints', pointOf(mark))),
  ];
}

/**
 * Gives the owner, and these of their items, another currency. Numbers are kept
 * as far as it has decimals for them, and the undo puts back those it has not.
 * Only estimates from typical prices are converted, by the changes that come last.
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
    changes: [
      { op: 'settings', fields: { currency } },
      ...items.map(({ id }) => update('items', id, { currency })),
    ],
    undo: [{ op: 'settings', fields: { currency: user.currency } }],
    rounded: [],
  };

  for (const item of items) {
    const { id: itemId, currency: was } = item;
    const isRounded = (amount: number | null): boolean =>
      amount !== null &&
      rescale(rescale(amount, was, currency), currency, was) !== amount;
    const past = history[itemId] ?? EMPTY_HISTORY;
    const typical = amountsThat((_, isTypical) => isTypical, item, past);
    const inexact = amountsThat(isRounded, item, past);
    const costs =
      upkeep[itemId]?.filter(entry => isRounded(entry.amountMinor)) ?? [];

    const amountMinor = [
      ...inexact.fields.map(([, amount]) => amount),
      ...inexact.valuations.map(mark => mark.valueMinor),
      ...costs.map(entry => entry.amountMinor),
    ].find(isRounded);
    if (amountMinor) change.rounded.push({ item, amountMinor });

    change.changes.push(
      ...rewritten(item, typical, amount => estimateIn(amount, was, currency)),
    );
    change.undo.push(
      ...rewritten(item, typical, amount => rescale(amount, was, currency)),
      update('items', itemId, { currency: was }),
      ...rewritten(item, inexact),
      ...costs.map(entry =>
        update('maintenanceEntries', entry.id, {
          amountMinor: entry.amountMinor,
        }),
      ),
    );
  }
  return change;
}
