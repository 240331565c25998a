import type { Day } from '../../basics/dates';
import { plainWords } from '../../basics/text';
import type { Category, GarmentType, Item } from '../../schemas';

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
  garmentType: GarmentType | null;
  lifeYears: number | null;
  today: Day;
}

const ACCESSORY =
  /\b(case|cover|sleeve|stand|mount|rack|cable|charger|remote|strap|holder)s?\b/;

/**
 * The words that the tables are matched against. A phone case is no phone and
 * a TV stand no television, so an accessory has none.
 */
export function describingWords({ name, brand, model }: Particulars): string {
  const words = plainWords(`${brand ?? ''} ${name} ${model ?? ''}`);
  return ACCESSORY.test(words) ? '' : words;
}
