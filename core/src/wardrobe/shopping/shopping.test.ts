import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  anyCloset,
  closet,
  piece,
  stylistOf,
  TODAY,
  TYPED_CLOSET,
} from '../../../test/closet';
import { memoryAccount } from '../../../test/memoryAccount';
import { addDays } from '../../basics/dates';

import { purchaseOf, WANTED_ID, wantedPiece, weighUp } from '.';

function weigh(
  name,
  {
    garments = TYPED_CLOSET,
    priceMinor = null,
    daysUsed = () => [],
    clothing,
  } = {},
) {
  const shopper = {
    garments,
    stylist: stylistOf(garments),
    daysUsed,
    currency: 'USD',
    today: TODAY,
  };
  return weighUp(
    { ...piece(name, clothing), id: WANTED_ID },
    shopper,
  )(priceMinor);
}

it.each([
  ['Olive chinos', 'buy', /goes with \d+ of your 20 tops/],
  ['White t-shirt', 'skip', /already own much the same: “White tee”/],
  ['Navy jumper', 'skip', /“Navy sweater”/],
  ['Orange checked trousers', 'maybe', /goes with only/],
  ['Red cocktail dress', 'maybe', /wears? a year/],
  ['Blue bikini', 'unknown', /not part of a look/],
  ['Kids blue jeans', 'unknown', /a child’s/],
  ['Shirt', 'unknown', /Give its colour/],
  ['Something red', 'unknown', /what kind of piece/],
])('says of %s: %s', (name, verdict, reason) => {
  expect(weigh(name)).toMatchObject({
    verdict,
    reason: expect.stringMatching(reason),
  });
});

it('counts no look as new that an owned piece already makes', () => {
  const { newLooks, alike } = weigh('White t-shirt');
  expect(newLooks).toBe(0);
  expect(alike[0]).toEqual({ itemId: 'White tee', likeness: 'twin' });
});

it('does not take two prints for the same', () => {
  expect(weigh('Green floral blouse').alike[0].likeness).toBe('colour');
});

it('counts a look once, however many shoes there are, and with none', () => {
  const clothes = 'Blue jeans, Black jeans, Beige chinos';
  for (const more of [
    '',
    ', White sneakers, Brown loafers, Black boots, Brown belt',
  ])
    expect(
      weigh('Grey sweater', { garments: closet(clothes + more) }).newLooks,
    ).toBe(3);
});

it('judges a very large closet by a sample, and says so', () => {
  const jeans = Array.from({ length: 200 }, (_, at) => piece(`Jeans ${at}`));
  const garments = [...jeans, piece('White sneakers')];
  expect(weigh('Grey sweater', { garments })).toMatchObject({
    newLooks: 200,
    reason: 'It goes with about 200 of your 200 bottoms.',
  });
});

it('passes no verdict on a closet that is barely recorded', () => {
  expect(
    weigh('Grey sweater', { garments: closet('Blue jeans') }).verdict,
  ).toBe('unknown');
});

it('shows only whole looks, and never says to buy what adds none', () => {
  fc.assert(
    fc.property(anyCloset(1, 40), ([{ name, clothing }, ...garments]) => {
      const { verdict, newLooks, bestLooks } = weigh(name, {
        garments,
        clothing,
      });
      expect(newLooks ?? 0).toBeLessThanOrEqual(garments.length);
      if (verdict === 'buy') expect(newLooks).toBeGreaterThanOrEqual(2);
      for (const { itemIds, ...conditions } of bestLooks) {
        const owned = garments.filter(({ id }) => itemIds.includes(id));
        for (const { status } of owned)
          expect(['active', 'stored', 'lent']).toContain(status);
        const look = [piece(name, clothing), ...owned];
        expect(
          stylistOf(garments).appraise(look, conditions).score,
        ).toBeGreaterThan(-1);
      }
    }),
    { seed: 14, numRuns: 120 },
  );
});

describe('the cost per wear', () => {
  it('is the price over the likely wears, or else a typical price', () => {
    const { wears, costPerWearMinor } = weigh('Olive chinos', {
      priceMinor: 9000,
    });
    const inAll = wears.aYear * wears.years;
    expect(costPerWearMinor).toBe(Math.round(9000 / inAll));
    const unpriced = weigh('Olive chinos');
    expect(unpriced.costPerWearMinor).toBe(
      Math.round(unpriced.typicalPriceMinor / inAll),
    );
  });

  it('goes by a year’s log, in which trousers were hardly worn', () => {
    const days = Array.from({ length: 100 }, (_, at) =>
      addDays(TODAY, 3 * at - 340),
    );
    const log = { 'Blue jeans': days, 'Black trousers': days.slice(0, 4) };
    expect(
      weigh('Olive chinos', { daysUsed: id => log[id] ?? [] }),
    ).toMatchObject({
      verdict: 'maybe',
      wears: { aYear: 3, isFromLog: true },
    });
  });

  it('warns of a price far above what the owner pays', () => {
    const garments = TYPED_CLOSET.map(it => ({
      ...it,
      currency: 'USD',
      purchasePriceMinor: 3000,
    }));
    expect(
      weigh('Olive chinos', { garments, priceMinor: 9000 }).reason,
    ).toMatch('3 times what you usually pay');
  });
});

it('buys what the photo showed, as the owner corrected it', () => {
  const home = memoryAccount();
  const draft = {
    name: 'Blue shirt',
    kindId: 'shirt',
    clothing: { type: 'shirt', colour: 'blue' },
  };
  const wanted = wantedPiece(
    { key: 'photo', draft },
    { clothing: { colour: 'navy' } },
    home.rows('categories'),
  );
  home.save(purchaseOf({ ...wanted, photoKeys: [] }, 4500, home.today));
  expect(home.rows('items')).toMatchObject([
    {
      name: 'Navy shirt',
      categoryId: home.named('categories', 'Clothing').id,
      condition: 'new',
      purchaseDate: home.today,
      purchasePriceMinor: 4500,
      clothing: { type: 'shirt', colour: 'navy' },
    },
  ]);
});
