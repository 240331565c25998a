import { afterEach } from 'vitest';

import { atLocalTime } from '../src/basics/dates';
import type { Home } from '../src/belongings/browse';
import { valueHome } from '../src/belongings/value';
import type { Category, Item, Room, ValueMark } from '../src/schemas';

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
  return {
    ...record(name),
    name,
    kindId: null,
    categoryId: 'other',
    roomId: null,
    status: 'active',
    statusBeforeArchive: null,
    disposedOn: null,
    condition: 'good',
    brand: null,
    model: null,
    serial: null,
    barcode: null,
    purchaseDate: null,
    purchasePriceMinor: null,
    soldPriceMinor: null,
    currency: 'USD',
    lifeYears: 5,
    residualPct: 10,
    estValueMinor: null,
    estConfidence: null,
    resaleValueMinor: null,
    resaleConfidence: null,
    replacementCostMinor: null,
    replacementConfidence: null,
    warrantyEnd: null,
    insuranceNote: null,
    maintenanceNote: null,
    resaleNote: null,
    story: null,
    sentimental: false,
    photoKeys: [],
    touchUps: [],
    clothing: null,
    setByOwner: [],
    lastUsedAt: null,
    useCount: 0,
    ...fields,
  };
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
