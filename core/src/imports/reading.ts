import { difference } from 'es-toolkit/array';

import { type ImportChoices, type ImportReading, isOwned } from '../schemas';

import { quoted } from './cells/texts';
import { type Column, matchColumns } from './columns/columns';
import { finderOf, type Household } from './existing';
import { conventionsOf } from './rows/conventions';
import { entriesOf } from './rows/entries';
import { type Entry, messageAbout } from './rows/entry';
import { Filing } from './rows/filing';
import { sortRows } from './rows/layout';
import { whyNotOwned } from './rows/ownership';
import { amountsPerPiece, totalIsNoPrice } from './rows/perPiece';
import type { ReadingRules } from './rows/readItem';
import { readRow } from './rows/readRow';
import { fillMergedRooms, splitPath } from './rows/whereabouts';
import { chooseSheets } from './sheets/choose';
import type { Sheet } from './sheets/sheet';
import type { Spreadsheet } from './sheets/table';

type Outcome = Pick<ImportReading, 'rows' | 'problems' | 'remarks'>;
type SheetReading = Omit<ImportReading, 'sheets' | 'hasHeadings'>;

function readRows(
  sheet: Sheet,
  columns: Column[],
  entries: Entry[],
  rules: ReadingRules,
): Outcome {
  const filing = new Filing(sheet, columns, entries, rules.home);
  const ownRoom = finderOf(rules.home.rooms);
  const whyNot = whyNotOwned(columns);
  const { rows, problems, remarks }: Outcome = {
    rows: [],
    problems: [],
    remarks: [],
  };

  for (const entry of entries) {
    const { name, id } = entry.cells;
    if (!name) {
      problems.push(messageAbout(entry.row, 'It has no name', ''));
      continue;
    }
    const denial = whyNot(entry);
    if (!id) splitPath(entry, ownRoom);
    const row = readRow(entry, filing, rules);
    // What was sold or archived comes in as history, though none is left.
    if (denial && isOwned({ status: row.stated.status ?? 'active' })) {
      problems.push(messageAbout(entry.row, denial, name));
      continue;
    }
    rows.push(row);
    remarks.push(
      ...entry.remarks.map(remark => messageAbout(entry.row, remark, name)),
    );
  }
  return { rows, problems, remarks };
}

/** `first` is the position of the sheet's first column among those of the file. */
function readSheet(
  sheet: Sheet,
  home: Household,
  choices: ImportChoices,
  first: number,
): SheetReading {
  const { isOurs } = sheet;
  const columns = matchColumns(sheet, at => choices.columns?.[first + at]);
  const positionOf = (field: Column['field']): number =>
    columns.findIndex(column => column.field === field);
  const entries = entriesOf(sheet, columns);
  const { listed, layoutRows } =
    positionOf('name') < 0
      ? { listed: entries, layoutRows: [] }
      : sortRows(sheet, entries, home);
  if (positionOf('room') < positionOf('name') && !isOurs)
    fillMergedRooms(listed);

  const conventions = conventionsOf(columns, listed, home.currency);
  const figures = {
    ...conventions,
    columns,
    listed,
    others: difference(entries, listed),
  };
  const { perPiece, amountQuestion } = isOurs
    ? { perPiece: [], amountQuestion: null }
    : amountsPerPiece(figures, choices.amountsFor);
  const total = positionOf('totalPriceMinor');
  if (totalIsNoPrice(figures) && !choices.columns?.[first + total]) {
    columns[total]!.field = 'note';
    listed.forEach(entry => entry.moveToNotes('totalPriceMinor'));
  }
  const dateOrder = choices.dateOrder ?? conventions.dateOrder;

  return {
    ...readRows(sheet, columns, listed, {
      ...conventions,
      dateOrder,
      home,
      isOurs,
      perPiece,
    }),
    layoutRows,
    columns: columns.map(({ heading, cells, ...column }) => ({
      ...column,
      sheet: sheet.name,
      heading: quoted(heading),
      sample: quoted(cells[0]),
    })),
    dateQuestion: conventions.dateQuestion,
    amountQuestion,
  };
}

/** Reads the things in a file. Throws an `EditError` if it holds no table, or too large a one. */
export function readImport(
  file: Spreadsheet,
  home: Household,
  choices: ImportChoices = {},
): ImportReading {
  const { chosen, offered } = chooseSheets(file, choices);
  let first = 0;
  const parts = chosen.map(sheet => {
    const name = chosen.length > 1 ? sheet.name : undefined;
    const part = readSheet({ ...sheet, name }, home, choices, first);
    first += part.columns.length;
    return part;
  });
  return {
    rows: parts.flatMap(part => part.rows),
    problems: parts.flatMap(part => part.problems),
    remarks: parts.flatMap(part => part.remarks),
    layoutRows: parts.flatMap(part => part.layoutRows),
    columns: parts.flatMap(part => part.columns),
    sheets: offered,
    hasHeadings: chosen.find(sheet => !sheet.isSure)?.hasHeadings ?? null,
    dateQuestion: parts.find(part => part.dateQuestion)?.dateQuestion ?? null,
    amountQuestion:
      parts.find(part => part.amountQuestion)?.amountQuestion ?? null,
  };
}
