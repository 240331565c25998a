import { z } from 'zod';

import { localDay } from '@almirah/core/basics/dates';
import {
  applyEdit,
  makeEdit,
  replayEdits,
  upgradeEdit,
} from '@almirah/core/records';
import { type Change, type Edit, refusalSchema } from '@almirah/core/schemas';

import {
  type AccountStore,
  type Cache,
  editAdded,
  pulled,
  queueChanged,
  type QueuedEdit,
  readStored,
  type Shelf,
} from '../store';

/** The changes are the server's to judge: a stricter release must drop none. */
const storedEditSchema = z.object({
  edit: z.looseObject({
    id: z.string(),
    updatedAt: z.string(),
    today: z.string(),
    changes: z.custom<Change[]>(Array.isArray),
  }),
  position: z.number(),
  failure: refusalSchema.nullable(),
});

/** What an earlier release failed to send gets another try. */
function upgraded(queued: QueuedEdit): QueuedEdit {
  const edit = upgradeEdit(queued.edit);
  return edit === queued.edit ? queued : { ...queued, edit, failure: null };
}

export type Failures = Map<string, QueuedEdit['failure']>;

/** Each edit has a storage key of its own, apart from the cache. */
export interface EditQueue {
  /** Shows the changes at once, and takes them back if they cannot be stored. */
  add(changes: Change[]): Promise<void>;
  /** The edits that are safely stored, in order. Only these may be sent. */
  stored(): QueuedEdit[];
  putFirst(edits: Edit[]): Promise<void>;
  /** Marks edits as rejected, or with null as ready to be sent again. */
  mark(failures: Failures): Promise<void>;
  /** Gives an edit other changes, keeping its time and its place in line. */
  rewrite(id: string, changes: Change[]): Promise<void>;
  /** Stores each edit that `amended` gives back as another object. */
  amend(amended: (edit: Edit) => Edit): Promise<void>;
  discard(id: string): Promise<void>;
  /** Takes in a pull, and lets go of the edits whose outcome it holds. */
  settle(cache: Cache, ids: ReadonlySet<string>): Promise<void>;
}

export async function openEditQueue(
  store: AccountStore,
  shelf: Shelf,
  now: () => Date,
): Promise<EditQueue> {
  const unwritten = new Set<QueuedEdit>();
  const queue = (): QueuedEdit[] => store.getState().records.queue;

  function show(edits: QueuedEdit[]): void {
    store.dispatch(queueChanged(edits.sort((a, b) => a.position - b.position)));
  }

  function without(ids: ReadonlySet<string>): QueuedEdit[] {
    return queue().filter(({ edit }) => !ids.has(edit.id));
  }

  function write(edits: QueuedEdit[]): Promise<void> {
    return shelf.write(
      Object.fromEntries(
        edits.map(queued => [queued.edit.id, JSON.stringify(queued)]),
      ),
    );
  }

  async function put(edits: QueuedEdit[]): Promise<void> {
    if (!edits.length) return;
    await write(edits);
    show([...without(new Set(edits.map(({ edit }) => edit.id))), ...edits]);
  }

  const texts = [...(await shelf.readAll()).values()];
  show(
    texts
      .flatMap(text => readStored(storedEditSchema, text) ?? [])
      .map(upgraded),
  );
  let nextPosition = (queue().at(-1)?.position ?? 0) + 1;

  return {
    async add(changes) {
      const { cache, current: before } = store.getState().records;
      const time = now();
      const edit = makeEdit(before, changes, {
        now: time.toISOString(),
        today: localDay(time),
        notBefore: cache?.pulledAt,
      });
      const current = applyEdit(before, edit);
      const queued = { edit, position: nextPosition++, failure: null };

      const writing = write([queued]);
      unwritten.add(queued);
      store.dispatch(editAdded({ queued, current }));
      try {
        await writing;
      } catch (error) {
        show(without(new Set([edit.id])));
        throw error;
      } finally {
        unwritten.delete(queued);
      }
    },

    stored: () => queue().filter(queued => !unwritten.has(queued)),

    putFirst(edits) {
      const first = (queue()[0]?.position ?? nextPosition) - edits.length;
      return put(
        edits.map((edit, n) => ({ edit, position: first + n, failure: null })),
      );
    },

    mark: failures =>
      put(
        queue().flatMap(queued => {
          const failure = failures.get(queued.edit.id);
          return failure === undefined ? [] : { ...queued, failure };
        }),
      ),

    async rewrite(id, changes) {
      const { cache } = store.getState().records;
      const index = queue().findIndex(({ edit }) => edit.id === id);
      const queued = queue()[index];
      if (!queued || !cache) return;

      const earlier = queue().slice(0, index);
      const before = replayEdits(
        cache.replica,
        earlier.map(({ edit }) => edit),
      );
      const { updatedAt, today } = queued.edit;
      const checked = makeEdit(before, changes, { now: updatedAt, today });
      applyEdit(before, checked);
      const edit = { ...queued.edit, changes: checked.changes };
      await put([{ ...queued, edit, failure: null }]);
    },

    amend: amended =>
      put(
        queue().flatMap(queued => {
          const edit = amended(queued.edit);
          return edit === queued.edit ? [] : { ...queued, edit };
        }),
      ),

    async discard(id) {
      await shelf.remove([id]);
      show(without(new Set([id])));
    },

    async settle(cache, ids) {
      store.dispatch(pulled({ cache, queue: without(ids) }));
      // In this order, an app closed halfway merely sends the edits again.
      await store.flushCache();
      if (ids.size) await shelf.remove([...ids]);
    },
  };
}
