import { createHash } from 'node:crypto';

type Work<How extends unknown[], Result> = (
  picture: Uint8Array,
  ...how: How
) => Promise<Result>;

/** Keeps the results of slow work on the pictures that were last asked for. */
export function keepingRecent<How extends [unknown?], Result>(
  most: number,
  work: Work<How, Result>,
): Work<How, Result> {
  const kept = new Map<string, Promise<Result>>();
  return (picture, ...how) => {
    const hash = createHash('sha256').update(picture).digest('base64');
    const key = JSON.stringify([hash, how[0]]);
    const result = kept.get(key) ?? work(picture, ...how);
    result.catch(() => kept.delete(key));
    // A map lists its keys oldest first.
    kept.delete(key);
    kept.set(key, result);
    if (kept.size > most) kept.delete(kept.keys().next().value!);
    return result;
  };
}
