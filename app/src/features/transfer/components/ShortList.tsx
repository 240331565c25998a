import { Fragment, type ReactElement, useState } from 'react';

import { formatCount } from '@almirah/core/basics/text';

import { ActionRow, Card } from '../../../components';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

interface Props<T> {
  label: string;
  footer?: string;
  /** How many rows show at first. */
  first?: number;
  rows: readonly T[];
  renderRow(row: T): ReactElement;
}

/** A card of a few rows that shows more on request, or nothing without rows. */
export function ShortList<T>({
  rows,
  renderRow,
  first = FIRST_ROWS,
  ...card
}: Props<T>): ReactElement | null {
  const [shown, setShown] = useState(first);
  if (rows.length === 0) return null;
  const next = Math.min(rows.length - shown, MORE_ROWS);

  return (
    <Card {...card}>
      {rows.slice(0, shown).map((row, position) => (
        <Fragment key={position}>{renderRow(row)}</Fragment>
      ))}
      {next > 0 && (
        <ActionRow
          label={`Show ${formatCount(next)} more`}
          onPress={() => setShown(shown + next)}
        />
      )}
    </Card>
  );
}
