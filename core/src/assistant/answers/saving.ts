import { addDays, addMonths, daysBetween, formatDay } from '../../basics/dates';
import { plural } from '../../basics/text';
import { isOwned } from '../../schemas';
import {
  among,
  amountOf,
  type Finding,
  leftOut,
  type Question,
  sumOf,
} from '../finding';
import type { Saving } from '../query';
import { whole } from '../reading/words/dates';
import { bounded } from '../reading/words/times';
import { measure } from '../things/figures';
import { exactly, namesOf, type Optional, roughly } from '../wording';

import { idleAdvisedTo, resaleOf } from './letGo';
import { horizonOf, wearingOut, wearNote } from './planning';
import { typicalPrice } from './shopping';
import { factsAbout } from './things';

const DAYS_IN = { week: 7, month: 365.25 / 12 };

function salesCouldRaise(question: Question): Optional {
  const items = question.everything.filter(isOwned);
  const sellable = idleAdvisedTo('sell', { ...question, items });
  const raised = sumOf(question, sellable, resaleOf(question));
  return (
    raised > 0 &&
    `Selling ${plural(sellable.length, 'idle item')} could raise about ${roughly(question, raised)}.`
  );
}

function schedule(
  question: Question,
  { goal, saved = 0, rate, per }: Saving,
): Optional[] {
  const { period } = question.query;
  const { today } = question.home;
  const money = (minor: number): string => exactly(question, minor);
  // What is wanted "next year" or "in June" is to be had by its first day.
  const end = period ? bounded('by', period, today).to : addMonths(today, 12);
  const steps = Math.max(1, Math.round(daysBetween(today, end) / DAYS_IN[per]));
  if (end < today)
    return [`${formatDay(end)} has passed. Give me a day that lies ahead.`];
  if (!goal)
    return [
      `${money(rate!)} a ${per} comes to ${money(rate! * steps)} in ${plural(steps, per)}.`,
    ];
  if (saved >= goal) return [`You already have the ${money(goal)}.`];

  const start =
    saved > 0 &&
    `You have ${money(saved)}, so ${money(goal - saved)} is left to save.`;
  if (rate) {
    const needed = Math.ceil((goal - saved) / rate);
    const isNear = needed * DAYS_IN[per] < 100 * 365;
    const day =
      isNear &&
      (per === 'week' ? addDays(today, needed * 7) : addMonths(today, needed));
    return [
      start,
      `At ${money(rate)} a ${per}, you will have ${money(goal)} in ${plural(needed, per)}${day ? `, by ${formatDay(day)}` : ''}.`,
    ];
  }
  return [
    start,
    `Set aside ${money(Math.ceil((goal - saved) / steps))} a ${per} to have ${money(goal)} in ${plural(steps, per)}, by ${formatDay(end)}.`,
    !period && 'You gave no date, so I took a year.',
  ];
}

/** With no sum named, the plan is for what will wear out. */
function forReplacements(question: Question): Finding {
  const items = wearingOut(question);
  const price = amountOf(question, 'replacement');
  const cost = sumOf(question, items, price);
  const { years, when } = horizonOf(question);
  return {
    sentences: [
      items.length > 0
        ? `Set aside ${roughly(question, Math.ceil(cost / Math.max(1, Math.round(12 * years))))} a month. That covers ${plural(items.length, 'item')}${among(question)} in use and likely to wear out ${when}, at about ${roughly(question, cost)}.`
        : `Nothing that you use${among(question)} is due to wear out ${when}, so nothing needs setting aside.`,
      leftOut(question, items, price),
      salesCouldRaise(question),
      'For something new, give me its price: “Save 900 in 6 months”.',
    ],
    items,
    noteOf: wearNote(question),
  };
}

export function save(question: Question): Finding {
  const { query, items, isParticular } = question;
  const saving = query.saving!;
  if (saving.goal || (saving.rate && query.filters.length === 0)) {
    return {
      sentences: [...schedule(question, saving), salesCouldRaise(question)],
    };
  }
  const typical = typicalPrice(question);
  const goal = isParticular
    ? sumOf(question, items, amountOf(question, 'replacement'))
    : typical?.amountMinor;
  if (!goal) return forReplacements(question);
  // With no day given, it is wanted when the old one wears out.
  const [only] =
    items.length === 1 && !query.period && !saving.rate ? items : [];
  const days = Math.ceil(
    365 * ((only && measure('life', only, question)) ?? 0),
  );
  const end = days > 0 && whole('day', addDays(question.home.today, days));
  const plan = {
    ...question,
    query: { ...query, period: end || query.period },
  };
  return {
    sentences: [
      isParticular
        ? `Replacing ${namesOf(items)} would cost about ${roughly(question, goal)}.`
        : typical?.sentence,
      end && factsAbout(items[0]!, ['life'], question),
      ...schedule(plan, { ...saving, goal }),
      salesCouldRaise(question),
    ],
    items: isParticular ? items : [],
  };
}
