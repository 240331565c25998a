import { addDays, localDay } from '@almirah/core/basics/dates';
import { exponentOf } from '@almirah/core/basics/money';
import { addPaper } from '@almirah/core/belongings/papers';
import { partWith } from '@almirah/core/belongings/status';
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
  MAX_PAPERS,
  MAX_PHOTOS,
  type Update,
} from '@almirah/core/schemas';

import { PDF } from '../../../server/test/support/pdf';

import type { TestPhone } from './testPhone';

// What owners do in the three-phone test, and the account as it must end up:
// what their edits say, read in the order of real time.

/** Its price and value are those of one thing. */
type Counted = Record<string, unknown> & { quantity: number };

type Wanted = Counted & {
  photos: string[];
  receipts: string[];
  sold: Record<string, Counted>;
};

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
const unitOf = ({ currency, quantity }: Item): number =>
  quantity * 10 ** exponentOf(currency);

/** More than a run can sell. */
export const QUANTITY = 200;

export const newItem = (name: string): Wanted => ({
  name,
  quantity: QUANTITY,
  sold: {},
  receipts: [],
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

/** A count does not say what one thing costs, so these get no amounts. */
const recounted = new WeakSet<Wanted>();

/** It also holds for the things that the phone does not know were sold. */
function noteForAll({ phone, wanted }: Turn, facts: object): void {
  Object.assign(wanted, facts);
  for (const [id, sold] of Object.entries(wanted.sold))
    if (!phone.items[id]) Object.assign(sold, facts);
}

function amount(name: string, field: keyof Item): (turn: Turn) => Change[] {
  return turn => {
    const { item, wanted, n } = turn;
    if (recounted.has(wanted)) return [];
    noteForAll(turn, { [name]: n });
    return [update('items', item.id, { [field]: n * unitOf(item) })];
  };
}

/** Each notes its outcome in `wanted` and gives its changes. */
const ON_AN_ITEM: Record<string, (turn: Turn) => Change[] | Promise<Change[]>> =
  {
    name: ({ item, wanted, n }) => set(item, wanted, { name: `Name ${n}` }),
    brand: ({ item, wanted, n }) => set(item, wanted, { brand: `Brand ${n}` }),
    status: ({ item, wanted, n }) =>
      set(item, wanted, { status: oneOf(STATUSES, n) }),
    currency(turn) {
      const fields = { currency: oneOf(CURRENCIES, turn.n) };
      noteForAll(turn, fields);
      return [update('items', turn.item.id, fields)];
    },
    price: amount('price', 'purchasePriceMinor'),
    value: amount('value', 'estValueMinor'),
    count({ item, wanted, n }) {
      if (wanted.price || wanted.value) return [];
      recounted.add(wanted);
      return set(item, wanted, { quantity: QUANTITY + n });
    },
    sellSome({ item, wanted, n }) {
      const quantity = 1 + (n % 3);
      const { changes } = partWith(item, quantity, { status: 'sold' });
      const { id } = (changes[0] as Update<'items'>).some!;
      const { currency, price, value } = wanted;
      wanted.sold[id] = { status: 'sold', quantity, currency, price, value };
      wanted.quantity -= quantity;
      return changes;
    },
    async receipt({ item, wanted, phone }) {
      if (wanted.receipts.length === MAX_PAPERS) return [];
      const key = await phone.takePhoto(PDF);
      wanted.receipts = [...wanted.receipts, key].sort();
      return [addPaper(item, key, 'pdf')];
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
    const id = await phone.addItem(`Name ${n}`, {
      currency: 'USD',
      quantity: QUANTITY,
    });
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
  function countedOf(item: Item): Counted {
    const { id, status, quantity, currency } = item;
    const each = (minor: number | null = null): number | null =>
      minor && minor / unitOf(item);
    const appraisal = latestAppraisal(history[id]?.estimates ?? [], localDay());
    const price = each(item.purchasePriceMinor);
    return {
      status,
      quantity,
      currency,
      price,
      value: each(appraisal?.valueMinor),
    };
  }
  const ofLot = (id: string | null): Item[] =>
    Object.values(tables.items).filter(item => item.lotId === id);

  const items = ofLot(null).map(item => {
    const { id, name, brand } = item;
    const outcome = {
      room: tables.rooms[item.roomId ?? '']?.name ?? null,
      photos: item.photoKeys.toSorted(),
      receipts: item.papers.map(({ key }) => key).sort(),
      sold: Object.fromEntries(ofLot(id).map(one => [one.id, countedOf(one)])),
      used: item.useCount === 1,
      listed: entries.some(entry => entry.itemId === id),
    };
    return [id, { name, brand, ...countedOf(item), ...outcome }];
  });
  const { idleDays, currency } = user;
  return { idleDays, currency, items: Object.fromEntries(items) };
}
