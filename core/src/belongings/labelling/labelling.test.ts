import { describe, expect, it } from 'vitest';

import { memoryAccount } from '../../../test/memoryAccount';
import { kindById, traitsOf } from '../../catalogue';
import { newId, update } from '../../records';

import { correct, fillBlanks, likeliestKinds, UNNAMED } from '.';

function homeWith(fields) {
  const home = memoryAccount();
  const idOf = name => home.named('categories', name).id;
  const { category, ...given } = fields;
  const id = home.add('items', {
    photoKeys: [newId()],
    ...given,
    ...(category && { categoryId: idOf(category) }),
  });
  const item = () => home.item(id);
  const shown = () => ({
    ...item(),
    category: home.replica.tables.categories[item().categoryId].name,
  });
  const edit = said => correct([item()], said, home.rows('categories'));
  return {
    home,
    idOf,
    item,
    edit,
    say(said) {
      home.save(...edit(said).changes);
      return shown();
    },
    see({ category: name = undefined, ...draft }) {
      const seen = fillBlanks(
        item(),
        { ...draft, categoryId: name && idOf(name) },
        home.rows('categories'),
      );
      home.save(update('items', id, seen, { suggested: true }));
      return shown();
    },
  };
}

const KETTLE = {
  name: 'Kettle',
  kindId: 'electric-kettle',
  category: 'Appliances',
};
const SHIRT = {
  name: 'Navy shirt',
  kindId: 'shirt',
  category: 'Clothing',
  clothing: { type: 'shirt', colour: 'navy' },
};

describe('a correction', () => {
  it('of the kind takes the name, category and life along, and can be undone', () => {
    const { home, item, edit } = homeWith(KETTLE);
    const before = item();
    const { changes, undo } = edit({ kindId: 'television' });
    home.save(...changes);
    expect(item()).toMatchObject({
      name: 'Television',
      categoryId: home.named('categories', 'Electronics').id,
      lifeYears: kindById('television').life,
    });
    home.save(...undo);
    expect(item()).toEqual({ ...before, updatedAt: expect.anything() });
  });

  it('of the kind moves a thing out of the wardrobe and into it', () => {
    const { say } = homeWith(SHIRT);
    expect(say({ kindId: 'blanket' })).toMatchObject({
      name: 'Blanket',
      category: 'Household',
      clothing: null,
    });
    expect(say({ kindId: 'coat' })).toMatchObject({
      name: 'Coat',
      category: 'Clothing',
      clothing: { type: 'coat' },
    });
  });

  it('of a colour renames only what was named by its labels', () => {
    const black = { clothing: { colour: 'black' } };
    expect(homeWith(SHIRT).say(black).name).toBe('Black shirt');
    expect(homeWith({ ...SHIRT, name: 'Lucky shirt' }).say(black).name).toBe(
      'Lucky shirt',
    );
  });

  it.each([
    ['Navy tank top', 'tank', 'summer'],
    ['Navy shorts', 'shorts', 'summer'],
    ['Navy sandals', 'sandals', 'summer'],
    ['Navy sweater', 'sweater', 'winter'],
    ['Navy coat', 'coat', 'winter'],
    ['Navy boots', 'boots', 'winter'],
  ])(
    'of the type of a %s that 1.0.0 labelled takes its name and season along',
    (name, type, season) => {
      const { say } = homeWith({
        name,
        clothing: { type, season, colour: 'navy' },
      });
      const jeans = say({ clothing: { type: 'jeans' } });
      expect([jeans.name, traitsOf(jeans).season]).toEqual([
        'Navy jeans',
        'all',
      ]);
    },
  );

  it('leaves what the owner set earlier, even where it was the usual', () => {
    const { say, idOf } = homeWith({
      name: 'Navy shorts',
      clothing: { season: 'summer' },
    });
    say({ clothing: { season: 'summer' } });
    expect(say({ kindId: 'coat' }).clothing).toMatchObject({
      type: 'coat',
      season: 'summer',
    });
    say({ categoryId: idOf('Sports') });
    expect(say({ kindId: 'blanket' }).category).toBe('Sports');
  });

  it('of the laundry switch changes nothing else', () => {
    const { edit } = homeWith({
      name: 'Multicoloured patterned T-shirt',
      clothing: {},
    });
    expect(edit({ clothing: { inLaundry: true } }).changes[0].fields).toEqual({
      clothing: { inLaundry: true },
    });
  });

  it('of the category brings its life, unless the item has its own', () => {
    for (const [lifeYears, expected] of [
      [undefined, 12],
      [7, 7],
    ]) {
      const { say, idOf } = homeWith({ name: 'Whatnot', lifeYears });
      expect(say({ categoryId: idOf('Furniture') }).lifeYears).toBe(expected);
    }
  });

  it.each([
    [
      { name: UNNAMED.belongings },
      'Toaster',
      { category: 'Appliances', kindId: null },
    ],
    [KETTLE, 'Gran’s vase', { category: 'Household', kindId: null }],
    [
      KETTLE,
      'Old faithful',
      { category: 'Appliances', kindId: 'electric-kettle' },
    ],
    [
      { name: 'Office chair', kindId: 'office-chair' },
      'Dad’s chair',
      { kindId: 'office-chair' },
    ],
    [{ name: 'Whatnot', category: 'Tools' }, 'Toaster', { category: 'Tools' }],
    [SHIRT, 'Blanket', { category: 'Household', clothing: null }],
    [
      SHIRT,
      'Black silk blouse',
      { clothing: { type: 'blouse', colour: 'black', fabric: 'silk' } },
    ],
    [
      { name: 'White sneakers' },
      'Blazer High 82',
      { clothing: { type: 'sneakers' } },
    ],
    [
      { name: 'Work thing', clothing: { type: 'blazer' } },
      'Best jacket',
      { clothing: { type: 'blazer' } },
    ],
  ])('of the name of %j to %s gives %j', (item, name, expected) => {
    expect(homeWith(item).say({ name })).toMatchObject({ name, ...expected });
  });

  it('that it is none of those leaves it unnamed', () => {
    const { say, idOf } = homeWith(SHIRT);
    expect(
      say({ kindId: null, inWardrobe: false, categoryId: idOf('Tools') }),
    ).toMatchObject({
      name: UNNAMED.belongings,
      kindId: null,
      clothing: null,
      lifeYears: 15,
    });
    expect(homeWith(KETTLE).say({ kindId: null })).toMatchObject({
      name: UNNAMED.belongings,
      category: 'Other',
    });
  });
});

