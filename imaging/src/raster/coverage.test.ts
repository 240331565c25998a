import { expect, test } from 'vitest';

import type { Outline } from '../maths/points';

import { fillOutlines } from './coverage';
import { createField } from './field';

const band = (from: number, to: number): Outline => [
  [from, 1],
  [to, 1],
  [to, 2],
  [from, 2],
];

test('an outline covers its cells, in part at its edge and not in its hole', () => {
  const field = createField({ left: 0, top: 0, width: 70, height: 3 }, 1);
  expect(fillOutlines(field, [band(2.5, 66)], [band(31, 33)])).toEqual([
    { y: 1, from: 2, to: 31 },
    { y: 1, from: 33, to: 66 },
  ]);
  const covers = [1, 2, 30, 31, 65, 66].map(x => field.data[field.width + x]);
  expect(covers).toEqual([0, 0.5, 1, 0, 1, 0]);
});
