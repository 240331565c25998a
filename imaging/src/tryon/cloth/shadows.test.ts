import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { shapes } from '../../../test/tryOn';
import { toBitmap } from '../../raster/bitmap';

import { liftShadows } from './shadows';

/** The red in a grey square's lowest part, as a share of that in its highest. */
async function lowestPart(svg: string): Promise<number> {
  const square = '<path d="M-50 0H50V100H-50Z" fill="#aaa"/>';
  const cloth = await toBitmap(sharp(shapes(square + svg)).resize(320));
  liftShadows(cloth);
  const redAt = (y: number) => cloth.data[4 * (y * cloth.width + 160)]!;
  return redAt(290) / redAt(30);
}

describe('plain cloth', () => {
  test('loses a shadow with a soft edge', async () => {
    const shadow = `<linearGradient id="s" x2="0" y2="1"><stop stop-color="#aaa"/><stop offset=".5" stop-color="#555"/></linearGradient>
      <path d="M-50 60H50V100H-50Z" fill="url(#s)"/>`;
    expect(await lowestPart(shadow)).toBeGreaterThan(0.9);
  });

  test('keeps a darker panel', async () => {
    const panel = '<path d="M-50 70H50V100H-50Z" fill="#555"/>';
    expect(await lowestPart(panel)).toBeCloseTo(0.5, 1);
  });
});
