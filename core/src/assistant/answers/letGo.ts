import { daysBetween } from '../../basics/dates';
import { plural } from '../../basics/text';
import { adviseOn, type Verdict } from '../../belongings/advice';
import { type Home, isIdleIn } from '../../belongings/browse';
import { daysUnused } from '../../belongings/value';
import type { Item } from '../../schemas';
import {
  type AmountOf,
  dearestFirst,
  type Finding,
  highestFirst,
  leftOut,
  type Note,
  roughly,
  sumOf,
  valueOf,
} from '../finding';
import type { Question } from '../question';

function idleItems(items: Item[], home: Home): Item[] {
  return highestFirst(
    items.filter(item => isIdleIn(home, item)),
    item => daysUnused(item, home.today),
  );
}

/** The same verdict as the item's own screen gives. */
export function idleAdvisedTo(verdict: Verdict, question: Question): Item[] {
  return idleItems(question.items, question.evidence.home).filter(item => {
    const facts = question.factsOf(item);
    return facts.idle && adviseOn(facts).verdict === verdict;
  });
}

export function resaleOf({ factsOf }: Question): AmountOf {
  return item => factsOf(item).resaleMinor ?? factsOf(item).valueMinor;
}

function idleNote(
  { evidence }: Question,
  amountOf: AmountOf,
  amountLabel?: string,
): (item: Item) => Note {
  return item => ({
    caption: `Idle ${plural(daysUnused(item, evidence.home.today), 'day')}`,
    amountMinor: amountOf(item),
    amountLabel,
  });
}

export function underused(question: Question): Finding {
  const { within, period } = question;
  const { home } = question.evidence;
  const idleDays = period
    ? Math.max(0, daysBetween(period.from, home.today))
    : home.idleDays;
  const items = idleItems(question.items, { ...home, idleDays });
  const unused = `gone unused for over ${plural(idleDays, 'day')}`;
  if (items.length === 0) {
    return { sentences: [`Nothing${within} has ${unused}.`] };
  }
  const worth = sumOf(question, items, valueOf(question));
  return {
    sentences: [
      `${plural(items.length, `item${within} has`, `items${within} have`)} ${unused}.`,
      worth > 0 && `That is ${roughly(question, worth)} sitting idle.`,
      worth > 0 && leftOut(question, items),
    ],
    items,
    noteOf: idleNote(question, valueOf(question)),
    nextSteps: ['sell', 'donate'],
  };
}

export function resale(question: Question): Finding {
  const { within, factsOf } = question;
  const fetches = resaleOf(question);
  const items = dearestFirst(
    question,
    idleAdvisedTo('sell', question),
    fetches,
  );
  if (items.length === 0) {
    const listed = question.items.filter(item => item.status === 'for_sale');
    const none = `Nothing idle${within} is worth the trouble of selling just now.`;
    const already =
      listed.length > 0 &&
      `You already have ${plural(listed.length, 'item')} marked for sale.`;
    return { sentences: [none, already] };
  }

  const lossOf = (item: Item): number => factsOf(item).yearlyLossMinor;
  const [fastest] = dearestFirst(question, items.filter(lossOf), lossOf);
  return {
    sentences: [
      `${plural(items.length, 'idle item')}${within} could resell for about ${roughly(question, sumOf(question, items, fetches))}.`,
      leftOut(question, items),
      items.length > 1 &&
        fastest &&
        `Start with “${fastest.name}”: it loses value fastest.`,
    ],
    items: highestFirst(items, item => Number(item === fastest)),
    noteOf: idleNote(question, fetches, 'resale'),
    nextSteps: ['sell'],
  };
}

export function donate(question: Question): Finding {
  const { within } = question;
  const items = idleAdvisedTo('donate', question);
  if (items.length === 0) {
    const none = `I see nothing${within} to give away yet. I look for things that sit idle and would fetch too little to sell.`;
    return { sentences: [none] };
  }
  return {
    sentences: [
      `${plural(items.length, 'idle item')}${within} would fetch too little to be worth selling, but could still be of use to someone.`,
    ],
    items,
    noteOf: idleNote(question, valueOf(question)),
    nextSteps: ['donate'],
  };
}

/** It offers no next step, since one would act on both kinds of item. */
export function letGo(question: Question): Finding {
  const both = [resale(question), donate(question)];
  return {
    sentences: both.flatMap(({ sentences }) => sentences),
    items: both.flatMap(({ items = [] }) => items),
    noteOf: item => ({ caption: adviseOn(question.factsOf(item)).headline }),
  };
}

export function storage(question: Question): Finding {
  const { within } = question;
  const items = idleAdvisedTo('keep', question);
  const stored = question.items.filter(item => item.status === 'stored');
  const inStorage = `You have ${plural(stored.length, 'item')}${within} in storage.`;
  if (items.length === 0) {
    return {
      sentences: [
        stored.length > 0 && inStorage,
        `Nothing${stored.length > 0 ? ' else' : within} needs putting away.`,
      ],
      items: stored,
    };
  }
  return {
    sentences: [
      `${plural(items.length, `item${within} is`, `items${within} are`)} idle but worth keeping, and could go into storage.`,
      'Put things away clean and dry, in labelled boxes off the floor.',
      stored.length > 0 && inStorage,
    ],
    items,
    noteOf: idleNote(question, valueOf(question)),
    nextSteps: ['store'],
  };
}
