import { formatCount } from '../basics/text';
import { ENTITIES, type Entity } from '../schemas';

import { DEFINITIONS } from './definitions';
import { EditError } from './editError';
import type { Step } from './step';

/** How far past a limit an account is taken by what the owner did not add. */
export const HEADROOM = 2;

/** A restore brings rows back, and an edit may bring a use, point or reminder. */
function isUnasked({ mode, replayed, changes }: Step, entity: Entity): boolean {
  if (replayed || mode === 'recovered') return true;
  return (
    'derivedId' in DEFINITIONS[entity] &&
    !changes.some(change => change.op === 'create' && change.entity === entity)
  );
}

/** Refuses a drafted edit that adds too many rows. Others always pass. */
export function checkRowLimits(step: Step): void {
  for (const entity of ENTITIES) {
    const added = step.draft.added(entity);
    if (added <= 0) continue;
    const { most, noun } = DEFINITIONS[entity];
    const count = step.draft.count(entity);
    if (count <= most) continue;

    // An account that is older than the limits may be past even this.
    const ceiling = most * HEADROOM;
    const crosses = count > ceiling && count - added <= ceiling;
    if (isUnasked(step, entity) && !crosses) continue;
    const nouns = `${noun.replace(/y$/, 'ie')}s`;
    const message = `An account holds up to ${formatCount(most)} ${nouns}`;
    throw new EditError('limit', message);
  }
}
