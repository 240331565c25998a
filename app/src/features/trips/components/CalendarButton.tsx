import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import {
  plansOf,
  planTrip,
  type Trip,
  unplannedLooks,
  unplanTrip,
} from '@almirah/core/wardrobe/trips';

import { Button } from '../../../components';
import { useAccount, useRows, useSave, useToday } from '../../../hooks';

/** Puts a trip's looks on the calendar, or takes them off again. */
export function CalendarButton({ trip }: { trip: Trip }): ReactElement | null {
  const account = useAccount();
  const save = useSave();
  const today = useToday();
  const entries = useRows('calendarEntries');
  const unplanned = unplannedLooks(trip, entries, today).length;

  function plan(): Promise<boolean> {
    const { changes, undo } = planTrip(trip, account.records(), today);
    return save(changes, {
      message: `${plural(unplanned, 'look')} planned`,
      undo,
    });
  }

  function unplan(): Promise<boolean> {
    const { changes, undo } = unplanTrip(trip, account.records());
    return save(changes, { message: 'Removed from your calendar', undo });
  }

  if (unplanned > 0)
    return (
      <Button label="Add to calendar" icon="calendar-plus" onPress={plan} />
    );
  if (plansOf(trip, entries).length === 0) return null;
  return (
    <Button
      label="On your calendar"
      icon="check"
      variant="tinted"
      onPress={unplan}
    />
  );
}
