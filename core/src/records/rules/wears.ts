import type { Day } from '../../basics/dates';
import type { CalendarEntry } from '../../schemas';
import type { Step } from '../step';

import { addUse, dropUse, usageOn } from './uses';

// Nobody writes the uses of a worn look: they follow from its calendar entry.

export function looksWornWith(
  step: Step,
  itemId: string,
  day: Day,
): CalendarEntry[] {
  return step.draft
    .referring('calendarEntries', 'items', itemId)
    .filter(({ date, state }) => date === day && state === 'worn');
}

function wornOn(day: Day, entry: CalendarEntry | undefined): string[] {
  return entry?.state === 'worn' && entry.date === day ? entry.itemIds : [];
}

/** Gives a piece its use of the day. True if it already had one of its own. */
function putOn(step: Step, itemId: string, day: Day): boolean {
  if (!usageOn(step, itemId, day)) {
    addUse(step, itemId, day);
    return false;
  }
  return looksWornWith(step, itemId, day).every(({ usedAlone }) =>
    usedAlone.includes(itemId),
  );
}

/** Logs the pieces that are newly worn, and gives the entry's `usedAlone`. */
export function logWears(
  step: Step,
  entry: CalendarEntry,
  before: CalendarEntry | undefined,
): string[] {
  const { date, usedAlone } = entry;
  const logged = wornOn(date, before);
  return wornOn(date, entry).filter(itemId =>
    logged.includes(itemId)
      ? usedAlone.includes(itemId)
      : putOn(step, itemId, date),
  );
}

/** Takes back the uses that only this entry accounted for, and no longer does. */
export function takeBackWears(
  step: Step,
  before: CalendarEntry,
  after?: CalendarEntry,
): void {
  const { id, date, usedAlone } = before;
  const staying = [...usedAlone, ...wornOn(date, after)];
  for (const itemId of wornOn(date, before)) {
    const isStillWorn =
      staying.includes(itemId) ||
      looksWornWith(step, itemId, date).some(look => look.id !== id);
    if (!isStillWorn) dropUse(step, itemId, date);
  }
}
