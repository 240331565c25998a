import { addDays, localDay } from '@almirah/core/basics/dates';
import { exponentOf } from '@almirah/core/basics/money';
import { latestAppraisal } from '@almirah/core/belongings/value';
import {
  create,
  forgetUse,
  recordUse,
  remove,
  type Replica,
  update,
} from '@almirah/core/records';
import {
  type Change,
  type Fields,
  type Item,
  MAX_PHOTOS,
} from '@almirah/core/schemas';

import type { TestPhone } from './testPhone';

// What owners do in the three-phone test, and the account as it must end up:
// what their edits say, read in the order of real time.

type Wanted = Record<string, unknown> & { photos: string[] };

interface Expected {
  items: Record<string, Wanted | undefined>;
}

interface Turn {
  phone: TestPhone;
  item: Item;
  wanted: Wanted;
  expected: Expected;
  /** No two turns have the same. */
  n: number;
}

const CURRENCIES = ['USD', 'JPY', 'KWD'];
const STATUSES = ['active', 'stored', 'lent', 'sold', 'archived'] as const;
const ROOMS = ['Attic', 'Cellar'];
/** In the past even for a clock that is a year slow. */
const DAY = addDays(localDay(), -400);

const oneOf = <T>(values: readonly T[], n: number): T =>
  values[n % values.length]!;
const unitOf = ({ currency }: Item): number => 10 ** exponentOf(currency);

export const newItem = (name: string): Wanted => ({
  name,
  brand: null,
  status: 'active',
  currency: 'USD',
  price: null,
  value: null,
  room: null,
  photos: [],
  used: false,
  listed: false,
});

function set(item: Item, wanted: Wanted, fields: Fields<'items'>): Change[] {
  Object.assign(wanted, fields);
  return [update('items', item.id, fields)];
}

/** Each notes its outcome in `wanted` and gives its changes. */
const ON_AN_ITEM: Record<string, (turn: Turn) => Change[] | Promise<Change[]>> =
  {
    name: ({ item, wanted, n }) => set(item, wanted, { name: `Name ${n}` }),
    brand: ({ item, wanted, n }) => set(item, wanted, { brand: `Brand ${n}` }),
    status: ({ item, wanted, n }) =>
      set(item, wanted, { status: oneOf(STATUSES, n) }),
    currency: ({ item, wanted, n }) =>
      set(item, wanted, { currency: oneOf(CURRENCIES, n) }),
    price({ item, wanted, n }) {
      wanted.price = n;
      return [
        update('items', item.id, { purchasePriceMinor: n * unitOf(item) }),
      ];
    },
    value({ item, wanted, n }) {
      wanted.value = n;
      return [update('items', item.id, { estValueMinor: n * unitOf(item) })];
    },
    room({ item, wanted, n, phone }) {
      const name = (wanted.room = oneOf(ROOMS, n));
      const rooms = Object.values(phone.account.records().tables.rooms);
      const known = rooms.find(room => room.name === name);
      const made = known ? [] : [create('rooms', { name })];
      return [
        ...made,
        update('items', item.id, { roomId: (known ?? made[0]!).id }),
      ];
    },
    async photo({ item, wanted, phone }) {
      if (
        wanted.photos.length === MAX_PHOTOS ||
        item.photoKeys.length === MAX_PHOTOS
      )
        return [];
      const add = [await phone.takePhoto()];
      wanted.photos = [...wanted.photos, ...add].sort();
      return [update('items', item.id, {}, { photos: { add } })];
    },
    list({ item, wanted, phone }) {
      wanted.listed = true;
      const [id] = Object.keys(phone.account.records().tables.lists);
      return [
        update('lists', id!, {}, { entries: { put: [{ itemId: item.id }] } }),
      ];
    },
    use({ item: { id, useCount }, wanted }) {
      wanted.used = useCount === 0;
      return [
        wanted.used
          ? recordUse(id, DAY, `${DAY}T12:00:00.000Z`)
          : forgetUse(id, DAY),
      ];
    },
    delete({ item, expected }) {
      expected.items[item.id] = undefined;
      return [remove('items', item.id)];
    },
  };

export const EDITS = [...Object.keys(ON_AN_ITEM), 'use', 'add', 'settings'];

export async function edit(
  phone: TestPhone,
  { action, pick }: { action: string; pick: number },
  n: number,
  expected: Expected,
): Promise<void> {
  const known = Object.keys(expected.items).filter(id => phone.items[id]);
  const item = phone.items[oneOf(known, pick)];
  if (action === 'settings') {
    const fields =
      pick % 2 ? { idleDays: n } : { currency: oneOf(CURRENCIES, n) };
    Object.assign(expected, fields);
    await phone.account.save([{ op: 'settings', fields }]);
  } else if (action === 'add' || !item) {
    const id = await phone.addItem(`Name ${n}`, { currency: 'USD' });
    expected.items[id] = newItem(`Name ${n}`);
  } else {
    // Another phone may have deleted it, and that wins whatever is done here.
    const wanted = expected.items[item.id] ?? newItem('');
    await phone.account.save(
      await ON_AN_ITEM[action]!({ item, wanted, n, phone, expected }),
    );
  }
}

/** Stored records, in the shape of what is expected of them. */
export function outcomeOf({ user, tables, history }: Replica): object {
  const { entries } = Object.values(tables.lists)[0]!;
  const items = Object.values(tables.items).map(item => {
    const { id, name, brand, status, currency } = item;
    const shown = (minor: number | null = null): number | null =>
      minor && minor / unitOf(item);
    const appraisal = latestAppraisal(history[id]?.estimates ?? [], localDay());
    const outcome = {
      price: shown(item.purchasePriceMinor),
      value: shown(appraisal?.valueMinor),
      room: tables.rooms[item.roomId ?? '']?.name ?? null,
      photos: item.photoKeys.toSorted(),
      used: item.useCount === 1,
      listed: entries.some(entry => entry.itemId === id),
    };
    return [id, { name, brand, status, currency, ...outcome }];
  });
  const { idleDays, currency } = user;
  return { idleDays, currency, items: Object.fromEntries(items) };
}
