import type { RowMessage, SheetField } from '../../schemas';
import { onOneLine, quoted } from '../cells/texts';
import { sheetLabel } from '../columns/fields';
import { filledIn, type SheetRow } from '../sheets/table';

/** A row's filled cells, by what their columns hold. */
export type Cells = Partial<Record<SheetField, string>>;

export function messageAbout(
  row: SheetRow,
  message: string,
  name = filledIn(row)[0],
): RowMessage {
  return { sheet: row.sheet, row: row.number, name: quoted(name), message };
}

/** A row on its way to being an item. A cell that no field takes moves to the notes. */
export class Entry {
  readonly row: SheetRow;
  readonly cells: Cells = {};
  readonly notes: string[] = [];
  readonly remarks: string[] = [];
  /** The sheet's own heading for each field. */
  private readonly labels: Cells;

  constructor(row: SheetRow, labels: Cells) {
    this.row = row;
    this.labels = labels;
  }

  filled(): [SheetField, string][] {
    return Object.entries(this.cells) as [SheetField, string][];
  }

  note(label: string, text: string): void {
    const line = `${label}: ${onOneLine(text)}`;
    if (!this.notes.includes(line)) this.notes.push(line);
  }

  /** For a cell that says more than its field holds. With a reason, the owner is told. */
  copyToNotes(field: SheetField, why?: string): void {
    const cell = this.cells[field];
    if (!cell) return;
    const label = this.labels[field] ?? sheetLabel(field);
    this.note(label, cell);
    if (why) this.remarks.push(`${label} “${quoted(cell)}” ${why}`);
  }

  moveToNotes(field: SheetField, why?: string): void {
    this.copyToNotes(field, why);
    delete this.cells[field];
  }
}
