import { type Day, formatDay } from '@almirah/core/basics/dates';
import { type Undoable } from '@almirah/core/records';
import type { CalendarEntry } from '@almirah/core/schemas';
import {
  findLook,
  planLook,
  removeEntry,
  type Wearable,
  wearLook,
} from '@almirah/core/wardrobe/calendar';

import { useToast } from '../../components';
import { useRows, useSave, useToday, useUseDays } from '../../hooks';

/** Each says what it did in a toast with Undo, and is true once it is stored. */
interface Wearing {
  wear(look: Wearable, day?: Day): Promise<boolean>;
  plan(look: Wearable, day: Day): Promise<boolean>;
  remove(entry: CalendarEntry): Promise<boolean>;
}

export function useWearing(): Wearing {
  const log = { entries: useRows('calendarEntries'), useDays: useUseDays() };
  const outfits = useRows('outfits');
  const today = useToday();
  const save = useSave();
  const toast = useToast();

  const dayText = (day: Day): string =>
    day === today ? 'today' : formatDay(day, 'weekdayDate');

  const withOutfit = ({ itemIds, outfitId }: Wearable): Wearable => ({
    itemIds,
    outfitId: outfitId ?? findLook(outfits, itemIds)?.id,
  });

  async function commit(
    { changes, undo }: Undoable,
    message: string,
  ): Promise<boolean> {
    if (changes.length > 0) return save(changes, { message, undo });
    toast('Already in your calendar');
    return true;
  }

  return {
    wear: (look, day = today) =>
      commit(
        wearLook(withOutfit(look), day, log, new Date()),
        `Logged for ${dayText(day)}`,
      ),
    plan: (look, day) =>
      commit(
        planLook(withOutfit(look), day, log),
        `Planned for ${dayText(day)}`,
      ),
    remove: entry =>
      commit(removeEntry(entry, log, new Date()), 'Removed from your calendar'),
  };
}
