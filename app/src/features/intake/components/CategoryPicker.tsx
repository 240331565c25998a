import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import type { Item } from '@almirah/core/schemas';

import { OptionPicker } from '../../../components';
import { useHomeOptions } from '../../../shared/items';
import { useIntake } from '../hooks/useIntake';

interface Props {
  items: readonly Item[];
  onFiled: () => void;
  onClose: () => void;
}

/** Gives several items one category, with Undo. */
export function CategoryPicker({
  items,
  onFiled,
  onClose,
}: Props): ReactElement {
  const { categories } = useHomeOptions();
  const intake = useIntake();

  async function file(categoryId: string): Promise<void> {
    const category = categories.find(({ value }) => value === categoryId);
    const message = `${plural(items.length, 'item')} filed under ${category?.label}`;
    if (await intake.correct(items, { categoryId }, message)) onFiled();
  }

  return (
    <OptionPicker
      visible
      title="Category"
      options={categories}
      selected={[]}
      onPick={file}
      onClose={onClose}
    />
  );
}
