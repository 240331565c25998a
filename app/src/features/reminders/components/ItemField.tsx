import { type ReactElement, useState } from 'react';

import { FieldRow } from '../../../components';
import { useRow } from '../../../hooks';
import { ItemChooser } from '../../../shared/items';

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
      <FieldRow
        label="Item"
        value={shown}
        onPress={() => setChoosing(true)}
        onClear={item ? () => onChange(null) : undefined}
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
