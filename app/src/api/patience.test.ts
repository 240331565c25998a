import { expect, it, onTestFinished, vi } from 'vitest';

import { createPatience } from './patience';

it('waits longer after each timeout of a route, and no longer once the line is quick', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const timed = createPatience();
  const allowed = (route, seconds) =>
    timed(route, async timeoutMs => {
      vi.advanceTimersByTime(Math.min(timeoutMs, seconds * 1000));
      return timeoutMs / 1000;
    });

  const waits = [];
  for (const seconds of [200, 200, 200, 200, 1, 1])
    waits.push(
      await allowed('GET /sync', seconds),
      await allowed('GET /me', 1),
    );
  expect(waits).toEqual(
    [60, 120, 240, 300, 300, 60].flatMap(wait => [wait, 60]),
  );
});
