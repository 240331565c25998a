import { describe, expect, test } from 'vitest';

import { describeGarment, occasionLabel, SWATCHES } from '../../catalogue';
import { COLOURS, GARMENT_TYPES, PATTERNS } from '../../schemas';

import { drawGarment, drawingAspect } from '.';
import { whole } from './paths';

const idsOf = (svg: string) =>
  [...svg.matchAll(/ id="([^"]+)"/g)].map(match => match[1]);

describe('words', () => {
  test('a garment is named by colour, pattern and type', () => {
    expect(
      describeGarment({ type: 't-shirt', colour: 'navy', pattern: 'striped' }),
    ).toBe('Navy striped T-shirt');
    expect(
      describeGarment({ type: 'tank', colour: 'red', pattern: 'solid' }),
    ).toBe('Red tank top');
    expect(describeGarment({ type: 'skirt', pattern: 'floral' })).toBe(
      'Floral skirt',
    );
  });

  test("an occasion in the owner's own words is kept", () => {
    expect(occasionLabel('work')).toBe('Work');
    expect(occasionLabel('constructor')).toBe('constructor');
  });
});

describe('drawings', () => {
  test('half an outline is mirrored back to its start', () => {
    expect(whole('M0 0L5 1C6 2 7 3 8 4Q4 9 0 9')).toBe(
      'M0 0L5 1C6 2 7 3 8 4Q4 9 0 9Q-4 9 -8 4C-7 3 -6 2 -5 1L-0 0Z',
    );
  });

  test.each(GARMENT_TYPES)(
    '%s draws in every pattern with only what a phone can show',
    type => {
      for (const pattern of PATTERNS) {
        const svg = drawGarment({ type, pattern });
        const used = [...svg.matchAll(/url\(#([^)]+)\)/g)].map(
          match => match[1],
        );
        expect(idsOf(svg)).toEqual(expect.arrayContaining(used));
        expect(svg).not.toMatch(/NaN|undefined|<filter|<mask|<style/);
        expect(svg.length).toBeLessThan(16_000);
      }
    },
  );

  test.each(COLOURS)('%s cloth is painted with its swatch', colour => {
    expect(drawGarment({ type: 'dress', colour })).toContain(
      `fill="${SWATCHES[colour]}"`,
    );
  });

  test('a garment with no details is drawn as a T-shirt', () => {
    expect(drawGarment({ type: null, colour: null, pattern: null })).toBe(
      drawGarment({ type: 't-shirt' }),
    );
    expect(drawingAspect(null)).toBe(drawingAspect('t-shirt'));
  });

  test('two drawings on one page share no ids', () => {
    const ids = ['«r1»', '«r2»'].flatMap(scope =>
      idsOf(drawGarment({ type: 'jeans' }, scope)),
    );
    expect(new Set(ids).size).toBe(ids.length);
  });
});
