import type { Day } from '@almirah/core/basics/dates';
import { rescale } from '@almirah/core/basics/money';
import { bookValue } from '@almirah/core/belongings/value';
import { create, diff } from '@almirah/core/records';
import type { Change, Fields, Item } from '@almirah/core/schemas';

import type { ItemValues } from './values';

/** A cut-out lasts as long as one of the photos that it may have come from. */
export function withCutout(
  fields: Fields<'items'>,
  from: Item | undefined,
): Fields<'items'> {
  if (!fields.clothing || !from?.clothing) return fields;
  const kept =
    from.photoKeys.length === 0 ||
    from.photoKeys.some(key => fields.photoKeys?.includes(key));
  const { cutoutKey = null, cutoutAspect = null } = kept ? from.clothing : {};
  return {
    ...fields,
    clothing: { ...fields.clothing, cutoutKey, cutoutAspect },
  };
}

/**
 * A changed estimate writes its own value point. These are the other value
 * edits: the same figure confirmed again, and a different book value.
 */
function valuePoints(
  item: Item,
  fields: Fields<'items'>,
  values: ItemValues,
  today: Day,
): Change[] {
  const point = { itemId: item.id, at: today };
  const shown = (amountMinor: number | null): number | null =>
    amountMinor && rescale(amountMinor, item.currency, values.currency);
  const points: Change[] = [];

  const book = bookValue({ ...item, ...fields }, today);
  if (book !== null && book !== shown(bookValue(item, today))) {
    const source = 'depreciation';
    points.push(create('valuePoints', { ...point, valueMinor: book, source }));
  }

  const valueMinor = fields.estValueMinor ?? null;
  const source = fields.estConfidence ? 'ai' : 'manual';
  const confirmed =
    source === 'ai' ? values.estimates.value?.basis : values.changes.value;
  if (
    confirmed &&
    valueMinor !== null &&
    valueMinor === shown(item.estValueMinor)
  ) {
    points.push(create('valuePoints', { ...point, valueMinor, source }));
  }
  return points;
}

/** `item` is the row as the form found it, so other phones' edits survive. */
export function changesToItem(
  item: Item,
  fields: Fields<'items'>,
  values: ItemValues,
  today: Day,
): Change[] {
  const update = diff('items', item, fields);
  const points = valuePoints(item, fields, values, today);
  return update ? [update, ...points] : points;
}
