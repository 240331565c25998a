import { describe, expect, test } from 'vitest';

import { createBitmap, packed } from '../../raster/bitmap';
import { type Packed, rgb } from '../../raster/colour';

import { relight } from './relight';

/** The channels of a patch on white cloth, once it is relit. */
function relit(patch: Packed, isPlain = true): number[] {
  const cloth = createBitmap({ width: 100, height: 100 });
  packed(cloth)
    .fill(rgb(238, 238, 238))
    .fill(patch, 0, 2000);
  relight(cloth, { soften: 0.35 }, isPlain);
  return [...cloth.data.slice(0, 3)];
}

describe('white cloth', () => {
  const olive = rgb(160, 160, 120);

  test('has grey shade where its photo has olive', () => {
    const levels = relit(olive);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(3);
    expect(levels[0]).toBeGreaterThan(160);
  });

  test('keeps a print, a red trim and a navy one', () => {
    expect(relit(olive, false)).toEqual([160, 160, 120]);
    expect(relit(rgb(200, 60, 60))).toEqual([200, 60, 60]);
    expect(relit(rgb(15, 20, 55))).toEqual([15, 20, 55]);
  });
});
