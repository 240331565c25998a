import { memo, type ReactElement, useState } from 'react';
import { xor } from 'es-toolkit/array';

import { formatDay } from '@almirah/core/basics/dates';
import type { ItemFilter, ItemFlag } from '@almirah/core/belongings/browse';

import { Chip, FilterRow, type Option, OptionPicker } from '../../components';

import { STATUS_OPTIONS } from './options';
import { useHomeOptions } from './useHomeOptions';

const FLAGS: [ItemFlag, string][] = [
  ['idle', 'Idle'],
  ['sentimental', 'Sentimental'],
  ['lowValue', 'Low value'],
  ['unvalued', 'No value yet'],
];
/** Only a list that is opened with one of these offers it. */
const OPENING_FLAGS: typeof FLAGS = [
  ['used', 'Used'],
  ['homeCurrency', 'In your currency'],
  ['otherCurrency', 'In other currencies'],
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
  const [leading] = useState(() =>
    [...OPENING_FLAGS, ...FLAGS].filter(([flag]) => filter[flag]),
  );
  const { ids: scope, ...choices } = filter;
  const chosen = Object.values(choices).filter(choice =>
    Array.isArray(choice) ? choice.length > 0 : choice,
  );

  const flagChip = ([flag, label]: [ItemFlag, string]): ReactElement => (
    <Chip
      key={flag}
      label={label}
      selected={filter[flag] ?? false}
      onPress={() => onChange({ ...filter, [flag]: !filter[flag] })}
    />
  );

  return (
    <FilterRow count={chosen.length} onClear={() => onChange({ ids: scope })}>
      {filter.boughtIn && (
        <Chip
          selected
          label={`Bought ${formatDay(filter.boughtIn, 'monthYear')}`}
          onPress={() => onChange({ ...filter, boughtIn: undefined })}
        />
      )}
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
    </FilterRow>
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
