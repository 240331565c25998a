import { type ReactElement, useState } from 'react';

import type { Day } from '@almirah/core/basics/dates';
import { shareOf } from '@almirah/core/basics/money';
import { whyNotOn } from '@almirah/core/records';
import type { Item } from '@almirah/core/schemas';

import { DateField } from '../../../../components';
import { useToday } from '../../../../hooks';
import { useItemActions } from '../../../../shared/items';
import { AmountSheet } from '../../../../shared/values';
import { useHowMany } from '../../hooks/useHowMany';

interface Props {
  item: Item;
  onClose: () => void;
}

export function SaleSheet({ item, onClose }: Props): ReactElement {
  const today = useToday();
  const { partWith } = useItemActions();
  const { quantity, field } = useHowMany(item);
  const asked = item.resaleValueMinor;
  const [disposedOn, setDisposedOn] = useState<Day | null>(today);
  const error = disposedOn && whyNotOn(disposedOn, item, today);
  return (
    <AmountSheet
      title="Mark sold"
      label="Sold for"
      note="What you sell leaves your totals and stays in your history."
      currency={item.currency}
      amountMinor={asked && quantity && shareOf(asked, quantity, item.quantity)}
      fields={
        <>
          {field}
          <DateField
            label="Sold on"
            value={disposedOn}
            latest={today}
            error={error}
            onChange={setDisposedOn}
          />
        </>
      }
      onSave={async soldPriceMinor =>
        !error &&
        quantity !== null &&
        partWith(item, quantity, { status: 'sold', soldPriceMinor, disposedOn })
      }
      onClose={onClose}
    />
  );
}
