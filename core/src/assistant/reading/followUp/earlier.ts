import type { Item } from '../../../schemas';
import type { Field, MoneyField, PlaceFilter, Query } from '../../query';
import { isMoney } from '../../things/figures';
import { shownBy } from '../../things/states';
import { has, implied } from '../grammar/sentence';
import type { Tag } from '../words/tags';

/** A question that a later one may lean on. */
export interface Earlier {
  tags: Tag[];
  query: Query;
  /** What its answer was about, first things first. */
  items(): Item[];
  /** All that passes its filters, before any ranking or advice. */
  pool(): Item[];
  /** The saved outfit that it was about. */
  outfit(): PlaceFilter | undefined;
  previous(): Earlier | undefined;
  /** The turn that it would have been with other words. */
  reworded(tags: Tag[]): Earlier;
}

/** "It" or "those", with the question whose answer gave them. */
export interface Carried extends Tag {
  source: Earlier;
}

/** Keeps the words on its two sides from being read as one name. */
export const GAP = implied('');

/** Stands for things that were never named, so that the answer asks which. */
export const NOTHING: Tag = {
  ...implied('that'),
  before: 'the',
  term: { text: 'that', ids: [] },
};

export const isCarried = (tag: Tag): tag is Carried => 'source' in tag;

export const isRanking = ({ query }: Earlier): boolean =>
  Boolean(query.order) && !query.groupBy;

/** A question, and each that it took its things from. */
export function lineageOf(turn: Earlier): Earlier[] {
  const source = turn.tags.find(isCarried)?.source;
  return source ? [turn, ...lineageOf(source)] : [turn];
}

function sumBehind({ query, tags }: Earlier): MoneyField | undefined {
  if (query.topic === 'sell') return 'resale';
  if (has(tags, 'buy', 'spend') && !query.fields.some(isMoney)) return 'paid';
  return query.fields.find(isMoney) ?? tags.find(isCarried)?.term?.sum;
}

function dayBehind({
  query: { topic, fields, filters },
}: Earlier): Field | undefined {
  if (topic !== 'things') return topic === 'replace' ? 'life' : undefined;
  const field = [...fields, ...filters.flatMap(shownBy)].find(it =>
    /^(warranty|loan|upkeep|life|lastUsed|uses|idle|added|status)$/.test(it),
  );
  return field === 'uses' ? 'lastUsed' : field;
}

export function standingFor(
  items: readonly Item[],
  source: Earlier,
  label?: string,
): Carried {
  const { topic, filters } = source.query;
  const isWhole =
    !label && topic === 'things' && items.length === source.pool().length;
  const term = {
    text: 'that',
    ids: items.map(item => item.id),
    label: label ?? 'from the last answer',
    sum: sumBehind(source),
    day: dayBehind(source),
    origin: isWhole ? filters : undefined,
  };
  return { ...implied('that'), before: 'the', term, source };
}
