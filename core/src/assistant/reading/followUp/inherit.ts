import { intersection, partition } from 'es-toolkit/array';

import type { Context } from '../../evidence';
import type { Filter, Query } from '../../query';
import { isFigure } from '../../things/figures';
import { namesThings, select } from '../../things/select';
import { shownBy } from '../../things/states';
import { readQuery, TIMELESS } from '../grammar/readQuery';
import { has, implied, isNoun } from '../grammar/sentence';
import { MONEY_CUES } from '../words/cues';
import type { Tag } from '../words/tags';

import {
  type Earlier,
  GAP,
  isCarried,
  isRanking,
  NOTHING,
  standingFor,
} from './earlier';
import { OF_THE_HOME } from './needsEarlier';
import { pronounIn } from './pronouns';

/** What a filter tests. A thing has only one room, one warranty and one status. */
function subjectOf(filter: Filter): string {
  const [field = filter.by] = shownBy(filter);
  return /^(lastUsed|idle)$/.test(field) ? 'uses' : field;
}

/**
 * After the warranties that end soon, "which have expired?" cannot be among
 * them. Where its own test leaves nothing, that takes the place of the earlier
 * test of the same field, and the other tests stand.
 */
export function retested(
  own: Tag[],
  leaning: Tag[],
  earlier: () => Earlier | undefined,
  context: Context,
): Tag[] | null {
  const isValid = own.some(({ text }) => /^(active|valid|running)$/.test(text));
  const before =
    (leaning !== own || isValid) &&
    !own.some(isNoun) &&
    !pronounIn(own) &&
    earlier();
  if (!before || before.query.topic !== 'things') return null;
  const was = before.query.filters.flatMap(spreadOut);
  if (before.pool().length === 1 && was.some(namesThings)) return null;
  const isOfCover = isValid && was.some(it => subjectOf(it) === 'warranty');
  const isOfLoans =
    has(own, 'overdue') &&
    was.some(it => it.by === 'date' && it.field === 'loan');
  const cue = isOfCover ? 'warranty' : isOfLoans && 'lend';
  const tags = cue ? [...own.filter(tag => !tag.term), implied(cue, cue)] : own;
  const { topic, filters } = readQuery(tags, context).query;
  const subjects = filters.filter(it => it.by !== 'name').map(subjectOf);
  const [clashing, rest] = partition(was, it =>
    subjects.includes(subjectOf(it)),
  );
  if (topic !== 'things' || clashing.length === 0) return null;
  const narrowed = before.reworded(leaning);
  const isLost =
    leaning.some(tag => tag.isUnknown) || narrowed.pool().length === 0;
  // "And in the shed?" has already taken the other room's place.
  const isSwapped = !leaning.some(tag => isCarried(tag) || tag.isUnknown);
  if (!cue && (!isLost || isSwapped)) return null;
  if (rest.length === 0) return tags;
  const things = standingFor(select(rest, context), before);
  return [...tags, GAP, { ...things, term: { ...things.term!, origin: rest } }];
}

/** "Those" as the filters that found them. */
function spreadOut(filter: Filter): Filter[] {
  const [term, ...more] =
    filter.by === 'name' && !filter.isNegated ? filter.terms : [];
  return term?.origin && more.length === 0
    ? term.origin.flatMap(spreadOut)
    : [filter];
}

/**
 * "Which month was the highest?" and "which item cost most?" name no things of
 * their own, so they go on with the last answer's things and figure.
 */
export function withinTheLast(
  tags: Tag[],
  earlier: () => Earlier | undefined,
  context: Context,
): Tag[] | null {
  const isOwn =
    tags.some(tag => tag.term ?? tag.filter ?? tag.time ?? tag.isUnknown) ||
    has(tags, 'all', 'things', 'have') ||
    (has(tags, 'each', 'breakdown') && has(tags, ...MONEY_CUES, 'howMany')) ||
    tags.some(({ text }) => /^(my|our|ever)$/.test(text));
  const { topic, filters, fields, groupBy, order } = readQuery(
    tags,
    context,
  ).query;
  const isPick =
    tags.some(({ text }) => text === 'which') && has(tags, 'thing') && order;
  const before =
    !isOwn && topic === 'things' && (groupBy ?? isPick) && earlier();
  if (!before || before.query.topic !== 'things' || pronounIn(tags))
    return null;
  const source =
    (isRanking(before) && before.tags.find(isCarried)?.source) || before;
  const things = standingFor(source.pool(), source);
  const was = source.query.filters.flatMap(spreadOut);
  const figure = fields.find(isFigure);
  const isOther =
    filters.some(it => it.by === 'state' || it.by === 'amount') ||
    was.some(
      it => it.by === groupBy || (groupBy === 'year' && it.by === 'date'),
    ) ||
    (groupBy &&
      figure &&
      ![things.term?.sum, ...was.flatMap(shownBy)].includes(figure));
  if (isOther || source.pool().length < 2 || isRanking(source)) return null;
  return [...tags, GAP, things];
}

