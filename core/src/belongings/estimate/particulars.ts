import type { Day } from '../../basics/dates';
import { type Kind, kindOf } from '../../catalogue';
import type { Category, CategoryKind, GarmentType, Item } from '../../schemas';

/** What is known of the thing to value. */
export interface Particulars extends Pick<
  Item,
  | 'name'
  | 'brand'
  | 'model'
  | 'condition'
  | 'purchaseDate'
  | 'purchasePriceMinor'
  | 'currency'
> {
  category: Pick<Category, 'name' | 'kind' | 'defaultLifeYears'> | null;
  kindId?: string | null;
  garmentType: GarmentType | null;
  lifeYears: number | null;
  today: Day;
}

export function kindOfSubject(subject: Particulars): Kind | null {
  const { category, garmentType: type } = subject;
  return kindOf({ ...subject, clothing: type && { type } }, category);
}

/** Its category's kind, or failing that the one that its own kind belongs in. */
export function filedUnder(
  { category }: Particulars,
  kind: Kind | null,
): CategoryKind | null {
  if (category?.kind && category.kind !== 'other') return category.kind;
  return kind?.category ?? null;
}
