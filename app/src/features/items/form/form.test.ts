import { describe, expect, it } from 'vitest';

import { editItem, marksOf, newId } from '@almirah/core/records';
import type { Fields, ValueResponse } from '@almirah/core/schemas';

import { memoryAccount, TODAY } from '../../../../../core/test/memoryAccount';

import { readForm } from './readForm';
import { withDraft, withEstimates } from './suggestions';
import {
  blankValues,
  confirmsValue,
  copyOf,
  type Inputs,
  type ItemValues,
  valuesOf,
  withInput,
} from './values';

const LONG_AGO = '2026-01-05';

/** A phone that holds one item, added long ago. */
function phoneWith(fields: Fields<'items'> = {}) {
  const home = memoryAccount();
  home.today = LONG_AGO;
  const id = home.add('items', { name: 'Camera', ...fields });
  home.today = '2027-01-01';
  home.save({ op: 'recordMonth' });
  home.today = TODAY;

  const context = {
    locale: 'de-DE',
    categories: home.replica.tables.categories,
  };
  const item = () => home.item(id)!;
  return {
    context,
    item,
    furniture: home.named('categories', 'Furniture').id,
    points: () =>
      marksOf(home.replica.history[id]!).map(
        ({ at, source, valueMinor }) => `${at} ${source} ${valueMinor}`,
      ),
    open: () => valuesOf(item(), context),
    save(values: ItemValues) {
      const { fields } = readForm(values, context);
      const changes = editItem(item(), fields, confirmsValue(values));
      if (changes.length > 0) home.save(...changes);
      return changes;
    },
  };
}

function typed(values: ItemValues, inputs: Partial<Inputs>) {
  return Object.entries(inputs).reduce(
    (next, [name, value]) => withInput(next, name as keyof Inputs, value),
    values,
  );
}

const estimate = (amountMinor: number) =>
  ({ amountMinor, confidence: 'med', basis: 'Tables.' }) as const;
const response: ValueResponse = {
  value: estimate(5000),
  resale: estimate(4000),
  replacement: estimate(9000),
  source: 'built-in',
};
const estimated = (values: ItemValues, asked = values) =>
  withEstimates(values, asked, response, 'de-DE');

const blank = blankValues('USD');
const { context, furniture } = phoneWith();

describe('reading the form', () => {
  it('needs only a name, and takes the life from the category', () => {
    const values = typed(blank, { name: ' Sofa ', categoryId: furniture });
    expect(readForm(values, context)).toMatchObject({
      errors: {},
      fields: {
        name: 'Sofa',
        lifeYears: 12,
        purchasePriceMinor: null,
        clothing: null,
      },
    });
  });

  it('names each mistake beside its field', () => {
    const values = typed(blank, {
      price: 'ten',
      value: '9'.repeat(13),
      lifeYears: 'x',
      residualPct: '120',
      brand: 'b'.repeat(121),
    });
    expect(readForm(values, context).errors).toEqual({
      name: 'Enter a name',
      price: 'Enter an amount such as 24,90',
      value: 'This amount is too large',
      lifeYears: 'Enter a number',
      residualPct: 'Use 0 to 100',
      brand: 'Use at most 120 characters',
    });
  });
});

describe('suggestions', () => {
  const draft = {
    name: 'Jacket',
    brand: 'Acme',
    model: 'M1',
    clothing: { colour: 'navy' },
  } as const;

  it('fill blanks and are marked until the owner changes them', () => {
    const values = typed(withDraft(blank, blank, draft), { brand: 'Acme Ltd' });
    expect(values).toMatchObject({
      name: 'Jacket',
      colour: 'navy',
      suggested: ['name', 'model', 'colour'],
    });
  });

  it('leave what was typed before the call, or typed or cleared during it', () => {
    const asked = typed(blank, { name: 'Mine', model: 'Old' });
    const meanwhile = typed(asked, { brand: 'My brand', model: '' });
    expect(withDraft(meanwhile, asked, draft)).toMatchObject({
      name: 'Mine',
      brand: 'My brand',
      model: '',
      suggested: ['colour'],
    });
  });

  it('replace a saved estimate or a field cleared beforehand, but no saved figure of the owner’s', () => {
    const phone = phoneWith({
      estValueMinor: 100,
      estConfidence: 'low',
      resaleValueMinor: 200,
      replacementCostMinor: 300,
    });
    const values = estimated(typed(phone.open(), { replacement: '' }));
    expect(values).toMatchObject({
      value: '50,00',
      resale: '2,00',
      replacement: '90,00',
    });
  });
});

describe('saving', () => {
  const bought = {
    lifeYears: 5,
    purchasePriceMinor: 100000,
    purchaseDate: '2025-01-07',
  };

  it('changes nothing when nothing was edited', () => {
    const phone = phoneWith({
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
    expect(phone.save(phone.open())).toEqual([]);
  });

  it('makes an estimate an AI point, and an edited one the owner’s', () => {
    const phone = phoneWith();
    phone.save(estimated(phone.open()));
    expect(phone.points()).toEqual([`${TODAY} ai 5000`]);
    phone.save(typed(phone.open(), { value: '55' }));
    expect(phone.points()).toContain(`${TODAY} manual 5500`);
    expect(phone.item()).toMatchObject({
      estConfidence: null,
      resaleConfidence: 'med',
    });
  });

  it('renews an old value that is typed again', () => {
    const phone = phoneWith({ ...bought, estValueMinor: 7000 });
    phone.save(typed(phone.open(), { value: '70' }));
    expect(phone.points().at(-1)).toBe(`${TODAY} manual 7000`);
  });

  it('corrects the month’s point when the price is edited', () => {
    const phone = phoneWith(bought);
    phone.save(typed(phone.open(), { price: '2.000' }));
    expect(phone.points()).toEqual([`${TODAY} depreciation 120000`]);
  });

  it('keeps the numbers shown when the currency changes', () => {
    const phone = phoneWith({ ...bought, estValueMinor: 70000 });
    expect(phone.save(typed(phone.open(), { currency: 'JPY' }))).toHaveLength(
      1,
    );
    expect(phone.open()).toMatchObject({ price: '1000', value: '700' });
    expect(phone.points()[0]).toBe(`${LONG_AGO} manual 700`);
  });

  it('drops a garment’s cut-out with the last of its photos', () => {
    const [front, back, cutoutKey] = [newId(), newId(), newId()];
    const phone = phoneWith({
      photoKeys: [front, back],
      clothing: { cutoutKey },
    });
    phone.save(typed(phone.open(), { photoKeys: [back, front] }));
    expect(phone.item()).toMatchObject({
      photoKeys: [back, front],
      clothing: { cutoutKey },
    });
    phone.save(typed(phone.open(), { photoKeys: [newId()] }));
    expect(phone.item().clothing?.cutoutKey).toBeNull();
  });

  it('copies an item without what was unique to it', () => {
    const phone = phoneWith({
      ...bought,
      serial: 'C-1',
      status: 'sold',
      story: 'A gift',
    });
    expect(copyOf(phone.item(), phone.context)).toMatchObject({
      price: '1000,00',
      serial: '',
      story: '',
      status: 'active',
    });
  });
});
