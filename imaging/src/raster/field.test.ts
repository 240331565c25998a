import { expect, test } from 'vitest';

import { createField, readRow } from './field';

test('a row reads the same wherever its run starts', () => {
  const field = createField({ left: 0, top: 0, width: 16, height: 4 }, 4);
  field.data.set(field.data.map((_, at) => 8 * (at % field.width)));
  const eighth = [0, 1, 5].map(from => {
    const line = new Float32Array(16);
    readRow(field, 2, from, 16, line);
    return line[8];
  });
  expect(eighth).toEqual([13, 13, 13]);
});
