import type { Month } from '../../basics/dates';
import { isOwned, type Item, type Status, STATUSES } from '../../schemas';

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

function testsOf(filter: ItemFilter, home: Home): Test[] {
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

  // A month's spending, like a named set, includes what has since been sold.
  if (statuses?.length) tests.push(item => statuses.includes(item.status));
  else if (!ids && !boughtIn) tests.push(isOwned);

  for (const flag of Object.keys(FLAGS) as ItemFlag[]) {
    if (filter[flag]) tests.push(item => FLAGS[flag](home, item));
  }
  return tests;
}

export function filterItems(
  items: readonly Item[],
  filter: ItemFilter,
  home: Home,
): Item[] {
  return testsOf(filter, home).reduce(
    (left, test) => left.filter(test),
    [...items],
  );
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
  const statuses = filter.statuses?.length ? filter.statuses : [...STATUSES];
  const kept = filterItems(matches, { ...filter, statuses }, home);
  return kept.filter(isOwned).concat(kept.filter(item => !isOwned(item)));
}
