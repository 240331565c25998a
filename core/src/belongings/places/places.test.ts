import { expect, it } from 'vitest';

import { memoryAccount } from '../../../test/memoryAccount';
import { createSearch } from '../search';

import { moveItems, placesInUse } from '.';

function shelved() {
  const home = memoryAccount();
  const [shed, loft] = ['Shed', 'Loft'].map(name =>
    home.add('rooms', { name }),
  );
  for (const [name, roomId, place, status] of [
    ['Drill', shed, 'Top shelf'],
    ['Saw', shed, 'top Shelf'],
    ['Tent', loft, 'Top shelf'],
    ['Fairy lights', null, 'Blue box'],
    ['Kite', loft, 'Rafters', 'sold'],
  ])
    home.add('items', { name, roomId, place, status });
  return { home, shed, loft, items: home.rows('items') };
}

it('offers each room’s places once, the fullest first', () => {
  const { items, shed, loft } = shelved();
  expect(placesInUse(items)).toEqual([
    { roomId: shed, place: 'Top shelf', count: 2 },
    { roomId: null, place: 'Blue box', count: 1 },
    { roomId: loft, place: 'Top shelf', count: 1 },
  ]);
});

it('drops a place only with the room that it was in, and undoes that', () => {
  const { home, items, loft } = shelved();
  const places = () => home.rows('items').map(item => item.place);
  const { changes, undo } = moveItems(items, { roomId: loft });
  home.save(...changes);
  expect(places()).toEqual([null, null, 'Top shelf', 'Blue box', 'Rafters']);
  home.save(...undo);
  expect(places()).toEqual(items.map(item => item.place));
});

it('finds things by their place and by who has them', () => {
  const { home } = shelved();
  home.add('items', { name: 'Ladder', lentTo: 'Samira' });
  const search = createSearch(home.rows('items'), () => '');
  expect(search('blue box')).toMatchObject([{ name: 'Fairy lights' }]);
  expect(search('samira')).toMatchObject([{ name: 'Ladder' }]);
});
