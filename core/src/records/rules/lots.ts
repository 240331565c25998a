import { v5 } from 'uuid';

import { MAX_AMOUNT_MINOR, shareOf } from '../../basics/money';
import {
  type Item,
  MAX_QUANTITY,
  type Update,
  type ValuePoint,
} from '../../schemas';
import { removeRow } from '../cascade';
import { DEFINITIONS } from '../definitions';
import { fieldError } from '../editError';
import { clocksOf, dropRow, recordFields, saveRow, type Step } from '../step';

// Alike things are one item until some of them go their own way. The division is
// made on the item as it then stands, so two phones may each sell some.

/** What a sale brought in belongs to the record that was sold. */
export const SHARED =
  DEFINITIONS.items.money?.filter(key => key !== 'soldPriceMinor') ?? [];

/** These say what the amounts mean. */
export const ABOUT_AMOUNTS = [
  'currency',
  'estConfidence',
  'resaleConfidence',
  'replacementConfidence',
] as const;

/** Before a part's id in an item's clocks: when it left the item, and when it came back. */
export const PARTED = 'parted.';
export const REJOINED = 'rejoined.';

function withAmounts(
  item: Item,
  change: (amount: number, key: keyof Item) => number,
): Item {
  const amounts = SHARED.map(key => {
    const amount = item[key] as number | null;
    return [key, amount === null ? null : change(amount, key)];
  });
  return { ...item, ...Object.fromEntries(amounts) };
}

/** The id of the point that holds a part's share of `point`. */
export function twinId(
  point: Partial<ValuePoint> & { id: string },
  itemId: string,
): string {
  return (
    DEFINITIONS.valuePoints.derivedId?.({ ...point, itemId }) ??
    v5(point.id, itemId)
  );
}

/** Its `updatedAt` orders a point within its day, so it has to stay. */
function savePoint(step: Step, point: ValuePoint): void {
  saveRow({ ...step, instant: point.updatedAt }, 'valuePoints', point);
}

function saveRecounted(step: Step, item: Item, event: string): void {
  const clocks = { ...clocksOf(step, 'items', item), [event]: step.at };
  saveRow(step, 'items', item, clocks);
}

/** A count that was typed after this edit stands, though it arrived first. */
function isCountedSince(step: Step, item: Item): boolean {
  return (clocksOf(step, 'items', item).quantity ?? 0) > step.at;
}

function divide(step: Step, whole: Item, id: string, quantity: number): void {
  const share = (amount: number): number =>
    shareOf(amount, quantity, whole.quantity);
  const rest = (amount: number): number => amount - share(amount);

  const part = {
    ...withAmounts(whole, share),
    id,
    quantity,
    lotId: whole.lotId ?? whole.id,
    soldPriceMinor: null,
    lastUsedAt: null,
    useCount: 0,
  };
  // Its amounts are as old as the whole's, so that both take the same edits.
  const clocks = clocksOf(step, 'items', whole);
  const ages = [...SHARED, ...ABOUT_AMOUNTS].map(key => [
    key,
    clocks[key] ?? clocks.created,
  ]);
  saveRow(step, 'items', part, {
    ...Object.fromEntries(ages),
    created: step.at,
  });
  saveRecounted(
    step,
    { ...withAmounts(whole, rest), quantity: whole.quantity - quantity },
    PARTED + id,
  );
  for (const point of step.draft.referring('valuePoints', 'items', whole.id)) {
    savePoint(step, { ...point, valueMinor: rest(point.valueMinor) });
    savePoint(step, {
      ...point,
      id: twinId(point, id),
      itemId: id,
      valueMinor: share(point.valueMinor),
    });
  }
}

function rejoin(step: Step, wholeId: string, partId: string): void {
  const { draft } = step;
  const [whole, part] = [
    draft.get('items', wholeId),
    draft.get('items', partId),
  ];
  if (!whole || !part || part === whole || part.currency !== whole.currency)
    return;
  const quantity =
    whole.quantity + (isCountedSince(step, whole) ? 0 : part.quantity);
  if (quantity > MAX_QUANTITY) return;

  // An amount that was given since the division has no share to take back.
  const joined = (own: number, share?: number | null): number =>
    Math.min(
      share == null ? shareOf(own, quantity, whole.quantity) : own + share,
      MAX_AMOUNT_MINOR,
    );
  for (const point of draft.referring('valuePoints', 'items', wholeId)) {
    const twin = draft.get('valuePoints', twinId(point, partId), partId);
    savePoint(step, {
      ...point,
      valueMinor: joined(point.valueMinor, twin?.valueMinor),
    });
  }
  const item = withAmounts(whole, (own, key) =>
    joined(own, part[key] as number | null),
  );
  const estValueMinor =
    draft.estimates(wholeId).at(-1)?.valueMinor ?? item.estValueMinor;
  saveRecounted(step, { ...item, quantity, estValueMinor }, REJOINED + partId);
  removeRow(step, 'items', part);
}

/** Divides or rejoins an item as an update asks, and gives what is left to apply. */
export function afterRecount(
  step: Step,
  change: Update<'items'>,
): Update<'items'> {
  const { id, some, takesBack } = change;
  if (takesBack) rejoin(step, id, takesBack);
  if (!some) return change;

  const ofPart = { ...change, id: some.id };
  // After a restore, a phone's copy may hold the division's outcome already.
  const { draft } = step;
  if (
    draft.get('items', some.id) ||
    (draft.deletedAt('items', some.id) ?? 0) > 0
  )
    return ofPart;
  const held = draft.get('items', id);
  const whole =
    held && isCountedSince(step, held)
      ? { ...held, quantity: held.quantity + some.quantity }
      : held;
  if (whole && some.quantity < whole.quantity) {
    divide(step, whole, some.id, some.quantity);
    return ofPart;
  }
  if (whole && step.mode === 'direct' && !step.replayed)
    throw fieldError(
      'quantity',
      `Leave at least one: its quantity is ${whole.quantity}`,
    );

  // Another phone has left no more than these, so later edits find no part.
  dropRow(step, 'items', recordFields(step, some.id) as Item);
  return change;
}
