import sharp from 'sharp';
import { expect, test } from 'vitest';

import { drawnPhoto } from '../test/drawnPhoto';

import { toBitmap } from './raster/bitmap';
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
