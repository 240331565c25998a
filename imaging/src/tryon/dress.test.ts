import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import {
  FIGURE_BUILDS,
  GARMENT_TYPES,
  type GarmentType,
  type TryOnOptions,
} from '@almirah/core/schemas';
import { drawGarment } from '@almirah/core/wardrobe/drawing';

import { CLEAR } from '../raster/bitmap';
import type { PieceToDress } from '../types';

import { dress } from '.';
import { LEVEL } from './figure/builds';
import { posed } from './figure/figure';
import { PICTURE } from './paint/stage';

const DYES = { red: [220, 20, 20], green: [20, 200, 20], blue: [20, 20, 220] };
type Dye = keyof typeof DYES;

/** A cut-out in the shape of a type's drawing, dyed one colour that is easy to find again. */
async function cutout(
  type: GarmentType,
  dye: Dye,
  turn = 0,
): Promise<PieceToDress> {
  const drawing = await sharp(Buffer.from(drawGarment({ type })))
    .resize(300)
    .linear([0, 0, 0], DYES[dye])
    .png()
    .toBuffer();
  return {
    type,
    picture: await sharp(drawing)
      .rotate(turn, { background: CLEAR })
      .toBuffer(),
  };
}

async function tryOn(
  pieces: (Promise<PieceToDress> | PieceToDress)[],
  options: TryOnOptions = {},
) {
  const { bytes } = await dress(await Promise.all(pieces), options);
  const pixels = await sharp(bytes).raw().toBuffer();
  const nameAt = (x: number, y: number) => {
    const at = (Math.round(y) * PICTURE.width + Math.round(x)) * 3;
    const [red = 0, green = 0, blue = 0] = pixels.subarray(at, at + 3);
    if (red > 2.5 * green && red > blue) return 'red';
    if (green > 1.5 * red) return 'green';
    if (blue > 1.5 * red) return 'blue';
    return red - blue > 35 ? 'skin' : 'pale';
  };
  return {
    nameAt,
    /** What shows at a place on the figure, in centimetres. */
    at: (x: number, y: number) => nameAt(...posed([x, y])),
  };
}

describe('clothes', { timeout: 60_000 }, () => {
  test('a crooked top is straightened, with its sleeves down and the neck in front', async () => {
    const look = await tryOn([
      cutout('t-shirt', 'red', 14),
      cutout('shorts', 'blue', -9),
    ]);
    for (const side of [-1, 1]) {
      expect(look.at(side * 12, 33)).toBe('red');
      expect(look.at(side * 18, 44)).toBe('red');
      expect(look.at(side * 27, 44)).toBe('pale');
      expect(look.at(side * 22, 76)).toBe('skin');
      expect(look.at(side * 9, 98)).toBe('blue');
      expect(look.at(side * 8, 140)).toBe('skin');
    }
    expect(look.at(0, LEVEL.neck + 2)).toBe('skin');
  });

  test.each([true, false])(
    'no midriff shows above a low waistband (tucked: %s)',
    async tuck => {
      const look = await tryOn(
        [
          cutout('tank', 'red'),
          { ...(await cutout('skirt', 'blue')), lift: -0.15 },
        ],
        { tuck },
      );
      for (let y = LEVEL.armpit; y < 100; y++)
        expect(look.at(4, y)).not.toBe('skin');
      expect(look.at(4, LEVEL.hip)).toBe(tuck ? 'blue' : 'red');
    },
  );

  test('a layer is worn open over the top, in whatever order they are sent', async () => {
    const look = await tryOn(
      [
        cutout('coat', 'green'),
        cutout('jeans', 'blue'),
        cutout('shirt', 'red'),
      ],
      { build: 'masculine' },
    );
    expect([-22, -11, 0, 11, 22].map(x => look.at(x, 58))).toEqual([
      'green',
      'green',
      'red',
      'green',
      'green',
    ]);
    expect(look.at(9, 155)).toBe('blue');
  });

  test("the garment's own print is kept, the right way round, and a hole is mended", async () => {
    const { picture } = await cutout('t-shirt', 'red');
    const marks = (shapes: string) =>
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="250">${shapes}</svg>`,
      );
    const printed = await sharp(picture!)
      .composite([
        {
          input: marks(
            '<path d="M110 110h40v50h-40Z" fill="#0c0"/><path d="M150 110h40v50h-40Z" fill="#00d"/>',
          ),
          left: 0,
          top: 0,
        },
        {
          input: marks('<circle cx="150" cy="225" r="20"/>'),
          left: 0,
          top: 0,
          blend: 'dest-out',
        },
      ])
      .toBuffer();
    const look = await tryOn([
      { type: 't-shirt', picture: printed },
      { type: 'hat', picture: null },
    ]);
    expect([look.at(-4, 52), look.at(4, 52), look.at(0, 70)]).toEqual([
      'green',
      'blue',
      'red',
    ]);
  });

  test('a piece with no picture, or an empty one, is drawn in its colour', async () => {
    const empty = await sharp({
      create: { width: 40, height: 40, channels: 4, background: CLEAR },
    })
      .png()
      .toBuffer();
    const look = await tryOn([
      { type: 'sweater', colour: 'green', picture: empty },
      { type: 'skirt', colour: 'red', picture: null },
    ]);
    expect([look.at(4, 55), look.at(4, 105)]).toEqual(['green', 'red']);
  });
});

describe('shoes and accessories', { timeout: 60_000 }, () => {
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

  test('a heap of shoes, and a second bottom, are set beside the figure', async () => {
    const heap = {
      ...(await cutout('bag', 'green')),
      type: 'sneakers' as const,
    };
    const look = await tryOn([
      cutout('jeans', 'blue'),
      cutout('skirt', 'red'),
      heap,
    ]);
    expect([
      look.at(8, 120),
      look.at(6, 175),
      look.at(34, 174),
      look.at(48, 135),
    ]).toEqual(['blue', 'skin', 'green', 'red']);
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
        fc.constantFrom(...FIGURE_BUILDS),
        fc.boolean(),
        async (pieces, build, tuck) => {
          const look = await tryOn(
            pieces.map(async ({ shape, turn, ...rest }) => ({
              ...(await cutout(shape, 'blue', turn)),
              ...rest,
            })),
            { build, tuck },
          );
          expect([look.at(0, 16), look.nameAt(60, 600)]).toEqual([
            'skin',
            'pale',
          ]);
        },
      ),
      { seed: 5, numRuns: 5, endOnFailure: true },
    );
  },
);
