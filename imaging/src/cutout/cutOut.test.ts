import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import type { Stroke } from '@almirah/core/schemas';

import {
  ALPHA,
  type Bitmap,
  channelOf,
  toBitmap,
  visibleArea,
} from '../raster/bitmap';
import { SCORED_TYPES } from '../recognition/vocabulary';

import { cutOut } from './cutOut';
import { findHanger } from './hanger';
import { withoutHaze } from './haze';
import { matte } from './matte';
import { patchOver } from './patch';
import { settled } from './settle';
import { tidyMask } from './tidyMask';
import { straighteningTurn, uprightTurn } from './upright';

/** Shapes on a 100 by 100 page, stretched to a size. */
const draw = (shapes: string, width = 100, height = width) =>
  toBitmap(
    sharp(
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">${shapes}</svg>`,
      ),
    ),
  );
const drawMask = async (shapes: string, side = 100) =>
  channelOf(await draw(shapes, side), ALPHA);
const pixel = ({ data, width }: Bitmap, x: number, y: number) => [
  ...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4),
];

function scoresOf(type: string, turns = [1, 0, 0, 0]) {
  const types = Float32Array.from(
    [...SCORED_TYPES, 'none'],
    each => +(each === type),
  );
  return {
    types,
    turns: Float32Array.from(turns),
    colours: types,
    patterns: types,
  };
}

describe('the edge', async () => {
  const photo = await draw(
    '<rect width="100" height="100" fill="#0f0"/><circle cx="50" cy="50" r="30" fill="#f00"/>',
    800,
  );
  // Half a pixel of the mask too generous, which is three of the photo.
  const mask = await drawMask('<circle cx="50" cy="50" r="30.4"/>', 128);
  const cutout = await matte(photo, mask, {
    left: 0,
    top: 0,
    width: 800,
    height: 800,
  });

  test("follows the photo's own edge, not the coarse mask's", () => {
    expect(Math.abs(visibleArea(cutout)!.width - 480)).toBeLessThanOrEqual(4);
  });

  test('is soft and has no fringe of the background', () => {
    const rim = Array.from({ length: 100 * 100 }, (_, at) =>
      pixel(cutout, 190 + (at % 100), 190 + Math.floor(at / 100)),
    );
    expect(
      rim.filter(([, , , alpha]) => alpha! > 20 && alpha! < 235).length,
    ).toBeGreaterThan(50);
    expect(
      rim.filter(([, green, , alpha]) => alpha! > 20 && green! > 40),
    ).toEqual([]);
  });
});

test('tidying drops a peg and fills a print, but keeps a pair and a real gap', async () => {
  const { data } = tidyMask(
    await drawMask(`
      <path d="M10 10h35v80h-35zM20 20v15h15v-15zM20 60v15h15v-15z"/>
      <rect x="20" y="60" width="15" height="15" opacity="0.48"/>
      <rect x="55" y="10" width="30" height="80"/><rect x="92" y="3" width="5" height="5"/>`),
  );
  const at = (x: number, y: number) => data[y * 100 + x];
  expect({
    gap: at(27, 27),
    print: at(27, 67),
    pair: at(70, 50),
    peg: at(94, 5),
  }).toEqual({ gap: 0, print: 1, pair: 1, peg: 0 });
});

test('a doubtful patch goes from under the hem, but not from the collar, and a tie stays', async () => {
  const { data } = tidyMask(
    withoutHaze(
      await drawMask(`<rect x="20" y="20" width="60" height="55"/>
        <path d="M40 5h20v15h-20zM25 75h20v20h-20zM70 75h2v20h-2z" opacity="0.6"/>`),
    ),
  );
  const kept = (x: number, y: number) => data[y * 100 + x]! > 0.5;
  expect({
    shadow: kept(35, 85),
    collar: kept(50, 12),
    tie: kept(70, 88),
  }).toEqual({ shadow: false, collar: true, tie: true });
});

test.each([
  ['boots', true],
  ['skirt', false],
])('a doubtful band at the foot of %s is kept: %s', async (type, kept) => {
  const mask = await drawMask(`<rect x="20" y="20" width="60" height="50"/>
    <rect x="20" y="70" width="60" height="16" opacity="0.6"/>`);
  const { data } = tidyMask(settled(mask, { mask, scores: scoresOf(type) }));
  expect(data[78 * 100 + 50]! > 0.5).toBe(kept);
});

test('a strap and a gap of two pixels in the mask both survive', async () => {
  const top =
    '<path d="M20 50h29v40h-29zM51 50h29v40h-29zM30 10h2v40h-2z" fill="#f00"/>';
  const photo = await draw(
    `<rect width="100" height="100" fill="#0f0"/>${top}`,
    400,
  );
  const cutout = await matte(photo, tidyMask(await drawMask(top)), {
    left: 0,
    top: 0,
    width: 400,
    height: 400,
  });
  expect(pixel(cutout, 124, 100)[ALPHA]).toBeGreaterThan(200);
  expect(pixel(cutout, 200, 280)[ALPHA]).toBeLessThan(20);
});

