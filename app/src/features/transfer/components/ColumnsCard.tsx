import { type ReactElement, useState } from 'react';

import { listWords } from '@almirah/core/basics/text';
import { SHEET_FIELDS, sheetLabel } from '@almirah/core/imports';
import type {
  ImportChoices,
  ImportPreview,
  SheetField,
} from '@almirah/core/schemas';

import { Card, OptionPicker, Row } from '../../../components';

const OPTIONS = [
  { value: 'none' as const, label: 'Leave out' },
  ...SHEET_FIELDS.map(value => ({ value, label: sheetLabel(value) })),
];

interface Props {
  columns: ImportPreview['columns'];
  onCorrect(choices: ImportChoices): void;
}

/** Names the columns that are left out, and unfolds to correct any of them. */
export function ColumnsCard({ columns, onCorrect }: Props): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const [position, setPosition] = useState(0);
  const chosen = columns[position];
  const leftOut = columns.flatMap(({ field, heading }) =>
    field ? [] : heading,
  );

  function assign(value: SheetField | 'none'): void {
    const corrections = { [position]: value === 'none' ? null : value };
    // Only notes can come from several columns.
    const holder = columns.findIndex(({ field }) => field === value);
    if (holder >= 0 && value !== 'story') corrections[holder] ??= null;
    onCorrect({ columns: corrections });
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
      {unfolded ? (
        columns.map(({ heading, sample, field }, at) => (
          <Row
            key={at}
            title={heading}
            subtitle={sample || 'Empty'}
            value={field ? sheetLabel(field) : 'Left out'}
            valueTone={field ? 'accent' : 'secondary'}
            onPress={() => {
              setPosition(at);
              setChoosing(true);
            }}
          />
        ))
      ) : (
        <Row
          icon="table-column"
          title={`${columns.length - leftOut.length} of ${columns.length} matched`}
          subtitle={
            leftOut.length > 0
              ? `Leaves out ${listWords(leftOut, 'and')}`
              : undefined
          }
          value="Check"
          valueTone="accent"
          chevron={false}
          onPress={() => setUnfolded(true)}
        />
      )}
      <OptionPicker
        visible={choosing}
        title={`What is “${chosen?.heading}”?`}
        options={OPTIONS}
        selected={[chosen?.field ?? 'none']}
        onPick={assign}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}
