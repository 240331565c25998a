import {
  type ItemList,
  listEntrySchema,
  MAX_TRIP_LOOKS,
  TOO_MANY_LOOKS,
  withDefaults,
} from '../../schemas';
import { fieldError } from '../editError';
import type { Step } from '../step';

function piecesIn(list: ItemList | undefined): Set<string> {
  return new Set(list?.looks.flatMap(look => look.itemIds));
}

/**
 * A trip has a date and a forecast, and lists every piece of its looks. One that
 * leaves them all leaves the list too, unless it is already packed.
 */
export function settleTrip(
  step: Step,
  list: ItemList,
  before: ItemList | undefined,
): ItemList {
  if (list.type !== 'trip') return { ...list, forecast: null, looks: [] };
  if (list.looks.length > MAX_TRIP_LOOKS)
    throw fieldError('looks', TOO_MANY_LOOKS);

  const [worn, wornBefore] = [piecesIn(list), piecesIn(before)];
  const staying = list.entries.filter(
    ({ itemId, packed }) =>
      packed || worn.has(itemId) || !wornBefore.has(itemId),
  );
  for (const { itemId } of staying) worn.delete(itemId);
  const added = [...worn].map(itemId =>
    withDefaults(listEntrySchema, { itemId }),
  );
  return {
    ...list,
    date: list.date ?? step.today,
    forecast: list.forecast ?? { weather: 'mild', rain: false },
    entries: [...staying, ...added],
  };
}
