import { type Day, formatDay, relativeDay } from '@almirah/core/basics/dates';
import { formatCount, listWords, plural } from '@almirah/core/basics/text';
import type { ItemSort, Subtotal } from '@almirah/core/belongings/browse';
import { lastUseDay } from '@almirah/core/belongings/value';
import type { Item } from '@almirah/core/schemas';

import type { Money } from '../../../../hooks';

export function subtotalText(sum: Subtotal, money: Money): string {
  const count = plural(sum.count, 'item');
  const counted = sum.count - sum.gone - sum.otherCurrencies;
  const total = `${count} · ${money(sum.totalMinor, 'exact')}`;
  if (counted === 0) return count;
  return sum.measure === 'paid' ? `${total} paid` : total;
}

export function leftOutText(sum: Subtotal): string {
  const reasons: [number, string][] = [
    [sum.otherCurrencies, 'in another currency'],
    [
      sum.unvalued,
      sum.measure === 'paid' ? 'with no price' : 'with no value yet',
    ],
    [sum.gone, 'sold, donated or archived'],
  ];
  const parts = reasons
    .filter(([count]) => count > 0)
    .map(
      ([count, why], index) =>
        `${index === 0 ? plural(count, 'item') : formatCount(count)} ${why}`,
    );
  return parts.length > 0 ? `Totals leave out ${listWords(parts)}.` : '';
}

/** The figure that a row is sorted by, where the row would not show it. */
export function sortDetail(
  item: Item,
  sort: ItemSort | null,
  today: Day,
): string | null {
  switch (sort) {
    case 'bought':
      return item.purchaseDate && formatDay(item.purchaseDate);
    case 'lastUsed':
      return item.lastUsedAt && `Used ${relativeDay(lastUseDay(item), today)}`;
    case 'mostUsed':
      return plural(item.useCount, 'use');
    default:
      return null;
  }
}
