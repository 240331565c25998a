// Ids decide ties, shards and orders, so a test sees the same ones on every run.

import { createHash, type UUID } from 'node:crypto';

import { v4 } from 'uuid';
import { beforeEach, expect } from 'vitest';

function drawIdsFor(name: string): void {
  let drawn = 0;
  crypto.randomUUID = () => {
    const random = createHash('md5').update(`${name} ${drawn++}`).digest();
    return v4({ random }) as UUID;
  };
}

drawIdsFor(expect.getState().testPath?.split('/').at(-1) ?? '');
beforeEach(({ task }) => drawIdsFor(task.fullName));
