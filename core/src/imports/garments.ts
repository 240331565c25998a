import { pickBy } from 'es-toolkit/object';

import { plainWords } from '../basics/text';
import { readGarmentName } from '../catalogue';
import type { Clothing, SheetField } from '../schemas';

import { CHOICES } from './choices';

/** A row's filled cells, by what their columns hold. */
export type Cells = Partial<Record<SheetField, string>>;

const CLOTHES =
  /^(clothing|clothes|apparel|wardrobe|garments?|tops?|bottoms?|dress(es)?|shoes?|(outer|foot|knit|active)wear|full body|one pieces?)$/;

/** In a home's sheet, "Wine glasses" and "Sleeping bag" are not garments. */
const CLOSET_SHARE = 0.7;

/** The name comes last, where it counts most: Pants, Bottom, "Mom jeans". */
function typeOf({ type, category, name }: Cells): Clothing['type'] {
  return readGarmentName([type, category, name].join(' ')).type;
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
  return CLOTHES.test(plainWords(category));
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
  const sporty = /workout|gym|activewear|athletic/i.test(
    `${cells.type} ${cells.category}`,
  );
  return known({
    ...readGarmentName(cells.name ?? ''),
    formality: sporty ? 'sporty' : null,
    ...statedClothing(cells),
    type: typeOf(cells),
  });
}

function known(clothing: Partial<Clothing>): Partial<Clothing> {
  return pickBy(clothing, Boolean);
}
