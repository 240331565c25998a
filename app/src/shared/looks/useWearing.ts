import { difference } from 'es-toolkit/array';

import { type Day, formatDay } from '@almirah/core/basics/dates';
import { listWords } from '@almirah/core/basics/text';
import { type Undoable, whyNotOn } from '@almirah/core/records';
import type { CalendarEntry } from '@almirah/core/schemas';
import {
  planLook,
  removeEntry,
  type Wearable,
  wearablePieces,
  wearLook,
} from '@almirah/core/wardrobe/calendar';

import { useToast } from '../../components';
import { useAccount, useSave, useToday } from '../../hooks';

/** Each says what it did in a toast with Undo, and is true once it is stored. */
interface Wearing {
  wear(look: Wearable, day?: Day): Promise<boolean>;
  plan(look: Wearable, day: Day): Promise<boolean>;
  remove(entry: CalendarEntry): Promise<boolean>;
}

export function useWearing(): Wearing {
  const account = useAccount();
  const today = useToday();
  const save = useSave();
  const toast = useToast();

  const dayText = (day: Day): string =>
    day === today ? 'today' : formatDay(day, 'weekdayDate');

  async function commit(
    { changes, undo }: Undoable,
    message: string,
  ): Promise<boolean> {
    if (changes.length > 0) return save(changes, { message, undo });
    toast('Already in your calendar');
    return true;
  }

  async function wear(look: Wearable, day = today): Promise<boolean> {
    const records = account.records();
    const wearable = wearablePieces(look, day, records);
    if (wearable.length === 0) {
      toast('You no longer have these pieces');
      return false;
    }
    const obstacle = wearable
      .map(id => whyNotOn(day, records.tables.items[id], today))
      .find(Boolean);
    if (obstacle) {
      toast(obstacle);
      return false;
    }
    const gone = difference(look.itemIds, wearable).flatMap(
      id => records.tables.items[id]?.name ?? [],
    );
    const but = gone.length > 0 ? `, without ${listWords(gone)}` : '';
    return commit(
      wearLook(look, day, records),
      `Logged for ${dayText(day)}${but}`,
    );
  }

  return {
    wear,
    plan: (look, day) =>
      commit(
        planLook(look, day, account.records()),
        `Planned for ${dayText(day)}`,
      ),
    remove: entry => commit(removeEntry(entry), 'Removed from your calendar'),
  };
}
