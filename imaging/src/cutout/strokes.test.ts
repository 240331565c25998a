import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  MAX_STROKE_POINTS,
  MAX_STROKES,
  strokeShape,
} from '@almirah/core/schemas';

import { ALPHA, createBitmap, toBitmap } from '../raster/bitmap';

import { applyStrokes } from './strokes';

const size = { width: 400, height: 300 };
const points = [
  [0, 0.1],
  [0.5, 0.1],
  [0.5, 0.6],
  [1, 0.2],
  [0.2, 1],
];

/** The share of the phone's drawing of a stroke that these strokes differ by. */
async function differenceFrom(stroke, strokes) {
  const { path, width } = strokeShape(stroke, size);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">
    <path d="${path}" stroke="red" stroke-width="${width}" fill="none" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  const { data } = await toBitmap(sharp(Buffer.from(svg)));
  const [cutout, photo] = [createBitmap(size), createBitmap(size)];
  photo.data.fill(255);
  applyStrokes(cutout, photo, strokes);

  let [drawn, different] = [0, 0];
  for (let at = ALPHA; at < data.length; at += 4) {
    drawn += data[at];
    different += Math.abs(data[at] - cutout.data[at]);
  }
  return different / drawn;
}

test('a stroke covers what the phone drew', async () => {
  const stroke = { brush: 'keep', radius: 0.051, points };
  expect(await differenceFrom(stroke, [stroke])).toBeLessThan(0.01);
});

test('the most strokes that may be sent keep their shape on fewer rows', async () => {
  const stroke = {
    brush: 'keep',
    radius: 0.1,
    points: [
      [0.5, 0],
      [0.5, 1],
    ],
  };
  const scrubbed = {
    ...stroke,
    points: Array.from(
      { length: MAX_STROKE_POINTS },
      (_, n) => stroke.points[n % 2],
    ),
  };
  expect(
    await differenceFrom(stroke, Array(MAX_STROKES).fill(scrubbed)),
  ).toBeLessThan(0.02);
});
