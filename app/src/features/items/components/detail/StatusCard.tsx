import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import { STATUS_LABELS } from '@almirah/core/belongings/browse';
import { isOwned, type Item } from '@almirah/core/schemas';

import { ActionRow, Banner, Card, Row } from '../../../../components';
import { useMoney } from '../../../../hooks';
import { STATUS_LOOKS, useItemActions } from '../../../../shared/items';

import { LoanCard } from './LoanCard';
import type { AskedStatus } from './statusSheets';

interface Props {
  item: Item;
  onAsk: (status: AskedStatus) => void;
}

/** Says when an item has left the home or is about to, with the next step. */
export function StatusCard({ item, onAsk }: Props): ReactElement | null {
  const money = useMoney(item.currency);
  const { restore } = useItemActions();
  const { status, disposedOn, soldPriceMinor, resaleValueMinor } = item;

  if (status === 'for_sale') {
    return (
      <Card>
        <Row
          strong
          solidIcon
          {...STATUS_LOOKS.for_sale}
          title="For sale"
          value={resaleValueMinor === null ? null : money(resaleValueMinor)}
        />
        <ActionRow
          icon="cash-check"
          label="Mark sold"
          onPress={() => onAsk('sold')}
        />
      </Card>
    );
  }
  if (status === 'lent')
    return <LoanCard item={item} onEdit={() => onAsk('lent')} />;
  if (isOwned(item)) return null;

  const when = disposedOn ? ` on ${formatDay(disposedOn)}` : '';
  const price =
    status === 'sold' && soldPriceMinor !== null
      ? ` for ${money(soldPriceMinor)}`
      : '';
  return (
    <Banner
      icon={STATUS_LOOKS[status].icon}
      title={STATUS_LABELS[status] + price + when}
      message="Kept in your history, and left out of totals."
      action={{ label: 'Restore', onPress: () => restore(item) }}
    />
  );
}
