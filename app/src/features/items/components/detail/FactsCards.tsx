import type { ReactElement } from 'react';

import { formatDay, localDay } from '@almirah/core/basics/dates';
import { shareOf } from '@almirah/core/basics/money';
import { formatCount } from '@almirah/core/basics/text';
import {
  CONDITION_LABELS,
  STATUS_LABELS,
} from '@almirah/core/belongings/browse';
import { namedKindOf } from '@almirah/core/belongings/labelling';
import type { Item } from '@almirah/core/schemas';

import { Card, NoteRow, Row } from '../../../../components';
import { useMoney, useRow, useToday } from '../../../../hooks';
import { garmentLabels } from '../../../../shared/garments';
import { useBoxes } from '../../../../shared/items';

type Fact = [label: string, text: string | null | undefined | false];

/** Longer text is cut short in the bar, and squeezed beside a label. */
const LONGEST_IN_BAR = 16;
const LONGEST_INLINE = 22;

function known(facts: Fact[]): [string, string][] {
  return facts.filter((fact): fact is [string, string] => Boolean(fact[1]));
}

/** The item's fields and notes. Empty ones are left out. */
export function FactsCards({ item }: { item: Item }): ReactElement {
  const today = useToday();
  const category = useRow('categories', item.categoryId);
  const room = useRow('rooms', item.roomId);
  const box = useBoxes().get(item.id);
  const money = useMoney(item.currency);
  const { clothing, quantity, purchaseDate, warrantyEnd } = item;
  const paid = quantity > 1 && item.purchasePriceMinor;
  const kind = namedKindOf(item, category)?.name;
  const labels = (clothing ? garmentLabels(item) : []).map(
    ({ title, options, value }): Fact => [
      title,
      options.find(option => option.value === value)?.label,
    ],
  );

  const facts = known([
    ['Name', item.name.length > LONGEST_IN_BAR && item.name],
    ['Quantity', quantity > 1 && formatCount(quantity)],
    ['Price each', paid ? money(shareOf(paid, 1, quantity), 'exact') : null],
    ['Room', room?.name],
    ['Place', item.place],
    ['Moving box', box],
    ['Category', category?.name],
    ['Kind', kind !== item.name && kind !== labels[0]?.[1] && kind],
    ...labels,
    ['Status', STATUS_LABELS[item.status]],
    ['Condition', CONDITION_LABELS[item.condition]],
    ['Brand', item.brand],
    ['Model', item.model],
    ['Serial number', item.serial],
    ['Barcode', item.barcode],
    ['Bought', purchaseDate && formatDay(purchaseDate)],
    [
      'Warranty',
      warrantyEnd &&
        `${warrantyEnd < today ? 'Ended' : 'Until'} ${formatDay(warrantyEnd)}`,
    ],
    ['Added', formatDay(localDay(item.createdAt))],
  ]);
  const notes = known([
    ['Story', !item.sentimental && item.story],
    ['Insurance', item.insuranceNote],
    ['Maintenance', item.maintenanceNote],
    ['Resale', item.resaleNote],
  ]);

  return (
    <>
      <Card>
        {facts.map(([label, text]) =>
          text.length > LONGEST_INLINE ? (
            <NoteRow key={label} label={label} text={text} />
          ) : (
            <Row key={label} title={label} value={text} />
          ),
        )}
      </Card>
      {notes.length > 0 && (
        <Card title="Notes">
          {notes.map(([label, text]) => (
            <NoteRow key={label} label={label} text={text} />
          ))}
        </Card>
      )}
    </>
  );
}
