import { without } from 'es-toolkit/array';

import type { Day } from '../../basics/dates';
import {
  type CalendarEntry,
  type Fields,
  isOwned,
  type Item,
  type Outfit,
  type UsageEvent,
} from '../../schemas';
import { fieldError } from '../editError';
import { dropRow, saveRow, type Step } from '../step';

import type { Rules } from './types';
import { usageOn } from './uses';
import { logWears, looksWornWith, takeBackWears } from './wears';

export function samePieces(
  a: readonly string[],
  b: readonly string[],
): boolean {
  return a.length === b.length && a.every(id => b.includes(id));
}

/** Whether it had been sold, donated or archived by that day. */
export function isGoneBy(item: Item | undefined, day: Day): boolean {
  return !item || (!isOwned(item) && (item.disposedOn ?? day) <= day);
}

function entriesOf(step: Step, itemIds: string[]): CalendarEntry[] {
  return step.draft
    .referring('calendarEntries', 'items', itemIds[0]!)
    .filter(entry => samePieces(entry.itemIds, itemIds));
}

/**
 * Gives the entry to store, with its uses logged. A day holds a look once: the
 * later entry stands, unless it only plans what was already worn.
 */
function settleEntry(
  step: Step,
  entry: CalendarEntry,
  before: CalendarEntry | undefined,
): CalendarEntry {
  const { id, date, state, itemIds } = entry;
  const stays = before?.date === date && samePieces(before.itemIds, itemIds);
  const twin = stays
    ? undefined
    : entriesOf(step, itemIds).find(it => it.date === date && it.id !== id);
  const outfitId = entry.outfitId ?? twin?.outfitId ?? null;
  const usedAlone = logWears(step, entry, before);
  if (before) takeBackWears(step, before, entry);

  const yields = twin?.state === 'worn' && state === 'planned';
  if (twin) dropRow(step, 'calendarEntries', yields ? entry : twin);
  return yields ? { ...twin, outfitId } : { ...entry, outfitId, usedAlone };
}

function changePieces(
  step: Step,
  entry: CalendarEntry,
  itemIds: string[],
): void {
  if (itemIds.length === 0) return dropRow(step, 'calendarEntries', entry);
  const changed = settleEntry(step, { ...entry, itemIds }, entry);
  saveRow(step, 'calendarEntries', changed);
}

function isAhead({ state, date }: CalendarEntry, today: Day): boolean {
  return state === 'planned' && date >= today;
}

/** Plans follow their outfit, and a new outfit takes over its look's days. */
export function followOutfit(
  step: Step,
  outfit: Outfit,
  before: Outfit | undefined,
): void {
  const { id, itemIds } = outfit;
  if (step.mode === 'recovered') return;
  if (!before) {
    for (const entry of entriesOf(step, itemIds)) {
      if (!entry.outfitId)
        saveRow(step, 'calendarEntries', { ...entry, outfitId: id });
    }
  } else if (!samePieces(before.itemIds, itemIds)) {
    const entries = step.draft.referring('calendarEntries', 'outfits', id);
    for (const entry of entries) {
      if (isAhead(entry, step.today)) changePieces(step, entry, itemIds);
    }
  }
}

/**
 * A use that is removed leaves that day's looks. One that the owner logs again
 * is from then on the piece's own.
 */
export function followUse(step: Step, { itemId, day }: UsageEvent): void {
  if (step.mode === 'recovered' || !step.draft.get('items', itemId)) return;
  const use = usageOn(step, itemId, day);
  // An edit queued by release 1.0.0 repeats the uses that its look just logged.
  if (use?.createdAt === step.instant) return;

  for (const look of looksWornWith(step, itemId, day)) {
    if (!use) {
      changePieces(step, look, without(look.itemIds, itemId));
    } else if (!look.usedAlone.includes(itemId)) {
      const usedAlone = [...look.usedAlone, itemId];
      saveRow(step, 'calendarEntries', { ...look, usedAlone });
    }
  }
}

/** A phone's plan may predate a swap. The API can only mean another look. */
function withOutfitPieces(
  step: Step,
  plan: CalendarEntry,
  given: Fields<'calendarEntries'>,
): CalendarEntry {
  const outfit = plan.outfitId && step.draft.get('outfits', plan.outfitId);
  if (!outfit || samePieces(outfit.itemIds, plan.itemIds)) return plan;
  return step.mode === 'direct' && given.itemIds
    ? { ...plan, outfitId: null }
    : { ...plan, itemIds: outfit.itemIds };
}

function withoutGonePieces(step: Step, entry: CalendarEntry): CalendarEntry {
  const itemIds = entry.itemIds.filter(
    id => !isGoneBy(step.draft.get('items', id), entry.date),
  );
  if (itemIds.length === 0) {
    throw fieldError('itemIds', 'You no longer have these pieces');
  }
  return { ...entry, itemIds };
}

export const calendarRules: Rules<'calendarEntries'> = {
  settle(step, merged, before, given) {
    // A recovering phone sends what followed from its entries itself.
    if (step.mode === 'recovered') return merged;

    // A phone says which pieces were worn. The API need only name the plan.
    const isMarkedWorn =
      step.mode === 'direct' &&
      before?.state === 'planned' &&
      merged.state === 'worn';
    let entry = merged;
    if (isAhead(entry, step.today))
      entry = withOutfitPieces(step, entry, given);
    if (isMarkedWorn && !given.itemIds) entry = withoutGonePieces(step, entry);
    return settleEntry(step, entry, before);
  },

  changed(step, entry) {
    const isRemoved = !step.draft.get('calendarEntries', entry.id);
    if (isRemoved && step.mode !== 'recovered') takeBackWears(step, entry);
  },
};

/** The plans from today on that hold any of these items, soonest first. */
export function plansWith(
  itemIds: readonly string[],
  entries: readonly CalendarEntry[],
  today: Day,
): CalendarEntry[] {
  const wanted = new Set(itemIds);
  return entries
    .filter(it => isAhead(it, today) && it.itemIds.some(id => wanted.has(id)))
    .sort((one, other) => (one.date < other.date ? -1 : 1));
}
