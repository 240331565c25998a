import { keyBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import type { Evidence } from '@almirah/core/assistant';
import { atLocalTime, type Day, localDay } from '@almirah/core/basics/dates';
import type { Particulars } from '@almirah/core/belongings/estimate';
import { type MarksOf, valueHome } from '@almirah/core/belongings/value';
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

async function readLooks(
  records: Records,
  ownerId: string,
): Promise<Pick<Evidence, 'outfits' | 'calendarEntries' | 'dismissedLooks'>> {
  const [outfits, calendarEntries, dismissedLooks] = await Promise.all([
    records.all(ownerId, 'outfits'),
    records.all(ownerId, 'calendarEntries'),
    records.all(ownerId, 'dismissedLooks'),
  ]);
  return { outfits, calendarEntries, dismissedLooks };
}

export async function readWardrobe(
  records: Records,
  ownerId: string,
): Promise<Wardrobe> {
  const [items, histories, looks] = await Promise.all([
    records.all(ownerId, 'items'),
    records.histories(ownerId),
    readLooks(records, ownerId),
  ]);
  return {
    garments: items.filter(isGarment),
    daysUsed: itemId => histories[itemId]?.uses ?? [],
    ...looks,
  };
}

async function readWholeHome(
  records: Records,
  ownerId: string,
  today: Day,
  locale: string,
): Promise<Evidence> {
  const [
    items,
    histories,
    user,
    categories,
    rooms,
    reminders,
    lists,
    maintenanceEntries,
    looks,
  ] = await Promise.all([
    records.all(ownerId, 'items'),
    records.histories(ownerId),
    records.user(ownerId),
    records.all(ownerId, 'categories'),
    records.all(ownerId, 'rooms'),
    records.all(ownerId, 'reminders'),
    records.all(ownerId, 'lists'),
    records.all(ownerId, 'maintenanceEntries'),
    readLooks(records, ownerId),
  ]);

  // The owner's own day of use, so that idle days match the phone's wherever
  // the server stands.
  const noonOn = memoize((day: Day) => atLocalTime(day, 12).toISOString());
  for (const item of items) {
    const day = histories[item.id]?.uses.at(-1);
    if (day) item.lastUsedAt = noonOn(day);
  }
  const { currency, idleDays } = user;
  const marksOf: MarksOf = itemId => histories[itemId]?.estimates ?? [];
  const home = {
    today,
    currency,
    idleDays,
    categories: keyBy(categories, row => row.id),
    rooms: keyBy(rooms, row => row.id),
    value: valueHome(items, marksOf, currency, today),
  };
  return {
    items,
    home,
    locale,
    marksOf,
    daysUsed: itemId => histories[itemId]?.uses ?? [],
    reminders,
    lists,
    maintenanceEntries,
    ...looks,
  };
}

/** Held weakly: it serves the next question, but never keeps memory in use. */
let lastRead: { key: string; evidence: WeakRef<Evidence> } | undefined;

export async function readEvidence(
  records: Records,
  ownerId: string,
  today: Day = localDay(),
  locale = 'en',
): Promise<Evidence> {
  const key = [await records.version(ownerId), today, locale].join();
  const known = lastRead?.key === key && lastRead.evidence.deref();
  const evidence =
    known || (await readWholeHome(records, ownerId, today, locale));
  lastRead = { key, evidence: new WeakRef(evidence) };
  return evidence;
}
