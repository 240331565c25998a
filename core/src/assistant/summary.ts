import { groupItems, isIdleIn, subtotal, valueIn } from '../belongings/browse';
import { daysUnused } from '../belongings/value';
import {
  isGarment,
  isOwned,
  type Item,
  MAX_SUMMARY_CATEGORIES,
  MAX_SUMMARY_ITEMS,
  type Summary,
  type SummaryItem,
  type SummaryTotals,
} from '../schemas';

import { type Context, contextOf, type Evidence } from './evidence';
import { amountOf, dearestFirst, highestFirst } from './finding';
import { questionFor } from './investigate';
import { DRESSING_TOPICS, type Figure, type Topic } from './query';
import { measure } from './things/figures';
import { withTerm } from './things/names';
import { type Turn, turnsOf } from './turns';

function rowOf(item: Item, { home }: Evidence): SummaryItem {
  const category = home.categories[item.categoryId];
  return {
    id: item.id,
    name: item.name,
    category: category?.name ?? '',
    valueMinor: valueIn(home, item),
    ...(item.currency !== home.currency && { currency: item.currency }),
    status: item.status,
    idleDays: category?.trackUse ? daysUnused(item, home.today) : null,
  };
}

function totalsOf(owned: Item[], { home }: Evidence): SummaryTotals {
  const { value, currency } = home;
  const idle = subtotal(
    owned.filter(item => isIdleIn(home, item)),
    home,
  );
  return {
    currency,
    count: value.owned,
    valueMinor: value.totalMinor,
    purchaseMinor: value.purchaseMinor,
    unvalued: value.unvalued,
    otherCurrencies: value.otherCurrencies,
    idle: { count: idle.count, valueMinor: idle.totalMinor },
    categories: groupItems(owned, 'category', home)
      .map(({ title, subtotal: { count, totalMinor } }) => ({
        name: title,
        count,
        valueMinor: totalMinor,
      }))
      .sort((a, b) => b.valueMinor - a.valueMinor)
      .slice(0, MAX_SUMMARY_CATEGORIES),
  };
}

const PARTING: Topic[] = ['sell', 'donate', 'letGo'];

/** What the question names, then what suits its topic, then the most valuable. */
function mostRelevant(
  { query, tags }: Turn,
  context: Context,
  owned: Item[],
): Item[] {
  const { topic, filters } = query;
  const { home } = context;
  const { items, isParticular } = questionFor(query, context);
  const isParting = PARTING.includes(topic);
  const isDressing =
    DRESSING_TOPICS.includes(topic) ||
    tags.some(tag => tag.cue === 'wear' || tag.term?.suits);
  const dearest = (some: Item[]): Item[] =>
    dearestFirst(context, some, amountOf(context, 'value'));
  const ranked = (figure: Figure, sign: number): Item[] =>
    highestFirst(
      items,
      item => sign * (measure(figure, item, context) ?? item.lifeYears),
    );

  const sources = [
    (): Item[] => (isParticular ? items : []),
    (): Item[] =>
      tags.flatMap(({ term }) =>
        term && items.length === 0 ? withTerm(owned, term, context) : [],
      ),
    (): Item[] =>
      isDressing
        ? highestFirst(owned.filter(isGarment), item => item.useCount)
        : [],
    (): Item[] =>
      isParting || tags.some(tag => tag.cue === 'idle')
        ? ranked('idle', 1).filter(item => isIdleIn(home, item))
        : [],
    (): Item[] =>
      topic === 'replace' || topic === 'repair' || topic === 'save'
        ? ranked('life', -1)
        : [],
    (): Item[] => (filters.length > 0 ? dearest(items) : []),
    (): Item[] => dearest(owned),
  ];

  const chosen = new Set<Item>();
  for (const source of sources) {
    for (const item of source().filter(isOwned)) {
      if (isParticular || !(isParting && item.sentimental)) chosen.add(item);
      if (chosen.size === MAX_SUMMARY_ITEMS) return [...chosen];
    }
  }
  return [...chosen];
}

/** What a model is told: at most 200 rows, and totals over every item. */
export function summarise(
  question: string,
  evidence: Evidence,
  earlier: readonly string[] = [],
): Summary {
  const context = contextOf(evidence);
  const owned = evidence.items.filter(isOwned);
  const [turn] = turnsOf([...earlier, question], context);
  return {
    items: mostRelevant(turn!, context, owned).map(item =>
      rowOf(item, evidence),
    ),
    totals: totalsOf(owned, evidence),
  };
}
