import { type ReactElement, useState } from 'react';

import type { Item } from '@almirah/core/schemas';

import { type Selection, SelectionBar } from '../../../components';
import { useItemActions } from '../../../shared/items';

import { CategoryPicker } from './CategoryPicker';

interface Props {
  selection: Selection;
  shown: readonly Item[];
}

export function ReviewSelection({ selection, shown }: Props): ReactElement {
  const { confirmDelete } = useItemActions();
  const [filing, setFiling] = useState(false);
  const items = shown.filter(({ id }) => selection.ids.has(id));
  return (
    <>
      <SelectionBar
        count={items.length}
        onCancel={selection.stop}
        onSelectAll={() => selection.set(shown.map(({ id }) => id))}
        actions={[
          {
            label: 'Category',
            icon: 'shape-outline',
            onPress: () => setFiling(true),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: async () =>
              (await confirmDelete(items)) && selection.stop(),
          },
        ]}
      />
      {filing && (
        <CategoryPicker
          items={items}
          onFiled={selection.stop}
          onClose={() => setFiling(false)}
        />
      )}
    </>
  );
}
