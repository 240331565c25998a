import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { figureOf } from '@almirah/core/wardrobe/fitting';

import { cutout, shapes, tryOn } from '../../../test/tryOn';
import { spaced } from '../../maths/numbers';
import { CLEAR } from '../../raster/bitmap';
import { buildOf } from '../figure/builds';
import { LEVEL } from '../figure/measurements';

type Look = Awaited<ReturnType<typeof tryOn>>;

const SLEEVES = {
  short: 'L37 16L31 28L20 25',
  elbow: 'L38 23L33 31L20 25',
  long: 'L48 50L41 54L20 27',
  bell: 'L54 40L38 54L20 27',
  puffed: 'L42 12L54 42L50 54L44 56L26 40L20 27',
  bent: 'L43 22V56H33V28L20 25',
  hidden: 'L21 10V26',
};

/** A red top, 40 units across the chest, from the right half of its outline. */
function top(sleeve: keyof typeof SLEEVES, hem: string, marks = ''): Buffer {
  const half = `M-1 7L8 3L19 6${SLEEVES[sleeve]}${hem}Z`;
  return shapes(
    `<g fill="#d11"><path d="${half}"/><path transform="scale(-1 1)" d="${half}"/></g>${marks}`,
  );
}

const LEVELS = spaced(36, 125, 179);
const levelsOf = (look: Look, x: number, dye: string): number[] =>
  LEVELS.filter(y => look.at(x, y) === dye);
const hemAt = (look: Look, x: number): number =>
  levelsOf(look, x, 'red').at(-1)!;

describe('length', { timeout: 60_000 }, () => {
  test.each([
    ['xs', false],
    ['xxl', true],
  ] as const)(
    'a cropped top leaves the waist bare at %s (tucked: %s)',
    async (size, tuck) => {
      const look = await tryOn(
        [
          { type: 't-shirt', picture: top('short', 'V35H-1') },
          cutout('jeans', 'blue'),
        ],
        { size, tuck },
      );
      expect([56, 64, 72].map(y => look.at(6, y))).toEqual([
        'red',
        'skin',
        'blue',
      ]);
    },
  );

  test('a stated waist length crops a long top', async () => {
    const picture = top('short', 'V62H-1');
    const look = await tryOn([
      { type: 't-shirt', length: 'waist', picture },
      cutout('jeans', 'blue'),
    ]);
    expect(hemAt(look, 6)).toBeLessThan(LEVEL.waist);
  });

  test('a long puffer reaches the thigh', async () => {
    const picture = top('long', 'V84H-1');
    const look = await tryOn([
      { type: 'jacket', kindId: 'puffer-jacket', picture },
    ]);
    expect(hemAt(look, 9)).toBeGreaterThan(LEVEL.thigh - 6);
  });
});

test.each([
  ['a dress', 'dress', 90, [108, 120]],
  ['a dress-length jumper', 'sweater', 94, [100, 114]],
] as const)(
  '%s with no stated length ends above the knee',
  async (_, type, hem, [highest, lowest]) => {
    const picture = top('long', `L27 ${hem}H-1`);
    const level = hemAt(await tryOn([{ type, sleeves: 'long', picture }]), 9);
    expect(level).toBeGreaterThan(highest);
    expect(level).toBeLessThan(lowest);
  },
  60_000,
);

describe('hems', { timeout: 60_000 }, () => {
  test.each([
    ['a straight hem', 'V60H-1', 0, 2],
    ['a shirt tail', 'V52Q16 63 -1 64', 3.5, 9],
  ])('%s keeps its shape', async (_, hem, least, most) => {
    const look = await tryOn([{ type: 'polo', picture: top('short', hem) }]);
    const dip = hemAt(look, 0) - hemAt(look, 13);
    expect(dip).toBeGreaterThanOrEqual(least);
    expect(dip).toBeLessThanOrEqual(most);
  });

  test('a notched hem stays notched', async () => {
    const picture = top('short', `V60${'h-3v-2h-1.2v2'.repeat(5)}`);
    const look = await tryOn([{ type: 't-shirt', picture }]);
    const hem = spaced(-9, 9, 61).map(x => hemAt(look, x));
    const turns = hem.filter((y, at) => y < hem[at - 1]!).length;
    expect(turns).toBeGreaterThanOrEqual(4);
  });
});

test.each([
  ['a fitted', 'L15 44L24 70', false],
  ['a swing', 'L27 70', true],
])(
  '%s dress has its own waist on the largest figure',
  async (_, seam, isLoose) => {
    const picture = shapes(
      `<g fill="#d11">${[1, -1].map(side => `<path transform="scale(${side} 1)" d="M-1 10L9 2H15L18 24${seam}L32 98H-1Z"/>`).join('')}</g>`,
    );
    const look = await tryOn(
      [{ type: 'dress', sleeves: 'sleeveless', length: 'knee', picture }],
      { size: 'xxl' },
    );
    expect(look.at(17.8, LEVEL.waist) === 'red').toBe(isLoose);
  },
  60_000,
);

test('a skirt that flares below the hips does so on the largest figure', async () => {
  const picture = shapes(
    '<path d="M-9 2H-15L-17 24V50L-22 98H22L17 50V24L15 2H9L0 10Z" fill="#d11"/>',
  );
  const look = await tryOn(
    [{ type: 'dress', sleeves: 'sleeveless', length: 'knee', picture }],
    { size: 'xxl' },
  );
  expect(look.at(28, 118)).toBe('red');
}, 60_000);

