import { clamp, sum, sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';

import { MAX_AMOUNT_MINOR, shareOf } from '../../basics/money';
import {
  type Change,
  type Create,
  type Item,
  MAX_QUANTITY,
  type Update,
} from '../../schemas';
import { amountsOf } from '../amounts';
import { Contest } from '../clocks';
import { EditError } from '../editError';
import { MAX_CHANGES } from '../editSchemas';
import { clocksOf, type Step } from '../step';

import { ABOUT_AMOUNTS, PARTED, REJOINED, SHARED, twinId } from './lots';

// An amount or a count is for all the things that its phone showed, though another phone
// may have split some off by then, or taken some back.

type Pricing = Update<'items'> | Create<'valuePoints'>;
type Known = NonNullable<Pricing['apartFrom']>;

const PRICING_FIELDS = [...SHARED, 'currency', 'quantity'];

/** Whether a change says how many things an item is, or what they cost or are worth. */
export function isPricing(change: Change): change is Pricing {
  if (change.op === 'create') return change.entity === 'valuePoints';
  return (
    change.op === 'update' &&
    change.entity === 'items' &&
    !change.some &&
    PRICING_FIELDS.some(key => key in change.fields)
  );
}

export function pricedId(change: Pricing): string {
  return change.op === 'create' ? (change.fields.itemId ?? '') : change.id;
}

/** The records split off an item, or off those, that are not `known`. */
function partsOf(step: Step, item: Item, known: Known): Item[] {
  return Object.keys(clocksOf(step, 'items', item)).flatMap(path => {
    const id = path.startsWith(PARTED) && path.slice(PARTED.length);
    const part = id && !(id in known) && step.draft.get('items', id);
    return part ? [part, ...partsOf(step, part, known)] : [];
  });
}

function withShares(change: Pricing, share: (all: number) => number): Pricing {
  const shares = amountsOf(change.entity, change.fields)
    .filter(([key]) => key !== 'soldPriceMinor')
    .map(([key, all]) => [key, Math.min(share(all), MAX_AMOUNT_MINOR)]);
  const fields = { ...change.fields, ...Object.fromEntries(shares) };
  return { ...change, fields };
}

function forPart(change: Pricing, itemId: string): Pricing {
  if (change.op === 'create') {
    const id = twinId({ ...change.fields, id: change.id }, itemId);
    return { ...change, id, fields: { ...change.fields, itemId } };
  }
  return {
    ...pick(change, ['op', 'entity', 'amountsIn', 'suggested']),
    id: itemId,
    fields: pick(change.fields as Item, [...SHARED, ...ABOUT_AMOUNTS]),
  };
}

/** A count, less the things that left after it was typed, and with those that came back. */
function countNow(step: Step, item: Item, count: number, known: Known): number {
  const clocks = clocksOf(step, 'items', item);
  const isSince = (path: string): boolean => (clocks[path] ?? 0) > step.at;
  const left = partsOf(step, item, {})
    .filter(({ id }) => isSince(PARTED + id))
    .flatMap(part => [part, ...partsOf(step, part, {})]);
  const back = Object.entries(known).filter(([id]) => isSince(REJOINED + id));
  const now =
    count - sumBy(left, part => part.quantity) + sumBy(back, ([, n]) => n);
  return clamp(now, 1, MAX_QUANTITY);
}

/** A change for each record that now holds some of the things that it was about. */
function sharesOf(step: Step, change: Change): Change[] {
  if (!isPricing(change) || !change.apartFrom) return [change];
  const item = step.draft.get('items', pricedId(change));
  if (!item) return [change];
  const clocks = clocksOf(step, 'items', item);
  const parts = partsOf(step, item, change.apartFrom);
  const returned = sumBy(Object.entries(change.apartFrom), ([id, quantity]) =>
    REJOINED + id in clocks ? quantity : 0,
  );
  if (parts.length === 0 && returned === 0) return [change];

  const parted = parts.map(part => part.quantity);
  const typed = change.op === 'update' && change.fields.quantity;
  const shown = typed || Math.max(item.quantity + sum(parted) - returned, 1);
  const quantity =
    typed && new Contest(clocks, step.at).wins('quantity')
      ? countNow(step, item, typed, change.apartFrom)
      : item.quantity;

  // Each takes what its things add to those before, so the shares add up.
  return [...parted, quantity].map((own, place) => {
    const before = sum(parted.slice(0, place));
    const shared = withShares(
      change,
      all => shareOf(all, before + own, shown) - shareOf(all, before, shown),
    );
    const part = parts[place];
    if (part) return forPart(shared, part.id);
    const fields = { ...shared.fields, ...(typed && { quantity }) };
    return { ...shared, fields } as Change;
  });
}

export function sharedOut(step: Step, changes: Change[]): Change[] {
  let added = 0;
  return changes.flatMap(change => {
    const shares = sharesOf(step, change);
    added += shares.length - 1;
    if (added > MAX_CHANGES)
      throw new EditError('limit', 'This changes too many records at once');
    return shares;
  });
}
