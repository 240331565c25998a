import { totalIn } from '../basics/money';
import { listWords, plural } from '../basics/text';
import { estimatedPart, estimatedText } from '../belongings/value';
import {
  type ChatResponse,
  isOwned,
  type Item,
  type ItemNote,
  type NextStep,
} from '../schemas';

import type { Context } from './evidence';
import type { MoneyField, PlaceFilter, Query } from './query';
import { describe } from './things/describe';
import { AMOUNTS } from './things/figures';
import { exactly, joined, type Optional } from './wording';

/** A query, with the things that it is about. */
export interface Question extends Context {
  query: Query;
  items: Item[];
  /** They are a few things that were named, and not a group. */
  isParticular: boolean;
}

export type Note = Pick<ItemNote, 'caption'> &
  Partial<Pick<ItemNote, 'amountMinor' | 'amountLabel'>>;

/** An answer before it is cut to length. */
export interface Finding {
  sentences: Optional[];
  /** Set out under the sentences, one to a line. */
  lines?: string[];
  /** Every match, most important first. */
  items?: Item[];
  /** What "it" or "those" means next, where that is not `items`. */
  about?: Item[];
  outfit?: PlaceFilter;
  noteOf?(item: Item): Note;
  nextSteps?: NextStep[];
  looks?: ChatResponse['looks'];
  suggestions?: string[];
  /** A model might do better: this does not fully answer the question. */
  isPartial?: boolean;
  /** It only says why there is no answer. */
  isDeclined?: boolean;
}

export type AmountOf = (item: Item) => number | null;

export function amountOf(context: Context, field: MoneyField): AmountOf {
  return item => AMOUNTS[field](item, context);
}

/** "12 items in the Garage". */
export function described(question: Question, items = question.items): string {
  return describe(items, question.query.filters, question);
}

/** " among your 12 items in the Garage", or nothing for the whole home. */
export function among(question: Question): string {
  return question.query.filters.length > 0
    ? ` among your ${described(question)}`
    : '';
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
  { home }: Context,
  items: readonly Item[],
  amount: AmountOf,
): Item[] {
  return highestFirst(items, item =>
    item.currency === home.currency
      ? (amount(item) ?? 0)
      : Number.MIN_SAFE_INTEGER,
  );
}

/** In the owner's currency. Pair it with `leftOut`. */
export function sumOf(
  { home }: Context,
  items: readonly Item[],
  amount: AmountOf,
): number {
  return totalIn(home.currency, items, amount).totalMinor;
}

/** Says which of the items a sum could not count. */
export function leftOut(
  { home }: Context,
  items: readonly Item[],
  amount: AmountOf,
): Optional {
  const own = items.filter(item => item.currency === home.currency);
  const foreign = items.length - own.length;
  const { unvalued } = totalIn(home.currency, own, amount);
  const parts = [
    foreign > 0 &&
      plural(foreign, 'item in another currency', 'items in other currencies'),
    unvalued > 0 && `${plural(unvalued, 'item')} with no figure`,
  ].filter(part => part !== false);
  return parts.length > 0 && `The sum leaves out ${listWords(parts)}.`;
}

/** What a screen says under the same total: what it leaves out, and how much is estimated. */
export function smallPrint(
  context: Context,
  items: readonly Item[],
  field: MoneyField,
): string {
  const { value, currency } = context.home;
  const amount = amountOf(context, field);
  const owned = items.filter(isOwned);
  const part = field === 'value' ? estimatedPart(owned, value, currency) : 0;
  return joined([
    leftOut(context, items, amount),
    part > 0 &&
      estimatedText(
        { totalMinor: sumOf(context, owned, amount), estimatedMinor: part },
        minor => exactly(context, minor),
      ),
  ]);
}
