import type { ApiError } from '../api';
import { statusChanged, type SyncProblem } from '../store';

import { createLoop } from './loop';
import { pull } from './pull';
import { push } from './push';
import type { SyncContext } from './types';

/** How soon an open app shows what another phone did. */
const POLL_MS = 30_000;

interface Engine {
  /** Call after queueing an edit, or releasing one that was held. */
  sendEdits(): void;
  sendPhotos(): void;
  /** Resolves after a whole try. Its outcome is in the store's status. */
  syncNow(): Promise<void>;
  stop(): Promise<unknown>;
}

function problemOf(error: ApiError | null): SyncProblem | null {
  return error && { kind: error.kind, message: error.message };
}

/** Records and photos travel apart, so that slow uploads delay no pull. */
export function createEngine(context: SyncContext): Engine {
  const { store, now } = context;

  function canRun(): boolean {
    const { reachable, sessionExpired } = store.getState().status;
    return reachable && !sessionExpired;
  }

  async function exchange(): Promise<void> {
    const { syncedAt, recordsProblem } = store.getState().status;
    // Learn whether the server is new enough before sending to it.
    const outOfTouch = syncedAt === null || recordsProblem !== null;
    if (outOfTouch) await pull(context);

    await push(context);
    if (outOfTouch && !context.pushedTo) return;
    while (await pull(context)) await push(context);
  }

  const records = createLoop({
    round: exchange,
    canRun,
    repeatMs: POLL_MS,
    onOutcome: error =>
      store.dispatch(
        statusChanged({
          recordsProblem: problemOf(error),
          pullProgress: null,
          ...(!error && { syncedAt: now().getTime() }),
        }),
      ),
  });

  const photos = createLoop({
    round: context.photos.sendAll,
    canRun,
    onOutcome: error =>
      store.dispatch(statusChanged({ photosProblem: problemOf(error) })),
  });

  return {
    sendEdits: records.wake,
    sendPhotos: photos.wake,
    async syncNow() {
      if (Object.keys(store.getState().photos).length)
        await Promise.all([records.runNow(), photos.runNow()]);
      await records.runNow();
    },
    stop: () => Promise.all([records.stop(), photos.stop()]),
  };
}
