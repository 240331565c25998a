import type { ReactElement } from 'react';

import type { Item } from '@almirah/core/schemas';

import { Card, Sheet } from '../../../../components';
import { useItemActions } from '../../../../shared/items';
import { useHowMany } from '../../hooks/useHowMany';

interface Props {
  item: Item;
  onClose: () => void;
}

/** Asks how many of several alike things were given away. */
export function GiftSheet({ item, onClose }: Props): ReactElement {
  const { partWith } = useItemActions();
  const { quantity, field } = useHowMany(item);

  function give(): void {
    if (!quantity) return;
    onClose();
    partWith(item, quantity, { status: 'donated' });
  }

  return (
    <Sheet
      visible
      title="Mark donated"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: give }}
    >
      <Card footer="What you give away leaves your totals and stays in your history.">
        {field}
      </Card>
    </Sheet>
  );
}
