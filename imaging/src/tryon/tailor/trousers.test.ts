import { describe, expect, test } from 'vitest';

import type { TryOnOptions } from '@almirah/core/schemas';

import { shapes, tryOn } from '../../../test/tryOn';
import { spaced } from '../../maths/numbers';
import type { PieceToDress } from '../../types';
import { LEVEL } from '../figure/measurements';

/** Wears a photo with this right half, and gives the centimetres across that leg at a level. */
async function legOf(
  piece: Omit<PieceToDress, 'picture'>,
  half: string,
  options: TryOnOptions = {},
) {
  const picture = shapes(
    `<g fill="#11d"><path d="${half}"/><path transform="scale(-1 1)" d="${half}"/></g>`,
  );
  const look = await tryOn([{ ...piece, picture }], options);
  return (y: number) =>
    spaced(0, 30, 151).filter(x => look.at(x, y) === 'blue').length / 5;
}

describe('trousers', { timeout: 60_000 }, () => {
  const joggers = { type: 'trousers', kindId: 'joggers' } as const;

  test.each([joggers, { type: 'jeans' } as const])(
    '$type that bulge at the knee in their photo do not balloon',
    async piece => {
      const across = await legOf(
        piece,
        'M0 2H20L23 30L38 64L26 88V98H14V88L5 64L0 30Z',
      );
      expect(across(LEVEL.knee)).toBeLessThan(0.95 * across(LEVEL.thigh));
      expect(across(LEVEL.calf)).toBeLessThan(1.45 * across(LEVEL.shin));
    },
  );

  test('joggers whose hems are open get no cuffs', async () => {
    const tapered = 'M0 2H20L24 30L23 98H6L0 30Z';
    const named = await legOf(joggers, tapered);
    const plain = await legOf({ type: 'trousers' }, tapered);
    expect(named(LEVEL.ankle - 4)).toBe(plain(LEVEL.ankle - 4));
  });

  test('a ski suit is loose to the ankle, however thin its legs lie', async () => {
    const half = 'M0 2H14L44 26L40 32L16 20V50L13 98H6L0 56Z';
    const build = { build: 'masculine' } as const;
    const ski = await legOf(
      { type: 'jumpsuit', kindId: 'ski-suit' },
      half,
      build,
    );
    const plain = await legOf({ type: 'jumpsuit' }, half, build);
    expect(ski(LEVEL.calf) - plain(LEVEL.calf)).toBeGreaterThan(3);
    expect(ski(LEVEL.ankle + 1)).toBeGreaterThan(4);
  });

  test('slim jeans narrow from the calf to the ankle', async () => {
    const across = await legOf(
      { type: 'jeans' },
      'M0 2H20L23 30L21 98H7L5 64L0 30Z',
    );
    expect(across(LEVEL.ankle - 4)).toBeLessThan(0.85 * across(LEVEL.calf));
  });

  test('flared shorts stand off the thigh, and close ones do not', async () => {
    const flared = await legOf({ type: 'shorts' }, 'M0 20H26L44 68L3 74L0 56Z');
    const close = await legOf(
      { type: 'shorts', fit: 'close' },
      'M0 20H26L44 68L3 74L0 56Z',
    );
    expect(flared(93) - close(93)).toBeGreaterThan(0.5);
  });
});
