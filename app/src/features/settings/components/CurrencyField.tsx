import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import { update } from '@almirah/core/records';

import { SelectField, useAsk } from '../../../components';
import { useRows, useSave, useUser } from '../../../hooks';
import { CURRENCY_OPTIONS } from '../../../shared/items';

export function CurrencyField(): ReactElement {
  const { currency: current } = useUser();
  const items = useRows('items');
  const save = useSave();
  const ask = useAsk();

  async function change(currency: string): Promise<void> {
    if (currency === current) return;
    const affected = items.filter(item => item.currency === current);
    const scope = affected.length
      ? await ask({
          title: `Change to ${currency}?`,
          message: `You have ${plural(affected.length, 'item')} in ${current}, which totals would leave out. Nothing is converted: an item that changes to ${currency} keeps its numbers.`,
          choices: [
            { value: 'new', label: 'Only for new items' },
            { value: 'all', label: 'For existing items too' },
          ],
        })
      : 'new';
    if (!scope) return;

    const relabelled = scope === 'all' ? affected : [];
    await save([
      { op: 'settings', fields: { currency } },
      ...relabelled.map(({ id }) => update('items', id, { currency })),
    ]);
  }

  return (
    <SelectField
      label="Currency"
      value={current}
      options={CURRENCY_OPTIONS}
      onChange={change}
    />
  );
}
