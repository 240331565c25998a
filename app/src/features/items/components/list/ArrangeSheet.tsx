import type { ReactElement } from 'react';

import {
  type Grouping,
  GROUPING_LABELS,
  type ItemSort,
  SORT_LABELS,
} from '@almirah/core/belongings/browse';

import { Chip, ChipRow, Heading, Sheet, Stack } from '../../../../components';
import type { ItemListState } from '../../../../shared/items';

export const BEST_MATCH = 'Best match';

interface Props {
  list: ItemListState;
  grouping: Grouping | null;
  onGroup: (grouping: Grouping | null) => void;
  onClose: () => void;
}

export function ArrangeSheet({
  list,
  grouping,
  onGroup,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet visible title="Arrange" closeLabel="Done" onClose={onClose}>
      <Choices<ItemSort>
        title="Sort by"
        labels={SORT_LABELS}
        noneLabel={list.searching ? BEST_MATCH : undefined}
        value={list.sort}
        onChange={list.setSort}
      />
      <Choices
        title="Group by"
        labels={GROUPING_LABELS}
        noneLabel="Nothing"
        value={grouping}
        onChange={onGroup}
      />
    </Sheet>
  );
}

interface ChoicesProps<T extends string> {
  title: string;
  labels: Record<T, string>;
  noneLabel?: string;
  value: T | null;
  onChange: (value: T | null) => void;
}

function Choices<T extends string>(props: ChoicesProps<T>): ReactElement {
  const { title, labels, noneLabel, value, onChange } = props;
  const choices = Object.entries(labels) as [T | null, string][];
  if (noneLabel) choices.unshift([null, noneLabel]);
  return (
    <Stack gap="xs">
      <Heading label={title} />
      <ChipRow wrap label={title}>
        {choices.map(([choice, label]) => (
          <Chip
            key={label}
            label={label}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
