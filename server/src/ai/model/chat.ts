import { z } from 'zod';

import { questionsOf, summarise } from '@almirah/core/assistant';
import { toMajor } from '@almirah/core/basics/money';
import { clipped } from '@almirah/core/basics/text';
import {
  type ChatResponse,
  MAX_ANSWER_LENGTH,
  NEXT_STEPS,
  type Summary,
  type SummaryItem,
} from '@almirah/core/schemas';

import type { ChatInput, Job } from '../provider';
import type { TextModelSettings } from '../settings';

import { oneOf, prose, rowNumber, upTo } from './answerFields';
import { complete } from './completion';
import { ModelFailure } from './failure';

/** Small local models have little context, so names and old turns are clipped. */
const NAME_LENGTH = 60;
const TURN_LENGTH = 400;
const TURNS = 6;
const MAX_LINKED = 20;
/** A fence, an object, a list or one of the answer's own fields. */
const START_OF_JSON =
  /```|\{\s*["']?\w+["']?\s*:|\[\s*[[{"]|\[[\d,\s]+\]\s*$|"(items|nextStep)"\s*:/;

const INSTRUCTIONS = `You are the assistant in Almirah, an app that records a person's belongings. Answer their question with practical advice on using, maintaining, storing, insuring, selling, replacing or buying things.
"totals" covers everything they own: quote it and never add up the rows, which may be only a selection. Each row of "items" is [number, name, category, value, status, days unused]. If the data cannot answer the question, say so.
Fields:
- answer: a few plain sentences in the language of the question. No Markdown. Call items by name, never by number.
- items: the numbers of up to ${MAX_LINKED} rows that the answer is about, most important first.
- nextStep: ${NEXT_STEPS.join(', ')} if you advise that for all of those items, otherwise null.`;

const answer = z.object({
  answer: prose(MAX_ANSWER_LENGTH),
  items: upTo(MAX_LINKED, rowNumber).catch([]),
  nextStep: oneOf(NEXT_STEPS),
});

function rowOf(item: SummaryItem, number: number, usual: string): unknown[] {
  const { name, category, valueMinor, currency = usual } = item;
  const amount = valueMinor === null ? null : toMajor(valueMinor, currency);
  const value =
    amount === null || currency === usual ? amount : `${amount} ${currency}`;
  const shortName = clipped(name, NAME_LENGTH);
  return [number, shortName, category, value, item.status, item.idleDays];
}

function describe({ items, totals }: Summary): object {
  const major = (minor: number): number => toMajor(minor, totals.currency);
  return {
    totals: {
      currency: totals.currency,
      items: totals.count,
      value: major(totals.valueMinor),
      paid: major(totals.purchaseMinor),
      itemsWithNoValue: totals.unvalued,
      itemsInOtherCurrencies: totals.otherCurrencies,
      idleItems: totals.idle.count,
      idleValue: major(totals.idle.valueMinor),
      categories: totals.categories.map(({ name, count, valueMinor }) => ({
        name,
        items: count,
        value: major(valueMinor),
      })),
    },
    items: items.map((item, index) => rowOf(item, index + 1, totals.currency)),
  };
}

function summaryFor({
  question,
  summary,
  evidence,
  history,
}: ChatInput): Summary {
  const { items, totals } = summary ?? {};
  if (items && totals) return { items, totals };
  return { ...summarise(question, evidence, questionsOf(history)), ...summary };
}

export async function chat(
  settings: TextModelSettings,
  input: ChatInput,
  job: Job,
): Promise<ChatResponse> {
  const { question, history = [], evidence } = input;
  const own = new Map(evidence.items.map(item => [item.id, item]));
  const summary = summaryFor(input);
  const sent = summary.items.filter(({ id }) => own.has(id));
  const data = {
    today: evidence.home.today,
    ...describe({ ...summary, items: sent }),
    earlierTurns: history
      .slice(-TURNS)
      .map(({ role, text }) => [role, clipped(text, TURN_LENGTH)]),
    question,
  };
  const said = await complete(
    settings,
    { name: 'chat', instructions: INSTRUCTIONS, data, answer },
    job,
  );
  const words = said.answer.split(START_OF_JSON)[0]?.trim();
  if (!words || (words.endsWith(':') && words !== said.answer)) {
    throw new ModelFailure('unreadable', 'The answer is empty or is JSON');
  }

  // The rows do not say what is sentimental, so that rule is kept here.
  const parting = said.nextStep === 'sell' || said.nextStep === 'donate';
  const itemRefs = [
    ...new Set(said.items.flatMap(number => sent[(number ?? 0) - 1]?.id ?? [])),
  ].filter(id => !(parting && own.get(id)?.sentimental));

  return {
    text: words,
    itemRefs,
    itemNotes: [],
    nextSteps: said.nextStep && itemRefs.length > 0 ? [said.nextStep] : [],
    moreRefs: [],
    looks: [],
    suggestions: [],
    source: 'model',
  };
}
