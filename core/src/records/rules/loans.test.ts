import { expect, it } from 'vitest';

import { memoryAccount } from '../../../test/memoryAccount';
import { update } from '..';

function lentDrill() {
  const home = memoryAccount();
  const id = home.add('items', { name: 'Drill' });
  const edit = fields => home.save(update('items', id, fields));
  edit({ lentTo: 'Sam', lentUntil: '2027-02-01' });
  const reminder = () => home.rows('reminders')[0];
  return { home, edit, reminder, drill: () => home.rows('items')[0] };
}

it('lends an item to whoever is named, and reminds on the day', () => {
  const { drill, reminder } = lentDrill();
  expect(drill().status).toBe('lent');
  expect(reminder()).toMatchObject({
    itemId: drill().id,
    dueDate: '2027-02-01',
    note: 'Due back from Sam',
  });
});

it.each(['active', 'sold'])('ends the loan once the item is %s', status => {
  const { edit, drill, reminder } = lentDrill();
  edit({ status });
  expect(drill()).toMatchObject({ lentTo: null, lentUntil: null });
  expect(reminder()).toBeUndefined();
});

it('gives an archived item back with its borrower, day and reminder', () => {
  const { edit, drill, reminder } = lentDrill();
  edit({ status: 'archived' });
  edit({ status: drill().statusBeforeArchive });
  expect(drill()).toMatchObject({
    status: 'lent',
    lentTo: 'Sam',
    lentUntil: '2027-02-01',
  });
  expect(reminder().dueDate).toBe('2027-02-01');
});

it('reminds again for a longer loan, but not for a corrected name', () => {
  const { home, edit, reminder } = lentDrill();
  home.save(update('reminders', reminder().id, { state: 'done' }));
  edit({ lentTo: 'Samira' });
  expect(reminder()).toMatchObject({
    state: 'done',
    note: 'Due back from Samira',
  });
  edit({ lentUntil: '2027-03-01' });
  expect(reminder()).toMatchObject({ state: 'open', dueDate: '2027-03-01' });
});

it('keeps a reminder that the owner wrote in', () => {
  const { home, edit, reminder } = lentDrill();
  home.save(update('reminders', reminder().id, { note: 'And the bits' }));
  edit({ status: 'active' });
  expect(reminder().note).toBe('And the bits');
});
