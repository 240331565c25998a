import { pickBy } from 'es-toolkit/object';

import type { Category, ItemDraft } from '@almirah/core/schemas';

type Guesses<T> = { [K in keyof T]?: T[K] | null };

function known<T extends object>(guesses: Guesses<T>): Partial<T> {
  return pickBy(guesses, Boolean) as Partial<T>;
}

/** Leaves out what is unknown, so that a draft never clears a field. */
export function toDraft(
  fields: Guesses<Omit<ItemDraft, 'clothing'>>,
  clothing: Guesses<NonNullable<ItemDraft['clothing']>> | null,
): ItemDraft {
  return known<ItemDraft>({ ...fields, clothing: clothing && known(clothing) });
}

export function clothingCategory(categories: Category[]): Category | undefined {
  const forClothes = categories.filter(category => category.isClothing);
  return forClothes.find(({ kind }) => kind === 'clothing') ?? forClothes[0];
}
