import { localDay } from '@almirah/core/basics/dates';
import type { Particulars } from '@almirah/core/belongings/estimate';
import { isGarment, type ValueRequest } from '@almirah/core/schemas';
import type { Wardrobe } from '@almirah/core/wardrobe/stylist';

import type { ServerContext } from '../context';

type Records = ServerContext['records'];

export async function readParticulars(
  records: Records,
  ownerId: string,
  { categoryId, garmentType, ...request }: ValueRequest,
): Promise<Particulars> {
  const [user, category] = await Promise.all([
    records.user(ownerId),
    categoryId ? records.one(ownerId, 'categories', categoryId) : null,
  ]);
  return {
    currency: user.currency,
    clothing: garmentType && { type: garmentType },
    today: localDay(),
    ...request,
    category,
  };
}

export async function readWardrobe(
  records: Records,
  ownerId: string,
): Promise<Wardrobe> {
  const [items, histories, outfits, calendarEntries, dismissedLooks] =
    await Promise.all([
      records.all(ownerId, 'items'),
      records.histories(ownerId),
      records.all(ownerId, 'outfits'),
      records.all(ownerId, 'calendarEntries'),
      records.all(ownerId, 'dismissedLooks'),
    ]);
  return {
    garments: items.filter(isGarment),
    daysUsed: itemId => histories[itemId]?.uses ?? [],
    outfits,
    calendarEntries,
    dismissedLooks,
  };
}
