import { describe, expect, it } from 'vitest';

import { closet, piece, stylistOf, TODAY } from '../../../test/closet';
import { addDays } from '../../basics/dates';
import { traitsOf } from '../../catalogue';
import { withPiece } from '../pieces';

import { conditionsFor, suggestName, tasteOfNames } from '.';

const ago = days => addDays(TODAY, -days);
const ids = ranked => ranked.map(it => it.itemId);

describe('the owner', () => {
  const garments = closet('Tee 1, Tee 2, Jeans 1, Jeans 2, Sneakers');
  const looks = history => stylistOf(garments, history).suggest().looks;

  it.each(['Tee 1', 'Tee 2'])(
    'is offered a neglected piece first, and told why: %s',
    name => {
      const [look] = looks({
        daysUsed: id => [ago(id === name ? 50 : 5 + id.length)],
      });
      expect(look.itemIds).toContain(name);
      expect(look.reason).toBe(`${name} not worn for 7 weeks`);
    },
  );

  it.each(['Tee 1', 'Tee 2'])(
    'is not offered yesterday’s top first: %s',
    name => {
      const [look] = looks({
        daysUsed: id => [ago(id === name ? 1 : 5 + id.length)],
      });
      expect(look.itemIds).not.toContain(name);
    },
  );

  it('is not offered first what is planned for tomorrow', () => {
    const [{ itemIds }] = looks({});
    const [next] = looks({
      calendarEntries: [{ date: ago(-1), itemIds, state: 'planned' }],
    });
    expect(next.itemIds).not.toEqual(itemIds);
  });

  it.each(['Boots 1', 'Boots 2'])(
    'is not given the same shoes all week when planning: %s',
    boots => {
      const stylist = stylistOf(
        closet('Tee 1, Tee 2, Jeans, Boots 1, Boots 2'),
        {
          calendarEntries: [
            {
              date: ago(-2),
              itemIds: ['Tee 1', 'Jeans', boots],
              state: 'planned',
            },
          ],
        },
      );
      expect(
        stylist.complete({ keep: ['Tee 2'] }).looks[0].itemIds,
      ).not.toContain(boots);
    },
  );

  it('never sees a dismissed look again', () => {
    const [dismissed, ...others] = looks({});
    const left = looks({ dismissedLooks: [dismissed] });
    expect(left.map(it => it.itemIds).sort()).toEqual(
      others.map(it => it.itemIds).sort(),
    );
    expect(
      stylistOf(garments, { dismissedLooks: looks({}) }).suggest().missing,
    ).toContain('that you have not turned down');
  });

  it.each(['Jeans 1', 'Jeans 2'])(
    'teaches it pairings by saving, wearing and dismissing: %s',
    jeans => {
      const look = { itemIds: ['Tee 1', jeans], date: ago(90), state: 'worn' };
      const best = history =>
        stylistOf(garments, history).rank('bottom', ['Tee 1'])[0].itemId;
      expect(best({ outfits: [look] })).toBe(jeans);
      expect(best({ calendarEntries: [look] })).toBe(jeans);
      expect(best({ dismissedLooks: [look] })).not.toBe(jeans);
    },
  );
});

describe('reasons', () => {
  it.each([
    [
      'Red tee, Black jeans, White sneakers',
      {},
      'Black lets the red T-shirt stand out',
    ],
    [
      'White shirt, Blue jeans, White sneakers',
      {},
      'The sneakers pick up the white of the shirt',
    ],
    [
      'White shirt, Navy chinos, Brown loafers',
      {},
      'White and navy are easy together',
    ],
    ['Striped tee, Jeans', {}, 'Denim lets the striped T-shirt stand out'],
    [
      'Sweater, Jeans, Coat',
      { weather: 'cold' },
      'The sweater and coat keep out the cold',
    ],
    [
      'Red floral shirt, Green checked skirt',
      {},
      'Red floral shirt with Green checked skirt',
    ],
    [
      'Shirt, Jeans, Loafers',
      { occasion: 'work' },
      'The shirt and loafers smarten up jeans for work',
    ],
    ['Tee, Jeans, Raincoat', { rain: true }, 'The raincoat keeps the rain off'],
  ])('are true of %s', (names, conditions, reason) => {
    const stylist = stylistOf(closet(names), { daysUsed: () => [ago(10)] });
    expect(stylist.suggest(conditions).looks[0].reason).toBe(reason);
  });

  it.each([
    [
      'Grey shirt, Navy chinos, Navy loafers',
      'The shirt and chinos make an easy colour match',
    ],
    ['Striped shirt, Black jeans', 'The jeans balance the striped shirt'],
  ])('name no neutral that a camera saw in %s', (names, reason) => {
    const garments = names
      .split(', ')
      .map(name => piece(name, { cutoutKey: 'key' }));
    expect(stylistOf(garments).suggest().looks[0].reason).toBe(reason);
  });
});

