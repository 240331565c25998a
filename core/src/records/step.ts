import type { Day } from '../basics/dates';
import type { Change, Entity, Row } from '../schemas';

import { withArrivals } from './arrivals';
import type { Clocks } from './clocks';
import type { Draft } from './draft';

/**
 * How an edit treats a record that is gone. A `direct` one is refused. A
 * `queued` one was made before the phone knew, so it ends as if it had come
 * before the deletion. A `recovered` one, a phone's copy of a whole row, also
 * lets go of what a backup lacks.
 */
type EditMode = 'direct' | 'queued' | 'recovered';

/** An edit being applied. */
export interface Step {
  draft: Draft;
  mode: EditMode;
  /** It was applied before a restore, and what has gone since is let go. */
  replayed: boolean;
  editId: string;
  /** When the edit was made, in milliseconds and as text. */
  at: number;
  instant: string;
  /** When the server first had it. */
  arrivedAt: number;
  /** A copy yields to whatever arrived after its phone's last pull, at this time. */
  seenAt: number;
  today: Day;
  changes: Change[];
}

/** The ids that `pick` finds in an edit's changes, gathered once an edit. */
export function idsInEdit(
  pick: (change: Change) => string | false | undefined,
): (step: Step) => ReadonlySet<unknown> {
  const gathered = new WeakMap<Change[], Set<unknown>>();
  return ({ changes }) => {
    const ids = gathered.get(changes) ?? new Set(changes.map(pick));
    gathered.set(changes, ids);
    return ids;
  };
}

type RecordFields = Pick<Row, 'id' | 'ownerId' | 'createdAt' | 'updatedAt'>;

export function recordFields(step: Step, id: string): RecordFields {
  const { draft, instant } = step;
  return { id, ownerId: draft.user.id, createdAt: instant, updatedAt: instant };
}

/** Uses and value points keep no clocks but their `updatedAt`. */
export function clocksOf(step: Step, entity: Entity, row: Row): Clocks {
  return (
    step.draft.clocks(entity, row.id) ?? { created: Date.parse(row.updatedAt) }
  );
}

/** Whether a row, or its deletion, arrived after a copy's phone last pulled. */
export function isUnseen(step: Step, entity: Entity, id: string): boolean {
  if (step.mode !== 'recovered') return false;
  const { received, created, copied }: Partial<Clocks> =
    step.draft.clocks(entity, id) ?? {};
  if (received) return received > step.seenAt;
  // One that the same push made, other than by the same copy, has only now arrived.
  return Number.isFinite(created) && copied !== step.seenAt;
}

export function addRow<E extends Entity>(
  step: Step,
  entity: E,
  row: Row<E>,
): void {
  saveRow(step, entity, row, { created: step.at });
}

/** Without `clocks` it is a consequence, which never outranks an edit. */
export function saveRow<E extends Entity>(
  step: Step,
  entity: E,
  row: Row<E>,
  clocks = clocksOf(step, entity, row),
): void {
  const { draft, at, instant } = step;
  const before = clocks.created < at && draft.get(entity, row.id);
  if (before) clocks = withArrivals(clocks, before, row, step);
  const stamped =
    row.updatedAt < instant ? { ...row, updatedAt: instant } : row;
  draft.write({ entity, row: stamped, removed: false, clocks, at });
}

/** Removes one row, and nothing that refers to it. */
export function dropRow<E extends Entity>(
  { draft, at, arrivedAt }: Step,
  entity: E,
  row: Row<E>,
): void {
  const clocks = { created: at, received: arrivedAt };
  draft.write({ entity, row, removed: true, clocks, at });
}
