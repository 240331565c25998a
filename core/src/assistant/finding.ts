import { formatMoney, totalIn } from '../basics/money';
import { plural } from '../basics/text';
import { valueIn } from '../belongings/browse';
import { replacementCost } from '../belongings/estimate';
import type { Item, ItemNote, NextStep } from '../schemas';

import type { Question } from './question';

export type Note = Pick<ItemNote, 'caption'> &
  Partial<Pick<ItemNote, 'amountMinor' | 'amountLabel'>>;

/** An answer before it is cut to length. Empty sentences are dropped. */
export interface Finding {
  sentences: (string | false | null | undefined)[];
  /** The whole ranking, most important first. */
  items?: Item[];
  /** How many of them to link, where the answer speaks of only the first. */
  linked?: number;
  noteOf?(item: Item): Note;
  nextSteps?: NextStep[];
}

export type AmountOf = (item: Item) => number | null;

export function valueOf({ evidence }: Question): AmountOf {
  return item => valueIn(evidence.home, item);
}

export function replacementOf({ evidence: { home } }: Question): AmountOf {
  return item => {
    const category = home.categories[item.categoryId];
    return replacementCost(item, category, valueIn(home, item), home.today);
  };
}

export function highestFirst(
  items: readonly Item[],
  score: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({ item, score: score(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

/** Amounts in other currencies cannot be compared, so those items go last. */
export function dearestFirst(
  { evidence }: Question,
  items: readonly Item[],
  amountOf: AmountOf,
): Item[] {
  return highestFirst(items, item =>
    item.currency === evidence.home.currency ? (amountOf(item) ?? 0) : -1,
  );
}

/** In the owner's currency. Pair it with `leftOut`. */
export function sumOf(
  { evidence }: Question,
  items: readonly Item[],
  amountOf: AmountOf,
): number {
  return totalIn(evidence.home.currency, items, amountOf).totalMinor;
}

/** Says which of the items a sum could not count. */
export function leftOut(
  { evidence }: Question,
  items: readonly Item[],
): string | false {
  const { length } = items.filter(
    item => item.currency !== evidence.home.currency,
  );
  return (
    length > 0 &&
    `That leaves out ${plural(length, 'item in another currency', 'items in other currencies')}.`
  );
}

export function exactly({ evidence }: Question, minor: number): string {
  return formatMoney(minor, evidence.home.currency, evidence.locale, 'trim');
}

export function roughly({ evidence }: Question, minor: number): string {
  return formatMoney(minor, evidence.home.currency, evidence.locale, 'whole');
}
