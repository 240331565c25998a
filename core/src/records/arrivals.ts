import { isEmptyObject, isPlainObject } from 'es-toolkit/predicate';

import { ARRIVED, type Clocks } from './clocks';
import type { Values } from './merges';

// A phone's old copy of a row must not undo what the phone never saw. A field's
// clock cannot tell: an edit may arrive long after it was made, and what a rule
// or a suggestion sets has no clock. So each also notes when it arrived.

function changedPaths(
  before: Values | null,
  after: Values,
  arrivedAt: number,
  prefix: string,
): Record<string, number> {
  const noted: Record<string, number> = {};
  for (const key in after) {
    const was = before?.[key] ?? null;
    const value = after[key];
    if (value === was || key === 'updatedAt' || Array.isArray(value)) continue;
    const path = prefix + key;
    if (isPlainObject(value)) {
      const part = changedPaths(was as Values, value, arrivedAt, `${path}.`);
      if (was && isEmptyObject(part)) continue;
      Object.assign(noted, part);
    }
    noted[path] = arrivedAt;
  }
  return noted;
}

/** The clocks, with the arrival of all that an edit set or that followed. */
export function withArrivals(
  clocks: Clocks,
  before: Values,
  after: Values,
  { at, arrivedAt }: { at: number; arrivedAt: number },
): Clocks {
  const noted = changedPaths(before, after, arrivedAt, ARRIVED);
  for (const path in clocks) {
    if (clocks[path] === at && !path.startsWith(ARRIVED))
      noted[ARRIVED + path] = arrivedAt;
  }
  return { ...clocks, ...noted };
}
