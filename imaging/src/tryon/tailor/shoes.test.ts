import { describe, expect, test } from 'vitest';

import { type Colour, type Fit, TYPES_BY_SLOT } from '@almirah/core/schemas';
import { figureOf } from '@almirah/core/wardrobe/fitting';

import { cutout, shapes, tryOn, worn } from '../../../test/tryOn';
import { spaced } from '../../maths/numbers';
import { type Point, SIDES } from '../../maths/points';
import { packed } from '../../raster/bitmap';
import { brightnessOf } from '../../raster/colour';
import type { PieceToDress } from '../../types';
import { readCloth } from '../cloth/cloth';
import { chromaOf } from '../cloth/colours';
import { buildOf } from '../figure/builds';
import { onAnkle } from '../figure/extremities';

import { materialsOf } from './shoeMaterials';

/** Two shoes from above, toes down unless they are turned. */
function pair(fill: string, more = '', turn = 0) {
  const shoe = `<path d="M0 8Q11 8 11 24L14 66Q14 92 0 92Q-14 92 -14 66L-11 24Q-11 8 0 8Z" fill="${fill}"/>${more}`;
  return shapes(
    `<g transform="rotate(${turn} 0 50)"><g transform="translate(-14)">${shoe}</g><g transform="translate(14)">${shoe}</g></g>`,
  );
}

async function onFoot(piece: PieceToDress, ...places: Point[]) {
  const look = await tryOn([piece]);
  return places
    .map(onAnkle(buildOf(figureOf({})), 1))
    .map(at => look.at(...at));
}

