import { sortBy } from 'es-toolkit/array';

import { daysBetween, formatDay, spanText } from '../../basics/dates';
import { listWords, plural } from '../../basics/text';
import { isIdleIn } from '../../belongings/browse';
import { daysUnused } from '../../belongings/value';
import {
  COLOUR_LABELS,
  PATTERN_LABELS,
  SEASON_LABELS,
  traitsOf,
} from '../../catalogue';
import { isOwned, type Item } from '../../schemas';
import type { Context } from '../evidence';
import type { Field, MoneyField } from '../query';
import {
  dated,
  exactly,
  inBox,
  inRoom,
  joined,
  namesOf,
  type Optional,
  percent,
  quoted,
} from '../wording';

import {
  AMOUNTS,
  costToOwn,
  DAYS,
  maintenanceDuring,
  measure,
  usesDuring,
} from './figures';

/** What follows a thing's name in a sentence: "is in the Garage". */
type Fact = (item: Item, context: Context) => string;

const usedOrWorn = (item: Item): string => (item.clothing ? 'worn' : 'used');

function money(item: Item, context: Context, minor: number | null): string {
  return exactly(context, Math.abs(minor ?? 0), item.currency);
}

function amount(
  field: MoneyField,
  lacking: string,
  say: (sum: string, item: Item, context: Context) => string,
): Fact {
  return (item, context) => {
    const minor = AMOUNTS[field](item, context);
    return minor === null
      ? `has no ${lacking} recorded`
      : say(money(item, context, minor), item, context);
  };
}

/** "for all 6 ($90 each)", of a set. */
function forAll(field: MoneyField, item: Item, context: Context): Optional {
  const { quantity } = item;
  const each = Math.round(AMOUNTS[field](item, context)! / quantity);
  return (
    quantity > 1 && `for all ${quantity} (${money(item, context, each)} each)`
  );
}

const loan: Fact = (item, context) => {
  const { status, lentTo, lentUntil } = item;
  if (status !== 'lent') return 'is not lent out';
  const lent = lentTo ? `is lent to ${lentTo}` : 'is lent out';
  if (!lentUntil) return `${lent}, with no day set for its return`;
  const due = lentUntil < context.home.today ? 'overdue since' : 'due back on';
  return `${lent}, ${due} ${dated(lentUntil, context)}`;
};

const status: Fact = (item, context) => {
  const { soldPriceMinor: price, disposedOn } = item;
  if (item.status === 'active') return 'is yours and in use';
  if (item.status === 'stored') return 'is in storage';
  if (item.status === 'for_sale') return 'is marked for sale';
  if (item.status === 'lent') return loan(item, context);
  const recipient = context
    .listingsOf(item)
    .find(({ list }) => list.type === 'donation' && list.completedAt)
    ?.list.recipient;
  return joined([
    `was ${item.status}`,
    item.status === 'donated' && recipient && `to ${recipient}`,
    disposedOn && `on ${formatDay(disposedOn)}`,
    price !== null && `for ${money(item, context, price)}`,
  ]);
};

const where: Fact = (item, context) => {
  if (!isOwned(item) || item.status === 'lent') return status(item, context);
  const room = context.home.rooms[item.roomId ?? '']?.name;
  const box = context.boxes.get(item.id);
  const stored = item.status === 'stored' && 'stored';
  const place = joined([
    room ? joined(['is', stored, inRoom(room)]) : 'has no room recorded',
    item.place && `(${item.place})`,
  ]);
  if (!box) return place;
  const isPacked = context
    .listingsOf(item)
    .some(({ entry }) => entry.boxLabel === box && entry.packed);
  return `${place}, ${isPacked ? 'packed' : 'still to be packed'} ${inBox(box)}`;
};

const lastUsed: Fact = (item, context) => {
  const day = DAYS.lastUsed(item);
  if (day) return `was last ${usedOrWorn(item)} on ${dated(day, context)}`;
  return item.clothing ? 'has never been worn' : 'has no use logged';
};

