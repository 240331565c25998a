import { weakMapMemoize } from '@reduxjs/toolkit';

import { dependsOn, mediaKeysOf, reachOf } from '@almirah/core/records';
import { type Edit, SYNC_BATCH_LENGTH } from '@almirah/core/schemas';

import type { SyncContext } from './types';

const photosOf = weakMapMemoize(mediaKeysOf);

interface Line {
  ready: Edit[];
  /** The edits that cannot go yet, each with how many ready ones precede it. */
  held: Map<Edit, number>;
}

/**
 * An edit whose photos are on their way keeps its place among the edits that
 * touch the same records. One that only the owner can release holds back just
 * those that cannot do without it.
 */
export function lineOf({ store, queue, accepted }: SyncContext): Line {
  const { photos, records } = store.getState();
  const line: Line = { ready: [], held: new Map() };
  const refused: Edit[] = [];
  const waiting: Edit[] = [];
  const reserved = new Set<string>();

  function follows(edit: Edit): boolean {
    if (!waiting.length) return false;
    const { ids, everyItem } = reachOf(edit, records.current);
    return (
      everyItem || ids.some(id => reserved.has(id)) || dependsOn(edit, waiting)
    );
  }

  for (const { edit, failure } of queue.stored()) {
    if (accepted.has(edit.id)) continue;
    const unsent = photosOf(edit).filter(key => key in photos);
    if (
      failure ||
      unsent.some(key => photos[key]) ||
      dependsOn(edit, refused)
    ) {
      refused.push(edit);
    } else if (unsent.length || follows(edit)) {
      waiting.push(edit);
      reachOf(edit, records.current).ids.forEach(id => reserved.add(id));
    } else {
      line.ready.push(edit);
      continue;
    }
    line.held.set(edit, line.ready.length);
  }
  return line;
}

/** As many of the first edits as a slow line carries in time, and at least one. */
export function batchOf(ready: Edit[], most: number): Edit[] {
  const batch: Edit[] = [];
  let length = 0;
  for (const edit of ready.slice(0, most)) {
    length += JSON.stringify(edit).length;
    if (batch.length && length > SYNC_BATCH_LENGTH) break;
    batch.push(edit);
  }
  return batch;
}
