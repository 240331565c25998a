import { dependsOn, mediaKeysOf } from '@almirah/core/records';
import {
  type Edit,
  MAX_EDITS_PER_PUSH,
  pushResponseSchema,
} from '@almirah/core/schemas';

import { isRefusal } from '../api';

import type { Failures } from './editQueue';
import type { SyncContext } from './types';

/**
 * The line stops at an edit whose photos are still on their way. It passes an
 * edit that only the owner can release, along with those that depend on it.
 */
function nextBatch(
  { store, queue, accepted }: SyncContext,
  limit: number,
): { batch: Edit[]; held: Edit[] } {
  const { photos } = store.getState();
  const held: Edit[] = [];
  const batch: Edit[] = [];

  for (const { edit, failure } of queue.stored()) {
    if (accepted.has(edit.id)) continue;
    const unsent = mediaKeysOf(edit).filter(key => key in photos);
    if (failure || unsent.some(key => photos[key]) || dependsOn(edit, held))
      held.push(edit);
    else if (unsent.length || batch.length === limit) break;
    else batch.push(edit);
  }
  return { batch, held };
}

/** Sent later, these must keep their time and not beat the edits that passed. */
function markOvertaken({ queue }: SyncContext, held: Set<Edit>): Promise<void> {
  return queue.amend(edit =>
    held.has(edit) && !edit.overtaken ? { ...edit, overtaken: true } : edit,
  );
}

/** Resolves to whether the server decided on any of the edits. */
async function send(context: SyncContext, edits: Edit[]): Promise<boolean> {
  const { api, queue, accepted, now, signal } = context;
  const { results } = await api.post(
    '/sync',
    { sentAt: now().toISOString(), edits },
    pushResponseSchema,
    { signal },
  );

  const failures: Failures = new Map();
  for (const { id, status, error } of results) {
    if (status === 'applied') accepted.add(id);
    if (status === 'rejected' && error) failures.set(id, error);
  }
  await queue.mark(failures);
  return results.some(({ status }) => status !== 'waiting');
}

/** Sends every edit that is ready, in order. Throws when it should be retried. */
export async function push(context: SyncContext): Promise<void> {
  let limit = MAX_EDITS_PER_PUSH;
  for (;;) {
    const { batch: edits, held } = nextBatch(context, limit);
    const [first] = edits;
    if (!first) return;
    await markOvertaken(context, new Set(held));
    try {
      if (!(await send(context, edits))) return;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The request was refused whole, so halve it until one edit is to blame.
      limit = Math.ceil(edits.length / 2);
      if (edits.length > 1) continue;
      const { code, message, fields } = error;
      const failure = { code: code ?? 'refused', message, fields };
      await context.queue.mark(new Map([[first.id, failure]]));
      limit = MAX_EDITS_PER_PUSH;
    }
  }
}
