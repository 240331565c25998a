import { isIdleIn, isLowValueIn } from '../../belongings/browse';
import { daysUnused } from '../../belongings/value';
import { type Condition, isOwned, type Item, type Status } from '../../schemas';
import type { Context } from '../evidence';
import type { Field, Filter, State } from '../query';

import { notesOf } from './facts';
import { isFigure, measure } from './figures';
import { kindIn } from './names';

type Test = (item: Item, context: Context) => boolean;

/** How it is said after a noun, the field that shows it, and its test. */
type Definition = [words: string, shownBy: Field, holds: Test];

const hasStatus =
  (status: Status): Test =>
  item =>
    item.status === status;

const isIn =
  (...conditions: Condition[]): Test =>
  item =>
    conditions.includes(item.condition);

const isTicked =
  (packed: boolean): Test =>
  (item, { listingsOf }) =>
    listingsOf(item).some(
      ({ list, entry }) =>
        (list.type === 'moving' || list.type === 'trip') &&
        !list.completedAt &&
        entry.packed === packed,
    );

/** Nobody logs a sofa, so its empty log does not make it unused. */
export function isUseLogged(item: Item, context: Context): boolean {
  if (item.useCount > 0 || item.clothing) return true;
  return (
    context.home.categories[item.categoryId]?.trackUse !== false &&
    (kindIn(context, item)?.logsUse ?? true)
  );
}

export const STATES: Record<State, Definition> = {
  active: ['in use', 'status', hasStatus('active')],
  stored: [
    'in storage',
    'where',
    // Most homes have a room of that name as well.
    (item, { home }) =>
      item.status === 'stored' ||
      home.rooms[item.roomId ?? '']?.name === 'Storage',
  ],
  lent: ['lent out', 'loan', hasStatus('lent')],
  forSale: ['marked for sale', 'status', hasStatus('for_sale')],
  sold: ['sold', 'status', hasStatus('sold')],
  donated: ['donated', 'status', hasStatus('donated')],
  archived: ['archived', 'status', hasStatus('archived')],
  gone: ['sold, donated or archived', 'status', item => !isOwned(item)],
  late: [
    'overdue for return',
    'loan',
    ({ lentUntil }, { home }) => lentUntil !== null && lentUntil < home.today,
  ],

  idle: ['sitting idle', 'idle', (item, { home }) => isIdleIn(home, item)],
  used: ['used at least once', 'uses', item => item.useCount > 0],
  inUse: [
    'still being used',
    'uses',
    (item, { home }) =>
      item.useCount > 0 && daysUnused(item, home.today) <= home.idleDays,
  ],
  unused: [
    'never used',
    'uses',
    (item, context) => item.useCount === 0 && isUseLogged(item, context),
  ],
  laundry: ['in the laundry', 'laundry', item => !!item.clothing?.inLaundry],
  clean: [
    'not in the laundry',
    'laundry',
    item => item.clothing?.inLaundry === false,
  ],
  packed: ['packed', 'lists', isTicked(true)],
  unpacked: ['still to pack', 'lists', isTicked(false)],

  covered: [
    'under warranty',
    'warranty',
    ({ warrantyEnd: end }, { home }) => end !== null && end >= home.today,
  ],
  expired: [
    'whose warranty has ended',
    'warranty',
    ({ warrantyEnd: end }, { home }) => end !== null && end < home.today,
  ],
  insured: [
    'on an insurance report or with a policy note',
    'insurance',
    (item, { listingsOf }) =>
      Boolean(item.insuranceNote) ||
      listingsOf(item).some(({ list }) => list.type === 'report'),
  ],

  mint: ['in new condition', 'condition', isIn('new')],
  good: ['in good condition', 'condition', isIn('good')],
  fair: ['in fair condition', 'condition', isIn('fair')],
  poor: ['in poor condition', 'condition', isIn('poor')],
  shabby: ['in poor or fair condition', 'condition', isIn('fair', 'poor')],

  sentimental: [
    'marked as sentimental',
    'sentimental',
    item => item.sentimental,
  ],
  lowValue: [
    'of low value (under 2% of the total)',
    'value',
    (item, { home }) => isLowValueIn(home, item),
  ],
  gained: [
    'worth more than you paid',
    'loss',
    (item, context) => (measure('loss', item, context) ?? 0) < 0,
  ],
  pastLife: [
    'past the expected life',
    'life',
    (item, context) => (measure('life', item, context) ?? 1) <= 0,
  ],
  foreign: [
    'in another currency',
    'currency',
    (item, { home }) => item.currency !== home.currency,
  ],
};

/** The field that shows why a thing passes a filter, or fails it. */
export function shownBy(filter: Filter): Field[] {
  if (filter.by === 'state') return [STATES[filter.state][1]];
  if ('field' in filter)
    return [
      filter.field === 'uses' && filter.isNegated ? 'lastUsed' : filter.field,
    ];
  if (filter.by === 'borrower') return ['loan'];
  return filter.by === 'list' ? ['lists'] : [];
}

export const GONE: readonly State[] = ['sold', 'donated', 'archived', 'gone'];

const RECORDED: Partial<Record<Field, (item: Item) => unknown>> = {
  where: item => item.roomId,
  make: item => item.brand,
  serial: item => item.serial,
  barcode: item => item.barcode,
  story: item => item.story,
  notes: item => notesOf(item).length,
  papers: item => item.papers.length,
  photos: item => item.photoKeys.length,
};

export function isRecorded(
  field: Field,
  item: Item,
  context: Context,
): boolean {
  return isFigure(field)
    ? measure(field, item, context) !== null
    : Boolean(RECORDED[field]?.(item));
}
