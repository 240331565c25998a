import { difference, partition, uniq } from 'es-toolkit/array';

import { isOwned, type Item } from '../../schemas';
import {
  amountOf,
  described,
  type Finding,
  type Question,
  smallPrint,
  sumOf,
} from '../finding';
import type { Dimension, Field, Filter, Query } from '../query';
import { describe } from '../things/describe';
import { FACTS, notesOf } from '../things/facts';
import { isMoney } from '../things/figures';
import { alternativesIn, namesThings, select } from '../things/select';
import { shownBy } from '../things/states';
import { exactly, namesOf, said } from '../wording';

import { compared, grouped, groupsLacking } from './groups';
import { aboutLists } from './lists';
import { noteShowing } from './notes';
import { beyond, ranked, winnerAmong } from './ranking';
import { totalled } from './totals';

const NAMED_IN_TEXT = 3;

/** Of one thing, "which room" is its room, and no grouping. */
const FIELD_OF: Record<Dimension, Field> = {
  room: 'where',
  category: 'category',
  brand: 'make',
  colour: 'labels',
  kind: 'make',
  status: 'status',
  condition: 'condition',
  box: 'where',
  borrower: 'loan',
  month: 'bought',
  year: 'bought',
};

function fieldsShown({ fields, filters }: Query): Field[] {
  return uniq([...fields, ...filters.flatMap(shownBy)]);
}

/** "“Laptop” is worth $900 today. It is in the Office." */
export function factsAbout(
  item: Item,
  asked: readonly Field[],
  question: Question,
): string {
  const ofNow: Field[] = ['value', 'book', 'resale', 'loan'];
  const fields: readonly Field[] = isOwned(item)
    ? asked
    : ['status', ...asked.filter(field => !ofNow.includes(field))];
  return uniq(fields.map(field => FACTS[field](item, question)))
    .map(fact => (/[.!?]”$/.test(fact) ? fact : `${fact}.`))
    .map((fact, at) => said(item, fact, at === 0))
    .join(' ');
}

function outlineOf(item: Item): Field[] {
  const fields: (Field | false)[] = [
    'where',
    item.status === 'for_sale' && 'status',
    item.quantity > 1 && 'quantity',
    item.brand !== null && 'make',
    'value',
    item.purchasePriceMinor !== null && 'paid',
    notesOf(item).length > 0 && 'notes',
  ];
  return fields.filter(field => field !== false);
}

/** A few things that were named, each in a sentence of its own. */
function particulars(question: Question): Finding {
  const { query, items } = question;
  const isPlaced = query.filters.some(
    ({ by }) => by === 'room' || by === 'place' || by === 'box',
  );
  const fields = uniq<Field>([
    ...(query.groupBy ? [FIELD_OF[query.groupBy]] : []),
    ...fieldsShown(query),
    ...(isPlaced && query.tally === 'count' ? (['quantity'] as const) : []),
    ...(isPlaced ? (['where'] as const) : []),
  ]);
  const [money] = fields.filter(isMoney).filter(field => field !== 'perUse');
  const isContest =
    items.length > 1 && Boolean(query.order ?? query.tally === 'compare');
  const counted = money === 'value' ? items.filter(isOwned) : items;
  const amount =
    money && counted.length > 1 && !isContest && amountOf(question, money);
  const usual = (item: Item): Field[] =>
    items.length > 1 ? ['where'] : outlineOf(item);
  return {
    sentences: [
      fields.length === 0 &&
        items.every(isOwned) &&
        !isContest &&
        query.filters.every(
          it =>
            it.by === 'name' &&
            it.isDefinite === false &&
            it.terms.some(term => term.kinds),
        ) &&
        `You have ${described(question)}.`,
      isContest && winnerAmong(question, fields),
      ...items.map(item =>
        factsAbout(
          item,
          fields.length > 0 ? fields : isContest ? ['value'] : usual(item),
          question,
        ),
      ),
      amount &&
        `Together that is ${exactly(question, sumOf(question, counted, amount))}.`,
      amount && smallPrint(question, counted, money),
    ],
    items,
    noteOf: noteShowing(fields.filter(isMoney).slice(0, 1), question),
  };
}

/** "Are all my appliances under warranty?" lists the exceptions. */
function checked(question: Question, shown: readonly Field[]): Finding {
  const { filters } = question.query;
  const [states, others] = partition(
    filters,
    it => it.by === 'state' || it.by === 'having',
  );
  const scope: Filter[] =
    states.length > 0 ? others : filters.filter(it => it.by === 'name');
  const all = select(scope, question);
  const failing = difference(all, question.items);
  const noteOf = noteShowing(shown, question);
  if (failing.length === 0 || failing.length === all.length) {
    const verdict = question.items.length > 0 ? 'Yes.' : 'No.';
    return {
      sentences: [verdict, `You have ${described(question)}.`],
      items: all,
      noteOf,
    };
  }
  const which =
    failing.length > NAMED_IN_TEXT
      ? `the ${failing.length} below`
      : namesOf(failing);
  return {
    sentences: [
      `No, not ${which}.`,
      `Out of ${describe(all, scope, question)}, you have ${describe(question.items, difference(filters, scope), question)}.`,
    ],
    items: failing,
    noteOf,
  };
}

/** Any question about the fields of the records. */
export function aboutThings(question: Question): Finding {
  const { query, items, isParticular } = question;
  const { filters, fields, groupBy, order, tally } = query;
  const names = filters.filter(namesThings);
  const named = names.map(name => select([name], question));
  const sides = alternativesIn(filters).find(alike => alike.length > 1);
  const isCounted =
    tally === 'count' && fields.length === 0 && filters.length === names.length;
  // One thing's loss is given as a share of its own price.
  const isShared = tally === 'share' && !(isParticular && fields[0] === 'loss');
  const isSummed = tally === 'average' || isShared || isCounted;

  if (groupBy && tally === 'lacking') return groupsLacking(question, groupBy);
  if (
    named.length > 0 &&
    named.every(({ length }) => length === 1) &&
    !isSummed
  ) {
    const [only] = named.flat();
    if (tally === 'compare' && order && named.length === 1 && fields.length < 2)
      return beyond(only!, question);
    // "Is my drill in the garage?" is answered by where it is.
    if (!sides?.some(it => it.by === 'name' && !namesThings(it)))
      return particulars({ ...question, items: uniq(named.flat()) });
  }
  const shown = fieldsShown(query);
  if (tally === 'every') return checked(question, shown);
  if (items.length === 0) {
    return {
      sentences: [`You have ${described(question)}.`],
      items: named.flat(),
      noteOf: noteShowing(shown, question),
    };
  }
  if (
    sides &&
    !groupBy &&
    !query.limit &&
    (order ?? tally ?? fields.find(isMoney))
  ) {
    const answer = compared(question, sides);
    if (answer) return answer;
  }
  if (
    isParticular &&
    !isSummed &&
    (!order || groupBy) &&
    (fields.length > 0 || groupBy || tally === 'compare' || items.length === 1)
  )
    return particulars(question);
  if (groupBy) return grouped(question, groupBy);
  if (order)
    return (
      (sides && sides[0]?.by !== 'name' && compared(question, sides)) ||
      ranked(question, shown)
    );

  const finding = totalled(question, shown);
  return {
    ...finding,
    sentences: [...finding.sentences, ...aboutLists(question)],
  };
}
