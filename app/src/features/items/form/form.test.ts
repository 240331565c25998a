import { describe, expect, it } from 'vitest';

import { UNNAMED } from '@almirah/core/belongings/labelling';
import { currentValue } from '@almirah/core/belongings/value';
import { kindById } from '@almirah/core/catalogue';
import { EMPTY_HISTORY, marksOf, newId } from '@almirah/core/records';

import { estimateIn } from '../../../../../core/src/records/estimate';
import { memoryAccount, TODAY } from '../../../../../core/test/memoryAccount';

import { changesOf } from './changes';
import { withEstimates } from './estimates';
import { readForm } from './readForm';
import { withInput, withSeen } from './suggestions';
import { blankValues, valuesOf } from './values';

const LONG_AGO = '2026-01-05';
const estimate = amountMinor => ({
  amountMinor,
  confidence: 'med',
  basis: 'Tables.',
});
const ESTIMATES = {
  value: estimate(5000),
  resale: estimate(4000),
  replacement: estimate(9000),
  source: 'built-in',
};

/** A form on a phone: blank, or open on an item that was added long ago. */
function formOn(fields?) {
  const home = memoryAccount();
  home.today = LONG_AGO;
  let id = fields && home.add('items', { name: 'Camera', ...fields });
  home.today = '2027-01-01';
  home.save({ op: 'recordMonth' });
  home.today = TODAY;

  const { categories } = home.replica.tables;
  const context = { locale: 'de-DE', today: TODAY, categories };
  const valuations = () => home.replica.history[id]?.estimates ?? [];
  let origin;
  const form = {
    values: blankValues({ currency: 'USD' }, context),
    idOf: name => home.named('categories', name).id,
    item: () => home.item(id),
    current: () => currentValue(form.item(), valuations(), TODAY),
    points: () =>
      marksOf(home.replica.history[id]).map(
        ({ at, source, valueMinor }) => `${at} ${source} ${valueMinor}`,
      ),
    read: () => readForm(form.values, context),
    open(editing = true) {
      const history = home.replica.history[id] ?? EMPTY_HISTORY;
      origin = { item: form.item(), history, editing };
      form.values = valuesOf(origin, context);
      return form;
    },
    type(inputs) {
      for (const [name, value] of Object.entries(inputs))
        form.values = withInput(form.values, name, value, context);
      return form;
    },
    see(draft, asked = form.values) {
      form.values = withSeen(
        form.values,
        asked,
        { draft, key: asked.photoKeys[0] },
        context,
      );
      return form;
    },
    estimate(asked = form.values) {
      form.values = withEstimates(form.values, asked, ESTIMATES, context);
      return form;
    },
    changes: () => changesOf(form.values, context, origin),
    save() {
      const edit = form.changes();
      id = edit.id;
      home.save(...edit.changes);
      form.undo = () => home.save(...edit.undo);
      return form.open();
    },
  };
  return fields ? form.open() : form;
}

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

