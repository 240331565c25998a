import { localDay } from '../dates';
import { estimateValue } from '../estimate';
import type { Home } from '../inventory';
import { freezeItem } from '../records';
import {
  type Category,
  type Day,
  type FrozenItem,
  isOwned,
  type Item,
  type ItemList,
  type ListEntry,
} from '../schemas';
import type { MarksOf } from '../valuation';

import { missingProof, type Proof } from './proof';

export interface ListSource extends Pick<
  Home,
  'categories' | 'rooms' | 'today'
> {
  items: Readonly<Record<string, Item>>;
  marksOf: MarksOf;
}

/** An entry as the screen and every export show it. */
export interface Line extends FrozenItem, Omit<ListEntry, 'frozen'> {
  /** Absent once an item of a completed list has been deleted. */
  item: Item | undefined;
  /** Sold, donated or archived while the list was still open. */
  gone: boolean;
  replacementIsEstimate: boolean;
  missing: Proof[];
}

/** An insurer wants a replacement cost for everything, so gaps are estimated. */
function estimatedReplacement(
  facts: FrozenItem,
  category: Category | null,
  today: Day,
): number | null {
  const estimates = estimateValue({
    ...facts,
    category,
    today,
    garmentType: null,
    lifeYears: null,
  });
  const estimated = estimates?.replacement?.amountMinor;
  // An heirloom may be worth far more than was paid, or have no price at all.
  return estimated
    ? Math.max(estimated, facts.valueMinor ?? 0)
    : facts.valueMinor;
}

export function valuedOn({ completedAt }: ItemList, today: Day): Day {
  return completedAt ? localDay(completedAt) : today;
}

export function linesOf(list: ItemList, source: ListSource): Line[] {
  const { categories, rooms, today } = source;
  const day = valuedOn(list, today);
  const named = new Map(Object.values(categories).map(row => [row.name, row]));

  function current(item: Item): FrozenItem {
    const category = categories[item.categoryId]?.name ?? '';
    const room = rooms[item.roomId ?? '']?.name ?? null;
    return freezeItem(item, { category, room }, source.marksOf(item.id), today);
  }

  return list.entries.flatMap(({ frozen, ...entry }) => {
    const item = source.items[entry.itemId];
    const facts = frozen ?? (item && current(item));
    if (!facts) return [];

    const line: Line = {
      ...facts,
      ...entry,
      item,
      gone: !frozen && item !== undefined && !isOwned(item),
      replacementIsEstimate:
        facts.replacementCostMinor === null || !!item?.replacementConfidence,
      missing: [],
    };
    if (list.type === 'report') {
      const category = named.get(facts.category) ?? null;
      const photoKeys = item?.photoKeys ?? [];
      line.missing = missingProof({ ...facts, photoKeys }, category?.kind);
      line.replacementCostMinor ??= estimatedReplacement(facts, category, day);
    }
    return line;
  });
}
