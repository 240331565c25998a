import type { Evidence } from '../../src/assistant';
import { addDays, atLocalTime, weekdayOf } from '../../src/basics/dates';
import { valueHome } from '../../src/belongings/value';
import {
  applyEdit,
  create,
  makeEdit,
  recordUse,
  remove,
  type Replica,
} from '../../src/records';
import type { Change, Fields } from '../../src/schemas';
import { newReplica } from '../newReplica';

import { GARMENTS, OUTFITS } from './closet';
import { EQUIPMENT } from './equipment';
import type { Line } from './line';
import { POSSESSIONS } from './possessions';

const TODAY = '2027-01-08';
const DIARY_DAYS = 180;

const noonOn = (day: string) => atLocalTime(day, 12).toISOString();

/** What the assistant is given of a phone's records. */
export function evidenceIn(replica: Replica, today: string): Evidence {
  const { tables, history, user } = replica;
  const items = Object.values(tables.items);
  const marksOf = (id: string) => history[id]?.estimates ?? [];
  const value = valueHome(items, marksOf, user.currency, today);
  return {
    items,
    home: { ...user, ...tables, today, value },
    locale: 'en-US',
    marksOf,
    daysUsed: id => history[id]?.uses ?? [],
    reminders: Object.values(tables.reminders),
    lists: Object.values(tables.lists),
    maintenanceEntries: Object.values(tables.maintenanceEntries),
    outfits: Object.values(tables.outfits),
    calendarEntries: Object.values(tables.calendarEntries),
    dismissedLooks: Object.values(tables.dismissedLooks),
  };
}

const LINES = Object.entries({
  ...EQUIPMENT,
  ...POSSESSIONS,
  clothing: GARMENTS.map(([name, dollars, bought, more]): Line => [
    name,
    'Bedroom',
    dollars,
    bought,
    { clothing: {}, ...more },
  ]),
}).flatMap(([kind, lines]) => lines.map(line => ({ kind, line })));

/** Fixed, since the stylist breaks ties by id. */
function idOf(name: string) {
  const at = LINES.findIndex(({ line }) => line[0] === name);
  return `10000000-0000-4000-8000-${String(at).padStart(12, '0')}`;
}

function belongings({ tables }: Replica): Change[] {
  return LINES.flatMap(
    ({ kind, line: [name, room, dollars, bought, more] }) => {
      const { used: [count, ago, every] = [0, 0, 0], ...fields } = more ?? {};
      const item = {
        name,
        categoryId: Object.values(tables.categories).find(
          it => it.kind === kind,
        )?.id,
        roomId:
          Object.values(tables.rooms).find(it => it.name === room)?.id ?? null,
        purchasePriceMinor: dollars && dollars * 100,
        purchaseDate: bought,
        createdAt: noonOn(bought ?? '2024-01-01'),
        ...fields,
      };
      const days = Array.from({ length: count }, (_, at) =>
        addDays(TODAY, -ago - at * every),
      );
      return [
        create('items', item, idOf(name)),
        ...days.map(day => recordUse(idOf(name), day, noonOn(day))),
      ];
    },
  );
}

function wardrobe(): Change[] {
  return OUTFITS.flatMap(([name, occasion, pieces, weekday, weeks]) => {
    const itemIds = pieces.split(', ').map(idOf);
    const outfit = create('outfits', { name, occasion, itemIds });
    const worn = Array.from({ length: DIARY_DAYS }, (_, ago) =>
      addDays(TODAY, -1 - ago),
    )
      .filter(day => weekdayOf(day) === weekday)
      .filter((_, week) => week % weeks === 0);
    const planned = {
      'Market morning': '2027-01-09',
      'Monday meeting': '2027-01-11',
    }[name];
    const entry = (date: string, state: 'worn' | 'planned') =>
      create('calendarEntries', { date, state, itemIds, outfitId: outfit.id });
    return [
      outfit,
      ...worn.map(day => entry(day, 'worn')),
      ...(planned ? [entry(planned, 'planned')] : []),
    ];
  });
}

function paperwork(): Change[] {
  const entries = (names: string, more = {}) =>
    names.split(', ').map(name => ({ itemId: idOf(name), ...more }));
  const job = (name: string, date: string, note: string, dollars: number) =>
    create('maintenanceEntries', {
      itemId: idOf(name),
      date,
      note,
      amountMinor: dollars * 100,
    });
  const reminder = (
    name: string | null,
    kind: Fields<'reminders'>['kind'],
    dueDate: string,
    note: string,
  ) => create('reminders', { itemId: name && idOf(name), kind, dueDate, note });
  return [
    job('Road bike', '2025-04-12', 'New chain and brake pads', 85),
    job('Road bike', '2026-05-03', 'Yearly service', 120),
    job('Dishwasher', '2026-02-17', 'New drain pump', 160),
    job('Lawn mower', '2025-03-22', 'Blade sharpened', 35),
    reminder('Espresso machine', 'maintenance', '2027-01-05', 'Descale it'),
    reminder(
      'Road bike',
      'maintenance',
      '2027-05-03',
      'Book the yearly service',
    ),
    reminder(null, 'insurance', '2027-01-28', 'Renew the contents policy'),
    create('lists', {
      type: 'moving',
      title: 'Spring move',
      date: '2027-03-20',
      entries: [
        ...entries('Cookbooks, Cast-iron pan', {
          boxLabel: 'Box 2',
          packed: true,
        }),
        ...entries('Wine glasses', { boxLabel: 'Box 2' }),
        ...entries('Vinyl records, Wedding album', {
          boxLabel: 'Box 3',
          packed: true,
        }),
        ...entries('Floor lamp, Hall mirror'),
      ],
    }),
    create('lists', {
      type: 'donation',
      title: 'January clear-out',
      recipient: 'Community shop',
      date: '2027-01-16',
      entries: entries('Picnic basket, Bread maker, Tan sandals'),
    }),
    create('lists', {
      type: 'report',
      title: 'Contents report',
      policy: {
        holder: 'Demo owner',
        address: null,
        insurer: 'Example Mutual',
        number: 'HC-204817',
      },
      entries: entries(
        'MacBook Pro, Engagement ring, Road bike, Grey sofa, Samsung TV',
      ),
    }),
  ];
}

/** One lived-in home on Friday 8 January 2027, made through the edit engine. */
export function fixedHome(): Evidence {
  const now = noonOn(TODAY);
  let replica = newReplica(now);
  const save = (changes: Change[]) => {
    replica = applyEdit(
      replica,
      makeEdit(replica, changes, { now, today: TODAY }),
    );
  };
  const storage = Object.values(replica.tables.rooms).find(
    ({ name }) => name === 'Storage',
  )!;
  save([
    remove('rooms', storage.id),
    create('rooms', { name: 'Attic' }),
    create('rooms', { name: 'Hall' }),
  ]);
  save(belongings(replica));
  save([...wardrobe(), ...paperwork()]);
  return evidenceIn(replica, TODAY);
}
