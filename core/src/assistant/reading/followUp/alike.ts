import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { listWords } from '../../../basics/text';
import { traitsOf } from '../../../catalogue';
import { isGarment, type Item } from '../../../schemas';
import type { Context } from '../../evidence';
import type { Period, PlaceFilter } from '../../query';
import { DAYS } from '../../things/figures';
import { plainName } from '../../things/names';
import { select } from '../../things/select';
import { has, isCue, isNoun } from '../grammar/sentence';
import { MONTH, shifted, UNIT, WEEKDAY, whole } from '../words/dates';
import { DEFINITE } from '../words/filler';
import type { Tag } from '../words/tags';
import { bounded, timeAt } from '../words/times';

import { type Earlier, isRanking } from './earlier';
import { pronounIn } from './pronouns';

type Meaning = Pick<Tag, 'filter' | 'term' | 'time'> | undefined;
/** What to ask for, to find the things that have this in common with one. */
type Likeness = (item: Item, context: Context) => Meaning;

const A_UNIT = new RegExp(`^(${UNIT})$`);
const A_WEEKDAY = new RegExp(`^(${WEEKDAY})$`);
const A_MONTH = new RegExp(
  `^(?:(?:in|and|about) )?(${MONTH}|(?:the )?\\w+ half)(?: of the year)?$`,
);
const A_PRONOUN = /^(it|that|there)$/;
const SIDE = /^(before|after|since)( that)?$/;
const LINK = /^(as|with|near|next to|before|after|since)$/;
const STEP = new RegExp(
  `\\b(${UNIT})(?: (before|after)( that)?|(?<=the (before|previous) \\w+))$`,
);

function at(by: PlaceFilter['by'], key?: string | null, label = key): Meaning {
  return key && label ? { filter: { by, label, keys: [key] } } : undefined;
}

const place: Likeness = item => at('place', item.place);
const box: Likeness = (item, context) =>
  at('box', context.boxes.get(item.id)) ?? place(item, context);
const room: Likeness = ({ roomId }, { home }) =>
  at('room', roomId, home.rooms[roomId ?? '']?.name);
const nearby: Likeness = (item, context) =>
  box(item, context) ?? room(item, context);
const brand: Likeness = item =>
  item.brand ? { term: { text: plainName(item.brand) } } : undefined;
const category: Likeness = ({ categoryId }) => ({
  term: { text: 'category', categoryId },
});
const colour: Likeness = item => {
  const text = isGarment(item) && traitsOf(item).colour;
  return text ? { term: { text, traits: { colour: text } } } : undefined;
};

const LIKENESSES: [RegExp, Likeness][] = [
  [/^box$/, box],
  [/^(cupboard|cabinet|drawer|shelf|crate)$/, place],
  [/^room$/, room],
  [/^(place|spot|there|with|near|next to)$/, nearby],
  [/^(brand|make|maker|manufacturer|company|them)$/, brand],
  [/^category$/, category],
  [/^colou?r$/, colour],
];

/** The day of a thing is when it was bought, unless its use was spoken of. */
function timeOf(word: string, asked: readonly Tag[]): Likeness {
  const isUse = has(asked, 'wear', 'use') && !SIDE.test(word);
  return (item, { home }) => {
    const day = DAYS[isUse ? 'lastUsed' : 'bought'](item);
    if (!day) return undefined;
    const period = SIDE.test(word)
      ? bounded(word.replace(' that', ''), whole('day', day), home.today)
      : whole(word, day);
    return { time: { past: period, future: period, text: word } };
  };
}

function likenessOf(word: string, asked: readonly Tag[]): Likeness | undefined {
  return A_UNIT.test(word) || SIDE.test(word)
    ? timeOf(word, asked)
    : LIKENESSES.find(([words]) => words.test(word))?.[1];
}

function points(tag: Tag, tags: readonly Tag[]): boolean {
  const { text, before, after, filter } = tag;
  const isMore = tags.some(it => it.cue === 'else');
  const isPlace =
    before === 'in' ? text !== 'that' : /^(contain|hold)$/.test(after);
  if (A_PRONOUN.test(text))
    return isPlace && !tags.some(it => it.filter ?? isGrouping(it));
  if (text === 'them') return isMore && /^(by|from)$/.test(before);
  if (SIDE.test(text)) return has(tags, 'buy', 'get', 'spend');
  if (/^(with|near|next to)$/.test(text))
    return /^(is|in|kept|stored|packed)$/.test(before);
  return (
    !filter &&
    likenessOf(text, tags) !== undefined &&
    (/^(that|this|same)$/.test(before) ||
      (before === 'the' && (after === 'with' || isMore)))
  );
}

const isGrouping = (tag: Tag): boolean => isCue(tag, 'room', 'box', 'category');

const isOneThing = (tag: Tag): boolean =>
  tag.text === 'it' || (isNoun(tag) && DEFINITE.has(tag.before));

function sharedBy(
  items: readonly Item[],
  likeness: Likeness | undefined,
  context: Context,
): Meaning {
  const [first, ...rest] = items.map(item => likeness?.(item, context));
  return rest.every(other => isEqual(other, first)) ? first : undefined;
}