describe('saving', () => {
  const bought = {
    lifeYears: 5,
    residualPct: 10,
    purchasePriceMinor: 100000,
    purchaseDate: '2025-01-07',
  };

  it('changes nothing when nothing was edited', () => {
    const form = formOn({
      ...bought,
      currency: 'KWD',
      lifeYears: 2.125,
      estValueMinor: 1005,
      estConfidence: 'low',
      story: 'A gift',
      photoKeys: [newId()],
      clothing: {
        type: 'coat',
        inLaundry: true,
        cutoutKey: newId(),
        cutoutAspect: 1,
      },
    });
    expect(form.changes().changes).toEqual([]);
  });

  it('makes an estimate an AI point, and an edited one the owner’s', () => {
    const form = formOn({}).estimate().save();
    expect(form.points()).toEqual([`${TODAY} ai 5000`]);
    expect(form.item().estConfidence).toBe('med');
    expect(form.type({ value: '55' }).save().points()).toContain(
      `${TODAY} manual 5500`,
    );
    expect(form.item()).toMatchObject({
      estConfidence: null,
      resaleConfidence: 'med',
    });
  });

  it('takes back a value that is cleared, with Undo', () => {
    const form = formOn({ purchasePriceMinor: 4000 })
      .type({ value: '5000' })
      .save();
    expect(form.type({ value: '' }).save().current().amountMinor).toBe(4000);
    expect(form.values.value).toBe('');
    form.undo();
    expect(form.current().amountMinor).toBe(500000);
  });

  it('shows and clears a value that 1.0.0 left standing behind an empty field', () => {
    const form = formOn({ purchasePriceMinor: 4000, estValueMinor: 500000 });
    form.item().estValueMinor = null;
    expect(form.open().values.value).toBe('5000,00');
    expect(form.type({ value: '' }).save().current().amountMinor).toBe(4000);
  });

  it('shows no expired value, and renews one that is typed again', () => {
    const form = formOn({ ...bought, estValueMinor: 7000 });
    expect(form.values.value).toBe('');
    expect(form.type({ value: '70' }).save().points().at(-1)).toBe(
      `${TODAY} manual 7000`,
    );
  });

  it('remembers that a life was typed, even the usual one', () => {
    for (const [typed, life] of [
      [{ lifeYears: '5' }, 5],
      [{}, 12],
    ]) {
      const form = formOn()
        .type({ name: 'Whatnot', ...typed })
        .save();
      expect(
        form
          .type({ categoryId: form.idOf('Furniture') })
          .save()
          .item().lifeYears,
      ).toBe(life);
      expect(form.type({ lifeYears: '' }).save().item().lifeYears).toBe(12);
    }
  });

  it('corrects the month’s point when the price is edited', () => {
    expect(formOn(bought).type({ price: '2.000' }).save().points()).toEqual([
      `${TODAY} depreciation 120000`,
    ]);
  });

  it('keeps the numbers shown when the currency changes', () => {
    const form = formOn({
      purchasePriceMinor: 100000,
      estValueMinor: 70000,
      estConfidence: 'med',
    });
    form.type({ currency: 'JPY' });
    expect(form.save().values).toMatchObject({ price: '1000', value: '700' });
    expect(form.points()[0]).toBe(`${LONG_AGO} ai 700`);
  });

  it('converts older estimates that had no price behind them, even for Undo', () => {
    const yen = estimateIn(70000, 'USD', 'JPY');
    expect(yen).toBeGreaterThan(50_000);
    const inYen = () =>
      formOn({ estValueMinor: 70000, estConfidence: 'med' }).type({
        currency: 'JPY',
      });
    const form = inYen();
    expect(form.changes().undo).toEqual([]);
    expect(form.save().points().slice(0, 2)).toEqual([
      `${LONG_AGO} ai ${yen}`,
      `2027-01-01 depreciation ${yen}`,
    ]);

    const cleared = inYen().type({ value: '' }).save();
    cleared.undo();
    expect(cleared.item()).toMatchObject({
      estValueMinor: yen,
      estConfidence: 'med',
    });
  });

  it('copies an item without what was unique to it', () => {
    const form = formOn({
      ...bought,
      serial: 'C-1',
      status: 'sold',
      story: 'A gift',
    });
    expect(form.open(false).values).toMatchObject({
      price: '1000,00',
      serial: '',
      story: '',
      status: 'active',
    });
  });

  it.each([bought, {}])(
    'gives a copy of %j the same value, no newer',
    fields => {
      const form = formOn({ ...fields, estValueMinor: 7000 });
      const original = form.current();
      expect(form.open(false).save().current()).toEqual(original);
    },
  );

  it('gives a copy the cut-out only with its photo', () => {
    const [front, back, cutoutKey] = [newId(), newId(), newId()];
    const form = formOn({ photoKeys: [front, back], clothing: { cutoutKey } });
    expect(form.open(false).save().item().clothing.cutoutKey).toBe(cutoutKey);
    expect(
      form
        .open(false)
        .type({ photoKeys: [back] })
        .save()
        .item().clothing.cutoutKey,
    ).toBeNull();
  });
});

it('refuses a purchase moved past the sale, but not one already stored so', () => {
  const form = formOn({ status: 'sold', purchaseDate: '2026-02-01' });
  expect(form.read().errors).toEqual({});
  expect(form.type({ purchaseDate: '2026-03-01' }).read().errors).toEqual({
    purchaseDate: 'It was sold earlier, on 5 Jan 2026',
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
