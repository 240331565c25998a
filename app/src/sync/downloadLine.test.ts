import { afterEach, expect, it, vi } from 'vitest';

import { createDownloadLine } from './downloadLine';

afterEach(() => void vi.useRealTimers());

it('serves the newest screenful first, a few at a time, and skips what scrolled away', async () => {
  vi.useFakeTimers();
  const inLine = createDownloadLine();
  const started = [];
  const ask = (screen, count, signal?) =>
    Array.from({ length: count }, (_, n) =>
      inLine(() => {
        started.push(screen + n);
        return new Promise(done => setTimeout(done, 1000));
      }, signal).catch(() => null),
    );

  const scrolledAway = new AbortController();
  ask('first', 7);
  ask('passed', 1000, scrolledAway.signal);
  await vi.advanceTimersByTimeAsync(500);
  scrolledAway.abort();
  ask('last', 3);
  expect(started.splice(0)).toHaveLength(5);

  await vi.runAllTimersAsync();
  expect(started).toEqual(['last0', 'last1', 'last2', 'first5', 'first6']);
});
