import { describe, expect, it } from 'vitest';

import { formOn } from '../../../../test/itemForm';

describe('reading the form', () => {
  it('needs only a name, and takes the life from the category', () => {
    const form = formOn();
    form.type({ name: ' Whatnot ', categoryId: form.idOf('Furniture') });
    expect(form.read()).toMatchObject({
      errors: {},
      fields: {
        name: 'Whatnot',
        lifeYears: 12,
        purchasePriceMinor: null,
        clothing: null,
      },
    });
  });

  it('names each mistake beside its field', () => {
    const form = formOn().type({
      price: 'ten',
      value: '9'.repeat(13),
      lifeYears: 'x',
      residualPct: '120',
      brand: 'b'.repeat(121),
    });
    expect(form.read().errors).toEqual({
      name: 'Enter a name',
      price: 'Enter an amount such as 24,90',
      value: 'This amount is too large',
      lifeYears: 'Enter a number',
      residualPct: 'Use 0 to 100',
      brand: 'Use at most 120 characters',
    });
  });
});

describe('a quantity', () => {
  const chairs = { name: 'Chair', quantity: '6', price: '39,99' };

  it.each([
    [true, 23_994],
    [false, 3999],
  ])('with a price for each (%s) stores %i for all', (priceIsEach, total) => {
    const { fields } = formOn()
      .type({ ...chairs, priceIsEach })
      .read();
    expect(fields).toMatchObject({ quantity: 6, purchasePriceMinor: total });
  });

  it.each(['0', '2,5', '10000', 'six'])('of %s is refused', quantity => {
    const { errors } = formOn()
      .type({ ...chairs, quantity })
      .read();
    expect(Object.keys(errors)).toEqual(['quantity']);
  });

  it('leaves alone a price that it does not divide evenly', () => {
    const form = formOn({ quantity: 3, purchasePriceMinor: 1000 }).open();
    expect(form.type({ place: 'Top shelf' }).changes().changes).toMatchObject([
      { fields: { place: 'Top shelf' } },
    ]);
    expect(form.read().fields.purchasePriceMinor).toBe(1000);
  });
});
