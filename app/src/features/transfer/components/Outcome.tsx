import { type ReactElement, useState } from 'react';
import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { formatMoney } from '@almirah/core/basics/money';
import { listWords } from '@almirah/core/basics/text';
import type {
  ImportedItem,
  ImportPreview,
  RowMessage,
} from '@almirah/core/schemas';

import { NoteRow } from '../../../components';
import { useRows } from '../../../hooks';
import { useServices } from '../../../services';

import { ImportedFields } from './ImportedFields';
import { ImportedRow } from './ImportedRow';
import { ShortList } from './ShortList';

function messageRow({ sheet, row, name, message }: RowMessage): ReactElement {
  return (
    <NoteRow
      label={[sheet, `Row ${row}`, name].filter(Boolean).join(' · ')}
      text={message}
    />
  );
}

/** For checking against the sheet's own total. */
function paidInAll(items: ImportedItem[], locale: string): string {
  const priced = items.filter(item => item.purchasePriceMinor);
  const totals = uniq(priced.flatMap(item => item.currency ?? [])).map(
    currency => {
      const total = sumBy(
        priced,
        item => (item.currency === currency && item.purchasePriceMinor) || 0,
      );
      return formatMoney(total, currency, locale, 'trim');
    },
  );
  return totals.length > 0 ? `Paid ${listWords(totals)} in all.` : '';
}

function newPlaces(
  items: ImportedItem[],
  field: 'room' | 'category',
  own: readonly { name: string }[],
): string[] {
  return uniq(items.flatMap(item => item[field] ?? [])).filter(
    name => !own.some(one => one.name === name),
  );
}

/** The rows that an import would leave out, change and add. */
export function Outcome({
  items,
  problems,
  remarks,
  layoutRows,
}: ImportPreview): ReactElement {
  const { locale } = useServices().device;
  const [opened, setOpened] = useState<ImportedItem>();
  const added = items.filter(({ action }) => action === 'add');
  const made = {
    'New rooms': newPlaces(items, 'room', useRows('rooms')),
    'New categories': newPlaces(items, 'category', useRows('categories')),
  };
  const footer = [
    paidInAll(added, locale),
    ...Object.entries(made).map(
      ([what, names]) => names.length > 0 && `${what}: ${listWords(names)}.`,
    ),
  ];
  const itemRow = (item: ImportedItem): ReactElement => (
    <ImportedRow item={item} onPress={() => setOpened(item)} />
  );

  return (
    <>
      <ShortList
        label="Left out"
        footer="You can mend these in the sheet and import it again. Rows that are here already are not added twice."
        first={3}
        rows={problems}
        renderRow={messageRow}
      />
      <ShortList
        label="Kept as notes"
        first={3}
        rows={remarks}
        renderRow={messageRow}
      />
      <ShortList
        label="To update"
        rows={items.filter(({ action }) => action === 'update')}
        renderRow={itemRow}
      />
      <ShortList
        label="To add"
        footer={footer.filter(Boolean).join(' ')}
        rows={added}
        renderRow={itemRow}
      />
      <ShortList
        label="Not items"
        first={3}
        rows={layoutRows}
        renderRow={messageRow}
      />
      {opened && (
        <ImportedFields item={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
