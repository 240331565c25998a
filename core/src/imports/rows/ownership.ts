import { isZero, readNumber } from '../cells/amounts';
import { readFlag } from '../cells/choices';
import { quoted } from '../cells/texts';
import type { Column } from '../columns/columns';
import { noteLabel, plainHeading } from '../columns/headings';

import type { Entry } from './entry';

const NEVER_KEPT = /^(order )?(cancell?ed|returned|refunded)\b/i;
const ONLY_WANTED = /^(wish ?list|want(ed)?|to buy|read but unowned)$/i;

type Test = (cell: string, entry: Entry) => boolean;

/** How a column with this heading says that a thing is not owned. */
function denialIn(heading: string): Test | undefined {
  if (/^(still )?own(ed)?$/.test(heading))
    return cell => readFlag(cell) === false;
  // Goodreads' shelf of books to read is a wish list, unless a copy is counted.
  if (heading === 'exclusive shelf')
    return (cell, { cells }) => cell === 'to-read' && !cells.quantity;
  if (
    /\b(status|state|collections?)$/.test(heading) &&
    !/lend|loan/.test(heading)
  )
    return cell => NEVER_KEPT.test(cell) || ONLY_WANTED.test(cell);
  return undefined;
}

/** A form may list things that a home might have, each with a formula that gives 0. */
function isOnlyPrompt(entry: Entry): boolean {
  return (
    entry
      .filled()
      .every(([field]) => ['name', 'room', 'category'].includes(field)) &&
    entry.row.cells.some(isZero)
  );
}

/** Makes the test of why a row is not something that the owner has. */
export function whyNotOwned(
  columns: Column[],
): (entry: Entry) => string | undefined {
  const counts = columns.some(
    ({ field, heading }) =>
      field === 'quantity' && plainHeading(heading) !== 'owned copies',
  );
  const denials = columns.flatMap(({ heading, field }, at) => {
    const denies = field && denialIn(plainHeading(heading));
    return denies ? { at, denies, label: noteLabel(heading) } : [];
  });

  return entry => {
    for (const { at, denies, label } of denials) {
      const cell = entry.row.cells[at] ?? '';
      if (denies(cell, entry))
        return `Not owned: ${label} is “${quoted(cell)}”`;
    }
    if (readNumber(entry.cells.quantity) === 0)
      return 'Not owned: its quantity is 0';
    return counts && isOnlyPrompt(entry)
      ? 'It has no quantity, and its total is 0'
      : undefined;
  };
}
