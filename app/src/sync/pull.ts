import { localDay } from '@almirah/core/basics/dates';
import {
  applyPages,
  emptyReplica,
  sparingDeletions,
} from '@almirah/core/records';
import type { PullResponse } from '@almirah/core/schemas';

import { statusChanged } from '../store';

import { compareJournals, pushedStretch } from './recovery';
import { getPage, isLost } from './syncApi';
import type { SyncContext } from './types';

/** On a slower line, pages that travel together would time out. */
const QUICK_PAGE_MS = 5000;

function sizeOf({ rows, history }: PullResponse): number {
  return Object.values(rows).reduce(
    (sum, table) => sum + table.length,
    Object.keys(history).length,
  );
}

/** Goes on from the pages that an earlier try fetched, and gives the last. */
async function fetchPages(context: SyncContext): Promise<PullResponse> {
  const { store, pages } = context;
  const asked = new Map<string, Promise<PullResponse | undefined>>();
  for (;;) {
    const { cursor = '' } =
      pages.at(-1) ?? store.getState().records.cache ?? {};
    const started = Date.now();
    const page = (await asked.get(cursor)) ?? (await getPage(context, cursor));
    if (page.reset) {
      asked.clear();
      pages.length = 0;
    }
    pages.push(page);
    if (!page.more) return page;

    const isQuick = Date.now() - started < QUICK_PAGE_MS;
    for (const next of isQuick ? [page.cursor, ...page.ahead] : []) {
      // One that fails is asked for again in its turn.
      if (!asked.has(next))
        asked.set(
          next,
          getPage(context, next).catch(() => undefined),
        );
    }
    const received = pages.reduce((sum, each) => sum + sizeOf(each), 0);
    const pullProgress = received / (received + page.remaining || 1);
    store.dispatch(statusChanged({ pullProgress }));
  }
}

/**
 * Brings the cache up to date. Resolves to true if it found a restore, and then
 * what the server lost is at the head of the queue.
 */
export async function pull(context: SyncContext): Promise<boolean> {
  const { store, queue, journal, lostPictures, accepted, pages } = context;
  const { cache } = store.getState().records;
  const begun = pushedStretch(context).catch(() => null);
  const last = await fetchPages(context);
  const { cursor, serverTime: pulledAt } = last;
  const today = localDay(pulledAt);

  const { pushedTo = cursor } = context;
  const pushWasLost = pushedTo !== cursor && (await isLost(context, pushedTo));
  const reset = pages.some(page => page.reset);
  const before = cache && !reset ? cache.replica : emptyReplica(last.user);
  const replica = applyPages(before, pages);
  const { stretch, lost } = await compareJournals(
    context,
    last,
    await begun,
    reset ? replica : undefined,
  );
  pages.length = 0;

  // Nothing is given up until what replaces it is stored, so the app can be
  // closed between any two of these steps.
  const queued = queue.stored().map(({ edit }) => edit);
  await queue.putFirst(sparingDeletions(lost, queued));
  // An edit may have been refused only for naming what the backup lacked.
  const refused = reset ? queue.stored().filter(one => one.failure) : [];
  await queue.mark(new Map(refused.map(({ edit }) => [edit.id, null])));

  if (pushWasLost) accepted.clear();
  const changed = cursor !== cache?.cursor || accepted.size > 0;
  if (changed || store.getState().status.storageFull)
    await queue.settle({ replica, cursor, pulledAt }, new Set(accepted));
  accepted.clear();
  context.pushedTo = undefined;

  // On a full phone the journal falls behind, and catches up when there is room.
  await journal.write(stretch, today).catch(() => null);
  await lostPictures.offer(last.lacking);
  return reset || pushWasLost;
}
