import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { figureOf } from '@almirah/core/wardrobe/fitting';

import { cutout, shapes, tryOn, worn } from '../../../test/tryOn';
import { spaced } from '../../maths/numbers';
import { CLEAR } from '../../raster/bitmap';
import { buildOf } from '../figure/builds';
import { LEVEL } from '../figure/measurements';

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

  test.each([
    [2, 1.2],
    [6.5, 3.5],
  ])(
    "a vest's straps of %d units in the photo are about %d cm wide",
    async (width, worn) => {
      const half = `M0 34H12V2H${12 + width}V30L30 42V98H0Z`;
      const picture = shapes(
        `<g fill="#d11"><path d="${half}"/><path transform="scale(-1 1)" d="${half}"/></g>`,
      );
      const look = await tryOn([{ type: 'tank', picture }]);
      const across = spaced(0, 16, 81).filter(x => look.at(x, 33.5) === 'red');
      expect(Math.abs(across.length / 5 - worn)).toBeLessThan(0.3 * worn + 0.2);
    },
  );

  test.each([
    ['solid', 'red'],
    ['striped', 'red'],
    ['graphic', 'blue'],
  ] as const)(
    'where a sleeve lies folded across it, a %s jumper is %s',
    async (pattern, shown) => {
      const picture = shapes(
        `<path d="M-34 8L-22 2H-8L4 8L34 54L26 58L4 26V62H-34V34L-44 28Z" fill="#d11"/>
       <path d="M-32 32H-14V56H-32Z" fill="#11d"/>`,
      );
      const look = await tryOn([
        { type: 'sweater', sleeves: 'long', pattern, picture },
      ]);
      expect(look.at(-7, 62)).toBe(shown);
    },
  );

  test('a sleeve folded across a shirt is patched, and its buttons stay', async () => {
    const picture = shapes(
      `<path d="M-8 6H8L22 10L32 34L22 52V84H-22V52L-32 34L-22 10Z" fill="#d11"/>
       <path d="M-18 44h10v14h-10Z" fill="#11d"/><path d="M-2 10h4v74h-4Z" fill="#1c1"/>`,
    );
    const look = await tryOn([{ type: 'shirt', sleeves: 'long', picture }]);
    const levels = spaced(48, 70, 12);
    const down = (x: number) => new Set(levels.map(y => look.at(x, y)));
    expect([-8, 0, 8].map(x => [...down(x)])).toEqual([
      ['red'],
      ['green'],
      ['red'],
    ]);
  });

  const JUMPER =
    'M-8 22H8L20 25L44 58L36 62L19 42V72H-19V42L-36 62L-44 58L-20 25Z';

  test('ties that hang below a hem are not squeezed into the front', async () => {
    const picture = shapes(
      `<path d="${JUMPER}" fill="#d11"/><path d="M-4 72H4V98H-4Z" fill="#11d"/>`,
    );
    const look = await tryOn([{ type: 'sweater', picture }]);
    expect(look.at(0, 69)).toBe('red');
  });

  test.each(['shirt', 'hoodie'] as const)(
    'the label inside the back of a %s is not worn',
    async type => {
      const picture = shapes(
        `<path d="${JUMPER}" fill="#811"/><path d="M-2.5 27h5v4.5h-5Z" fill="#3f3"/>`,
      );
      const look = await tryOn([{ type, picture }]);
      expect(spaced(28, 46, 37).map(y => look.at(0, y))).not.toContain('green');
    },
  );

  test('a hooded ski suit has its hood at the neck, and its chest below it', async () => {
    const picture = shapes(
      `<path d="M-5 16H5L12 19L44 20L44 28L12 30L13 98H4L0 62L-4 98H-13L-12 30L-44 28L-44 20L-12 19Z" fill="#d11"/>
       <circle cy="9" r="8.5" fill="#1c1"/>`,
    );
    const look = await tryOn([
      { type: 'jumpsuit', kindId: 'ski-suit', picture },
    ]);
    expect([look.at(8.5, 27), look.at(8, 42), look.at(8, 140)]).toEqual([
      'green',
      'red',
      'red',
    ]);
  });

  test.each([
    ['a pompom', '<circle cy="20" r="16" fill="#1c1"/>', 'green'],
    [
      'ears',
      '<circle cx="-20" cy="34" r="9" fill="#1c1"/><circle cx="20" cy="34" r="9" fill="#1c1"/>',
      'pale',
    ],
    ['nothing', '', 'pale'],
  ])('above a beanie with %s on top', async (_, top, shown) => {
    const picture = shapes(
      `<path d="M-40 98V70Q-40 32 0 32Q40 32 40 70V98Z" fill="#d11"/>${top}`,
    );
    const look = await tryOn([{ type: 'hat', kindId: 'beanie', picture }]);
    expect([look.at(0, -8), look.at(0, 3)]).toEqual([shown, 'red']);
  });

  test('a hood keeps the colour of its trim', async () => {
    const picture = shapes(
      `<path d="${JUMPER}" fill="#d11"/><circle cy="14" r="12" fill="#d11"/>
       <path d="M-10 14A10 10 0 0 1 10 14" fill="none" stroke="#1c1" stroke-width="6"/>`,
    );
    const look = await tryOn([{ type: 'hoodie', picture }]);
    expect([look.at(8.5, 27), look.at(8.5, 45)]).toEqual(['green', 'red']);
  });

  test('the largest figure has its shoulder seams over its arms, and a crew neck at its throat', async () => {
    const picture = shapes(
      `<path d="${JUMPER}" fill="#11d"/><path d="M-8 22H8L19 24.7V72H-19V24.7Z" fill="#d11"/>`,
    );
    const look = await tryOn([{ type: 'sweater', picture }], { size: 'xxl' });
    expect([
      look.at(0, 33.4),
      look.at(18, 35.6),
      look.at(23, 44),
      look.at(26, 42),
    ]).toEqual(['red', 'red', 'blue', 'pale']);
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
