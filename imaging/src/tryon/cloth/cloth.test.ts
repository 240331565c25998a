import { expect, test } from 'vitest';

import { shapes } from '../../../test/tryOn';
import { createBitmap, packed } from '../../raster/bitmap';
import { rgb } from '../../raster/colour';

import { isCutCloth } from './cloth';
import { extended } from './extend';

test.each([
  { corners: 0, isCut: false },
  { corners: 5, isCut: false },
  { corners: 30, isCut: true },
])('with corners rounded by $corners, a cut-out: $isCut', async given => {
  const picture = shapes(
    `<rect x="-50" width="100" height="100" rx="${given.corners}"/>`,
  );
  expect(await isCutCloth({ type: 'boots', picture })).toBe(given.isCut);
});

test('cloth is carried on to every pixel, without the floor at its edge', () => {
  const [floor, dye] = [rgb(0, 200, 0), rgb(200, 0, 0)];
  const texture = createBitmap({ width: 41, height: 37 });
  for (let y = 8; y < 30; y++) {
    packed(texture).fill(floor, y * 41 + 9, y * 41 + 32);
    if (y > 9 && y < 28) packed(texture).fill(dye, y * 41 + 11, y * 41 + 30);
  }
  expect(new Set(packed(extended(texture)))).toEqual(new Set([dye]));
});
