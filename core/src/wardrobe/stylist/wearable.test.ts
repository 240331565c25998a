import { describe, expect, it } from 'vitest';

import { closet, piece, stylistOf } from '../../../test/closet';

const looksFrom = (names, conditions, history = {}) =>
  stylistOf(closet(names), history).suggest(conditions).looks;

const scoreOf = (names, conditions = {}) =>
  stylistOf([]).appraise(closet(names), conditions).score;

describe('a look that someone would wear', () => {
  it('covers bare arms in the cold, even with a knit that clashes', () => {
    const [look] = looksFrom(
      'Pink tee, Blue floral skirt, Red striped cardigan, Sneakers',
      { weather: 'cold', occasion: 'party' },
    );
    expect(look.itemIds).toContain('Red striped cardigan');
  });

  it('does not give up its only knit in the cold for variety’s sake', () => {
    const looks = looksFrom(
      'Grey tee, Pink tee, Black tee, Jeans, Blue floral pleated skirt, White striped cardigan, Sneakers, Boots',
      { weather: 'cold', occasion: 'party' },
    );
    expect(looks).toHaveLength(5);
    for (const { itemIds } of looks)
      expect(itemIds).toContain('White striped cardigan');
  });

  it('is not praised for a top that a jumper hides', () => {
    const names = 'Red striped tee, Blue jeans, Grey hoodie, Red sneakers';
    const [look] = looksFrom(names, { keep: names.split(', ') });
    expect(look.reason).toBe('Denim and grey are easy together');
  });

  it.each([
    'Breton top, Black polo neck, Trousers',
    'Navy quarter zip, Grey trousers, Navy blazer',
  ])('is never layered as %s', names => {
    expect(scoreOf(names)).toBe(-Infinity);
  });

  it('has ballet flats in the cold only for want of boots', () => {
    const names = 'Cream jumper, Grey jumper, Jeans, Wool coat, Ballet flats';
    const daysUsed = id => (id === 'Boots' ? ['2030-04-13'] : []);
    const worn = (owned, weather) =>
      looksFrom(owned, { weather }, { daysUsed }).flatMap(it => it.itemIds);
    expect(worn(`${names}, Boots`, 'cold')).not.toContain('Ballet flats');
    expect(worn(`${names}, Boots`, 'mild')).toContain('Ballet flats');
    expect(worn(names, 'cold')).toContain('Ballet flats');
  });

  it.each(['Running vest', 'Gym tank top'])('keeps a %s for sport', name => {
    const worn = occasion =>
      looksFrom(
        `${name}, White tee, Black tee, Blue shirt, Denim shorts, Chinos, Running shorts, Trainers`,
        { weather: 'hot', occasion },
      ).flatMap(it => it.itemIds);
    expect(worn('casual')).not.toContain(name);
    expect(worn('sport')).toContain(name);
  });

  it('keeps a pale fedora for the sun', () => {
    const names =
      'Grey shirt, Beige trousers, Navy coat, Loafers, White fedora';
    const daysUsed = id => (id === 'White fedora' ? [] : ['2030-04-05']);
    const worn = weather =>
      looksFrom(names, { weather }, { daysUsed }).flatMap(it => it.itemIds);
    expect(worn('cold')).not.toContain('White fedora');
    expect(worn('hot')).toContain('White fedora');
  });

  it.each(['work', 'party'])(
    'has sandals for %s in the heat, sooner than no shoes',
    occasion => {
      const looks = looksFrom(
        'Floral blouse, Striped polo, Green shirt, White trousers, Pink sandals',
        { weather: 'hot', occasion },
      );
      expect(looks).toHaveLength(3);
      for (const { itemIds } of looks)
        expect(itemIds).toContain('Pink sandals');
    },
  );

  it.each([
    ['Black gym shorts', 'White tee, Blue jeans, Sneakers', 'hot', 'casual'],
    [
      'Brown loafers',
      'White shirt, Grey trousers, Black oxfords',
      'hot',
      'work',
    ],
    [
      'Black puffer',
      'Camel rollneck, Jeans, Leather biker jacket, Boots',
      'cold',
      'party',
    ],
    [
      'Grey trousers',
      'Navy jumper, White trousers, Wool coat, White sneakers',
      'cold',
      'casual',
    ],
    [
      'Black polo shirt',
      'Blue striped sweater, Grey trousers, Loafers',
      'mild',
      'work',
    ],
    [
      'Blue jeans',
      'White shirt, Black drawstring trousers, Loafers',
      'mild',
      'work',
    ],
    ['Grey joggers', 'White tee, Blue joggers, Sneakers', 'mild', 'casual'],
    ['Sneakers', 'Jumper, Jeans, Parka, Canvas shoes', 'cold', 'casual'],
    ['Black shirt', 'White shirt, Jeans, Loafers', 'mild', 'party'],
    [
      'White tee',
      'Black strapless tulle dress, Jeans, Sneakers',
      'hot',
      'casual',
    ],
  ])(
    'opens with %s, given also %s (%s, %s)',
    (name, rest, weather, occasion) => {
      const [look] = looksFrom(`${rest}, ${name}`, {
        weather,
        occasion,
        seed: null,
      });
      expect(look.itemIds).toContain(name);
    },
  );

  it.each(['Navy polo', 'White linen shirt'])(
    'keeps oxfords from a %s',
    top => {
      const [look] = looksFrom(
        `${top}, Beige chinos, Black oxfords, White sneakers`,
        { weather: 'hot', occasion: 'work', seed: null },
      );
      expect(look.itemIds).toContain('White sneakers');
    },
  );

  it('doubts that clogs go out, until they have been worn', () => {
    const names = 'White tee, Black tee, Jeans, Clogs';
    const worn = daysUsed =>
      looksFrom(names, { weather: 'mild' }, { daysUsed })[0].itemIds;
    expect(worn(() => [])).not.toContain('Clogs');
    expect(worn(() => ['2030-03-01'])).toContain('Clogs');
  });

  it('has bright boots only with quiet clothes, and at first only for a party', () => {
    const hasBoots = (dress, occasion) =>
      looksFrom(`${dress}, Black jacket, Teal boots`, {
        weather: 'cold',
        occasion,
      })[0].itemIds.includes('Teal boots');
    expect(hasBoots('Black dress', 'party')).toBe(true);
    expect(hasBoots('Burgundy dress', 'party')).toBe(false);
    expect(hasBoots('Black dress', 'work')).toBe(false);
  });

  it('keeps boots that look casual from a party dress', () => {
    const firstWith = boots =>
      stylistOf([...closet('Black dress, Black coat'), boots]).suggest({
        weather: 'cold',
        occasion: 'party',
      }).looks[0];
    expect(firstWith(piece('Boots')).itemIds).toContain('Boots');
    expect(firstWith(piece('Boots', { formality: 'casual' }))).toMatchObject({
      itemIds: ['Black dress', 'Black coat'],
      missing: 'Missing: party shoes to go with it.',
    });
  });

  it('wears plain dark heels to work, though they look formal', () => {
    const shoesWith = name =>
      stylistOf([
        ...closet('Blue dress, Grey coat'),
        piece(name, { formality: 'formal' }),
      ]).suggest({ weather: 'mild', occasion: 'work', fewestPieces: 1 })
        .looks[0].itemIds;
    expect(shoesWith('Black heels')).toContain('Black heels');
    expect(shoesWith('Gold heels')).not.toContain('Gold heels');
  });

  it('says that jeans and sneakers need a collar for work', () => {
    const noteOn = top =>
      looksFrom(`${top}, Jeans, White sneakers`, {
        weather: 'mild',
        occasion: 'work',
      })[0].missing;
    expect(noteOn('Navy sweater')).toMatch(/shoes/);
    expect(noteOn('White shirt')).toBeFalsy();
  });

  it('keeps a black blazer from navy tailoring', () => {
    const { looks } = stylistOf(
      closet(
        'White shirt, Navy tailored trousers, Black blazer, Black loafers',
      ),
    ).suggest({ weather: 'mild', occasion: 'work' });
    expect(looks[0].itemIds).toContain('Navy tailored trousers');
    expect(looks[0].itemIds).not.toContain('Black blazer');
  });

  it('keeps a leather jacket from track pants', () => {
    const [look] = looksFrom(
      'Hoodie, Track pants, Leather jacket, Bomber jacket, Sneakers',
      { weather: 'cold' },
    );
    expect(look.itemIds).toContain('Bomber jacket');
  });

  it('has no tie on a linen shirt', () => {
    expect(scoreOf('White linen shirt, Navy suit, Navy tie')).toBe(-Infinity);
    expect(scoreOf('White shirt, Navy suit, Navy tie')).not.toBe(-Infinity);
  });

  it('does not owe an evening’s tone to plain cords', () => {
    const names = 'White tee, Navy shirt, Grey jumper, Black cords, Sneakers';
    const reasons = looksFrom(names, { occasion: 'party' }).map(
      it => it.reason,
    );
    expect(reasons.join()).toContain('The shirt makes it smart enough');
    expect(reasons.join()).not.toContain('trousers set the tone');
  });

  it('has trousers for work before jeans, though they were worn this week', () => {
    const lastWorn = { 'Black trousers': '2030-04-13' };
    const [look] = looksFrom(
      'White blouse, Black jeans, Black trousers, Black heels',
      { weather: 'mild', occasion: 'work' },
      { daysUsed: id => [lastWorn[id] ?? '2030-03-01'] },
    );
    expect(look.itemIds).toContain('Black trousers');
  });
});
