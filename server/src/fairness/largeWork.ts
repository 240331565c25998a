import { HttpError } from '../http/errors';

/** What one request may do on the thread that answers everyone. */
export const SHARED_THREAD = {
  /** Rows that it reads. Pages fit, and so do the categories that naming a photo needs. */
  rows: 2000,
  /** Of the rows that one query gives, as JSON. */
  bytes: 2e6,
  /** Of its JSON body. The batches that phones send fit. */
  characters: 300_000,
  /** In one run of the rules. */
  milliseconds: 150,
};

export type Bounds = typeof SHARED_THREAD;

/** What it may do where there is nowhere else to start it again. */
export const LAST_RESORT: Bounds = {
  rows: 1e9,
  bytes: 80e6,
  characters: Infinity,
  milliseconds: Infinity,
};

/** Stops a request that has outgrown its bounds, to start it again elsewhere if it can. */
export class LargeWork extends HttpError {
  constructor() {
    super(422, 'limit', 'This is too much at once. Do it in smaller parts.');
  }
}

/** Asks for fewer and fewer rows until they fit the shared thread. A single one need not. */
export async function largestPage<Page>(
  most: number,
  bounds: Bounds,
  read: (limit: number, bounds: Bounds) => Promise<Page>,
): Promise<Page> {
  for (let limit = most; limit > 1; limit = Math.ceil(limit / 4)) {
    try {
      return await read(limit, SHARED_THREAD);
    } catch (error) {
      if (!(error instanceof LargeWork)) throw error;
    }
  }
  return read(1, bounds);
}