describe('shoes', { timeout: 60_000 }, () => {
  test.each(TYPES_BY_SLOT.shoes)(
    '%s photographed in a heap are on both feet',
    async type => {
      const heap = { ...(await cutout('bag', 'green')), type };
      const look = await tryOn([heap], { size: 'xxl' });
      const build = buildOf(figureOf({ size: 'xxl' }));
      const toes: Point = type === 'heels' ? [4, 13.5] : [3.5, 9.6];
      expect(SIDES.map(side => look.at(...onAnkle(build, side)(toes)))).toEqual(
        ['green', 'green'],
      );
    },
  );

  test('narrow trousers go inside tall boots, and wide ones over them', async () => {
    const shin = async (fit: Fit) => {
      const look = await tryOn([
        worn('jeans', 'blue', { fit }),
        worn('boots', 'red', { kindId: 'knee-high-boots' }),
      ]);
      return look.at(6, 150);
    };
    expect([await shin('close'), await shin('wide')]).toEqual(['red', 'blue']);
  });

  test.each([0, 40, -90, 180])(
    'a toe cap stays on the toe of a pair turned by %i°',
    async turn => {
      const picture = pair(
        '#11d',
        '<path d="M13 74Q11 92 0 92Q-11 92 -13 74Z" fill="#3f3"/><ellipse cy="24" rx="8" ry="13" fill="#300"/>',
        turn,
      );
      expect(
        await onFoot(
          { type: 'sneakers', picture },
          [6, 12.6],
          [-0.6, 8],
          [1.4, 2.6],
        ),
      ).toEqual(['green', 'blue', 'blue']);
    },
  );

  test.each([
    [
      'a strap',
      '<path d="M-13 78L12 68" stroke="#d11" stroke-width="6"/>',
      false,
    ],
    [
      'spots',
      spaced(50, 86, 7)
        .map(
          y =>
            `<path d="M-12 ${y}H12" stroke="#d11" stroke-width="2.4" stroke-dasharray="2.4 3"/>`,
        )
        .join(''),
      true,
    ],
  ])('the toes of white sneakers with %s', async (_, marks, isKept) => {
    const cloth = await readCloth({
      type: 'sneakers',
      picture: pair('#eee', marks),
    });
    const { hide } = materialsOf(cloth, 'low', 'lace-up', 'white');
    expect(packed(hide).some(colour => brightnessOf(colour) < 560)).toBe(
      isKept,
    );
  });

  test.each([
    [
      'lace-up',
      '<path d="M-6 46H6M-6 53H6M-6 60H6M-6 67H6" stroke="#3f3" stroke-width="3.5"/>',
    ],
    [
      'slip-on',
      '<rect x="-8" y="12" width="16" height="48" rx="6" fill="#3f3"/>',
    ],
  ])('sneakers are drawn as the %s of their photo', async (shape, more) => {
    const piece = { type: 'sneakers', picture: pair('#11d', more) } as const;
    expect(
      materialsOf(await readCloth(piece), 'low', 'lace-up', null).shape,
    ).toBe(shape);
    expect(await onFoot(piece, [3.25, 7.3])).toEqual([
      shape === 'lace-up' ? 'green' : 'blue',
    ]);
  });

  test.each([
    ['flat', 'V98H-14Z', 'pale'],
    ['heeled', 'V98H6L-8 84V98H-14Z', 'green'],
  ])(
    'knee-high boots that are %s in their photo stay so',
    async (_, sole, atToe) => {
      const picture = shapes(
        `<path d="M-14 2H8V72L28 90${sole}" fill="#1c1"/>`,
      );
      expect(
        await onFoot({ type: 'boots', kindId: 'knee-high-boots', picture }, [
          6,
          14.6 + 1.6,
        ]),
      ).toEqual([atToe]);
    },
  );

  test.each([
    ['heels', 'heels', [4, 14], [-2, 5]],
    ['shoes', 'ballet-flats', [5, 13], [-1, 10]],
  ] as const)(
    '%s do not take the colour of their linings',
    async (type, kindId, toe, side) => {
      const picture = pair(
        '#1c1',
        '<rect x="-10.5" y="12" width="21" height="60" rx="9" fill="#d11"/>',
      );
      expect(await onFoot({ type, kindId, picture }, toe, side)).toEqual([
        'green',
        'green',
      ]);
    },
  );

  test.each([
    ['thong', 'M-12 50L0 72L12 50'],
    ['band', 'M-12 52H12M-13 57H13M-13 62H13M-13 67H13'],
    ['straps', 'M-11 28H11M-12 52H12M-13 64H13M-13 68H13'],
  ])(
    'plain sandals are drawn with the %s of their photo',
    async (shape, straps) => {
      const picture = pair(
        '#d11',
        `<path d="${straps}" fill="none" stroke="#1c1" stroke-width="5"/>`,
      );
      const cloth = await readCloth({ type: 'sandals', picture });
      expect(materialsOf(cloth, 'low', 'straps', null).shape).toBe(shape);
      expect(await onFoot({ type: 'sandals', picture }, [3.3, 9.9])).toEqual([
        'green',
      ]);
    },
  );

  test.each<[Colour, string, number]>([
    ['white', '#888888', 231],
    ['grey', '#888888', 163],
    ['beige', '#888888', 136],
    ['black', '#404040', 40],
    ['black', '#181818', 24],
    ['white', '#202020', 54],
  ])(
    'sneakers named %s and photographed as %s are drawn at level %i',
    async (colour, fill, level) => {
      const cloth = await readCloth({
        type: 'sneakers',
        colour,
        picture: pair(fill),
      });
      const { upper } = materialsOf(cloth, 'low', 'lace-up', colour).colours;
      expect(brightnessOf(upper) / 3).toBeCloseTo(level, -1);
    },
  );

  test.each<Colour>(['white', 'grey'])(
    'sneakers named %s lose the cast of a lamp',
    async colour => {
      const cloth = await readCloth({
        type: 'sneakers',
        colour,
        picture: pair('#a09684'),
      });
      const { upper } = materialsOf(cloth, 'low', 'lace-up', colour).colours;
      expect(chromaOf(upper)).toBeLessThan(0.01);
    },
  );
});
