/** What one request may do on the thread that answers everyone. */
export const SHARED_THREAD = {
  /** Rows that it reads. Pages fit, and so do the categories that naming a photo needs. */
  rows: 2000,
  /** Of its JSON body. The batches that phones send fit. */
  characters: 300_000,
  /** In one run of the rules. */
  milliseconds: 150,
};

export type Bounds = typeof SHARED_THREAD;

export const UNBOUNDED: Bounds = {
  rows: Number.MAX_SAFE_INTEGER,
  characters: Infinity,
  milliseconds: Infinity,
};

/** Stops a request that has outgrown its bounds, to start it again elsewhere. */
export class LargeWork extends Error {}

/** For a query that was limited to one more than `most`. */
export function within<T>(most: number, rows: T[]): T[] {
  if (rows.length > most) throw new LargeWork();
  return rows;
}
