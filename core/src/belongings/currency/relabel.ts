import { rescale } from '../../basics/money';
import {
  create,
  DEFINITIONS,
  EMPTY_HISTORY,
  type ItemHistory,
  marksOf,
  remove,
  shownIn,
  type Undoable,
  update,
  type Valuation,
} from '../../records';
import { estimateIn } from '../../records/estimate';
import type { Change, Item, MaintenanceEntry, ValueMark } from '../../schemas';

interface Relabelling extends Undoable {
  /** The item and its valuations as the changes leave them. */
  item: Item;
  valuations: Valuation[];
  /** The first amount that would lose some decimals. */
  roundedMinor?: number | null;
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
  { id: itemId }: Item,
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
    ...(fields.length > 0 ? [update('items', itemId, figures)] : []),
    ...months.map(mark => create('valuePoints', pointOf(mark))),
  ];
}

/**
 * Gives an item another currency. Numbers are kept as far as it has decimals for
 * them, and the undo puts back those it has not. Only estimates from typical
 * prices are converted, by the changes after the first.
 */
export function relabel(
  item: Item,
  currency: string,
  past = EMPTY_HISTORY,
  upkeep: readonly MaintenanceEntry[] = [],
): Relabelling {
  const { id, currency: was } = item;
  if (was === currency)
    return { changes: [], undo: [], item, valuations: past.estimates };

  const kept = (amount: number): number => rescale(amount, was, currency);
  const converted = (amount: number): number =>
    estimateIn(amount, was, currency);
  const isRounded = (amount: number | null): boolean =>
    amount !== null && rescale(kept(amount), currency, was) !== amount;
  const typical = amountsThat((_, isTypical) => isTypical, item, past);
  const inexact = amountsThat(isRounded, item, past);
  const costs = upkeep.filter(entry => isRounded(entry.amountMinor));
  const valuations = past.estimates.map(mark => {
    const figureFor = typical.valuations.includes(mark) ? converted : kept;
    return { ...mark, valueMinor: figureFor(mark.valueMinor) };
  });

  return {
    changes: [
      update('items', id, { currency }),
      ...rewritten(item, typical, converted),
    ],
    undo: [
      ...rewritten(item, typical, kept),
      update('items', id, { currency: was }),
      ...rewritten(item, inexact),
      ...costs.map(entry =>
        update('maintenanceEntries', entry.id, {
          amountMinor: entry.amountMinor,
        }),
      ),
    ],
    item: {
      ...shownIn('items', item, was, currency),
      ...Object.fromEntries(
        typical.fields.map(([key, amount]) => [key, converted(amount)]),
      ),
      ...(valuations[0] && { estValueMinor: valuations.at(-1)?.valueMinor }),
      currency,
    },
    valuations,
    roundedMinor: [
      ...inexact.fields.map(([, amount]) => amount),
      ...inexact.valuations.map(mark => mark.valueMinor),
      ...costs.map(entry => entry.amountMinor),
    ].find(isRounded),
  };
}
