import { meanBy, sumBy } from 'es-toolkit/math';

import { daysBetween, formatDay, spanText } from '../../basics/dates';
import { formatCount, plural } from '../../basics/text';
import { isGarment, isOwned, type Item } from '../../schemas';
import {
  amountOf,
  dearestFirst,
  described,
  type Finding,
  highestFirst,
  type Question,
  smallPrint,
  sumOf,
} from '../finding';
import type { Field, MoneyField } from '../query';
import { describe } from '../things/describe';
import { FACTS } from '../things/facts';
import { isFigure, isMoney, measure, usesDuring } from '../things/figures';
import { namesThings, passing, select } from '../things/select';
import { exactly, type Optional, percent, said } from '../wording';

import { againstSum } from './letGo';
import { noteShowing } from './notes';

const SUMS: Record<
  Exclude<MoneyField, 'perUse'>,
  (things: string, sum: string) => string
> = {
  value: (things, sum) => `You have ${things}, worth ${sum} today.`,
  book: (things, sum) => `You have ${things}, with a book value of ${sum}.`,
  paid: (things, sum) => `You paid ${sum} for ${things}.`,
  resale: (things, sum) => `Your ${things} could resell for about ${sum}.`,
  replacement: (things, sum) =>
    `Replacing your ${things} would cost about ${sum}.`,
  loss: (things, sum) =>
    `Against what you paid, you have lost ${sum} on ${things}.`,
  soldFor: (things, sum) => `You got ${sum} for ${things}.`,
  upkeep: (things, sum) => `You spent ${sum} on maintenance, for ${things}.`,
  ownership: (things, sum) =>
    `Owning ${things} has cost ${sum}: prices and maintenance, less resale.`,
};

/** As Insights has it: all that was paid, over all the wears of what has a price. */
function averagePerUse(question: Question): string {
  const priced = question.items.filter(
    item =>
      item.currency === question.home.currency &&
      item.purchasePriceMinor !== null,
  );
  const uses = sumBy(priced, item => item.useCount);
  if (uses === 0) return `No use is logged for your ${described(question)}.`;
  const paid = sumOf(question, priced, amountOf(question, 'paid'));
  return `Your ${described(question)} have cost ${exactly(question, Math.round(paid / uses))} a ${priced.every(isGarment) ? 'wear' : 'use'} on average.`;
}

/** "What share of my clothes have I worn?" is of the clothes, and else of the home. */
function share(question: Question, field: MoneyField): string {
  const { query, items } = question;
  const names = query.filters.filter(filter => filter.by === 'name');
  const within = names.length < query.filters.length ? names : [];
  const whole = select(within, question);
  const [part = 0, all = 0] = [items, whole].map(each =>
    sumOf(question, each, amountOf(question, field)),
  );
  return `That is ${percent(part, all)} of the ${exactly(question, all)} for all ${describe(whole, within, question)}, and ${percent(items.length, whole.length)} by number.`;
}

/** Says what the prices of things that have gone do to a sum of prices. */
function goneToo(question: Question): Optional {
  const { items, query } = question;
  const counted = items.filter(item => !isOwned(item)).length;
  if (counted > 0)
    return (
      counted < items.length &&
      `That includes ${counted} that you no longer have.`
    );
  const gone = passing(query.filters, question).filter(item => !isOwned(item));
  const paid = sumOf(question, gone, amountOf(question, 'paid'));
  const all = paid + sumOf(question, items, amountOf(question, 'paid'));
  return (
    paid > 0 &&
    `With ${gone.length} that you no longer have, it is ${exactly(question, all)}.`
  );
}

function summed(question: Question, field: MoneyField): Optional[] {
  const { items, query, home } = question;
  if (field === 'perUse') return [averagePerUse(question)];
  const amount = amountOf(question, field);
  const isOfNow = field === 'value' || field === 'book' || field === 'resale';
  const counted = items.filter(
    item =>
      item.currency === home.currency &&
      amount(item) !== null &&
      (isOwned(item) || !isOfNow),
  );
  const sum = sumOf(question, counted, amount);
  const isByPiece =
    query.tally === 'count' &&
    query.filters.some(
      it =>
        namesThings(it) && 'terms' in it && it.terms.some(term => !term.ids),
    );
  const things = describe(
    items,
    query.filters,
    question,
    isByPiece ? sumBy(items, item => item.quantity) : items.length,
  );
  if (counted.length === 0)
    return [`${items.some(isOwned) ? 'You have' : 'I found'} ${things}.`];
  const total = SUMS[field](things, exactly(question, Math.abs(sum)));
  return [
    sum < 0 ? total.replace('lost', 'gained') : total,
    query.tally === 'average' &&
      (query.fields.length === 0 || query.fields.includes(field)) &&
      `The average is ${exactly(question, Math.round(sum / counted.length))}.`,
    againstSum(question, Math.abs(sum)),
    query.tally === 'share' && share(question, field),
    smallPrint(question, items, field),
    field === 'paid' && goneToo(question),
  ];
}

/** What has a day is listed soonest first if it lies ahead, and else latest first. */
function inOrder(question: Question, shown: readonly Field[]): Item[] {
  const figure = shown.find(isFigure) ?? 'value';
  if (isMoney(figure))
    return dearestFirst(question, question.items, amountOf(question, figure));
  const sign = /^(warranty|loan|life|condition)$/.test(figure) ? -1 : 1;
  return highestFirst(question.items, item => {
    const amount = measure(figure, item, question);
    return amount === null ? Number.MIN_SAFE_INTEGER : sign * amount;
  });
}

function ages({ items, home }: Question): Optional {
  const days = items.flatMap(item => item.purchaseDate ?? []).sort();
  if (days.length < 2) return null;
  const mean = meanBy(days, day => Math.max(0, daysBetween(day, home.today)));
  return `They were bought from ${formatDay(days[0]!)} to ${formatDay(days.at(-1)!)}, and are ${spanText(Math.round(mean))} old on average.`;
}

/** A group of things: how many, what they come to, and the list. */
export function totalled(question: Question, shown: readonly Field[]): Finding {
  const { query } = question;
  const items = inOrder(question, shown);
  const asked = shown.filter(isMoney);
  const usual = shown.includes('bought') ? 'paid' : 'value';
  const sums: MoneyField[] = asked.length > 0 ? asked : [usual];
  const pieces = sumBy(items, item => item.quantity);
  const detail = shown.find(field => !isMoney(field));
  const isIdle = query.filters.some(
    it => it.by === 'state' && it.state === 'idle' && !it.isNegated,
  );
  const uses =
    query.fields.includes('uses') &&
    sumBy(items, item => usesDuring(item, question));
  return {
    sentences: [
      query.fields.includes('bought') && ages(question),
      ...sums.flatMap(field => summed(question, field)),
      query.tally === 'count' &&
        pieces > items.length &&
        `That is ${plural(items.length, 'record')}, and ${formatCount(pieces)} counting each one of a set.`,
      uses !== false &&
        `${plural(uses, items.every(isGarment) ? 'wear' : 'use')} in all${query.tally === 'average' ? `, or ${Math.round(uses / items.length)} each on average` : ''}.`,
      items.length === 1 &&
        detail &&
        `${said(items[0]!, FACTS[detail](items[0]!, question))}.`,
      shown.includes('currency') && 'I do not convert between currencies.',
    ],
    items,
    noteOf: noteShowing(
      asked.length === 0 && usual === 'paid' ? ['paid', ...shown] : shown,
      question,
    ),
    nextSteps: isIdle ? ['sell', 'donate'] : [],
  };
}
