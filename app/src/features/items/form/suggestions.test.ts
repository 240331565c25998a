import { describe, expect, it } from 'vitest';

import { UNNAMED } from '@almirah/core/belongings/labelling';
import { kindById } from '@almirah/core/catalogue';
import { newId } from '@almirah/core/records';

import { formOn, LONG_AGO } from '../../../../test/itemForm';

describe('a typed name', () => {
  it('suggests a category and a life, and leaves nothing of its first letters', () => {
    const form = formOn().type({ name: 'Red top' }).type({ name: 'Toaster' });
    expect(form.values).toMatchObject({
      kindId: 'toaster',
      type: null,
      colour: null,
    });
    expect(form.save().item()).toMatchObject({
      categoryId: form.idOf('Appliances'),
      lifeYears: kindById('toaster').life,
      clothing: null,
    });
    expect(
      formOn().type({ name: 'Toaster' }).type({ name: 'Toa' }).values
        .categoryId,
    ).toBeNull();
  });

  it('fills in a garment’s labels', () => {
    const form = formOn().type({ name: 'Charcoal wool trousers' });
    expect(form.values).toMatchObject({
      categoryId: form.idOf('Clothing'),
      type: 'trousers',
      colour: 'grey',
      fabric: 'wool',
    });
  });

  it('overwrites nothing that the owner set', () => {
    const form = formOn();
    const own = { categoryId: form.idOf('Tools'), lifeYears: '3' };
    expect(form.type({ ...own, name: 'Toaster' }).values).toMatchObject(own);
    const labels = { type: 'jeans', colour: 'black' };
    expect(
      formOn()
        .type({ name: 'Coat', ...labels })
        .type({ name: 'Charcoal wool trousers' })
        .save()
        .item().clothing,
    ).toMatchObject(labels);
  });
});

describe('a recognised photo', () => {
  const shorts = form => ({
    name: 'Navy shorts',
    kindId: 'shorts',
    categoryId: form.idOf('Clothing'),
    brand: 'Acme',
    model: 'M1',
    clothing: { type: 'shorts', colour: 'navy', season: 'summer' },
  });

  it('leaves what was typed before the call, or typed or cleared during it', () => {
    const form = formOn().type({ name: 'Mine', model: 'Old' });
    const asked = form.values;
    form.type({ brand: 'My brand', model: '' }).see(shorts(form), asked);
    expect(form.values).toMatchObject({
      name: 'Mine',
      brand: 'My brand',
      model: '',
      kindId: 'shorts',
      colour: 'navy',
    });
  });

  it.each([{ type: 'coat' }, { kindId: 'coat' }])(
    'takes its name and season along when corrected to %j',
    said => {
      const form = formOn();
      form.see(shorts(form)).type({ ...said, colour: 'red' });
      expect(form.values).toMatchObject({
        name: 'Red coat',
        kindId: 'coat',
        type: 'coat',
        season: 'winter',
      });
      expect(form.save().type({ type: 'shorts' }).values).toMatchObject({
        name: 'Red shorts',
        season: 'summer',
      });
    },
  );

  it('leaves the wardrobe when corrected to something else', () => {
    const form = formOn();
    form
      .see(shorts(form))
      .type({ colour: 'red', type: 'skirt', kindId: 'blanket' });
    expect(form.save().item()).toMatchObject({
      name: 'Blanket',
      categoryId: form.idOf('Household'),
      clothing: null,
    });
  });

  it('takes its suggestions with it when it is removed', () => {
    const form = formOn().type({ photoKeys: [newId()] });
    form.see(shorts(form)).type({ photoKeys: [] });
    expect(form.values).toMatchObject({
      name: '',
      brand: '',
      categoryId: null,
      type: null,
    });
  });

  it('replaces what an earlier photo gave, but not what the owner did', () => {
    const form = formOn({ name: 'Red wool coat', photoKeys: [newId()] });
    form
      .type({ formality: 'formal' })
      .save()
      .type({ photoKeys: [newId()] });
    expect(form.see(shorts(form)).save().item()).toMatchObject({
      name: 'Navy shorts',
      lifeYears: kindById('shorts').life,
      clothing: { type: 'shorts', fabric: null, formality: 'formal' },
    });
  });

  it('names an item that was left unnamed, which can also be saved as it is', () => {
    const form = formOn({
      name: UNNAMED.garments,
      clothing: {},
      photoKeys: [newId()],
    });
    expect(form.values.name).toBe('');
    expect(
      form
        .type({ photoKeys: [newId()] })
        .save()
        .item().name,
    ).toBe(UNNAMED.garments);
    expect(form.see(shorts(form)).save().item()).toMatchObject(shorts(form));
  });
});

describe('estimates', () => {
  it('replace a saved estimate or a field cleared beforehand, but no saved figure of the owner’s', () => {
    const form = formOn({
      estValueMinor: 100,
      estConfidence: 'low',
      resaleValueMinor: 200,
      replacementCostMinor: 300,
    });
    expect(form.type({ replacement: '' }).estimate().values).toMatchObject({
      value: '50,00',
      resale: '2,00',
      replacement: '90,00',
    });
  });

  it.each(['before saving', 'after saving', 'during the call'])(
    'follow a price that is corrected %s',
    when => {
      const form = formOn().type({
        name: 'Lamp',
        price: '12000',
        purchaseDate: LONG_AGO,
        resale: '7',
      });
      const asked = form.values;
      if (when !== 'during the call') form.estimate();
      if (when === 'after saving') form.save();
      form.type({ price: '12' });
      if (when === 'during the call') form.estimate(asked);
      expect(form.save().current().source).toBe('ai');
      expect(form.current().amountMinor).toBeLessThanOrEqual(1200);
      expect(form.item().replacementCostMinor).toBeLessThan(2000);
      expect(form.item().resaleValueMinor).toBe(700);
    },
  );
});
