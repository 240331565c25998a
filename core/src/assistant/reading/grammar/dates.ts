import type { Day } from '../../../basics/dates';
import type { DateFilter, Filter } from '../../query';
import type { Cue } from '../words/cues';
import type { Tag } from '../words/tags';

import { isCue, type Sentence } from './sentence';

type Event = DateFilter['field'];

const EVENTS: [Event, Cue[]][] = [
  ['bought', ['buy', 'pay', 'spend', 'cost']],
  ['uses', ['wear', 'use', 'idle', 'unworn']],
  ['warranty', ['warranty', 'covered', 'expire', 'expired']],
  ['status', ['sold', 'donated', 'gone', 'archived']],
  ['loan', ['back', 'due']],
  ['added', ['added']],
  ['upkeep', ['repair', 'repaired']],
];

function eventOf(s: Sentence, tag: Tag): Event | undefined {
  if (isCue(tag, 'sell', 'fetch', 'earn', 'get') && s.hasSold) return 'status';
  if (isCue(tag, 'donate', 'letGo') && s.isPast) return 'status';
  const [event] = EVENTS.find(([, cues]) => isCue(tag, ...cues)) ?? [];
  return event === 'bought' && s.has('repair', 'repaired') ? 'upkeep' : event;
}

/** With no verb, a time is when things were bought: "electronics from 2020". */
function isPurchase(s: Sentence, { text, time }: Tag, today: Day): boolean {
  if (/old|newer|younger|^from/.test(text) || s.has('get')) return true;
  if (s.has('value', 'loss', 'lose', 'gained', 'trend', 'lend')) return false;
  return (
    time!.past.from < today &&
    s.tags.every(it => it.time?.text !== text || it.lead !== 'for')
  );
}

/** Each time belongs to the nearest verb before it, or else the first after it. */
export function readDates(s: Sentence, today: Day): Filter[] {
  return s.left().flatMap((tag): Filter[] => {
    if (!tag.time) return [];
    const isAge = /\bold|newer|younger/.test(tag.text);
    const verb = isAge
      ? undefined
      : [...s.before(tag), ...s.after(tag)].find(it => eventOf(s, it));
    if (!verb && !isPurchase(s, tag, today)) return [];
    s.take(tag);

    const event = verb ? eventOf(s, verb)! : 'bought';
    const isDenied = s.takeDenial(tag, verb);
    const isNegated = isDenied !== isCue(verb, 'idle', 'unworn');
    const isLastUse = event === 'uses' && !isNegated && s.has('last');
    const isAhead =
      (event === 'warranty' || event === 'loan') &&
      !s.isPast &&
      !s.has('expired');
    return [
      {
        by: 'date',
        field: isLastUse ? 'lastUsed' : event,
        period: isAhead ? tag.time.future : tag.time.past,
        isAge: !verb && !s.has('get'),
        isNegated,
      },
    ];
  });
}
