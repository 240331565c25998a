import { plainWords } from '../basics/text';
import type { AdviceFacts } from '../belongings/advice';
import { createSearch } from '../belongings/search';
import { isGarment, isOwned, type Item } from '../schemas';

import { type Evidence, factFinder } from './evidence';
import { type Group, itemsCalled, takeGroups } from './naming';
import { type Period, takePeriod } from './period';
import { readTopic, type Topic } from './topics';

export interface Question {
  typed: string;
  topic: Topic | null;
  evidence: Evidence;
  /** The owned items that it is about. */
  items: Item[];
  /** Those that it would be about, had they not been sold, donated or archived. */
  gone: Item[];
  /** True when it names things, rather than a group of them or everything. */
  named: boolean;
  /** " in Electronics", or nothing. */
  within: string;
  /** A name that nothing has. With `named`, the items are near matches. */
  unknown: string | null;
  period: Period | null;
  factsOf(item: Item): AdviceFacts;
}

/** These ask after particular things, so their other words must name one. */
const LOOK_UPS: (Topic | null)[] = [
  'where',
  'lastUsed',
  'spending',
  'sold',
  'worth',
  'count',
];
/** Only these can be asked of a stretch of time. */
const DATED: (Topic | null)[] = ['spending', 'sold', 'donated', 'underused'];
const ON_WEARING = /\b(wear|wearing|wore|(un)?worn)\b(?! out)/;

interface Reading {
  topic: Topic | null;
  found: readonly Item[];
  named?: boolean;
  groups?: Group[];
  unknown?: string;
}

/** The words that follow "my" or "the" without a break. */
function pointedAt(text: string, words: string[]): string[] {
  const all = text.split(' ');
  const start = all.findIndex(
    (word, index) =>
      words.includes(word) && /^(my|our|the|this)$/.test(all[index - 1] ?? ''),
  );
  if (start < 0) return [];
  const after = all.slice(start);
  const end = after.findIndex(word => !words.includes(word));
  return end < 0 ? after : after.slice(0, end);
}

/** A misspelt name, a word from a note, or the noun that ends a name. */
function nearMatches(items: readonly Item[], words: string[]): Item[] {
  const found = createSearch(items)(words.join(' '));
  return found.length > 0 ? found : itemsCalled(items, words.slice(-1));
}

function read(text: string, evidence: Evidence): Reading {
  // "Kitchen scales" is a thing, though "kitchen" alone is a room.
  const whole = readTopic(text);
  if (whole.words.length > 1 || whole.topic === 'where') {
    const found = itemsCalled(evidence.items, whole.words);
    if (found.length > 0) return { topic: whole.topic, found, named: true };
  }

  // Most homes have a room called Storage, which "storage tips" does not mean.
  const onStorage = whole.topic === 'storage';
  const { groups, rest } = takeGroups(onStorage ? whole.rest : text, evidence);
  const { topic: topicOfRest, words } = readTopic(rest);
  const topic = onStorage ? whole.topic : topicOfRest;
  const pool = evidence.items.filter(item =>
    groups.every(group => group.holds(item)),
  );
  const looksUp = LOOK_UPS.includes(topic);
  const subject = looksUp || !topic ? words : pointedAt(rest, words);
  if (subject.length === 0) return { topic, found: pool, groups };

  const name = subject.join(' ');
  const found = itemsCalled(pool, subject);
  if (found.length > 0) return { topic, found, groups, named: true };
  const near = looksUp ? nearMatches(pool, subject) : [];
  if (near.length > 0) {
    return { topic, found: near, groups, named: true, unknown: name };
  }
  // "Sell my yacht" names a thing. "Sell before the move" does not.
  const pointers = looksUp
    ? ['my', 'our', 'the', 'a', 'an', 'any', 'many']
    : ['my'];
  const meantAThing =
    topic === 'where' ||
    pointers.some(word => ` ${rest}`.includes(` ${word} ${name}`));
  if (meantAThing) return { topic, found: pool, groups, unknown: name };
  // "Worth more than 1,000" is a condition, and to pass over it would mislead.
  return looksUp || !topic
    ? { topic: 'beyond', found: pool, groups }
    : { topic, found: pool, groups };
}

export function readQuestion(typed: string, evidence: Evidence): Question {
  const text = plainWords(typed);
  const { topic } = readTopic(text);
  const { period, rest } = DATED.includes(topic)
    ? takePeriod(text, evidence.home.today)
    : { period: null, rest: text };
  const reading = read(plainWords(rest), evidence);
  const onClothes = !reading.named && ON_WEARING.test(text);
  const found = onClothes ? reading.found.filter(isGarment) : reading.found;
  return {
    typed,
    evidence,
    period,
    topic: reading.topic,
    items: found.filter(isOwned),
    gone: found.filter(item => !isOwned(item)),
    named: reading.named ?? false,
    within: (reading.groups ?? []).map(({ within }) => ` ${within}`).join(''),
    unknown: reading.unknown ?? null,
    factsOf: factFinder(evidence),
  };
}
