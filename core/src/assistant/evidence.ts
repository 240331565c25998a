import { groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { type AdviceFacts, adviceFacts } from '../belongings/advice';
import type { Home } from '../belongings/browse';
import { boxesByItem } from '../belongings/lists';
import { type MarksOf, upkeepOf } from '../belongings/value';
import type {
  CalendarEntry,
  Item,
  ItemList,
  ListEntry,
  MaintenanceEntry,
  Outfit,
  Reminder,
} from '../schemas';
import type { Wardrobe } from '../wardrobe/stylist';

import type { Period } from './query';

/** Everything that the assistant may look at. */
export interface Evidence extends Pick<
  Wardrobe,
  'daysUsed' | 'dismissedLooks'
> {
  items: readonly Item[];
  home: Home;
  locale: string;
  marksOf: MarksOf;
  reminders: readonly Reminder[];
  lists: readonly ItemList[];
  maintenanceEntries: readonly MaintenanceEntry[];
  outfits: readonly Outfit[];
  calendarEntries: readonly CalendarEntry[];
}

/** The evidence, indexed by item. */
export interface Context extends Omit<Evidence, 'items'> {
  /** Every item, whether or not it is still owned. */
  everything: readonly Item[];
  /** With estimates where the item has no figure of its own. */
  factsOf(item: Item): AdviceFacts;
  maintenanceOf(item: Item): MaintenanceEntry[];
  listingsOf(item: Item): { list: ItemList; entry: ListEntry }[];
  boxes: ReadonlyMap<string, string>;
  /** When set, uses and maintenance count only within it. */
  during?: Period;
}

export function contextOf({ items, ...evidence }: Evidence): Context {
  const { home, locale, lists, maintenanceEntries } = evidence;
  const maintenance = groupBy(maintenanceEntries, entry => entry.itemId);
  const listings = groupBy(
    lists.flatMap(list => list.entries.map(entry => ({ list, entry }))),
    ({ entry }) => entry.itemId,
  );
  const maintenanceOf = (item: Item): MaintenanceEntry[] =>
    maintenance[item.id] ?? [];
  return {
    ...evidence,
    everything: items,
    maintenanceOf,
    listingsOf: item => listings[item.id] ?? [],
    boxes: boxesByItem(lists),
    factsOf: memoize((item: Item) =>
      adviceFacts(item, home, locale, {
        upkeepMinor: upkeepOf(maintenanceOf(item)),
      }),
    ),
  };
}
