import { type Day, localDay } from '../../basics/dates';
import { sortKey } from '../../basics/text';
import { freezeItem } from '../../records';
import {
  type CategoryKind,
  type FrozenItem,
  isOwned,
  type Item,
  type ItemList,
  type ListEntry,
} from '../../schemas';
import type { Home } from '../browse';
import { replacementCost } from '../estimate';
import type { MarksOf } from '../value';

import { missingProof, type Proof } from './proof';

export interface ListSource extends Pick<
  Home,
  'categories' | 'rooms' | 'today'
> {
  items: Readonly<Record<string, Item>>;
  marksOf: MarksOf;
}

/** An entry as the screen and every export show it. */
export interface Line extends FrozenItem, ListEntry {
  nameKey: string;
  /** Absent once an item of a completed list has been deleted. */
  item: Item | undefined;
  /** Sold, donated or archived while the list was still open. */
  gone: boolean;
  replacementIsEstimate: boolean;
  missing: Proof[];
}

export function valuedOn({ completedAt }: ItemList, today: Day): Day {
  return completedAt ? localDay(completedAt) : today;
}

function factsOf(item: Item, source: ListSource): FrozenItem {
  const { categories, rooms, marksOf, today } = source;
  const category = categories[item.categoryId]?.name ?? '';
  const room = rooms[item.roomId ?? '']?.name ?? null;
  return freezeItem(item, { category, room }, marksOf(item.id), today);
}

/** By name, since that is all that a frozen copy keeps of its category. */
function kindNamed(name: string, source: ListSource): CategoryKind | null {
  const categories = Object.values(source.categories);
  return categories.find(category => category.name === name)?.kind ?? null;
}

function lineOf(
  entry: ListEntry,
  list: ItemList,
  source: ListSource,
): Line | undefined {
  const item = source.items[entry.itemId];
  const facts = entry.frozen ?? (item && factsOf(item, source));
  if (!facts) return undefined;

  const line: Line = {
    item,
    nameKey: sortKey(facts.name),
    gone: !entry.frozen && item !== undefined && !isOwned(item),
    replacementIsEstimate:
      facts.replacementCostMinor === null || !!item?.replacementConfidence,
    missing: [],
    ...facts,
    ...entry,
  };
  if (list.type === 'report') {
    const { serial, purchaseDate, purchasePriceMinor, valueMinor } = facts;
    const photoKeys = item?.photoKeys ?? [];
    const proof = { serial, purchaseDate, purchasePriceMinor, photoKeys };
    const kind = kindNamed(facts.category, source);
    const day = valuedOn(list, source.today);
    line.missing = missingProof(proof, kind);
    line.replacementCostMinor = replacementCost(facts, kind, valueMinor, day);
  }
  return line;
}

// A tick changes one entry of what may be thousands, so the rest are reused.
const builtFrom = new WeakMap<ListSource, Record<string, Map<string, Line>>>();

export function linesOf(list: ItemList, source: ListSource): Line[] {
  const byList = builtFrom.get(source) ?? {};
  builtFrom.set(source, byList);
  const built = (byList[list.id] ??= new Map());

  return list.entries.flatMap(entry => {
    const known = built.get(entry.itemId);
    const unchanged =
      known?.packed === entry.packed &&
      known.boxLabel === entry.boxLabel &&
      known.frozen === entry.frozen;
    const line = unchanged ? known : lineOf(entry, list, source);
    if (line) built.set(entry.itemId, line);
    return line ?? [];
  });
}
