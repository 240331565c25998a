import { pick } from 'es-toolkit/object';

import type { Day } from '../../basics/dates';
import {
  corrected,
  type Correction,
  DESCRIBING,
  fillBlanks,
  type Recognised,
  shownCutout,
  UNNAMED,
} from '../../belongings/labelling';
import { categoryFor, kindById, usualWear } from '../../catalogue';
import { create } from '../../records';
import {
  BLANK_CLOTHING,
  type Category,
  type Create,
  type CutoutResponse,
  type Garment,
  itemSchema,
  withDefaults,
} from '../../schemas';

/** A piece in a shop is no record, and has no id of its own. */
export const WANTED_ID = 'wanted';

interface Photo {
  key: string;
  /** Each is absent until the server has answered. */
  draft?: Recognised;
  cutout?: CutoutResponse;
}

/** The item that a photo and the owner's words would make. Its name may be empty. */
export function wantedPiece(
  photo: Photo | null,
  said: Correction,
  categories: readonly Category[],
): Garment {
  const category = categoryFor(kindById('clothing'), categories)!;
  const blank = withDefaults(itemSchema, {
    id: WANTED_ID,
    name: UNNAMED.garments,
    categoryId: category.id,
    condition: 'new',
    photoKeys: photo ? [photo.key] : [],
    clothing: BLANK_CLOTHING,
    ...usualWear(null, category),
  });
  const { clothing: labels, ...details } = fillBlanks(
    blank,
    photo?.draft ?? {},
    categories,
  );
  const seen = {
    ...blank,
    ...details,
    clothing: { ...BLANK_CLOTHING, ...labels },
  };
  const described = corrected(seen, { ...said, inWardrobe: true }, categories);
  const cutout = photo?.cutout && shownCutout(photo.key, photo.cutout);
  return {
    ...seen,
    ...described,
    clothing: { ...described.clothing!, ...cutout },
  };
}

/** Only a price that the owner typed is stored as paid. */
export function purchaseOf(
  piece: Garment,
  purchasePriceMinor: number | null,
  today: Day,
): Create<'items'> {
  return create('items', {
    ...pick(piece, [...DESCRIBING, 'photoKeys']),
    name: piece.name || UNNAMED.garments,
    purchaseDate: today,
    purchasePriceMinor,
  });
}