describe('taste', () => {
  it.each([
    [
      'black lace dress, black pumps, gold clutch',
      'black lace dress, running shoes, canvas backpack',
    ],
    ['wool sweater, jeans, suede boots', 'wool sweater, jeans, flip flops'],
    ['tank top, denim shorts, sandals', 'wool coat, denim shorts, sandals'],
  ])('prefers %s to %s', (better, worse) => {
    expect(tasteOfNames(better.split(', '))).toBeGreaterThan(
      tasteOfNames(worse.split(', ')),
    );
  });

  it('scores names that it cannot read', () => {
    expect(
      [[], ['x'], ['', 'куртка', 'constructor']]
        .map(tasteOfNames)
        .every(Number.isFinite),
    ).toBe(true);
  });

  it('ranks a tray by match, then the unsuitable, then the unavailable', () => {
    const stylist = stylistOf([
      piece('Loafers', { inLaundry: true }),
      { ...piece('Boots'), status: 'sold' },
      ...closet(
        'Running shoes, Canvas sneakers, Black heels, Black silk dress',
      ),
    ]);
    const ranked = stylist.rank('shoes', ['Black silk dress'], {
      occasion: 'party',
    });
    expect(ids(ranked)).toEqual([
      'Black heels',
      'Canvas sneakers',
      'Running shoes',
      'Loafers',
    ]);
    expect(ranked.map(it => it.fit)).toEqual([
      'best',
      'clash',
      'occasion',
      null,
    ]);
    expect(stylist.rank('shoes', []).every(it => it.fit === null)).toBe(true);
  });

  it('calls no more than a third of a tray best or great', () => {
    const stylist = stylistOf(
      closet(
        'White tee, Grey tee, Black tee, White shirt, Navy polo, Cream blouse, Blue jeans',
      ),
    );
    const fits = stylist.rank('base', ['Blue jeans']).map(it => it.fit);
    expect(fits[0]).toBe('best');
    expect(fits.slice(2)).not.toContain('great');
  });

  it('swaps a jumper for a cardigan only if there is a top under it', () => {
    const garments = closet('Jumper, Shirt, Cardigan, Jeans');
    const swaps = itemIds =>
      ids(stylistOf(garments).swaps(garments[0], itemIds));
    expect(swaps(['Jumper', 'Jeans'])).toEqual(['Shirt']);
    expect(swaps(['Shirt', 'Jumper', 'Jeans'])).toEqual(['Cardigan']);
  });

  it('appraises any look, and dresses around an imagined piece from a pool', () => {
    const garments = closet(
      'White tee, Blue jeans, White sneakers, Heels, Gym shorts',
    );
    const [tee, jeans, sneakers, heels, shorts] = garments;
    const stylist = stylistOf(garments);
    expect(stylist.appraise([tee, jeans, sneakers]).isGood).toBe(true);
    expect(
      stylist.appraise([tee, jeans, sneakers], { weather: 'cold' }).isGood,
    ).toBe(false);
    expect(stylist.appraise([tee, shorts, heels]).score).toBe(-Infinity);
    const request = {
      imagined: [piece('Red shirt')],
      pool: [jeans, heels],
      seed: null,
    };
    expect(stylist.suggest(request).looks).toMatchObject([
      { itemIds: ['Red shirt', 'Blue jeans', 'Heels'] },
    ]);
  });

  it('puts a jacket, not a blazer, over a hoodie', () => {
    const stylist = stylistOf(closet('Hoodie, Blazer, Jacket'));
    expect(ids(stylist.rank('layer', ['Hoodie']))).toEqual([
      'Jacket',
      'Blazer',
    ]);
  });

  it('advises a bottom to a closet of tops, and no skirt to someone with none', () => {
    const addition = stylistOf(
      closet('White tee, Grey tee, Red shirt, Green sweater, Blue jeans'),
    ).bestAddition();
    expect(addition.slot).toBe('bottom');
    expect(`${addition.colour} ${addition.type}`).not.toMatch(
      /skirt|blue jeans/,
    );
    expect(addition.newOutfits).toBeGreaterThan(1);
    expect(stylistOf([]).bestAddition()).toBeNull();
  });
});

describe('names', () => {
  it.each([
    ['Navy striped T-shirt', 't-shirt', 'navy', 'striped'],
    ['Shirt dress', 'dress', null, null],
    ['White dress shirt', 'shirt', 'white', null],
    ['Boot cut jeans with belt', 'jeans', null, null],
    ['Ankle boots, block heel', 'boots', null, null],
    ['Off-white high tops', 'sneakers', 'cream', null],
    ['Long-sleeve tee', 'long-sleeve', null, null],
    ['Short sleeve top', 't-shirt', null, null],
    ['Maroon floral print PANTS', 'trousers', 'burgundy', 'floral'],
    ['Kettle', null, null, null],
  ])('reads %s', (name, type, colour, pattern) => {
    expect(traitsOf(piece(name))).toMatchObject({ type, colour, pattern });
  });

  it.each([
    ['Burgundy skirt, Striped tee', 'Stripes and burgundy'],
    ['White shirt, Blue jeans', 'White and denim'],
    ['Black tee, Black skirt', 'All in black'],
    ['Heels, Little black dress', 'Little black dress'],
  ])('names %s', (names, name) => {
    expect(suggestName(closet(names))).toBe(name);
  });
});

it('replaces what a new piece clashes with', () => {
  const adding = name =>
    withPiece(closet('Tee, Jeans, Boots, Hat'), piece(name))
      .map(it => it.name)
      .join(' ');
  expect(adding('Dress')).toBe('Dress Boots Hat');
  expect(adding('Skirt')).toBe('Tee Skirt Boots Hat');
  expect(adding('Jumper')).toBe('Tee Jeans Jumper Boots Hat');
  expect(adding('Suit')).toBe('Tee Suit Boots Hat');
  expect(adding('Bag')).toBe('Tee Jeans Boots Hat Bag');
  expect(adding('Beanie')).toBe('Tee Jeans Boots Beanie');
});

it('styles a piece for conditions that suit it', () => {
  const today = { weather: 'hot', rain: false, occasion: 'sport' };
  expect(conditionsFor(closet('Wool coat'), today)).toEqual({
    weather: 'mild',
    rain: false,
    occasion: 'casual',
  });
  expect(conditionsFor(closet('Tee'), today)).toEqual(today);
});
