import {
  type AdviceFacts,
  adviseOn,
  repairLimit,
  tipsFor,
  type Topic as TipTopic,
} from '../../belongings/advice';
import { isOwned, type Item, type NextStep } from '../../schemas';
import type { Finding, Question } from '../finding';
import type { Field, Topic } from '../query';
import { ageOf, FACTS } from '../things/facts';
import { STATES } from '../things/states';
import { exactly, inNumber, joined, type Optional, quoted } from '../wording';

import { againstSum } from './letGo';
import { factsAbout } from './things';

type Adviser = (facts: AdviceFacts, question: Question) => Optional[];

const tipOn = (about: TipTopic, facts: AdviceFacts): Optional =>
  tipsFor(facts).find(({ topic }) => topic === about)?.text;

function verdictOn(facts: AdviceFacts): string {
  const { headline, reason } = adviseOn(facts);
  return `${quoted(facts.item.name)}: ${headline}. ${reason}.`;
}

const also = (field: Field, item: Item, question: Question): string =>
  `It ${FACTS[field](item, question)}.`;

const parting: Adviser = (facts, question) => {
  const { verdict } = adviseOn(facts);
  const { item, resaleMinor } = facts;
  const { sum } = question.query;
  const isTold =
    resaleMinor !== null &&
    (!!sum || (verdict === 'keep' && !item.sentimental));
  const isOwnMoney = item.currency === question.home.currency;
  return [
    verdictOn(facts),
    isTold && also('resale', item, question),
    isTold && isOwnMoney && againstSum(question, resaleMinor),
    !isTold && verdict === 'sell' && tipOn('resale', facts),
  ];
};

/** A quote settles what the item's own advice leaves to the price of the repair. */
function onQuote(facts: AdviceFacts, question: Question): Optional {
  const { item, replacementMinor, valueMinor, money } = facts;
  const { sum } = question.query;
  const isCovered = STATES.covered[2](item, question);
  if (
    !sum ||
    !replacementMinor ||
    isCovered ||
    item.sentimental ||
    item.currency !== question.home.currency
  )
    return null;
  const limit = repairLimit(facts, replacementMinor);
  const [verb, side] =
    sum < limit ? ['Repair', 'under'] : ['Replace', 'not under'];
  return joined([
    `${quoted(item.name)}: ${verb} it. At ${exactly(question, sum)}, the repair is ${side} the ${money(limit)} at which buying new is better.`,
    sum < limit &&
      valueMinor !== null &&
      sum > valueMinor &&
      `It is more than the ${money(valueMinor)} that it is worth, though.`,
  ]);
}

/** The item's own advice, were it in poor condition: the record may not know yet. */
const mending: Adviser = (facts, question) => {
  const { item, upkeepMinor, replacementMinor } = facts;
  const age = ageOf(item, question);
  const { verdict, headline, reason } = adviseOn({
    ...facts,
    idle: false,
    item: { ...item, status: 'active', condition: 'poor' },
  });
  const why = reason.replace(
    'In poor condition',
    item.condition === 'poor' ? '$&' : 'It is faulty',
  );
  const isKnown = question.query.isBroken || item.condition === 'poor';
  return [
    (verdict === 'repair' && onQuote(facts, question)) ||
      `${quoted(item.name)}${isKnown ? '' : ', if it needs a repair'}: ${headline}. ${why}.`,
    age && `It is ${age} old, and ${FACTS.life(item, question)}.`,
    also('warranty', item, question),
    upkeepMinor > 0 && also('upkeep', item, question),
    replacementMinor !== null &&
      `A new one would cost about ${facts.money(replacementMinor)}.`,
  ];
};

const replacing: Adviser = (facts, question) => [
  verdictOn(facts),
  also('life', facts.item, question),
  facts.replacementMinor !== null && also('replacement', facts.item, question),
  tipOn('planning', facts),
];

const ADVISERS: Partial<Record<Topic, Adviser>> = {
  sell: parting,
  donate: parting,
  letGo: parting,
  keep: parting,
  repair: mending,
  replace: replacing,
  care: facts => [
    `${quoted(facts.item.name)}: ${tipOn('maintenance', facts)}`,
    facts.item.maintenanceNote &&
      `Your note says ${quoted(facts.item.maintenanceNote)}`,
  ],
  store: facts => [`${quoted(facts.item.name)}: ${tipOn('storage', facts)}`],
  insure: (facts, question) => [
    factsAbout(facts.item, ['insurance', 'value', 'replacement'], question),
    tipOn('insurance', facts),
  ],
};

function stepsFor({ query, items, factsOf }: Question): NextStep[] {
  if (query.topic === 'insure') return ['insure'];
  if (ADVISERS[query.topic] !== parting) return [];
  return (['sell', 'donate'] as const).filter(step =>
    items.every(item => adviseOn(factsOf(item)).verdict === step),
  );
}

/** Advice on things that were named, as their screens give it. Null on other topics. */
export function adviceOn(question: Question): Finding | null {
  const { query, items, factsOf } = question;
  const advise = ADVISERS[query.topic];
  if (!advise) return null;
  const [first, ...others] = items.map(item =>
    isOwned(item)
      ? inNumber(item, joined(advise(factsOf(item), question)))
      : factsAbout(item, [], question),
  );
  return {
    sentences: [first],
    lines: others,
    items,
    nextSteps: stepsFor(question),
  };
}
