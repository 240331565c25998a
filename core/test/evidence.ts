import type { Evidence } from '../src/assistant';
import { addDays, localDay } from '../src/basics/dates';
import type { Item, ItemList, Reminder } from '../src/schemas';

import { homeOf, itemNamed, noonOn, TODAY } from './belongings';

export const unusedFor = (days: number) => ({
  lastUsedAt: noonOn(addDays(TODAY, -days)),
  useCount: 3,
});

export const bought = (dollars: number, purchaseDate: string) => ({
  purchasePriceMinor: dollars * 100,
  purchaseDate,
});

export function evidenceOf(items: Item[], more = {}): Evidence {
  const records = {
    reminders: [],
    lists: [],
    maintenanceEntries: [],
    outfits: [],
    calendarEntries: [],
    dismissedLooks: [],
    marksOf: () => [],
    daysUsed: (id: string) =>
      items.flatMap(it =>
        it.id === id && it.lastUsedAt ? localDay(it.lastUsedAt) : [],
      ),
  };
  return { items, home: homeOf(items), locale: 'en-US', ...records, ...more };
}

const electronics = { categoryId: 'electronics', roomId: 'study' };

export const SAMPLE_EVIDENCE = evidenceOf(
  [
    itemNamed('Camera', {
      ...electronics,
      ...bought(1000, '2025-01-07'),
      ...unusedFor(142),
      resaleValueMinor: 52_000,
      warrantyEnd: '2027-02-16',
    }),
    itemNamed('Laptop', {
      ...electronics,
      ...bought(1200, '2022-07-07'),
      ...unusedFor(1),
      useCount: 200,
    }),
    itemNamed('Violin', {
      ...bought(800, '2020-01-07'),
      ...unusedFor(210),
      lifeYears: 0,
      resaleValueMinor: 64_000,
      photoKeys: ['violin'],
      insuranceNote: 'Named on the home policy',
    }),
    itemNamed('Nani’s clock', {
      ...bought(300, '1990-01-07'),
      ...unusedFor(400),
      lifeYears: 0,
      sentimental: true,
    }),
    itemNamed('Old scarf', { ...bought(10, '2019-01-07'), ...unusedFor(300) }),
    itemNamed('Kettle', {
      ...bought(40, '2020-01-07'),
      categoryId: 'appliances',
      condition: 'poor',
      replacementCostMinor: 6000,
    }),
    itemNamed('Cordless drill', {
      roomId: 'attic',
      status: 'stored',
      brand: 'Bosch',
    }),
    itemNamed('Watering can', { roomId: 'attic' }),
    itemNamed('Study lamp', { roomId: 'attic' }),
    itemNamed('Ladder', { status: 'lent' }),
    itemNamed('Écharpe', { ...bought(50, TODAY), currency: 'EUR' }),
    itemNamed('Bicycle', {
      ...bought(500, '2026-03-01'),
      status: 'sold',
      disposedOn: '2026-12-01',
    }),
  ],
  {
    lists: [
      {
        type: 'moving',
        title: 'Move',
        entries: [{ itemId: 'Watering can', boxLabel: 'Box 3' }],
      } as ItemList,
    ],
    reminders: [
      {
        itemId: 'Violin',
        kind: 'maintenance',
        state: 'open',
        dueDate: '2027-01-17',
        note: 'Change the strings',
      } as Reminder,
    ],
  },
);
