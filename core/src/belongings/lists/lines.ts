import { type Day, localDay } from '../../basics/dates';
import { sortKey } from '../../basics/text';
import { freezeItem } from '../../records';
import {
  type FrozenItem,
  isOwned,
  type Item,
  type ItemList,
  type ListEntry,
  type ListType,
} from '../../schemas';
import type { Home } from '../browse';
import type { MarksOf } from '../value';

import { firstReleaseReplacement } from './firstRelease';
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
  /** What completing the list keeps, or has kept. */
  facts: FrozenItem;
  nameKey: string;
  /** Absent once an item of a completed list has been deleted. */
  item: Item | undefined;
  /** Sold, donated or archived while the list is open, or added too late. */
  gone: boolean;
  missing: Proof[];
}

export function valuedOn({ completedAt }: ItemList, today: Day): Day {
  return completedAt ? localDay(completedAt) : today;
}

function factsOf(item: Item, type: ListType, source: ListSource): FrozenItem {
  const category = source.categories[item.categoryId];
  const room = source.rooms[item.roomId ?? ''];
  const marks = source.marksOf(item.id);
  return freezeItem(item, { category, room, marks }, type, source.today);
}

function lineOf(
  entry: ListEntry,
  list: ItemList,
  source: ListSource,
): Line | undefined {
  const item = source.items[entry.itemId];
  const facts = entry.frozen ?? (item && factsOf(item, list.type, source));
  if (!facts) return undefined;

  const { categoryKind } = facts;
  const day = valuedOn(list, source.today);
  return {
    item,
    facts,
    nameKey: sortKey(facts.name),
    gone: !entry.frozen && (list.completedAt !== null || !isOwned(facts)),
    missing: list.type === 'report' ? missingProof(facts, categoryKind) : [],
    ...facts,
    ...entry,
    replacementCostMinor:
      facts.replacementCostMinor ?? firstReleaseReplacement(facts, day),
  };
}

// A tick changes one entry of what may be thousands, so the rest are reused.
const builtFrom = new WeakMap<ListSource, Record<string, Map<string, Line>>>();

export function linesOf(list: ItemList, source: ListSource): Line[] {
  const byList = builtFrom.get(source) ?? {};
  builtFrom.set(source, byList);
  const built = (byList[`${list.id} ${list.type} ${list.completedAt}`] ??=
    new Map());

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
