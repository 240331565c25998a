import { plainWords } from '../basics/text';
import { groupItems, isIdleIn, subtotal, valueIn } from '../belongings/browse';
import { daysUnused } from '../belongings/value';
import {
  isOwned,
  type Item,
  MAX_SUMMARY_CATEGORIES,
  MAX_SUMMARY_ITEMS,
  type Summary,
  type SummaryItem,
  type SummaryTotals,
} from '../schemas';

import { investigate } from './answer';
import type { Evidence } from './evidence';
import { dearestFirst, valueOf } from './finding';
import { itemsMentioned } from './naming';
import { type Question, readQuestion } from './question';
import { readTopic } from './topics';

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

/** What the question names, then its topic's ranking, then the most valuable. */
function mostRelevant(question: Question, owned: Item[]): Item[] {
  const { typed, topic, named, items, within } = question;
  const parting =
    !named && (topic === 'resale' || topic === 'donate' || topic === 'letGo');
  const sources = [
    (): Item[] => (named ? items : []),
    (): Item[] => itemsMentioned(items, readTopic(plainWords(typed)).words),
    (): Item[] => investigate({ ...question, unknown: null }).items ?? [],
    (): Item[] => (within ? items : []),
    (): Item[] => dearestFirst(question, owned, valueOf(question)),
  ];

  const chosen = new Set<Item>();
  for (const source of sources) {
    for (const item of source()) {
      if (!(parting && item.sentimental)) chosen.add(item);
      if (chosen.size === MAX_SUMMARY_ITEMS) return [...chosen];
    }
  }
  return [...chosen];
}

/** What a model is told: at most 200 rows, and totals over every item. */
export function summarise(typed: string, evidence: Evidence): Summary {
  const owned = evidence.items.filter(isOwned);
  const items = mostRelevant(readQuestion(typed, evidence), owned);
  return {
    items: items.map(item => rowOf(item, evidence)),
    totals: totalsOf(owned, evidence),
  };
}
