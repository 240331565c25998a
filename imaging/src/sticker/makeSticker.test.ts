import sharp from 'sharp';
import { expect, test } from 'vitest';

import { STICKER_STYLES } from '@almirah/core/schemas';

import { type Bitmap, toBitmap } from '../raster/bitmap';

import { makeSticker } from './makeSticker';
import { prepareSubject } from './subject';

// A cushion of noisy cloth with a seam down its middle and a hole near a corner.
const cushion = await toBitmap(
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="584" height="584">
      <filter id="weave"><feTurbulence type="fractalNoise" baseFrequency="0.35"/>
        <feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0.7 0 0 0 -0.1"/>
        <feComposite in2="SourceGraphic" operator="atop"/></filter>
      <path d="M0 0h584v584h-584zM420 60v100h100v-100z" fill="#c0392b" filter="url(#weave)"/>
      <path d="M292 0v584" stroke="#400" stroke-width="4"/>
    </svg>`),
  ),
);
const subject = await prepareSubject(cushion);
const stickers = {
  cartoon: makeSticker(subject, 'cartoon'),
  outline: makeSticker(subject, 'outline'),
  watercolour: makeSticker(subject, 'watercolour'),
};

function pixels(
  { data, width }: Bitmap,
  left: number,
  top: number,
  across = 1,
  down = across,
) {
  return Array.from({ length: across * down }, (_, index) => {
    const at =
      ((top + Math.floor(index / across)) * width + left + (index % across)) *
      4;
    return [...data.subarray(at, at + 4)] as [number, number, number, number];
  });
}
const cloth = (sticker: Bitmap) => pixels(sticker, 80, 250, 180);
const shades = (colours: number[][]) => new Set(colours.map(String)).size;
const meanRed = (colours: number[][]) =>
  colours.reduce((sum, [red]) => sum + red!, 0) / colours.length;

test.each(STICKER_STYLES)(
  '%s has a white border, clear corners and no hole',
  style => {
    const sticker = stickers[style];
    expect(pixels(sticker, 13, 13)[0]![3]).toBe(0);
    expect(pixels(sticker, 19, 320)).toEqual([[255, 255, 255, 255]]);
    expect(pixels(sticker, 498, 138)).toEqual([[255, 255, 255, 255]]);
  },
);

test('outline draws the seam and none of the weave', () => {
  expect(
    pixels(stickers.outline, 312, 320, 16, 1).some(([red]) => red < 80),
  ).toBe(true);
  expect(meanRed(cloth(stickers.outline))).toBe(255);
});

test('cartoon paints the cloth flat, inside an ink line', () => {
  const reds = cloth(stickers.cartoon).map(([red]) => red);
  expect(Math.max(...reds) - Math.min(...reds)).toBeLessThan(16);
  expect(meanRed(pixels(stickers.cartoon, 29, 320, 2))).toBeLessThan(60);
});

test('watercolour is vivid and grainy, and darker at its edge', () => {
  const wash = cloth(stickers.watercolour);
  expect(wash.every(([red, green]) => red > green + 60)).toBe(true);
  expect(shades(wash)).toBeGreaterThan(200);
  expect(meanRed(pixels(stickers.watercolour, 30, 60, 2, 500))).toBeLessThan(
    meanRed(pixels(stickers.watercolour, 44, 60, 2, 500)),
  );
});

test('a sliver still makes a sticker', async () => {
  const sliver = {
    data: new Uint8ClampedArray(4 * 900).fill(255),
    width: 900,
    height: 1,
  };
  for (const style of STICKER_STYLES)
    expect(makeSticker(await prepareSubject(sliver), style).width).toBe(640);
});

test('drawing a subject leaves it as it was for the next style', async () => {
  const plain = makeSticker(subject, null);
  const again = makeSticker(subject, null);
  const cartoon = makeSticker(subject, 'cartoon');
  expect(again).not.toBe(plain);
  expect(cloth(again)).toEqual(cloth(plain));
  expect(cloth(cartoon)).toEqual(cloth(stickers.cartoon));
});
