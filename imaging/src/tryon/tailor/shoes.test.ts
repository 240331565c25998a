import { describe, expect, test } from 'vitest';

import { type Colour, type Fit, TYPES_BY_SLOT } from '@almirah/core/schemas';
import { figureOf } from '@almirah/core/wardrobe/fitting';

import { cutout, shapes, tryOn, worn } from '../../../test/tryOn';
import { radians, spaced } from '../../maths/numbers';
import {
  between,
  moved,
  type Point,
  reachAlong,
  SIDES,
  turned,
} from '../../maths/points';
import { brightnessOf, hex } from '../../raster/colour';
import type { PieceToDress } from '../../types';
import { readCloth } from '../cloth/cloth';
import { chromaOf, unlikeness } from '../cloth/colours';
import { buildOf } from '../figure/builds';
import { onAnkle } from '../figure/extremities';
import { SHOE_CUTS } from '../kinds/shoes';
import { findShoe } from '../landmarks/shoe';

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
    ['laces', 'M-6 46H6M-6 55H6M-6 64H6', 3],
    ['Velcro', 'M-12 46H12M-13 60H13', 2],
    ['no fastening', '', 0],
  ])('sneakers with %s are worn so', async (_, lines, count) => {
    const picture = pair(
      '#41d',
      `<ellipse cy="24" rx="8" ry="13" fill="#002"/><path d="${lines}" stroke="#3f3" stroke-width="4.5"/>`,
    );
    const instep = spaced(0, 1, 60).map(by =>
      between([1.6, 2.4], [6, 11.4], by),
    );
    const seen = await onFoot({ type: 'sneakers', picture }, ...instep);
    expect(
      seen.filter((dye, at) => dye === 'green' && seen[at - 1] !== dye),
    ).toHaveLength(count);
  });

  test.each([0, 25, 90, 180])(
    'a pair that touches is parted along its length when turned by %i°',
    async turn => {
      const picture = pair(
        '#11d',
        '<ellipse cy="24" rx="8" ry="13" fill="#002"/>',
        turn,
      );
      const shoe = findShoe(
        await readCloth({ type: 'sneakers', picture }),
        SHOE_CUTS.usual.lasts,
        'blue',
      );
      const [x, y] = moved(shoe.at(0, 0), shoe.at(1, 0), -1);
      expect(
        reachAlong([0, 0], turned([0, 1], radians(turn)), [x, y]) /
          Math.hypot(x, y),
      ).toBeGreaterThan(0.97);
    },
  );

  test.each(SIDES)(
    'the flank that is in shade on side %i is not worn',
    async side => {
      const picture = pair(
        '#1c1',
        `<ellipse cy="24" rx="8" ry="13" fill="#020"/><path d="M${8 * side} 40V76" stroke="#400" stroke-width="9"/>`,
      );
      expect(await onFoot({ type: 'sneakers', picture }, [0, 10])).toEqual([
        'green',
      ]);
    },
  );

  test('sandals whose heel strap hides the footbed keep their own colour', async () => {
    const picture = pair(
      '#d11',
      '<path d="M-11 24H11" stroke="#1c1" stroke-width="26"/><path d="M-13 64H13" stroke="#1c1" stroke-width="22"/>',
    );
    expect(
      await onFoot(
        { type: 'sandals', colour: 'green', picture },
        [4.6, 9.6],
        [0.4, 2.2],
      ),
    ).toEqual(['green', 'green']);
  });

  test('snow boots of ankle length still cover the ankle', async () => {
    const boots = {
      type: 'boots',
      kindId: 'snow-boots',
      length: 'ankle',
      picture: pair('#1c1'),
    } as const;
    expect(await onFoot(boots, [0, -3.5], [0, -7])).toEqual(['green', 'skin']);
  });

  test('a Mary Jane has its strap, and a ballet flat none', async () => {
    const onInstep = (kindId: 'mary-janes' | 'ballet-flats') =>
      onFoot({ type: 'shoes', kindId, picture: pair('#1c1') }, [2, 5]);
    expect([
      await onInstep('mary-janes'),
      await onInstep('ballet-flats'),
    ]).toEqual([['green'], ['skin']]);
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
    ['a band', 'M-13 62H13M-13 66H13M-13 70H13', 1, 'skin'],
    ['two straps', 'M-12 54H12M-13 70H13', 2, 'skin'],
    ['a heel strap', 'M-11 24H11M-11 28H11M-12 54H12M-13 70H13', 2, 'green'],
  ])(
    'sandals with %s show the foot between them',
    async (_, straps, count, atAnkle) => {
      const picture = pair(
        '#d11',
        `<path d="${straps}" stroke="#1c1" stroke-width="6"/>`,
      );
      const instep = spaced(0, 1, 40).map(by =>
        between([2.2, 4.4], [5.6, 11.4], by),
      );
      const [ankle, ...seen] = await onFoot(
        { type: 'sandals', picture },
        [0.4, 2.2],
        ...instep,
      );
      expect(
        seen.filter((dye, at) => dye === 'green' && seen[at - 1] !== dye),
      ).toHaveLength(count);
      expect(seen).not.toContain('red');
      expect(ankle).toBe(atAnkle);
    },
  );

  test('flip-flops named for their footbed keep the colour of their straps', async () => {
    const picture = pair(
      '#d11',
      '<path d="M-12 50L0 72L12 50" fill="none" stroke="#1c1" stroke-width="5"/>',
    );
    const { colours } = materialsOf(
      await readCloth({ type: 'sandals', picture }),
      SHOE_CUTS.rows.sandals!.lasts!,
      'thong',
      0,
      'red',
    );
    expect(unlikeness(colours.upper, hex('#11cc11'))).toBeLessThan(1);
    expect(unlikeness(colours.footbed, hex('#dd1111'))).toBeLessThan(1);
  });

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
      const { upper } = materialsOf(
        cloth,
        SHOE_CUTS.usual.lasts,
        'lace-up',
        0,
        colour,
      ).colours;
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
      const { upper } = materialsOf(
        cloth,
        SHOE_CUTS.usual.lasts,
        'lace-up',
        0,
        colour,
      ).colours;
      expect(chromaOf(upper)).toBeLessThan(0.01);
    },
  );
});