function fromEarlier(
  { text }: Tag,
  earlier: Earlier | undefined,
  context: Context,
): Meaning {
  if (!earlier) return undefined;
  const { tags } = earlier;
  const time = A_UNIT.test(text) && tags.find(tag => tag.time)?.time;
  if (time && whole(text, time.past.from).when === time.past.when)
    return { time };
  if (text === 'there' && tags.some(tag => tag.filter)) return undefined;
  // After "which room is worth most?", "it" is a room.
  const word = (A_PRONOUN.test(text) && tags.find(isGrouping)?.cue) || text;
  const items = earlier.items().slice(0, isRanking(earlier) ? 1 : undefined);
  return sharedBy(items, likenessOf(word, tags), context);
}

/** "In that box" and "the same day as my loafers" take a place, brand or day from a thing. */
function likeAThing(
  tags: Tag[],
  earlier: () => Earlier | undefined,
  context: Context,
): Tag[] | null {
  const index = tags.findIndex(tag => points(tag, tags));
  const word = tags[index];
  if (!word) return null;
  const link = tags.findIndex(({ text }, i) => i >= index && LINK.test(text));
  const said = (link < 0 ? [] : tags.slice(link + 1)).filter(
    tag => tag.term ?? /^(it|them)$/.test(tag.text),
  );
  // "Is the pan in the same box as the books?" is answered by where each is.
  if (link >= 0 && (said.length === 0 || tags.slice(0, index).some(isOneThing)))
    return null;

  const terms = said.flatMap(tag => tag.term ?? []);
  const meaning =
    terms.length > 0
      ? sharedBy(
          select([{ by: 'name', terms, isDefinite: true }], context),
          likenessOf(word.text, tags),
          context,
        )
      : fromEarlier(word, earlier(), context);
  if (!meaning) return null;

  const { after, lead } = word;
  const standsFor = [word, ...said];
  return tags.flatMap((tag, i) => {
    if (tag === word)
      return { text: 'same', before: '', after, lead, standsFor, ...meaning };
    const isPointer = i === index - 1 && /^(that|this)$/.test(tag.text);
    return isPointer || tag.cue === 'else' || said.includes(tag) ? [] : tag;
  });
}

/** "And the year before?" counts from the time that was last asked about. */
function stepped(tag: Tag, earlier: () => Earlier | undefined): Tag {
  const said = A_WEEKDAY.test(tag.text) ? `week ${tag.after}` : tag.text;
  const [, unit, way] = (tag.time && STEP.exec(said)) ?? [];
  const start = unit && earlier()?.tags.find(it => it.time)?.time;
  if (!start || /^(before|after)/.test(start.past.when)) return tag;
  const step = ({ from, to }: Period): Period =>
    whole(
      said === tag.text ? unit : 'day',
      way === 'after' ? shifted(to, 1, unit) : shifted(from, -1, unit),
    );
  const { past, future } = start;
  return {
    ...tag,
    time: { past: step(past), future: step(future), text: tag.text },
    standsFor: [tag],
  };
}

/** After "March 2025" or "in 2025", "and April?" is in that year. */
function inSameYear(
  tag: Tag,
  earlier: () => Earlier | undefined,
  { home, locale }: Context,
): Tag {
  const said =
    tag.time &&
    A_MONTH.test(tag.text) &&
    earlier()?.tags.find(it => it.time)?.time;
  const year = said && /\d{4}$/.exec(said.text)?.[0];
  const text = `${A_MONTH.exec(tag.text)?.[1]} ${year}`;
  const time =
    year &&
    !/^(before|after|since)/.test(said.text) &&
    timeAt(text, home.today, locale);
  return time && time.past.from <= home.today
    ? { ...tag, time, standsFor: [tag] }
    : tag;
}

/** A question's tags, with each place, brand or time that it only points at filled in. */
export function pointedAt(
  tags: Tag[],
  earlier: () => Earlier | undefined,
  context: Context,
): Tag[] {
  return (
    likeAThing(tags, earlier, context) ??
    tags.map(tag => inSameYear(stepped(tag, earlier), earlier, context))
  );
}

/** "What else is in there?" and "What else has she got?" */
export function placeMeant(
  tags: Tag[],
  earlier: () => Earlier | undefined,
  { home }: Context,
): Tag[] | null {
  const word = tags.find(({ text, before, after }) =>
    text === 'there'
      ? before === 'in' || (after === '' && has(tags, 'else', 'spend', 'buy'))
      : (text === 'they' &&
          has(tags, 'else') &&
          has(tags, 'lend', 'have', 'get')) ||
        (/^(he|she|him|her)$/.test(text) &&
          !pronounIn(tags) &&
          !has(tags, 'when')),
  );
  const before = word && earlier();
  if (!before || tags.some(tag => tag.filter)) return null;
  const by: PlaceFilter['by'] = word.text === 'there' ? 'room' : 'borrower';
  const said = before.tags.filter(
    ({ filter }) =>
      filter && (filter.by === 'borrower') === (by === 'borrower'),
  );
  if (said.length > 0) return [...tags, ...said];
  // Where money was spent is a shop, and so a brand.
  if (by === 'room' && word.before !== 'in' && has(tags, 'spend', 'buy'))
    return [...tags, ...before.tags.filter(tag => tag.term)];
  const keys = uniq(
    before
      .items()
      .flatMap(item => (by === 'room' ? item.roomId : item.lentTo) ?? []),
  );
  const label = listWords(
    keys.map(key => home.rooms[key]?.name ?? key),
    'or',
  );
  return keys.length > 0
    ? [...tags, { ...word, filter: { by, label, keys } }]
    : null;
}