test("a hanger takes the cloth's colour, but a doubtful label and a glint stay", async () => {
  const shirt = '<rect x="10" y="20" width="80" height="70" fill="#f00"/>';
  const bar = '<rect x="35" y="24" width="30" height="4"/>';
  const label = (paint: string) =>
    `<rect x="45" y="75" width="10" height="8" ${paint}/>`;
  const glint = '<rect x="19" y="79" width="2" height="2" fill="#fff"/>';
  const cutout = await draw(shirt + bar + label('fill="#fff"') + glint, 400);
  const mask = await drawMask(shirt);
  const chances = await drawMask(bar + label('opacity="0.2"') + glint);
  const area = { left: 0, top: 0, width: 400, height: 400 };
  await patchOver(cutout, { area, mask }, findHanger(chances, mask).hanger);
  const [red, ...others] = pixel(cutout, 200, 104);
  expect(red).toBeGreaterThan(245);
  expect(others).toEqual([0, 0, 255]);
  expect(pixel(cutout, 200, 316)).toEqual([255, 255, 255, 255]);
  expect(pixel(cutout, 80, 320)).toEqual([255, 255, 255, 255]);
  expect(pixel(cutout, 200, 76)).toEqual([0, 0, 0, 0]);
});

test("a hook's stub goes and its notch is filled, but a strap beside it stays", async () => {
  const { mask, hanger } = findHanger(
    await drawMask('<path d="M38 15h4v40h-4zM58 15h4v40h-4z"/>'),
    await drawMask('<path d="M10 10h3v30h25v-15h4v15h16v9h4v-9h28v50h-80z"/>'),
  );
  const at = (x: number, y: number) => mask.data[y * 100 + x];
  expect({ stub: at(40, 33), notch: at(60, 46), strap: at(11, 20) }).toEqual({
    stub: 0,
    notch: 1,
    strap: 1,
  });
  expect(hanger).toContain(46 * 100 + 60);
});

test('stripes run on through a patch', async () => {
  const stripes = `<rect width="100" height="100" fill="#f00"/>
    <path d="M0 50h100" stroke="#00f" stroke-width="100" stroke-dasharray="6 4"/>`;
  const bar = '<rect x="30" y="48" width="40" height="4" fill="#0f0"/>';
  const [cutout, whole] = [
    await draw(stripes + bar, 400),
    await draw(stripes, 400),
  ];
  const mask = await drawMask(stripes);
  const area = { left: 0, top: 0, width: 400, height: 400 };
  await patchOver(
    cutout,
    { area, mask },
    findHanger(await drawMask(bar), mask).hanger,
  );
  expect(
    cutout.data.filter((level, at) => Math.abs(level - whole.data[at]!) > 8),
  ).toHaveLength(0);
});

test('a tilted garment is straightened, and a crumpled one left alone', async () => {
  const size = { width: 500, height: 500 };
  const tee = await drawMask(
    '<path d="M15 20h70v20h-17v45h-36v-45h-17z" transform="rotate(-14 50 50)"/>',
    256,
  );
  expect(straighteningTurn(tee, size)).toBeCloseTo(14, -0.5);
  expect(
    straighteningTurn(
      await drawMask('<path d="M10 10h20v60h60v20h-80z"/>'),
      size,
    ),
  ).toBe(0);
});

test.each([
  ['skirt', [0.05, 0.9, 0, 0.05], 90],
  ['skirt', [0.3, 0.6, 0, 0.1], 0],
  ['skirt', [0.1, 0, 0.9, 0], 0],
  ['boots', [0, 1, 0, 0], 0],
  ['none', [0, 1, 0, 0], 0],
])(
  '%s with chances %j for the quarter turns is turned %i°',
  async (type, turns, degrees) => {
    const scores = scoresOf(type, turns);
    const mask = await drawMask('<rect x="20" y="30" width="60" height="40"/>');
    expect(
      uprightTurn({ area: { left: 0, top: 0, ...mask }, mask, scores }),
    ).toBe(degrees);
  },
);

describe('touch-ups', async () => {
  const picture = await draw(
    '<rect width="100" height="100" fill="#00f"/>',
    200,
    100,
  );
  const dab = (brush: Stroke['brush'], radius: number): Stroke => ({
    brush,
    radius,
    points: [[0.5, 0.5]],
  });

  test('a later stroke wins, and what is erased leaves no colour behind', async () => {
    const { bitmap } = (await cutOut(picture, null, {
      strokes: [dab('erase', 0.2), dab('keep', 0.05)],
    }))!;
    expect(pixel(bitmap, 100, 50)).toEqual([0, 0, 255, 255]);
    expect(pixel(bitmap, 130, 50)).toEqual([0, 0, 0, 0]);
    expect(pixel(bitmap, 145, 50)).toEqual([0, 0, 255, 255]);
  });

  test('a box crops, the keep brush reaches past it, and the turn comes last', async () => {
    const box = { x: 0, y: 0.25, width: 0.25, height: 0.5 };
    const cutout = await cutOut(picture, null, {
      box,
      strokes: [dab('keep', 0.05)],
      turn: 90,
    });
    expect(cutout).toMatchObject({
      bitmap: { width: 50, height: 110 },
      turn: 90,
    });
  });

  test('erasing everything leaves nothing', async () => {
    const box = { x: 0.45, y: 0.45, width: 0.1, height: 0.1 };
    expect(
      await cutOut(picture, null, { box, strokes: [dab('erase', 0.25)] }),
    ).toBeNull();
  });
});
