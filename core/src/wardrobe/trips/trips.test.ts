import { expect, it } from 'vitest';

import { memoryAccount, TODAY } from '../../../test/memoryAccount';
import { addDays } from '../../basics/dates';
import { remove, update } from '../../records';
import { wearLook } from '../calendar';

import {
  blankLook,
  changeTrip,
  createTrip,
  deleteTrip,
  looksFor,
  planTrip,
  workingWeekdays,
} from '.';

function openTrip() {
  const home = memoryAccount();
  const [tee, shirt, polo, jeans] = ['Tee', 'Shirt', 'Polo', 'Jeans'].map(
    name => home.add('items', { name, clothing: {} }),
  );
  const camera = home.add('items', { name: 'Camera' });
  const looks = [tee, shirt].map((top, day) => ({
    ...blankLook(day, 'casual'),
    itemIds: [top, jeans],
  }));
  const forecast = { weather: 'mild', rain: false };
  home.save(createTrip({ date: TODAY, forecast, looks }, 'Lisbon', [camera]));

  const trip = () => home.rows('lists')[0];
  const names = ids => ids.map(id => home.item(id).name).join(' ');
  const change = fields => changeTrip(trip(), fields, home.replica, TODAY);
  return {
    home,
    trip,
    tee,
    polo,
    change,
    wearing: (day, top) =>
      change({
        looks: trip().looks.with(day, { ...looks[day], itemIds: [top, jeans] }),
      }),
    plan: () => home.save(...planTrip(trip(), home.replica, TODAY).changes),
    listed: () => names(trip().entries.map(entry => entry.itemId)),
    calendar: () =>
      home
        .rows('calendarEntries')
        .map(it => `${it.date.slice(5)} ${names(it.itemIds)}`)
        .sort(),
  };
}

it('lists the pieces of its looks, and keeps a swapped one only if it is packed', () => {
  const { home, trip, tee, polo, wearing, listed } = openTrip();
  expect(listed()).toBe('Camera Tee Jeans Shirt');
  home.save(
    update(
      'lists',
      trip().id,
      {},
      { entries: { put: [{ itemId: tee, packed: true }] } },
    ),
  );
  home.save(...wearing(0, polo).changes);
  home.save(...wearing(1, polo).changes);
  expect(listed()).toBe('Camera Tee Jeans Polo');
});

it('keeps the changes that two phones made to different days', () => {
  const { home, trip, tee, polo, wearing, listed } = openTrip();
  const [one, other] = [wearing(0, polo), wearing(1, tee)];
  home.save(...one.changes);
  home.save(...other.changes);
  expect(trip().looks.map(look => look.itemIds[0])).toEqual([polo, tee]);
  expect(listed()).toBe('Camera Jeans Polo Tee');
});

it('lets go of a deleted piece', () => {
  const { home, trip, tee, listed } = openTrip();
  home.save(remove('items', tee));
  expect(trip().looks[0].itemIds).toHaveLength(1);
  expect(listed()).toBe('Camera Jeans Shirt');
});

it('stays off the calendar until asked, and then takes its plans along', () => {
  const { home, polo, wearing, change, plan, calendar } = openTrip();
  home.save(...wearing(0, polo).changes);
  expect(calendar()).toEqual([]);
  plan();
  home.save(...wearing(1, polo).changes);
  const planned = ['01-07 Polo Jeans', '01-08 Polo Jeans'];
  expect(calendar()).toEqual(planned);

  const later = change({ date: addDays(TODAY, 1) });
  home.save(...later.changes);
  expect(calendar()).toEqual(['01-08 Polo Jeans', '01-09 Polo Jeans']);
  home.save(...later.undo);
  expect(calendar()).toEqual(planned);
});

it('leaves only what was worn when it is deleted', () => {
  const { home, trip, plan, calendar } = openTrip();
  plan();
  home.save(...wearLook(trip().looks[0], TODAY, home.replica).changes);
  home.save(...deleteTrip(trip(), home.replica));
  expect(calendar()).toEqual(['01-07 Tee Jeans']);
});

it('empties only the days that are now for something else', () => {
  const { looks } = openTrip().trip();
  const next = looksFor(['casual', 'work', 'party'], looks);
  expect(next.map(look => look.itemIds.length)).toEqual([2, 0, 0]);
});

it('leaves the weekend out of a work trip', () => {
  const fromThursday = workingWeekdays(TODAY, [
    'party',
    'casual',
    'casual',
    'casual',
    'casual',
  ]);
  expect(fromThursday).toEqual(['party', 'work', 'casual', 'casual', 'work']);
});
