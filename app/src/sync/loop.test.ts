import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { ApiError } from '../api';

import { createLoop } from './loop';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => void vi.useRealTimers());

function loopOf(work) {
  const seconds = [];
  const loop = createLoop({
    canRun: () => true,
    onOutcome() {},
    async round() {
      seconds.push(Date.now() / 1000);
      await work();
    },
  });
  loop.wake();
  return { loop, seconds };
}

it('backs off by doubling, up to half a minute, however often it is woken', async () => {
  const { loop, seconds } = loopOf(() =>
    Promise.reject(new ApiError('failed')),
  );
  for (let tick = 0; tick < 200; tick++) {
    await vi.advanceTimersByTimeAsync(500);
    loop.wake();
  }
  expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('waits as long as Retry-After asks, unless told to run now', async () => {
  const { loop, seconds } = loopOf(() =>
    Promise.reject(new ApiError('busy', { retryAfterMs: 45_000 })),
  );
  await vi.advanceTimersByTimeAsync(50_000);
  await loop.runNow();
  expect(seconds).toEqual([0, 45, 50]);
});

it('runs once more for any number of wakes during a round, and never after stop', async () => {
  const { loop, seconds } = loopOf(
    () => new Promise(done => setTimeout(done, 1000)),
  );
  loop.wake();
  loop.wake();
  await vi.advanceTimersByTimeAsync(5000);
  await loop.stop();
  await loop.runNow();
  expect(seconds).toEqual([0, 1]);
});
