import { createHash } from 'node:crypto';

import { addDays } from '../../core/src/basics/dates';
import type { Particulars } from '../../core/src/records/estimate';
import { itemSchema } from '../../core/src/schemas';

import { readTable } from './table';

/** The month of the catalogue's prices. A fixed day keeps scores repeatable. */
const TODAY = '2027-01-08';

export interface Listing {
  source: string;
  /** Its name, without punctuation or a storage size. */
  product: string;
  /** True for a third of the products, by a hash. They are never fitted. */
  isHeldOut: boolean;
  /** What an owner would type: no kind and no category. */
  particulars: Particulars;
  newMinor: number;
  askingMinor: number;
}

type Column =
  | 'source'
  | 'name'
  | 'brand'
  | 'new_usd'
  | 'age_years'
  | 'condition'
  | 'asking_usd';

export function readListings(path: string): Listing[] {
  return readTable<Column>(path).map(row => {
    const product = row.name
      .toLowerCase()
      .replace(/\d+ ?[gt]b/g, '')
      .replace(/[^a-z0-9]+/g, '');
    const newMinor = Math.round(Number(row.new_usd) * 100);
    const days = Math.round(Number(row.age_years) * 365.25);
    return {
      source: row.source.split('-')[0]!,
      product,
      isHeldOut: createHash('sha256').update(product).digest()[0]! % 3 === 0,
      particulars: {
        name: row.name,
        brand: row.brand || null,
        condition: itemSchema.shape.condition.parse(row.condition),
        purchasePriceMinor: newMinor,
        purchaseDate: row.age_years ? addDays(TODAY, -days) : null,
        currency: 'USD',
        today: TODAY,
      },
      newMinor,
      askingMinor: Math.round(Number(row.asking_usd) * 100),
    };
  });
}
