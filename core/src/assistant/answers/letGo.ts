import { plural } from '../../basics/text';
import { adviseOn, type Verdict } from '../../belongings/advice';
import { isIdleIn } from '../../belongings/browse';
import { daysUnused } from '../../belongings/value';
import type { Item } from '../../schemas';
import {
  among,
  type AmountOf,
  dearestFirst,
  type Finding,
  highestFirst,
  leftOut,
  type Question,
  sumOf,
} from '../finding';
import { exactly, inNumber, type Optional, quoted, roughly } from '../wording';

import { noteShowing } from './notes';

/** As many as the dashboard shows. */
const MOST_USED = 5;

/** The same verdict as the item's own screen gives, longest idle first. */
export function idleAdvisedTo(
  verdict: Verdict,
  { items, home, factsOf }: Question,
): Item[] {
  return highestFirst(
    items.filter(
      item =>
        isIdleIn(home, item) && adviseOn(factsOf(item)).verdict === verdict,
    ),
    item => daysUnused(item, home.today),
  );
}

export function resaleOf({ factsOf }: Question): AmountOf {
  return item => factsOf(item).resaleMinor ?? factsOf(item).valueMinor;
}

/** How what a sale would raise stands to the sum that was named. */
export function againstSum(question: Question, raised: number): Optional {
  const { sum } = question.query;
  if (!sum || sum === raised) return null;
  return raised < sum
    ? `That is ${roughly(question, sum - raised)} short of ${exactly(question, sum)}.`
    : `That is ${roughly(question, raised - sum)} more than ${exactly(question, sum)}.`;
}

export function sell(question: Question): Finding {
  const { factsOf, query } = question;
  const fetches = resaleOf(question);
  const items: Item[] = [];
  let raised = 0;
  for (const item of dearestFirst(
    question,
    idleAdvisedTo('sell', question),
    fetches,
  ).slice(0, query.limit)) {
    if (query.sum && raised >= query.sum) break;
    items.push(item);
    raised += sumOf(question, [item], fetches);
  }
  if (items.length === 0) {
    const listed = question.items.filter(item => item.status === 'for_sale');
    const none = `Nothing idle${among(question)} is worth the trouble of selling just now.`;
    const already =
      listed.length > 0 &&
      `You already have ${plural(listed.length, 'item')} marked for sale.`;
    return { sentences: [none, already], items: listed };
  }

  const lossOf = (item: Item): number => factsOf(item).yearlyLossMinor;
  const [fastest] = dearestFirst(question, items.filter(lossOf), lossOf);
  return {
    sentences: [
      `${plural(items.length, 'idle item')}${among(question)} could resell for about ${roughly(question, raised)}.`,
      againstSum(question, raised),
      leftOut(question, items, fetches),
      items.length > 1 &&
        fastest &&
        `Start with ${quoted(fastest.name)}: ${inNumber(fastest, 'it loses value fastest')}.`,
    ],
    items: highestFirst(items, item => Number(item === fastest)),
    noteOf: noteShowing(['resale', 'idle'], question),
    nextSteps: ['sell'],
  };
}

export function donate(question: Question): Finding {
  const { limit } = question.query;
  const items = idleAdvisedTo('donate', question).slice(0, limit);
  if (items.length === 0) {
    const none = `I see nothing${among(question)} to give away yet. I look for things that sit idle and would fetch too little to sell.`;
    return { sentences: [none] };
  }
  return {
    sentences: [
      `${plural(items.length, 'idle item')}${among(question)} would fetch too little to be worth selling, but could be donated.`,
    ],
    items,
    noteOf: noteShowing(['idle'], question),
    nextSteps: ['donate'],
  };
}

/** It offers no next step, since one would act on both kinds of item. */
export function letGo(question: Question): Finding {
  const both = [sell(question), donate(question)];
  return {
    sentences: both.flatMap(({ sentences }) => sentences),
    items: both.flatMap(({ items = [] }) => items),
    noteOf: item => ({ caption: adviseOn(question.factsOf(item)).headline }),
  };
}

export function keep(question: Question): Finding {
  const { items, home, factsOf } = question;
  const dear = items.filter(item => item.sentimental);
  const used = highestFirst(
    items.filter(
      it =>
        it.useCount > 0 &&
        it.status === 'active' &&
        !it.sentimental &&
        !isIdleIn(home, it),
    ),
    item => item.useCount,
  ).slice(0, MOST_USED);
  return {
    sentences: [
      `Keep what means something to you, and what you use${among(question)}.`,
      `You have marked ${plural(dear.length, 'item')} as sentimental, which I never offer for sale or donation.`,
      used.length > 0 &&
        `After those come the ${used.length} that you use most.`,
    ],
    items: [...dear, ...used],
    noteOf: item => ({ caption: adviseOn(factsOf(item)).reason }),
  };
}

export function store(question: Question): Finding {
  const items = idleAdvisedTo('keep', question);
  const stored = question.items.filter(item => item.status === 'stored');
  const inStorage =
    stored.length > 0 &&
    `You already have ${plural(stored.length, 'item')} in storage.`;
  const tip = 'Put things away clean and dry, in labelled boxes off the floor.';
  if (items.length === 0) {
    return {
      sentences: [
        `Nothing${among(question)} needs putting away.`,
        tip,
        inStorage,
      ],
      items: stored,
    };
  }
  return {
    sentences: [
      `${plural(items.length, 'idle item')}${among(question)} ${items.length > 1 ? 'are' : 'is'} worth keeping, and could go into storage.`,
      tip,
      inStorage,
    ],
    items,
    noteOf: noteShowing(['idle'], question),
    nextSteps: ['store'],
  };
}
