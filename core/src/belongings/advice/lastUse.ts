import { addDays, type Day } from '../../basics/dates';
import type { Item } from '../../schemas';
import { type Home, valueIn } from '../browse';
import { canBeIdle, daysUnused } from '../value';

const MOST_TO_ASK = 8;

/** Answers to "When did you last use this?", in days ago. */
export const LAST_USES = {
  'This week': 3,
  'About a month ago': 30,
  'About six months ago': 180,
  'A year ago or more': 365,
};

/** The most valuable things that were added too lately to be known as idle or not. */
export function worthAskingAbout(items: readonly Item[], home: Home): Item[] {
  const worth = (item: Item): number =>
    item.currency === home.currency ? (valueIn(home, item) ?? 0) : 0;
  return items
    .filter(
      item =>
        item.lastUsedAt === null &&
        !item.sentimental &&
        worth(item) > 0 &&
        daysUnused(item, home.today) <= home.idleDays &&
        canBeIdle(item, home.categories[item.categoryId]),
    )
    .sort((a, b) => worth(b) - worth(a))
    .slice(0, MOST_TO_ASK);
}

/** Nothing was used before it was bought. */
export function dayOfLastUse(item: Item, daysAgo: number, today: Day): Day {
  const day = addDays(today, -daysAgo);
  const bought = item.purchaseDate;
  return bought && bought > day && bought <= today ? bought : day;
}
