import { describe, expect, it } from 'vitest';

import { closet, piece, stylistOf } from '../../../test/closet';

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
    ['Navy tee, Jeans, Navy hoodie, Sneakers', 'mild', 'casual'],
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
    [
      'White sleeveless dress, Overcoat, Heels',
      { weather: 'cold', occasion: 'party' },
      3,
      'a warm layer',
    ],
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

  it('does not pass off a jumper and jeans as party wear for the shirt beneath', () => {
    const pieces = closet('Shirt, Green sweater, Jeans, Overcoat, Boots');
    const noteFor = occasion =>
      stylistOf(pieces).appraise(pieces, { weather: 'cold', occasion }).missing;
    expect(noteFor('party')).toBe('The top is a stretch for a party.');
    expect(noteFor('work')).toBeUndefined();
  });

  it.each([
    ['Blue shirt, Grey trousers, Loafers', 'More daytime than party.'],
    ['Checked dress, Heels', 'More daytime than party.'],
    ['Polo, Chinos, Black blazer, Loafers', 'More daytime than party.'],
    ['Black shirt, Grey trousers, Loafers', undefined],
    ['White shirt, Jeans, Heels', undefined],
  ])('says whether %s is daywear at a party', (names, note) => {
    const pieces = closet(names);
    const stylist = stylistOf([...pieces, piece('Black dress')]);
    expect(stylist.appraise(pieces, { occasion: 'party' }).missing).toBe(note);
  });

  it('misses evening wear in a closet of office wear, until the owner says otherwise', () => {
    const noteWith = shirt =>
      stylistOf([shirt, ...closet('Chinos, Loafers')]).suggest({
        occasion: 'party',
      }).looks[0].missing;
    expect(noteWith(piece('Shirt'))).toBe('Missing: party clothes.');
    expect(
      noteWith(piece('Shirt', { occasions: { party: true } })),
    ).toBeUndefined();
  });

  it('does not lead with a blouse that looks padded', () => {
    const padded = piece('White blouse', { warmth: 'warm' });
    const pieces = [padded, ...closet('Pencil skirt, Floral dress, Heels')];
    const day = { weather: 'mild', occasion: 'work' };
    expect(stylistOf(pieces).suggest(day).looks[0].itemIds).toEqual([
      'Floral dress',
      'Heels',
    ]);
  });

  it('never has a jacket with sandals, or praises a print that two layers hide', () => {
    const looksOf = (names, weather) =>
      stylistOf(closet(names)).suggest({ weather, occasion: 'casual' }).looks;
    for (const look of looksOf('Floral dress, Bomber jacket, Sandals', 'mild'))
      expect(look.itemIds).toHaveLength(2);
    const layered = looksOf(
      'Graphic tee, Black joggers, Black track jacket, Red ski jacket, Blue ski jacket, Sneakers',
      'cold',
    ).filter(it => it.itemIds.includes('Black track jacket'));
    expect(layered.length).toBeGreaterThan(1);
    expect(layered.map(it => it.reason).join()).not.toContain('stand out');
  });

  it('does not credit loafers with an evening out', () => {
    const { reason } = first('Navy dress, Loafers', { occasion: 'party' });
    expect(reason).toBe('The dress sets the tone for an evening out');
  });

  it('blames the heat when the smart shoes are too warm for it', () => {
    const day = { weather: 'hot', occasion: 'work' };
    expect(
      first('Polo, Chinos, Running shoes, Chelsea boots', day).missing,
    ).toBe('Missing for the heat: smarter shoes.');
  });

  it('does not blame the heat when there are no smart shoes at all', () => {
    const day = { weather: 'hot', occasion: 'work' };
    expect(first('Polo, Chinos', day).missing).toBe(
      'Missing: work shoes to go with it.',
    );
  });

  it('says when what is missing may only be mislabelled as a child’s', () => {
    const { missing } = first('Sweater, Jeans, Boots, Kids parka', {
      weather: 'cold',
    });
    expect(missing).toBe(
      'Missing: a warm coat. Pieces labelled as a child’s are left out.',
    );
  });

  it('is a party dress that no shoes suit, where one piece may be a look', () => {
    const names = 'Navy dress, Checked shirt, Jeans, Sneakers';
    const day = {
      weather: 'hot',
      occasion: 'party',
      fewestPieces: 1,
      count: 1,
    };
    expect(first(names, day)).toMatchObject({
      itemIds: ['Navy dress'],
      missing: 'Missing: party shoes to go with it.',
    });
  });

  it('for a cold party is a dress, though only a jumper would be warm enough', () => {
    const names =
      'Black dress, White shirt, Grey sweater, Jeans, Leather jacket, Boots';
    expect(first(names, { weather: 'cold', occasion: 'party' })).toMatchObject({
      itemIds: ['Black dress', 'Leather jacket', 'Boots'],
      missing: 'Missing: a warm coat.',
    });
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

  it('passes over a top that is labelled casual for work, or says what it lacks', () => {
    const garments = [
      piece('White blouse', { formality: 'casual' }),
      ...closet('Green polo, Chinos, Loafers'),
    ];
    expect(
      stylistOf(garments).suggest({ occasion: 'work' }).looks,
    ).toMatchObject([
      { itemIds: ['Green polo', 'Chinos', 'Loafers'], missing: undefined },
      { missing: 'The top is a stretch for work.' },
    ]);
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
