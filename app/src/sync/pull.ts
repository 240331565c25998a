import { localDay } from '@almirah/core/basics/dates';
import {
  applyPages,
  emptyReplica,
  mediaKeysOf,
  recoveryEdits,
  replayEdits,
  type Replica,
} from '@almirah/core/records';
import { type PullResponse, pullResponseSchema } from '@almirah/core/schemas';

import { type Cache, statusChanged } from '../store';

import type { SyncContext } from './types';

function sizeOf({ rows, history }: PullResponse): number {
  return Object.values(rows).reduce(
    (sum, table) => sum + table.length,
    Object.keys(history).length,
  );
}

async function fetchPages(
  { api, store, signal }: SyncContext,
  since: string | undefined,
): Promise<{ pages: PullResponse[]; last: PullResponse }> {
  const pages: PullResponse[] = [];
  let received = 0;
  for (;;) {
    const cursor = pages.at(-1)?.cursor ?? since;
    const path = cursor ? `/sync?since=${encodeURIComponent(cursor)}` : '/sync';
    const page = await api.get(path, pullResponseSchema, { signal });
    if (page.reset) pages.length = 0;
    pages.push(page);
    if (!page.more) return { pages, last: page };

    received += sizeOf(page);
    const pullProgress = received / (received + page.remaining || 1);
    store.dispatch(statusChanged({ pullProgress }));
  }
}

/**
 * The server was restored from a backup. Whatever this phone knows beyond it
 * goes to the head of the queue before the old cache is given up.
 */
async function recover(
  { queue, photos, accepted, now }: SyncContext,
  cache: Cache,
  restored: Replica,
): Promise<void> {
  const queued = queue.stored();
  const known = replayEdits(
    cache.replica,
    queued.map(({ edit }) => edit).filter(({ id }) => accepted.has(id)),
  );
  const edits = recoveryEdits(known, restored, {
    pulledAt: cache.pulledAt,
    today: localDay(now()),
  });
  await photos.sendAgain(edits.flatMap(mediaKeysOf));
  await queue.putFirst(edits);
  // These may have been rejected only for naming rows that the backup lacked.
  const rejected = queued.filter(({ failure }) => failure);
  await queue.mark(new Map(rejected.map(({ edit }) => [edit.id, null])));
}

/** Brings the cache up to date. Resolves to true if it found a restore. */
export async function pull(context: SyncContext): Promise<boolean> {
  const { store, queue, accepted } = context;
  const { cache } = store.getState().records;
  const { pages, last } = await fetchPages(context, cache?.cursor);
  const unchanged = last.cursor === cache?.cursor && !accepted.size;
  if (unchanged && !store.getState().status.storageFull) return false;

  const reset = pages.some(page => page.reset);
  const before = cache && !reset ? cache.replica : emptyReplica(last.user);
  const replica = applyPages(before, pages);
  if (cache && reset) await recover(context, cache, replica);

  const { cursor, serverTime: pulledAt } = last;
  await queue.settle({ replica, cursor, pulledAt }, new Set(accepted));
  accepted.clear();
  return reset;
}
