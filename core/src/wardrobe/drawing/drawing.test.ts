import { describe, expect, test } from 'vitest';

import {
  allKinds,
  describeGarment,
  occasionLabel,
  SWATCHES,
  traitsOf,
} from '../../catalogue';
import { COLOURS, GARMENT_TYPES, PATTERNS } from '../../schemas';

import { drawGarment } from '.';
import { whole } from './paths';

const idsOf = (svg: string) =>
  [...svg.matchAll(/ id="([^"]+)"/g)].map(match => match[1]);

const drawn = name => drawGarment(traitsOf({ name, clothing: {} }));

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

  test('every kind draws, as small as its type does', () => {
    for (const { name } of allKinds().filter(kind => kind.garment)) {
      expect(drawn(name), name).not.toMatch(/NaN|undefined|null/);
      expect(drawn(`Floral ${name}`).length, name).toBeLessThan(16_000);
    }
  });

  test.each([
    'Beanie, Fedora, Cap',
    'Earrings, Necklace, Ring',
    'Tights, Socks',
    'Slippers, Brogues, Oxfords, Loafers',
    'Puffer, Denim jacket, Biker jacket, Parka, Overcoat, Dressing gown',
    'Joggers, Dress trousers, Running shorts, Chino shorts',
    'Pencil skirt, Pleated skirt, Mini skirt, Maxi skirt',
    'Turtleneck, Quarter zip, Sweatshirt, Jumper, Aran jumper',
    'Dress, Wrap dress, Sundress, LBD, Long sleeve dress, Midi dress',
    'Shirt, Short sleeve shirt, T-shirt, Thingummy',
  ])('these are drawn apart: %s', list => {
    const shapes = list.split(', ').map(name =>
      drawn(name)
        .match(/ d="[^"]+"/g)
        .join(),
    );
    expect(new Set(shapes).size).toBe(shapes.length);
  });

  test('a kind with no design takes its broader kind’s', () => {
    expect(drawn('Red cycling shorts')).toBe(drawn('Red gym shorts'));
  });

  test('denim is blue unless dyed, and charcoal is darker than grey', () => {
    expect(drawn('Denim jacket')).toContain(`fill="${SWATCHES.blue}"`);
    expect(drawn('Charcoal trousers')).toContain('fill="#4e4f53"');
  });

  test('a part is drawn before it is reused, as iOS needs', () => {
    const svgs = allKinds()
      .filter(kind => kind.garment)
      .map(({ name }) => drawn(name));
    expect(svgs.join()).toContain('<use');
    for (const svg of svgs) {
      expect(new Set(idsOf(svg)).size).toBe(idsOf(svg).length);
      for (const use of svg.matchAll(/href="#([^"]+)"/g))
        expect(idsOf(svg.slice(0, use.index))).toContain(use[1]);
    }
  });

  test('two drawings on one page share no ids', () => {
    const ids = ['«r1»', '«r2»'].flatMap(scope =>
      idsOf(drawGarment({ type: 'jeans' }, scope)),
    );
    expect(new Set(ids).size).toBe(ids.length);
  });
});
