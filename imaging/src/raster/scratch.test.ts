import { expect, test } from 'vitest';

import { Scratch } from './scratch';

test('scratch memory is used again, and holds nothing of the last picture', () => {
  const scratch = new Scratch(Uint8Array);
  const rounds = [1, 2, 3].map(round => {
    const lent = [scratch.take(3), scratch.take(2)];
    expect(lent.flatMap(one => [...one])).toEqual([0, 0, 0, 0, 0]);
    lent[0].fill(round);
    expect([...lent[1]]).toEqual([0, 0]);
    lent[1].fill(round);
    scratch.reclaim();
    return lent[0].buffer;
  });
  expect(rounds[2]).toBe(rounds[1]);
});
