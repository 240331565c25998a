import sharp from 'sharp';
import { expect, test } from 'vitest';

import { drawnPhoto } from '../test/drawnPhoto';

import { cutOut } from './cutout/cutOut';
import {
  ALPHA,
  type Bitmap,
  decode,
  toBitmap,
  visibleArea,
} from './raster/bitmap';
import { readPhoto } from './reading';
import { SCORED_COLOURS } from './recognition/vocabulary';

const LIGHTS = {
  day: [1, 1, 1],
  dim: [0.7, 0.7, 0.7],
  lamp: [0.9, 0.85, 0.78],
};

test.each([
  ['white', 'dim'],
  ['beige', 'dim'],
  ['black', 'lamp'],
  ['grey', 'day'],
  ['navy', 'day'],
] as const)(
  'a %s shirt keeps its colour in %s light',
  async (colour, light) => {
    const { photo } = await drawnPhoto({ type: 'shirt', colour });
    const { scores } = await readPhoto(
      await toBitmap(sharp(photo).linear(LIGHTS[light], [0, 0, 0])),
    );
    const likeliest = scores.colours.indexOf(Math.max(...scores.colours));
    expect(SCORED_COLOURS[likeliest]).toBe(colour);
  },
);

test('a hanger is left behind, above the neck and inside it', async () => {
  const { photo, alone } = await drawnPhoto({
    type: 't-shirt',
    colour: 'yellow',
  });
  const { top } = visibleArea(await decode(alone))!;
  const hanger = `<svg xmlns="http://www.w3.org/2000/svg" width="450" height="600">
    <path d="M182 ${top + 6}l43 -24l43 24m-43 -24v-25a14 14 0 1 0 -14 -14M193 ${top + 22}h64"
      fill="none" stroke="#111" stroke-width="8"/></svg>`;
  const hung = await toBitmap(
    sharp(photo).composite([{ input: Buffer.from(hanger) }]),
  );
  const blackIn = ({ data }: Bitmap) =>
    data.filter(
      (red, at) => at % 4 === 0 && red < 60 && data[at + ALPHA]! > 127,
    ).length;

  const { bitmap } = (await cutOut(hung, await readPhoto(hung), {}))!;
  expect(blackIn(bitmap)).toBeLessThan(blackIn(hung) / 20);
});
