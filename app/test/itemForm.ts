import { currentValue } from '@almirah/core/belongings/value';
import { EMPTY_HISTORY, marksOf } from '@almirah/core/records';

import { memoryAccount, TODAY } from '../../core/test/memoryAccount';
import { changesOf } from '../src/features/items/form/changes';
import { withEstimates } from '../src/features/items/form/estimates';
import { readForm } from '../src/features/items/form/readForm';
import { withInput, withSeen } from '../src/features/items/form/suggestions';
import { blankValues, valuesOf } from '../src/features/items/form/values';

export const LONG_AGO = '2026-01-05';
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
export function formOn(fields?) {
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
