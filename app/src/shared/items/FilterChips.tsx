import { memo, type ReactElement, useState } from 'react';
import { xor } from 'es-toolkit/array';

import type { ItemFilter, ItemFlag } from '@almirah/core/belongings/browse';

import { Chip, ChipRow, type Option, OptionPicker } from '../../components';

import { STATUS_OPTIONS } from './options';
import { useHomeOptions } from './useHomeOptions';

const FLAGS: [ItemFlag, string][] = [
  ['idle', 'Idle'],
  ['sentimental', 'Sentimental'],
  ['lowValue', 'Low value'],
  ['unvalued', 'No value yet'],
];

const NO_ROOM = { value: 'none', label: 'No room' };

interface Props {
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export const FilterChips = memo(function FilterChips({
  filter,
  onChange,
}: Props): ReactElement {
  const { categories, rooms } = useHomeOptions();
  // A flag that the list was opened with comes first, where it can be seen.
  const [leading] = useState(() => FLAGS.filter(([flag]) => filter[flag]));

  const flagChip = ([flag, label]: [ItemFlag, string]): ReactElement => (
    <Chip
      key={flag}
      label={label}
      selected={filter[flag] ?? false}
      onPress={() => onChange({ ...filter, [flag]: !filter[flag] })}
    />
  );

  return (
    <ChipRow label="Filters">
      {leading.map(flagChip)}
      <ChoicesChip
        label="Category"
        options={categories}
        chosen={filter.categoryIds}
        onChange={categoryIds => onChange({ ...filter, categoryIds })}
      />
      <ChoicesChip
        label="Room"
        options={[...rooms, NO_ROOM]}
        chosen={filter.roomIds?.map(id => id ?? NO_ROOM.value)}
        onChange={ids =>
          onChange({
            ...filter,
            roomIds: ids.map(id => (id === NO_ROOM.value ? null : id)),
          })
        }
      />
      <ChoicesChip
        label="Status"
        options={STATUS_OPTIONS}
        chosen={filter.statuses}
        onChange={statuses => onChange({ ...filter, statuses })}
      />
      {FLAGS.filter(entry => !leading.includes(entry)).map(flagChip)}
    </ChipRow>
  );
});

interface ChoicesProps<T extends string> {
  label: string;
  options: readonly Option<T>[];
  chosen?: T[];
  onChange: (chosen: T[]) => void;
}

function ChoicesChip<T extends string>({
  label,
  options,
  chosen = [],
  onChange,
}: ChoicesProps<T>): ReactElement {
  const [picking, setPicking] = useState(false);
  const first = options.find(option => option.value === chosen[0]);
  const more = chosen.length > 1 ? ` +${chosen.length - 1}` : '';
  return (
    <>
      <Chip
        dropdown
        label={first ? first.label + more : label}
        selected={chosen.length > 0}
        onPress={() => setPicking(true)}
      />
      <OptionPicker
        multiple
        visible={picking}
        title={label}
        options={options}
        selected={chosen}
        onPick={value => onChange(xor(chosen, [value]))}
        onClear={() => onChange([])}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
