import { describe, expect, test } from 'vitest';

import { figureOf } from '@almirah/core/wardrobe/fitting';

import { shapes, tryOn } from '../../../test/tryOn';
import type { Point } from '../../maths/points';
import { brightnessOf, hex } from '../../raster/colour';
import type { PieceToDress } from '../../types';
import { buildOf } from '../figure/builds';
import { onAnkle } from '../figure/extremities';
import { SHOE_CUTS } from '../kinds/shoes';
import { readPiece } from '../readPiece';
import { tailorShoes } from '../tailor/shoes';

import { findShoe } from './shoe';
import { findSole } from './shoeSoles';

const build = buildOf(figureOf({}));

/** A blue trainer from the side, some 26 cm to its 90 units. */
function trainer(sole: string, height: number): PieceToDress {
  const picture = shapes(
    `<path d="M-45 36H-20L-8 32L20 48Q45 52 45 62V68H-45Z" fill="#11d"/><path d="M-45 ${68 - height}H45V68H-45Z" fill="${sole}"/>`,
  );
  return { type: 'sneakers', picture };
}

async function soleOf(piece: PieceToDress) {
  const { cloth } = await readPiece(piece);
  const shoe = findShoe(cloth, SHOE_CUTS.usual.lasts);
  return findSole(cloth, shoe, hex('#1111dd'));
}

async function onFoot(piece: PieceToDress, places: Point[]) {
  const look = await tryOn([piece]);
  return places.map(onAnkle(build, 1)).map(at => look.at(...at));
}

describe('soles and heels', { timeout: 60_000 }, () => {
  test('a thick sole is worn thicker than a thin one', async () => {
    const underToe = (height: number) =>
      onFoot(trainer('#1c1', height), [
        [5.9, 15.4],
        [5.9, 16.9],
      ]);
    expect([await underToe(5), await underToe(10)]).toEqual([
      ['green', 'pale'],
      ['green', 'green'],
    ]);
  });

  test('a sole of the colour of the upper has no measured thickness', async () => {
    expect((await soleOf(trainer('#11d', 10))).thickness).toBe(0);
  });

  test.each([
    ['white in shade', '#aaa', 222],
    ['dark grey', '#555', 85],
  ])('a sole that is %s is drawn so', async (_, fill, level) => {
    const { sole } = await soleOf(trainer(fill, 8));
    expect(brightnessOf(sole) / 3).toBeCloseTo(level, -1);
  });

  test.each([
    ['stiletto', 4, ['red', 'pale']],
    ['block', 18, ['green', 'green']],
  ])('boots keep a %s heel', async (_, width, expected) => {
    const picture = shapes(
      `<path d="M-34 66h${width}V98H-34Z" fill="#d11"/><path d="M-34 4H0L4 52L46 90V98H10L-12 72H-34Z" fill="#1c1"/>`,
    );
    expect(
      await onFoot({ type: 'boots', kindId: 'heeled-boots', picture }, [
        [-2.7, 11],
        [-1.7, 11.2],
      ]),
    ).toEqual(expected);
  });

  test.each([
    ['dress-shoes', 'green'],
    ['loafers', 'pale'],
  ] as const)('%s have %s under the heel', async (kindId, expected) => {
    const piece = { ...trainer('#1c1', 4), type: 'shoes', kindId } as const;
    expect(await onFoot(piece, [[-3.2, 11.3]])).toEqual([expected]);
  });

  test.each([
    ['velcro-sneakers', 2],
    ['sneakers', 4],
  ] as const)('%s with no photo have %i fastenings', async (kindId, count) => {
    const piece = await readPiece({ type: 'sneakers', kindId, picture: null });
    const [upper] = tailorShoes(piece, build).uppers[0]!;
    expect(upper!.marks!.at(-1)!.outlines).toHaveLength(count);
  });
});
