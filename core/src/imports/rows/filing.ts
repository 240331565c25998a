import { plainWords } from '../../basics/text';
import {
  categoryFor,
  isA,
  type Kind,
  kindById,
  kindOf,
  kindsCalled,
  readKind,
  usualWear,
} from '../../catalogue';
import { type Category, GARMENT_COLUMNS, type ReadRow } from '../../schemas';
import { CHOICES } from '../cells/choices';
import type { Column } from '../columns/columns';
import { finderOf, type Household } from '../existing';
import type { Sheet } from '../sheets/sheet';
import type { SheetRow } from '../sheets/table';

import type { Cells, Entry } from './entry';
import {
  garmentIn,
  garmentOf,
  guessedClothing,
  isCloset,
  namesClothes,
} from './garments';
import { workKinds } from './works';

/** "Desk" under Category says what a thing is, where "Desks" is where it is filed. */
function kindInCategory(category = ''): Kind | undefined {
  return kindsCalled(category)?.find(
    ({ isGroup, garment, plural }) =>
      !isGroup &&
      !garment &&
      plainWords(plural) !== plainWords(category) &&
      !/s$/i.test(category),
  );
}

/** Works out what kind of thing each row is, and where a new one is filed. */
export class Filing {
  private readonly categories: readonly Category[];
  private readonly ownCategory: (name: string) => Category | undefined;
  private readonly workOf: (row: SheetRow) => Kind | null;
  private readonly isCloset: boolean;
  private readonly betweenLabels: RegExp;

  constructor(
    sheet: Sheet,
    columns: Column[],
    entries: Entry[],
    { categories }: Household,
  ) {
    const hasTags = columns.some(
      ({ field, heading }) =>
        field === 'category' && /labels|tags/i.test(heading),
    );
    this.categories = categories;
    this.ownCategory = finderOf(categories);
    this.workOf = workKinds(sheet.headings);
    this.isCloset =
      !sheet.isOurs && isCloset(entries.map(({ cells }) => cells));
    this.betweenLabels = hasTags ? /[;,|]/ : /;/;
  }

  /** What to assume of a new item. Cells that prove to mean something else are taken out. */
  file(entry: Entry): ReadRow['assumed'] {
    const { cells } = entry;
    // An export says exactly what each thing is.
    if (cells.id) return {};
    this.keepOneLabel(entry);
    const own = this.ownCategory(cells.category ?? '');
    const said =
      kindById(cells.kindId && CHOICES.kindId(cells.kindId)) ??
      this.workOf(entry.row);
    const isGarment = said
      ? said.category === 'clothing'
      : this.isGarment(cells, own);
    const kind =
      said ?? (isGarment ? garmentOf(cells, true) : this.thingOf(cells, own));
    const clothing = isGarment ? guessedClothing(cells, kind) : undefined;

    if (isGarment) this.dropGarmentHeadings(entry, own);
    else GARMENT_COLUMNS.forEach(field => entry.moveToNotes(field));
    if (!own && kindInCategory(cells.category)) entry.moveToNotes('category');

    const category = cells.category ? own : this.usualCategory(kind, isGarment);
    const { name = '', brand, model } = cells;
    const named = kindOf({ name, brand, model, clothing }, category);
    const assumed: ReadRow['assumed'] = {};
    if (category) assumed.category = category.name;
    // A kind that the name gives is not stored as well.
    if (kind && kind !== named) assumed.kindId = kind.id;
    if (kind) {
      // A category that the import makes has no life to go by.
      const made = { kind: 'other', defaultLifeYears: kind.life } as const;
      Object.assign(assumed, usualWear(kind, category ?? made));
    }
    if (clothing) assumed.clothing = clothing;
    return assumed;
  }

  /** Of "Power; Tools", the one that the owner has, or that names clothes, or the first. */
  private keepOneLabel(entry: Entry): void {
    const { category = '' } = entry.cells;
    const labels = category
      .split(this.betweenLabels)
      .map(label => label.trim())
      .filter(Boolean);
    if (labels.length === 0 || this.ownCategory(category)) return;
    if (labels.length > 1) entry.copyToNotes('category');
    entry.cells.category =
      labels.find(this.ownCategory) ?? labels.find(namesClothes) ?? labels[0];
  }

  private isGarment(
    { name = '', type, category }: Cells,
    own?: Category,
  ): boolean {
    if (garmentIn(type)) return true;
    if (own) return own.isClothing;
    if (category && namesClothes(category)) return true;
    const kind = readKind(name);
    if (this.isCloset)
      return (
        !kind ||
        Boolean(kind.garment ?? garmentIn(category)) ||
        /accessor/i.test(category ?? '')
      );
    return !category && kind?.category === 'clothing';
  }

  private thingOf(
    { name = '', brand, model, category }: Cells,
    own?: Category,
  ): Kind | null {
    const named = kindOf({ name, brand, model }, own);
    const listed = own ? undefined : kindInCategory(category);
    return listed && !isA(named, listed.id) ? listed : named;
  }

  /** "Tops" and "Shoes" are told by the type, and need no categories. */
  private dropGarmentHeadings(entry: Entry, own?: Category): void {
    for (const field of own
      ? (['type'] as const)
      : (['type', 'category'] as const)) {
      if (!kindsCalled(entry.cells[field] ?? '')) entry.copyToNotes(field);
      delete entry.cells[field];
    }
  }

  /** A ring in a closet stays with the clothes. */
  private usualCategory(
    kind: Kind | null,
    isGarment: boolean,
  ): Category | undefined {
    const isOdd = isGarment && kind?.category !== 'clothing';
    return categoryFor(isOdd ? kindById('clothing') : kind, this.categories);
  }
}
