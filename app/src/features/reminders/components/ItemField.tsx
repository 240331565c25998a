import { type ReactElement, useState } from 'react';

import { IconButton, Row } from '../../../components';
import { useRow } from '../../../hooks';
import { ItemChooser } from '../../items';

interface Props {
  itemId: string | null;
  onChange(itemId: string | null): unknown;
}

export function ItemField({ itemId, onChange }: Props): ReactElement {
  const item = useRow('items', itemId);
  const [choosing, setChoosing] = useState(false);
  const shown = item?.name ?? 'Choose';
  return (
    <>
      <Row
        title="Item"
        label={`Item, ${shown}`}
        value={shown}
        valueTone="accent"
        chevron={false}
        onPress={() => setChoosing(true)}
        accessory={
          item && (
            <IconButton
              icon="close-circle"
              variant="quiet"
              label="Clear item"
              onPress={() => onChange(null)}
            />
          )
        }
      />
      <ItemChooser
        single
        visible={choosing}
        title="Choose an item"
        onChoose={([id]) => onChange(id ?? null)}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
