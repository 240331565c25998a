import type { CategoryKind, Item } from '../../schemas';

export type Proof = 'photo' | 'serial number' | 'purchase date' | 'price';

const HAS_SERIAL: (CategoryKind | null | undefined)[] = [
  'electronics',
  'appliances',
  'tools',
];

/** What an insurer would ask for that the item's record lacks. */
export function missingProof(
  item: Pick<
    Item,
    'photoKeys' | 'serial' | 'purchaseDate' | 'purchasePriceMinor'
  >,
  kind?: CategoryKind | null,
): Proof[] {
  const missing: Proof[] = [];
  if (item.photoKeys.length === 0) missing.push('photo');
  if (!item.serial && HAS_SERIAL.includes(kind)) missing.push('serial number');
  if (item.purchaseDate === null) missing.push('purchase date');
  if (item.purchasePriceMinor === null) missing.push('price');
  return missing;
}
