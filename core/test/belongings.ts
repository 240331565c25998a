import { afterEach } from 'vitest';

import { atLocalTime } from '../src/basics/dates';
import type { Home } from '../src/belongings/browse';
import { valueHome } from '../src/belongings/value';
import {
  type Category,
  type Item,
  itemSchema,
  type Room,
  type ValueMark,
  withDefaults,
} from '../src/schemas';

export const TODAY = '2027-01-07';

export const noonOn = (day: string) => atLocalTime(day, 12).toISOString();

const record = (id: string) => ({
  id,
  ownerId: 'owner',
  createdAt: noonOn(TODAY),
  updatedAt: noonOn(TODAY),
});

const category = (kind: Category['kind'], name: string, trackUse = true) =>
  ({
    ...record(String(kind)),
    name,
    kind,
    trackUse,
    defaultLifeYears: 5,
    isClothing: false,
    icon: 'shape',
    colour: 'grey',
  }) satisfies Category;

const room = (id: string, name: string): Room => ({ ...record(id), name });

/** Its id is its name, so that a test can name what it expects. */
export function itemNamed(name: string, fields: Partial<Item> = {}): Item {
  return withDefaults(itemSchema, {
    ...record(name),
    name,
    categoryId: 'other',
    currency: 'USD',
    lifeYears: 5,
    ...fields,
  });
}

export function homeOf(
  items: Item[],
  marks: Record<string, ValueMark[]> = {},
): Home {
  return {
    today: TODAY,
    currency: 'USD',
    idleDays: 90,
    categories: {
      other: category('other', 'Other'),
      electronics: category('electronics', 'Electronics'),
      appliances: category('appliances', 'Appliances', false),
    },
    rooms: { study: room('study', 'Study'), attic: room('attic', 'Attic') },
    value: valueHome(items, id => marks[id] ?? [], 'USD', TODAY),
  };
}

export const namesOf = (items: Item[]) => items.map(item => item.name);

/** Gives a way to move the clock's time zone until the end of each test. */
export function movableTimeZone() {
  const original = process.env.TZ;
  afterEach(() => {
    if (original === undefined) delete process.env.TZ;
    else process.env.TZ = original;
  });
  return (zone: string) => {
    process.env.TZ = zone;
  };
}
