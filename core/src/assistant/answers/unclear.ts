import { uniq } from 'es-toolkit/array';

import {
  capitalise,
  fold,
  listWords,
  plainWords,
  sortByName,
} from '../../basics/text';
import type { Item } from '../../schemas';
import type { Finding, Question } from '../finding';
import type { PlaceFilter, Topic } from '../query';
import { notesOf } from '../things/facts';
import { formsOf, nameOf } from '../things/names';
import { inRoom, type Optional, quoted } from '../wording';

const EXAMPLES = [
  'What is it all worth?',
  'What should I wear today?',
  'What should I sell?',
];
const MOST_NAMED = 12;

const QUESTIONS: Partial<Record<Topic, string>> = {
  sell: 'What should I sell?',
  donate: 'What can I donate?',
  letGo: 'What can I get rid of?',
  keep: 'What should I keep?',
  store: 'What should I put in storage?',
  repair: 'What needs repairs?',
  replace: 'What needs replacing?',
  insure: 'What should I insure?',
  reminders: 'What is due?',
  save: 'Save 900 in 6 months',
  calendar: 'What did I wear yesterday?',
  outfits: 'Which outfit do I wear most?',
};

/** Questions that can be answered, about as much as was understood. */
export function nearestQuestions({
  query,
  items,
  isParticular,
}: Question): string[] {
  const name = isParticular && items[0]?.name;
  const room = query.filters.flatMap(it =>
    it.by === 'room' && it.keys.length > 0 ? inRoom(it.label) : [],
  )[0];
  const when =
    query.filters.flatMap(it => (it.by === 'date' ? it.period.when : []))[0] ??
    'this year';
  const near = [
    ...(name ? [`Tell me about my ${name}`, `Should I keep my ${name}?`] : []),
    room && `What is ${room}?`,
    query.fields.includes('paid') && `What did I spend ${when}?`,
    QUESTIONS[query.topic],
  ];
  return uniq([...near.flatMap(each => each || []), ...EXAMPLES]).slice(
    0,
    EXAMPLES.length,
  );
}

function declining(question: Question, ...sentences: Optional[]): Finding {
  return {
    sentences,
    items: question.isParticular ? question.items : [],
    suggestions: nearestQuestions(question),
    isPartial: true,
    isDeclined: true,
  };
}

const holds = (text: string, word: string): boolean =>
  formsOf(word).some(form => ` ${text} `.includes(` ${form} `));

/** Quotes any note that has the words, or those that its item's name lacks. */
export function notesMentioning(
  words: readonly string[],
  items: readonly Item[],
): { item: Item; sentence: string }[] {
  const forms = words.flatMap(formsOf);
  return items.flatMap(item =>
    notesOf(item)
      // Splitting every note into words is slow, so most are ruled out first.
      .filter(note => forms.some(form => fold(note).includes(form)))
      .filter(note => {
        const rest = words.filter(word => !holds(plainWords(note), word));
        return (
          rest.length < words.length &&
          rest.every(word => holds(nameOf(item), word))
        );
      })
      .map(note => ({
        item,
        sentence: `Your note on ${quoted(item.name)} says ${quoted(note)}`,
      })),
  );
}

export function notFollowed(unread: readonly string[]): string {
  return `I did not follow ${listWords(unread.slice(0, 4).map(quoted))}`;
}

export function unclear(
  question: Question,
  unread: readonly string[],
): Finding {
  return declining(
    question,
    `${notFollowed(unread)}, and I would rather not guess.`,
    'I answer from your records. Can you put it another way?',
  );
}

export const uneven = (question: Question): Finding =>
  declining(question, 'I cannot tell those sides apart. Ask about each.');

export function noSuchPlace(
  question: Question,
  { by, label }: PlaceFilter,
): Finding {
  if (by === 'borrower') {
    return {
      sentences: [`Nothing is recorded as lent to ${capitalise(label)}.`],
      suggestions: ['What have I lent out?'],
    };
  }
  if (by === 'place')
    return { sentences: [`Nothing is recorded as kept ${label}.`] };
  if (by === 'list')
    return { sentences: [`You have no ${label.toLowerCase()}.`] };
  const known =
    by === 'box'
      ? uniq([...question.boxes.values()]).sort()
      : sortByName(Object.values(question.home.rooms)).map(room => room.name);
  return {
    sentences: [
      `You have no ${by} called ${quoted(capitalise(label))}.`,
      known.length > 0 &&
        known.length <= MOST_NAMED &&
        `You have ${listWords(known.map(quoted))}.`,
    ],
    suggestions: known
      .slice(0, EXAMPLES.length)
      .map(name => `What is ${inRoom(name)}?`),
  };
}

export const SMALL_TALK = {
  thanks: (): Finding => ({ sentences: ['You’re welcome.'] }),
  help: (question: Question): Finding =>
    declining(
      question,
      'I answer from your records: where a thing is, what it cost, what it is worth, who has it and when you last used it.',
      'I can also suggest what to wear, what to sell, donate, repair or insure, and what to set aside each month.',
    ),
  command: (question: Question): Finding =>
    declining(
      question,
      'I only answer questions, so I have changed nothing. Open an item to edit it, or add one under Items.',
    ),
  unrecorded: (question: Question): Finding =>
    declining(question, 'I cannot tell: your records do not hold that.'),
};
