import type { Change, Create, Edit, Entity, Update } from '../schemas';

import { Draft } from './draft';
import { withMergedIds } from './namesakes';
import { changeSettings, createRow, deleteRow, updateRow } from './operations';
import { checkRowLimits } from './rowLimits';
import { afterRecount } from './rules/lots';
import { sharedOut } from './rules/lotShares';
import { recordMonth } from './rules/valuePoints';
import type { RecordSource } from './source';
import type { Step } from './step';

interface Outcome {
  draft: Draft;
  /** The id of the row that each create or update ended in. */
  ids: (string | void)[];
}

function applyChange(step: Step, change: Change): string | void {
  switch (change.op) {
    case 'create':
      return createRow(step, change as Create<Entity>);
    case 'update':
      return change.entity === 'items'
        ? updateRow(step, afterRecount(step, change))
        : updateRow(step, change as Update<Entity>);
    case 'delete':
      return deleteRow(step, change);
    case 'settings':
      return changeSettings(step, change.fields);
    case 'recordMonth':
      return recordMonth(step);
  }
}

/**
 * Works out everything that a valid edit writes, or throws an `EditError`. The
 * phone and the server both store what this gives them.
 */
export function draftEdit(source: RecordSource, edit: Edit): Outcome {
  const { updatedAt, arrivedAt = updatedAt, notBefore = updatedAt } = edit;
  const at = Date.parse(updatedAt);
  const step: Step = {
    draft: new Draft(source),
    mode: edit.recovered ? 'recovered' : edit.direct ? 'direct' : 'queued',
    replayed: edit.replayed ?? false,
    editId: edit.id,
    at,
    instant: new Date(at).toISOString(),
    arrivedAt: Date.parse(arrivedAt),
    seenAt: edit.recovered ? Date.parse(notBefore) : Infinity,
    today: edit.today,
    changes: edit.changes,
  };
  step.changes = sharedOut(step, edit.changes);
  const ids = step.changes.map(change =>
    applyChange(step, withMergedIds(step, change)),
  );
  checkRowLimits(step);
  return { draft: step.draft, ids };
}
