import { MAX_IMPORT_COLUMNS } from '../../schemas';
import { isBlank } from '../cells/blanks';
import { namesRoom } from '../cells/rooms';
import { sheetLabel } from '../columns/fields';
import { meaningsOf, means } from '../columns/headings';

import { findHeader, type Header } from './header';
import { refuse, type SheetRow, widthOf } from './table';

export interface Sheet extends Header {
  name?: string;
  headings: string[];
  hasHeadings: boolean;
  /** Almirah's own export, whose cells mean exactly what they say. */
  isOurs: boolean;
}

/** The table in a file's rows, of which there is at least one. */
export function sheetOf(all: SheetRow[], hasHeadings?: boolean): Sheet {
  const { headings: written, ...table } = findHeader(all, hasHeadings);
  const used = all.reduce((most, row) => Math.max(most, widthOf(row)), 0);
  const width = Math.min(used, written?.length ?? used);
  if (width > MAX_IMPORT_COLUMNS)
    refuse(`This sheet has more than ${MAX_IMPORT_COLUMNS} columns`);
  const headings = Array.from(
    { length: width },
    (_, at) => written?.[at]?.normalize('NFKC') || `Column ${at + 1}`,
  );

  // Some forms head each room's names with the room: "Kitchen, Qty, Cost".
  const room = headings.find(
    heading => namesRoom(heading) && meaningsOf(heading).length === 0,
  );
  if (
    room &&
    table.isSure &&
    !headings.some(heading => means(heading, 'name'))
  ) {
    headings[headings.indexOf(room)] = sheetLabel('name');
    table.titles.push({ ...all[table.titles.length]!, cells: [room] });
  }
  return {
    ...table,
    headings,
    hasHeadings: written !== null,
    isOurs: headings.some(heading => means(heading, 'id')),
  };
}

/** A column's first cells that have something in them. */
export function filledCells(
  { rows, headings }: Sheet,
  column: number,
  limit: number,
): string[] {
  const cells: string[] = [];
  for (const row of rows) {
    const cell = row.cells[column]?.normalize('NFKC') ?? '';
    if (!isBlank(cell) && cell !== headings[column]) cells.push(cell);
    if (cells.length === limit) break;
  }
  return cells;
}
