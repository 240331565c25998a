import { difference, groupBy, isSubset, orderBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { formatDay, monthOf } from '../../basics/dates';
import { capitalise, listWords, plural } from '../../basics/text';
import { CONDITION_LABELS, STATUS_LABELS } from '../../belongings/browse';
import { COLOUR_LABELS, traitsOf, TYPE_LABELS } from '../../catalogue';
import type { Item } from '../../schemas';
import type { Context } from '../evidence';
import {
  amountOf,
  dearestFirst,
  described,
  type Finding,
  type Question,
  smallPrint,
  sumOf,
} from '../finding';
import type { Dimension, Field, Filter, MoneyField } from '../query';
import { titleOf } from '../things/describe';
import { isFigure, isMoney, usesDuring } from '../things/figures';
import { kindIn } from '../things/names';
import { alternativesIn, select } from '../things/select';
import { exactly, type Optional, percent } from '../wording';

import { noteShowing } from './notes';
import { uneven } from './unclear';

interface Group {
  title: string;
  items: Item[];
}

/** What groups are weighed by. */
type Weight = MoneyField | 'uses' | 'count';

const WEIGHTS: Partial<Record<Weight, string>> = {
  count: 'number',
  uses: 'use',
  paid: 'price paid',
  loss: 'value lost',
  upkeep: 'maintenance',
  soldFor: 'sale price',
};

/** Null for a thing that belongs to no group. */
const KEYS: Record<Dimension, (item: Item, context: Context) => Optional> = {
  room: (item, { home }) => home.rooms[item.roomId ?? '']?.name,
  category: (item, { home }) => home.categories[item.categoryId]?.name,
  brand: item => item.brand,
  colour(item) {
    const colour = item.clothing && traitsOf(item).colour;
    return colour && COLOUR_LABELS[colour];
  },
  kind: (item, context) =>
    item.clothing?.type
      ? TYPE_LABELS[item.clothing.type]
      : kindIn(context, item)?.name,
  status: item => STATUS_LABELS[item.status],
  condition: item => CONDITION_LABELS[item.condition],
  box: (item, { boxes }) => boxes.get(item.id),
  borrower: item => item.lentTo,
  month: ({ purchaseDate }) => purchaseDate && monthOf(purchaseDate),
  year: ({ purchaseDate }) => purchaseDate?.slice(0, 4),
};

/** Null where the figure, such as a date, cannot be added up. */
function weightOf(fields: readonly Field[]): Weight | null {
  const figure = fields.find(isFigure);
  if (!figure) return 'count';
  return figure === 'uses' || (isMoney(figure) && figure !== 'perUse')
    ? figure
    : null;
}

function weighed(
  question: Question,
  groups: Group[],
  weight: Weight,
  count = groups.length,
): Finding {
  const { order, limit, tally, isNth } = question.query;
  const money = weight === 'count' || weight === 'uses' ? 'value' : weight;
  const amount = amountOf(question, money);
  const weigh = (items: Item[]): number => {
    if (weight === 'uses')
      return sumBy(items, item => usesDuring(item, question));
    return weight === 'count' ? items.length : sumOf(question, items, amount);
  };
  const say = (total: number): string =>
    weight === money
      ? exactly(question, total)
      : plural(total, weight === 'uses' ? 'use' : 'item');

  const ranking = orderBy(
    groups.map(group => ({ ...group, total: weigh(group.items) })),
    ['total'],
    [order === 'least' ? 'asc' : 'desc'],
  );
  const all = weigh(question.items);
  const ahead = isNth && limit && limit <= ranking.length ? limit - 1 : 0;
  const first = ranking[ahead]!;
  const leaders = ranking
    .filter(({ total }) => total === first.total)
    .map(it => it.title);
  const isContest = Boolean(order) || tally === 'compare';
  const gap =
    ranking.length === 2 &&
    leaders.length === 1 &&
    Math.abs(first.total - ranking[1]!.total);
  return {
    sentences: [
      isContest
        ? `By ${WEIGHTS[weight] ?? weight}, ${listWords(leaders)} ${leaders.length > 1 ? 'tie for' : 'has'} the ${order ?? 'most'}${ahead ? ` after ${listWords(ranking.slice(0, ahead).map(it => it.title))}` : ''}: ${say(first.total)}${gap ? `, a difference of ${say(gap)}` : ''}.`
        : weight !== 'count' &&
          `By ${WEIGHTS[weight] ?? weight}, they come to ${say(all)}.`,
      tally === 'average' &&
        `The average over ${count} is ${say(Math.round(all / count))}.`,
      weight !== 'uses' &&
        smallPrint(question, order ? first.items : question.items, money),
    ],
    lines: ranking
      .slice(0, limit && limit > 1 ? limit : undefined)
      .map(({ title, items, total }) =>
        weight === 'count'
          ? `${title}: ${say(total)}, worth ${exactly(question, sumOf(question, items, amount))}`
          : `${title}: ${say(total)} (${percent(total, all)}), ${plural(items.length, 'item')}`,
      ),
    about: isContest ? first.items : question.items,
  };
}

/** An average also counts the months or years in which nothing was bought. */
function spanOf(
  { query, home }: Question,
  dimension: Dimension,
  groups: Group[],
): number {
  if (dimension !== 'month' && dimension !== 'year') return groups.length;
  const [period] = query.filters.flatMap(it =>
    it.by === 'date' ? it.period : [],
  );
  const [first = home.today] = groups
    .flatMap(group => group.items.flatMap(it => it.purchaseDate ?? []))
    .sort();
  const from =
    period && !period.when.startsWith('before') ? period.from : first;
  const to = period && period.to < home.today ? period.to : home.today;
  const [years, months] = [0, 5].map(
    at => parseInt(to.slice(at), 10) - parseInt(from.slice(at), 10),
  );
  return Math.max(
    groups.length,
    1 + (dimension === 'year' ? years! : years! * 12 + months!),
  );
}

function counted(count: number, dimension: Dimension): string {
  const stem = dimension.replace(/y$/, 'ie').replace(/[sx]$/, '$&e');
  return plural(count, dimension, `${stem}s`);
}

/** "Which rooms have no electronics?" */
export function groupsLacking(
  question: Question,
  dimension: Dimension,
): Finding {
  const titlesOf = (items: Item[]): string[] =>
    uniq(items.flatMap(item => KEYS[dimension](item, question) || []));
  const all =
    dimension === 'room'
      ? Object.values(question.home.rooms).map(room => room.name)
      : titlesOf(select([], question));
  const lacking = difference(all, titlesOf(question.items)).sort();
  return {
    sentences: [
      `You have ${described(question)}.`,
      lacking.length > 0
        ? `There are none in ${counted(lacking.length, dimension)}: ${listWords(lacking)}.`
        : `Every ${dimension} has some.`,
    ],
  };
}

/** "Which room is worth most?" and "spending by month". */
export function grouped(question: Question, dimension: Dimension): Finding {
  const keyed = groupBy(
    question.items,
    item => ` ${KEYS[dimension](item, question) || ''}`,
  );
  const groups = Object.entries(keyed).flatMap(([spaced, items]) => {
    const key = spaced.trim();
    if (!key) return [];
    return {
      title: dimension === 'month' ? formatDay(key, 'longMonthYear') : key,
      items,
    };
  });
  if (groups.length === 0) {
    return {
      sentences: [
        `None of your ${described(question)} has a ${dimension} recorded.`,
      ],
    };
  }
  const none = keyed[' ']?.length;
  const items = groups.flatMap(group => group.items);
  const finding = weighed(
    { ...question, items },
    groups,
    weightOf(question.query.fields) ?? 'count',
    spanOf(question, dimension, groups),
  );
  return {
    ...finding,
    sentences: [
      `Your ${described(question)} fall under ${counted(groups.length, dimension)}${none ? `, apart from ${none} with none` : ''}.`,
      ...finding.sentences,
    ],
  };
}

/** Sides must differ in one way only. None lies within another, and only a colour or the like may be empty. */
function areUneven(question: Question, sides: Filter[]): boolean {
  const pairs = alternativesIn(question.query.filters).filter(it => it[1]);
  const names = sides.filter(it => it.by === 'name');
  const sets = names
    .map(it => select([it], question))
    .filter((set, at) => set[0] ?? !names[at]!.terms.some(it => it.traits));
  const isWithin = (set: Item[]): boolean =>
    sets.some(other => other !== set && isSubset(other, set));
  return pairs.length > 1 || sets.some(isWithin);
}

/** "The kitchen and the garage", "2025 or 2026". Null if their figure has no sum. */
export function compared(question: Question, sides: Filter[]): Finding | null {
  const { filters, fields, order, tally } = question.query;
  const isByWho = sides[0]?.by === 'borrower';
  const weight = weightOf(difference(fields, isByWho ? ['loan'] : []));
  if (!weight) return null;
  if ((order ?? tally === 'compare') && areUneven(question, sides))
    return uneven(question);
  const shared = filters.filter(filter => !sides.includes(filter));
  const groups = sides.map(side => ({
    title: capitalise(titleOf(side, question).replace(/^(in|on) /, '')),
    items: select([...shared, side], question),
  }));
  const finding = weighed(question, groups, weight);
  return {
    ...finding,
    sentences: [`That is ${described(question)}.`, ...finding.sentences],
    items: dearestFirst(
      question,
      question.items,
      amountOf(question, fields.find(isMoney) ?? 'value'),
    ),
    noteOf: noteShowing(fields, question),
  };
}
