import { type ReactElement, useState } from 'react';

import type { Day } from '@almirah/core/basics/dates';
import type { Item } from '@almirah/core/schemas';

import { DateField } from '../../../../components';
import { useToday } from '../../../../hooks';
import { useItemActions } from '../../../../shared/items';

import { AmountSheet } from './AmountSheet';

interface Props {
  item: Item;
  onClose: () => void;
}

export function SaleSheet({ item, onClose }: Props): ReactElement {
  const today = useToday();
  const { setStatus } = useItemActions();
  const [disposedOn, setDisposedOn] = useState<Day | null>(today);
  return (
    <AmountSheet
      title="Mark sold"
      label="Sold for"
      note="It leaves your totals and stays in your history."
      currency={item.currency}
      amountMinor={item.resaleValueMinor}
      fields={
        <DateField
          label="Sold on"
          value={disposedOn}
          latest={today}
          onChange={setDisposedOn}
        />
      }
      onSave={soldPriceMinor =>
        setStatus([item], 'sold', { soldPriceMinor, disposedOn })
      }
      onClose={onClose}
    />
  );
}
