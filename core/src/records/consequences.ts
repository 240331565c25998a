import { isPlainObject } from 'es-toolkit/predicate';

import type { Clocks } from './clocks';
import type { Values } from './merges';

// What a rule or a suggestion sets yields to any edit. A recovered edit is only
// a phone's old copy, which must not undo it, so it has a clock of its own.

const FOLLOWED = 'followed.';

/** The clocks for the fields that changed at `at` without being edited. */
export function consequences(
  clocks: Clocks,
  before: Values | null,
  after: Values,
  at: number,
  prefix = '',
): Record<string, number> {
  const noted: Record<string, number> = {};
  for (const key in after) {
    const was = before?.[key] ?? null;
    const value = after[key];
    if (value === was || key === 'updatedAt' || Array.isArray(value)) continue;
    const path = prefix + key;
    if (isPlainObject(value)) {
      const part = consequences(clocks, was as Values, value, at, `${path}.`);
      Object.assign(noted, part);
      if (was) continue;
    }
    if (clocks[path] !== at) noted[FOLLOWED + path] = at;
  }
  return noted;
}

/** Leaves out of a copy made at `at` the fields that have followed since. */
export function withoutOutdated<T extends object>(
  clocks: Clocks,
  fields: T,
  at: number,
  prefix = FOLLOWED,
): T {
  const kept: Values = {};
  for (const [key, value] of Object.entries(fields)) {
    const path = prefix + key;
    if (isPlainObject(value)) {
      kept[key] = withoutOutdated(clocks, value, at, `${path}.`);
    } else if ((clocks[path] ?? 0) <= at) kept[key] = value;
  }
  return kept as T;
}