/** After an answer that held one dress, "the dress" is that one. */
export function asListed(
  tags: Tag[],
  earlier: () => Earlier | undefined,
  context: Context,
): Tag[] {
  const [tag, ...more] = tags.filter(it => it.term ?? it.filter);
  if (!tag?.term?.kinds || tag.before !== 'the' || more[0]) return tags;
  const { term, text } = tag;
  const isMany = /[^s]s$/.test(text) && term.kinds?.[0]?.noun !== text;
  if (isMany || has(tags, 'all', 'total', 'else', 'not')) return tags;
  const all = select([{ by: 'name', terms: [term] }], context);
  const met = all[1] ? intersection(all, earlier()?.items() ?? []) : [];
  if (met.length !== 1) return tags;
  const one = { ...tag, term: { ...term, ids: [met[0]!.id] } };
  return tags.map(it => (it === tag ? { ...one, standsFor: [tag] } : it));
}

const ANOTHER =
  /\b(a new$|(buy|get) another$|one new|(new|would|for|buy|the next) one\b|a (\w+ )?replacement(?! (cost|value|price)\b.))/;
const WIDE = /\b(my(?! money)|our|am i|there any)\b/;
/** "When is the expiry date?" asks of a thing, and "what has expired?" picks things out. */
const ITS_OWN = /\b(is|was|does) the (?!.*\ws\b)/;

/** Whether it asks what can only be asked of some thing. */
function wantsAThing(tags: Tag[], words: string, query: Query): boolean {
  const { topic, filters, fields, order, groupBy, sum, period } = query;
  if (has(tags, 'goodValue')) return !has(tags, 'what', 'best', 'worst');
  if (order ?? groupBy ?? period) return false;
  if (filters.length > 0)
    return filters.every(it => 'state' in it) && ITS_OWN.test(words);
  if (topic === 'things') return fields.length > 0 && !has(tags, 'spend');
  if (topic === 'insure' && has(tags, 'howMuch')) return false;
  if (topic === 'sell' && sum) return has(tags, 'sell') && !has(tags, 'what');
  return TIMELESS.includes(topic) && !has(tags, 'what', 'buy', 'gap');
}

/**
 * The whole home must be asked for. Otherwise a question that names no things
 * is about the thing last named, even in a question that got no answer.
 */
export function ofTheSameThing(
  tags: Tag[],
  earlier: () => Earlier | undefined,
  context: Context,
): Tag[] | null {
  if (tags.some(tag => isNoun(tag) || tag.filter)) return null;
  const words = tags.map(tag => tag.text).join(' ');
  const isOne = ANOTHER.test(words);
  const isWide =
    has(tags, 'all', 'things', 'thing', 'total') ||
    WIDE.test(words) ||
    OF_THE_HOME.test(words);
  if (isWide && !isOne) return null;
  const { query } = readQuery(tags, context);
  const isFund =
    query.saving &&
    !query.saving.goal &&
    /^(replace|repair|life)/.test(
      earlier()?.query.fields[0] ?? earlier()?.query.topic ?? '',
    );
  if (!isOne && !isFund && !wantsAThing(tags, words, query)) return null;
  const before = earlier();
  const { length } = before?.items() ?? [];
  const isSum =
    !isOne && query.topic === 'things' && query.filters.length === 0;
  if (before && (length === 1 || (length > 1 && isSum)))
    return [...tags, GAP, standingFor(before.items(), before)];
  const [name, ...more] = before?.query.filters.filter(namesThings) ?? [];
  if (name?.by === 'name' && more.length === 0)
    return [...tags, GAP, ...name.terms.map(term => ({ ...NOTHING, term }))];
  return isOne && query.topic === 'things' ? [NOTHING, ...tags] : null;
}
