import { type Day, localDay } from '@almirah/core/basics/dates';
import {
  draftEdit,
  newId,
  parseEdit,
  SYNC_VERSION,
} from '@almirah/core/records';
import type { Change, Edit, Row } from '@almirah/core/schemas';

import type { ServerContext } from '../context';

import { Stamper } from './stamps';
import { inWorkspace, type Workspace } from './workspace';

interface When {
  /** Left out, the edit is newer than every other. */
  updatedAt?: string;
  today?: Day;
}

export function editOf(changes: Change[], today = localDay()): Edit {
  const updatedAt = new Date().toISOString();
  return { id: newId(), version: SYNC_VERSION, updatedAt, today, changes };
}

/** Applies a valid edit, and gives the row that its first change ended in. */
export async function applyDirectly(
  workspace: Workspace,
  edit: Edit,
  updatedAt?: string,
): Promise<Row | undefined> {
  const stamper = new Stamper(Date.now(), workspace.owner.clock);
  const stamped = stamper.direct(edit, updatedAt);
  const { draft, ids } = await workspace.run([edit], source =>
    draftEdit(source, stamped),
  );
  await workspace.save(draft, [stamped]);

  const [change] = edit.changes;
  const [id] = ids;
  return id && change && 'entity' in change
    ? draft.get(change.entity, id)
    : undefined;
}

/** Checks and applies one change from a REST route, as sync would. One with no id gets a new one. */
export function changeDirectly(
  context: ServerContext,
  ownerId: string,
  change: { op: string; id?: string },
  { updatedAt, today }: When = {},
): Promise<Row | undefined> {
  const { id = newId() } = change;
  const changes = [{ ...change, id }];
  const edit = parseEdit({ ...editOf([], today), changes });
  return inWorkspace(context, ownerId, workspace => {
    if (!change.id) workspace.records.knowUnused(id);
    return applyDirectly(workspace, edit, updatedAt);
  });
}
