import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { homeOf, itemNamed, noonOn } from '../../../test/belongings';
import { BLANK_CLOTHING, CONDITIONS, type Item, STATUSES } from '../../schemas';

import {
  adviceFacts,
  adviseOn,
  dayOfLastUse,
  tipsFor,
  worthAskingAbout,
} from '.';

const restOfHome = Array.from({ length: 500 }, (_, at) =>
  itemNamed(`Thing ${at}`, { purchasePriceMinor: 10000 }),
);
const idle = { lastUsedAt: noonOn('2026-08-18') };

function factsOf(fields: Partial<Item>, upkeepMinor = 0) {
  const item = itemNamed('Camera', {
    categoryId: 'electronics',
    purchasePriceMinor: 100000,
    purchaseDate: '2025-01-07',
    ...fields,
  });
  const home = homeOf([item, ...restOfHome]);
  return adviceFacts(item, home, 'en-US', { upkeepMinor });
}

describe('advice', () => {
  it('sells an idle appliance only if its use was ever logged', () => {
    const verdictOn = (fields: Partial<Item>) => {
      const item = itemNamed('Fridge', {
        categoryId: 'appliances',
        purchasePriceMinor: 100000,
        createdAt: noonOn('2026-01-01'),
        ...fields,
      });
      const home = homeOf([item]);
      home.categories.appliances.trackUse = true;
      return adviseOn(adviceFacts(item, home, 'en-US')).verdict;
    };
    expect([verdictOn({}), verdictOn(idle)]).toEqual(['keep', 'sell']);
  });

  it.each<[Partial<Item>, string, string]>([
    [{ useCount: 40 }, 'Keep it', 'Used 40 times, at $25 a time'],
    [
      { name: 'Sofa', purchasePriceMinor: null, purchaseDate: null },
      'Keep it',
      expect.stringMatching(
        /^Sofas last about 13 years\. It would fetch about \$\d{3}, and cost \$1,100 to replace$/,
      ),
    ],
    [{}, 'Keep it', 'About 3 years of its expected life to go'],
    [
      { ...idle, resaleValueMinor: 52000 },
      'Sell for about $520',
      'Idle 142 days and losing $200 a year',
    ],
    [
      { ...idle, purchasePriceMinor: 1500 },
      'Donate it',
      'Idle 142 days and would fetch only about $8',
    ],
    [
      { ...idle, clothing: { ...BLANK_CLOTHING, season: 'summer' } },
      'Keep it',
      'Idle 142 days, which is usual for summer clothes',
    ],
    [
      { ...idle, name: 'Parka', clothing: BLANK_CLOTHING },
      'Keep it',
      'Idle 142 days, which is usual for winter clothes',
    ],
    [
      { condition: 'poor', replacementCostMinor: 110000 },
      'Repair it',
      'In poor condition. A repair under $550 beats buying new',
    ],
    [
      {
        condition: 'poor',
        replacementCostMinor: 110000,
        purchaseDate: '2023-01-07',
      },
      'Repair it',
      'In poor condition. A repair under $220 beats buying new',
    ],
    [
      { condition: 'poor', warrantyEnd: '2027-03-01' },
      'Repair it',
      'In poor condition and under warranty until 1 Mar 2027',
    ],
    [
      { condition: 'poor', purchaseDate: '2020-01-01' },
      'Replace for about $1,000',
      'In poor condition and past its 5-year life',
    ],
  ])('on %j is "%s"', (fields, headline, reason) => {
    expect(adviseOn(factsOf(fields))).toMatchObject({ headline, reason });
  });

  it('replaces what has cost half its price in maintenance', () => {
    expect(adviseOn(factsOf({ condition: 'fair' }, 50000))).toMatchObject({
      verdict: 'replace',
      reason: 'In fair condition after $500 of maintenance',
    });
  });

  it('keeps a low-value item that is in use', () => {
    const facts = factsOf({ purchasePriceMinor: 1500 });
    expect(facts.lowValue).toBe(true);
    expect(adviseOn(facts).verdict).toBe('keep');
  });

  it('donates only idle, low-value things and never parts with a keepsake', () => {
    const fields = fc.record({
      sentimental: fc.boolean(),
      status: fc.constantFrom('active', ...STATUSES),
      condition: fc.constantFrom(...CONDITIONS),
      purchasePriceMinor: fc.constantFrom(null, 0, 900, 90000, 9000000),
      lastUsedAt: fc.constantFrom(null, idle.lastUsedAt),
    });
    fc.assert(
      fc.property(fields, chosen => {
        const facts = factsOf(chosen);
        const { verdict, reason } = adviseOn(facts);
        if (verdict === 'donate')
          expect(facts.idle && facts.lowValue).toBe(true);
        if (chosen.sentimental) expect(['keep', 'repair']).toContain(verdict);
        const said = [reason, ...tipsFor(facts).map(tip => tip.text)].join();
        expect(said).not.toMatch(/NaN|null|undefined|∞/);
      }),
      { seed: 4, numRuns: 150 },
    );
  });
});

it('a new owner is asked about the dearest things whose use is unknown', () => {
  const worth = (name: string, estValueMinor: number, more = {}) =>
    itemNamed(name, { estValueMinor, ...more });
  const items = [
    worth('Tent', 100, { purchaseDate: '2026-12-01' }),
    worth('Guitar', 500),
    worth('Sofa', 900),
    worth('Violin', 900, { sentimental: true }),
    worth('Camera', 900, idle),
    itemNamed('Drill'),
  ];
  const asked = worthAskingAbout(items, homeOf(items));
  expect(
    asked.map(item => [item.name, dayOfLastUse(item, 365, '2027-01-07')]),
  ).toEqual([
    ['Guitar', '2026-01-07'],
    ['Tent', '2026-12-01'],
  ]);
});

describe('tips', () => {
  const tipsOn = (fields: Partial<Item>) =>
    Object.fromEntries(
      tipsFor(factsOf(fields)).map(({ topic, text }) => [topic, text]),
    );

  it('use the item’s own figures', () => {
    const tips = tipsOn({ replacementCostMinor: 108000 });
    expect(tips.planning).toBe(
      'Set aside $30 a month to have $1,080 for the next one in about 3 years.',
    );
    expect(tips.insurance).toContain('Add its photo and serial number');
  });

  it('suit the kind of thing', () => {
    const clothing = { ...BLANK_CLOTHING, type: 'sweater' } as const;
    expect(tipsOn({}).storage).toContain('silica gel');
    expect(tipsOn({ clothing }).storage).toContain('Fold it');
  });

  it('neither sell a keepsake nor insure a trifle', () => {
    expect(tipsOn({ sentimental: true })).not.toHaveProperty('resale');
    expect(tipsOn({ purchasePriceMinor: 500 })).not.toHaveProperty('insurance');
  });
});
