import { mapValues } from 'es-toolkit/object';

import { addDays } from '../basics/dates';
import type { Change, Edit } from '../schemas';

import { usageEventId } from './ids';
import type { Values } from './merges';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** Less than this may be only the time that a request was on its way. */
const WRONG_CLOCK_MS = 10 * MINUTE_MS;

/** The fields that screens fill from the clock without showing them. */
const READ_OFF_CLOCK = ['at', 'day', 'date', 'completedAt', 'createdAt'];

/** The edit as a phone would have made it whose clock rightly showed `at`. */
export function retimed(edit: Edit, at: number): Edit {
  const shown = Date.parse(edit.updatedAt);
  const updatedAt = new Date(at).toISOString();
  if (Math.abs(at - shown) < WRONG_CLOCK_MS) return { ...edit, updatedAt };

  const dayOf = (time: number): number =>
    Math.floor((time + (edit.zone ?? 0) * MINUTE_MS) / DAY_MS);
  const today = addDays(edit.today, dayOf(at) - dayOf(shown));

  function corrected(value: unknown, key: string): unknown {
    if (typeof value !== 'string' || !READ_OFF_CLOCK.includes(key))
      return value;
    if (!value.includes('T')) return value === edit.today ? today : value;
    return Math.abs(Date.parse(value) - shown) < MINUTE_MS ? updatedAt : value;
  }

  const changes = edit.changes.map(change => {
    if (change.op === 'create' || change.op === 'update') {
      const fields = mapValues(change.fields as Values, corrected);
      return { ...change, fields } as Change;
    }
    if (change.op !== 'delete' || !change.itemId) return change;
    return change.id === usageEventId(change.itemId, edit.today)
      ? { ...change, id: usageEventId(change.itemId, today) }
      : change;
  });
  return { ...edit, updatedAt, today, changes };
}
