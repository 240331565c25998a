import { type ReactElement, useState } from 'react';

import type { Day } from '@almirah/core/basics/dates';
import { whyNotOn } from '@almirah/core/records';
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
  const error = disposedOn && whyNotOn(disposedOn, item, today);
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
          error={error}
          onChange={setDisposedOn}
        />
      }
      onSave={async soldPriceMinor =>
        !error && setStatus([item], 'sold', { soldPriceMinor, disposedOn })
      }
      onClose={onClose}
    />
  );
}
