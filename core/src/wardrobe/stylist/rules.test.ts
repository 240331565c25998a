import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anyCloset, closet, piece, stylistOf } from '../../../test/closet';
import { allKinds, isA, traitsOf } from '../../catalogue';
import { COLOURS, OCCASIONS, SLOT_OF_TYPE, WEATHERS } from '../../schemas';

const WEARABLES = allKinds().filter(kind => kind.garment && !kind.isGroup);
const STAPLES = [
  'shirt',
  'jeans',
  'trousers',
  'sweater',
  'suit',
  'tie',
  'tights',
  'joggers',
];

const namedCloset = fc
  .array(
    fc.tuple(
      fc.constantFrom(...COLOURS),
      fc.constantFrom('', '', '', '', 'wool', 'linen', 'floral', 'suede'),
      fc.oneof(
        {
          weight: 4,
          arbitrary: fc.constantFrom(...WEARABLES.map(it => it.noun)),
        },
        { weight: 1, arbitrary: fc.constantFrom(...STAPLES) },
      ),
      fc.nat(9),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map(rows =>
    rows.map(([colour, cloth, noun, lot], at) => ({
      ...piece(`${colour} ${cloth} ${noun}`, {
        inLaundry: lot === 0,
        occasions: lot === 1 ? { work: false } : null,
      }),
      id: `piece-${at}`,
    })),
  );
const tailoredCloset = fc.subarray(
  closet(
    'White shirt, Polo, Tee, Blouse, Turtleneck, Navy suit, Grey blazer, Trousers, Red tie, Brogues',
  ),
  { minLength: 7 },
);
const anyGarments = fc.noBias(
  fc.oneof(namedCloset, tailoredCloset, anyCloset(0, 60)),
);

const anyConditions = fc.record({
  weather: fc.constantFrom(undefined, ...WEATHERS),
  rain: fc.constantFrom(false, false, true),
  occasion: fc.constantFrom(undefined, ...OCCASIONS),
  seed: fc.nat(9),
});

const isClean = ({ status, clothing }) =>
  status === 'active' && !clothing.inLaundry && !clothing.skipSuggestions;
const staysHome = ({ kind, wornTo }) =>
  !isA(kind, 'tights') && wornTo.every(it => it === 'home' || it === 'swim');
const slot = ({ type }) => SLOT_OF_TYPE[type];

/** Every look of many closets, each piece with its traits. */
const LOOKS = fc
  .sample(fc.tuple(anyGarments, anyConditions), { seed: 4, numRuns: 500 })
  .flatMap(([garments, day]) => {
    const all = garments.map(it => ({ ...it, ...traitsOf(it) }));
    return stylistOf(garments)
      .suggest(day)
      .looks.map(look => ({
        ...look,
        ...day,
        all,
        worn: all.filter(({ id }) => look.itemIds.includes(id)),
      }));
  });

/** Holds a rule, restated without the code under test, for the looks it speaks of. */
function holds(applies, rule) {
  const looks = LOOKS.filter(applies);
  expect(looks.length).toBeGreaterThan(5);
  expect(
    looks
      .filter(look => !rule(look))
      .map(
        ({ worn, weather, occasion, missing }) =>
          `${weather} ${occasion}: ${worn.map(it => it.name)}. ${missing}`,
      ),
  ).toEqual([]);
}
const always = () => true;
const has =
  type =>
  ({ worn }) =>
    worn.some(it => it.type === type);

describe('over random closets', () => {
  it('a look has 2 to 6 clean pieces, of which one covers the legs', () => {
    holds(always, ({ worn, itemIds }) => {
      const legs = worn.filter(
        it => it.twoPiece || ['bottom', 'one-piece'].includes(slot(it)),
      );
      return (
        worn.length === itemIds.length &&
        worn.length >= 2 &&
        worn.length <= 6 &&
        worn.every(isClean) &&
        legs.length === 1 &&
        worn.some(it => ['top', 'one-piece'].includes(slot(it)))
      );
    });
  });

  it('there is at most one base top, one coat and one pair of shoes', () => {
    holds(always, ({ worn }) =>
      [
        it => it.layer === 'base' && slot(it) === 'top',
        it => it.layer === 'outer',
        it => slot(it) === 'shoes',
      ].every(test => worn.filter(test).length <= 1),
    );
  });

  it('sleepwear, slippers, underwear and swimwear never go out', () => {
    holds(always, ({ worn }) => !worn.some(staysHome));
  });

  it('all that is under the coat shares a step of dressiness', () => {
    holds(always, ({ worn }) =>
      [0, 1, 2, 3, 4, 5].some(step =>
        worn.every(
          ({ layer, dressiness: [least, most] }) =>
            layer === 'outer' || (least <= step && step <= most),
        ),
      ),
    );
  });

  it('a suit is worn with no other jacket indoors, and a tie with a collar', () => {
    holds(has('suit'), look => !has('blazer')(look));
    holds(has('tie'), ({ worn }) => worn.some(it => it.collar === 'shirt'));
  });

  it('cold has a coat if one is clean, or says that it has none, and bares nothing', () => {
    const isCoat = it => it.layer === 'outer' && !isA(it.kind, 'gilet');
    const isCold = ({ weather }) => weather === 'cold';
    holds(isCold, ({ all, worn, missing }) =>
      all.some(
        it =>
          isCoat(it) && isClean(it) && !staysHome(it) && !it.clothing.occasions,
      )
        ? worn.some(isCoat)
        : worn.some(isCoat) || missing.includes('a warm coat'),
    );
    holds(isCold, look => !has('shorts')(look) && !has('sandals')(look));
  });

  it('hot has nothing heavy', () => {
    holds(
      ({ weather }) => weather === 'hot',
      ({ worn }) =>
        worn.every(
          it =>
            it.warmth !== 'warm' &&
            it.season !== 'winter' &&
            !['coat', 'sweater', 'hoodie', 'boots', 'gloves'].includes(it.type),
        ),
    );
  });

  it('rain has a waterproof or says that it has none, and spoils no shoes', () => {
    holds(
      ({ rain }) => rain,
      ({ worn, missing }) =>
        (worn.some(it => it.layer === 'outer' && it.rain === 'proof') ||
          /coat|umbrella|cold/.test(missing)) &&
        !worn.some(it => slot(it) === 'shoes' && it.rain === 'poor'),
    );
  });

  it('a look that is not up to work or a party, or has no shoes, says so', () => {
    holds(
      ({ occasion, worn }) =>
        (occasion === 'work' || occasion === 'party') &&
        worn.some(it => it.formality === 'sporty' || it.dressiness[1] < 2),
      ({ missing }) => missing,
    );
    holds(
      ({ worn }) => !worn.some(it => slot(it) === 'shoes'),
      ({ missing }) => missing.includes('shoes'),
    );
  });

  it.each([
    ['a warm coat', it => it.layer === 'outer' && it.clo >= 0.6],
    ['a warm layer', it => it.type === 'sweater' && it.season === 'winter'],
    ['a raincoat', it => isA(it.kind, 'rain-jacket') && !it.fabric],
    ['a smarter coat', it => isA(it.kind, 'overcoat') && it.rain !== 'poor'],
    ['a smarter top', it => isA(it.kind, 'dress-shirt') && !it.fabric],
    [
      'smarter trousers',
      it => isA(it.kind, 'chinos') && it.fabric === 'cotton',
    ],
    ['smarter shoes', it => isA(it.kind, 'loafers') && !it.fabric],
  ])('%s is never called missing while one is clean', (what, isOne) => {
    const isToHand = it =>
      isOne(it) && isClean(it) && !staysHome(it) && !it.clothing.occasions;
    holds(
      ({ all }) => all.some(isToHand),
      ({ missing = '' }) => !missing.includes(what),
    );
  });

  it('tights go under a short dress or skirt in the cold, and nowhere else', () => {
    const isTights = it => isA(it.kind, 'tights');
    holds(
      ({ worn }) => worn.some(isTights),
      look =>
        look.weather === 'cold' && (has('dress')(look) || has('skirt')(look)),
    );
  });

  it('joggers never meet polished shoes', () => {
    holds(
      ({ worn }) => worn.some(it => isA(it.kind, 'joggers')),
      ({ worn }) =>
        !worn.some(it => slot(it) === 'shoes' && it.dressiness[1] > 3),
    );
  });

  it('what the owner keeps from work stays away', () => {
    holds(
      ({ occasion }) => occasion === 'work',
      ({ worn }) => worn.every(it => it.clothing.occasions?.work !== false),
    );
  });

  it('a reason names only the look’s own colours, and no history that there is not', () => {
    holds(always, ({ reason, worn }) => {
      const named = COLOURS.filter(it =>
        new RegExp(`\\b${it}\\b`, 'i').test(reason),
      );
      return (
        !/^$|null|undefined|not worn/.test(reason) &&
        named.every(colour => worn.some(it => it.colour === colour))
      );
    });
  });

  it('looks differ, hold the kept pieces, and are never missing without a word', () => {
    fc.assert(
      fc.property(
        anyGarments,
        anyConditions,
        fc.nat(5),
        (garments, day, kept) => {
          const keep = garments.slice(0, kept).map(it => it.id);
          const { looks, missing } = stylistOf(garments).suggest({
            ...day,
            keep,
          });
          expect(missing === null).toBe(looks.length > 0);
          expect(
            new Set(looks.map(it => it.itemIds.toSorted().join())).size,
          ).toBe(looks.length);
          for (const { itemIds } of looks) {
            expect(itemIds).toEqual(expect.arrayContaining(keep));
            expect(itemIds.length).toBeLessThanOrEqual(6);
          }
        },
      ),
      { seed: 5, numRuns: 200 },
    );
  });
});

describe('the first look', () => {
  const first = (names, conditions) =>
    stylistOf(closet(names)).suggest(conditions).looks[0];

  it.each([
    ['White shirt, Jeans, Navy jumper, Jacket, Boots', 'cold', 'casual'],
    [
      'White shirt, Grey trousers, Navy blazer, Overcoat, Brogues',
      'cold',
      'work',
    ],
    ['Navy dress, Cream cardigan, Ballet flats', 'mild', 'casual'],
    ['White shirt, Navy suit, Brogues, Burgundy tie', 'mild', 'work'],
    ['Navy dress, Overcoat, Boots, Black tights', 'cold', 'work'],
    ['White tee, Dungarees, Sneakers', 'mild', 'casual'],
  ])('layers all of %s', (names, weather, occasion) => {
    const { itemIds, missing } = first(names, { weather, occasion });
    expect([itemIds.join(', '), missing]).toEqual([names, undefined]);
  });

  it('keeps a suit together that was added as two pieces', () => {
    const { looks } = stylistOf(
      closet(
        'White shirt, Blue shirt, Navy suit jacket, Navy suit trousers, Beige chinos, Jeans, Brogues',
      ),
    ).suggest({ weather: 'mild', occasion: 'work' });
    const suited = looks.filter(it => /suit/.test(it.itemIds.join()));
    expect(suited).not.toEqual([]);
    for (const { itemIds } of suited)
      expect(itemIds.join()).toMatch(/suit trousers.*suit jacket/);
  });

  it.each([
    ['Sweater, Jeans, Boots', { weather: 'cold' }, 3, 'a warm coat'],
    ['Sweater, Jeans, Boots', { rain: true }, 3, 'a raincoat or an umbrella'],
    ['Shirt, Jeans, Running shoes', { occasion: 'work' }, 3, 'smarter shoes'],
    ['Hoodie, Jeans, Boots', { occasion: 'party' }, 3, 'a dressier top'],
    [
      'Tee, Gym shorts, Heels, Slippers',
      { occasion: 'sport' },
      2,
      'sports shoes to go with it',
    ],
  ])('from %s is the nearest for %j, and says so', (names, day, size, lack) => {
    const { itemIds, missing } = first(names, day);
    expect([itemIds.length, missing]).toEqual([size, `Missing: ${lack}.`]);
  });

  it('blames the heat when the smart shoes are too warm for it', () => {
    const day = { weather: 'hot', occasion: 'work' };
    expect(
      first('Polo, Chinos, Running shoes, Chelsea boots', day).missing,
    ).toBe('Missing for the heat: smarter shoes.');
  });

  it('gives a caveat, and calls nothing missing, when the closet has what a look lacks', () => {
    const garments = closet('Dress, Bomber jacket, Heels, Ski jacket');
    const { missing } = stylistOf(garments).appraise(garments.slice(0, 3), {
      weather: 'cold',
    });
    expect(missing).toBe('Light for a cold day.');
  });

  it('leaves children’s clothes out, unless one of them is being styled', () => {
    const stylist = stylistOf(
      closet('Baby blue shirt, Chinos, Kids tee, Toddler jeans'),
    );
    const looks = request =>
      stylist.suggest(request).looks.map(it => it.itemIds.join());
    expect(looks({})).toEqual(['Baby blue shirt,Chinos']);
    expect(looks({ keep: ['Kids tee'] })[0]).toBe('Kids tee,Toddler jeans');
  });

  it('is not the same for work and a party', () => {
    const names = 'White shirt, Navy polo, Black trousers, Blue jeans, Loafers';
    const [work, party] = ['work', 'party'].map(
      occasion => first(names, { occasion }).itemIds,
    );
    expect(party).not.toEqual(work);
  });

  it('follows the owner’s word over the kind', () => {
    const garments = [
      piece('Hoodie', { occasions: { work: true } }),
      piece('Shirt', { occasions: { work: false } }),
      ...closet('Chinos, Loafers'),
    ];
    expect(
      stylistOf(garments).suggest({ occasion: 'work' }).looks,
    ).toMatchObject([
      { itemIds: ['Hoodie', 'Chinos', 'Loafers'], missing: undefined },
    ]);
  });
});

describe('when no look is possible', () => {
  const washing = [piece('Tee'), piece('Jeans', { inLaundry: true })];
  const extras = 'Hat, Bag, Belt, Watch, Scarf';

  it.each([
    [[], {}, 'You need a top and a bottom.'],
    [
      closet('Tee, Shorts'),
      { weather: 'cold', rain: true },
      'You need a bottom for a cold, wet day.',
    ],
    [
      closet('Dress shirt, Gym shorts'),
      {},
      'You need a top and a bottom that go together.',
    ],
    [closet('Dress'), {}, 'You need shoes or a layer to go with it.'],
    [
      closet('Tee, Gift'),
      {},
      'You need a bottom. Your closet has 1 piece with no type yet.',
    ],
    [
      washing,
      {},
      'You need a bottom. The laundry holds 1 piece that might do.',
    ],
    [washing, { keep: ['Jeans'] }, '“Jeans” is in the laundry.'],
    [
      closet('Tee, Jeans'),
      { keep: ['Lost'] },
      'A piece that you chose is no longer in your closet.',
    ],
    [
      closet(`Tee, Jeans, ${extras}`),
      { keep: extras.split(', ') },
      'A look holds up to 6 pieces. Keep fewer to leave room.',
    ],
  ])('it says why (%#)', (garments, request, missing) => {
    expect(stylistOf(garments).suggest(request)).toEqual({
      looks: [],
      missing,
    });
  });

  it('still completes what the owner chose by hand', () => {
    const [look] = stylistOf(washing).complete({ keep: ['Jeans'] }).looks;
    expect(look.itemIds).toEqual(['Tee', 'Jeans']);
  });
});
