import { pickBy } from 'es-toolkit/object';

import { type Kind, kindOf } from '../../catalogue';
import type { Category, Clothing, Item } from '../../schemas';

/** What a photo is saved as, until it is recognised or named. */
export const UNNAMED = {
  garments: 'New garment',
  belongings: 'New item',
} as const;

export function isUnnamed({ name }: Pick<Item, 'name'>): boolean {
  return !name || name === UNNAMED.garments || name === UNNAMED.belongings;
}

/** The fields that say what a thing is, and those that follow from that. */
export const DESCRIBING = [
  'name',
  'kindId',
  'categoryId',
  'brand',
  'model',
  'condition',
  'lifeYears',
  'residualPct',
  'clothing',
  'setByOwner',
] as const;
export type Described = Pick<Item, (typeof DESCRIBING)[number]>;

/** An item's kind, which a stand-in for a name says nothing of. */
export function namedKindOf(item: Described, category?: Category): Kind | null {
  return kindOf(isUnnamed(item) ? { ...item, name: '' } : item, category);
}

export function ownersLabels({
  clothing,
  setByOwner,
}: Described): Partial<Clothing> {
  const isOwn = (_: unknown, key: string): boolean =>
    setByOwner.some(field => field === key);
  return clothing ? pickBy(clothing, isOwn) : {};
}

/** What the owner says of a thing. Null gives a field back to be worked out. */
export interface Correction {
  name?: string;
  kindId?: string | null;
  categoryId?: string;
  lifeYears?: number | null;
  residualPct?: number | null;
  /** Outside a clothing category, being in the wardrobe is a choice. */
  inWardrobe?: boolean;
  clothing?: Partial<Clothing>;
}
