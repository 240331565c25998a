import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import type { Item } from '@almirah/core/schemas';

import { ActionRow, Card, Row, Text } from '../../../../components';
import { useToday } from '../../../../hooks';
import {
  STATUS_LOOKS,
  statusWords,
  useItemActions,
} from '../../../../shared/items';

interface Props {
  item: Item;
  onEdit: () => void;
}

export function LoanCard({ item, onEdit }: Props): ReactElement {
  const today = useToday();
  const { markReturned } = useItemActions();
  const { lentUntil } = item;
  const due =
    lentUntil &&
    (lentUntil < today ? (
      <Text tone="warning">Was due back {formatDay(lentUntil)}</Text>
    ) : (
      `Due back ${formatDay(lentUntil)}`
    ));

  return (
    <Card>
      <Row
        strong
        solidIcon
        {...STATUS_LOOKS.lent}
        title={statusWords(item)}
        subtitle={due ?? 'No day set for its return'}
        onPress={onEdit}
      />
      <ActionRow
        icon="home-import-outline"
        label="Returned"
        onPress={() => markReturned(item)}
      />
    </Card>
  );
}
