import { type AdviceFacts, adviceFacts } from '../belongings/advice';
import type { Home } from '../belongings/browse';
import type { Item, ItemList, MaintenanceEntry, Reminder } from '../schemas';

/** Everything that the assistant may look at. */
export interface Evidence {
  items: readonly Item[];
  home: Home;
  locale: string;
  reminders: readonly Reminder[];
  lists: readonly ItemList[];
  maintenanceEntries: readonly MaintenanceEntry[];
}

/** An item's facts, with estimates where it has no figure of its own. */
export function factFinder(evidence: Evidence): (item: Item) => AdviceFacts {
  const { home, locale, maintenanceEntries } = evidence;
  const upkeep = new Map<string, number>();
  for (const { itemId, amountMinor } of maintenanceEntries) {
    upkeep.set(itemId, (upkeep.get(itemId) ?? 0) + (amountMinor ?? 0));
  }

  const known = new Map<Item, AdviceFacts>();
  return item => {
    let facts = known.get(item);
    if (!facts) {
      const upkeepMinor = upkeep.get(item.id);
      facts = adviceFacts(item, home, locale, { upkeepMinor });
      known.set(item, facts);
    }
    return facts;
  };
}
