import { expect, test } from 'vitest';

import { shapes, tryOn } from '../../../test/tryOn';
import { spaced } from '../../maths/numbers';

test.each([
  ['the floor through its lace', 'stroke-dasharray="5"', false],
  ['a trim', '', true],
])('the hem of a white skirt that shows %s', async (_, dashes, isKept) => {
  const picture = shapes(
    `<path d="M-18 2H18L34 98H-34Z" fill="#eee"/><path d="M-31 88H31" stroke="#11d" stroke-width="10" ${dashes}/>`,
  );
  const look = await tryOn([{ type: 'skirt', length: 'knee', picture }]);
  const shown = spaced(100, 135, 36).flatMap(y =>
    spaced(-12, 12, 13).map(x => look.at(x, y)),
  );
  expect(shown.includes('blue')).toBe(isKept);
});