const loss = amount('loss', 'price', (sum, item, context) => {
  const paid = item.purchasePriceMinor!;
  const lost = AMOUNTS.loss(item, context)!;
  const [was, is] = [paid, paid - lost].map(it => money(item, context, it));
  if (item.status === 'sold') {
    return `sold for ${is}, which is ${sum} ${lost < 0 ? 'more' : 'less'} than the ${was} that you paid`;
  }
  if (lost === 0) return `is still worth the ${was} that you paid`;
  const { yearlyLossMinor: yearly, money: about } = context.factsOf(item);
  const pace =
    lost > 0 && yearly > 0 ? `, and loses ${about(yearly)} a year` : '';
  return `has ${lost < 0 ? 'gained' : 'lost'} ${sum} (${percent(Math.abs(lost), paid)}), from ${was} to ${is}${pace}`;
});

export function notesOf(item: Item): string[] {
  const { maintenanceNote, insuranceNote, resaleNote, story } = item;
  return [maintenanceNote, insuranceNote, resaleNote, story].flatMap(
    note => note || [],
  );
}

export const FACTS: Record<Field, Fact> = {
  loan,
  status,
  where,
  lastUsed,
  loss,
  soldFor: status,
  value: amount('value', 'price or value', (sum, item, context) =>
    joined([`is worth ${sum} today`, forAll('value', item, context)]),
  ),
  book: amount('book', 'price and date', sum => `has a book value of ${sum}`),
  paid: amount('paid', 'price', (sum, item, context) =>
    joined([
      `cost ${sum}`,
      forAll('paid', item, context),
      item.purchaseDate && `on ${formatDay(item.purchaseDate)}`,
    ]),
  ),
  resale: amount('resale', 'price', sum => `would fetch about ${sum}`),
  replacement: amount(
    'replacement',
    'price',
    sum => `would cost about ${sum} to replace`,
  ),
  ownership: amount('ownership', 'price', (_, item, context) => {
    const cost = costToOwn(item, context)!;
    const say = (minor: number): string =>
      exactly(context, minor, item.currency);
    return joined(
      [
        `has cost ${say(cost.totalMinor)} to own: ${say(cost.priceMinor)} paid`,
        cost.upkeepMinor > 0 && `plus ${say(cost.upkeepMinor)} of maintenance`,
        cost.recoveredMinor > 0 && `less ${say(cost.recoveredMinor)} on resale`,
      ],
      ', ',
    );
  }),
  perUse: amount('paid', 'price', (paid, item, context) => {
    const use = item.clothing ? 'wear' : 'use';
    return item.useCount === 0
      ? `has no ${use} logged, so one would cost the whole ${paid}`
      : `has cost ${money(item, context, AMOUNTS.perUse(item, context))} a ${use}, over ${plural(item.useCount, use)}`;
  }),
  upkeep: amount('upkeep', 'maintenance', (sum, item, context) => {
    const entries = sortBy(maintenanceDuring(item, context), ['date']);
    const { date, note } = entries.at(-1)!;
    return joined([
      `has had ${sum} of maintenance,`,
      entries.length > 1 && `in ${entries.length} jobs, the last`,
      `on ${formatDay(date)}`,
      note && `(${note})`,
    ]);
  }),

  bought: ({ purchaseDate }, context) =>
    purchaseDate
      ? `was bought on ${dated(purchaseDate, context)}`
      : 'has no purchase date recorded',
  added: (item, context) => `was added on ${dated(DAYS.added(item)!, context)}`,
  warranty({ warrantyEnd: end }, context) {
    if (!end) return 'has no warranty recorded';
    return end < context.home.today
      ? `has been out of warranty since ${dated(end, context)}`
      : `is under warranty until ${dated(end, context)}`;
  },
  life(item, context) {
    const { lifeYears } = item;
    const years = measure('life', item, context);
    if (lifeYears === 0) return 'is expected to keep its value';
    if (years === null) return `has an expected life of ${lifeYears} years`;
    return years > 0
      ? `has about ${years < 2 ? spanText(Math.ceil(years * 365)) : plural(Math.round(years), 'year')} left of its ${lifeYears}-year life`
      : `is past its ${lifeYears}-year life`;
  },

  uses(item, context) {
    const day = DAYS.lastUsed(item);
    if (!day) return lastUsed(item, context);
    const times = plural(usesDuring(item, context), 'time');
    const when = context.during?.when ?? `(last on ${formatDay(day)})`;
    return `has been ${usedOrWorn(item)} ${times} ${when}`;
  },
  idle: (item, context) =>
    isIdleIn(context.home, item)
      ? `has been idle ${plural(daysUnused(item, context.home.today), 'day')}`
      : lastUsed(item, context),
  laundry: ({ clothing }) =>
    `is ${clothing?.inLaundry ? '' : 'not '}in the laundry`,

  quantity: ({ quantity }) => `has a quantity of ${quantity}`,
  condition: ({ condition }) => `is in ${condition} condition`,
  category: (item, { home }) =>
    `is filed under ${home.categories[item.categoryId]?.name}`,
  make: ({ brand, model }) =>
    joined(
      [brand ? `is by ${brand}` : 'has no brand recorded', model],
      ', model ',
    ),
  serial: ({ serial }) =>
    serial ? `has serial number ${serial}` : 'has no serial number recorded',
  barcode: ({ barcode }) =>
    barcode ? `has barcode ${barcode}` : 'has no barcode recorded',
  currency: ({ currency }) => `is recorded in ${currency}`,
  sentimental: ({ sentimental }) =>
    `is ${sentimental ? '' : 'not '}marked as sentimental`,
  labels(item) {
    if (!item.clothing) return 'has no colour or material recorded';
    const { colour, pattern, fabric, season } = traitsOf(item);
    const labels = [
      colour && COLOUR_LABELS[colour],
      pattern && PATTERN_LABELS[pattern],
      fabric,
      `for ${SEASON_LABELS[season]}`,
      !fabric && 'with no fabric recorded',
    ];
    return `is ${joined(labels, ', ').toLowerCase()}`;
  },

  notes(item) {
    const notes = notesOf(item).map(quoted);
    return notes.length > 0
      ? `has ${plural(notes.length, 'note')}: ${notes.join(' ')}`
      : 'has no notes';
  },
  story: ({ story }) =>
    story ? `has this story: ${quoted(story)}` : 'has no story recorded',
  papers: ({ papers }) =>
    papers.length > 0
      ? `has ${namesOf(papers)} on its page`
      : 'has no receipt or other papers',
  photos: ({ photoKeys: { length } }) =>
    length > 0 ? `has ${plural(length, 'photo')}` : 'has no photo',
  insurance(item, { listingsOf }) {
    const report = listingsOf(item).find(({ list }) => list.type === 'report');
    const note = item.insuranceNote;
    return `${report ? `is on the report ${quoted(report.list.title)}` : 'is on no insurance report'}, and has ${note ? `the policy note ${quoted(note)}` : 'no policy note'}`;
  },
  lists(item, { listingsOf }) {
    const places = listingsOf(item).map(({ list, entry }) =>
      joined([
        quoted(list.title),
        entry.boxLabel && inBox(entry.boxLabel),
        (list.type === 'moving' || list.type === 'trip') &&
          (entry.packed ? '(packed)' : '(not packed yet)'),
      ]),
    );
    return places.length > 0 ? `is on ${listWords(places)}` : 'is on no list';
  },
};

/** "8 years", or null with no purchase date. */
export function ageOf(
  { purchaseDate }: Item,
  { home }: Context,
): string | null {
  return (
    purchaseDate && spanText(Math.max(0, daysBetween(purchaseDate, home.today)))
  );
}
