import { expect, test, vi } from 'vitest';

import { keepingRecent } from './recent';

test('work is done once a picture and way, and the least recent is forgotten', async () => {
  const done = [];
  const work = keepingRecent(2, async (picture, how) =>
    done.push(`${picture}${how}`),
  );
  for (const [picture, how] of ['a1', 'a2', 'a1', 'b1', 'a1', 'a2']) {
    await work(Buffer.from(picture), how);
  }
  expect(done).toEqual(['a1', 'a2', 'b1', 'a2']);
});

test('work that failed is tried again', async () => {
  const flaky = vi.fn(async () => 'read').mockRejectedValueOnce(new Error());
  const work = keepingRecent(2, flaky);
  await expect(work(Buffer.from('a'), 1)).rejects.toThrow();
  expect(await work(Buffer.from('a'), 1)).toBe('read');
});
