import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { formatMoney, rescale } from '@almirah/core/basics/money';
import { plural } from '@almirah/core/basics/text';
import {
  changeCurrency,
  type CurrencyChange,
} from '@almirah/core/belongings/currency';
import { type Change, MAX_ITEMS } from '@almirah/core/schemas';

import { SelectField, useAsk, useToast } from '../../../components';
import { useAccount, useRows, useSave, useUser } from '../../../hooks';
import { useServices } from '../../../services';
import { CURRENCY_OPTIONS } from '../../../shared/items';

/** Years of monthly values can take more changes to put back than one edit holds. */
const CHANGES_AN_EDIT = 2000;
/** The setting and every item change together. Estimates may follow in further edits. */
const SETTING_AND_ITEMS = MAX_ITEMS + 1;

function whatIsKept(
  { rounded }: CurrencyChange,
  currency: string,
  locale: string,
): string {
  const [example] = rounded;
  if (!example)
    return `an item that changes to ${currency} keeps your numbers.`;
  const { item, amountMinor } = example;
  const was = formatMoney(amountMinor, item.currency, locale);
  const becomes = formatMoney(
    rescale(amountMinor, item.currency, currency),
    currency,
    locale,
  );
  return `your numbers are kept, but those of ${plural(rounded.length, 'item')} would be rounded. For ${item.name}, ${was} becomes ${becomes}.`;
}

export function CurrencyField(): ReactElement {
  const { records } = useAccount();
  const { locale } = useServices().device;
  const { currency: current } = useUser();
  const items = useRows('items');
  const save = useSave();
  const ask = useAsk();
  const toast = useToast();

  async function saveBy(size: number, all: Change[]): Promise<boolean> {
    for (const changes of chunk(all, size))
      if (!(await save(changes))) return false;
    return true;
  }

  async function change(currency: string): Promise<void> {
    if (currency === current) return;
    const affected = items.filter(item => item.currency === current);
    const ways = {
      new: changeCurrency(records(), currency, []),
      all: changeCurrency(records(), currency, affected),
    };
    const scope = affected.length
      ? await ask({
          title: `Change to ${currency}?`,
          message: `You have ${plural(affected.length, 'item')} in ${current}, which totals would leave out. Only estimates are converted: ${whatIsKept(ways.all, currency, locale)}`,
          choices: [
            { value: 'new', label: 'Only for new items' },
            { value: 'all', label: 'For existing items too' },
          ],
        })
      : 'new';
    if (!scope) return;
    const { changes, undo } = ways[scope];
    if (!(await saveBy(SETTING_AND_ITEMS, changes))) return;
    toast(`Changed to ${currency}`, {
      undo: () => saveBy(CHANGES_AN_EDIT, undo),
    });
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
