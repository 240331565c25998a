import { describe, expect, it } from 'vitest';

import { memoryAccount } from '../../../test/memoryAccount';
import { update, warrantyReminderId } from '..';

import { snoozedUntil } from './reminders';

it.each([
  ['2026-12-01', '2027-01-14'],
  ['2027-01-07', '2027-01-14'],
  ['2027-01-17', '2027-01-24'],
])('snoozes one due on %s until %s', (dueDate, until) => {
  expect(snoozedUntil({ dueDate }, '2027-01-07')).toBe(until);
});

it.each([
  ['2027-02-01', '2027-01-14'],
  ['2027-01-10', '2027-01-10'],
  ['2027-01-07', null],
  ['2027-01-06', '2027-01-14'],
])('snoozes a warranty that ends on %s until %s', (warrantyEnd, until) => {
  const reminder = { kind: 'warranty', dueDate: '2027-01-02' };
  expect(snoozedUntil(reminder, '2027-01-07', { warrantyEnd })).toBe(until);
});

describe('what the owner wrote on a warranty reminder', () => {
  const note = 'Call about the drum';
  function washer(fields = {}) {
    const home = memoryAccount();
    const itemId = home.add('items', {
      name: 'Washer',
      warrantyEnd: '2027-03-31',
    });
    home.save(
      update('reminders', warrantyReminderId(itemId), { note, ...fields }),
    );
    const byKind = () =>
      home.rows('reminders').sort((a, b) => a.kind.localeCompare(b.kind));
    return { home, itemId, byKind };
  }

  it.each([
    ['2027-05-31', '2027-05-01'],
    [null, '2027-03-01'],
  ])('stays when the warranty’s end becomes %s', (warrantyEnd, dueDate) => {
    const { home, itemId, byKind } = washer();
    home.save(update('items', itemId, { warrantyEnd }));
    expect(byKind()).toMatchObject([{ note, dueDate }]);
  });

  const dueDate = '2027-05-01';
  it.each(
    Object.entries({
      'a new end': (home, itemId) =>
        home.save(update('items', itemId, { warrantyEnd: '2027-05-31' })),
      'a new warranty reminder': (home, itemId) =>
        home.add('reminders', { itemId, kind: 'warranty', dueDate }),
      'another reminder made the warranty’s': (home, itemId) => {
        const id = home.add('reminders', { itemId, dueDate });
        home.save(update('reminders', id, { kind: 'warranty' }));
      },
    }),
  )('once of another kind, stands beside %s', (_, act) => {
    const { home, itemId, byKind } = washer({ kind: 'maintenance' });
    act(home, itemId);
    expect(byKind()).toMatchObject([
      { kind: 'maintenance', note, dueDate: '2027-03-01' },
      { kind: 'warranty', dueDate },
    ]);
  });
});
