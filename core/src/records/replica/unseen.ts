import { groupBy, union } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';

import { type Edit, TABLE_ENTITIES } from '../../schemas';
import { changedKeys, type Values } from '../merges';

import { replayEdits } from './edits';
import type { Replica } from './replica';

// A phone that synced between two restores may never have had what the first one
// lost, however late it pulled. Its records show it: they are as before that work.

type Versions<T> = [held: T, before: T, after: T];

/** How many more of a row's changes the phone holds than it lacks. */
function agreementOn(
  ...[held, before, after]: Versions<Values | undefined>
): number {
  if (before === after) return 0;
  if (!before || !after) return !held === !after ? 1 : -1;
  const holds = (row: Values, key: string): number =>
    Number(isEqual(held?.[key], row[key]));
  const changed = Object.keys(changedKeys(before, after));
  return sumBy(changed, key => holds(after, key) - holds(before, key));
}

function hasSeen(...[held, before, after]: Versions<Replica>): boolean {
  const onRows = sumBy(TABLE_ENTITIES, entity => {
    const [was, is] = [before.tables[entity], after.tables[entity]];
    return sumBy(union(Object.keys(was), Object.keys(is)), id =>
      agreementOn(held.tables[entity][id], was[id], is[id]),
    );
  });
  return onRows + agreementOn(held.user, before.user, after.user) >= 0;
}

/** A server's records, less what other phones brought back and this one never had. */
export function withoutUnseen(
  restored: Replica,
  journal: readonly Edit[],
  held: Replica,
): Replica {
  // One phone's copies are of one moment, so they were seen all or not at all.
  const returns = groupBy([...journal].reverse(), edit =>
    edit.recovered ? `copied ${edit.notBefore}` : 'replayed',
  );
  return Object.values(returns).reduce((after, edits) => {
    const updatedAt = after.user.createdAt;
    const undos = edits.flatMap(({ id, today, undo: changes }) =>
      changes ? { id, today, updatedAt, changes, recovered: true } : [],
    );
    const before = replayEdits(after, undos);
    return hasSeen(held, before, after) ? after : before;
  }, restored);
}
