import { expect, test } from 'vitest';

import { addDays, localDay } from '@almirah/core/basics/dates';
import { create, update, warrantyReminderId } from '@almirah/core/records';

import { sharedServer } from './support/fixtures';

const server = sharedServer();
const inDays = days => addDays(localDay(), days);

async function ownLamp(fields = {}) {
  const owner = await server.signIn();
  const lamp = { name: 'Lamp', purchaseDate: '2026-03-04', ...fields };
  return { owner, itemId: (await owner.add('/items', lamp)).id };
}

test.each([
  ['2026-03-03', 'Lamp was bought later, on 4 Mar 2026'],
  [inDays(1), 'That day is still to come'],
])('nothing is used, worn or sold on %s', async (day, reason) => {
  const { owner, itemId } = await ownLamp();
  const answers = [
    await owner.post('/usage-events', { itemId, day }),
    await owner.post('/calendar-entries', {
      itemIds: [itemId],
      date: day,
      state: 'worn',
    }),
    await owner.patch(`/items/${itemId}`, { status: 'sold', disposedOn: day }),
  ];
  expect(answers.map(({ body }) => body.error.fields)).toEqual([
    { day: reason },
    { day: reason },
    { disposedOn: reason },
  ]);
});

test('such days that a phone had queued are kept, and their records stay editable', async () => {
  const { owner, itemId } = await ownLamp();
  const day = '2026-01-01';
  const use = create('usageEvents', { itemId, day });
  await owner.send([
    use,
    update('items', itemId, { status: 'sold', disposedOn: day }),
  ]);
  const answers = [
    await owner.patch(`/items/${itemId}`, { name: 'Old lamp' }),
    await owner.patch(`/usage-events/${use.id}`, { at: `${day}T08:00:00Z` }),
    await owner.patch(`/usage-events/${use.id}`, { day: '2026-03-04' }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('a warranty’s reminder is snoozed no further than its end', async () => {
  const { owner, itemId } = await ownLamp({ warrantyEnd: inDays(3) });
  const path = `/reminders/${warrantyReminderId(itemId)}`;
  const { body } = await owner.patch(path, { state: 'snoozed' });
  expect(body.dueDate).toBe(inDays(3));
});
