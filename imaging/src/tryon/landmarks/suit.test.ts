import { expect, test } from 'vitest';

import { Mask } from '../cloth/mask';

import { jacketOf } from './suit';

const AREA = { left: -50, top: 0, width: 100, height: 160 };

/** Each part is half its width, and the level at which it ends. */
const shape = (...parts) =>
  new Mask(AREA, new Uint8Array(AREA.width * AREA.height).fill(1)).where(
    (x, y) => parts.some(([half, end]) => Math.abs(x) <= half && y <= end),
  );

test.each([
  ['over its trousers', shape([30, 66], [16, 150]), 66],
  ['on a hanger', shape([30, 80]), 80],
  ['with its sleeves out', shape([48, 20], [18, 62]), 62],
])('a jacket %s ends at its own hem', (_, suit, hem) => {
  expect(Math.abs(jacketOf(suit).bottom - hem)).toBeLessThanOrEqual(1);
});
