import { isOwned, type Item } from '../schemas';

import { insurance } from './answers/insurance';
import { donate, keep, letGo, sell, store } from './answers/letGo';
import { lists } from './answers/lists';
import { looks } from './answers/looks';
import { noteShowing } from './answers/notes';
import { adviceOn } from './answers/oneThing';
import { overview, trend } from './answers/overview';
import { replace } from './answers/planning';
import { reminders } from './answers/reminders';
import { save } from './answers/saving';
import { buy, typicalPrice } from './answers/shopping';
import { aboutThings } from './answers/things';
import {
  nearestQuestions,
  noSuchPlace,
  notesMentioning,
  notFollowed,
  SMALL_TALK,
  unclear,
} from './answers/unclear';
import { maintenance } from './answers/upkeep';
import { calendar, outfits } from './answers/wearing';
import type { Context } from './evidence';
import { described, type Finding, type Question } from './finding';
import {
  type Filter,
  isSmallTalk,
  type NameFilter,
  type PlaceFilter,
  type Query,
  type Topic,
} from './query';
import type { Reading } from './reading/grammar/readQuery';
import { typedName } from './things/describe';
import { itemsCalled, nearestTo } from './things/names';
import { namesThings, passing, select } from './things/select';
import { namesOf, quoted } from './wording';

/** Up to this many things that answer to one name are each spoken of. */
const FEW = 3;

const ANSWERS: Record<Topic, (question: Question) => Finding> = {
  things: aboutThings,
  overview,
  trend,
  reminders,
  lists,
  looks,
  outfits,
  calendar,
  sell,
  donate,
  letGo,
  keep,
  store,
  care: maintenance,
  repair: maintenance,
  replace,
  insure: insurance,
  buy,
  save,
  ...SMALL_TALK,
};

export function questionFor(query: Query, context: Context): Question {
  const names = query.filters.filter(namesThings);
  // A ranking of "those" keeps to the time that they were found by.
  const inherited = query.filters.flatMap(it =>
    it.by === 'name' && (query.order ?? query.groupBy)
      ? it.terms.flatMap(term => term.origin ?? [])
      : [],
  );
  const [during] = [...query.filters, ...inherited].flatMap(it =>
    it.by === 'date' &&
    !it.isNegated &&
    (it.field === 'uses' || it.field === 'upkeep')
      ? it.period
      : [],
  );
  const items = select(query.filters, { ...context, during });
  const isParticular = items.length > 0 && items.length <= FEW * names.length;
  return { ...context, during, query, items, isParticular };
}

function after(sentence: string, finding: Finding): Finding {
  return { ...finding, sentences: [sentence, ...finding.sentences] };
}

/** Says that a name matches nothing, then answers for the rest, or for what is nearest. */
function withoutName(name: NameFilter, question: Question): Finding {
  const { query } = question;
  const typed = typedName(name);
  if (!typed)
    return {
      sentences: ['Which thing do you mean? Give me its name.'],
      isPartial: true,
      isDeclined: true,
    };

  const none = `I found nothing called ${quoted(typed)} among your things.`;
  const answerFor = (filters: Filter[]): Finding =>
    answer(questionFor({ ...query, filters }, question));
  const others = query.filters.filter(filter => filter !== name);
  const owners = passing(others.filter(namesThings), question);
  const notes = notesMentioning(typed.split(' '), owners).slice(0, FEW);
  if (notes.length > 0) {
    return {
      sentences: notes.map(note => note.sentence),
      items: notes.map(note => note.item),
    };
  }

  const found = nearestTo(name, question);
  const near = found.some(isOwned) ? found.filter(isOwned) : found;
  if (near.length === 1) {
    const instead: Filter = {
      by: 'name',
      terms: [{ text: typed, ids: [near[0]!.id] }],
    };
    const finding = answerFor([...others, instead]);
    return after(`${none} The nearest is ${namesOf(near)}.`, {
      ...finding,
      nextSteps: [],
    });
  }
  if (others.some(namesThings) && query.topic !== 'looks')
    return after(none, answerFor(others));
  if (near.length > 0) {
    return {
      sentences: [none, 'These are the nearest.'],
      items: near,
      about: [],
      noteOf: noteShowing(query.fields, question),
    };
  }

  const isPriced =
    query.fields.includes('replacement') || query.topic === 'replace';
  return {
    sentences: [none, isPriced && typicalPrice(question)?.sentence],
    // "Where is Paris?" may be no question about the home at all.
    isPartial: !name.isDefinite && !name.terms.some(term => term.kinds),
    isDeclined: true,
  };
}

function isMissing(filter: Filter, context: Context): filter is NameFilter {
  if (filter.by !== 'name') return false;
  const { terms } = filter;
  if (terms.some(term => term.ids?.length)) return false;
  const isNamed =
    namesThings({ ...filter, isNegated: false }) ||
    terms.some(term => Object.keys(term).length === 1);
  return isNamed && itemsCalled(filter, context).length === 0;
}

function answer(question: Question): Finding {
  const { query, items, everything, isParticular } = question;
  const { topic, filters } = query;
  // These have an answer even when nothing that is owned matches.
  const isPlan = topic === 'save' && (everything[0] ?? query.saving?.goal);
  if (isSmallTalk(topic) || topic === 'buy' || isPlan)
    return ANSWERS[topic](question);
  if (everything.length === 0)
    return { sentences: ['Add a few of your things first, and ask me again.'] };

  const nowhere = filters.find(
    (it): it is PlaceFilter => 'keys' in it && it.keys.length === 0,
  );
  if (nowhere) return { ...noSuchPlace(question, nowhere), isDeclined: true };
  const missing = filters.find(filter => isMissing(filter, question));
  if (missing) return withoutName(missing, question);

  if (items.length === 0 && topic !== 'things' && topic !== 'looks')
    return { sentences: [`You have ${described(question)}.`] };
  // Things of one kind are cared for alike, so a few speak for them all.
  const isTip =
    (topic === 'care' || topic === 'store') && filters.some(namesThings);
  const advised: Item[] = isParticular
    ? items
    : isTip
      ? items.slice(0, FEW)
      : [];
  return (
    (advised.length > 0 && adviceOn({ ...question, items: advised })) ||
    ANSWERS[topic](question)
  );
}

/** Answers what was understood, and owns up to the rest. */
export function investigate(
  { query, unread, isUnclear, isHarmless }: Reading,
  context: Context,
): Finding {
  const question = questionFor(query, context);
  if (unread.length === 0) return answer(question);

  const named = query.filters.flatMap(it =>
    isMissing(it, context) ? typedName(it).split(' ') : [],
  );
  const [note] = question.isParticular
    ? unread.flatMap(word => notesMentioning([word], question.items))
    : notesMentioning(
        [...unread, ...named],
        named.length > 0 ? context.everything : [],
      );
  if (note) return { sentences: [note.sentence], items: [note.item] };
  if (isSmallTalk(query.topic)) return answer(question);
  if (
    isUnclear ||
    !(isHarmless || question.isParticular || query.topic === 'looks')
  )
    return unclear(question, unread);
  return after(`${notFollowed(unread)}, so this answers the rest.`, {
    suggestions: nearestQuestions(question),
    ...answer(question),
    nextSteps: [],
    isPartial: true,
  });
}
