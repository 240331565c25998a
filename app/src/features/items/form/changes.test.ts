import { describe, expect, it } from 'vitest';

import { newId } from '@almirah/core/records';

import { estimateIn } from '../../../../../core/src/records/estimate';
import { TODAY } from '../../../../../core/test/memoryAccount';
import { formOn, LONG_AGO } from '../../../../test/itemForm';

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
