import { describe, expect, test } from 'vitest';

import { kindOfType } from '@almirah/core/catalogue';
import { GARMENT_TYPES, type GarmentType } from '@almirah/core/schemas';

import { visibleArea } from '../../raster/bitmap';
import { pressed, readCloth } from '../cloth/cloth';
import { UPPER_CUTS } from '../kinds/cuts';
import { lookUp } from '../kinds/lookUp';

import { findBodice } from './bodice';
import { findNeck } from './neck';
import { sightNeck } from './sighting';
import { findSleeves } from './sleeve';

const drawn = (type: GarmentType) => readCloth({ type, picture: null });
const shaped = (type: GarmentType, shapes: string) =>
  readCloth({
    type,
    picture: Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 0 200 100">${shapes}</svg>`,
    ),
  });

async function upper(type: GarmentType, outline?: string) {
  const cloth = pressed(
    await (outline ? shaped(type, `<path d="${outline}"/>`) : drawn(type)),
  );
  const kind = kindOfType(type);
  const cut = lookUp(UPPER_CUTS, kind);
  const seen = await sightNeck(cloth, false);
  const bodice = findBodice(
    cloth.mask,
    cut,
    {
      stated: null,
      usual: kind.garment!.sleeves!,
    },
    seen,
  );
  return {
    bodice,
    neck: findNeck(cloth.mask, bodice, cut, seen),
    sleeve: findSleeves(cloth.mask, bodice, null)[1],
  };
}

test.each(GARMENT_TYPES)('the drawing of %s fills its frame', async type => {
  const { texture } = await drawn(type);
  const { width, height } = visibleArea(texture)!;
  expect(
    Math.min(width / texture.width, height / texture.height),
  ).toBeGreaterThan(0.92);
});

describe('sleeves', () => {
  test('spread straight out, they are told from the body and measured', async () => {
    const long = await upper(
      'shirt',
      'M-10 0H10L26 6H96V20L26 28V80H-26V28L-96 20V6H-26Z',
    );
    const short = await upper(
      'shirt',
      'M-10 0H10L26 6H46V26L26 28V80H-26V28L-46 26V6H-26Z',
    );
    expect(long.sleeve.length).toBeCloseTo(2.8, 0);
    expect(short.sleeve.length).toBeCloseTo(0.8, 0);
  });

  test('a jacket on a hanger has them, though its outline hides them', async () => {
    const { bodice } = await upper(
      'jacket',
      'M-10 0H10L28 8Q36 14 38 50V96H-38V50Q-36 14 -28 8Z',
    );
    expect(bodice.sleeves).toBe('alongside');
  });

  test('a waistcoat is given none', async () => {
    const { bodice } = await upper(
      'jacket',
      'M-12 0H12L28 10Q24 30 35 38V96H-35V38Q-24 30 -28 10Z',
    );
    expect(bodice.sleeves).toBe('none');
  });
});

test.each([
  ['t-shirt', { collar: 'none', shape: 'round' }],
  ['dress', { collar: 'none', shape: 'v' }],
  ['shirt', { collar: 'shirt' }],
  ['hoodie', { collar: 'hood' }],
] as const)('the neck of a %s is read from its picture', async (type, neck) => {
  expect((await upper(type)).neck).toMatchObject(neck);
});

test("a hanger's hook is not taken for a hood", async () => {
  const { neck } = await upper(
    'jacket',
    'M-1.5 0H1.5V20H10L26 25L44 38L36 50L26 45V98H-26V45L-36 50L-44 38L-26 25L-10 20H-1.5Z',
  );
  expect(neck.collar).toBe('none');
});

test('a hood as wide as the body is not taken for the shoulders', async () => {
  const { neck, bodice } = await upper(
    'jacket',
    'M0 0C30 0 26 26 12 32L22 36L62 58L58 68L22 54V98H-22V54L-58 68L-62 58L-22 36L-12 32C-26 26 -30 0 0 0Z',
  );
  expect(neck.collar).toBe('hood');
  expect(bodice.shoulder[1][1] - neck.top).toBeGreaterThan(bodice.chest);
});

test.each([
  ['v', 'L0 30L14 0'],
  ['round', 'C-14 36 14 36 14 0'],
])('a deep neck in the outline is %s', async (shape, neckline) => {
  const { neck } = await upper(
    'tank',
    `M-14 0${neckline}H24Q24 30 32 36V98H-32V36Q-24 30 -24 0Z`,
  );
  expect(neck.shape).toBe(shape);
});
