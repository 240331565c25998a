import { plainWords } from '../../basics/text';
import { kindsCalled, readKind } from '../../catalogue';
import type { RowMessage } from '../../schemas';
import { isAmount, isZero } from '../cells/amounts';
import { isBlank } from '../cells/blanks';
import { namesRoom } from '../cells/rooms';
import { asTitle, isShouted } from '../cells/texts';
import { formOf } from '../columns/fields';
import { listsWorks, plainHeading } from '../columns/headings';
import { finderOf, type Household } from '../existing';
import type { Sheet } from '../sheets/sheet';
import { filledIn, type SheetRow } from '../sheets/table';

import { type Cells, type Entry, messageAbout } from './entry';

/** What a heading says of the rows under it. */
type Section = Pick<Cells, 'room' | 'category'>;

const TOTAL = /\b((sub ?)?totals?|sum|summe|gesamt|totale|totaal)\b/;
const WITH_A_TOTAL =
  /\b(grand|overall|running|page|section|category|this|estimated|est|current|purchase|replacement|insured|values?|costs?|price|amount|paid|spent|worth|for|of|in|the|all|items?|contents|inventory|home|house|personal|property|claim|\d+)\b/g;
const FOOTNOTE = /^(\*|©|(notes?|tip|important|source): )|^(\S+ ){7,}\S+[.!]$/i;
const MAX_HEADING_WORDS = 4;

function withoutTotalWords(text: string): string {
  return plainWords(
    plainWords(text).replace(TOTAL, '').replace(WITH_A_TOTAL, ''),
  );
}

/** A row's cells, but for those that a blank form has too. */
function saidIn(row: SheetRow): string[] {
  return filledIn(row).filter(cell => !isBlank(cell) && !isZero(cell));
}

/** Tells the rows that list things from titles, section headings and totals. */
class Layout {
  private readonly sheet: Sheet;
  private readonly ownRoom: (name: string) => unknown;
  private readonly ownCategory: (name: string) => unknown;
  /** The rooms and categories that the sheet has named so far. */
  private readonly groups = new Set<string>();
  /** Whether a name alone in its row, or one in capitals, stands out from the rest. */
  private readonly standsOut: { alone: boolean; shouted: boolean };
  private readonly isOfWorks: boolean;
  private readonly typeColumn: number;
  private sheetName: string | undefined | null = null;
  section: Section = {};

  constructor(sheet: Sheet, entries: Entry[], home: Household) {
    const isRare = (test: (entry: Entry) => boolean): boolean =>
      entries.filter(test).length * 2 <= entries.length;
    this.sheet = sheet;
    this.ownRoom = finderOf(home.rooms);
    this.ownCategory = finderOf(home.categories);
    this.isOfWorks = listsWorks(sheet.headings);
    this.typeColumn = sheet.headings.findIndex(heading =>
      /^ent(ry|ity) type$/.test(plainHeading(heading)),
    );
    this.standsOut = {
      alone: isRare(({ row }) => filledIn(row).length === 1),
      shouted: isRare(({ cells }) => isShouted(cells.name ?? '')),
    };
  }

  /** What a row is if it is no item. Rows are given in order. */
  roleOf(entry: Entry): string | undefined {
    const { row, cells } = entry;
    if (row.sheet !== this.sheetName) this.startSheet(row.sheet);
    for (const group of [cells.room, cells.category]) {
      if (group) this.groups.add(withoutTotalWords(group));
    }
    const said = saidIn(row);
    if (/^(folder|location)$/i.test(row.cells[this.typeColumn] ?? ''))
      return 'A folder';
    if (this.repeatsHeadings(row))
      return this.enter(this.sectionCalled(cells.name)) ?? 'Headings';
    if (this.isTotal(entry, said)) return 'A total';
    const section = this.enter(this.sectionOf(entry, said));
    if (section || said.length > 1) return section;
    if (!cells.name)
      return said.every(isAmount) ? 'No item is filled in' : 'A note';
    return this.standsOut.alone && FOOTNOTE.test(cells.name)
      ? 'A note'
      : undefined;
  }

