import { sortBy, uniq } from 'es-toolkit/array';

import { addDays, type Day, formatDay, weekdayOf } from '../../basics/dates';
import { create, newId } from '../../records';
import type {
  Create,
  Forecast,
  ItemList,
  Occasion,
  TripLook,
} from '../../schemas';

export interface Itinerary {
  /** The first day. */
  date: Day;
  forecast: Forecast;
  looks: TripLook[];
}

export type Trip = ItemList & Itinerary;

export function isTrip(list: ItemList | undefined): list is Trip {
  return list?.type === 'trip';
}

export function dayOfLook({ date }: Itinerary, look: TripLook): Day {
  return addDays(date, look.dayIndex);
}

function dayCount({ looks }: Itinerary): number {
  return Math.max(0, ...looks.map(look => look.dayIndex)) + 1;
}

export function lastDayOf(trip: Itinerary): Day {
  return addDays(trip.date, dayCount(trip) - 1);
}

/** Such as "9 Jan to 15 Jan". */
export function datesText(trip: Itinerary): string {
  const days = uniq([trip.date, lastDayOf(trip)]);
  return days.map(day => formatDay(day, 'dayMonth')).join(' to ');
}

export function usualTitle(date: Day): string {
  return `Trip, ${formatDay(date)}`;
}

export function looksInOrder({ looks }: Pick<Itinerary, 'looks'>): TripLook[] {
  return sortBy(looks, ['dayIndex']);
}

/** What each day is for, which is what its first look is for. */
export function occasionsOf(trip: Itinerary): Occasion[] {
  return Array.from(
    { length: dayCount(trip) },
    (_, at) => trip.looks.find(it => it.dayIndex === at)?.occasion ?? 'casual',
  );
}

/** A look with no pieces, which packing fills. */
export function blankLook(dayIndex: number, occasion: Occasion): TripLook {
  return { id: newId(), dayIndex, occasion, itemIds: [] };
}

export function emptied(look: TripLook): TripLook {
  return { ...look, itemIds: [] };
}

/** A look for each day. Those of a day that is still for the same thing stay. */
export function looksFor(
  occasions: readonly Occasion[],
  held: readonly TripLook[] = [],
): TripLook[] {
  return occasions.flatMap((occasion, dayIndex) => {
    const [first = blankLook(dayIndex, occasion), ...later] = held.filter(
      look => look.dayIndex === dayIndex,
    );
    const stays = first.occasion === occasion;
    return [stays ? first : { ...emptied(first), occasion }, ...later];
  });
}

const SATURDAY = 5;

/** The same days, with each casual weekday given to work. */
export function workingWeekdays(date: Day, occasions: Occasion[]): Occasion[] {
  return occasions.map((occasion, at) =>
    occasion === 'casual' && weekdayOf(addDays(date, at)) < SATURDAY
      ? 'work'
      : occasion,
  );
}

/** What is packed already, or was added for its own sake. */
export function takenAnyway({ entries, looks }: Trip): string[] {
  const worn = new Set(looks.flatMap(look => look.itemIds));
  return entries
    .filter(it => it.packed || !worn.has(it.itemId))
    .map(it => it.itemId);
}

export function createTrip(
  itinerary: Itinerary,
  title: string,
  alsoTaking: readonly string[],
): Create<'lists'> {
  const entries = alsoTaking.map(itemId => ({ itemId }));
  return create('lists', { type: 'trip', title, ...itinerary, entries });
}
