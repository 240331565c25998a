import { describe, expect, it } from 'vitest';

import { addDays } from '../../basics/dates';
import type { Reminder } from '../../schemas';

import { planDigests, remindersThatAre } from '.';

const TODAY = '2027-01-07';
const NOON = new Date(2027, 0, 7, 12);
const items = {
  bike: { name: 'Bicycle', status: 'active' },
  boiler: { name: 'Boiler', status: 'stored' },
  sold: { name: 'Scooter', status: 'sold' },
  donated: { name: 'Coat', status: 'donated' },
  archived: { name: 'Printer', status: 'archived' },
} as const;

let count = 0;
function reminder(dueDate: string, fields: Partial<Reminder> = {}): Reminder {
  const at = new Date(Date.UTC(2026, 0, 1, 0, count++)).toISOString();
  return {
    id: `reminder-${count}`,
    ownerId: 'owner',
    createdAt: at,
    updatedAt: at,
    itemId: null,
    kind: 'custom',
    note: '',
    state: 'open',
    dueDate,
    ...fields,
  };
}

describe('what is due', () => {
  it('lists open and snoozed reminders up to today, soonest first', () => {
    const all = [
      reminder(TODAY, { state: 'snoozed' }),
      reminder('2027-01-08'),
      reminder('2026-12-01'),
      reminder('2026-11-01', { state: 'done' }),
    ];
    const due = remindersThatAre(['due'], all, items, TODAY);
    expect(due.map(({ dueDate }) => dueDate)).toEqual(['2026-12-01', TODAY]);
  });

  it.each(['sold', 'donated', 'archived'])('keeps a %s item silent', itemId => {
    const all = [
      reminder(TODAY, { itemId }),
      reminder('2027-02-01', { itemId }),
    ];
    expect(remindersThatAre(['due'], all, items, TODAY)).toEqual([]);
    expect(planDigests(all, items, NOON)).toEqual([]);
  });
});

describe('notifications', () => {
  it('plans one 09:00 digest for each of the next 48 due dates', () => {
    const days = Array.from({ length: 60 }, (_, n) => addDays(TODAY, 60 - n));
    const all = [...days, ...days].map(day => reminder(day));
    const plan = planDigests(all, items, NOON);

    expect(plan.map(({ at }) => at)).toEqual(
      Array.from({ length: 48 }, (_, n) =>
        new Date(2027, 0, 8 + n, 9).getTime(),
      ),
    );
    expect(plan.at(-1)?.title).toBe('2 reminders due today');
  });

  it('plans today only before 09:00, and never the past', () => {
    const all = [reminder(TODAY), reminder('2027-01-01')];
    expect(planDigests(all, items, new Date(2027, 0, 7, 8))).toHaveLength(1);
    expect(planDigests(all, items, NOON)).toEqual([]);
  });

  it('opens the item only when the whole digest is about it', () => {
    const all = [
      reminder('2027-02-01', { itemId: 'bike', note: 'Oil the chain' }),
      reminder('2027-02-01', { itemId: 'bike', kind: 'insurance' }),
      reminder('2027-02-02', { itemId: 'bike' }),
      reminder('2027-02-02', { itemId: 'boiler' }),
    ];
    const [one, several] = planDigests(all, items, NOON);
    expect(one).toMatchObject({
      itemId: 'bike',
      body: 'Bicycle: Oil the chain\nBicycle: Insurance',
    });
    expect(several).not.toHaveProperty('itemId');
  });

  it('counts what does not fit', () => {
    const all = [...'abcde'].map(note => reminder('2027-02-01', { note }));
    expect(planDigests(all, items, NOON)[0]?.body).toBe('a\nb\nc\nand 2 more');
  });
});
