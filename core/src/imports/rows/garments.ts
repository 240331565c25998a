import { pickBy } from 'es-toolkit/object';

import {
  isA,
  type Kind,
  kindsCalled,
  labelsInName,
  readKind,
  readLabels,
} from '../../catalogue';
import type { Clothing } from '../../schemas';

import type { Cells } from './entry';

/** A home's sheet may list some clothes among its other things. */
const CLOSET_SHARE = 0.7;
/** Enough rows, evenly spaced, to tell a closet by. */
const SAMPLE_SIZE = 300;

/** The kind of garment that a cell such as "Shoes" or "Bottom" stands for. */
export function garmentIn(cell?: string): Kind | null {
  const kind = cell ? readKind(cell) : null;
  return kind?.garment ? kind : null;
}

/** The name counts most, within what it is listed under: Pants, "Mom jeans". */
export function garmentOf(
  { type, category, name = '' }: Cells,
  isGarment: boolean,
): Kind | null {
  const heading = garmentIn(type) ?? garmentIn(category);
  const kind = readKind(name, { heading, isGarment });
  // "Boat neck" says only that it is a top, which under Sweater is a sweater.
  return kind && isA(heading, kind.id) ? heading : kind;
}

/** Whether so many rows read as garments that the rest must be too. */
export function isCloset(all: Cells[]): boolean {
  const step = Math.ceil(all.length / SAMPLE_SIZE);
  const rows = all.filter((_, at) => at % step === 0);
  const types = rows.flatMap(row => garmentOf(row, false)?.garment?.type ?? []);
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

/** The labels that a garment's name and the headings above it give. */
export function guessedClothing(
  { name = '', type, category }: Cells,
  kind: Kind | null,
): Partial<Clothing> {
  const ownType = kind?.garment?.type ?? null;
  const isSporty = readLabels([type, category].join()).code?.includes('sporty');
  const labels: Partial<Clothing> = {
    ...labelsInName(name, ownType),
    ...(isSporty && { formality: 'sporty' }),
    type: ownType,
  };
  return pickBy(labels, Boolean);
}
