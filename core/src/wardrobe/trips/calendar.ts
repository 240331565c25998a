import { compact } from 'es-toolkit/array';

import type { Day } from '../../basics/dates';
import {
  diff,
  remove,
  type Replica,
  samePieces,
  type Undoable,
} from '../../records';
import {
  type CalendarEntry,
  type Change,
  MIN_PIECES,
  type TripLook,
} from '../../schemas';
import { planLook, removeEntry } from '../calendar';

import { dayOfLook, type Itinerary, type Trip } from './itinerary';

export type TripChange = Partial<Itinerary & Pick<Trip, 'title'>>;

function together(steps: Undoable[]): Undoable {
  return {
    changes: steps.flatMap(step => step.changes),
    undo: [...steps].reverse().flatMap(step => step.undo),
  };
}

function isEntryOf(
  entry: CalendarEntry,
  trip: Itinerary,
  look: TripLook,
): boolean {
  return (
    samePieces(entry.itemIds, look.itemIds) &&
    entry.date === dayOfLook(trip, look)
  );
}

function looksAhead(trip: Itinerary, today: Day): TripLook[] {
  return trip.looks.filter(
    look => look.itemIds.length >= MIN_PIECES && dayOfLook(trip, look) >= today,
  );
}

/** The looks from today on that the calendar lacks. */
export function unplannedLooks(
  trip: Itinerary,
  entries: readonly CalendarEntry[],
  today: Day,
): TripLook[] {
  return looksAhead(trip, today).filter(
    look => !entries.some(entry => isEntryOf(entry, trip, look)),
  );
}

/** A trip keeps no ids of its plans: they are known by their day and pieces. */
export function plansOf(
  trip: Itinerary,
  entries: readonly CalendarEntry[],
): CalendarEntry[] {
  return entries.filter(
    entry =>
      entry.state === 'planned' &&
      trip.looks.some(look => isEntryOf(entry, trip, look)),
  );
}

function planLooks(
  trip: Itinerary,
  looks: TripLook[],
  records: Replica,
): Undoable {
  return together(
    looks.map(look => planLook(look, dayOfLook(trip, look), records)),
  );
}

export function planTrip(trip: Trip, records: Replica, today: Day): Undoable {
  return planLooks(trip, looksAhead(trip, today), records);
}

/** A look travels whole, so that it survives another phone's removing it. */
function listChanges(from: Trip, to: Trip): Change[] {
  const { title, date, forecast, looks } = to;
  const change = diff('lists', from, { title, date, forecast, looks });
  const changed = change?.looks?.put?.map(({ id }) => id);
  if (change?.looks)
    change.looks.put = looks.filter(({ id }) => changed?.includes(id));
  return compact([change]);
}

/** Changes a trip. Once it is on the calendar, its plans follow. */
export function changeTrip(
  trip: Trip,
  change: TripChange,
  records: Replica,
  today: Day,
): Undoable {
  const next = { ...trip, ...change };
  const entries = Object.values(records.tables.calendarEntries);
  const plans = plansOf(trip, entries);
  const staying = plansOf(next, plans);
  const leftOff = unplannedLooks(trip, entries, today).map(({ id }) => id);
  const toPlan = looksAhead(next, today).filter(
    ({ id }) => plans.length > 0 && !leftOff.includes(id),
  );
  return together([
    { changes: listChanges(trip, next), undo: listChanges(next, trip) },
    ...plans.filter(plan => !staying.includes(plan)).map(removeEntry),
    planLooks(next, toPlan, records),
  ]);
}

/** What was worn on the trip stays on the calendar. */
export function unplanTrip(trip: Trip, { tables }: Replica): Undoable {
  return together(
    plansOf(trip, Object.values(tables.calendarEntries)).map(removeEntry),
  );
}

export function deleteTrip(trip: Trip, records: Replica): Change[] {
  return [remove('lists', trip.id), ...unplanTrip(trip, records).changes];
}
