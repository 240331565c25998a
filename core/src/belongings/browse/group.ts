import { sortByName } from '../../basics/text';
import { type Item, STATUSES } from '../../schemas';
import { daysUnused } from '../value';

import {
  type Home,
  isIdleIn,
  type Measure,
  type Subtotal,
  subtotal,
} from './home';
import { STATUS_LABELS } from './labels';

export const GROUPING_LABELS = {
  category: 'Category',
  room: 'Room',
  status: 'Status',
  usage: 'Usage',
};
export type Grouping = keyof typeof GROUPING_LABELS;

export interface ItemGroup {
  key: string;
  title: string;
  items: Item[];
  subtotal: Subtotal;
}

const USAGE_LABELS = {
  often: 'Used often',
  sometimes: 'Used now and then',
  idle: 'Idle',
  never: 'Not used yet',
  untracked: 'Use not tracked',
  away: 'Not in use',
};

/** Often is a habit that is still going: five uses, the last within a month. */
const OFTEN = { uses: 5, withinDays: 30 };
const NONE = 'none';

function usageOf(item: Item, home: Home): keyof typeof USAGE_LABELS {
  if (item.status !== 'active') return 'away';
  if (home.categories[item.categoryId]?.trackUse === false) return 'untracked';
  if (isIdleIn(home, item)) return 'idle';
  if (item.useCount === 0) return 'never';
  return item.useCount >= OFTEN.uses &&
    daysUnused(item, home.today) <= OFTEN.withinDays
    ? 'often'
    : 'sometimes';
}

type Titles = [key: string, title: string][];

function byName(rows: Home['rooms'], withNone: string): Titles {
  const named = sortByName(Object.values(rows)).map((row): Titles[number] => [
    row.id,
    row.name,
  ]);
  return [...named, [NONE, withNone]];
}

const GROUPINGS: Record<
  Grouping,
  { titles(home: Home): Titles; keyOf(item: Item, home: Home): string }
> = {
  category: {
    titles: home => byName(home.categories, 'No category'),
    keyOf: item => item.categoryId,
  },
  room: {
    titles: home => byName(home.rooms, 'No room'),
    keyOf: item => item.roomId ?? NONE,
  },
  status: {
    titles: () => STATUSES.map(status => [status, STATUS_LABELS[status]]),
    keyOf: item => item.status,
  },
  usage: { titles: () => Object.entries(USAGE_LABELS), keyOf: usageOf },
};

/** Items keep their order within each group. Empty groups are left out. */
export function groupItems(
  items: readonly Item[],
  grouping: Grouping,
  home: Home,
  measure?: Measure,
): ItemGroup[] {
  const { titles, keyOf } = GROUPINGS[grouping];
  const groups = new Map(
    titles(home).map(([key, title]) => [
      key,
      { key, title, items: [] as Item[] },
    ]),
  );
  for (const item of items) {
    (groups.get(keyOf(item, home)) ?? groups.get(NONE))?.items.push(item);
  }
  return [...groups.values()]
    .filter(group => group.items.length > 0)
    .map(group => ({
      ...group,
      subtotal: subtotal(group.items, home, measure),
    }));
}
