import { pickBy } from 'es-toolkit/object';

import {
  isA,
  type Kind,
  kindsCalled,
  labelsInName,
  readKind,
  readLabels,
} from '../catalogue';
import type { Clothing, SheetField } from '../schemas';

import { CHOICES } from './choices';

/** A row's filled cells, by what their columns hold. */
export type Cells = Partial<Record<SheetField, string>>;

/** A home's sheet may list some clothes among its other things. */
const CLOSET_SHARE = 0.7;

/** The kind of garment that a cell such as "Shoes" or "Bottom" stands for. */
function headingIn(cell = ''): Kind | null {
  const kind = readKind(cell);
  return kind?.garment ? kind : null;
}

/** The name counts most, within what it is listed under: Pants, "Mom jeans". */
function typeOf(
  { type, category, name = '' }: Cells,
  isGarment = false,
): Clothing['type'] {
  const heading = headingIn(type) ?? headingIn(category);
  return readKind(name, { heading, isGarment })?.garment?.type ?? null;
}

/** Whether so many rows read as garments that the rest must be too. */
export function isCloset(rows: Cells[]): boolean {
  const types = rows.flatMap(row => typeOf(row) ?? []);
  // Rings and watches alone are valuables, which must not wear out as clothes do.
  const hasClothes = types.some(
    type => type !== 'jewellery' && type !== 'watch',
  );
  return hasClothes && types.length >= rows.length * CLOSET_SHARE;
}

/** Whether a category's name, such as "Tops", only says that it is clothes. */
export function namesClothes(category: string): boolean {
  return kindsCalled(category) !== null && isA(readKind(category), 'clothing');
}

/** What a row's own garment columns say, with nothing guessed. */
export function statedClothing(cells: Cells): Partial<Clothing> {
  const { type = '', colour = '', pattern = '', season = '' } = cells;
  return known({
    type: CHOICES.type(type),
    colour: CHOICES.colour(colour),
    pattern: CHOICES.pattern(pattern),
    season: CHOICES.season(season),
    formality: CHOICES.formality(cells.formality ?? ''),
  });
}

/** The same, with what the name and the category add. */
export function guessedClothing(cells: Cells): Partial<Clothing> {
  const { colour, pattern } = labelsInName(cells.name ?? '', null);
  const sporty = readLabels([cells.type, cells.category].join()).code?.includes(
    'sporty',
  );
  return known({
    colour,
    pattern,
    formality: sporty ? 'sporty' : null,
    ...statedClothing(cells),
    type: typeOf(cells, true),
  });
}

function known(clothing: Partial<Clothing>): Partial<Clothing> {
  return pickBy(clothing, Boolean);
}