  /** A sheet's name or its title may say which room it lists. */
  private startSheet(name: string | undefined): void {
    this.sheetName = name;
    this.section = {};
    this.enter(this.sectionCalled(name));
    for (const title of this.sheet.titles) {
      if (title.sheet === name)
        this.enter(this.sectionCalled(saidIn(title).join(' ')));
    }
  }

  private enter(section: Section | undefined): string | undefined {
    if (!section) return undefined;
    this.section = section.room ? section : { ...this.section, ...section };
    this.groups.add(withoutTotalWords(section.room ?? section.category ?? ''));
    return `The ${section.room ? 'room' : 'category'} of the rows under it`;
  }

  private sectionCalled(text = ''): Section | undefined {
    const labelled = /^(?:room|location|area): *(.+)/i.exec(text)?.[1];
    const name = asTitle(
      labelled ?? text.replace(/^\d+[.)] | (inventory|contents|items)$/gi, ''),
    );
    if (labelled || this.ownRoom(name) || namesRoom(name))
      return { room: name };
    return this.ownCategory(name) ? { category: name } : undefined;
  }

  private sectionOf(entry: Entry, said: string[]): Section | undefined {
    const { name, room, category } = entry.cells;
    const [text = ''] = said;
    if (name && this.isOfWorks) return undefined;
    if (said.length > 1) {
      // A room's heading may carry its total.
      const hasOnlySums =
        entry.notes.length === 0 &&
        entry
          .filled()
          .every(
            ([field, cell]) => cell === text || formOf(field) === 'amount',
          );
      return hasOnlySums && namesRoom(text) && !readKind(text)
        ? { room: asTitle(text) }
        : undefined;
    }
    if (room) return { room: asTitle(room) };
    const known = this.sectionCalled(text);
    // In a plain list, "Books" is one more thing.
    if (known?.category === name && name && !this.standsOut.alone)
      return undefined;
    if (known || category) return known ?? { category: asTitle(text) };

    const isMarked =
      !name ||
      text.endsWith(':') ||
      (isShouted(text) && this.standsOut.shouted && this.standsOut.alone);
    if (
      !isMarked ||
      !/^\D{4,}\d?:?$/.test(text) ||
      text.split(' ').length > MAX_HEADING_WORDS
    )
      return undefined;
    if (!name && entry.row.cells.indexOf(text) > 1) return undefined;
    // "SHOES" heads a group, where "SOFA" is a thing that was typed in capitals.
    const isGroup = kindsCalled(text)?.some(
      kind => kind.isGroup || /(s|ry):?$/i.test(text),
    );
    if (isGroup) return { category: asTitle(text) };
    return name && readKind(name) ? undefined : { room: asTitle(text) };
  }

  private repeatsHeadings(row: SheetRow): boolean {
    const same = row.cells.filter(
      (cell, at) => cell === this.sheet.headings[at],
    ).length;
    return same > 1 || same === filledIn(row).length;
  }

  /** "Kitchen total" and "Total value", but neither Colgate Total nor a Total Gym. */
  private isTotal({ cells: { name } }: Entry, said: string[]): boolean {
    if (!name || isAmount(name))
      return said.some(cell => TOTAL.test(plainWords(cell)));
    if (!TOTAL.test(name.toLowerCase())) return false;
    const rest = withoutTotalWords(name);
    const isOfGroup =
      !rest || this.groups.has(rest) || this.sectionCalled(rest);
    return (
      Boolean(isOfGroup) &&
      said.filter(cell => !isAmount(cell)).length <= (this.isOfWorks ? 1 : 2)
    );
  }
}

/** The entries that list things, each with its section's room, and the other rows. */
export function sortRows(
  sheet: Sheet,
  entries: Entry[],
  home: Household,
): { listed: Entry[]; layoutRows: RowMessage[] } {
  const layout = new Layout(sheet, entries, home);
  const layoutRows = sheet.titles.map(row => messageAbout(row, 'A title'));
  const listed: Entry[] = [];
  for (const entry of entries) {
    const role = entry.cells.id ? undefined : layout.roleOf(entry);
    if (role) {
      layoutRows.push(messageAbout(entry.row, role, entry.cells.name));
    } else {
      Object.assign(entry.cells, { ...layout.section, ...entry.cells });
      listed.push(entry);
    }
  }
  return { listed, layoutRows };
}
