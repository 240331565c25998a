import { reachOf } from '@almirah/core/records';
import {
  type Edit,
  type EditResult,
  MAX_EDITS_PER_PUSH,
} from '@almirah/core/schemas';

import { isRefusal } from '../api';

import type { Failures } from './editQueue';
import { batchOf, lineOf } from './line';
import { postEdits } from './syncApi';
import type { SyncContext } from './types';

/** A held edit must still come after the earlier ones to the same records. */
function keepOrder(
  context: SyncContext,
  times: Record<string, string>,
): Promise<void> {
  const { held } = lineOf(context);
  const { current } = context.store.getState().records;
  const editedAt = new Map<string, string>();

  return context.queue.amend(edit => {
    const at = times[edit.id];
    if (!held.size || !(at || held.has(edit))) return edit;
    let { notBefore } = edit;
    for (const id of reachOf(edit, current).ids) {
      const earlier = editedAt.get(id) ?? '';
      if (at) editedAt.set(id, at);
      else if (earlier > (notBefore ?? '')) notBefore = earlier;
    }
    return notBefore === edit.notBefore ? edit : { ...edit, notBefore };
  });
}

/** An edit that lacks only pictures which this phone can send again just waits. */
async function failuresOf(
  { photos }: SyncContext,
  results: EditResult[],
): Promise<Failures> {
  const failures: Failures = new Map();
  for (const { id, error, missing } of results) {
    if (error && !(missing && (await photos.sendAgain(missing))))
      failures.set(id, error);
  }
  return failures;
}

/** Resolves to whether the server decided on any of the edits. */
async function send(context: SyncContext, edits: Edit[]): Promise<boolean> {
  const { store, queue, accepted, now } = context;
  const after = context.pushedTo ?? store.getState().records.cache?.cursor;
  const sentAt = now().toISOString();
  const { results, cursor, times } = await postEdits(context, {
    sentAt,
    after,
    edits,
  });

  context.pushedTo = cursor ?? after;
  for (const { id, status } of results)
    if (status === 'applied') accepted.add(id);
  await queue.mark(await failuresOf(context, results));
  await keepOrder(context, times);
  return results.some(({ status }) => status !== 'waiting');
}

/** Sends every edit that is ready, in order. Throws when it should be retried. */
export async function push(context: SyncContext): Promise<void> {
  const { queue } = context;
  let limit = MAX_EDITS_PER_PUSH;
  for (;;) {
    const { ready, held } = lineOf(context);
    const edits = batchOf(ready, limit);
    const [first] = edits;
    if (!first) return;
    // Sent later, these must keep their time and not beat the edits that passed.
    await queue.amend(edit =>
      (held.get(edit) ?? Infinity) < edits.length && !edit.overtaken
        ? { ...edit, overtaken: true }
        : edit,
    );
    try {
      if (!(await send(context, edits))) return;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The request was refused whole, so halve it until one edit is to blame.
      limit = Math.ceil(edits.length / 2);
      if (edits.length > 1) continue;
      const { code, message, fields } = error;
      const failure = { code: code ?? 'refused', message, fields };
      await queue.mark(new Map([[first.id, failure]]));
      limit = MAX_EDITS_PER_PUSH;
    }
  }
}
