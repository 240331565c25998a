import { expect, test } from 'vitest';

import { sharedServer } from './support/fixtures';

const server = sharedServer();

const CLOSET = [
  'White tee',
  'Black tee',
  'Blue shirt',
  'Blue jeans',
  'Black jeans',
  'White sneakers',
];
const TRIP = {
  date: '2027-03-01',
  weather: 'mild',
  days: ['casual', 'casual', 'work'],
};

async function openCloset() {
  const owner = await server.signIn();
  for (const name of CLOSET) await owner.add('/items', { name, clothing: {} });
  return owner;
}

test('a packed trip is a list of its looks’ pieces, which a deleted one leaves', async () => {
  const owner = await openCloset();
  const trip = await owner.add('/trips', TRIP);
  expect(trip).toMatchObject({
    type: 'trip',
    title: 'Trip, 1 Mar 2027',
    forecast: { weather: 'mild', rain: false },
  });
  expect(trip.looks.map(look => look.itemIds.length)).toEqual([3, 3, 3]);
  const listed = trip.entries.map(entry => entry.itemId);
  expect(new Set(listed)).toEqual(
    new Set(trip.looks.flatMap(look => look.itemIds)),
  );

  await owner.call('DELETE', `/items/${listed[0]}`);
  const { body } = await owner.get(`/lists/${trip.id}`);
  expect(body.entries).toHaveLength(listed.length - 1);
  expect(JSON.stringify(body)).not.toContain(listed[0]);
});

test('a trip of more than a month is refused', async () => {
  const owner = await server.signIn();
  const { body } = await owner.post('/trips', {
    ...TRIP,
    days: Array(32).fill('casual'),
  });
  expect(body.error.fields).toEqual({ days: 'A trip lasts 1 to 31 days' });
});

test('weighing up a piece stores nothing', async () => {
  const owner = await openCloset();
  const { body } = await owner.post('/worth-buying', {
    name: 'Grey sweater',
    priceMinor: 6000,
  });
  expect(body).toMatchObject({ verdict: 'buy', newLooks: 2, alike: [] });
  expect(body.costPerWearMinor).toBeGreaterThan(0);
  expect((await owner.get('/items')).body.data).toHaveLength(CLOSET.length);
});
