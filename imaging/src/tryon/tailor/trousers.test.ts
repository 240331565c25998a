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

  test('leggings that are short in their photo are cropped only if said to be', async () => {
    const half = 'M0 2H27L29 34L27 98H9L0 40Z';
    const cropped = await legOf({ type: 'leggings', length: 'calf' }, half);
    const cutOff = await legOf({ type: 'leggings' }, half);
    expect(cropped(LEVEL.knee)).toBeGreaterThan(5);
    expect(cropped(LEVEL.ankle - 8)).toBe(0);
    expect(cutOff(LEVEL.ankle - 8)).toBeGreaterThan(3);
  });

  test('a band on shorts with a deep crotch is not smeared down the leg', async () => {
    const picture = shapes(
      '<path d="M-44 10H44L48 92H3L0 76L-3 92H-48Z" fill="#11d"/><path d="M-47 78H-1V84H-47ZM1 78H47V84H1Z" fill="#d11"/>',
    );
    const look = await tryOn([{ type: 'shorts', length: 'knee', picture }]);
    const band = spaced(90, 125, 71).filter(y => look.at(9, y) === 'red');
    expect(band.length / 2).toBeGreaterThan(2);
    expect(band.length / 2).toBeLessThan(5);
  });

  test("a child's short, wide pair is worn at full length", async () => {
    const across = await legOf(
      { type: 'trousers' },
      'M0 2H30L36 40L38 98H10L0 46Z',
    );
    expect(across(LEVEL.ankle - 4)).toBeGreaterThan(5);
  });

  test('thighs touch below the fork, and part above the knee', async () => {
    const picture = shapes(
      '<path d="M-28 2H28L32 40L30 98H10L0 50L-10 98H-30L-32 40Z" fill="#11d"/><path d="M-6 20H6V38H-6Z" fill="#d11"/>',
    );
    const look = await tryOn([{ ...joggers, picture }]);
    const tag = spaced(70, 125, 56).filter(y => look.at(2, y) === 'red');
    expect(tag.length).toBeGreaterThan(8);
    expect(new Set(tag.map(y => look.at(0, y)))).toEqual(new Set(['red']));
    expect(look.at(0, LEVEL.knee)).not.toBe('blue');
  });

  test('legs that lie bent double keep their waistband and badge in place', async () => {
    const half = 'M0 20H14L18 40L24 54L40 32L49 39L28 76H16L0 46Z';
    const picture = shapes(
      `<g fill="#11d"><path d="${half}"/><path transform="scale(-1 1)" d="${half}"/></g>
      <path d="M-14 20H14V24H-14ZM5 32H13V38H5Z" fill="#d11"/>`,
    );
    const look = await tryOn([{ ...joggers, picture }]);
    const red = spaced(66, 160, 95).filter(y => look.at(9, y) === 'red');
    expect(red[0]).toBeLessThan(LEVEL.belly);
    expect(red.at(-1)).toBeGreaterThan(LEVEL.belly + 4);
    expect(red.at(-1)).toBeLessThan(LEVEL.thigh - 8);
    expect(look.at(9, LEVEL.shin)).toBe('blue');
  });

  test('cuffed joggers go inside boots', async () => {
    const half = 'M0 2H20L24 30L26 80L19 90V98H11V90L3 80L0 30Z';
    const picture = shapes(
      `<g fill="#11d"><path d="${half}"/><path transform="scale(-1 1)" d="${half}"/></g>`,
    );
    const look = await tryOn([
      { ...joggers, picture },
      { type: 'boots', kindId: 'snow-boots', colour: 'red' },
    ]);
    const row = spaced(0, 20, 41).map(x => look.at(x, LEVEL.ankle - 6));
    expect(row).toContain('red');
    expect(row).not.toContain('blue');
  });

  test('a waistband of another colour is worn whole', async () => {
    const picture = shapes(
      '<path d="M-20 2H20L23 30L21 98H7L0 30L-7 98H-21L-23 30Z" fill="#11d"/><path d="M-20 2H20V7H-20Z" fill="#d11"/>',
    );
    const look = await tryOn([{ ...joggers, picture }]);
    expect(look.at(2, 69.5)).toBe('red');
  });
});

test('a skirt keeps the points of its hem', { timeout: 60_000 }, async () => {
  const picture = shapes(
    '<path d="M-24 4H24L40 86L30 94L20 86L10 94L0 86L-10 94L-20 86L-30 94L-40 86Z" fill="#11d"/>',
  );
  const look = await tryOn([{ type: 'skirt', length: 'knee', picture }]);
  const hemAt = (x: number) =>
    spaced(100, 140, 81).findLast(y => look.at(x, y) === 'blue')!;
  expect(hemAt(6) - hemAt(0)).toBeGreaterThan(2.5);
});
