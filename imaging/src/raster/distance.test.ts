import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distanceTo } from './distance';
import { createPlane } from './plane';

test('distances are those that measuring to every marked pixel gives', () => {
  const [width, height] = [13, 9];
  const spot = fc.tuple(fc.nat(width - 1), fc.nat(height - 1));
  const agrees = fc.property(fc.array(spot, { minLength: 1 }), marked => {
    const plane = createPlane({ width, height });
    for (const [x, y] of marked) plane.data[y * width + x] = 1;
    const measured = plane.data.map((_, at) =>
      Math.min(
        ...marked.map(([x, y]) =>
          Math.hypot((at % width) - x, Math.floor(at / width) - y),
        ),
      ),
    );
    expect(distanceTo(plane).data).toEqual(measured);
  });
  fc.assert(agrees, { seed: 1 });
});
