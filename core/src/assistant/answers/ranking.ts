import { plural } from '../../basics/text';
import { isGarment, type Item } from '../../schemas';
import {
  amountOf,
  described,
  type Finding,
  highestFirst,
  type Question,
  smallPrint,
  sumOf,
} from '../finding';
import type { Field, Figure } from '../query';
import { describe } from '../things/describe';
import { FACTS } from '../things/facts';
import { isFigure, isMoney, measure } from '../things/figures';
import { namesThings, select } from '../things/select';
import { isUseLogged } from '../things/states';
import { exactly, isPlural, namesOf, type Optional, said } from '../wording';

import { noteShowing } from './notes';

const USUAL_LENGTH = 10;
const NAMED_IN_TEXT = 5;

/** Each follows "is the" or "are the". */
const ENDS: Record<Figure, [most: string, least: string]> = {
  value: ['most valuable', 'least valuable'],
  book: ['highest in book value', 'lowest in book value'],
  paid: ['most expensive by price paid', 'cheapest by price paid'],
  resale: ['highest in resale value', 'lowest in resale value'],
  replacement: ['dearest to replace', 'cheapest to replace'],
  loss: ['furthest down in value', 'best at holding value'],
  soldFor: ['best sold', 'cheapest sold'],
  upkeep: ['dearest to maintain', 'cheapest to maintain'],
  ownership: ['dearest to own', 'cheapest to own'],
  perUse: ['dearest each time used', 'cheapest each time used'],
  bought: ['most recently bought', 'oldest'],
  added: ['latest added', 'first added'],
  lastUsed: ['most recently used', 'least recently used'],
  warranty: ['last to leave warranty', 'first to leave warranty'],
  loan: ['last due back', 'first due back'],
  status: ['latest to go', 'first to go'],
  uses: ['most used', 'least used'],
  quantity: ['most numerous', 'least numerous'],
  idle: ['longest idle', 'most recently used'],
  life: ['furthest from wearing out', 'nearest to wearing out'],
  condition: ['best in condition', 'worst in condition'],
};

function endOf(figure: Figure, { query, items }: Question): string {
  const words = ENDS[figure][query.order === 'least' ? 1 : 0];
  return items.every(isGarment) ? words.replace('used', 'worn') : words;
}

/** As in Insights, a gift or a thing never used has no cost per use to rank. */
function canBeRanked(figure: Figure, item: Item, question: Question): boolean {
  if (isMoney(figure) && item.currency !== question.home.currency) return false;
  if (figure === 'perUse')
    return item.useCount > 0 && Boolean(item.purchasePriceMinor);
  return figure === 'uses' || figure === 'idle'
    ? isUseLogged(item, question)
    : true;
}

function rankedBy(
  figure: Figure,
  question: Question,
): { item: Item; amount: number }[] {
  const sign = question.query.order === 'least' ? -1 : 1;
  return question.items
    .filter(item => canBeRanked(figure, item, question))
    .flatMap(item => {
      const amount = measure(figure, item, question);
      const unit =
        figure === 'loss' && question.query.tally === 'share'
          ? item.purchasePriceMinor
          : 1;
      return amount === null || !unit ? [] : { item, amount: amount / unit };
    })
    .sort((a, b) => sign * (b.amount - a.amount));
}

/** Which of a few named things comes first, and by how much. */
export function winnerAmong(
  question: Question,
  shown: readonly Field[],
): Optional {
  const figure = shown.find(isFigure) ?? 'value';
  const [first, second] = rankedBy(figure, question);
  if (!first || !second) return null;
  const gap = Math.abs(first.amount - second.amount);
  if (gap === 0) return 'They are level.';
  const by =
    isMoney(figure) && question.query.tally !== 'share'
      ? `, by ${exactly(question, gap)}`
      : '';
  return said(first.item, `is the ${endOf(figure, question)}${by}.`);
}

/** "What is worth more than my laptop?" */
export function beyond(mark: Item, question: Question): Finding {
  const { query } = question;
  const figure = query.fields.find(isFigure) ?? 'value';
  const filters = query.filters.filter(filter => !namesThings(filter));
  const sign = query.order === 'least' ? -1 : 1;
  const score = (item: Item): number =>
    sign * (measure(figure, item, question) ?? NaN);
  const others = select(filters, question).filter(item => item !== mark);
  const items = others.filter(
    item => canBeRanked(figure, item, question) && score(item) > score(mark),
  );
  const side =
    figure === 'bought' ? ['newer', 'older'] : ['above that', 'below that'];
  return {
    sentences: [
      `${said(mark, FACTS[figure](mark, question))}.`,
      `You have ${describe(items, filters, question)} ${side[sign < 0 ? 1 : 0]}.`,
      figure === 'value' &&
        filters.length > 0 &&
        `In all, your ${describe(others, filters, question)} come to ${exactly(question, sumOf(question, others, amountOf(question, figure)))}.`,
    ],
    items: highestFirst(items, score),
    noteOf: noteShowing([figure], question),
  };
}

export function ranked(question: Question, shown: readonly Field[]): Finding {
  const { limit, order, isNth } = question.query;
  const figure = shown.find(isFigure) ?? 'value';
  const all = rankedBy(figure, question);
  const [first] = all;
  if (!first) {
    return {
      sentences: [
        `I cannot rank your ${described(question)}: none has that figure yet.`,
      ],
      items: question.items,
    };
  }

  const noteOf = noteShowing([...new Set([figure, ...shown])], question);
  const nth = isNth && limit && all[limit - 1]?.item;
  if (nth) {
    const ahead = all.slice(0, limit - 1).map(({ item }) => item);
    return {
      sentences: [
        `Of your ${described(question)}, ${said(nth, 'is')} the ${endOf(figure, question)} after ${namesOf(ahead)}.`,
        `${said(nth, FACTS[figure](nth, question), false)}.`,
      ],
      items: [nth],
      noteOf,
    };
  }

  const leaders = all.flatMap(it =>
    it.amount === first.amount ? it.item : [],
  );
  const length =
    limit && limit > 1
      ? limit
      : Math.max(leaders.length, limit ?? USUAL_LENGTH);
  const items = all.slice(0, length).map(({ item }) => item);
  const named = limit ? items : leaders;
  const names =
    named.length > NAMED_IN_TEXT
      ? `the first ${named.length} below`
      : namesOf(named);
  const isSummed =
    items.length > 1 &&
    (figure === 'value' || (figure === 'paid' && limit !== undefined));
  const [sum, total] = [items, question.items].map(
    each =>
      isSummed &&
      exactly(question, sumOf(question, each, amountOf(question, figure))),
  );
  const foreign =
    isMoney(figure) &&
    question.items.filter(it => it.currency !== question.home.currency).length;
  return {
    sentences: [
      `Of your ${described(question)}, ${names} ${named.length > 1 || isPlural(first.item) ? 'are' : 'is'} the ${endOf(figure, question)}.`,
      `${said(first.item, FACTS[figure](first.item, question), named.length > 1)}.`,
      figure !== 'paid' &&
        question.query.fields.includes('paid') &&
        `${said(first.item, FACTS.paid(first.item, question), false)}.`,
      isSummed &&
        `The ${items.length} listed come to ${sum}${sum === total ? '' : `, out of ${total}`}.`,
      isSummed
        ? smallPrint(question, question.items, figure)
        : !!foreign &&
          `That leaves out ${plural(foreign, 'item')} in another currency.`,
    ],
    items,
    noteOf,
    nextSteps: figure === 'value' && order === 'most' ? ['insure'] : [],
  };
}
