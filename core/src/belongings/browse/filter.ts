import { partition } from 'es-toolkit/array';

import type { Month } from '../../basics/dates';
import { isOwned, type Item, type Status } from '../../schemas';

import { type Home, isIdleIn, isLowValueIn, valueIn } from './home';

const FLAGS = {
  idle: isIdleIn,
  sentimental: (_, item) => item.sentimental,
  lowValue: isLowValueIn,
  unvalued: (home, item) => valueIn(home, item) === null,
  otherCurrency: (home, item) => item.currency !== home.currency,
  homeCurrency: (home, item) => item.currency === home.currency,
  used: (_, item) => item.useCount > 0,
} satisfies Record<string, (home: Home, item: Item) => boolean>;

export type ItemFlag = keyof typeof FLAGS;

/** An item must pass every part that is set. An empty choice is no choice. */
export interface ItemFilter extends Partial<Record<ItemFlag, boolean>> {
  categoryIds?: string[];
  /** Null stands for items in no room. */
  roomIds?: (string | null)[];
  statuses?: Status[];
  boughtIn?: Month;
  /** Exactly these items: here an empty list matches nothing. */
  ids?: string[];
}

type Test = (item: Item) => boolean;

function passing(
  items: readonly Item[],
  filter: ItemFilter,
  home: Home,
): Item[] {
  const { categoryIds, roomIds, statuses, boughtIn, ids } = filter;
  const tests: Test[] = [];
  if (ids) {
    const chosen = new Set(ids);
    tests.push(item => chosen.has(item.id));
  }
  if (boughtIn) tests.push(item => !!item.purchaseDate?.startsWith(boughtIn));
  if (categoryIds?.length) {
    tests.push(item => categoryIds.includes(item.categoryId));
  }
  if (roomIds?.length) tests.push(item => roomIds.includes(item.roomId));
  if (statuses?.length) tests.push(item => statuses.includes(item.status));
  for (const flag of Object.keys(FLAGS) as ItemFlag[]) {
    if (filter[flag]) tests.push(item => FLAGS[flag](home, item));
  }
  return tests.reduce((left, test) => left.filter(test), items.slice());
}

export function filterItems(
  items: readonly Item[],
  filter: ItemFilter,
  home: Home,
): Item[] {
  const kept = passing(items, filter, home);
  // A month's spending, like a named set, includes what has since been sold.
  const { statuses, ids, boughtIn } = filter;
  return statuses?.length || ids || boughtIn ? kept : kept.filter(isOwned);
}

/**
 * Filters a search's matches. A search covers the whole inventory, so unless a
 * status is chosen, what is no longer owned is kept, after the rest.
 */
export function filterMatches(
  matches: readonly Item[],
  filter: ItemFilter,
  home: Home,
): Item[] {
  const [owned, gone] = partition(passing(matches, filter, home), isOwned);
  return owned.concat(gone);
}
