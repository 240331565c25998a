import { expect, it, onTestFinished, vi } from 'vitest';

import { whenIdle } from './whenIdle';

it('gives way after any step, carries on in order, and stops when told', () => {
  const pauses = [];
  vi.stubGlobal('requestIdleCallback', work => pauses.push(work));
  onTestFinished(() => void vi.unstubAllGlobals());
  const pause = (...left) =>
    pauses.shift()({ timeRemaining: () => left.shift() });

  const taken = [];
  const stop = whenIdle([1, 2, 3, 4].map(step => () => taken.push(step)));
  whenIdle([() => taken.push('later')]);
  expect(taken).toEqual([]);
  pause(49, 0);
  expect(taken).toEqual([1, 2]);
  pause(0);
  stop();
  pause(49);
  expect([taken, pauses]).toEqual([[1, 2, 3, 'later'], []]);
});
