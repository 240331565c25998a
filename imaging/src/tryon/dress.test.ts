import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  FIGURE_BUILDS,
  FIGURE_SHAPES,
  FIGURE_SIZES,
  GARMENT_TYPES,
  HAIR_STYLES,
} from '@almirah/core/schemas';
import { NO_NUDGE, nudged, nudgesFor } from '@almirah/core/wardrobe/fitting';

import { cutout, tryOn } from '../../test/tryOn';

import { dress } from '.';

describe('accessories', { timeout: 60_000 }, () => {
  test('worn on their own, they do not leave the figure naked', async () => {
    const look = await tryOn([cutout('hat', 'blue'), cutout('heels', 'red')]);
    expect([look.at(-4, 46), look.at(0, 64), look.at(0, 85)]).toEqual([
      'pale',
      'skin',
      'pale',
    ]);
  });

  test('each has its place', async () => {
    const look = await tryOn([
      cutout('dress', 'red'),
      cutout('hat', 'blue'),
      cutout('scarf', 'green'),
      cutout('bag', 'blue'),
      cutout('boots', 'green'),
    ]);
    expect([
      look.at(0, 2),
      look.at(-4, 50),
      look.at(25, 118),
      look.at(6, 170),
      look.at(-11, 170),
    ]).toEqual(['blue', 'green', 'blue', 'green', 'green']);
  });

  test.each(['boots', 'heels', 'hat', 'socks', 'bag'] as const)(
    'the nudges offered for %s are those that change the picture',
    async type => {
      const draw = async (nudge: object | null) =>
        Buffer.from(
          (await dress([{ type, picture: null, ...nudge }], {})).data,
        );
      const usual = await draw(NO_NUDGE);
      const working = [];
      for (const what of ['scale', 'lift'] as const) {
        if (!usual.equals(await draw(nudged(NO_NUDGE, what, 1))))
          working.push(what);
      }
      expect(nudgesFor(type)).toEqual(working);
    },
  );

  test('a second bottom is set beside the figure', async () => {
    const look = await tryOn([cutout('jeans', 'blue'), cutout('skirt', 'red')]);
    expect([look.at(8, 120), look.at(52, 168)]).toEqual(['blue', 'red']);
  });
});

describe('the figure', { timeout: 60_000 }, () => {
  test('clothes grow with it, and a headscarf covers the hair and the neck', async () => {
    const pieces = [cutout('dress', 'red')];
    const smallest = await tryOn(pieces, { size: 'xs' });
    const largest = await tryOn(pieces, {
      size: 'xxl',
      hair: 'headscarf',
      scarfColour: 'green',
    });
    expect([smallest.at(16, 66), largest.at(16, 66)]).toEqual([
      expect.not.stringMatching('red'),
      'red',
    ]);
    expect([1, 14, 26].map(y => largest.at(0, y))).toEqual([
      'green',
      'skin',
      'green',
    ]);
  });

  test('a card shows it beside the real pieces', async () => {
    const pieces = await Promise.all([
      cutout('dress', 'red'),
      cutout('bag', 'blue'),
    ]);
    const { data, ...info } = await dress(pieces, { card: true });
    const pixel = (x: number, y: number) =>
      [...data.subarray((y * info.width + x) * 4).subarray(0, 3)].map(
        level => level > 128,
      );
    expect(info).toMatchObject({ width: 1080, height: 1350 });
    expect(pixel(384, 500)).toEqual([true, false, false]);
    expect(pixel(884, 1110)).toEqual([false, false, true]);
  });
});

test('pieces with placements are laid flat, back to front', async () => {
  const lying = async (dye: Dye, x: number) => ({
    ...(await cutout('skirt', dye)),
    placement: { x, y: 0.5, size: 0.6, turn: 0 },
  });
  const look = await tryOn([lying('red', 0.35), lying('blue', 0.65)]);
  expect([20, 250, 450].map(x => look.nameAt(x, 550))).toEqual([
    'pale',
    'red',
    'blue',
  ]);
});

test(
  'any shapes, under any types and nudges, dress the figure without covering its face',
  { timeout: 120_000 },
  async () => {
    const types = fc.constantFrom(
      ...GARMENT_TYPES.filter(type => type !== 'hat' && type !== 'sunglasses'),
    );
    const piece = fc.record({
      type: types,
      shape: types,
      turn: fc.constantFrom(0, 45, 90, 180),
      scale: fc.constantFrom(0.6, 1, 1.5),
      lift: fc.constantFrom(-0.15, 0, 0.15),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(piece, { minLength: 2, maxLength: 6 }),
        fc.record({
          build: fc.constantFrom(...FIGURE_BUILDS),
          size: fc.constantFrom(...FIGURE_SIZES),
          shape: fc.constantFrom(...FIGURE_SHAPES),
          hair: fc.constantFrom(...HAIR_STYLES),
          tuck: fc.boolean(),
        }),
        async (pieces, options) => {
          const look = await tryOn(
            pieces.map(async ({ shape, turn, ...rest }) => ({
              ...(await cutout(shape, 'blue', turn)),
              ...rest,
            })),
            options,
          );
          expect([look.at(0, 14), look.nameAt(60, 600)]).toEqual([
            'skin',
            'pale',
          ]);
        },
      ),
      { seed: 5, numRuns: 8, endOnFailure: true },
    );
  },
);
