import { expect, test } from 'vitest';

import { shapes, tryOn } from '../../../test/tryOn';
import { spaced } from '../../maths/numbers';
import { brightnessOf } from '../../raster/colour';

import { pressed, readCloth } from './cloth';
import { dabberOf } from './colours';
import { ironed } from './mend';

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

test('ironing fades a crease, and leaves a trim and the chest', async () => {
  const picture = shapes(
    `<path d="M-45 5H45V95H-45Z" fill="#aaa"/><path d="M-45 30H45" stroke="#777" stroke-width="6"/>
     <path d="M-45 70H45" stroke="#008" stroke-width="6"/>`,
  );
  const cloth = pressed(
    await readCloth({ type: 't-shirt', pattern: 'graphic', picture }),
  );
  const { mask } = cloth;
  const side = mask.pointsWhere(x => x > 40, 10);
  const [before, after] = [
    dabberOf(cloth, 0),
    dabberOf(ironed(cloth, [side], [[0, 0]]), 0),
  ];
  const gain = (x: number, down: number): number =>
    brightnessOf(after([x, mask.level(down)])) -
    brightnessOf(before([x, mask.level(down)]));
  expect(gain(60, 25 / 90)).toBeGreaterThan(50);
  expect([gain(0, 25 / 90), gain(60, 65 / 90)]).toEqual([0, 0]);
});