describe('sleeves', { timeout: 60_000 }, () => {
  const { arm } = buildOf(figureOf({}));
  test.each([
    ['short', 't-shirt', 'short', 50, 60],
    ['hidden', 't-shirt', 'short', 44, 54],
    ['elbow', 'sweater', null, 64, 76],
  ] as const)(
    '%s ones end where they do in the photo',
    async (sleeve, type, sleeves, above, below) => {
      const look = await tryOn([
        { type, sleeves, picture: top(sleeve, 'V60H-1') },
      ]);
      expect([above, below].map(y => look.at(arm.centre(y) + 2, y))).toEqual([
        'red',
        'skin',
      ]);
    },
  );

  test('no skin shows above the cuff of a very short one', async () => {
    const figure = { build: 'masculine', size: 'xxl' } as const;
    const picture = top('hidden', 'V60H-1');
    const look = await tryOn(
      [{ type: 't-shirt', sleeves: 'short', picture }],
      figure,
    );
    const shown = spaced(42, 46, 17).flatMap(y =>
      spaced(13, 18, 26).map(x => look.at(x, y)),
    );
    expect(new Set(shown)).toEqual(new Set(['red']));
  });

  test('a wide-necked top that shows none has caps', async () => {
    const picture = shapes(
      '<path d="M-12 3L-23 7L-20 26V60H20V26L23 7L12 3Q0 20 -12 3Z" fill="#d11"/>',
    );
    const look = await tryOn([{ type: 't-shirt', sleeves: 'short', picture }]);
    expect([38, 44].map(y => look.at(arm.centre(y) + 2, y))).toEqual([
      'red',
      'skin',
    ]);
  });

  test.each([
    ['bell', true],
    ['puffed', false],
    ['long', false],
  ] as const)(
    'a %s one ends as wide as in the photo',
    async (sleeve, isWide) => {
      const picture = top(sleeve, 'V60H-1');
      const look = await tryOn([{ type: 'jacket', sleeves: 'long', picture }]);
      const beside = arm.centre(84) + arm.radius(84) + 2.5;
      expect(look.at(beside, 84) === 'red').toBe(isWide);
    },
  );

  test('a full one does not show beside the sleeve over it', async () => {
    const look = await tryOn([
      { type: 'shirt', sleeves: 'long', picture: top('bell', 'V60H-1') },
      cutout('blazer', 'blue'),
    ]);
    const across = spaced(-2, 9, 23).map(x => look.at(arm.centre(80) + x, 80));
    expect(across).toContain('blue');
    expect(across).not.toContain('red');
  });

  test('the cuff of a bent one is worn level', async () => {
    const cuffs = '<path d="M33 51h10v5h-10ZM-43 51h10v5h-10Z" fill="#1c1"/>';
    const picture = top('bent', 'V60H-1', cuffs);
    const look = await tryOn([{ type: 'polo', sleeves: 'long', picture }]);
    const [inner, outer] = [-1.5, 1.5].map(
      out => levelsOf(look, arm.centre(LEVEL.wrist) + out, 'green')[0]!,
    );
    expect(Math.abs(inner! - outer!)).toBeLessThan(2.5);
  });

  test('a blouse whose outline shows none is not given long ones', async () => {
    const picture = shapes(
      '<path d="M-8 3L-22 6V62H22V6L8 3L0 8Z" fill="#d11"/>',
    );
    const look = await tryOn([{ type: 'blouse', picture }]);
    expect(look.at(arm.centre(LEVEL.elbow) + 2, LEVEL.elbow)).toBe('skin');
  });
});

describe('pictures', { timeout: 60_000 }, () => {
  const printed = top(
    'short',
    'V62H-1',
    '<path d="M-7 36h14v14h-14Z" fill="#1c1"/>',
  );
  const piece = {
    type: 't-shirt',
    pattern: 'graphic',
    picture: printed,
  } as const;
  const sizeOf = (look: Look): { width: number; height: number } => {
    const levels = levelsOf(look, 0, 'green');
    const middle = levels[levels.length >> 1]!;
    const across = spaced(-20, 20, 81).filter(
      x => look.at(x, middle) === 'green',
    );
    return { width: across.length / 2, height: levels.length / 2 };
  };

  test.each(['xs', 'xxl'] as const)(
    'a square stays square at %s',
    async size => {
      const { width, height } = sizeOf(await tryOn([piece], { size }));
      expect(Math.abs(width / height - 1)).toBeLessThan(0.12);
    },
  );

  test('tucking in does not cut one off', async () => {
    const look = await tryOn([piece, cutout('jeans', 'blue')], { tuck: true });
    expect(look.at(0, levelsOf(look, 0, 'green').at(-1)! + 1.5)).toBe('red');
  });

  test('a top that lies 40 degrees askew is set upright', async () => {
    const upright = await sharp(printed).resize(300).png().toBuffer();
    const picture = await sharp(upright)
      .rotate(40, { background: CLEAR })
      .trim()
      .toBuffer();
    const look = await tryOn([{ ...piece, picture }]);
    expect([-11, -4, 4, 11].map(x => look.at(x, 64))).toEqual([
      'red',
      'green',
      'green',
      'red',
    ]);
  });
});
