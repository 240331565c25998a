import { createHash } from 'node:crypto';

import type { Source } from './types';

type Work<Given, How extends unknown[], Result> = (
  picture: Given,
  ...how: How
) => Promise<Result>;

/**
 * Keeps the results of slow work on the pictures that were last
 * asked for. Any third argument must follow from the first two.
 */
export function keepingRecent<
  Given extends Source,
  How extends unknown[],
  Result,
>(most: number, work: Work<Given, How, Result>): Work<Given, How, Result> {
  const kept = new Map<string, Promise<Result>>();
  return (picture, ...how) => {
    const content =
      picture instanceof Uint8Array
        ? createHash('sha256').update(picture).digest('base64')
        : picture;
    const key = JSON.stringify([content, how[0]]);
    const result = kept.get(key) ?? work(picture, ...how);
    result.catch(() => kept.delete(key));
    // A map lists its keys oldest first.
    kept.delete(key);
    kept.set(key, result);
    if (kept.size > most) kept.delete(kept.keys().next().value!);
    return result;
  };
}
