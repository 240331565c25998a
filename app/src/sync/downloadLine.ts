import { ApiError } from '../api';

/** Phones open about this many connections to one server. */
const DOWNLOADS_AT_ONCE = 5;
/** Requests this close together come from one screenful of cells. */
const SCREENFUL_MS = 100;

type DownloadLine = <T>(
  download: () => Promise<T>,
  signal?: AbortSignal,
) => Promise<T>;

/**
 * Runs a few downloads at a time. The newest screenful goes first, from its top
 * down, and a request that was abandoned while it waited is never made.
 */
export function createDownloadLine(): DownloadLine {
  const waiting: { askedAt: number; start(): void }[] = [];
  let running = 0;

  function takeTurn(): Promise<void> {
    if (running < DOWNLOADS_AT_ONCE) {
      running++;
      return Promise.resolve();
    }
    const askedAt = Date.now();
    const older = waiting.findIndex(
      each => askedAt - each.askedAt > SCREENFUL_MS,
    );
    return new Promise(start => {
      waiting.splice(older < 0 ? waiting.length : older, 0, { askedAt, start });
    });
  }

  function passTurn(): void {
    const next = waiting.shift();
    if (next) next.start();
    else running--;
  }

  return async (download, signal) => {
    await takeTurn();
    try {
      if (signal?.aborted) throw new ApiError('cancelled');
      return await download();
    } finally {
      passTurn();
    }
  };
}
