import { type Day, daysBetween, formatDay } from '../../../basics/dates';
import type { DateFilter, Filter, Period, Topic } from '../../query';
import type { Cue } from '../words/cues';
import { EARLIEST } from '../words/dates';
import type { Tag } from '../words/tags';
import { before, timeAt } from '../words/times';

import { asksLife, asksPriceNow } from './fields';
import { isCue, isNoun, type Sentence } from './sentence';

type Event = DateFilter['field'];

const EVENTS: [Event, Cue[]][] = [
  ['bought', ['buy', 'pay', 'spend', 'cost', 'newOne']],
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
  return event === 'bought' && s.has('repair', 'repaired', 'care')
    ? 'upkeep'
    : event;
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

/** A day to come is only why a thing is looked for: "I need the tent on Saturday". */
export function isOccasion(s: Sentence, { time }: Tag, today: Day): boolean {
  if (time && time.past.from > today && s.has('disaster')) return true;
  return (
    time !== undefined &&
    time.future.to >= today &&
    (time.past.from > today || daysBetween(today, time.future.to) <= 31) &&
    s.tags.some(tag => tag.term?.kinds) &&
    (s.has('where') || (s.says('borrow') && s.has('have'))) &&
    !s.has('buy', 'get', 'wear', 'use', 'back', 'due', 'warranty')
  );
}

/** "Under two years left" and "will it last five more?" count from today. */
function lifeLeft(s: Sentence, tag: Tag, today: Day): Filter {
  const { to } = tag.time!.future;
  const years = daysBetween(today, to) / 365.25;
  const isLong =
    s.has('more', 'over', 'atLeast') ||
    /^(more|over|at least)/.test(tag.text) ||
    (s.has('last') && !s.has('less', 'under'));
  const isBeyond = isLong !== s.takeDenial(tag, s.find('last', 'life'));
  s.take(
    tag,
    ...s.tags.filter(it => isCue(it, 'more', 'less', 'than', 'last')),
  );
  return {
    by: 'amount',
    field: 'life',
    least: isBeyond ? years : -Infinity,
    most: isBeyond ? Infinity : years,
    text: `${isBeyond ? 'after' : 'by'} ${formatDay(to)}`,
  };
}

/** Each time belongs to the nearest verb before it, or else the first after it. */
export function readDates(s: Sentence, today: Day): Filter[] {
  return s.left().flatMap((tag): Filter[] => {
    if (!tag.time) return [];
    if (tag.time.past.from === today && asksPriceNow(s)) return [];
    if (tag.time.future.to > today && asksLife(s) && !s.has('buy'))
      return [lifeLeft(s, tag, today)];
    if (isOccasion(s, tag, today)) {
      s.take(tag);
      return [];
    }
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
    const { past, future } = tag.time;
    // What has been had "for more than 3 years" was bought before then.
    const isOwnedLonger =
      !verb &&
      /(over|(more|longer) than|least) (an?|[\d.]+) \w+$/.test(tag.text);
    const period = isAhead ? future : isOwnedLonger ? before(past.from) : past;
    return [
      {
        by: 'date',
        field: isLastUse ? 'lastUsed' : event,
        // What is still to expire before June has not expired already.
        period:
          isAhead && event === 'warranty' && period.from === EARLIEST
            ? { ...period, from: today }
            : period,
        isAge: !verb && !s.has('get'),
        isNegated,
      },
    ];
  });
}

/** A time that is no filter: the calendar's day, or a plan's end. */
export function takePeriod(
  s: Sentence,
  topic: Topic,
  today: Day,
): Period | undefined {
  if (s.has('overdue') && !s.time) return before(today);
  // "For the summer" otherwise says what things suit.
  const season = s.tags.find(it => it.lead === 'for' && it.term && !isNoun(it));
  if (topic === 'save' && season && !s.time)
    return timeAt(`by ${season.text}`, today, 'en')?.future;
  const tag = s.time;
  s.take(tag);
  const looksBack =
    topic === 'trend' || topic === 'outfits'
      ? !s.says('will') &&
        (!/^in (an?|\d{1,3}) /.test(tag?.text ?? '') ||
          s.says('has', 'have', 'did'))
      : s.isPast || s.says('worn', 'been');
  return looksBack && !s.has('plan') ? tag?.time?.past : tag?.time?.future;
}

/** How far ahead to look for what will need replacing or servicing. */
export function takeHorizon(
  s: Sentence,
  topic: Topic,
  today: Day,
): Period | undefined {
  const { text = '', time } = s.time ?? {};
  if (!time || time.future.to <= today || /soon|shortly|about to/.test(text))
    return undefined;
  if (
    !/^(replace|repair|care)$/.test(topic) ||
    s.has('wear', 'use', 'idle', 'buy')
  )
    return undefined;
  s.take(s.time);
  return time.future;
}
