import { type ReactElement, useState } from 'react';

import { plural } from '@almirah/core/basics/text';
import { remove } from '@almirah/core/records';
import type { Category } from '@almirah/core/schemas';

import { ActionRow, Card, OptionPicker, useConfirm } from '../../../components';
import { useSave } from '../../../hooks';
import { useHomeOptions } from '../../../shared/items';
import { useItemCounts } from '../hooks/useItemCounts';

interface Props {
  category: Category;
  onDeleted(): void;
}

export function DeleteCategory({ category, onDeleted }: Props): ReactElement {
  const { id, name, kind } = category;
  const save = useSave();
  const confirm = useConfirm();
  const others = useHomeOptions().categories.filter(
    ({ value }) => value !== id,
  );
  const count = useItemCounts('categoryId')(id);
  const [choosing, setChoosing] = useState(false);

  async function deleteCategory(moveTo?: string): Promise<void> {
    const heir = others.find(({ value }) => value === moveTo);
    const agreed = await confirm({
      title: `Delete “${name}”?`,
      message: heir && `${plural(count, 'item')} will move to “${heir.label}”.`,
      action: 'Delete',
      destructive: true,
    });
    if (agreed && (await save([remove('categories', id, { moveTo })])))
      onDeleted();
  }

  return (
    <Card>
      <ActionRow
        destructive
        label="Delete category"
        disabled={kind === 'other'}
        hint={
          kind === 'other'
            ? 'This one stays, to hold whatever fits nowhere else.'
            : null
        }
        onPress={() => (count ? setChoosing(true) : deleteCategory())}
      />
      <OptionPicker
        visible={choosing}
        title={`Move ${plural(count, 'item')} to`}
        options={others}
        selected={[]}
        onPick={deleteCategory}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}
