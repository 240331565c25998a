import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import {
  FIGURE_BUILDS,
  FIGURE_SHAPES,
  FIGURE_SIZES,
  type Fit,
  GARMENT_TYPES,
  type GarmentType,
  HAIR_STYLES,
  type TryOnOptions,
  TYPES_BY_SLOT,
} from '@almirah/core/schemas';
import { drawGarment } from '@almirah/core/wardrobe/drawing';
import { figureOf } from '@almirah/core/wardrobe/fitting';

import { type Point, SIDES } from '../maths/points';
import { CLEAR } from '../raster/bitmap';
import type { PieceToDress } from '../types';

import { dress } from '.';
import { buildOf } from './figure/builds';
import { onAnkle } from './figure/extremities';
import { posed } from './figure/figure';
import { LEVEL } from './figure/measurements';
import { onStage, PICTURE } from './paint/stage';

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

async function worn(
  type: GarmentType,
  dye: Dye,
  labels: Partial<PieceToDress>,
) {
  return { ...(await cutout(type, dye)), ...labels };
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
    return red - blue > 45 ? 'skin' : 'pale';
  };
  return {
    nameAt,
    /** What shows at a place on the figure, in centimetres. */
    at: (x: number, y: number) => nameAt(...onStage(posed([x, y]))),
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

  test.each([
    ['heels', [4, 13.5]],
    ['sandals', [3.5, 9.6]],
  ] as const)(
    '%s do not take the colour of their insoles',
    async (type, toes) => {
      const picture = Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 100"><path d="M0 0h60v62H0Z" fill="#d11"/><path d="M0 62h60v38H0Z" fill="#1c1"/></svg>',
      );
      const look = await tryOn([{ type, picture }]);
      expect(look.at(...onAnkle(buildOf(figureOf({})), 1)(toes))).toBe('green');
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

  test('a second bottom is set beside the figure', async () => {
    const look = await tryOn([cutout('jeans', 'blue'), cutout('skirt', 'red')]);
    expect([look.at(8, 120), look.at(52, 168)]).toEqual(['blue', 'red']);
  });
});

describe(
  'labels are obeyed, whatever the outline shows',
  { timeout: 60_000 },
  () => {
    const { arm } = buildOf(figureOf({}));
    test.each([
      ['strapless', 0],
      ['sleeveless', 1],
      ['short', 2],
      ['three-quarter', 3],
      ['long', 4],
    ] as const)('%s', async (sleeves, covered) => {
      const look = await tryOn([worn('t-shirt', 'red', { sleeves })]);
      const down = [
        look.at(10, 31.5),
        ...[42, 64, 83].map(y => look.at(arm.centre(y) + 1, y)),
      ];
      expect(down).toEqual(
        down.map((_, at) => (at < covered ? 'red' : 'skin')),
      );
      expect(look.at(4, 52)).toBe('red');
    });

    test.each([
      ['thigh', 98, 116],
      ['knee', 116, 136],
      ['calf', 136, 157],
      ['ankle', 158, 174],
    ] as const)('a dress to the %s', async (length, above, below) => {
      const look = await tryOn([worn('dress', 'red', { length })]);
      expect([look.at(6, above), look.at(6, below + 2)]).toEqual([
        'red',
        'skin',
      ]);
    });
  },
);

describe('layers', { timeout: 60_000 }, () => {
  test("a shirt's collar and cuffs show under a jumper and a coat", async () => {
    const look = await tryOn([
      cutout('coat', 'green'),
      cutout('sweater', 'blue'),
      cutout('shirt', 'red'),
    ]);
    const wrist = Array.from({ length: 8 }, (_, x) => look.at(22 + x, 87));
    expect([look.at(3, 30.6), look.at(0, 55), look.at(12, 55)]).toEqual([
      'red',
      'blue',
      'green',
    ]);
    expect(wrist).toContain('red');
  });

  test('an open coat shows the blazer under it, and a closed one hides it', async () => {
    const across = async (open: boolean) => {
      const look = await tryOn([
        cutout('t-shirt', 'red'),
        cutout('blazer', 'blue'),
        worn('coat', 'green', { open }),
      ]);
      return [0, 7, 12].map(x => look.at(x, 64));
    };
    expect(await across(true)).toEqual(['red', 'blue', 'green']);
    expect(await across(false)).toEqual(['green', 'green', 'green']);
  });

  test('a suit brings its trousers, and shows a tie on the shirt', async () => {
    const look = await tryOn(
      [cutout('suit', 'blue'), cutout('shirt', 'green'), cutout('tie', 'red')],
      { build: 'masculine' },
    );
    expect([
      look.at(0, 42),
      look.at(3.2, 36),
      look.at(12, 70),
      look.at(9, 140),
    ]).toEqual(['red', 'green', 'blue', 'blue']);
  });

  test.each([
    [undefined, 'green'],
    [false, 'red'],
  ])('a belt never lies over a shirt (tuck: %s)', async (tuck, shown) => {
    const look = await tryOn(
      [
        cutout('shirt', 'red'),
        cutout('jeans', 'blue'),
        cutout('belt', 'green'),
      ],
      { tuck },
    );
    expect(look.at(6, 68.6)).toBe(shown);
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
    const { bytes } = await dress(pieces, { card: true });
    const { data, info } = await sharp(bytes)
      .raw()
      .toBuffer({ resolveWithObject: true });
    const pixel = (x: number, y: number) =>
      [...data.subarray((y * info.width + x) * 3).subarray(0, 3)].map(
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
