import { isEqual } from 'es-toolkit/predicate';

import { formatCount } from '../basics/text';
import { EditError } from '../records';
import {
  type ImportPreview,
  type ImportReading,
  type MatchAnswer,
  MAX_ITEMS,
  type NearMatch,
  type ReadRow,
} from '../schemas';

import type { ExistingRecords } from './existing';
import { itemOf, type Pair, pairRows } from './matching/pairs';
import { updateOf } from './matching/update';

type Answers = Record<string, MatchAnswer>;

/** The question that a row raises, unless it is plainly new or plainly there. */
function questionOf(
  { row, held, isSure, earlier }: Pair,
  answers: Answers,
): NearMatch | null {
  const other = held ?? (earlier && itemOf(earlier));
  if (!other || isSure || isEqual(other, itemOf(row))) return null;
  const key = row.sheet ? `${row.sheet}!${row.row}` : String(row.row);
  return {
    key,
    sheet: row.sheet,
    row: row.row,
    item: itemOf(row),
    other,
    earlierRow: held ? undefined : earlier?.row,
    answer: answers[key] ?? null,
  };
}

function decide(
  reading: Omit<ImportReading, 'rows'>,
  pairs: Pair[],
  answers: Answers,
): ImportPreview {
  const problems = [...reading.problems];
  const preview: ImportPreview = {
    ...reading,
    problems,
    items: [],
    unchanged: 0,
    nearMatches: [],
  };
  function leaveOut({ sheet, row, stated }: ReadRow, message: string): void {
    problems.push({ sheet, row, name: stated.name, message });
  }

  for (const pair of pairs) {
    const { row, held, earlier } = pair;
    if (row.id && earlier) {
      leaveOut(row, 'An earlier row has the same ID. Clear it to add a copy');
      continue;
    }
    const question = questionOf(pair, answers);
    if (question) preview.nearMatches.push(question);
    const answer = question ? question.answer : 'same';
    if (answer === 'same' && held) {
      const update = updateOf(held, row);
      if (update) preview.items.push(update);
      else preview.unchanged++;
    } else if (answer === 'same' && earlier) {
      leaveOut(row, `It repeats row ${earlier.row}, serial number and all`);
    } else if (answer) {
      preview.items.push({ action: 'add', ...itemOf(row) });
    }
  }
  return preview;
}

/** Finds a file's rows among these records once, and then gives the preview for any answers. */
export function compareImport(
  { rows, ...reading }: ImportReading,
  existing: ExistingRecords,
): (answers?: Answers) => ImportPreview {
  const pairs = pairRows(rows, existing);
  return (answers = {}) => decide(reading, pairs, answers);
}

/** Why an account cannot take what a preview would add, or null if it can. */
export function whyTooMany(
  { items }: ImportPreview,
  existing: ExistingRecords,
): string | null {
  const added = items.filter(({ action }) => action === 'add').length;
  return existing.items.length + added > MAX_ITEMS
    ? `This would take the account past ${formatCount(MAX_ITEMS)} items`
    : null;
}

/** Throws an `EditError` if the account cannot take the file's rows. */
export function previewImport(
  reading: ImportReading,
  existing: ExistingRecords,
  answers?: Answers,
): ImportPreview {
  const preview = compareImport(reading, existing)(answers);
  const tooMany = whyTooMany(preview, existing);
  if (tooMany) throw new EditError('limit', tooMany);
  return preview;
}
