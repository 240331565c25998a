import { expect, test } from 'vitest';

import { PATTERNS } from '@almirah/core/schemas';

import { recognise } from './recognise';
import { SCORED_COLOURS, SCORED_TYPES } from './vocabulary';

type Chances = Record<string, number>;

function see(types: Chances, colours: Chances = {}, patterns: Chances = {}) {
  const scores = (labels: readonly string[], chances: Chances) =>
    Float32Array.from(labels, label => chances[label] ?? 0);
  return recognise({
    types: scores([...SCORED_TYPES, 'none'], types),
    colours: scores(SCORED_COLOURS, colours),
    patterns: scores(PATTERNS, patterns),
    turns: Float32Array.of(1, 0, 0, 0),
  });
}

test('sure scores give a name and a season', () => {
  expect(see({ shorts: 0.9 }, { navy: 0.8 }, { striped: 0.9 })).toMatchObject({
    name: 'Navy striped shorts',
    season: 'summer',
  });
});

test('doubt within a family does not let another type win', () => {
  const seen = see({ shorts: 0.4, jeans: 0.35, trousers: 0.25 });
  expect(seen?.type).toBe('jeans');
  expect(seen?.choices.types.slice(0, 3)).toEqual([
    'jeans',
    'shorts',
    'trousers',
  ]);
});

test('unsure fields stay blank, but their likeliest choices are offered', () => {
  const seen = see(
    { skirt: 0.27, hat: 0.26, tank: 0.24, dress: 0.23 },
    { teal: 0.2, green: 0.19 },
    { floral: 0.4 },
  );
  expect(seen).toMatchObject({
    name: null,
    type: null,
    colour: null,
    pattern: null,
    season: null,
  });
  expect(seen?.choices.types[0]).toBe('skirt');
  expect(seen?.choices.colours.slice(0, 2)).toEqual(['teal', 'green']);
});

test('a type that the network never saw is offered beside its look-alike', () => {
  expect(see({ dress: 1 })?.choices.types).toContain('jumpsuit');
});

test('a thing that is no garment gets nothing', () => {
  expect(see({ none: 0.7, hat: 0.3 }, { red: 1 })).toBeNull();
});
