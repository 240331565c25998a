import { describe, expect, test } from 'vitest';

import { PATTERNS } from '@almirah/core/schemas';

import { recognise } from './recognise';
import { SCORED_COLOURS, SCORED_TYPES } from './vocabulary';

function scoresOf(types, colours = { red: 1 }) {
  const scores = (labels, chances) =>
    Float32Array.from(labels, label => chances[label] ?? 0);
  return {
    types: scores([...SCORED_TYPES, 'none'], types),
    colours: scores(SCORED_COLOURS, colours),
    patterns: scores(PATTERNS, { striped: 1 }),
  };
}

const idsOf = seen => seen.kinds.map(({ id }) => id);

describe('with the recogniser', () => {
  const see = (kind, details = {}, colours?) =>
    recognise(
      {
        kind,
        sleeves: { short: 1 },
        topLength: { hip: 1 },
        legLength: { ankle: 1 },
        dressLength: { knee: 1 },
        skirtLength: { knee: 1 },
        bootLength: { ankle: 1 },
        pattern: { solid: 1 },
        fabric: { none: 1 },
        department: { women: 1 },
        style: { neat: 1 },
        colour: {},
        ...details,
      },
      scoresOf({ none: 1 }, colours),
    );

  test('doubt among patterns still says that it is not plain', () => {
    const patternOf = pattern =>
      see({ sweater: 1 }, { pattern }).labels.pattern;
    expect(patternOf({ striped: 0.45, checked: 0.45, solid: 0.1 })).toBe(
      'patterned',
    );
    expect(patternOf({ striped: 0.3, checked: 0.3, solid: 0.4 })).toBe(null);
  });

  test('doubt among sorts of chair gives a chair, and no garment’s labels', () => {
    const seen = see({
      stool: 3,
      'office-chair': 2,
      'dining-chair': 2,
      recliner: 2,
      chair: 1,
    });
    expect(seen.kind.id).toBe('chair');
    expect(idsOf(seen).slice(0, 2)).toEqual(['chair', 'stool']);
    expect([seen.labels, seen.colours]).toEqual([{}, []]);
  });

  test('a narrower kind is named when it stands out', () => {
    expect(see({ boots: 2, 'chelsea-boots': 7, loafers: 1 }).kind.id).toBe(
      'chelsea-boots',
    );
  });

  test('when unsure it names nothing, and offers five', () => {
    const seen = see({ jug: 5, mug: 4, vase: 4, teapot: 3, bowl: 2, cup: 1 });
    expect(seen.kind).toBeNull();
    expect(idsOf(seen)).toEqual(['jug', 'mug', 'vase', 'teapot', 'bowl']);
  });

  test('no belonging gets nothing', () => {
    expect(see({ none: 6, rug: 4 })).toBeNull();
  });

  test('a garment gets the labels that are clear', () => {
    const details = {
      dressLength: { knee: 4, thigh: 3, calf: 3 },
      fabric: { lace: 9, none: 1 },
    };
    expect(see({ dress: 1 }, details).labels).toEqual({
      colour: 'red',
      pattern: 'solid',
      sleeves: 'short',
      length: null,
      fabric: 'lace',
      department: 'women',
      warmth: null,
      formality: null,
    });
  });

  test.each([
    ['dress', 'smart', 'smart'],
    ['dress', 'party', 'formal'],
    ['dress', 'casual', 'casual'],
    ['dress', 'neat', null],
    ['pencil-skirt', 'party', 'casual'],
    ['jacket', 'sporty', 'sporty'],
    ['mini-skirt', 'casual', null],
    ['slippers', 'smart', null],
  ])('a %s that looks %s is labelled %s', (kind, style, formality) => {
    const { labels } = see({ [kind]: 1 }, { style: { [style]: 1 } });
    expect(labels.formality).toBe(formality);
  });

  test('it settles a doubtful colour, and does not overrule a clear one', () => {
    const colourOf = named =>
      see({ dress: 1 }, { colour: { black: 9, brown: 1 } }, named).labels
        .colour;
    expect(colourOf({ brown: 0.6, black: 0.4 })).toBe('black');
    expect(colourOf({ brown: 0.9, black: 0.1 })).toBe('brown');
  });

  test('a smart kind is labelled casual when it is in doubt, or padded', () => {
    expect(see({ trousers: 6, leggings: 4 }).labels.formality).toBe('casual');
    expect(see({ trousers: 6, chinos: 4 }).labels.formality).toBeNull();
    expect(
      see({ blouse: 1 }, { fabric: { padded: 3, none: 1 } }).labels,
    ).toMatchObject({ warmth: 'warm', formality: 'casual', fabric: null });
  });

  test('a better than even chance of children’s clothes is enough, and doubt between men and women is not', () => {
    const madeFor = department =>
      see({ jeans: 1 }, { department }).labels.department;
    expect(madeFor({ women: 4, children: 5 })).toBe('children');
    expect(madeFor({ women: 3, children: 1 })).toBe('women');
    expect(madeFor({ women: 1, men: 9 })).toBe('men');
    expect(madeFor({ women: 3, men: 2 })).toBeNull();
  });

  test('a top that may be a child’s is casual, and such a dress is left as it is', () => {
    const department = { women: 3, children: 1 };
    expect(see({ blouse: 1 }, { department }).labels.formality).toBe('casual');
    expect(see({ 'wrap-dress': 1 }, { department }).labels).toMatchObject({
      department: 'women',
      formality: null,
    });
  });

  test.each([
    ['t-shirt', { topLength: { waist: 7, hip: 3 } }, 'waist'],
    ['t-shirt', { topLength: { waist: 5, hip: 4 } }, null],
    ['cardigan', { topLength: { hip: 1 } }, null],
    ['jeans', { legLength: { calf: 7, ankle: 3 } }, 'calf'],
    ['jeans', { legLength: { thigh: 1 } }, null],
    ['shorts', { legLength: { calf: 7, knee: 3 } }, 'calf'],
    ['boots', { bootLength: { calf: 8, ankle: 2 } }, 'calf'],
    ['skirt', { skirtLength: { calf: 5, ankle: 4, thigh: 1 } }, null],
    ['denim-skirt', { skirtLength: { calf: 5, ankle: 4, thigh: 1 } }, 'calf'],
    ['denim-skirt', { skirtLength: { knee: 5, thigh: 4 } }, null],
    ['sneakers', { bootLength: { knee: 1 } }, null],
  ])('%s seen as %j has the length %s', (kind, odds, length) => {
    expect(see({ [kind]: 1 }, odds).labels.length).toBe(length);
  });

  test('a long-sleeve top may have three-quarter sleeves, but not short ones', () => {
    const sleevesOf = sleeves =>
      see({ 'long-sleeve-top': 1 }, { sleeves }).labels.sleeves;
    expect(sleevesOf({ 'three-quarter': 1 })).toBe('three-quarter');
    expect(sleevesOf({ short: 1 })).toBe('long');
  });

  test('the kind overrules other labels', () => {
    expect(see({ 'maxi-skirt': 1 }).labels).toMatchObject({
      sleeves: null,
      length: 'ankle',
    });
    expect(
      see({ jeans: 1 }, { fabric: { suede: 1 } }).labels.fabric,
    ).toBeNull();
  });
});

describe('without it', () => {
  const see = (types, colours?) => recognise(null, scoresOf(types, colours));

  test('doubt within a family does not let another type win', () => {
    const seen = see({ shorts: 0.4, jeans: 0.35, trousers: 0.25 });
    expect(seen.kind.id).toBe('jeans');
    expect(idsOf(seen).slice(0, 3)).toEqual(['jeans', 'shorts', 'trousers']);
    expect(seen.labels).toEqual({ colour: 'red', pattern: 'striped' });
  });

  test('unsure fields stay blank, but their likeliest choices are offered', () => {
    const seen = see(
      { skirt: 0.27, hat: 0.26, tank: 0.24, dress: 0.23 },
      { teal: 0.21, green: 0.205, blue: 0.195, olive: 0.195, grey: 0.195 },
    );
    expect(seen).toMatchObject({ kind: null, labels: { colour: null } });
    expect(idsOf(seen)[0]).toBe('skirt');
    expect(seen.colours.slice(0, 2)).toEqual(['teal', 'green']);
  });

  test('a thing that is no garment gets nothing', () => {
    expect(see({ none: 0.7, hat: 0.3 })).toBeNull();
  });
});
