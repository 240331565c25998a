import { setTimeout as sleep } from 'node:timers/promises';

import { memoize } from 'es-toolkit/function';

import type { Evidence } from '@almirah/core/assistant';
import { atLocalTime, type Day, localDay } from '@almirah/core/basics/dates';
import { type MarksOf, valueHome } from '@almirah/core/belongings/value';
import { applyPages, emptyReplica, type Replica } from '@almirah/core/records';
import type { PullResponse } from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import { lastPage, pull } from '../records/pull';

/** Of the JSON of a copy that is kept: some 9,000 items. */
const MOST_KEPT = 12e6;
const KEPT_MS = 60_000;

const CONSULTED = [
  'items',
  'categories',
  'rooms',
  'reminders',
  'lists',
  'maintenanceEntries',
  'outfits',
  'calendarEntries',
  'dismissedLooks',
] as const;

/** An owner's records, which catch up with edits as a phone's copy does. */
interface Copy {
  replica: Replica;
  cursor: string;
  /** How much more JSON it can take in and still be kept. */
  room: number;
  evidence?: Evidence;
}

/** Only the last, for the next question of its conversation. */
let kept: Copy | undefined;
let questions = 0;

async function forgetWhenIdle(): Promise<void> {
  const asked = ++questions;
  await sleep(KEPT_MS, null, { ref: false });
  if (asked === questions) kept = undefined;
}

function roomAfter({ rows, history }: PullResponse, room: number): number {
  for (const part of [...Object.values(rows), Object.values(history)].flat())
    if ((room -= JSON.stringify(part).length) < 0) break;
  return room;
}

async function readWhole(
  { database, records }: ServerContext,
  ownerId: string,
): Promise<Copy> {
  // The cursor comes first, so that an edit made meanwhile is pulled later.
  const last = await lastPage(database.queries, ownerId);
  const [history, ...tables] = await Promise.all([
    records.histories(ownerId),
    ...CONSULTED.map(async one => [one, await records.all(ownerId, one)]),
  ]);
  const page = { ...last, history, rows: Object.fromEntries(tables) };
  const replica = applyPages(emptyReplica(last.user), [page]);
  return { replica, cursor: last.cursor, room: roomAfter(page, MOST_KEPT) };
}

/** Undefined for another owner, after a restore, or once much has changed. */
async function caughtUp(
  context: ServerContext,
  ownerId: string,
): Promise<Copy | undefined> {
  const copy = kept;
  if (copy?.replica.user.id !== ownerId) return undefined;
  const page = await pull(context, ownerId, copy.cursor);
  if (page.cursor === copy.cursor) return copy;
  if (page.reset || page.more) return undefined;
  const replica = applyPages(copy.replica, [page]);
  return { replica, cursor: page.cursor, room: roomAfter(page, copy.room) };
}

function evidenceOf(
  { user: { currency, idleDays }, tables, history }: Replica,
  today: Day,
  locale: string,
): Evidence {
  const items = Object.values(tables.items);
  // The owner's own day of use, so that idle days match the phone's wherever
  // the server stands.
  const noonOn = memoize((day: Day) => atLocalTime(day, 12).toISOString());
  for (const item of items) {
    const day = history[item.id]?.uses.at(-1);
    if (day) item.lastUsedAt = noonOn(day);
  }
  const marksOf: MarksOf = itemId => history[itemId]?.estimates ?? [];
  const { categories, rooms } = tables;
  const value = valueHome(items, marksOf, currency, today);
  return {
    items,
    home: { today, currency, idleDays, categories, rooms, value },
    locale,
    marksOf,
    daysUsed: itemId => history[itemId]?.uses ?? [],
    reminders: Object.values(tables.reminders),
    lists: Object.values(tables.lists),
    maintenanceEntries: Object.values(tables.maintenanceEntries),
    outfits: Object.values(tables.outfits),
    calendarEntries: Object.values(tables.calendarEntries),
    dismissedLooks: Object.values(tables.dismissedLooks),
  };
}

export async function readEvidence(
  context: ServerContext,
  ownerId: string,
  today: Day = localDay(),
  locale = 'en',
): Promise<Evidence> {
  await context.records.checkItemsFit(ownerId);
  const copy =
    (await caughtUp(context, ownerId)) ?? (await readWhole(context, ownerId));
  kept = copy.room < 0 ? undefined : copy;
  void forgetWhenIdle();
  if (copy.evidence?.home.today !== today || copy.evidence.locale !== locale)
    copy.evidence = evidenceOf(copy.replica, today, locale);
  return copy.evidence;
}
