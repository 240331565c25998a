import { type ReactElement, useState } from 'react';

import { listWords } from '@almirah/core/basics/text';
import { SHEET_FIELDS, sheetLabel, takesSeveral } from '@almirah/core/imports';
import type {
  ImportChoices,
  ImportReading,
  SheetField,
} from '@almirah/core/schemas';

import {
  ActionRow,
  Card,
  OptionPicker,
  Row,
  SwitchRow,
} from '../../../components';

const OPTIONS = [
  { value: 'none' as const, label: 'Leave out' },
  ...[...new Set(['note' as const, ...SHEET_FIELDS])].map(value => ({
    value,
    label: sheetLabel(value),
  })),
];

/** How many headings are named before "and 5 more". */
const NAMED = 3;

type Column = ImportReading['columns'][number] & { at: number };

interface Props extends Pick<ImportReading, 'columns' | 'hasHeadings'> {
  onCorrect(choices: ImportChoices): void;
}

function some(columns: Column[]): string {
  const headings = columns.map(({ heading }) => heading);
  const more = headings.length - NAMED;
  return listWords(
    more > 1 ? [...headings.slice(0, NAMED), `${more} more`] : headings,
  );
}

function fateOf({ field }: Column): string {
  if (!field) return 'Left out';
  return field === 'note' ? 'In the notes' : sheetLabel(field);
}

/** Says what becomes of the columns that have no field, and unfolds to correct any. */
export function ColumnsCard({
  columns: all,
  hasHeadings,
  onCorrect,
}: Props): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const [chosen, setChosen] = useState<Column>();
  const columns = all
    .map((column, at) => ({ ...column, at }))
    .filter(({ sample }) => sample);
  const noted = columns.filter(({ field }) => field === 'note');
  const leftOut = columns.filter(({ field }) => !field);
  const fates = [
    noted.length > 0 && `Keeps ${some(noted)} in the notes`,
    leftOut.length > 0 && `Leaves out ${some(leftOut)}`,
  ];

  function assign(value: SheetField | 'none'): void {
    if (!chosen) return;
    const field = value === 'none' ? null : value;
    const holder = columns.find(
      one => one.field === field && one.sheet === chosen.sheet,
    );
    const displaced = holder &&
      field &&
      !takesSeveral(field) && { [holder.at]: 'note' as const };
    onCorrect({ columns: { ...displaced, [chosen.at]: field } });
  }

  return (
    <Card
      label="Columns"
      action={
        unfolded
          ? { label: 'Done', onPress: () => setUnfolded(false) }
          : undefined
      }
    >
      {hasHeadings !== null && (
        <SwitchRow
          label="The first row is headings"
          value={hasHeadings}
          onChange={value => onCorrect({ hasHeadings: value })}
        />
      )}
      {unfolded ? (
        columns.map(column => (
          <Row
            key={column.at}
            title={column.heading}
            subtitle={[column.sheet, column.sample].filter(Boolean).join(' · ')}
            value={fateOf(column)}
            valueTone={column.field ? 'accent' : 'secondary'}
            onPress={() => setChosen(column)}
          />
        ))
      ) : (
        <Row
          icon="table-column"
          title={`${columns.length - noted.length - leftOut.length} of ${columns.length} matched`}
          subtitle={fates.filter(Boolean).join('. ') || undefined}
          value="Check"
          valueTone="accent"
          chevron={false}
          onPress={() => setUnfolded(true)}
        />
      )}
      {unfolded && noted.length > 1 && (
        <ActionRow
          label="Leave out all that have no field"
          onPress={() =>
            onCorrect({
              columns: Object.fromEntries(noted.map(({ at }) => [at, null])),
            })
          }
        />
      )}
      <OptionPicker
        visible={chosen !== undefined}
        title={`What is “${chosen?.heading}”?`}
        options={OPTIONS}
        selected={[chosen?.field ?? 'none']}
        onPick={assign}
        onClose={() => setChosen(undefined)}
      />
    </Card>
  );
}