describe('a recognised photo', () => {
  const newGarment = (clothing = {}) =>
    homeWith({ name: UNNAMED.garments, clothing });

  it('fills every blank', () => {
    expect(newGarment().see(SHIRT)).toMatchObject(SHIRT);
    expect(homeWith({ name: UNNAMED.belongings }).see(SHIRT)).toMatchObject(
      SHIRT,
    );
    expect(homeWith({ name: UNNAMED.belongings }).see(KETTLE)).toMatchObject({
      ...KETTLE,
      lifeYears: kindById('electric-kettle').life,
      setByOwner: [],
    });
  });

  it('is named after the owner’s labels', () => {
    expect(newGarment({ colour: 'black' }).see(SHIRT).name).toBe('Black shirt');
  });

  it('gives only its colour to what the owner says is something else', () => {
    const { say, see } = newGarment();
    say({ kindId: 'blouse' });
    expect(see(SHIRT)).toMatchObject({
      kindId: 'blouse',
      clothing: { type: 'blouse', colour: 'navy' },
    });
    expect(homeWith({ name: 'Vase' }).see(KETTLE)).toMatchObject({
      kindId: null,
      category: 'Household',
    });
    expect(newGarment().see(KETTLE)).toMatchObject({
      name: UNNAMED.garments,
      category: 'Clothing',
    });
  });

  it('keeps the owner’s category, life, brand and condition', () => {
    const { say, see, idOf } = homeWith({
      name: UNNAMED.belongings,
      brand: 'Mine',
      condition: 'poor',
    });
    say({ categoryId: idOf('Other'), lifeYears: 5 });
    expect(
      see({ ...KETTLE, brand: 'Seen', model: 'M1', condition: 'new' }),
    ).toMatchObject({
      name: KETTLE.name,
      category: 'Other',
      lifeYears: 5,
      brand: 'Mine',
      model: 'M1',
      condition: 'poor',
    });
  });

  it('offers its likeliest kinds; without one, the neighbours of a kind are offered', () => {
    const ids = (...given) => likeliestKinds(...given).map(({ id }) => id);
    expect(
      ids({ kinds: ['vase', 'from-a-later-release', 'toaster'], types: [] }),
    ).toEqual(['vase', 'toaster']);
    expect(ids({ types: ['tank', 'dress'] })).toEqual(['tank-top', 'dress']);
    expect(ids(undefined, kindById('chelsea-boots'))).toEqual(
      expect.arrayContaining([
        'chelsea-boots',
        kindById('chelsea-boots').broader.id,
      ]),
    );
  });
});
